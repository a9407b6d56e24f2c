import type { Barrier } from '../../../domain/barrier';
import type { Cancel } from '../../../domain/clock';
import { OFFLINE_AFTER_MS, SECOND } from '../../../domain/time';
import type { Change } from '../../database/change';
import type { Context } from '../../context';
import { CONDITIONS, type Condition } from './conditions';
import { causeKey, type Finding } from './finding';
import type { Ledger } from './ledger';
import type { BarrierStates } from '../barriers/barrierStates';

/** For one condition, by barrier id. */
interface Track {
  condition: Condition;
  /** It holds, and is raised at this monotonic time. */
  due: Map<string, number>;
  raised: Set<string>;
}

/**
 * Raises and clears the alerts that follow from the state of barriers. Its listener only compares and
 * notes, since it runs for every member of an emergency lock; the writing is done afterwards, in batches.
 */
export class Watch {
  private readonly tracks = CONDITIONS.map((condition): Track => ({
    condition,
    due: new Map(),
    raised: new Set(),
  }));
  private readonly found = new Map<string, Finding>();
  private readonly ended = new Set<string>();
  private writing: Promise<void> | undefined;
  private cancelTimer: Cancel | undefined;
  /** Controllers get time to return after a restart. */
  private graceEndsAt = 0;

  constructor(
    private readonly context: Context,
    private readonly states: BarrierStates,
    private readonly ledger: Ledger,
  ) {}

  start(): void {
    this.graceEndsAt = this.context.clock.monotonic() + OFFLINE_AFTER_MS;
    this.cancelTimer = this.context.clock.every(SECOND, () => this.tick());
    for (const { code, drill, barrierId } of this.ledger.standing()) {
      const track = this.tracks.find(
        ({ condition }) =>
          condition.code === code &&
          Boolean(condition.drill) === Boolean(drill),
      );
      if (!barrierId || !track) continue;
      track.raised.add(barrierId);
      if (!this.states.get(barrierId)) this.end(track, barrierId);
    }
    for (const barrier of this.states.all()) this.observe(barrier, true);
    this.states.on('barrier', barrier => this.observe(barrier, false));
    this.states.on('removed', id =>
      this.tracks.forEach(track => this.end(track, id)),
    );
  }

  async stop(): Promise<void> {
    this.cancelTimer?.();
    this.cancelTimer = undefined;
    await this.writing;
  }

  private observe(barrier: Barrier, atStart: boolean): void {
    for (const track of this.tracks) {
      const holds = track.condition.holds(barrier);
      if (holds === false) this.end(track, barrier.id);
      else if (holds === undefined) track.due.delete(barrier.id);
      else if (!track.raised.has(barrier.id)) {
        const { patienceMs, waitsAfterStart } = track.condition;
        const now = this.context.clock.monotonic();
        const due = Math.max(
          now + (patienceMs?.(barrier) ?? 0),
          atStart || waitsAfterStart ? this.graceEndsAt : now,
        );
        if (due === now) this.raise(track, barrier);
        else if (!track.due.has(barrier.id)) track.due.set(barrier.id, due);
      }
    }
  }

  private tick(): void {
    const { clock } = this.context;
    const now = clock.monotonic();
    for (const track of this.tracks) {
      for (const [id, due] of track.due) {
        const barrier = due <= now && this.states.get(id);
        if (barrier) this.raise(track, barrier);
      }
    }
    for (const row of this.ledger.standing()) {
      if (row.endsAt !== null && row.endsAt <= clock.now())
        this.ended.add(causeKey(row));
    }
    this.writeSoon();
  }

  private raise({ condition, due, raised }: Track, barrier: Barrier): void {
    const { code, drill } = condition;
    const finding = {
      code,
      drill,
      barrierId: barrier.id,
      name: barrier.name,
      facts: condition.facts?.(barrier),
    };
    due.delete(barrier.id);
    raised.add(barrier.id);
    this.found.set(causeKey(finding), finding);
    this.ended.delete(causeKey(finding));
    this.writeSoon();
  }

  private end({ condition, due, raised }: Track, barrierId: string): void {
    due.delete(barrierId);
    if (!raised.delete(barrierId)) return;
    this.ended.add(
      causeKey({ code: condition.code, drill: condition.drill, barrierId }),
    );
    this.writeSoon();
  }

  private get behind(): boolean {
    return this.found.size + this.ended.size > 0;
  }

  private writeSoon(): void {
    if (this.cancelTimer && this.behind) this.writing ??= this.write();
  }

  /** What a failed commit leaves noted is written at the next tick. */
  private async write(): Promise<void> {
    const { db, log } = this.context;
    // All the barriers of one controller change in one go, and are to share a message.
    await Promise.resolve();
    try {
      while (this.behind) {
        const findings = [...this.found];
        // A cause that came and went at once is opened in this round and cleared in the next.
        const endings = [...this.ended].filter(key => !this.found.has(key));
        await db.commit(this.changesFor(new Map(findings), new Set(endings)));
        for (const [key, finding] of findings)
          if (this.found.get(key) === finding) this.found.delete(key);
        for (const key of endings)
          if (!this.found.has(key)) this.ended.delete(key);
      }
    } catch (err) {
      log.error({ err }, 'Alerts could not be stored');
    }
    this.writing = undefined;
  }

  private changesFor(
    findings: Map<string, Finding>,
    endings: ReadonlySet<string>,
  ): Change[] {
    const standing = this.ledger.standing();
    for (const row of standing) findings.delete(causeKey(row));
    const over = standing
      .filter(row => endings.has(causeKey(row)))
      .map(row => row.id);
    return [
      ...this.ledger.open([...findings.values()]),
      ...this.ledger.clear('id', over),
    ];
  }
}
