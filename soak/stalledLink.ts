import assert from 'node:assert/strict';
import { setTimeout as sleep } from 'node:timers/promises';
import { systemClock } from '../cli/systemClock';
import { dialBackend, SimulatedHub } from '../hub';
import { relayTo } from './relay';
import { until, type Findings, type Rig } from './rig';

/** The network holds everything up until an Open has timed out, then delivers it. */
export async function stalledLink(rig: Rig): Promise<Findings> {
  const { admin, ca } = rig;
  const relay = await relayTo(rig);
  const { key, ids } = await rig.addHub(['north']);
  const barrierId = ids.get('north');
  const dial = dialBackend({
    url: relay.url,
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
  relay.stall();
  assert.equal(await open(), 'timeout');
  relay.mend();
  await sleep(1000);
  assert.equal(pulses(), 0, 'A late Open moved the barrier');

  await ready();
  assert.deepEqual([await open(), pulses()], ['done', 1]);
  assert.equal((await rig.all('/movements')).length, 1);
  return {};
}
