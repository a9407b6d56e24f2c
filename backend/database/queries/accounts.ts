import type { Kysely } from 'kysely';
import { query, type Change } from '../change';
import type { Tables } from '../tables';
import type {
  InstanceRow,
  SessionRow,
  SettingsRow,
  UserRow,
} from '../tables/accounts';

export function readInstance(
  db: Kysely<Tables>,
): Promise<InstanceRow | undefined> {
  return db.selectFrom('instance').selectAll().executeTakeFirst();
}

export function updateInstance(columns: Partial<InstanceRow>): Change {
  return query(db => db.updateTable('instance').set(columns).execute());
}

export function readSettings(
  db: Kysely<Tables>,
): Promise<SettingsRow | undefined> {
  return db.selectFrom('settings').selectAll().executeTakeFirst();
}

export function readUsers(db: Kysely<Tables>): Promise<UserRow[]> {
  return db.selectFrom('users').selectAll().orderBy('email').execute();
}

export function readUser(
  db: Kysely<Tables>,
  column: 'id' | 'email',
  value: string,
): Promise<UserRow | undefined> {
  return db
    .selectFrom('users')
    .selectAll()
    .where(column, '=', value)
    .executeTakeFirst();
}

export function updateUser(id: string, columns: Partial<UserRow>): Change {
  return query(db =>
    db.updateTable('users').set(columns).where('id', '=', id).execute(),
  );
}

export function deleteUser(id: string): Change {
  return query(db => db.deleteFrom('users').where('id', '=', id).execute());
}

export function readSessions(db: Kysely<Tables>): Promise<SessionRow[]> {
  return db.selectFrom('sessions').selectAll().execute();
}

/** An update and not a `put`, so that it cannot bring back a session that has just ended. */
export function touchSession({ tokenHash, usedAt }: SessionRow): Change {
  return query(db =>
    db
      .updateTable('sessions')
      .set({ usedAt })
      .where('tokenHash', '=', tokenHash)
      .execute(),
  );
}

export function deleteSession(tokenHash: string): Change {
  return query(db =>
    db.deleteFrom('sessions').where('tokenHash', '=', tokenHash).execute(),
  );
}

export function deleteSessionsOf(userId: string, keptHash = ''): Change {
  return query(db =>
    db
      .deleteFrom('sessions')
      .where('userId', '=', userId)
      .where('tokenHash', '!=', keptHash)
      .execute(),
  );
}

export async function countSessions(db: Kysely<Tables>): Promise<number> {
  const { count } = await db
    .selectFrom('sessions')
    .select(db.fn.countAll<number>().as('count'))
    .executeTakeFirstOrThrow();
  return count;
}
