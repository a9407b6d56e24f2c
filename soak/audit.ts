import assert from 'node:assert/strict';
import type { Movement } from '../domain/movement';
import type { Findings, Rig } from './rig';
import type { Ledger } from './traffic';

function tally(keys: Iterable<string | null | undefined>): Map<string, number> {
  const counts = new Map<string, number>();
  for (const key of keys) if (key) counts.set(key, (counts.get(key) ?? 0) + 1);
  return counts;
}

/** Holds the stored data against what was acknowledged, and against what the turnstiles did. */
export async function audit(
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
