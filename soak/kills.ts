import { setTimeout as sleep } from 'node:timers/promises';
import fc from 'fast-check';
import { audit } from './audit';
import { KillableHub } from './killableHub';
import { until, type Findings, type Rig } from './rig';
import { Traffic } from './traffic';

const numbered = (name: string, count: number): string[] =>
  Array.from({ length: count }, (_, n) => `${name}${n + 1}`);
const DESKS = numbered('desk', 16);
const READERS = numbered('reader', 8);
/** Nobody ever asks these two to open. */
const STILL = ['locked', 'idle'];

export interface KillOptions {
  hubFile: string;
  kills: number;
  seed: number;
}

/** Kills the backend or the hub at seeded moments under traffic, then audits the data. */
export async function killUnderTraffic(
  rig: Rig,
  { hubFile, kills, seed }: KillOptions,
): Promise<Findings> {
  const channels = [...DESKS, ...READERS, ...STILL];
  const { key, ids } = await rig.addHub(channels);
  const idOf = (channel: string): string => ids.get(channel) ?? '';
  const hub = new KillableHub(rig, {
    file: hubFile,
    url: rig.url,
    key,
    channels,
  });
  const linked = (): Promise<void> =>
    until(
      'the hub is back',
      async () =>
        (await rig.admin.ok.get(`/barriers/${idOf('idle')}`).catch(() => null))
          ?.link === 'connected',
    );

  const traffic = new Traffic(rig);
  rig.atEnd(() => traffic.stop());
  await linked();
  for (const channel of DESKS) traffic.opens(channel, idOf(channel));
  for (const channel of READERS)
    traffic.presents(idOf(channel), tag => hub.present(channel, tag));
  traffic.locks(idOf('locked'), 'locked');

  const plan = fc.sample(
    fc.noBias(fc.record({ afterMs: fc.nat(1500), backend: fc.boolean() })),
    { seed, numRuns: kills },
  );
  for (const { afterMs, backend } of plan) {
    await linked();
    await sleep(afterMs);
    await (backend ? rig : hub).killAndRestart();
  }

  await linked();
  await traffic.stop();
  await hub.drained();
  const backendKills = plan.filter(kill => kill.backend).length;
  return {
    'backend kills': backendKills,
    'hub kills': kills - backendKills,
    ...(await audit(rig, traffic.ledger, hub.output())),
  };
}
