import { execFileSync } from 'node:child_process';
import { expect, test } from 'vitest';
import { countMovement } from '../../backend/services/stats/counting';
import { DAY } from '../../domain/time';
import { scriptedSite } from '../support/scriptedSite';

test('pdftotext finds the figures of /stats in a PDF of 366 days, and every letter of the name', async () => {
  const name = 'Tor Süd; Łukasz Żółć (=1+1)';
  const site = await scriptedSite({ north: { name } });
  const barrierId = site.ids.north;
  await site.backend.context.db.commit(
    Array.from({ length: 1500 }, (_, index) =>
      countMovement({
        barrierId,
        at: site.clock.now() - ((index * index) % 366) * DAY,
        method: index % 3 ? 'anpr' : 'rfid',
        result: index % 7 ? 'granted' : 'denied',
      }),
    ).flat(),
  );
  const range = `from=2026-01-06&to=2027-01-06&barrierId=${barrierId}`;
  const stats = await site.admin.ok.get(`/stats?${range}`);
  const { bytes } = await site.admin.get(`/stats/export?format=pdf&${range}`);
  const lines = execFileSync('pdftotext', ['-layout', '-', '-'], {
    input: bytes,
    encoding: 'utf8',
  })
    .split('\n')
    .map(line => line.trim().replace(/\s+/g, ' '));

  expect(lines).toEqual(
    expect.arrayContaining([
      name,
      '1285 215 14.3% 0',
      'Plate 1000',
      'RFID 500',
    ]),
  );
  expect(lines.filter(line => /^\d{4}-\d\d-\d\d \d/.test(line))).toEqual(
    stats.buckets.map(({ start, granted, denied, denialRate }: any) =>
      [
        start.slice(0, 10),
        granted,
        denied,
        denialRate === null ? '–' : `${(100 * denialRate).toFixed(1)}%`,
      ].join(' '),
    ),
  );
});
