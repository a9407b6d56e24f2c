import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { countMovement } from '../../backend/services/stats/counting';
import { DAY, HOUR, toIso } from '../../domain/time';
import { scriptedSite } from '../support/scriptedSite';

async function countingSite(start?: string) {
  const site = await scriptedSite({ north: {}, south: {} }, start);
  return Object.assign(site, {
    exit: (at: string, result = 'granted', channel = 'north') =>
      site.hub.event(channel, {
        kind: 'movement',
        at,
        method: 'loop',
        direction: 'out',
        result,
        reasonCode:
          result === 'granted' ? 'free_exit' : 'exit_needs_credential',
      }),
    stats: (query: string) => site.backend.viewer.ok.get(`/stats?${query}`),
  });
}

test('counts movements by day, method and barrier, and faults', async () => {
  const site = await countingSite();
  await site.exit('2027-01-04T23:59:59+01:00');
  await site.exit('2027-01-06T00:00:00+01:00');
  await site.exit('2027-01-06T09:00:00+01:00', 'granted', 'south');
  await site.hub.read('north', { method: 'anpr', value: 'B-XY-123' });
  await site.command({ action: 'open', barrierId: site.ids.north });
  await site.command({ action: 'close', barrierId: site.ids.north });
  site.hub.status('south', { fault: 'Photocell' });

  await expect
    .poll(() => site.stats('from=2027-01-04&to=2027-01-06'))
    .toMatchObject({
      granted: 4,
      denied: 1,
      denialRate: 0.2,
      faults: 1,
      byMethod: { loop: 3, anpr: 1, cloud: 1, rfid: 0 },
      buckets: [
        {
          start: '2027-01-04T00:00:00+01:00',
          granted: 1,
          denied: 0,
          denialRate: 0,
        },
        {
          start: '2027-01-05T00:00:00+01:00',
          granted: 0,
          denied: 0,
          denialRate: null,
        },
        {
          start: '2027-01-06T00:00:00+01:00',
          granted: 3,
          denied: 1,
          denialRate: 0.25,
          faults: 1,
        },
      ],
    });
  expect(
    await site.stats(
      `from=2027-01-06&to=2027-01-06&barrierId=${site.ids.north}`,
    ),
  ).toMatchObject({ granted: 2, denied: 1, faults: 0 });
});

test('a grant that the hub did not carry out counts once, as denied', async () => {
  const site = await countingSite();
  await site.admin.ok.post('/permissions', {
    holderName: 'Van 4',
    holderKind: 'vehicle',
    credentials: [{ method: 'rfid', value: '040BA906' }],
    targets: [site.ids.north],
    validFrom: '2027-01-01T00:00:00Z',
  });
  const read = {
    id: randomUUID(),
    method: 'rfid',
    direction: 'in',
    value: '040BA906',
  };
  expect(await site.hub.read('north', read)).toMatchObject({ granted: true });
  const undone = {
    ...read,
    kind: 'movement',
    at: toIso(site.clock.now()),
    result: 'denied',
    reasonCode: 'controller_offline',
  };
  await site.hub.event('north', undone);
  await site.hub.event('north', undone);
  expect(await site.stats('from=2027-01-06&to=2027-01-06')).toMatchObject({
    granted: 0,
    denied: 1,
    byMethod: { rfid: 1 },
  });
});

test('the days on which the clocks change have 23 and 25 hours', async () => {
  const site = await countingSite('2027-11-02T12:00:00Z');
  for (const at of ['02:30:00+02:00', '02:30:00+01:00', '23:59:00+01:00'])
    await site.exit(`2027-10-31T${at}`);
  const autumn = await site.stats('from=2027-10-31&to=2027-10-31&by=hour');
  expect(autumn.buckets).toHaveLength(25);
  expect(
    autumn.buckets
      .filter((hour: any) => hour.granted)
      .map((hour: any) => hour.start.slice(11)),
  ).toEqual(['02:00:00+02:00', '02:00:00+01:00', '23:00:00+01:00']);
  expect(
    (await site.stats('from=2027-03-28&to=2027-03-28&by=hour')).buckets,
  ).toHaveLength(23);
});

test.each([
  'Asia/Kolkata',
  'Asia/Kathmandu',
  'Australia/Lord_Howe',
  'America/St_Johns',
  'America/Santiago',
  'Pacific/Chatham',
])(
  'in %s, every movement counts in the day and hour that the clocks there showed',
  async timezone => {
    const site = await countingSite();
    await site.admin.ok.put('/settings', { timezone });
    // The weeks in which these zones change their clocks.
    const times = [
      '2027-03-13',
      '2027-04-02',
      '2027-09-04',
      '2027-10-01',
    ].flatMap(date =>
      fc
        .sample(fc.noBias(fc.integer({ min: 0, max: 3 * DAY })), {
          seed: 7,
          numRuns: 300,
        })
        .map(ms => Date.parse(date) + ms),
    );
    await site.backend.context.db.commit(
      times.flatMap(at =>
        countMovement({
          barrierId: site.ids.north,
          at,
          method: 'rfid',
          result: 'granted',
        }),
      ),
    );

    const wallClock = new Intl.DateTimeFormat('sv', {
      timeZone: timezone,
      dateStyle: 'short',
      timeStyle: 'short',
    });
    for (const [by, length] of [
      ['day', 10],
      ['hour', 13],
    ] as const) {
      const { buckets } = await site.stats(
        `from=2027-03-01&to=2027-10-31&by=${by}`,
      );
      const counted = buckets.flatMap((each: any) =>
        Array(each.granted).fill(each.start.slice(0, length).replace('T', ' ')),
      );
      expect(counted.sort()).toEqual(
        times.map(at => wallClock.format(at).slice(0, length)).sort(),
      );
    }
  },
);

test('the CSV has a row for every day, and German spreadsheets get theirs', async () => {
  const site = await countingSite();
  for (const result of ['granted', 'granted', 'denied'])
    await site.exit(toIso(site.clock.now() - HOUR), result);
  const path = '/stats/export?format=csv&from=2027-01-05&to=2027-01-06';
  const english = await site.backend.viewer.get(path);
  expect(english.bytes.toString()).toBe(
    '\ufeffdate,granted,denied,denial_rate_percent\r\n2027-01-05,0,0,\r\n2027-01-06,2,1,33.3\r\n',
  );
  expect(
    (await site.backend.viewer.get(`${path}&lang=de`)).bytes.toString(),
  ).toContain('2027-01-06;2;1;33,3\r\n');
});

test('more than 366 days, a reversed range, an unknown barrier and a service user are refused', async () => {
  const site = await countingSite();
  expect(
    (await site.stats('from=2028-01-01&to=2028-12-31')).buckets,
  ).toHaveLength(366);
  for (const path of ['/stats?', '/stats/export?format=pdf&']) {
    const ask = (query: string) => site.admin.get(path + query);
    expect(await ask('from=2028-01-01&to=2029-01-01')).toMatchObject({
      status: 400,
      body: {
        code: 'range_too_long',
        message: expect.stringContaining('366 days'),
      },
    });
    expect((await ask('from=2027-01-06&to=2027-01-05')).status).toBe(400);
    expect((await ask('from=2027-02-30&to=2027-03-05')).status).toBe(400);
    expect(
      (await ask(`from=2027-01-06&to=2027-01-06&barrierId=${randomUUID()}`))
        .status,
    ).toBe(404);
    expect(
      (await site.backend.service.get(`${path}from=2027-01-06&to=2027-01-06`))
        .status,
    ).toBe(403);
  }
});
