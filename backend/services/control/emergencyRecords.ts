import type { z } from 'zod';
import type { Barrier } from '../../../domain/barrier';
import type {
  Emergency,
  EmergencyRecord,
  ReleaseEffect,
} from '../../../domain/emergency';
import type { Page, pageQuery } from '../../../domain/fields';
import type { Movement } from '../../../domain/movement';
import { resolvePolicy, standingAfter } from '../../../domain/policy';
import type { Role } from '../../../domain/roles';
import { toIso } from '../../../domain/time';
import type { Language } from '../../../domain/vocabulary';
import type { Actor } from '../../actor';
import { afterwards } from '../../database/change';
import {
  emergenciesBefore,
  findEmergency,
  timelineOf,
} from '../../database/queries/emergencies';
import type { EmergencyRow } from '../../database/tables/site';
import { emergencyReport } from '../../export/emergency';
import { renderPdf } from '../../export/pdf';
import type { Foundation } from '../../foundation';
import { found, Refusal } from '../../refusal';
import { describeEmergency } from '../site/describeEmergency';
import { orderOf } from './commandRecord';
import type { ControlNeeds } from './needs';
import { timelineEntry, type SecurityLog } from './timeline';

const MAX_ATTEMPTS = 500;

/** Reading about emergencies, standing or past. */
export class EmergencyRecords {
  constructor(
    private readonly foundation: Foundation,
    private readonly needs: ControlNeeds,
    private readonly securityLog: SecurityLog,
  ) {}

  async list({
    cursor,
    limit,
  }: z.infer<typeof pageQuery>): Promise<Page<Emergency>> {
    const rows = await emergenciesBefore(this.foundation.db, cursor, limit + 1);
    const items = rows
      .slice(0, limit)
      .map(row => describeEmergency(row, this.needs.site));
    return {
      items,
      next: rows.length > limit ? (items.at(-1)?.id ?? null) : null,
    };
  }

  async get(id: string, { role }: Actor): Promise<EmergencyRecord> {
    await this.securityLog.save();
    const entries = await timelineOf(this.foundation.db, id);
    const timeline = entries.map(
      ({ id: _id, emergencyId: _emergencyId, at, ...entry }) => ({
        ...entry,
        at: toIso(at),
      }),
    );
    const emergency = describeEmergency(await this.row(id), this.needs.site);
    return {
      ...emergency,
      timeline,
      ...(await this.attemptsDuring(emergency, role)),
    };
  }

  async addNote(
    id: string,
    note: string,
    actor: Actor,
  ): Promise<EmergencyRecord> {
    const { db, clock } = this.foundation;
    await this.row(id);
    await db.commit([
      timelineEntry(id, {
        at: clock.now(),
        kind: 'note',
        by: actor.name,
        note,
      }),
      afterwards(() => {
        const standing = this.needs.site.locks.standing.get(id);
        if (standing) this.needs.site.announceLock(standing);
      }),
    ]);
    return this.get(id, actor);
  }

  async report(id: string, language: Language, actor: Actor): Promise<Buffer> {
    const { db, clock } = this.foundation;
    const { settings, activity } = this.needs;
    const record = await this.get(id, actor);
    const pdf = await renderPdf(
      emergencyReport(record, {
        language,
        settings: settings.current(),
        by: actor.name,
        at: clock.now(),
      }),
    );
    await db.commit(
      activity.record({
        kind: 'export',
        action: 'pdf',
        by: actor,
        subject: 'emergency',
      }),
    );
    return pdf;
  }

  releaseEffects(id: string, actor: Actor): ReleaseEffect[] {
    const lock = this.needs.site.locks.standing.get(id);
    if (!lock)
      throw new Refusal(
        409,
        'no_such_lock',
        'This emergency lock no longer stands',
      );
    return this.needs.site.membersOf(lock).map(member => ({
      barrierId: member.id,
      name: member.name,
      ...this.effectOn(member, lock, actor),
    }));
  }

  /** By the members that the lock had, since its group may have been edited or deleted since. */
  private async attemptsDuring(
    emergency: Emergency,
    role: Role,
  ): Promise<Pick<EmergencyRecord, 'attempts' | 'moreAttempts'>> {
    const members = new Set(emergency.members.map(member => member.barrierId));
    const attempts: Movement[] = [];
    let cursor: string | undefined;
    do {
      const { items, next } = await this.needs.movements.list(role, {
        barrierId: emergency.barrierId ?? undefined,
        from: emergency.startedAt,
        to: emergency.releasedAt ?? undefined,
        reasonCode: 'emergency_lock',
        limit: MAX_ATTEMPTS,
        cursor,
      });
      attempts.push(...items.filter(each => members.has(each.barrierId)));
      cursor = next ?? undefined;
    } while (cursor && attempts.length <= MAX_ATTEMPTS);
    return {
      attempts: attempts.slice(0, MAX_ATTEMPTS).reverse(),
      moreAttempts: attempts.length > MAX_ATTEMPTS,
    };
  }

  private effectOn(
    member: Barrier,
    lock: EmergencyRow,
    actor: Actor,
  ): Pick<ReleaseEffect, 'effect' | 'keptBy'> {
    const other = this.needs.site
      .emergenciesOver(member.id)
      .find(each => each.id !== lock.id);
    if (other) return { effect: 'stays_emergency_locked', keptBy: other.name };
    const now = this.foundation.clock.now();
    const locked = this.needs.site.circumstances(member.id);
    const standing = standingAfter(
      locked,
      orderOf({ action: 'emergency_release' }, actor),
      now,
    );
    const { policy } = resolvePolicy(
      { ...locked, standing, emergencySince: null },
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
      this.needs.site.locks.standing.get(id) ??
      found(await findEmergency(this.foundation.db, id), 'emergency')
    );
  }
}
