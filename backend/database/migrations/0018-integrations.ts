import type { Kysely } from 'kysely';
import { key, required, spellingsOf } from './columns';

export async function up(db: Kysely<unknown>): Promise<void> {
  await db.schema
    .createTable('apiKeys')
    .addColumn('id', 'text', key)
    .addColumn('name', 'text', required)
    .addColumn('role', 'text', required)
    .addColumn('keyDigest', 'text', required)
    .addColumn('active', 'integer', required)
    .addColumn('createdAt', 'bigint', required)
    .addColumn('expiresAt', 'bigint')
    .addColumn('usedAt', 'bigint')
    .execute();
  await db.schema
    .createTable('webhooks')
    .addColumn('id', 'text', key)
    .addColumn('name', 'text', required)
    .addColumn('url', 'text', required)
    .addColumn('events', 'text', required)
    .addColumn('includePersonalData', 'integer', required)
    .addColumn('active', 'integer', required)
    .addColumn('secret', 'text', required)
    .addColumn('status', 'text', required)
    .execute();
  await db.schema
    .createTable('webhookEvents')
    .addColumn('seq', spellingsOf(db).rowNumber, key)
    .addColumn('webhookId', 'text', required)
    .addColumn('id', 'text', required)
    .addColumn('at', 'bigint', required)
    .addColumn('topic', 'text', required)
    .addColumn('change', 'text', required)
    .addColumn('data', 'text', required)
    .execute();
  await db.schema
    .createIndex('webhookEventsInOrder')
    .on('webhookEvents')
    .columns(['webhookId', 'seq'])
    .execute();
}
