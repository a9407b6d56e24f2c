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

export function readSessions(db: Kysely<Tables>): Promise<SessionRow[]> {
  return db.selectFrom('sessions').selectAll().execute();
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
