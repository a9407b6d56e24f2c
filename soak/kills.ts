import assert from 'node:assert/strict';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import fc from 'fast-check';
import { run } from '../__tests__/support/command';
import type { Movement } from '../domain/movement';
import { until, type Findings, type Rig } from './rig';
import { Traffic, type Ledger } from './traffic';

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

function tally(keys: Iterable<string | null | undefined>): Map<string, number> {
  const counts = new Map<string, number>();
  for (const key of keys) if (key) counts.set(key, (counts.get(key) ?? 0) + 1);
  return counts;
}

async function audit(
  rig: Rig,
  ledger: Ledger,
  hubOutput: string,
): Promise<Findings> {
  const movements = await rig.all<Movement>('/movements');
  const rows = tally(
    movements.map(movement => movement.note ?? movement.reading),
  );
  assert.deepEqual(
    [...rows].filter(([, count]) => count > 1),
    [],
    'A movement was doubled',
  );

  let done = 0;
  for (const { id, status, note } of ledger.commands.values()) {
    const stored = await rig.admin.ok.get(`/commands/${id}`);
    if (status !== 'pending')
      assert.equal(stored.status, status, `The outcome of "${note}" changed`);
    if (status !== 'done') continue;
    assert.ok(rows.has(note ?? ''), `"${note}" was done and has no movement`);
    done += 1;
  }

  const reads = [...hubOutput.matchAll(/^read (\w+) (true|false)$/gm)];
  const granted = new Set(
    movements
      .filter(movement => movement.result === 'granted')
      .map(movement => movement.reading),
  );
  for (const [, tag = '', opened] of reads) {
    assert.ok(rows.has(tag), `The read of ${tag} has no movement`);
    assert.equal(
      granted.has(tag),
      opened === 'true',
      `The history and the turnstile disagree about ${tag}`,
    );
  }

  const permissions = new Set(
    (await rig.all<{ id: string }>('/permissions')).map(
      permission => permission.id,
    ),
  );
  assert.deepEqual(
    [...ledger.permissions].filter(id => !permissions.has(id)),
    [],
    'A saved permission was lost',
  );

  const grants = tally(
    movements
      .filter(({ result, undelivered }) => result === 'granted' || undelivered)
      .map(movement => movement.barrierName),
  );
  const moved = tally(
    Array.from(hubOutput.matchAll(/^moved (\w+)$/gm), match => match[1]),
  );
  for (const [channel, count] of moved) {
    const asked = ledger.asked.get(channel) ?? grants.get(channel) ?? 0;
    assert.ok(
      count <= asked,
      `${channel} moved ${count} times and was asked ${asked} times`,
    );
  }

  const findings = {
    'commands accepted': ledger.commands.size,
    'commands done': done,
    'reads ended': reads.length,
    'permissions saved': ledger.permissions.size,
    'locks and releases checked': ledger.lockChecks,
    'relay pulses': [...moved.values()].reduce((sum, count) => sum + count, 0),
  };
  assert.ok(
    Object.values(findings).every(Boolean),
    `Some traffic never got through: ${JSON.stringify(findings)}`,
  );
  return findings;
}

/** Kills the backend or the hub at seeded moments under traffic, then holds the data against what was acknowledged. */
export async function killUnderTraffic(
  rig: Rig,
  { hubFile, kills, seed }: KillOptions,
): Promise<Findings> {
  const channels = [...DESKS, ...READERS, ...STILL];
  const { key, ids } = await rig.addHub(channels);
  const idOf = (channel: string): string => ids.get(channel) ?? '';
  const SETUP = JSON.stringify({
    address: { url: rig.url, ca: rig.ca, key },
    folder: path.join(rig.dataDir, 'hub'),
    channels,
  });

  function startHub(): ReturnType<typeof run> {
    const started = run(hubFile, [], { SETUP });
    started.child.stdin.on('error', () => {});
    return started;
  }
  let hub = startHub();
  let earlierOutput = '';
  rig.atEnd(() => hub.kill());
  const tellHub = (line: string): void =>
    void hub.child.stdin.write(`${line}\n`);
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
    traffic.presents(channel, idOf(channel), tellHub);
  traffic.locks(idOf('locked'), 'locked');

  const plan = fc.sample(
    fc.noBias(fc.record({ afterMs: fc.nat(1500), backend: fc.boolean() })),
    { seed, numRuns: kills },
  );
  for (const { afterMs, backend } of plan) {
    await linked();
    await sleep(afterMs);
    if (backend) {
      await rig.killAndRestart();
    } else {
      await hub.kill();
      earlierOutput += hub.output();
      hub = startHub();
      await hub.says(/^started$/m);
    }
  }

  await linked();
  await traffic.stop();
  await until('the hub has reported everything', () => {
    tellHub('drained?');
    return hub.output().includes('drained');
  });
  const backendKills = plan.filter(kill => kill.backend).length;
  return {
    'backend kills': backendKills,
    'hub kills': kills - backendKills,
    ...(await audit(rig, traffic.ledger, earlierOutput + hub.output())),
  };
}
