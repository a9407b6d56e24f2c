import { CompiledQuery, sql, type SqlBool } from 'kysely';
import type { Database } from '..';
import { type Change, insert, query } from '../change';
import type { HolderRow, PermissionRow } from '../tables/history';

export type KeyedPermissionRow = PermissionRow & { key: string };

const BY_KEY =
  'select "key", permissions.* from "credentialKeys" cross join permissions where permissions.id = "permissionId" and "key"';

/** On the path of every read, so the statement is not built anew each time. */
export async function permissionsByKey(
  db: Database,
  keys: readonly string[],
): Promise<KeyedPermissionRow[]> {
  const statement =
    db.kind === 'sqlite'
      ? CompiledQuery.raw(`${BY_KEY} in (select value from json_each(?))`, [
          JSON.stringify(keys),
        ])
      : CompiledQuery.raw(`${BY_KEY} = any($1)`, [keys]);
  return (await db.read.executeQuery<KeyedPermissionRow>(statement)).rows;
}

export function permissionById(
  db: Database,
  id: string,
): Promise<PermissionRow | undefined> {
  return db.read
    .selectFrom('permissions')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirst();
}

export interface PermissionSearch {
  /** A row matches if one of these columns contains its text. With none, every row does. */
  contains: ['words' | 'plates' | 'otherValues', string][];
  after: Pick<PermissionRow, 'words' | 'id'> | null;
  limit: number;
}

export function findPermissions(
  db: Database,
  { contains, after, limit }: PermissionSearch,
): Promise<PermissionRow[]> {
  const position = sql.raw(db.kind === 'sqlite' ? 'instr' : 'strpos');
  const tests = contains.map(
    ([column, text]) =>
      sql<SqlBool>`${position}(${sql.ref(column)}, ${text}) > 0`,
  );
  const page = db.longRead
    .selectFrom('permissions')
    .select('id')
    .$if(after !== null, builder =>
      builder.where(
        sql<SqlBool>`(words, id) > (${after?.words}, ${after?.id})`,
      ),
    )
    .$if(tests.length > 0, builder => builder.where(({ or }) => or(tests)))
    .orderBy('words')
    .orderBy('id')
    .limit(limit);
  return db.longRead
    .selectFrom('permissions')
    .selectAll()
    .where('id', 'in', page)
    .orderBy('words')
    .orderBy('id')
    .execute();
}

export function activePermissionsTargeting(
  db: Database,
  targetId: string,
  now: number,
): Promise<{ id: string; name: string }[]> {
  return db.longRead
    .selectFrom('permissions')
    .select(['id', 'holderName as name'])
    .where('targets', 'like', `%"${targetId}"%`)
    .where('revokedAt', 'is', null)
    .where(({ or, eb }) =>
      or([eb('validTo', 'is', null), eb('validTo', '>', now)]),
    )
    .limit(5)
    .execute();
}

export function addHolder(holder: HolderRow): Change[] {
  const words = holder.words.split(' ').filter(Boolean);
  const phrases = words.map((_, start) => words.slice(start).join(' '));
  return [
    insert('holders', holder),
    ...phrases.map(phrase =>
      insert('holderPhrases', { phrase, holder: holder.id }),
    ),
  ];
}

export function deletePermissions(ids: readonly string[]): Change[] {
  if (ids.length === 0) return [];
  return [
    query(db => db.deleteFrom('permissions').where('id', 'in', ids).execute()),
    query(db =>
      db
        .deleteFrom('credentialKeys')
        .where('permissionId', 'in', ids)
        .execute(),
    ),
  ];
}

export function holderById(
  db: Database,
  id: number,
): Promise<HolderRow | undefined> {
  return db.read
    .selectFrom('holders')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirst();
}
