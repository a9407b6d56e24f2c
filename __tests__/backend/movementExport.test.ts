import { expect, test } from 'vitest';
import { csvText } from '../../backend/export/csv';
import { toIso } from '../../domain/time';
import { siteWithAwkwardNames } from '../support/awkwardNames';
import { permitSite } from '../support/permitSite';
import { scriptedSite } from '../support/scriptedSite';

test('a CSV keeps each name in one cell, as text and with every letter', async () => {
  const { admin } = await siteWithAwkwardNames();
  const { body, headers } = await admin.get('/movements/export?format=csv');
  const [head, ...rows] = body.split('\r\n');
  expect(head).toMatch(
    /^\ufeffsite_time,barrier,direction,method,result,reason,holder,plate,reading,/,
  );
  expect(rows[0]).toContain(
    `2027-01-06 14:00:00,"Tor Süd; Hof",in,phone,granted,valid permission,Łukasz Żółć,,'+48501234567,`,
  );
  expect(rows[1]).toContain(`,'=1+1,GÖ-AB-123,GOAB123,`);
  expect(headers['content-disposition']).toContain('kept-since-2026-10-08.csv');

  expect(
    await admin.ok.get('/movements/export?format=csv&lang=de&q=lukasz'),
  ).toContain(
    `;"Tor Süd; Hof";in;phone;granted;gültige Berechtigung;Łukasz Żółć;`,
  );
  expect((await admin.ok.get('/activity?kind=export')).items).toMatchObject(
    Array(2).fill({
      action: 'csv',
      subject: 'movements',
      userName: 'Site admin',
    }),
  );
});

test('text that a spreadsheet would take for a number or a date stays text, and numbers stay numbers', () => {
  const cells = [
    '00482177',
    '04012E06',
    '1-2',
    '12.5',
    '4821773',
    '482177348217',
    'Van 4',
    '2027-01-06',
    '2027-01-06 14:00:00',
    12.5,
  ];
  expect(csvText([cells], 'de')).toBe(
    `\ufeff'00482177;'04012E06;'1-2;'12.5;4821773;'482177348217;Van 4;2027-01-06;2027-01-06 14:00:00;12,5\r\n`,
  );
});

test('an export takes 366 days and refuses more, also when no dates are given', async () => {
  const site = await permitSite();
  const codeOf = async (range: string) =>
    (await site.admin.get(`/movements/export?format=csv&${range}`)).body.code;
  expect(await codeOf('from=2025-10-25&to=2026-10-25')).toBeUndefined();
  expect(await codeOf('from=2025-10-24&to=2026-10-25')).toBe('range_too_long');
  expect(await codeOf('from=2025-12-01')).toBe('range_too_long');

  await site.present('rfid', 'AA01');
  expect(await codeOf('')).toBeUndefined();
  expect(await codeOf('to=2028-06-01')).toBe('range_too_long');
});

test('a CSV does not pass a fire opening off as one by the loop', async () => {
  const site = await scriptedSite({ north: {} });
  await site.hub.event('north', {
    kind: 'movement',
    at: toIso(site.clock.now()),
    direction: 'none',
    method: 'loop',
    result: 'granted',
    reasonCode: 'fire_input',
  });
  expect(await site.admin.ok.get('/movements/export?format=csv')).toContain(
    ',north,none,fire_input,granted,',
  );
});
