import { sql } from 'kysely';
import type { Database } from '..';
import type { MovementRow } from '../tables/history';
import type { DepartureRow } from '../tables/rollCalls';
import {
  type Fragment,
  listOf,
  type LogPosition,
  rowsOf,
  usingIndex,
} from './streams';

/** A granted movement, with what tells one person from another. */
export interface PassageRow extends Pick<
  MovementRow,
  | 'id'
  | 'seq'
  | 'at'
  | 'direction'
  | 'plate'
  | 'credentialKey'
  | 'denialId'
  | 'userName'
> {
  barrierId: string;
  barrierName: string;
  person: number | null;
  permissionId: string | null;
  holderName: string | null;
  company: string | null;
  /** 1 if the permission is for a whole class of vehicles. */
  anyOfClass: number | null;
}

function passages(movements: Fragment, where: Fragment): Fragment {
  return sql`select entry.id, entry.seq, entry.at, entry.direction, entry.plate, entry."credentialKey",
      entry."denialId", entry."userName", categories."barrierId", categories."barrierName", holders.person,
      holders."permissionId", holders.name as "holderName", holders.company, permissions."anyOfClass"
    from ${movements} cross join "movementCategories" as categories
    left join holders on holders.id = entry.holder
    left join permissions on permissions.id = holders."permissionId"
    where categories.id = entry.category and categories.result = 'granted' and ${where}`;
}

/** Oldest first. */
export function passagesAfter(
  db: Database,
  { at, seq }: LogPosition,
  limit: number,
): Promise<PassageRow[]> {
  return rowsOf(
    db,
    sql`${passages(
      usingIndex(db, { table: 'movements', index: 'movementsByTime' }),
      sql`(entry.at, entry.seq) > (${at}, ${seq})`,
    )} order by entry.at, entry.seq limit ${limit}`,
  );
}

/** Oldest first. */
export function passagesById(
  db: Database,
  ids: readonly string[],
): Promise<PassageRow[]> {
  return rowsOf(
    db,
    sql`${passages(sql`movements as entry`, sql`entry.id in (${listOf(db, ids)})`)} order by entry.at, entry.seq`,
  );
}

export function departuresSince(
  db: Database,
  from: number,
): Promise<DepartureRow[]> {
  return db.longRead
    .selectFrom('departures')
    .selectAll()
    .where('at', '>=', from)
    .execute();
}
