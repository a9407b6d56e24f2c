import assert from 'node:assert/strict';
import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';
import { systemClock } from '../cli/systemClock';
import { dialBackend, SimulatedHub } from '../hub';
import { until, type Findings, type Rig } from './rig';

/** The network holds everything up until an Open has timed out, then delivers it. */
export async function stalledLink(rig: Rig): Promise<Findings> {
  const { admin, url, ca } = rig;
  const sockets: Socket[] = [];
  const relay = createServer(near => {
    const far = connect(Number(new URL(url).port), '127.0.0.1');
    for (const [from, to] of [
      [near, far],
      [far, near],
    ] as const) {
      from
        .on('data', bytes => to.write(bytes))
        .on('error', () => {})
        .on('close', () => to.destroy());
      sockets.push(from);
    }
  }).listen(0, '127.0.0.1');
  await once(relay, 'listening');
  rig.atEnd(() => relay.close());

  const { key, ids } = await rig.addHub(['north']);
  const barrierId = ids.get('north');
  const dial = dialBackend({
    url: `https://127.0.0.1:${(relay.address() as AddressInfo).port}`,
    key,
    ca,
  });
  const hub = new SimulatedHub({
    clock: systemClock,
    dial,
    channels: { north: { type: 'turnstile' } },
  });
  rig.atEnd(() => hub.stop());
  const pulses = (): number | undefined =>
    hub.barrier('north').relays().open?.pulses;
  const ready = (): Promise<void> =>
    until(
      'the hub is linked',
      async () =>
        hub.connected &&
        (await admin.ok.get(`/barriers/${barrierId}`)).link === 'connected',
    );
  async function open(): Promise<string> {
    const { id } = await admin.ok.post('/commands', {
      action: 'open',
      barrierId,
    });
    const status = async (): Promise<string> =>
      (await admin.ok.get(`/commands/${id}`)).status;
    await until(
      'the command has ended',
      async () => (await status()) !== 'pending',
    );
    return status();
  }

  await ready();
  for (const socket of sockets) socket.pause();
  assert.equal(await open(), 'timeout');
  for (const socket of sockets) socket.resume();
  await sleep(1000);
  assert.equal(pulses(), 0, 'A late Open moved the barrier');

  await ready();
  assert.deepEqual([await open(), pulses()], ['done', 1]);
  assert.equal((await rig.all('/movements')).length, 1);
  return {};
}
