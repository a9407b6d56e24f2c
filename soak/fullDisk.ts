import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { ScriptedHub } from '../__tests__/support/scriptedHub';
import { until, type Findings, type Rig } from './rig';

/** A limit of zero on the backend's file size makes every write fail, as on a full disk, and needs no privileges. */
export async function fullDisk(rig: Rig): Promise<Findings> {
  const { admin } = rig;
  const limitFiles = (bytes: string): unknown =>
    execFileSync('prlimit', [
      `--pid=${rig.backend.child.pid}`,
      `--fsize=${bytes}:`,
    ]);
  const healthIs = (status: number): Promise<void> =>
    until(
      `/health says ${status}`,
      async () => (await admin.get('/health')).status === status,
    );

  const { key, ids } = await rig.addHub(['north']);
  const barrierId = ids.get('north') ?? '';
  await rig.permit('04AA0001', barrierId);
  const hub = await ScriptedHub.connect(rig, key, { channels: { north: [] } });
  rig.atEnd(() => hub.close());

  limitFiles('0');
  await healthIs(503);
  hub.send({
    type: 'read',
    id: randomUUID(),
    channel: 'north',
    method: 'rfid',
    direction: 'in',
    value: '04AA0001',
  });
  const event = {
    id: randomUUID(),
    at: null,
    kind: 'movement',
    method: 'loop',
    direction: 'out',
    result: 'granted',
    reasonCode: 'free_exit',
  };
  hub.send({ type: 'event', channel: 'north', ...event });
  const refused = [
    await admin.post('/commands', { action: 'open', barrierId }),
    await admin.put('/settings', { siteName: 'Not saved' }),
  ];
  assert.deepEqual(
    refused.map(answer => answer.body.code),
    ['database_unavailable', 'database_unavailable'],
  );
  await assert.rejects(rig.permit('04AA0002', barrierId), /503/);
  await hub.settle();
  assert.deepEqual(
    [
      ...hub.all('command'),
      ...hub.all('stored'),
      ...hub.all('decision').filter(decision => decision.granted),
    ],
    [],
    'Something went ahead unrecorded',
  );
  assert.equal((await admin.ok.get(`/barriers/${barrierId}`)).state, 'closed');

  const lock = await admin.ok.post('/commands', {
    action: 'emergency_lock',
    barrierId,
  });
  assert.equal(lock.recorded, false);
  const denial = await hub.read('north', { method: 'rfid', value: '04AA0001' });
  assert.equal(denial.reasonCode, 'emergency_lock');
  assert.equal(hub.policy('north').lock, 'emergency');

  limitFiles('unlimited');
  await healthIs(200);
  const { name } = await admin.ok.get(`/emergencies/${lock.emergencyId}`);
  await admin.ok.post('/commands', {
    action: 'emergency_release',
    barrierId,
    confirmName: name,
  });
  await hub.settle();
  await hub.event('north', event);
  await rig.permit('04AA0002', barrierId);
  assert.equal(
    (await hub.read('north', { method: 'rfid', value: '04AA0001' })).granted,
    true,
  );
  await admin.ok.post('/commands', { action: 'close', barrierId });

  await rig.killAndRestart();
  assert.equal((await rig.all('/movements')).length, 3);
  assert.equal((await rig.all('/emergencies')).length, 1);
  assert.equal((await rig.all('/permissions')).length, 2);
  assert.notEqual((await admin.ok.get('/settings')).siteName, 'Not saved');
  return {};
}
