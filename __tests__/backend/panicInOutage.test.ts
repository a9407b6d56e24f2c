import { expect, onTestFinished, test } from 'vitest';
import { MINUTE, toIso } from '../../domain/time';
import { askToRelease, listenForRelease } from '../../hub/localCommands';
import { noLog } from '../../hub/log';
import { twoHubSite } from '../support/twoHubSite';

const TAG = '04A1B2C3';
const SIREN = {
  name: 'siren',
  kind: 'latch',
  inEmergency: 'on',
  maxOnSeconds: 60,
};

/** The north barrier's panic input locks the perimeter: north and south on its own hub, and the dock on another. */
async function perimeterSite() {
  const site = await twoHubSite({ outputs: [SIREN] });
  const { admin, ids, north } = site;
  const { id: groupId } = await admin.ok.post('/groups', {
    name: 'Perimeter',
    barrierIds: [ids.north, ids.south, ids.dock],
  });
  await admin.ok.put(`/barriers/${ids.north}`, { panicTarget: { groupId } });
  await site.permit(TAG);
  await site.inStep();
  return Object.assign(site, {
    groupId,
    release: { action: 'emergency_release', groupId, confirmName: 'Perimeter' },
    records: async () => (await admin.ok.get('/emergencies')).items,
    async press() {
      north.setPanic(true);
      await site.wait(0);
      north.setPanic(false);
    },
    async admits() {
      const channels = ['north', 'south', 'staff'];
      const opened = [];
      for (const channel of channels)
        if (await site.presents(channel, TAG)) opened.push(channel);
      return opened;
    },
  });
}
const names = (members: { name: string }[]) => members.map(({ name }) => name);

test('with no link a press locks the hub’s part of the target, sounds the siren for its time, and outlasts a power cut', async () => {
  const site = await perimeterSite();
  await site.cut();
  await site.press();
  expect(await site.admits()).toEqual(['staff']);
  expect(site.north.relays().siren?.on).toBe(true);
  await site.wait(61_000);
  expect(site.north.relays().siren?.on).toBe(false);

  await site.hub.powerCut();
  site.hub.start();
  await site.wait(5000);
  expect(await site.admits()).toEqual(['staff']);
  expect(site.north.relays().siren?.on).toBe(false);
});

test('on a stalled link a press shuts an open gate before the hub knows that the link is gone', async () => {
  const site = await perimeterSite();
  await site.command({
    action: 'open',
    barrierId: site.ids.south,
    durationSeconds: 3600,
  });
  await site.wait(10_000);
  const south = site.hub.barrier('south');
  expect(south.position).toBe('open');
  site.link.stalled = true;
  await site.press();
  await site.wait(500);
  expect([site.hub.connected, south.position]).toEqual([true, 'closing']);
});

test('after the outage it is one lock from the time of the press, the desk adds the rest, and one release ends it', async () => {
  const site = await perimeterSite();
  const { admin, ids, groupId } = site;
  await site.cut();
  const pressedAt = toIso(site.clock.now());
  await site.press();
  await site.wait(2 * MINUTE);
  await site.mend();

  const [lock, ...others] = await site.records();
  expect(others).toEqual([]);
  expect(lock).toMatchObject({
    groupId,
    startedAt: pressedAt,
    startedBy: 'north',
  });
  expect(names(lock.members)).toEqual(['north', 'south']);
  expect(names(lock.notLocked)).toEqual(['dock']);
  expect((await admin.ok.get(`/barriers/${ids.dock}`)).lock).toBe('none');
  expect(await site.admits()).toEqual(['staff']);

  const lockAlerts = async () =>
    (await admin.ok.get('/alerts?archived=false')).items
      .filter(({ code }: any) => code === 'emergency_lock')
      .map(({ message }: any) => message);
  expect(await lockAlerts()).toEqual([expect.stringContaining('north, south')]);

  await site.command({ action: 'emergency_lock', groupId });
  expect(await lockAlerts()).toEqual([expect.stringContaining('Perimeter')]);
  const whole = await admin.ok.get(`/emergencies/${lock.id}`);
  expect([names(whole.members), whole.notLocked]).toEqual([
    ['north', 'south', 'dock'],
    [],
  ]);
  expect(whole.timeline).toContainEqual(
    expect.objectContaining({ kind: 'widened' }),
  );

  await site.command(site.release);
  expect(await site.admits()).toEqual(['north', 'south', 'staff']);
});

test('the press is reported ahead of the passages that waited before it', async () => {
  const site = await perimeterSite();
  await site.cut();
  for (let read = 0; read < 300; read++)
    await site.hub.present('staff', {
      method: 'rfid',
      direction: 'in',
      value: 'FFFFFFFF',
    });
  await site.press();
  const heard: string[] = [];
  site.link.onSent = ({ type, policy }) => heard.push(policy?.lock ?? type);
  await site.mend();
  const storedBefore = heard
    .slice(0, heard.indexOf('emergency'))
    .filter(type => type === 'stored');
  expect(heard).toContain('emergency');
  expect(storedBefore.length).toBeLessThan(100);
});

