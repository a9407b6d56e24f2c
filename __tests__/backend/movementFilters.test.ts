import { sql } from 'kysely';
import { v7 } from 'uuid';
import { expect, test } from 'vitest';
import { toIso } from '../../domain/time';
import { privacySite } from '../support/privacySite';

type Site = Awaited<ReturnType<typeof privacySite>>;

async function listed(
  site: Site,
  filter: Record<string, string>,
  field = 'reading',
  role: 'admin' | 'operator' = 'admin',
) {
  const { items } = await site.backend[role].ok.get(
    `/movements?${new URLSearchParams(filter)}`,
  );
  return items.map((row: Record<string, string>) => row[field]);
}

test('a witness who saw any part of a plate finds it, known or not', async () => {
  const site = await privacySite();
  await site.permit('Delivery van', { plate: 'GÖ-XY-123' });
  for (const plate of ['GOXY123', 'M-AB-2312', 'K-Y-1'])
    await site.pass('anpr', plate);
  await site.pass('rfid', 'XY123');

  expect(await listed(site, { q: 'y 12' })).toEqual(['GOXY123']);
  expect(await listed(site, { q: '23' })).toEqual(['M-AB-2312', 'GOXY123']);
  expect(await listed(site, { q: 'öx' })).toEqual(['GOXY123']);
  for (const q of ['%', '_', 'late', '1234'])
    expect(await listed(site, { q })).toEqual([]);
});

test('a plate leaves the search index with its last movement, by erasure or by age', async () => {
  const site = await privacySite();
  const indexed = async () =>
    [
      ...new Set((await site.tables()).plateEndings!.map(row => row.key)),
    ].sort();
  for (const plate of ['B-XY-123', 'M-AB-77', 'K-Y-1'])
    await site.pass('anpr', plate);
  await site.privacy('erase', { by: 'plate', value: 'B-XY-123' });
  expect(await indexed()).toEqual(['plate:KY1', 'plate:MAB77']);

  await site.backend.context.db.commit([
    { kind: 'query', run: db => sql`update movements set at = 0`.execute(db) },
  ]);
  await site.pass('anpr', 'M-AB-77');
  await site.backend.services.retention.purge();
  expect(await indexed()).toEqual(['plate:MAB77']);
  expect(await listed(site, { q: 'b7' })).toEqual(['M-AB-77']);
});

test('only an admin finds a tag or a number, in any spelling, and nobody a PIN', async () => {
  const site = await privacySite();
  await site.admin.ok.put('/settings', { country: 'DE' });
  await site.permit('Night porter', { pin: '481516' });
  await site.pass('rfid', '04:0B:A9:06');
  await site.pass('phone', '+4915112345678');
  await site.pass('pin', '481516');

  for (const [q, method] of [
    ['040ba906', 'rfid'],
    ['+49 151 12345678', 'phone'],
    ['0151 1234 5678', 'phone'],
  ] as const) {
    expect(await listed(site, { q }, 'method')).toEqual([method]);
    expect(await listed(site, { q }, 'method', 'operator')).toEqual([]);
  }
  expect(await listed(site, { q: '481516' })).toEqual([]);
  const csv = await site.backend.operator.ok.get(
    '/movements/export?format=csv&q=040BA906',
  );
  expect(csv.trim().split('\r\n')).toHaveLength(1);
});

test("the time of day is the site's, also in the night when the clocks go back", async () => {
  const site = await privacySite();
  const times = {
    '21:59': '2026-10-24T19:59:59Z',
    '22:00': '2026-10-24T20:00:00Z',
    '05:59': '2026-10-25T04:59:59Z',
    '06:00': '2026-10-25T05:00:00Z',
    '21:30': '2026-10-25T20:30:00Z',
    '23:00': '2026-10-25T22:00:00Z',
  };
  const { context, services } = site.backend;
  await context.db.commit(
    Object.entries(times).flatMap(([note, time]) =>
      services.movementLog.record({
        id: v7(),
        barrier: { id: site.ids.north, name: 'North gate' },
        at: Date.parse(time),
        receivedAt: Date.parse(time),
        direction: 'out',
        method: 'loop',
        result: 'granted',
        reasonCode: 'free_exit',
        checks: [],
        note,
      }),
    ),
  );

  const night = { fromTime: '22:00', toTime: '06:00' };
  expect(await listed(site, night, 'note')).toEqual([
    '23:00',
    '05:59',
    '22:00',
  ]);
  expect(await listed(site, { ...night, from: '2026-10-25' }, 'note')).toEqual([
    '23:00',
    '05:59',
  ]);
  expect(await listed(site, { toTime: '06:00' }, 'note')).toEqual(['05:59']);
  expect(
    await listed(site, { ...night, from: toIso(site.clock.now()) }),
  ).toEqual([]);
  expect(await site.admin.get('/movements?fromTime=25:00')).toMatchObject({
    status: 400,
  });
});

test('a deleted barrier is offered as a filter, and its export names the filter and keeps the class', async () => {
  const site = await privacySite();
  await site.hub.read('south', {
    method: 'anpr',
    value: 'M-AB-77',
    vehicleClass: 'truck',
  });
  await site.pass('anpr', 'M-AB-77');
  const barrierId = site.ids.south;
  await site.admin.ok.delete(`/barriers/${barrierId}`);
  const { deletedBarriers } =
    await site.backend.viewer.ok.get('/movements/choices');
  expect(deletedBarriers).toEqual([{ id: barrierId, name: 'south' }]);

  const { body, headers } = await site.admin.get(
    `/movements/export?format=csv&barrierId=${barrierId}&result=denied&q=ab`,
  );
  expect(headers['content-disposition']).toMatch(
    /"movements-south-denied-ab-kept-since-[\d-]+\.csv"/,
  );
  expect(body.trim().split('\r\n').slice(1)).toEqual([
    expect.stringMatching(/,south,.*,truck,,backend$/),
  ]);
  const { items } = await site.admin.ok.get('/activity?kind=export');
  expect(items).toMatchObject([{ note: 'south · Denied · search' }]);
});

test("a corrected name finds the holder's older rows, and a successor's name never finds them", async () => {
  const site = await privacySite();
  const { id } = await site.permit(
    'Nihgt porter',
    { rfid: 'AA01' },
    { company: 'Öl & Gas' },
  );
  async function rename(holderName: string, more: object) {
    const saved = await site.admin.ok.get(`/permissions/${id}`);
    await site.admin.ok.put(`/permissions/${id}`, {
      ...saved,
      holderName,
      ...more,
    });
    await site.pass('rfid', 'AA01');
  }
  await site.pass('rfid', 'AA01');
  await rename('Night porter', { nameChange: 'correction' });
  await rename('Day cleaner', {
    nameChange: 'another_person',
    company: 'Cleaners',
  });

  const names = (filter: Record<string, string>) =>
    listed(site, filter, 'holderName', 'operator');
  expect(await names({ q: 'night' })).toEqual(['Night porter', 'Nihgt porter']);
  expect(await names({ q: 'day' })).toEqual(['Day cleaner']);
  expect(await names({ company: 'öl & GAS' })).toEqual([
    'Night porter',
    'Nihgt porter',
  ]);
  expect(await names({ company: 'Cleaners', q: 'night' })).toEqual([]);
  expect(await site.backend.viewer.ok.get('/movements/choices')).toMatchObject({
    companies: ['Cleaners', 'Öl & Gas'],
  });
});
