import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`alter table "commandResults" add column outstanding integer not null default 0`.execute(
    db,
  );
  await sql`create index "commandResultsOutstanding" on "commandResults" ("commandId") where outstanding = 1`.execute(
    db,
  );
  await sql`alter table emergencies add column "drillStartedBy" text`.execute(
    db,
  );
}
