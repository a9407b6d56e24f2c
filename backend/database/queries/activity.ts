import { sql } from 'kysely';
import type { Database } from '..';
import type { ActivityKind } from '../../../domain/activity';
import type { ActivityRow } from '../tables/history';
import {
  listOf,
  NEWEST_FIRST,
  newestOfStreams,
  rowsOf,
  type Stretch,
} from './streams';

export async function findActivity(
  db: Database,
  { kinds, barrierId }: { kinds: ActivityKind[]; barrierId?: string },
  stretch: Stretch,
): Promise<ActivityRow[]> {
  const index = barrierId
    ? {
        index: 'activityByBarrier',
        where: sql`entry."barrierId" = ${barrierId}`,
      }
    : { index: 'activityByKind' };
  const found = await newestOfStreams(
    db,
    { table: 'activity', column: 'kind', streams: listOf(db, kinds), ...index },
    stretch,
  );
  return rowsOf(
    db,
    sql`select * from activity as entry where seq in (${listOf(
      db,
      found.map(row => row.seq),
    )}) ${NEWEST_FIRST}`,
  );
}
