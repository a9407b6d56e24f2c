import assert from 'node:assert/strict';
import { setTimeout as sleep } from 'node:timers/promises';
import fc from 'fast-check';
import type { Reach } from '../domain/copy/status';
import type { Movement } from '../domain/movement';
import { KillableHub } from './killableHub';
import type { KillOptions } from './kills';
import { relayTo } from './relay';
import { until, type Findings, type Rig } from './rig';

const CHANNELS = ['east', 'west', 'north', 'south'];
const FAULTS = ['cut', 'stall', 'flap', 'backend', 'hub', 'both'] as const;
/** Tags of each kind that are kept ready, since no more reach the hub during a fault. */
const STOCK = 24;
/** A turnstile admits one person in 0.6 s. On a slow machine a longer queue would outlast a read's 5 s. */
const MOST_WAITING = 3;

/** Holders whose latest change the backend says has reached the hub. Each is presented once. */
class Holders {
  readonly ready = { valid: [] as string[], revoked: [] as string[] };
  private serial = 0x20000000;

  constructor(
    private readonly rig: Rig,
    private readonly groupId: string,
  ) {}

  async restock(): Promise<void> {
    const kinds = (['valid', 'revoked'] as const).flatMap(kind =>
      Array.from({ length: STOCK - this.ready[kind].length }, () => kind),
    );
    await Promise.all(kinds.map(kind => this.add(kind)));
  }

  private async add(kind: 'valid' | 'revoked'): Promise<void> {
    const tag = (this.serial++).toString(16).toUpperCase();
    const { id } = await this.rig.permit(tag, this.groupId);
    await this.reached(id);
    if (kind === 'revoked') {
      await this.rig.admin.ok.put(`/permissions/${id}`, { revoked: true });
      await this.reached(id);
    }
    this.ready[kind].push(tag);
  }

  private reached(id: string): Promise<void> {
    return until('an edit has reached the hub', async () => {
      const reach: Reach = await this.rig.admin.ok.get(
        `/permissions/${id}/reach`,
      );
      return reach.missing.length === 0 || sleep(100, false);
    });
  }
}

/** Cuts, stalls and flaps the link and kills both sides, while valid and revoked holders keep coming. */
export async function outages(
  rig: Rig,
  { hubFile, kills, seed }: KillOptions,
): Promise<Findings> {
  const { admin } = rig;
  const relay = await relayTo(rig);
  const { key, ids } = await rig.addHub(CHANNELS);
  const hub = new KillableHub(rig, {
    file: hubFile,
    url: relay.url,
    key,
    channels: CHANNELS,
  });
  const group = await admin.ok.post('/groups', {
    name: 'All',
    barrierIds: [...ids.values()],
  });
  const holders = new Holders(rig, group.id);
  const inStep = async (): Promise<void> => {
    await until('the hub is back, with its copy', async () => {
      const { items } = await admin.ok.get('/controllers');
      const { link } = await admin.ok.get(`/barriers/${ids.get('east')}`);
      return link === 'connected' && items[0].copy?.upToDate;
    });
    await holders.restock();
  };

  const presented = new Map<string, boolean>();
  async function traffic(fault: Promise<unknown>): Promise<void> {
    let isOver = false;
    const ended = fault.finally(() => (isOver = true));
    for (let turn = 0; !isOver; turn++) {
      const isValid = turn % 3 > 0;
      const channel = CHANNELS[presented.size % CHANNELS.length] ?? '';
      // A hub that is down reads nothing.
      const canRead = hub.hasStarted && hub.waitingAt(channel) < MOST_WAITING;
      const tag =
        canRead && holders.ready[isValid ? 'valid' : 'revoked'].shift();
      if (tag) {
        presented.set(tag, isValid);
        hub.present(channel, tag);
      }
      await Promise.race([sleep(150), ended]);
    }
    await ended;
  }

  const suffer: Record<(typeof FAULTS)[number], (ms: number) => unknown> = {
    cut: ms => sleep(ms, relay.cut()),
    // Longer than the second for which a read waits, so that answers come late.
    stall: ms => sleep(1200 + ms, relay.stall()),
    async flap(ms) {
      for (let flaps = 0; flaps < 3; flaps++) {
        await sleep(50, relay.cut());
        await sleep(300 + ms / 3, relay.mend());
      }
    },
    backend: () => rig.killAndRestart(),
    hub: () => hub.killAndRestart(),
    async both(ms) {
      relay.cut();
      await Promise.all([rig.killAndRestart(), hub.killAndRestart()]);
      await sleep(ms);
    },
  };
  const waits = fc.sample(fc.noBias(fc.tuple(fc.nat(600), fc.nat(2000))), {
    seed,
    numRuns: Math.max(kills, FAULTS.length),
  });
  for (const [round, [beforeMs, lastsMs]] of waits.entries()) {
    await inStep();
    await traffic(
      sleep(beforeMs)
        .then(() => suffer[FAULTS[round % FAULTS.length] ?? 'cut'](lastsMs))
        .then(() => sleep(500, relay.mend())),
    );
  }
  await inStep();
  await hub.drained();
  return {
    faults: waits.length,
    ...audit(presented, await rig.all<Movement>('/movements'), hub.output()),
  };
}

/** A read that the hub's death cut short has no result, and may have no movement. */
function audit(
  isValid: ReadonlyMap<string, boolean>,
  movements: readonly Movement[],
  hubOutput: string,
): Findings {
  const rows = new Map(movements.map(each => [each.reading, each]));
  assert.equal(rows.size, movements.length, 'A movement was doubled');
  const reads = [...hubOutput.matchAll(/^read (\w+) (true|false)$/gm)];
  for (const [, tag = '', opened] of reads) {
    const row = rows.get(tag);
    assert.ok(row, `The read of ${tag} has no movement`);
    assert.equal(
      opened === 'true',
      isValid.get(tag),
      isValid.get(tag)
        ? `The valid tag ${tag} was denied as ${row.reasonCode}`
        : `The revoked tag ${tag} got in`,
    );
    assert.equal(
      row.result === 'granted',
      opened === 'true',
      `The history and the turnstile disagree about ${tag}`,
    );
  }
  const pulses = hubOutput.match(/^moved /gm)?.length ?? 0;
  const valid = [...isValid.values()].filter(Boolean).length;
  assert.ok(pulses <= valid, `${pulses} pulses for ${valid} valid tags`);

  const count = (by: string, result: string): number =>
    movements.filter(each => each.decidedBy === by && each.result === result)
      .length;
  const findings = {
    'reads ended': reads.length,
    'granted by the backend': count('backend', 'granted'),
    'granted by the hub': count('hub', 'granted'),
    'denied by the hub': count('hub', 'denied'),
  };
  assert.ok(
    Object.values(findings).every(Boolean),
    `Some traffic never got through: ${JSON.stringify(findings)}`,
  );
  return findings;
}
