import { expect, onTestFinished } from 'vitest';
import { startTestBackend, type TestBackendOptions } from './backend';
import { FakeClock } from './fakeClock';
import { liveClient } from './liveClient';
import { ScriptedHub } from './scriptedHub';

/** For one test: a backend on a fake clock, with a barrier for each channel on one connected hub. */
export async function scriptedSite<Channel extends string>(
  setups: Record<Channel, object>,
  start?: string,
  options: Omit<TestBackendOptions<FakeClock>, 'clock'> = {},
) {
  const clock = new FakeClock(start);
  const backend = await startTestBackend({ ...options, clock });
  onTestFinished(() => backend.stop());
  const { admin, operator } = backend;
  const controller = await admin.ok.post('/controllers', { name: 'Hub 1' });
  const ids = {} as Record<Channel, string>;
  const channels: Record<string, string[]> = {};
  for (const [channel, setup] of Object.entries<object>(setups)) {
    const barrier = await admin.ok.post('/barriers', {
      controllerId: controller.id,
      channel,
      name: channel,
      type: 'barrier',
      lat: 53.54,
      lng: 9.98,
      ...setup,
    });
    ids[channel as Channel] = barrier.id;
    channels[channel] = barrier.outputs.map(
      (output: { name: string }) => output.name,
    );
  }
  const connect = (obedient = true) =>
    ScriptedHub.connect(backend, controller.key, { channels, obedient });

  const site = {
    backend,
    clock,
    admin,
    operator,
    controller,
    ids,
    hub: await connect(),
    async reconnect(obedient = true) {
      site.hub = await connect(obedient);
    },
    barrier: (channel: Channel) => admin.ok.get(`/barriers/${ids[channel]}`),
    movements: async () => (await admin.ok.get('/movements')).items,
    watch: (token: string = operator.token) => liveClient(backend, token),
    /** Waits for a command to end. */
    async ended(id: string) {
      await expect
        .poll(async () => (await operator.ok.get(`/commands/${id}`)).status, {
          interval: 10,
          timeout: 5000,
        })
        .not.toBe('pending');
      return operator.ok.get(`/commands/${id}`);
    },
    /** Sends a command and waits until it has ended and the hub has heard the outcome. */
    async command(input: object) {
      const command = await site.ended(
        (await operator.ok.post('/commands', input)).id,
      );
      if (site.hub.socket.readyState === site.hub.socket.OPEN)
        await site.hub.settle();
      return command;
    },
    /** Lets time pass while the hub keeps pinging. */
    async wait(ms: number) {
      for (let left = ms; left > 0; left -= 5000) {
        await clock.advance(Math.min(left, 5000));
        await site.hub.settle();
      }
    },
  };
  return site;
}
