import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import {
  startTestBackend,
  type TestBackendOptions,
} from '../../__tests__/support/backend';
import { principalOf } from '../../backend/principal';
import { createCa, issueCertificate } from '../../backend/tls/privateCa';
import { Hardware } from '../../demo/hardware';
import { layOut } from '../../demo/layOut';
import { LiveLink } from '../../demo/liveLink';
import { named, type BarrierPlan, type SitePlan } from '../../demo/plan';
import { simulator } from '../../demo/simulator';
import { SkippingClock } from './skippingClock';

const CONNECT_MS = 20_000;

/** The `index`th barrier of a loose grid, some 60 m from its neighbours. */
export function barrierPlan(
  name: string,
  index: number,
  rest: Partial<BarrierPlan> = {},
): BarrierPlan {
  return {
    name,
    channel: `channel-${index}`,
    type: 'barrier',
    lat: 52.5 - Math.floor(index / 3) * 0.0006,
    lng: 13.4 + (index % 3) * 0.0009,
    ...rest,
    hardware: { travelMs: 400, ...rest.hardware },
  };
}

const STANDARD_PLAN: SitePlan = {
  hubs: [
    {
      name: 'Main hub',
      barriers: [
        barrierPlan('North gate', 0, {
          hardware: { sensors: { noise_db: 48, air_quality_index: 21 } },
          outputs: [
            {
              name: 'floodlight',
              label: 'Floodlight',
              icon: 'light',
              kind: 'latch',
              followsNight: true,
            },
            {
              name: 'siren',
              label: 'Siren',
              icon: 'siren',
              kind: 'latch',
              inEmergency: 'on',
            },
            { name: 'heater', label: 'Heater', icon: 'heater', kind: 'latch' },
            { name: 'bell', label: 'Bell', icon: 'bell', kind: 'pulse' },
          ],
        }),
        barrierPlan('South gate', 1, { type: 'gate' }),
        barrierPlan('Yard bollard', 2, { type: 'bollard' }),
        barrierPlan('Lobby door', 3, { type: 'door' }),
        barrierPlan('Staff turnstile', 4, { type: 'turnstile' }),
      ],
    },
    { name: 'Depot hub', barriers: [barrierPlan('Depot barrier', 5)] },
  ],
  groups: [
    {
      name: 'Perimeter',
      barriers: ['North gate', 'South gate', 'Yard bollard'],
    },
  ],
};

/** The backend would make its certificate by a lazy import, which Playwright cannot compile. */
async function folderWithCertificate() {
  const hosts = ['localhost', '127.0.0.1'];
  const ca = await createCa(hosts, Date.now());
  const server = await issueCertificate(ca, hosts, Date.now());
  const folder = mkdtempSync(join(tmpdir(), 'barrier-site-'));
  mkdirSync(join(folder, 'tls'));
  const files = {
    'ca.pem': ca.cert,
    'ca.key': ca.key,
    'server.pem': server.cert + server.key,
  };
  for (const [name, text] of Object.entries(files))
    writeFileSync(join(folder, 'tls', name), text);
  return folder;
}

export interface SiteOptions extends Pick<
  TestBackendOptions<never>,
  'env' | 'settings' | 'empty'
> {
  plan?: SitePlan;
}

/** A real backend with its console, and real hubs on simulated barriers, connected and reporting. */
export async function startSite({
  plan = STANDARD_PLAN,
  ...options
}: SiteOptions = {}) {
  const clock = new SkippingClock();
  const hardware = new Hardware(clock);
  const liveLink = new LiveLink();
  const simulation = {
    siteName: '',
    hardware,
    liveLink,
    traffic: { flowing: false },
    samples: async () => [],
    messages: [],
  };
  const dataDir = await folderWithCertificate();
  const backend = await startTestBackend({
    ...options,
    env: { DATA_DIR: dataDir, ...options.env },
    clock,
    consoleDir: resolve(process.env.CONSOLE_DIR ?? 'dist/console'),
    extend(app) {
      liveLink.watch(app);
      app.register(simulator, { simulation });
    },
  });

  hardware.connect(
    plan,
    await layOut(backend.services, principalOf(backend.admin), plan),
    backend,
  );
  const deadline = Date.now() + CONNECT_MS;
  while (
    backend.services.barriers
      .list()
      .some(each => each.state === 'offline' || each.position === 'unknown')
  ) {
    if (Date.now() > deadline)
      throw new Error('The simulated hubs did not report');
    await sleep(10);
  }

  const stopBackend = backend.stop;
  return Object.assign(backend, {
    liveLink,
    /** As the backend knows it now. */
    barrier: (barrierName: string) =>
      named(backend.services.barriers.list(), barrierName),
    group: (groupName: string) =>
      named(backend.services.groups.list(), groupName),
    hub: (hubName = 'Main hub') => hardware.hub(hubName),
    /** The simulated steel: its true position, loops, inputs and relays. */
    machine: (barrierName: string) => hardware.machine(barrierName).barrier,
    present: (
      barrierName: string,
      read: Parameters<ReturnType<Hardware['machine']>['present']>[0],
    ) => hardware.machine(barrierName).present(read),
    async stop() {
      await hardware.stop();
      await stopBackend();
      rmSync(dataDir, { recursive: true });
    },
  });
}

export type Site = Awaited<ReturnType<typeof startSite>>;
