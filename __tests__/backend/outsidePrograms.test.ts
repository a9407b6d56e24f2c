import { expect, test } from 'vitest';
import { scriptedSite } from '../support/scriptedSite';

test('null stands for what a client leaves out, but a PUT never drops it in silence', async () => {
  const { admin, ids } = await scriptedSite({ north: {} });
  const path = `/barriers/${ids.north}`;
  expect(
    await admin.ok.put(path, {
      night: { from: 'sunset', to: '02:00', manualExit: null },
      outputs: [{ name: 'light', kind: 'latch', pulseMs: null }],
    }),
  ).toMatchObject({
    night: { manualExit: false },
    outputs: [{ pulseMs: 1000 }],
  });
  const user = {
    email: 'a@example.org',
    password: 'long enough',
    active: null,
  };
  expect(
    (await admin.post('/users', { ...user, role: null })).body.fields,
  ).toEqual({
    role: expect.any(String),
  });
  expect(
    await admin.ok.post('/users', { ...user, role: 'viewer' }),
  ).toMatchObject({ active: true });
  expect((await admin.put(path, { name: null })).status).toBe(400);
});

test('a schedule, a group and a class permission need no empty lists, and a time no seconds', async () => {
  const { admin } = await scriptedSite({}, undefined, {
    settings: { timezone: 'Europe/Lisbon' },
  });
  const windows = [
    { day: 1, start: '08:00', end: '18:00', mode: 'access_only' },
  ];
  const schedule = await admin.ok.post('/schedules', { name: 'Days', windows });
  expect(schedule).toMatchObject({ timezone: 'Europe/Lisbon', exceptions: [] });
  expect(
    await admin.ok.put(`/schedules/${schedule.id}`, { name: 'Office' }),
  ).toMatchObject({ windows });

  const group = await admin.ok.post('/groups', { name: 'Yard' });
  expect(
    await admin.ok.post('/permissions', {
      holderName: 'Buses',
      holderKind: 'vehicle',
      vehicleClass: 'bus',
      anyOfClass: true,
      targets: [group.id],
      validFrom: '2027-01-01T08:00+01:00',
    }),
  ).toMatchObject({ credentials: [], validFrom: '2027-01-01T07:00:00.000Z' });
});

test('the short lists follow limit and cursor, also past a deleted item', async () => {
  const { admin } = await scriptedSite({ north: {}, south: {} });
  for (const name of ['a', 'b', 'c']) {
    await admin.ok.post('/controllers', { name });
    await admin.ok.post('/schedules', { name });
    await admin.ok.post('/recipients', {
      channel: 'email',
      address: `${name}@example.org`,
      severities: ['info'],
    });
  }
  for (const list of ['/users', '/controllers', '/schedules', '/recipients']) {
    const all = (await admin.ok.get(list)).items.map((each: any) => each.id);
    const first = await admin.ok.get(`${list}?limit=2`);
    await admin.ok.delete(`${list}/${first.next}`);
    const rest = await admin.ok.get(`${list}?limit=2&cursor=${first.next}`);
    expect(rest.next).toBeNull();
    expect([...first.items, ...rest.items].map(each => each.id)).toEqual(
      all.sort(),
    );
    expect((await admin.get(`${list}?limit=501`)).status).toBe(400);
  }
  expect((await admin.ok.get('/barriers?limit=1')).items).toHaveLength(2);
});

test("another maker's hub takes back a grant in its own words", async () => {
  const site = await scriptedSite({ north: {} });
  await site.admin.ok.post('/permissions', {
    holderName: 'Night porter',
    holderKind: 'person',
    credentials: [{ method: 'rfid', value: 'AA01' }],
    targets: [site.ids.north],
    validFrom: '2027-01-01T00:00:00Z',
  });
  const read = { method: 'rfid', direction: 'in', value: 'AA01' };
  const { id } = await site.hub.read('north', read);
  const event = { ...read, kind: 'movement', at: null, reasonCode: 'too_late' };
  site.hub.send({
    ...event,
    type: 'event',
    id: crypto.randomUUID(),
    channel: 'north',
    result: 'granted',
  });
  await site.hub.event('north', { ...event, id, result: 'denied' });
  expect(await site.movements()).toMatchObject([
    { id, result: 'denied', reasonCode: 'device_fault', undelivered: true },
  ]);
});
