import type { Database } from '..';
import { type Change, query } from '../change';
import type { CopyChangeRow } from '../tables/site';

/** Pages through the keys of all credentials, or of the permissions that name one of these barriers, groups or profiles. */
export async function credentialKeysAfter(
  db: Database,
  after: string,
  limit: number,
  naming?: readonly string[],
): Promise<string[]> {
  const keys = (naming ? db.longRead : db.read)
    .selectFrom('credentialKeys')
    .select('key')
    .distinct()
    .where('key', '>', after)
    .orderBy('key')
    .limit(limit);
  const narrowed = naming
    ? keys.where(({ exists, selectFrom }) =>
        exists(
          selectFrom('permissions')
            .select('id')
            .whereRef('id', '=', 'credentialKeys.permissionId')
            .where(row =>
              row.or(
                naming.flatMap(id => [
                  row('targets', 'like', `%${id}%`),
                  row('profileIds', 'like', `%${id}%`),
                ]),
              ),
            ),
        ),
      )
    : keys;
  return (await narrowed.execute()).map(({ key }) => key);
}

export async function storedClassKeys(db: Database): Promise<string[]> {
  const rows = await db.read
    .selectFrom('credentialKeys')
    .select('key')
    .distinct()
    .where('key', 'like', 'class:%')
    .execute();
  return rows.map(({ key }) => key);
}

export async function latestRevision(db: Database): Promise<number> {
  const { revision } = await db.read
    .selectFrom('copyChanges')
    .select(({ fn }) => fn.max<number | null>('revision').as('revision'))
    .executeTakeFirstOrThrow();
  return revision ?? 0;
}

export type ChangePosition = Pick<
  CopyChangeRow,
  'revision' | 'keyDigest' | 'subjectId'
>;

/** Oldest first. */
export function changesAfter(
  db: Database,
  { revision, keyDigest, subjectId }: ChangePosition,
  through: number,
  limit: number,
): Promise<CopyChangeRow[]> {
  return db.read
    .selectFrom('copyChanges')
    .selectAll()
    .where(({ eb, refTuple, tuple }) =>
      eb(
        refTuple('revision', 'keyDigest', 'subjectId'),
        '>',
        tuple(revision, keyDigest, subjectId),
      ),
    )
    .where('revision', '<=', through)
    .orderBy('revision')
    .orderBy('keyDigest')
    .orderBy('subjectId')
    .limit(limit)
    .execute();
}

/** Oldest first. */
export function changesTo(
  db: Database,
  column: 'keyDigest' | 'subjectId',
  value: string,
): Promise<CopyChangeRow[]> {
  return db.read
    .selectFrom('copyChanges')
    .selectAll()
    .where(column, '=', value)
    .orderBy('revision')
    .execute();
}

/** The revision of the change that has this many before it. */
export async function revisionAt(
  db: Database,
  offset: number,
): Promise<number | undefined> {
  const row = await db.read
    .selectFrom('copyChanges')
    .select('revision')
    .orderBy('revision')
    .limit(1)
    .offset(offset)
    .executeTakeFirst();
  return row?.revision;
}

export function deleteChanges(through: number): Change {
  return query(db =>
    db.deleteFrom('copyChanges').where('revision', '<=', through).execute(),
  );
}

/** Undefined if the holder never had it, or has been erased. */
export async function credentialOfHolder(
  db: Database,
  holder: number,
  credentialId: string,
): Promise<{ key: string; value: string | null } | undefined> {
  return db.read
    .selectFrom('credentialPeriods')
    .select(['key', 'value'])
    .where('holder', '=', holder)
    .where('credentialId', '=', credentialId)
    .executeTakeFirst();
}
