import { CompiledQuery, sql } from 'kysely';
import type { Database } from '..';
import { type Change, query } from '../change';
import type { MovementRow } from '../tables/history';
import { type Fragment, listOf, NEWEST_FIRST, rowsOf } from './streams';

export type MovementWithHolder = Omit<
  MovementRow,
  'checks' | 'holder' | 'credentialKey'
> & {
  permissionId: string | null;
  holderName: string | null;
  company: string | null;
};

export type WholeMovement = MovementWithHolder & MovementRow;

const COLUMNS: Fragment =
  sql.raw(`entry.seq, entry.id, entry.at, entry.category, entry.plate, entry.reading,
  entry."vehicleClass", entry.direction, entry.delay, entry.flagged, entry.undelivered, entry."userId",
  entry."userName", entry.note, entry.outcome, entry."denialId", entry."decidedBy",
  holders.company, holders."permissionId", holders.name as "holderName"`);
const JOINED: Fragment = sql`movements as entry left join holders on holders.id = entry.holder`;

export function movementsBySeq(
  db: Database,
  seqs: readonly number[],
): Promise<MovementWithHolder[]> {
  return rowsOf(
    db,
    sql`select ${COLUMNS} from ${JOINED} where entry.seq in (${listOf(db, seqs)}) ${NEWEST_FIRST}`,
  );
}

export async function movementById(
  db: Database,
  id: string,
): Promise<WholeMovement | undefined> {
  const { rows } = await sql<WholeMovement>`
    select ${COLUMNS}, entry.checks, entry.holder, entry."credentialKey" from ${JOINED} where entry.id = ${id}`.execute(
    db.read,
  );
  return rows[0];
}

/** On the path of every read, so the statement is not built anew each time. */
export async function storedMovementIds(
  db: Database,
  ids: readonly string[],
): Promise<{ id: string }[]> {
  const statement =
    db.kind === 'sqlite'
      ? CompiledQuery.raw(
          'select id from movements where id in (select value from json_each(?))',
          [JSON.stringify(ids)],
        )
      : CompiledQuery.raw('select id from movements where id = any($1)', [ids]);
  return (await db.read.executeQuery<{ id: string }>(statement)).rows;
}

/** Oldest first. */
export function pinEntriesBetween(
  db: Database,
  from: number,
  to: number,
): Promise<
  (Pick<MovementRow, 'at' | 'direction' | 'checks'> & { barrierId: string })[]
> {
  return rowsOf(
    db,
    sql`select entry.at, entry.direction, entry.checks, categories."barrierId"
    from movements as entry cross join "movementCategories" as categories
    where entry.at between ${from} and ${to} and categories.id = entry.category and categories.method = 'pin'
    order by entry.at`,
  );
}

/** Names that neither a permission nor a movement uses any more, among the holders numbered `from` to `to`. */
export function forgetUnusedHolders(from: number, to: number): Change {
  return query(async db => {
    const unused = sql<number>`(select id from holders
      where id between ${from} and ${to}
      and not exists (select 1 from movements where movements.holder = holders.id)
      and not exists (select 1 from "credentialPeriods" where "credentialPeriods".holder = holders.id)
      and not exists (select 1 from permissions where permissions.id = holders."permissionId" and permissions.holder = holders.id))`;
    const gone = await db
      .deleteFrom('holders')
      .where('id', 'in', unused)
      .returning('id')
      .execute();
    for (const { id } of gone)
      await db.deleteFrom('holderPhrases').where('holder', '=', id).execute();
  });
}
