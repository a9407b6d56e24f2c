import type { Kysely } from 'kysely';
import type { FieldChange } from '../../../domain/activity';
import type { MovementMethod } from '../../../domain/vocabulary';
import { updateRows, type Change } from '../change';
import type { Tables } from '../tables';
import type { ActivityRow, HolderRow, MovementRow } from '../tables/history';
import type { CredentialPeriodRow } from '../tables/permissions';

type Db = Kysely<Tables>;

export type MovementTrace = Pick<MovementRow, 'id' | (typeof TRACE)[number]>;
export type Read = MovementTrace & {
  method: MovementMethod | null;
  permissionId: string | null;
};
const TRACE = [
  'seq',
  'at',
  'holder',
  'credentialKey',
  'plate',
  'reading',
] as const;
type Named = Pick<HolderRow, 'permissionId' | 'name'>;

export const ANONYMOUS = {
  holder: null,
  credentialKey: null,
  plate: null,
  reading: null,
  note: null,
};

/** The empty word finds the names that have no letters. */
export function holdersWithWord(db: Db, word: string): Promise<Named[]> {
  const holders = db.selectFrom('holders').select(['permissionId', 'name']);
  if (word === '') return holders.where('words', '=', ' ').execute();
  return holders
    .innerJoin('holderPhrases', 'holderPhrases.holder', 'holders.id')
    .where('phrase', '>=', word)
    .where('phrase', '<', `${word}!`)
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

/** The log can still have a permission's former name when nothing else does. */
export function namesInLog(db: Db): Promise<Named[]> {
  return db
    .selectFrom('activity')
    .select(['subjectId as permissionId', 'name'])
    .distinct()
    .where('kind', '=', 'edit')
    .where('subject', '=', 'permission')
    .where('name', 'is not', null)
    .except(db.selectFrom('holders').select(['permissionId', 'name']))
    .$castTo<Named>()
    .execute();
}

async function periodsWhere(
  db: Db,
  column: 'key' | 'holder',
  values: readonly string[] | readonly number[],
): Promise<CredentialPeriodRow[]> {
  if (values.length === 0) return [];
  return db
    .selectFrom('credentialPeriods')
    .selectAll()
    .where(column, 'in', values)
    .orderBy('since')
    .execute();
}

export function periodsWithKeys(
  db: Db,
  keys: readonly string[],
): Promise<CredentialPeriodRow[]> {
  return periodsWhere(db, 'key', keys);
}

export function periodsOfHolders(
  db: Db,
  holders: readonly number[],
): Promise<CredentialPeriodRow[]> {
  return periodsWhere(db, 'holder', holders);
}

function readsWhere(
  db: Db,
  column: 'credentialKey' | 'holder',
  value: string | number,
): Promise<Read[]> {
  return db
    .selectFrom('movements')
    .leftJoin('movementCategories', 'movementCategories.id', 'category')
    .leftJoin('holders', 'holders.id', 'holder')
    .select([...TRACE, 'movements.id', 'method', 'permissionId'])
    .where(column, '=', value)
    .execute();
}

export function movementsOfHolder(db: Db, holder: number): Promise<Read[]> {
  return readsWhere(db, 'holder', holder);
}

export function movementsWithKey(db: Db, key: string): Promise<Read[]> {
  return readsWhere(db, 'credentialKey', key);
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

export function blocksInLog(db: Db): Promise<ActivityRow[]> {
  return db
    .selectFrom('activity')
    .selectAll()
    .where('kind', '=', 'edit')
    .where('subject', '=', 'block')
    .where('action', '=', 'created')
    .execute();
}

/** Until when a holder who has been erased had this permission. */
export async function erasedHolderUntil(
  db: Db,
  permissionId: string,
  holder: number,
): Promise<number | undefined> {
  const row = await db
    .selectFrom('erasedHolders')
    .select('until')
    .where('permissionId', '=', permissionId)
    .where('holder', '=', holder)
    .executeTakeFirst();
  return row?.until;
}

export function anonymiseMovements(
  column: 'seq' | 'holder',
  values: readonly number[],
): Change {
  return updateRows('movements', { [column]: values }, ANONYMOUS);
}

export function replaceChanges(
  seq: number,
  changes: readonly FieldChange[],
): Change {
  const detail = JSON.stringify({ changes });
  return updateRows('activity', { seq }, { detail });
}
