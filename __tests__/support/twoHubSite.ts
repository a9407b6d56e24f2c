import { expect, onTestFinished } from 'vitest';
import { SimulatedHub } from '../../hub';
import { startTestBackend, type TestBackend } from './backend';
import { FakeClock } from './fakeClock';
import { MemoryLink } from './memoryLink';

const HUBS = { gatehouse: ['north', 'south', 'staff'], depot: ['dock'] };

/** The real backend and two real hubs on a fake clock. `setup` applies to the north barrier. */
export async function twoHubSite(setup: object = {}, start?: string) {
  const clock = new FakeClock(start);
  let backend = await startTestBackend({ clock });
  const { admin, operator } = backend;
  const ids: Record<string, string> = {};
  const ends: { hub: SimulatedHub; link: MemoryLink; id: string }[] = [];
  for (const [name, channels] of Object.entries(HUBS)) {
    const { id } = await admin.ok.post('/controllers', { name });
    for (const channel of channels) {
      const barrier = await admin.ok.post('/barriers', {
        controllerId: id,
        channel,
        name: channel,
        type: 'barrier',
        lat: 53.54,
        lng: 9.98,
        ...(channel === 'north' && setup),
      });
      ids[channel] = barrier.id;
    }
    const end = { id, link: new MemoryLink(backend, id) };
    const hub = new SimulatedHub({
      clock,
      dial: listener => end.link.dial(listener),
      channels: Object.fromEntries(
        channels.map(channel => [channel, { outputs: ['light', 'siren'] }]),
      ),
    });
    ends.push(Object.assign(end, { hub }));
  }
  let stopped: Promise<void> | undefined;
  const stopBackend = () => (stopped ??= backend.stop());
  onTestFinished(async () => {
    for (const { hub } of ends) await hub.stop();
    await stopBackend();
  });

  async function settle() {
    do await new Promise(setImmediate);
    while (ends.filter(({ link }) => link.pump()).length > 0);
  }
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
  }
  /** Resolves when every hub that can reach the backend has its copy, and nothing left to report. */
  async function inStep() {
    await wait(6000);
    for (const { hub, link, id } of ends.filter(end => !end.link.down))
      await soon(() => [
        hub.connected && !link.stalled,
        hub.unreported,
        backend.services.connections.describe(id)?.copy?.upToDate,
      ]).toEqual([true, 0, true]);
    await wait(0);
  }
  await inStep();

  const [gatehouse] = ends;
  const { hub } = gatehouse!;
  return {
    clock,
    admin,
    operator,
    ids,
    hub,
    north: hub.barrier('north'),
    soon,
    wait,
    inStep,
    stopBackend,
    get backend() {
      return backend;
    },
    get link() {
      return gatehouse!.link;
    },
    /** Cuts the gatehouse's link, once it knows of every edit so far. */
    async cut() {
      await inStep();
      gatehouse!.link.down = true;
      gatehouse!.link.cut();
      await wait(0);
    },
    async mend() {
      gatehouse!.link.down = false;
      await inStep();
    },
    async moveHubsTo(other: TestBackend) {
      for (const end of ends) {
        end.link.cut();
        end.link = new MemoryLink(other, end.id);
      }
      await backend.stop();
      backend = other;
      await inStep();
    },
    async command(input: object) {
      const { id } = await operator.ok.post('/commands', input);
      await wait(0);
      await soon(
        async () => (await operator.ok.get(`/commands/${id}`)).status,
      ).not.toBe('pending');
    },
    /** Whether a tag gets in at one of the gatehouse's barriers. */
    async presents(channel: string, value: string, direction = 'in') {
      let opened: boolean | undefined;
      void hub
        .present(channel, {
          method: 'rfid',
          direction: direction as 'in',
          value,
        })
        .then(answer => (opened = answer));
      await soon(() => opened).toBeDefined();
      await wait(2000);
      return opened;
    },
    /** Resolves once both hubs have it. */
    async permit(value: string) {
      const { id } = await admin.ok.post('/permissions', {
        holderName: 'Night shift',
        holderKind: 'person',
        credentials: [{ method: 'rfid', value }],
        targets: Object.values(ids),
        validFrom: '2027-01-01T00:00:00Z',
      });
      await wait(1000);
      await soon(
        async () => (await admin.ok.get(`/permissions/${id}/reach`)).missing,
      ).toEqual([]);
    },
  };
}
