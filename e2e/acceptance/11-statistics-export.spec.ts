import { readFileSync } from 'node:fs';
import { v7 } from 'uuid';
import { addDays, instantOf, siteDateOf } from '../../domain/siteTime';
import {
  DESKTOP,
  expect,
  expectAccessible,
  PHONE,
  screenshot,
  signIn,
  TABLET,
  test,
} from '../support';

/** Granted and denied, from a week ago until today. The first day lies outside "Last 7 days". */
const PASSAGES = [
  [3, 3],
  [12, 1],
  [9, 0],
  [0, 0],
  [14, 7],
  [0, 2],
  [21, 3],
  [5, 1],
] as const;

// A device on the other side of the world must still show the site's days.
test.use({ timezoneId: 'Pacific/Auckland' });

test('the CSV of the last 7 days has one row a day, and matches the screen', async ({
  page,
  site,
}) => {
  const barrier = site.barrier('North gate');
  await site.admin.ok.post('/permissions', {
    holderName: 'Delivery van 4',
    holderKind: 'vehicle',
    credentials: [{ method: 'rfid', value: '040BA906' }],
    targets: [barrier.id],
    validFrom: '2020-01-01T00:00:00Z',
  });
  const today = siteDateOf(site.clock.now(), 'Europe/Berlin');
  const dates = PASSAGES.map((_, index) => addDays(today, index - 7));
  for (const [index, [granted, denied]] of PASSAGES.entries()) {
    const at = instantOf(dates[index]!, '00:00', 'Europe/Berlin');
    const reads = [
      ...Array(granted).fill({ method: 'rfid', value: '040BA906' }),
      ...Array(denied).fill({ method: 'anpr', value: 'B-XY-123' }),
    ];
    await Promise.all(
      reads.map(read =>
        site.services.access.decide(
          barrier,
          { id: v7(), direction: 'in', ...read },
          at,
        ),
      ),
    );
  }

  await signIn(page, site, 'viewer', { path: 'statistics' });
  await expect(
    page.getByRole('button', { name: 'Period: Last 7 days' }),
  ).toBeVisible();
  await expect(page.getByRole('group', { name: 'Totals' })).toHaveText(
    /Granted61Denied14Denial rate18\.7%Faults0/,
  );
  await screenshot(page, 'statistics', [PHONE, TABLET, DESKTOP]);
  await expectAccessible(page);

  const cells = await page
    .getByRole('table', { name: 'Day by day' })
    .getByRole('cell')
    .allTextContents();
  const onScreen = Array.from({ length: cells.length / 4 }, (_, row) => {
    const [date = '', granted, denied, rate = ''] = cells.slice(
      4 * row,
      4 * row + 4,
    );
    return [
      new Date(`${date} UTC`).toISOString().slice(0, 10),
      granted,
      denied,
      rate === '–' ? '' : parseFloat(rate),
    ].join();
  });

  const downloading = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Export CSV' }).click();
  const download = await downloading;
  const [head, ...rows] = readFileSync(await download.path(), 'utf8')
    .trimEnd()
    .split('\r\n');
  expect(download.suggestedFilename()).toBe(
    `statistics-${dates[1]}-to-${today}.csv`,
  );
  expect(head).toBe('\ufeffdate,granted,denied,denial_rate_percent');
  expect(rows).toEqual(onScreen);
  expect(rows).toEqual(
    [
      '12,1,7.7',
      '9,0,0',
      '0,0,',
      '14,7,33.3',
      '0,2,100',
      '21,3,12.5',
      '5,1,16.7',
    ].map((figures, index) => `${dates[index + 1]},${figures}`),
  );

  await page.getByRole('radio', { name: 'By hour' }).click();
  await expect(
    page.getByRole('img', { name: 'Openings: highest 61, 00:00' }),
  ).toBeVisible();
  await page.getByRole('button', { name: /^Period/ }).click();
  await page.getByText('Other dates').click();
  await page.getByLabel('First day').fill(addDays(today, -365));
  await expect(page.getByRole('group', { name: 'Totals' })).toContainText(
    'Granted64',
  );
  await screenshot(page, 'statistics-year');
  await page.getByLabel('First day').fill(addDays(today, -366));
  await expect(page.getByText('Choose at most 366 days')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Export PDF' })).toBeDisabled();
});
