import { sql, type Kysely } from 'kysely';
import { required } from './columns';

interface SavedConnection {
  reports: { status: { channel: string; lock: string } }[];
}

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`alter table emergencies add column adopted integer not null default 0`.execute(
    db,
  );
  await sql`alter table "emergencyEntries" add column times integer not null default 1`.execute(
    db,
  );
  await db.schema
    .createTable('pendingUnlocks')
    .addColumn('controllerId', 'text', required)
    .addColumn('channel', 'text', required)
    .addColumn('lock', 'text', required)
    .addColumn('pending', 'integer', required)
    .addPrimaryKeyConstraint('pendingUnlocksKey', [
      'controllerId',
      'channel',
      'lock',
    ])
    .execute();

  // A hub that was last seen locked may have missed a release, which 0.1.0 kept no note of.
  const { rows } = await sql<{
    id: string;
    body: string;
  }>`select id, body from "controllerReports"`.execute(db);
  for (const { id, body } of rows) {
    for (const { status } of (JSON.parse(body) as SavedConnection).reports) {
      if (status.lock === 'none') continue;
      await sql`insert into "pendingUnlocks" values (${id}, ${status.channel}, ${status.lock}, 1)`.execute(
        db,
      );
    }
  }
}
