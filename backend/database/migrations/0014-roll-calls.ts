import type { Kysely } from 'kysely';
import { key, required, spellingsOf } from './columns';

export async function up(db: Kysely<unknown>): Promise<void> {
  const { bytewise, clustered } = spellingsOf(db);

  await db.schema
    .alterTable('settings')
    .addColumn('listsWhoIsOnSite', 'integer', column =>
      column.notNull().defaultTo(1),
    )
    .execute();
  await db.schema
    .alterTable('settings')
    .addColumn('onSiteHours', 'integer', column =>
      column.notNull().defaultTo(18),
    )
    .execute();

  await db.schema
    .createTable('departures')
    .addColumn('movementId', bytewise, key)
    .addColumn('at', 'bigint', required)
    .execute();

  await db.schema
    .createTable('rollCalls')
    .addColumn('id', bytewise, key)
    .addColumn('emergencyId', 'text')
    .addColumn('drill', 'integer', required)
    .addColumn('startedAt', 'bigint', required)
    .addColumn('startedBy', 'text', required)
    .addColumn('endedAt', 'bigint')
    .addColumn('endedBy', 'text')
    .addColumn('result', 'text')
    .execute();

  await db.schema
    .createTable('rollCallEntries')
    .addColumn('rollCallId', bytewise, required)
    .addColumn('id', bytewise, required)
    .addColumn('person', 'text')
    .addColumn('holderName', 'text')
    .addColumn('company', 'text')
    .addColumn('plate', 'text')
    .addColumn('letInBy', 'text')
    .addColumn('origin', 'text', required)
    .addColumn('seenAs', 'text', required)
    .addColumn('barrierName', 'text')
    .addColumn('lastSeenAt', 'bigint')
    .addColumn('lastInAt', 'bigint')
    .addColumn('tick', 'text')
    .addColumn('tickedBy', 'text')
    .addColumn('tickedAt', 'bigint')
    .addColumn('revision', 'integer', required)
    .addPrimaryKeyConstraint('rollCallEntriesKey', ['rollCallId', 'id'])
    .modifyEnd(clustered)
    .execute();
}
