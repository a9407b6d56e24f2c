import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`alter table emergencies add column "limitedTo" text`.execute(db);
}
