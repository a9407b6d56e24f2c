import type { Kysely } from 'kysely';
import { key, required } from './columns';

export async function up(db: Kysely<unknown>): Promise<void> {
  await db.schema
    .createTable('plans')
    .addColumn('id', 'text', key)
    .addColumn('body', 'text', required)
    .execute();
  await db.schema
    .createTable('planImageParts')
    .addColumn('imageId', 'text', required)
    .addColumn('look', 'text', required)
    .addColumn('start', 'integer', required)
    .addColumn('data', 'text', required)
    .addPrimaryKeyConstraint('planImagePartsKey', ['imageId', 'look', 'start'])
    .execute();
}
