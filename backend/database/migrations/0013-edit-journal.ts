import type { Kysely } from 'kysely';
import { key, required } from './columns';

export async function up(db: Kysely<unknown>): Promise<void> {
  await db.schema
    .createTable('editJournal')
    .addColumn('part', 'integer', key)
    .addColumn('body', 'text', required)
    .execute();
}
