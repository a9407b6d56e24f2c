import { setImmediate } from 'node:timers/promises';
import type { Cancel } from '../../../domain/clock';
import {
  ROLL_CALL_LASTS_MS,
  type AddedPerson,
  type RollCallEntry,
  type RollCallInput,
  type RollCallSummary,
  type Tick,
} from '../../../domain/rollCall';
import { MINUTE } from '../../../domain/time';
import type { Context } from '../../context';
import { put, type Change } from '../../database/change';
import { findEmergency } from '../../database/queries/emergencies';
import {
  entriesOf,
  findRollCall,
  unendedRollCall,
} from '../../database/queries/rollCalls';
import type {
  RollCallEntryRow,
  RollCallRow,
} from '../../database/tables/rollCalls';
import { newId } from '../../newId';
import type { Principal } from '../../principal';
import { found, invalid, Refusal } from '../../refusal';
import type { Activity } from '../activity/activity';
import type { Backlog } from '../backlog';
import type { ActiveLocks } from '../emergency/activeLocks';
import { oneAtATime } from '../oneAtATime';
import { portionsOf } from '../portions';
import { describeEntry, newEntry, NO_TICK, NOBODY, tickOf } from './entries';
import type { OnSite } from './onSite';
import { RollCallStore } from './rollCallStore';
import { RunningRollCall } from './runningRollCall';

export type RollCallResult = Pick<RollCallSummary, 'counts' | 'gaps'>;

interface Deps {
  onSite: OnSite;
  activeLocks: ActiveLocks;
  activity: Activity;
  backlog: Backlog;
}

/** Runs the site's roll call. There is one at a time, so that all who start one tick the same list. */
export class RollCalls {
  /** Those whom the readers have seen since the entries were last brought up to date. */
  private readonly seen = new Set<string>();
  private readonly inTurn = oneAtATime();
  private readonly cancelTimer: Cancel;
  private stopped = false;

  private constructor(
    private readonly context: Context,
    private readonly deps: Deps,
    private readonly store: RollCallStore,
  ) {
    deps.onSite.on('seen', people => {
      for (const person of people) this.seen.add(person);
      this.keepUp();
    });
    this.cancelTimer = context.clock.every(MINUTE, () => this.keepUp());
  }

  static async load(context: Context, deps: Deps): Promise<RollCalls> {
    const row = await unendedRollCall(context.db);
    const running = row
      ? new RunningRollCall(
          context,
          deps.onSite,
          row,
          await entriesOf(context.db, row.id),
        )
      : null;
    const store = new RollCallStore(context, deps, running);
    const rollCalls = new RollCalls(context, deps, store);
    // Passages just before the backend stopped may not have reached the entries.
    if (running) deps.onSite.readAgain();
    return rollCalls;
  }

  /** Those that memory knows better than the database, with every passage so far. */
  held(): Promise<RunningRollCall[]> {
    return this.inTurn(async () => {
      await this.tryToFollow();
      return this.store.held();
    });
  }

  isRecorded(id: string): boolean {
    return this.store.isRecorded(id);
  }

  async resultOf(running: RunningRollCall): Promise<RollCallResult> {
    const { onSite } = this.deps;
    return {
      counts: running.counts(),
      gaps: onSite.gaps(await onSite.sightings()),
    };
  }

  /** Joins the one that is running. A drill's ticks prove nothing, so a real roll call ends a drill and begins anew. */
  start(
    principal: Principal,
    input: RollCallInput,
  ): Promise<{ id: string; isNew: boolean }> {
    const { onSite } = this.deps;
    return this.inTurn(async () => {
      const drill = await this.isDrill(input);
      await this.tryToFollow();
      const { running } = this.store;
      if (running && (drill || !running.row.drill))
        return { id: running.row.id, isNew: false };

      const sightings = await onSite.sightings();
      const row: RollCallRow = {
        id: newId(),
        emergencyId: input.emergencyId ?? null,
        drill: Number(drill),
        startedAt: this.context.clock.now(),
        startedBy: principal.name,
        endedAt: null,
        endedBy: null,
        result: null,
      };
      const next = new RunningRollCall(this.context, onSite, row);
      const everybody = sightings.all().map(trail => trail.person);
      const entries: Change[] = [];
      // In portions, since locks and reads must be served while thousands are listed.
      for (const people of portionsOf(everybody)) {
        entries.push(...next.save(next.changedBy(sightings, people), true));
        await setImmediate();
      }
      principal.confirm();
      if (running) await this.finish(running, principal);
      await this.store.begin(next, principal, [
        ...entries,
        ...(principal.withCreationOf?.(row.id) ?? []),
      ]);
      return { id: row.id, isNew: true };
    });
  }

