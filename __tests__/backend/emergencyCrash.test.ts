import { expect, onTestFinished, test } from 'vitest';
import { systemClock } from '../../cli/systemClock';
import { dialBackend, SimulatedHub } from '../../hub';
import { bundle, serve } from '../support/command';
import { freePort } from '../support/freePort';
import { emptyStorage } from '../support/storage';

const soon = (read: () => unknown) =>
  expect.poll(read, { interval: 20, timeout: 20_000 });

test(
  'a lock outlasts kill -9 of the backend and a power cut at the hub',
  { timeout: 90_000 },
  async () => {
    const command = bundle();
    onTestFinished(command.remove);
    const { env, remove } = await emptyStorage();
    onTestFinished(remove);
    const port = String(await freePort());
    function start() {
      const backend = serve(command.file, { ...env, PORT: port });
      onTestFinished(async () => void (await backend.kill()));
      return backend;
    }
    const first = start();
    const { url, ca, signIn } = await first.ready();
    const { ok: admin, token } = await signIn();
    const { id: controllerId, key } = await admin.post('/controllers', {
      name: 'Hub 1',
    });
    await admin.post('/barriers', {
      controllerId,
      channel: 'gate',
      name: 'North gate',
      type: 'barrier',
      lat: 53.54,
      lng: 9.98,
    });

    // The hub is not yet there, so the lock lives nowhere but on the backend's disk.
    await admin.post('/commands', { action: 'emergency_lock', site: true });
    await first.kill('SIGKILL');
    const second = start();
    const revived = (await second.ready()).client(token).ok;
    const hub = new SimulatedHub({
      clock: systemClock,
      channels: { gate: { travelMs: 50 } },
      dial: dialBackend({ url, key, ca }),
    });
    onTestFinished(() => hub.stop());
    await soon(
      async () => (await revived.get('/emergencies')).items,
    ).toMatchObject([{ releasedAt: null, members: [{ secured: true }] }]);

    // Now it lives nowhere but on the hub's.
    await second.kill('SIGKILL');
    await hub.powerCut();
    hub.start();
    const gate = hub.barrier('gate');
    await soon(() => gate.relays().inhibit?.on).toBe(true);
    gate.setKeySwitch(true);
    await soon(() => hub.unreported).toBe(1);
    expect(gate.relays().open?.pulses).toBe(0);

    const third = (await start().ready()).client(token).ok;
    await soon(async () => (await third.get('/movements')).items).toMatchObject(
      [{ method: 'keyswitch', result: 'denied', reasonCode: 'emergency_lock' }],
    );
  },
);
