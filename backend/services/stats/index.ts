import {
  outcomesOf,
  problemWithRange,
  type Stats,
  type StatsExportQuery,
  type StatsQuery,
} from '../../../domain/stats';
import { MAX_RANGE_DAYS } from '../../../domain/time';
import { movementMethod } from '../../../domain/vocabulary';
import type { Principal } from '../../principal';
import { countsIn, type SpanCounts } from '../../database/queries/counts';
import type { Context } from '../../context';
import { found, invalid } from '../../refusal';
import type { SiteSettings } from '../accounts/settings';
import type { Activity } from '../activity/activity';
import { BARRIER_COUNTS_KEPT_MS, WHOLE_SITE } from './counting';
import { statsCsv, statsPdf } from './report';
import { siteIso, spansOf } from './spans';
import type { BarrierStates } from '../barriers/barrierStates';

export interface Statistics {
  read(query: StatsQuery): Promise<Stats>;
  export(
    principal: Principal,
    query: StatsExportQuery,
  ): Promise<string | Buffer>;
}

export async function createStats(
  { db, clock }: Context,
  {
    settings,
    states,
    activity,
  }: { settings: SiteSettings; states: BarrierStates; activity: Activity },
): Promise<{ stats: Statistics }> {
  const barrierName = (id: string | undefined): string | undefined =>
    id && found(states.get(id), 'barrier').name;

  async function read(query: StatsQuery): Promise<Stats> {
    const problem = problemWithRange(query);
    if (problem) throw invalid('to', problem.message, problem.code);
    const scope = query.barrierId
      ? found(states.get(query.barrierId), 'barrier').id
      : WHOLE_SITE;

    const { timezone } = settings.current();
    const spans = spansOf(query, timezone);
    // Zeros would say that nobody passed.
    const keptFrom = clock.now() - BARRIER_COUNTS_KEPT_MS;
    if (query.barrierId && spans.some(({ start }) => start < keptFrom)) {
      throw invalid(
        'from',
        `A barrier's figures reach back ${MAX_RANGE_DAYS} days`,
        'range_too_old',
      );
    }
    const rows = await countsIn(db.longRead, scope, spans);
    const byStart = new Map(rows.map(row => [row.start, row]));
    const total = (column: keyof SpanCounts): number =>
      rows.reduce((sum, row) => sum + row[column], 0);

    return {
      from: query.from,
      to: query.to,
      timezone,
      ...outcomesOf(total('granted'), total('denied')),
      faults: total('faults'),
      byMethod: Object.fromEntries(
        movementMethod.options.map(method => [method, total(method)]),
      ) as Stats['byMethod'],
      buckets: spans.map(({ start }) => {
        const row = byStart.get(start);
        return {
          start: siteIso(start, timezone),
          faults: row?.faults ?? 0,
          ...outcomesOf(row?.granted ?? 0, row?.denied ?? 0),
        };
      }),
    };
  }

  async function exportFile(
    principal: Principal,
    { format, lang, ...range }: StatsExportQuery,
  ): Promise<string | Buffer> {
    const stats = await read({ ...range, by: 'day' });
    await db.commit(
      activity.record({
        kind: 'export',
        action: format,
        by: principal,
        subject: 'statistics',
      }),
    );
    if (format === 'csv') return statsCsv(stats, lang);
    return statsPdf(
      stats,
      {
        siteName: settings.current().siteName,
        barrierName: barrierName(range.barrierId),
      },
      lang,
    );
  }

  return { stats: { read, export: exportFile } };
}
