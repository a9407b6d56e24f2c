import type { Kysely } from 'kysely';
import { key, required, spellingsOf } from './columns';

export async function up(db: Kysely<unknown>): Promise<void> {
  const { schema } = db;
  const { bytewise, clustered } = spellingsOf(db);
  for (const table of [
    'controllerReports',
    'barriers',
    'standings',
    'groups',
    'schedules',
  ]) {
    await schema
      .createTable(table)
      .addColumn('id', 'text', key)
      .addColumn('body', 'text', required)
      .execute();
  }
  await schema
    .createTable('controllers')
    .addColumn('id', 'text', key)
    .addColumn('name', 'text', required)
    .addColumn('keyDigest', 'text', required)
    .execute();
  // A command's id begins with its time, so neither table needs an index.
  await schema
    .createTable('commands')
    .addColumn('id', bytewise, key)
    .addColumn('action', 'text', required)
    .addColumn('barrierId', 'text')
    .addColumn('groupId', 'text')
    .addColumn('memberIds', 'text', required)
    .addColumn('outputName', 'text')
    .addColumn('durationSeconds', 'integer')
    .addColumn('direction', 'text')
    .addColumn('note', 'text')
    .addColumn('userId', 'text')
    .addColumn('userName', 'text', required)
    .addColumn('emergencyId', 'text')
    .addColumn('drill', 'integer', required)
    .addColumn('createdAt', 'bigint', required)
    .modifyEnd(clustered)
    .execute();
  await schema
    .createTable('commandResults')
    .addColumn('commandId', bytewise, required)
    .addColumn('barrierId', 'text', required)
    .addColumn('status', 'text', required)
    .addColumn('reason', 'text')
    .addColumn('acknowledged', 'integer', required)
    .addColumn('at', 'bigint', required)
    .addPrimaryKeyConstraint('commandResultsKey', ['commandId', 'barrierId'])
    .modifyEnd(clustered)
    .execute();
  await schema
    .createTable('emergencies')
    .addColumn('id', 'text', key)
    .addColumn('name', 'text', required)
    .addColumn('barrierId', 'text')
    .addColumn('groupId', 'text')
    .addColumn('drill', 'integer', required)
    .addColumn('note', 'text')
    .addColumn('startedAt', 'bigint', required)
    .addColumn('userId', 'text')
    .addColumn('startedBy', 'text', required)
    .addColumn('releasedAt', 'bigint')
    .addColumn('releasedBy', 'text')
    .addColumn('members', 'text')
    .execute();
  await schema
    .createTable('emergencyEntries')
    .addColumn('id', 'text', key)
    .addColumn('emergencyId', 'text', required)
    .addColumn('at', 'bigint', required)
    .addColumn('kind', 'text', required)
    .addColumn('by', 'text')
    .addColumn('barrierId', 'text')
    .addColumn('barrierName', 'text')
    .addColumn('why', 'text')
    .addColumn('note', 'text')
    .execute();
  await schema
    .createTable('hubEvents')
    .addColumn('id', 'text', key)
    .addColumn('at', 'bigint', required)
    .execute();
  await schema
    .createTable('readings')
    .addColumn('id', 'text', required)
    .addColumn('barrierId', 'text', required)
    .addColumn('kind', 'text', required)
    .addColumn('value', 'double precision', required)
    .addColumn('at', 'bigint', required)
    .addPrimaryKeyConstraint('readingsKey', ['barrierId', 'kind'])
    .execute();

  await schema
    .createIndex('emergencyEntriesByEmergency')
    .on('emergencyEntries')
    .column('emergencyId')
    .execute();
}
