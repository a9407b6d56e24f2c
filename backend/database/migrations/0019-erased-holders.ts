import type { Kysely } from 'kysely';
import { required, spellingsOf } from './columns';

export async function up(db: Kysely<unknown>): Promise<void> {
  await db.schema
    .createTable('erasedHolders')
    .addColumn('permissionId', spellingsOf(db).bytewise, required)
    .addColumn('holder', 'integer', required)
    .addColumn('until', 'bigint', required)
    .addPrimaryKeyConstraint('erasedHoldersKey', ['permissionId', 'holder'])
    .execute();
}
