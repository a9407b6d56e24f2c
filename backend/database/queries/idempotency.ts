import type { Kysely } from 'kysely';
import { query, type Change } from '../change';
import type { Tables } from '../tables';
import type { IdempotencyKeyRow } from '../tables/accounts';

export function readIdempotencyKey(
  db: Kysely<Tables>,
  keyDigest: string,
): Promise<IdempotencyKeyRow | undefined> {
  return db
    .selectFrom('idempotencyKeys')
    .selectAll()
    .where('keyDigest', '=', keyDigest)
    .executeTakeFirst();
}

export function deleteIdempotencyKeysBefore(at: number): Change {
  return query(db =>
    db.deleteFrom('idempotencyKeys').where('at', '<', at).execute(),
  );
}
