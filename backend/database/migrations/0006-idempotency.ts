import { sql, type Kysely } from 'kysely';
import { key, required } from './columns';

export async function up(db: Kysely<unknown>): Promise<void> {
  await db.schema
    .createTable('idempotencyKeys')
    .addColumn('keyDigest', 'text', key)
    .addColumn('requestDigest', 'text', required)
    .addColumn('recordId', 'text', required)
    .addColumn('at', 'bigint', required)
    .execute();
  await db.schema
    .createIndex('idempotencyKeysByTime')
    .on('idempotencyKeys')
    .column('at')
    .execute();

  // Requiring one-time codes used to leave these tokens working.
  await sql`
    delete from sessions
    where "userId" in (select id from users where "codeSecret" is null)
      and exists (select 1 from settings where "requireOneTimeCodes" = 1)`.execute(
    db,
  );
}
