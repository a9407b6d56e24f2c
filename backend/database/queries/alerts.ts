import type { Kysely } from 'kysely';
import type { AlertQuery } from '../../../domain/alert';
import type { Tables } from '../tables';
import type { AlertRow, SentMessageRow } from '../tables/alerts';

type Db = Kysely<Tables>;

export function standingAlerts(db: Db): Promise<AlertRow[]> {
  return db
    .selectFrom('alerts')
    .selectAll()
    .where('clearedAt', 'is', null)
    .execute();
}

export function alertsAnnouncedSince(
  db: Db,
  time: number,
): Promise<AlertRow[]> {
  return db
    .selectFrom('alerts')
    .selectAll()
    .where('announcedAt', '>', time)
    .orderBy('announcedAt')
    .execute();
}

export function alertById(db: Db, id: string): Promise<AlertRow | undefined> {
  return db
    .selectFrom('alerts')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirst();
}

/** Newest first, since ids grow with time, and one row more than the page holds. */
export function alertPage(
  db: Db,
  { state, archived, barrierId, grouped, cursor, limit }: AlertQuery,
): Promise<AlertRow[]> {
  let select = db.selectFrom('alerts').selectAll();
  if (state) select = select.where('state', '=', state);
  if (archived) select = select.where('clearedAt', 'is not', null);
  if (barrierId) select = select.where('barrierId', '=', barrierId);
  else if (grouped) select = select.where('leadsGroup', '=', 1);
  if (cursor) select = select.where('id', '<', cursor);
  return select
    .orderBy('id', 'desc')
    .limit(limit + 1)
    .execute();
}

export function sentMessagesById(
  db: Db,
  ids: readonly string[],
): Promise<SentMessageRow[]> {
  return db
    .selectFrom('sentMessages')
    .selectAll()
    .where('id', 'in', ids)
    .execute();
}
