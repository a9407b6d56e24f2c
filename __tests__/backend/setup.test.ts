import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { scriptedSite } from '../support/scriptedSite';

const ALWAYS_OPEN = {
  name: 'Open day',
  timezone: 'Europe/Berlin',
  windows: [],
  exceptions: [{ date: '2027-01-06', mode: 'permanently_open' }],
};

test('a PUT changes only the fields given, and the edit survives a restart', async () => {
  const site = await scriptedSite({
    north: {
      holdSeconds: 7,
      night: { from: '22:00', to: '06:00' },
      outputs: [{ name: 'flood', kind: 'latch' }],
    },
  });
  const before = await site.barrier('north');
  await site.admin.ok.put(`/barriers/${site.ids.north}`, {
    name: 'North gate',
  });
  await site.backend.restart();
  await site.reconnect();
  expect(await site.barrier('north')).toEqual({
    ...before,
    version: expect.not.stringMatching(before.version),
    name: 'North gate',
  });
});

test('null in an optional field of a barrier stands for its default', async () => {
  const nulls = { holdSeconds: null, escapeRoute: null, outputs: null };
  const defaults = { holdSeconds: 20, escapeRoute: true, outputs: [] };
  const site = await scriptedSite({
    lobby: { type: 'door', ...nulls },
    store: { type: 'door', holdSeconds: 5, escapeRoute: false },
  });
  expect(await site.barrier('lobby')).toMatchObject(defaults);
  expect(
    await site.admin.ok.put(`/barriers/${site.ids.store}`, nulls),
  ).toMatchObject(defaults);
});

test.each([
  [{ lat: 91 }, 'lat'],
  [{ type: 'drawbridge' }, 'type'],
  [{ name: ' ' }, 'name'],
  [{ name: 'a\u0000b' }, 'name'],
  [{ controllerId: randomUUID() }, 'controllerId'],
  [{ scheduleId: randomUUID() }, 'scheduleId'],
  [{ panicTarget: { groupId: randomUUID() } }, 'panicTarget'],
])(
  'a barrier edit of %j is refused by field and changes nothing',
  async (edit, field) => {
    const site = await scriptedSite({ north: {} });
    const before = await site.barrier('north');
    const { status, body } = await site.admin.put(
      `/barriers/${site.ids.north}`,
      { holdSeconds: 5, ...edit },
    );
    expect([status, Object.keys(body.fields)]).toEqual([400, [field]]);
    expect(await site.barrier('north')).toEqual(before);
  },
);

test('of two barriers saved at once for one channel, one is refused', async () => {
  const site = await scriptedSite({});
  const barrier = {
    controllerId: site.controller.id,
    channel: 'north',
    name: 'North',
    type: 'gate',
    lat: 0,
    lng: 0,
  };
  const answers = await Promise.all([
    site.admin.post('/barriers', barrier),
    site.admin.post('/barriers', barrier),
  ]);
  expect(answers.map(answer => answer.status).sort()).toEqual([201, 409]);
});

test('deleting something in use says what uses it', async () => {
  const site = await scriptedSite({ north: {} });
  const schedule = await site.admin.ok.post('/schedules', ALWAYS_OPEN);
  const group = await site.admin.ok.post('/groups', {
    name: 'Perimeter',
    barrierIds: [site.ids.north],
    scheduleId: schedule.id,
  });
  await site.admin.ok.put(`/barriers/${site.ids.north}`, {
    panicTarget: { groupId: group.id },
  });

  for (const [path, user] of [
    [`/schedules/${schedule.id}`, 'Perimeter'],
    [`/groups/${group.id}`, 'north'],
    [`/controllers/${site.controller.id}`, 'north'],
  ]) {
    expect(await site.admin.delete(path)).toMatchObject({
      status: 409,
      body: { code: 'in_use', related: [{ name: user }] },
    });
  }
  await site.admin.ok.delete(`/barriers/${site.ids.north}`);
  expect((await site.admin.ok.get(`/groups/${group.id}`)).barrierIds).toEqual(
    [],
  );
  for (const path of [
    `/groups/${group.id}`,
    `/schedules/${schedule.id}`,
    `/controllers/${site.controller.id}`,
  ]) {
    expect((await site.admin.delete(path)).status).toBe(204);
    expect((await site.admin.get(path)).status).toBe(404);
  }
});

test("joining and leaving a group brings and takes the group's schedule", async () => {
  const site = await scriptedSite({ north: {} });
  const schedule = await site.admin.ok.post('/schedules', ALWAYS_OPEN);
  const group = await site.admin.ok.post('/groups', {
    name: 'Perimeter',
    barrierIds: [site.ids.north],
    scheduleId: schedule.id,
  });
  await site.hub.settle();
  expect(site.hub.policy('north').holdOpenUntil).toBe(
    '2027-01-06T23:00:00.000Z',
  );
  await site.admin.ok.put(`/groups/${group.id}`, { barrierIds: [] });
  await site.hub.settle();
  expect(site.hub.policy('north').holdOpenUntil).toBeNull();
});

test('a hold does not follow a barrier to another channel', async () => {
  const site = await scriptedSite({ north: {} });
  await site.command({
    action: 'open',
    barrierId: site.ids.north,
    durationSeconds: 600,
  });
  await site.admin.ok.put(`/barriers/${site.ids.north}`, { channel: 'other' });
  site.hub.status('other', {});
  await site.hub.settle();
  expect(site.hub.policy('north')).toBeNull();
  expect(
    site.hub.all('policy').filter(message => message.channel === 'other'),
  ).toMatchObject([{ policy: { holdOpenUntil: null } }]);
});
