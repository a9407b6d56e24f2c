import type { Kysely } from 'kysely';
import type { MovementMethod } from '../../../domain/vocabulary';
import { query, type Change } from '../change';
import type { Tables } from '../tables';
import type { ActivityRow, HolderRow, MovementRow } from '../tables/history';

type Db = Kysely<Tables>;

export type MovementTrace = Pick<
  MovementRow,
  'seq' | 'at' | 'holder' | 'plate'
>;
export type Read = MovementTrace & {
  method: MovementMethod | null;
  permissionId: string | null;
};
const TRACE = ['seq', 'at', 'holder', 'plate'] as const;

const ANONYMOUS = {
  holder: null,
  credentialKey: null,
  plate: null,
  reading: null,
  note: null,
};

export function holdersWithWords(db: Db, words: string): Promise<HolderRow[]> {
  return db
    .selectFrom('holders')
    .selectAll()
    .where('words', '=', words)
    .execute();
}

export function holdersOf(db: Db, permissionId: string): Promise<HolderRow[]> {
  return db
    .selectFrom('holders')
    .selectAll()
    .where('permissionId', '=', permissionId)
    .orderBy('id')
    .execute();
}

/** The log still names a deleted permission when nothing else does. */
export function deletedPermissions(
  db: Db,
): Promise<{ subjectId: string | null; name: string | null }[]> {
  return db
    .selectFrom('activity')
    .select(['subjectId', 'name'])
    .distinct()
    .where('kind', '=', 'edit')
    .where('subject', '=', 'permission')
    .where('subjectId', 'not in', db.selectFrom('permissions').select('id'))
    .execute();
}

export async function permissionsWithKey(
  db: Db,
  key: string,
): Promise<string[]> {
  const rows = await db
    .selectFrom('credentialKeys')
    .select('permissionId')
    .where('key', '=', key)
    .execute();
  return rows.map(row => row.permissionId);
}

export async function permissionExists(db: Db, id: string): Promise<boolean> {
  return Boolean(
    await db
      .selectFrom('permissions')
      .select('id')
      .where('id', '=', id)
      .executeTakeFirst(),
  );
}

export function movementsOfHolder(
  db: Db,
  holder: number,
): Promise<MovementTrace[]> {
  return db
    .selectFrom('movements')
    .select(TRACE)
    .where('holder', '=', holder)
    .execute();
}

/** Only plates have an index, which applies to rows that hold one. */
export function movementsWithKey(
  db: Db,
  key: string,
  isPlate: boolean,
): Promise<Read[]> {
  const select = db
    .selectFrom('movements')
    .leftJoin('movementCategories', 'movementCategories.id', 'category')
    .leftJoin('holders', 'holders.id', 'holder')
    .select([...TRACE, 'method', 'permissionId'])
    .where('credentialKey', '=', key);
  return (isPlate ? select.where('plate', 'is not', null) : select).execute();
}

export function editsOf(db: Db, permissionId: string): Promise<ActivityRow[]> {
  return db
    .selectFrom('activity')
    .selectAll()
    .where('kind', '=', 'edit')
    .where('subjectId', '=', permissionId)
    .orderBy('seq')
    .execute();
}

export function anonymiseMovements(
  column: 'seq' | 'holder',
  values: readonly number[],
): Change {
  return query(db =>
    db
      .updateTable('movements')
      .set(ANONYMOUS)
      .where(column, 'in', values)
      .execute(),
  );
}

export function deleteActivity(seqs: readonly number[]): Change {
  return query(db =>
    db.deleteFrom('activity').where('seq', 'in', seqs).execute(),
  );
}

/** Forgets who formerly held a credential, but for the spared holders. */
export function deleteEndedPeriods(
  key: string | null,
  spared: readonly number[],
): Change[] {
  if (key === null) return [];
  return [
    query(db =>
      db
        .deleteFrom('credentialPeriods')
        .where('key', '=', key)
        .where('until', 'is not', null)
        .$if(spared.length > 0, rows => rows.where('holder', 'not in', spared))
        .execute(),
    ),
  ];
}
