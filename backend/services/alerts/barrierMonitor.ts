import type { Barrier } from '../../../domain/barrier';
import type { Cancel } from '../../../domain/clock';
import { OFFLINE_AFTER_MS, SECOND } from '../../../domain/time';
import type { Change } from '../../database/change';
import type { Context } from '../../context';
import type { BarrierStates } from '../barriers/barrierStates';
import type { Connections } from '../barriers/connections';
import { CONDITIONS, type Condition } from './conditions';
import { causeKey, type NewAlert } from './alertRow';
import type { AlertStore } from './alertStore';

/** One condition, with the barriers at which it holds. */
interface Track {
  condition: Condition;
  /** The monotonic time at which each barrier's alert is due. */
  due: Map<string, number>;
  /** The patience that is left while the condition cannot be told. */
  paused: Map<string, number>;
  /** The facts, as JSON, of each barrier's standing alert. */
  raised: Map<string, string>;
}

/**
 * Raises and clears the alerts that follow from the state of barriers. Its listener only compares and
 * notes, since it runs for every member of an emergency lock; the writing is done afterwards, in batches.
 */
export class BarrierMonitor {
  private readonly tracks = CONDITIONS.map((condition): Track => ({
    condition,
    due: new Map(),
    paused: new Map(),
    raised: new Map(),
  }));
  private readonly found = new Map<string, NewAlert>();
  private readonly ended = new Set<string>();
  private writing: Promise<void> | undefined;
  private cancelTimer: Cancel | undefined;
  /** Controllers get time to return after a restart. */
  private graceEndsAt = 0;

  constructor(
    private readonly context: Context,
    private readonly states: BarrierStates,
    private readonly connections: Connections,
    private readonly store: AlertStore,
  ) {}

  start(): void {
    this.graceEndsAt = this.context.clock.monotonic() + OFFLINE_AFTER_MS;
    this.cancelTimer = this.context.clock.every(SECOND, () => this.tick());
    for (const { code, drill, barrierId, facts } of this.store.standing()) {
      const track = this.tracks.find(
        ({ condition }) =>
          condition.code === code &&
          Boolean(condition.drill) === Boolean(drill),
      );
      if (!barrierId || !track) continue;
      track.raised.set(barrierId, facts);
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
      else if (holds === undefined) this.pause(track, barrier.id);
      else if (track.raised.has(barrier.id)) this.refresh(track, barrier);
      else {
        const { patienceMs, waitsAfterStart } = track.condition;
        const now = this.context.clock.monotonic();
        const due = Math.max(
          now + (track.paused.get(barrier.id) ?? patienceMs?.(barrier) ?? 0),
          atStart || waitsAfterStart ? this.graceEndsAt : now,
        );
        if (due === now) this.raise(track, barrier);
        else if (!track.due.has(barrier.id)) track.due.set(barrier.id, due);
      }
    }
  }

  private pause({ condition, due, paused }: Track, barrierId: string): void {
    const dueAt = due.get(barrierId);
    if (dueAt !== undefined && condition.pauses)
      paused.set(barrierId, dueAt - this.context.clock.monotonic());
    due.delete(barrierId);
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
    for (const row of this.store.standing()) {
      if (row.endsAt !== null && row.endsAt <= clock.now())
        this.ended.add(causeKey(row));
    }
    this.writeSoon();
  }

  /** An alert that stands must not go on describing an earlier state. */
  private refresh(track: Track, barrier: Barrier): void {
    const { condition, raised } = track;
    if (!condition.facts || condition.code === 'controller_offline') return;
    if (JSON.stringify(condition.facts(barrier)) !== raised.get(barrier.id))
      this.raise(track, barrier);
  }

  private raise({ condition, due, raised }: Track, barrier: Barrier): void {
    const { code, drill } = condition;
    const { id, name, controllerId } = barrier;
    const facts = condition.facts?.(barrier) ?? {};
    if (code === 'controller_offline')
      facts.controller = this.connections.describe(controllerId)?.name;
    const alert = { code, drill, barrierId: id, controllerId, name, facts };
    due.delete(id);
    raised.set(id, JSON.stringify(facts));
    this.found.set(causeKey(alert), alert);
    this.ended.delete(causeKey(alert));
    this.writeSoon();
  }

  private end(
    { condition, due, paused, raised }: Track,
    barrierId: string,
  ): void {
    paused.delete(barrierId);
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
    const { log } = this.context;
    // All the barriers of one controller change in one go, and are to share a message.
    await Promise.resolve();
    try {
      while (this.behind) {
        const alerts = [...this.found];
        // A cause that came and went at once is opened in this round and cleared in the next.
        const endings = [...this.ended].filter(key => !this.found.has(key));
        await this.store.commit(
          this.changesFor(new Map(alerts), new Set(endings)),
        );
        for (const [key, alert] of alerts)
          if (this.found.get(key) === alert) this.found.delete(key);
        for (const key of endings)
          if (!this.found.has(key)) this.ended.delete(key);
      }
    } catch (err) {
      log.error({ err }, 'Alerts could not be stored');
    }
    this.writing = undefined;
  }

  private changesFor(
    found: Map<string, NewAlert>,
    endings: ReadonlySet<string>,
  ): Change[] {
    const over: string[] = [];
    const updates: Change[] = [];
    for (const row of this.store.standing()) {
      const cause = causeKey(row);
      if (endings.has(cause)) over.push(row.id);
      if (!found.has(cause)) continue;
      const facts = JSON.stringify(found.get(cause)?.facts);
      // Another fault is news: the first goes to the archive, and this one needs its own acknowledgement.
      if (row.code === 'fault' && facts !== row.facts) over.push(row.id);
      else {
        found.delete(cause);
        if (facts !== row.facts)
          updates.push(...this.store.update([row.id], { facts }));
      }
    }
    return [
      ...updates,
      ...this.store.clear('id', over),
      ...this.store.open([...found.values()]),
    ];
  }
}
