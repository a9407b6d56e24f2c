import type { Check } from '../../../domain/access/checks';
import { callerNumber } from '../../../domain/access/callerNumber';
import { matchKey } from '../../../domain/access/credentials';
import { type SearchTerms, searchTerms } from '../../../domain/access/search';
import {
  type Movement,
  type MovementChoices,
  type MovementDetail,
  type MovementFilter,
  movementFor,
  type MovementPage,
  type MovementQuery,
} from '../../../domain/movement';
import { can, type Caller } from '../../../domain/roles';
import type { Span } from '../../../domain/siteTime';
import { DAY, toIso } from '../../../domain/time';
import { overlapOf, timesOfDayIn } from '../../../domain/timeRange';
import {
  barriersWithMovements,
  companiesOfHolders,
  spanOfMovements,
} from '../../database/queries/movementChoices';
import {
  prepareSearch,
  type MovementSearch,
} from '../../database/queries/movementSearch';
import {
  movementById,
  movementsBySeq,
  type MovementWithHolder,
} from '../../database/queries/movements';
import type { LogPosition } from '../../database/queries/streams';
import type { Context } from '../../context';
import { found, invalid } from '../../refusal';
import type { CredentialFinder } from '../access/credentialFinder';
import { companyKeyOf } from '../permissions/storedPermission';
import type { MovementCategories } from './categories';
import { describeMovement } from './describeMovement';
import { cutPage, positionOf, rangeOf, pageBounds } from '../paging';
import type { PictureFolder } from '../pictures/pictureFolder';
import type { Layout } from '../setup/layout';
import type { SiteSettings } from '../accounts/settings';

interface Deps {
  layout: Layout;
  settings: SiteSettings;
  categories: MovementCategories;
  finder: CredentialFinder;
  pictureFolder: PictureFolder;
}

export class MovementReader {
  constructor(
    private readonly context: Context,
    private readonly deps: Deps,
  ) {}

  keptSince(): number {
    return (
      this.context.clock.now() -
      this.deps.settings.current().retentionDays * DAY
    );
  }

  async list(caller: Caller, query: MovementQuery): Promise<MovementPage> {
    const range = rangeOf(query, this.deps.settings.current().timezone);
    const { rows, next } = cutPage(
      await this.find(
        caller,
        query,
        range,
        query.limit + 1,
        positionOf(query.cursor),
      ),
      query.limit,
    );
    const movements = await this.bySeq(rows.map(row => row.seq));
    return {
      items: movements.map(each => movementFor(caller, each)),
      next,
      keptSince: toIso(this.keptSince()),
    };
  }

  async get(caller: Caller, id: string): Promise<MovementDetail> {
    const row = found(await movementById(this.context.db, id), 'movement');
    const stored = JSON.parse(row.checks) as Check[];
    const checks = can(caller, 'readPermissions')
      ? await this.deps.finder.withNearMatch(stored, row.plate)
      : stored;
    return movementFor(caller, {
      ...this.describe(row),
      checks,
    });
  }

  async choices(): Promise<MovementChoices> {
    const { db } = this.context;
    const deleted = (await barriersWithMovements(db)).filter(
      ({ id }) => !this.deps.layout.barrier(id),
    );
    return {
      deletedBarriers: [
        ...new Map(deleted.map(each => [each.id, each])).values(),
      ],
      companies: await companiesOfHolders(db),
    };
  }

  /** Its present name, or the last that its movements bear. */
  barrierName(id: string): string | undefined {
    const last = this.deps.categories
      .matching({ barrierIds: new Set([id]) })
      .at(-1);
    return (
      this.deps.layout.barrier(id)?.name ??
      (last ? this.deps.categories.get(last).barrierName : undefined)
    );
  }

  /** Newest first. */
  async find(
    caller: Caller,
    filter: MovementFilter,
    range: Span,
    limit: number,
    after?: LogPosition,
  ): Promise<LogPosition[]> {
    const { db } = this.context;
    const search = await prepareSearch(db, this.searchOf(caller, filter));
    if (!filter.fromTime && !filter.toTime)
      return search(pageBounds(range, limit, after));

    // Day by day, so that the rows of the other hours are never read.
    const rest = {
      start: range.start,
      end: after ? Math.min(range.end, after.at + 1) : range.end,
    };
    const stored = overlapOf(rest, await spanOfMovements(db));
    const rows: LogPosition[] = [];
    if (stored.start >= stored.end) return rows;
    for (const hours of timesOfDayIn(
      stored,
      filter,
      this.deps.settings.current().timezone,
    )) {
      rows.push(
        ...(await search(pageBounds(hours, limit - rows.length, after))),
      );
      if (rows.length === limit) break;
    }
    return rows;
  }

  /** Newest first, with nothing hidden. */
  async bySeq(seqs: readonly number[]): Promise<Movement[]> {
    const rows =
      seqs.length > 0 ? await movementsBySeq(this.context.db, seqs) : [];
    return rows.map(row => this.describe(row));
  }

  private describe(row: MovementWithHolder): Movement {
    return describeMovement(
      row,
      row,
      this.deps.categories.get(row.category),
      this.deps.pictureFolder,
    );
  }

  private searchOf(caller: Caller, filter: MovementFilter): MovementSearch {
    const { method, result, reasonCode, outcome, permissionId, q } = filter;
    const barrierIds = this.barriersOf(filter);
    return {
      categories:
        barrierIds || method || result || reasonCode
          ? this.deps.categories.matching({
              barrierIds,
              method,
              result,
              reasonCode,
            })
          : null,
      outcome,
      permissionId,
      companyKey: companyKeyOf(filter.company ?? null),
      terms: q ? this.termsOf(caller, q) : undefined,
    };
  }

  private termsOf(caller: Caller, text: string): SearchTerms {
    const terms = searchTerms(text, can(caller, 'readSensitive'));
    if (terms.keys.length > 0) {
      const number = callerNumber(text, this.deps.settings.current().country);
      terms.keys.push(matchKey('phone', number));
    }
    return terms;
  }

  private barriersOf({
    barrierId,
    groupId,
  }: MovementFilter): Set<string> | undefined {
    if (!groupId) return barrierId ? new Set([barrierId]) : undefined;
    const group = this.deps.layout.group(groupId);
    if (!group) throw invalid('groupId', 'No such group');
    return new Set(
      group.barrierIds.filter(id => !barrierId || id === barrierId),
    );
  }
}
