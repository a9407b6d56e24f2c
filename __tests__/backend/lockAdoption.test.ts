import path from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { parseConfig } from '../../backend/config';
import { writeBackup } from '../../backend/upkeep/backup';
import { restoreBackup } from '../../backend/upkeep/restore';
import { startTestBackend } from '../support/backend';
import { MessageSocket } from '../support/messageSocket';
import { scriptedSite } from '../support/scriptedSite';
import { emptyStorage } from '../support/storage';

/** A hub that has said hello, and reports a lock only when told to. */
async function greet(
  backend: { url: string; ca: string },
  key: string,
  channel = 'gate',
) {
  const hub = await new MessageSocket(
    MessageSocket.dial(backend, '/hub', key),
  ).opened();
  async function say(message: object) {
    hub.send(message);
    hub.send({ type: 'ping' });
    await hub.next('pong');
  }
  await say({ type: 'hello', protocol: 1, channels: [{ channel }] });
  return {
    hub,
    report: (lock: string) =>
      say({ type: 'status', channel, position: 'closed', lock }),
    locksSent: () => [
      ...new Set(hub.all('policy').map(({ policy }) => policy?.lock ?? null)),
    ],
  };
}

test(
  'after a restore, a lock that the hub still enforces stays until a person releases it',
  { timeout: 120_000 },
  async () => {
    const site = await scriptedSite({ gate: {} });
    const barrierId = site.ids.gate;
    const release = {
      action: 'emergency_release',
      barrierId,
      confirmName: 'gate',
    } as const;
    // The back-up even holds a release that the hub has yet to follow.
    await site.command({ action: 'emergency_lock', barrierId });
    await site.hub.close();
    await site.operator.ok.post('/commands', release);
    const { id: scheduleId } = await site.admin.ok.post('/schedules', {
      name: 'Open day',
      timezone: 'UTC',
      windows: [],
      exceptions: [{ date: '2027-01-06', mode: 'permanently_open' }],
    });
    await site.admin.ok.put(`/barriers/${barrierId}`, { scheduleId });
    const file = path.join(site.backend.dataDir, 'backup');
    const passphrase = async () => 'a test passphrase';
    await writeBackup(site.backend.config, file, passphrase);

    const { env, remove } = await emptyStorage();
    onTestFinished(remove);
    await restoreBackup(parseConfig(env), file, passphrase);
    const restored = await startTestBackend({
      existing: env,
      clock: site.clock,
    });
    onTestFinished(() => restored.stop());
    const { hub, report, locksSent } = await greet(
      restored,
      site.controller.key,
    );
    expect(hub.all('welcome')).toHaveLength(1);
    expect(locksSent()).toEqual([]);
    await report('emergency');
    expect(locksSent()).toEqual(['emergency']);
    const { emergencyRecords, commands } = restored.services;
    expect(emergencyRecords.active()).toMatchObject([
      { barrierId, adopted: true, members: [{ secured: true }] },
    ]);

    await commands.send(release, site.operator);
    await hub.next('policy', ({ policy }) => policy.holdOpenUntil !== null);
  },
);

test('an adopted emergency lock raises its alert, and outlasts a restart', async () => {
  const site = await scriptedSite({ gate: {} });
  await (await greet(site.backend, site.controller.key)).report('emergency');
  await site.backend.restart();
  expect((await greet(site.backend, site.controller.key)).locksSent()).toEqual([
    'emergency',
  ]);
  const [{ id }] = (await site.admin.ok.get('/emergencies')).items;
  expect((await site.admin.ok.get(`/emergencies/${id}`)).timeline[0].kind).toBe(
    'adopted',
  );
  expect((await site.admin.ok.get('/alerts')).items).toMatchObject([
    { code: 'emergency_lock', severity: 'critical' },
  ]);
});

test('an ordinary lock is adopted too, and the log says so', async () => {
  const site = await scriptedSite({ gate: {} });
  const { hub, report, locksSent } = await greet(
    site.backend,
    site.controller.key,
  );
  await report('locked');
  await hub.next('policy');
  expect(locksSent()).toEqual(['locked']);
  expect((await site.barrier('gate')).intent.locked.by).toBe('Hub 1');
  expect((await site.admin.ok.get('/activity')).items[0]).toMatchObject({
    action: 'lock',
    reason: 'adopted',
  });
});

test.each([
  ['emergency', 'emergency_lock', 'emergency_release'],
  ['locked', 'lock', 'unlock'],
])(
  'a hub that missed the end of a lock (%s) is unlocked, also after a restart, but only once',
  async (lock, action, end) => {
    const site = await scriptedSite({ gate: {} });
    const barrierId = site.ids.gate;
    await site.command({ action, barrierId });
    site.hub.onMessage = message =>
      message.type === 'command' && site.hub.ack(message);
    await site.command({ action: end, barrierId, confirmName: 'gate' });
    await site.backend.restart();

    const first = await greet(site.backend, site.controller.key);
    await first.report(lock);
    expect(first.locksSent()).toEqual(['none']);
    await first.report('none');
    await site.backend.restart();

    const second = await greet(site.backend, site.controller.key);
    await second.report(lock);
    await second.hub.next('policy');
    expect(second.locksSent()).toEqual([lock]);
  },
);

test('a locked channel with no barrier stays locked, and its next barrier takes the lock over', async () => {
  const site = await scriptedSite({});
  const { hub, report, locksSent } = await greet(
    site.backend,
    site.controller.key,
  );
  await report('emergency');
  const { id } = await site.admin.ok.post('/barriers', {
    controllerId: site.controller.id,
    channel: 'gate',
    name: 'Gate',
    type: 'gate',
    lat: 53,
    lng: 10,
  });
  await hub.next('policy');
  expect(locksSent()).toEqual(['emergency']);
  expect((await site.admin.ok.get(`/barriers/${id}`)).lock).toBe('emergency');
});