test('with a link a press locks the whole target, and the desk’s release ends the hub’s own lock too', async () => {
  const site = await perimeterSite();
  await site.press();
  await site.inStep();
  const [lock, ...others] = await site.records();
  expect([names(lock.members), others]).toEqual([
    ['north', 'south', 'dock'],
    [],
  ]);
  expect(lock.members).toMatchObject(Array(3).fill({ secured: true }));
  await site.command(site.release);
  expect(await site.admits()).toEqual(['north', 'south', 'staff']);
});

test('a release on the hub’s machine resumes no hold, goes on the record, and locks nothing when the link is back', async () => {
  const site = await perimeterSite();
  await site.command({
    action: 'open',
    barrierId: site.ids.south,
    durationSeconds: 3600,
  });
  await site.cut();
  const pressedAt = toIso(site.clock.now());
  await site.press();
  await site.wait(MINUTE);
  await site.press();
  const releasedAt = toIso(site.clock.now());
  const folder = site.backend.dataDir;
  const server = listenForRelease(
    folder,
    input => site.hub.releaseOnSite(input)!,
    noLog,
  );
  onTestFinished(() => void server.close());
  expect(
    await askToRelease(folder, { by: 'Night guard', note: 'False alarm' }),
  ).toEqual({
    linked: false,
    released: ['north', 'south'],
    stillLocked: [],
  });
  await site.wait(MINUTE);
  expect(site.hub.barrier('south').position).toBe('closed');
  await site.hub.restart();
  expect(await site.admits()).toEqual(['north', 'south', 'staff']);

  const locksSent: string[] = [];
  site.link.onSent = ({ policy }) => policy && locksSent.push(policy.lock);
  await site.mend();
  expect(new Set(locksSent)).toEqual(new Set(['none']));
  const [lock, ...others] = await site.records();
  expect(others).toEqual([]);
  expect(lock).toMatchObject({
    startedAt: pressedAt,
    releasedAt,
    releasedBy: 'Night guard',
  });
  expect(
    (await site.admin.ok.get(`/emergencies/${lock.id}`)).timeline,
  ).toContainEqual(
    expect.objectContaining({ kind: 'released_on_site', note: 'False alarm' }),
  );
});

test('the hub’s machine cannot release a lock of the desk’s', async () => {
  const site = await perimeterSite();
  await site.command({ action: 'emergency_lock', barrierId: site.ids.south });
  await site.cut();
  await site.press();
  expect(site.hub.releaseOnSite({ by: 'Night guard' })).toMatchObject({
    released: ['north'],
    stillLocked: ['south'],
  });
  expect(await site.admits()).toEqual(['north', 'staff']);
});

test('whom a hub admitted before it heard of a lock enters that lock’s record', async () => {
  const site = await perimeterSite();
  await site.cut();
  await site.wait(2 * MINUTE);
  await site.command({ action: 'emergency_lock', groupId: site.groupId });
  await site.wait(1000);
  expect(await site.admits()).toEqual(['north', 'south', 'staff']);
  await site.mend();
  const [{ id }] = await site.records();
  const { openings } = await site.admin.ok.get(`/emergencies/${id}`);
  expect(openings).toMatchObject([
    { barrierName: 'north', holderName: 'Night shift', decidedBy: 'hub' },
    { barrierName: 'south', holderName: 'Night shift', decidedBy: 'hub' },
  ]);
});

test(
  'after a restore, a site lock that two hubs still enforce is one record and one release',
  { timeout: 120_000 },
  async () => {
    const site = await perimeterSite();
    const restore = await site.backUp();
    const startedAt = toIso(site.clock.now());
    await site.command({ action: 'emergency_lock', site: true });

    const restored = await restore();
    await site.reconnect('gatehouse', 'depot');
    const { emergencyRecords, commands } = restored.services;
    const items = emergencyRecords.active();
    expect(items).toMatchObject([
      { site: true, adopted: true, startedAt, notLocked: [] },
    ]);
    expect(items[0].members).toHaveLength(4);

    await commands.send(
      { action: 'emergency_release', site: true, confirmName: items[0].name },
      site.operator,
    );
    await site.inStep();
    expect(await site.admits()).toEqual(['north', 'south', 'staff']);
  },
);

test(
  'after a restore, a lock’s alert names only the barriers found locked, and each further hub raises no new one',
  { timeout: 120_000 },
  async () => {
    const site = await twoHubSite();
    const spare = await site.admin.ok.post('/controllers', { name: 'Spare' });
    await site.admin.ok.post('/barriers', {
      ...{ controllerId: spare.id, channel: 'yard', name: 'yard' },
      ...{ type: 'gate', lat: 53, lng: 10 },
    });
    const restore = await site.backUp();
    await site.command({ action: 'emergency_lock', site: true });
    const { store } = (await restore()).services.alerts;
    const lockAlerts = () =>
      store.standing().filter(({ code }) => code === 'emergency_lock');

    await site.reconnect('depot');
    await site.soon(lockAlerts).toMatchObject([{ name: 'dock' }]);
    const [{ id }] = lockAlerts();
    await site.reconnect('gatehouse');
    await site
      .soon(lockAlerts)
      .toMatchObject([{ id, name: 'dock, north, south, staff' }]);
  },
);
