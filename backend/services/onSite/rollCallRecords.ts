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
import type { Backlog } from '../backlog';
import { describeEntry } from './entries';
import type { Looks } from './looks';
import type { RollCallResult, RollCalls } from './rollCalls';
import type { RunningRollCall } from './runningRollCall';

interface Deps {
  rollCalls: RollCalls;
  looks: Looks;
  settings: SiteSettings;
  activity: Activity;
  backlog: Backlog;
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
    const held = (await this.deps.rollCalls.held())
      .map(({ row }) => row)
      .filter(({ id }) => !cursor || id < cursor);
    const stored = await rollCallsBefore(this.context.db, cursor, limit + 1);
    const rows = [
      ...held,
      ...stored.filter(({ id }) => held.every(row => row.id !== id)),
    ].sort((a, b) => (a.id < b.id ? 1 : -1));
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
    const held = await this.held(id);
    const row = held?.row ?? found(await findRollCall(db, id), 'roll call');
    await this.deps.looks.record(principal, 'roll_call', id);
    const summary = await this.summary(row);
    const entries = held?.entries() ?? (await entriesOf(db, id));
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
    const pdf = await renderPdf(
      rollCallReport(await this.get(id, principal), {
        language,
        settings: this.deps.settings.current(),
        by: principal.name,
        at: this.context.clock.now(),
      }),
    );
    await this.deps.backlog.storeIfRoom(
      this.deps.activity.exported(principal, 'roll_call', 'pdf', {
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

  private async held(id: string): Promise<RunningRollCall | undefined> {
    return (await this.deps.rollCalls.held()).find(({ row }) => row.id === id);
  }

  private async summary(read: RollCallRow): Promise<RollCallSummary> {
    const { rollCalls } = this.deps;
    const held = read.result === null ? await this.held(read.id) : undefined;
    // It may have ended since it was read.
    const row =
      held?.row ??
      (read.result === null
        ? found(await findRollCall(this.context.db, read.id), 'roll call')
        : read);
    return {
      id: row.id,
      emergencyId: row.emergencyId,
      drill: row.drill === 1,
      startedAt: toIso(row.startedAt),
      startedBy: row.startedBy,
      endedAt: toIso(row.endedAt),
      endedBy: row.endedBy,
      recorded: rollCalls.isRecorded(row.id),
      ...(held && row.result === null
        ? await rollCalls.resultOf(held)
        : (JSON.parse(found(row.result, 'roll call')) as RollCallResult)),
    };
  }
}
