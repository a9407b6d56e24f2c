import { readFileSync } from 'node:fs';
import type { Locator, Page } from '@playwright/test';
import { v7 } from 'uuid';
import { addDays, instantOf, siteDateOf } from '../../domain/siteTime';
import { button } from '../steps/app';
import { permit } from '../steps/permissions';
import { barrierPlan, type Site } from '../support';

/** A second customer, who shares no barrier with the `site` fixture. */
export const HARBOUR = {
  plan: {
    hubs: [
      {
        name: 'Quay hub',
        barriers: [barrierPlan('Quay gate', 0), barrierPlan('Ferry ramp', 1)],
      },
    ],
    groups: [],
  },
};

export function signal() {
  let resolve!: () => void;
  const promise = new Promise<void>(done => (resolve = done));
  return { promise, resolve };
}

export const fillsOf = (pin: Locator) =>
  pin
    .locator('div')
    .evaluateAll(parts =>
      parts.map(part => getComputedStyle(part).backgroundColor),
    );

/** Records `[granted, denied]` movements for each day up to today, and returns those days. */
export async function recordDays(site: Site, days: [number, number][]) {
  const tag = { method: 'rfid', value: '040BA906' };
  await permit(site, 'Delivery van 4', [tag]);
  const today = siteDateOf(site.clock.now(), 'Europe/Berlin');
  const dates = days.map((_, index) => addDays(today, index + 1 - days.length));
  for (const [index, [granted, denied]] of days.entries()) {
    const at = instantOf(dates[index]!, '00:00', 'Europe/Berlin');
    const reads = [
      ...Array(granted).fill(tag),
      ...Array(denied).fill({ method: 'anpr', value: 'B-XY-123' }),
    ];
    await Promise.all(
      reads.map(read =>
        site.services.access.decide(
          site.barrier('North gate'),
          { id: v7(), direction: 'in', ...read },
          at,
        ),
      ),
    );
  }
  return dates;
}

/** The statistics table, each row written as a CSV would have it. */
export async function daysOnScreen(page: Page) {
  const cells = await page
    .getByRole('table', { name: 'Day by day' })
    .getByRole('cell')
    .allTextContents();
  return Array.from({ length: cells.length / 4 }, (_, row) => {
    const [date = '', granted, denied, rate = ''] = cells.slice(4 * row);
    return [
      new Date(`${date} UTC`).toISOString().slice(0, 10),
      granted,
      denied,
      rate === '–' ? '' : parseFloat(rate),
    ].join();
  });
}

export async function exportCsv(page: Page) {
  const downloading = page.waitForEvent('download');
  await button(page, 'Export CSV').click();
  const download = await downloading;
  return {
    name: download.suggestedFilename(),
    lines: readFileSync(await download.path(), 'utf8')
      .trimEnd()
      .split('\r\n'),
  };
}
