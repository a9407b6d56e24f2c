import type { Check } from '../../../domain/access/checks';
import { searchTerms } from '../../../domain/access/search';
import {
  type Movement,
  type MovementDetail,
  type MovementFilter,
  movementFor,
  type MovementPage,
  type MovementQuery,
} from '../../../domain/movement';
import { can, type Role } from '../../../domain/roles';
import type { Span } from '../../../domain/siteTime';
import { DAY, toIso } from '../../../domain/time';
import {
  findMovements,
  type MovementSearch,
} from '../../database/queries/movementSearch';
import { movementById, movementsBySeq } from '../../database/queries/movements';
import type { Position } from '../../database/queries/streams';
import type { Context } from '../../context';
import { found, invalid } from '../../refusal';
import type { CredentialFinder } from '../access/credentialFinder';
import type { MovementCategories } from './categories';
import { describeMovement } from './movementLog';
import { cutPage, positionOf, rangeOf, stretchOf } from '../paging';
import type { Layout } from '../setup/layout';
import type { SiteSettings } from '../accounts/settings';

interface Deps {
  layout: Layout;
  settings: SiteSettings;
}

export class MovementReader {
  constructor(
    private readonly context: Context,
    private readonly deps: Deps,
    private readonly categories: MovementCategories,
    private readonly finder: CredentialFinder,
  ) {}

  keptSince(): number {
    return (
      this.context.clock.now() -
      this.deps.settings.current().retentionDays * DAY
    );
  }

  async list(role: Role, query: MovementQuery): Promise<MovementPage> {
    const range = rangeOf(query, this.deps.settings.current().timezone);
    const { rows, next } = cutPage(
      await this.find(query, range, query.limit + 1, positionOf(query.cursor)),
      query.limit,
    );
    const movements = await this.bySeq(rows.map(row => row.seq));
    return {
      items: movements.map(each => movementFor(role, each)),
      next,
      keptSince: toIso(this.keptSince()),
    };
  }

  async get(role: Role, id: string): Promise<MovementDetail> {
    const row = found(await movementById(this.context.db, id), 'movement');
    const stored = JSON.parse(row.checks) as Check[];
    const checks = can(role, 'readPermissions')
      ? await this.finder.withNearMatch(stored, row.plate)
      : stored;
    return movementFor(role, {
      ...describeMovement(row, this.categories.get(row.category)),
      checks,
    });
  }

  find(
    filter: MovementFilter,
    range: Span,
    limit: number,
    after?: Position,
  ): Promise<Position[]> {
    return findMovements(
      this.context.db,
      this.searchOf(filter),
      stretchOf(range, limit, after),
    );
  }

  /** Newest first, with nothing hidden. */
  async bySeq(seqs: readonly number[]): Promise<Movement[]> {
    const rows =
      seqs.length > 0 ? await movementsBySeq(this.context.db, seqs) : [];
    return rows.map(row =>
      describeMovement(row, this.categories.get(row.category)),
    );
  }

  private searchOf(filter: MovementFilter): MovementSearch {
    const { method, result, reasonCode, q } = filter;
    return {
      categories: this.categories.matching({
        barrierIds: this.barriersOf(filter),
        method,
        result,
        reasonCode,
      }),
      terms: q ? searchTerms(q) : null,
      permissionId: filter.permissionId ?? null,
    };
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
