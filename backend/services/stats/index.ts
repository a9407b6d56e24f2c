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

interface Deps {
  settings: SiteSettings;
  states: BarrierStates;
  activity: Activity;
}

export class Statistics {
  constructor(
    private readonly context: Context,
    private readonly deps: Deps,
  ) {}

  async read(query: StatsQuery): Promise<Stats> {
    const { db, clock } = this.context;
    const { settings, states } = this.deps;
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

  async export(
    principal: Principal,
    { format, lang, ...range }: StatsExportQuery,
  ): Promise<string | Buffer> {
    const { settings, states, activity } = this.deps;
    const stats = await this.read({ ...range, by: 'day' });
    await this.context.db.commit(
      activity.exported(principal, 'statistics', format),
    );
    if (format === 'csv') return statsCsv(stats, lang);
    const barrierName =
      range.barrierId && found(states.get(range.barrierId), 'barrier').name;
    const { siteName } = settings.current();
    return statsPdf(stats, { siteName, barrierName }, lang);
  }
}
