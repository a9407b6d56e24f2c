import { sql } from 'kysely';
import type { Database } from '..';
import type { ActivityKind } from '../../../domain/activity';
import type { ActivityRow } from '../tables/history';
import {
  listOf,
  NEWEST_FIRST,
  newestOfStreams,
  type PageBounds,
  rowsOf,
} from './streams';

export function findActivity(
  db: Database,
  { kinds, barrierId }: { kinds: ActivityKind[]; barrierId?: string },
  bounds: PageBounds,
): Promise<ActivityRow[]> {
  const index = barrierId ? 'activityByBarrier' : 'activityByKind';
  const page = newestOfStreams(
    db,
    { table: 'activity', index, column: 'kind', values: listOf(db, kinds) },
    barrierId ? sql`entry."barrierId" = ${barrierId}` : sql`true`,
    bounds,
  );
  return rowsOf(
    db,
    sql`select * from activity as entry where seq in (select seq from (${page}) as page) ${NEWEST_FIRST}`,
  );
}
