import type { Kysely } from 'kysely';
import { key, required } from './columns';

export async function up(db: Kysely<unknown>): Promise<void> {
  await db.schema
    .createTable('vacatedChannels')
    .addColumn('id', 'text', key)
    .addColumn('body', 'text', required)
    .execute();
}
