import type { Emergency } from '../../../domain/emergency';
import type { Page } from '../../../domain/fields';
import { can } from '../../../domain/roles';
import type { RollCall, RollCallSummary } from '../../../domain/rollCall';
import { fromIso, toIso } from '../../../domain/time';
import type { Language } from '../../../domain/vocabulary';
import type { Context } from '../../context';
import {
  entriesOf,
  findRollCall,
  rollCallsBefore,
  rollCallsOfLock,
} from '../../database/queries/rollCalls';
import type { RollCallRow } from '../../database/tables/rollCalls';
import { renderPdf, type PdfReport } from '../../export/pdf';
import { rollCallReport, withRollCall } from '../../export/rollCall';
import type { Principal } from '../../principal';
import { found } from '../../refusal';
import type { SiteSettings } from '../accounts/settings';
import type { Activity } from '../activity/activity';
import { describeEntry } from './entries';
import type { Looks } from './looks';
import type { RollCallResult, RollCalls } from './rollCalls';

interface Deps {
  rollCalls: RollCalls;
  looks: Looks;
  settings: SiteSettings;
  activity: Activity;
}

/** Reading about roll calls, running or past. */
export class RollCallRecords {
  constructor(
    private readonly context: Context,
    private readonly deps: Deps,
  ) {}

  /** Newest first. */
  async list({
    cursor,
    limit,
  }: {
    cursor?: string | undefined;
    limit: number;
  }): Promise<Page<RollCallSummary>> {
    const rows = await rollCallsBefore(this.context.db, cursor, limit + 1);
    const items = await Promise.all(
      rows.slice(0, limit).map(row => this.summary(row)),
    );
    return {
      items,
      next: rows.length > limit ? (items.at(-1)?.id ?? null) : null,
    };
  }

  async get(id: string, principal: Principal): Promise<RollCall> {
    const { db } = this.context;
    const running = await this.deps.rollCalls.current();
    const isRunning = running?.row.id === id;
    const row = isRunning
      ? running.row
      : found(await findRollCall(db, id), 'roll call');
    await this.deps.looks.record(principal, 'roll_call', id);
    const summary = await this.summary(row);
    const entries = isRunning ? running.entries() : await entriesOf(db, id);
    return { ...summary, entries: entries.map(describeEntry) };
  }

  async ofLock(lock: Emergency): Promise<RollCallSummary[]> {
    const rows = await rollCallsOfLock(this.context.db, {
      id: lock.id,
      drill: lock.drill,
      from: fromIso(lock.startedAt),
      to: fromIso(lock.releasedAt) ?? this.context.clock.now(),
    });
    return Promise.all(rows.map(row => this.summary(row)));
  }

  async report(
    id: string,
    language: Language,
    principal: Principal,
  ): Promise<Buffer> {
    const { db, clock } = this.context;
    const pdf = await renderPdf(
      rollCallReport(await this.get(id, principal), {
        language,
        settings: this.deps.settings.current(),
        by: principal.name,
        at: clock.now(),
      }),
    );
    await db.commit(
      this.deps.activity.record({
        kind: 'export',
        action: 'pdf',
        by: principal,
        subject: 'roll_call',
        subjectId: id,
      }),
    );
    return pdf;
  }

  /** Appends a lock's roll calls to its report. Only those who may see the names get them. */
  async addToReport(
    report: PdfReport,
    summaries: readonly RollCallSummary[],
    principal: Principal,
  ): Promise<PdfReport> {
    let whole = report;
    for (const summary of summaries) {
      const rollCall = can(principal, 'accountForPeople')
        ? await this.get(summary.id, principal)
        : { ...summary, entries: [] };
      whole = withRollCall(whole, rollCall, this.deps.settings.current());
    }
    return whole;
  }

  private async summary(stored: RollCallRow): Promise<RollCallSummary> {
    const { rollCalls } = this.deps;
    const running = stored.result === null && (await rollCalls.current());
    const isRunning = running && running.row.id === stored.id;
    // It may have ended since it was read.
    const row =
      isRunning || stored.result !== null
        ? stored
        : found(await findRollCall(this.context.db, stored.id), 'roll call');
    return {
      id: row.id,
      emergencyId: row.emergencyId,
      drill: row.drill === 1,
      startedAt: toIso(row.startedAt),
      startedBy: row.startedBy,
      endedAt: toIso(row.endedAt),
      endedBy: row.endedBy,
      ...(isRunning
        ? await rollCalls.resultOf(running)
        : (JSON.parse(found(row.result, 'roll call')) as RollCallResult)),
    };
  }
}
