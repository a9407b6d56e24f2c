import path from 'node:path';
import { expect, onTestFinished } from 'vitest';
import { parseConfig } from '../../backend/config';
import { writeBackup } from '../../backend/upkeep/backup';
import { restoreBackup } from '../../backend/upkeep/restore';
import { SimulatedHub } from '../../hub';
import { startTestBackend } from './backend';
import { FakeClock } from './fakeClock';
import { MemoryLink } from './memoryLink';
import { emptyStorage } from './storage';

const HUBS = { gatehouse: ['north', 'south', 'staff'], depot: ['dock'] };

/** The real backend and two real hubs on a fake clock. `setup` applies to the north barrier. */
export async function twoHubSite(setup: object = {}, start?: string) {
  const clock = new FakeClock(start);
  let backend = await startTestBackend({ clock });
  const { admin, operator } = backend;
  const ids: Record<string, string> = {};
  const ends: { hub: SimulatedHub; link: MemoryLink; id: string; name: any }[] =
    [];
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
    const end = { id, name, link: new MemoryLink(backend, id) };
    const hub = new SimulatedHub({
      clock,
      dial: listener => end.link.dial(listener),
      channels: Object.fromEntries(
        channels.map(channel => [channel, { outputs: ['light', 'siren'] }]),
      ),
    });
    ends.push(Object.assign(end, { hub }));
  }
  const removals: (() => unknown)[] = [];
  let stopped: Promise<void> | undefined;
  const stopBackend = () => (stopped ??= backend.stop());
  onTestFinished(async () => {
    for (const { hub } of ends) await hub.stop();
    await stopBackend();
    for (const remove of removals) await remove();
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
    /** Returns a function that replaces the backend with a restore of this back-up. No hub reaches it before `reconnect`. */
    async backUp() {
      // What the backend knows of its hubs is saved only from time to time.
      const { context, services } = backend;
      await wait(2000);
      await soon(() =>
        context.db.read.selectFrom('hubCopies').select('id').execute(),
      ).toHaveLength(ends.length);
      await services.connections.save();
      await soon(() =>
        context.db.read.selectFrom('controllerReports').select('id').execute(),
      ).toHaveLength(ends.length);
      const file = path.join(backend.dataDir, 'backup');
      const passphrase = async () => 'a test passphrase';
      await writeBackup(backend.config, file, passphrase);
      return async () => {
        const { env, remove } = await emptyStorage();
        removals.push(remove);
        await restoreBackup(parseConfig(env), file, passphrase);
        const restored = await startTestBackend({ existing: env, clock });
        for (const end of ends) {
          end.link.cut();
          end.link = new MemoryLink(restored, end.id);
          end.link.down = true;
        }
        await backend.stop();
        backend = restored;
        return restored;
      };
    },
    async reconnect(...names: (keyof typeof HUBS)[]) {
      for (const end of ends)
        if (names.includes(end.name)) end.link.down = false;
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
