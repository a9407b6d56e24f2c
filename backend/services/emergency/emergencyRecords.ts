import type { z } from 'zod';
import type { Barrier } from '../../../domain/barrier';
import type {
  Emergency,
  EmergencyRecord,
  ReleaseEffect,
} from '../../../domain/emergency';
import type { Page, pageQuery } from '../../../domain/fields';
import { resolvePolicy, manualStateAfter } from '../../../domain/policy';
import type { Caller } from '../../../domain/roles';
import { toIso } from '../../../domain/time';
import type { Language } from '../../../domain/vocabulary';
import type { Principal } from '../../principal';
import { afterwards } from '../../database/change';
import {
  emergencySizesBefore,
  findEmergencies,
  findEmergency,
  timelineOf,
} from '../../database/queries/emergencies';
import type { EmergencyRow } from '../../database/tables/site';
import { emergencyReport } from '../../export/emergency';
import { renderPdf } from '../../export/pdf';
import type { Context } from '../../context';
import { found, Refusal } from '../../refusal';
import { describeEmergency } from './describeEmergency';
import { movementsDuring } from './movementsDuring';
import { orderOf } from '../commands/commandRow';
import { timelineEntry, type Timeline } from './timeline';
import type { RollCallRecords } from '../onSite/rollCallRecords';
import type { Layout } from '../setup/layout';
import type { BarrierStates } from '../barriers/barrierStates';
import type { ActiveLocks } from './activeLocks';
import type { LockAnnouncer } from './lockAnnouncer';
import type { MovementReader } from '../movements/movementReader';
import type { SiteSettings } from '../accounts/settings';
import type { Activity } from '../activity/activity';

interface Deps {
  layout: Layout;
  states: BarrierStates;
  activeLocks: ActiveLocks;
  timeline: Timeline;
  announcer: LockAnnouncer;
  movements: MovementReader;
  rollCallRecords: RollCallRecords;
  settings: SiteSettings;
  activity: Activity;
}

/** A record lists all its members, so a page is cut by size too: writing a large one would hold up a lock. */
const MAX_PAGE_RECORDS = 100;
const MAX_PAGE_CHARACTERS = 200_000;
const CHARACTERS_PER_MEMBER = 100;

/** Reading about emergencies, in force or past. */
export class EmergencyRecords {
  constructor(
    private readonly context: Context,
    private readonly deps: Deps,
  ) {}

  /** Newest first. */
  active(): Emergency[] {
    return this.deps.activeLocks
      .all()
      .map(lock => describeEmergency(lock, this.deps))
      .reverse();
  }

  async list({
    cursor,
    limit,
  }: z.infer<typeof pageQuery>): Promise<Page<Emergency>> {
    const { db } = this.context;
    const { layout, activeLocks } = this.deps;
    const most = Math.min(limit, MAX_PAGE_RECORDS);
    const stored = await emergencySizesBefore(db, cursor, most + 1);
    const sizes = new Map(stored.map(({ id, size }) => [id, size ?? 0]));
    // Those in force come from memory, as the database may not have them yet.
    const active = activeLocks.all().filter(({ id }) => !cursor || id < cursor);
    for (const lock of active)
      sizes.set(lock.id, layout.membersOf(lock).length * CHARACTERS_PER_MEMBER);

    const ids: string[] = [];
    let room = MAX_PAGE_CHARACTERS;
    for (const id of [...sizes.keys()].sort().reverse()) {
      if (ids.length === most || room <= 0) break;
      ids.push(id);
      room -= sizes.get(id) ?? 0;
    }
    const rows = new Map(
      [...(await findEmergencies(db, ids)), ...activeLocks.all()].map(row => [
        row.id,
        row,
      ]),
    );
    return {
      items: ids
        .flatMap(id => rows.get(id) ?? [])
        .map(row => describeEmergency(row, this.deps)),
      next: sizes.size > ids.length ? (ids.at(-1) ?? null) : null,
    };
  }

  async get(id: string, caller: Caller): Promise<EmergencyRecord> {
    await this.deps.timeline.save();
    const { entries, total } = await timelineOf(this.context.db, id);
    const timeline = entries.map(
      ({ id: _id, emergencyId: _emergencyId, at, ...entry }) => ({
        ...entry,
        at: toIso(at),
      }),
    );
    const emergency = describeEmergency(await this.row(id), this.deps);
    return {
      ...emergency,
      timeline,
      omittedEntries: total - entries.length,
      rollCalls: await this.deps.rollCallRecords.ofLock(emergency),
      ...(await movementsDuring(emergency, caller, this.deps)),
    };
  }

  async addNote(
    id: string,
    note: string,
    principal: Principal,
  ): Promise<EmergencyRecord> {
    const { db, clock } = this.context;
    await this.row(id);
    principal.confirm();
    await db.commit([
      timelineEntry(id, {
        at: clock.now(),
        kind: 'note',
        by: principal.name,
        note,
      }),
      ...(principal.withCreationOf?.(id) ?? []),
      afterwards(() => this.deps.announcer.announceNote(id)),
    ]);
    return this.get(id, principal);
  }

  async report(
    id: string,
    language: Language,
    principal: Principal,
  ): Promise<Buffer> {
    const { db, clock } = this.context;
    const { rollCallRecords, settings, activity } = this.deps;
    const record = await this.get(id, principal);
    const report = emergencyReport(record, {
      language,
      settings: settings.current(),
      by: principal.name,
      at: clock.now(),
    });
    const pdf = await renderPdf(
      await rollCallRecords.addToReport(report, record.rollCalls, principal),
    );
    await db.commit(activity.exported(principal, 'emergency', 'pdf'));
    return pdf;
  }

  releaseEffects(id: string, principal: Principal): ReleaseEffect[] {
    const lock = this.deps.activeLocks.get(id);
    if (!lock)
      throw new Refusal(
        409,
        'no_such_lock',
        'This emergency lock no longer stands',
      );
    return this.deps.states.membersOf(lock).map(member => ({
      barrierId: member.id,
      name: member.name,
      ...this.effectOn(member, lock, principal),
    }));
  }

  private effectOn(
    member: Barrier,
    lock: EmergencyRow,
    principal: Principal,
  ): Pick<ReleaseEffect, 'effect' | 'keptBy'> {
    const { layout, activeLocks } = this.deps;
    const other = activeLocks.over(member.id).find(each => each.id !== lock.id);
    if (other)
      return {
        effect: 'stays_emergency_locked',
        keptBy: layout.nameOf(other) ?? other.name,
      };
    const now = this.context.clock.now();
    const locked = this.deps.states.policyInputs(member.id);
    const manual = manualStateAfter(
      locked,
      orderOf({ action: 'emergency_release' }, principal),
      now,
    );
    const { policy } = resolvePolicy(
      { ...locked, manual, emergencySince: null },
      now,
    );
    if (policy.lock !== 'none') return { effect: 'stays_locked', keptBy: null };
    return {
      effect: policy.holdOpenUntil ? 'reopens' : 'normal',
      keptBy: null,
    };
  }

  private async row(id: string): Promise<EmergencyRow> {
    return (
      this.deps.activeLocks.get(id) ??
      found(await findEmergency(this.context.db, id), 'emergency')
    );
  }
}
