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
import { afterwards, put, type Change } from '../../database/change';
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
import type { ActiveLocks } from '../emergency/activeLocks';
import { oneAtATime } from '../oneAtATime';
import { portionsOf } from '../privacy/portions';
import { describeEntry, newEntry, NO_TICK, NOBODY, tickOf } from './entries';
import type { OnSite } from './onSite';
import { RunningRollCall } from './runningRollCall';

export type RollCallResult = Pick<RollCallSummary, 'counts' | 'gaps'>;

interface Deps {
  onSite: OnSite;
  activeLocks: ActiveLocks;
  activity: Activity;
}

/** Runs the site's roll call. There is one at a time, so that all who start one tick the same list. */
export class RollCalls {
  private running: RunningRollCall | null = null;
  /** Those whom the readers have seen since the entries were last brought up to date. */
  private readonly seen = new Set<string>();
  private readonly inTurn = oneAtATime();
  private readonly cancelTimer: Cancel;
  private stopped = false;

  private constructor(
    private readonly context: Context,
    private readonly deps: Deps,
  ) {
    deps.onSite.on('seen', people => {
      for (const person of people) this.seen.add(person);
      this.keepUp();
    });
    this.cancelTimer = context.clock.every(MINUTE, () => this.keepUp());
  }

  static async load(context: Context, deps: Deps): Promise<RollCalls> {
    const row = await unendedRollCall(context.db);
    const entries = row ? await entriesOf(context.db, row.id) : [];
    const rollCalls = new RollCalls(context, deps);
    if (row) {
      rollCalls.running = new RunningRollCall(
        context,
        deps.onSite,
        row,
        entries,
      );
      // Passages just before the backend stopped may not have reached the entries.
      deps.onSite.readAgain();
    }
    return rollCalls;
  }

  /** With every passage so far. */
  current(): Promise<RunningRollCall | null> {
    return this.inTurn(async () => {
      // The list can still be read and printed while the disk is full.
      await this.follow().catch((err: unknown) => this.complain(err));
      return this.running;
    });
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
    const { db, clock } = this.context;
    const { onSite } = this.deps;
    return this.inTurn(async () => {
      const drill = await this.isDrill(input);
      await this.follow();
      const { running } = this;
      if (running && (drill || !running.row.drill))
        return { id: running.row.id, isNew: false };

      const ending = running ? await this.ending(running, principal) : [];
      const sightings = await onSite.sightings();
      const row: RollCallRow = {
        id: newId(),
        emergencyId: input.emergencyId ?? null,
        drill: Number(drill),
        startedAt: clock.now(),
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
      await db.commit([
        ...ending,
        ...entries,
        ...this.storing(row, 'started', principal, next),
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
        await this.context.db.commit(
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
      return this.context.db.commit(
        running.save([this.ticked(entry, status, principal)]),
      );
    });
  }

  end(principal: Principal, id: string): Promise<void> {
    return this.whileRunning(principal, id, async running =>
      this.context.db.commit(await this.ending(running, principal)),
    );
  }

  /** Takes the names off these entries. They stay in the counts. */
  erase(find: () => Promise<RollCallEntryRow[]>): Promise<void> {
    return this.inTurn(async () => {
      const { running } = this;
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
    if (!this.stopped) void this.current();
  }

  private complain(err: unknown): void {
    this.context.log.error({ err }, 'The roll call has missed passages');
  }

  private async follow(): Promise<void> {
    const { db, clock } = this.context;
    const { running } = this;
    if (!running) return this.seen.clear();
    const sightings = await this.deps.onSite.sightings();
    const people = this.deps.onSite.state() === 'off' ? [] : [...this.seen];
    this.seen.clear();
    try {
      const changes = running.save(running.changedBy(sightings, people));
      if (changes.length > 0) await db.commit(changes);
    } catch (error) {
      for (const person of people) this.seen.add(person);
      throw error;
    }
    if (clock.now() - running.row.startedAt >= ROLL_CALL_LASTS_MS)
      await db.commit(await this.ending(running, null));
  }

  private whileRunning<Result>(
    principal: Principal,
    id: string,
    job: (running: RunningRollCall) => Promise<Result>,
  ): Promise<Result> {
    return this.inTurn(async () => {
      await this.follow();
      principal.confirm();
      if (this.running?.row.id === id) return job(this.running);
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

  private async ending(
    running: RunningRollCall,
    by: Principal | null,
  ): Promise<Change[]> {
    const row = {
      ...running.row,
      endedAt: this.context.clock.now(),
      endedBy: by?.name ?? null,
      result: JSON.stringify(await this.resultOf(running)),
    };
    return this.storing(row, 'ended', by, null);
  }

  private storing(
    row: RollCallRow,
    action: 'started' | 'ended',
    by: Principal | null,
    runningAfter: RunningRollCall | null,
  ): Change[] {
    return [
      put('rollCalls', ['id'], row),
      ...this.deps.activity.record({
        kind: 'edit',
        action,
        by,
        subject: 'roll_call',
        subjectId: row.id,
        drill: row.drill === 1,
      }),
      afterwards(() => {
        this.running = runningAfter;
        // A lock's record names its roll calls.
        for (const subject of ['roll-calls', 'emergencies'] as const)
          this.context.feed.publish({ type: 'changed', subject });
      }),
    ];
  }
}