  tick(
    principal: Principal,
    id: string,
    entryId: string,
    status: Tick,
  ): Promise<RollCallEntry> {
    return this.whileRunning(principal, id, async running => {
      const entry = found(running.entry(entryId), 'entry');
      // Of two who tick the same person, the record keeps the first.
      if ((tickOf(entry) ?? 'missing') !== status)
        await this.store.commit(
          running,
          running.save([this.ticked(entry, status, principal)]),
        );
      return describeEntry(running.entry(entryId) ?? entry);
    });
  }

  add(
    principal: Principal,
    id: string,
    { holderName, company, status }: AddedPerson,
  ): Promise<void> {
    return this.whileRunning(principal, id, running => {
      const entry = {
        ...newEntry(id, newId(), 'added'),
        holderName,
        company: company || null,
      };
      return this.store.commit(running, [
        ...running.save([this.ticked(entry, status, principal)]),
        ...(principal.withCreationOf?.(id) ?? []),
      ]);
    });
  }

  end(principal: Principal, id: string): Promise<void> {
    return this.whileRunning(principal, id, running =>
      this.finish(running, principal),
    );
  }

  /** Takes the names off these entries. They stay in the counts. */
  erase(find: () => Promise<RollCallEntryRow[]>): Promise<void> {
    return this.inTurn(async () => {
      await this.deps.backlog.flush();
      const { running } = this.store;
      const changes = (await find()).flatMap(entry =>
        entry.rollCallId === running?.row.id
          ? running.save([{ ...entry, ...NOBODY }])
          : put('rollCallEntries', ['rollCallId', 'id'], {
              ...entry,
              ...NOBODY,
              revision: entry.revision + 1,
            }),
      );
      if (changes.length > 0) await this.context.db.commit(changes);
    });
  }

  async stop(): Promise<void> {
    this.stopped = true;
    this.cancelTimer();
    await this.inTurn(() => Promise.resolve());
  }

  private keepUp(): void {
    if (!this.stopped) void this.held();
  }

  /** The list goes on even if the history cannot be read. */
  private tryToFollow(): Promise<void> {
    return this.follow().catch((err: unknown) =>
      this.context.log.error({ err }, 'The roll call has missed passages'),
    );
  }

  private async follow(): Promise<void> {
    const { running } = this.store;
    if (!running) return this.seen.clear();
    const sightings = await this.deps.onSite.sightings();
    const people = this.deps.onSite.state() === 'off' ? [] : [...this.seen];
    this.seen.clear();
    try {
      const changes = running.save(running.changedBy(sightings, people));
      await this.store.commit(running, changes);
    } catch (error) {
      for (const person of people) this.seen.add(person);
      throw error;
    }
    if (this.context.clock.now() - running.row.startedAt >= ROLL_CALL_LASTS_MS)
      await this.finish(running, null);
  }

  private whileRunning<Result>(
    principal: Principal,
    id: string,
    job: (running: RunningRollCall) => Promise<Result>,
  ): Promise<Result> {
    return this.inTurn(async () => {
      await this.tryToFollow();
      principal.confirm();
      const { running } = this.store;
      if (running?.row.id === id) return job(running);
      if (this.isRecorded(id))
        found(await findRollCall(this.context.db, id), 'roll call');
      throw new Refusal(409, 'roll_call_ended', 'This roll call has ended');
    });
  }

  private async isDrill({
    emergencyId,
    drill,
  }: RollCallInput): Promise<boolean> {
    if (!emergencyId) return Boolean(drill);
    const lock =
      this.deps.activeLocks.get(emergencyId) ??
      (await findEmergency(this.context.db, emergencyId));
    if (!lock)
      throw invalid('emergencyId', 'This emergency lock does not exist');
    return Boolean(lock.drill);
  }

  private ticked(
    entry: RollCallEntryRow,
    status: Tick,
    principal: Principal,
  ): RollCallEntryRow {
    if (status === 'missing') return { ...entry, ...NO_TICK };
    return {
      ...entry,
      tick: status,
      tickedBy: principal.name,
      // A passage from a hub whose clock is ahead must not void the tick that follows it.
      tickedAt: Math.max(this.context.clock.now(), entry.lastInAt ?? 0),
    };
  }

  private async finish(
    running: RunningRollCall,
    by: Principal | null,
  ): Promise<void> {
    const result = JSON.stringify(await this.resultOf(running));
    await this.store.end(running, by, result);
  }
}
