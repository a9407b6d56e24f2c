import type { Kysely } from 'kysely';
import { key, required } from './columns';

export async function up(db: Kysely<unknown>): Promise<void> {
  await db.schema
    .alterTable('settings')
    .addColumn('offlineDays', 'integer', column =>
      column.notNull().defaultTo(7),
    )
    .execute();
  await db.schema
    .createTable('hubCopies')
    .addColumn('id', 'text', key)
    .addColumn('body', 'text', required)
    .execute();
  await db.schema
    .createTable('copyChanges')
    .addColumn('revision', 'bigint', required)
    .addColumn('keyDigest', 'text', required)
    .addColumn('subjectId', 'text', required)
    .addColumn('sealedKey', 'text', required)
    .addColumn('before', 'text')
    .addPrimaryKeyConstraint('copyChangesKey', [
      'revision',
      'keyDigest',
      'subjectId',
    ])
    .execute();
  for (const column of ['keyDigest', 'subjectId'])
    await db.schema
      .createIndex(`copyChanges_${column}`)
      .on('copyChanges')
      .column(column)
      .execute();
}
