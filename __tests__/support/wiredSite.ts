import { expect, onTestFinished } from 'vitest';
import { SimulatedHub, type SimulatedSetup } from '../../hub';
import { startTestBackend } from './backend';
import { FakeClock } from './fakeClock';
import { MemoryLink } from './memoryLink';

/** The real backend and the real hub on a fake clock, with one simulated barrier. `stop` ends both. */
export async function startWiredSite(
  setup: object = {},
  hardware: SimulatedSetup = {},
) {
  const clock = new FakeClock();
  const backend = await startTestBackend({ clock });
  const { admin, operator } = backend;
  const controller = await admin.ok.post('/controllers', { name: 'Hub 1' });
  const barrier = await admin.ok.post('/barriers', {
    controllerId: controller.id,
    channel: 'gate',
    name: 'North gate',
    type: 'barrier',
    lat: 53.54,
    lng: 9.98,
    ...setup,
  });
  const barrierId: string = barrier.id;
  const link = new MemoryLink(backend, controller.id);
  const outputs = barrier.outputs.map(({ name }: { name: string }) => name);
  const hub = new SimulatedHub({
    clock,
    dial: link.dial,
    channels: { gate: { type: barrier.type, outputs, ...hardware } },
  });

  async function settle() {
    do await new Promise(setImmediate);
    while (link.pump());
  }
  /** Polls with the clock standing still, since the database works in real time. */
  const soon = (read: () => unknown) =>
    expect.poll(
      async () => {
        await settle();
        return read();
      },
      { interval: 5, timeout: 20_000 },
    );
  async function wait(ms: number) {
    await settle();
    await clock.advance(ms, settle);
    if (hub.connected && !link.stalled)
      await soon(() => hub.unreported).toBe(0);
  }
  await wait(3000);

  return {
    backend,
    admin,
    operator,
    barrierId,
    link,
    hub,
    gate: hub.barrier('gate'),
    soon,
    wait,
    movements: async () => (await admin.ok.get('/movements?limit=200')).items,
    alerts: async () => (await admin.ok.get('/alerts?archived=false')).items,
    /** Resolves once the hub has answered, or `ms` have passed for a hub that takes time. */
    async command(input: object, ms = 0) {
      const { id } = await operator.ok.post('/commands', {
        barrierId,
        ...input,
      });
      const result = () => operator.ok.get(`/commands/${id}`);
      if (ms) await wait(ms);
      await soon(async () => (await result()).status).not.toBe('pending');
      return result();
    },
    async present(method: string, value: string, more: object = {}) {
      let opened: boolean | undefined;
      void hub
        .present('gate', {
          method: method as 'rfid',
          direction: 'in',
          value,
          ...more,
        })
        .then(answer => (opened = answer));
      await soon(() => opened).toBeDefined();
      return opened;
    },
    permit: (method: string, value: string, more: object = {}) =>
      admin.ok.post('/permissions', {
        holderName: 'Delivery van 4',
        holderKind: 'vehicle',
        credentials: [{ method, value }],
        targets: [barrierId],
        validFrom: '2027-01-01T00:00:00Z',
        ...more,
      }),
    async stop() {
      await hub.stop();
      await backend.stop();
    },
  };
}

export async function wiredSite(...options: Parameters<typeof startWiredSite>) {
  const site = await startWiredSite(...options);
  onTestFinished(site.stop);
  return site;
}
