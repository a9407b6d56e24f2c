import type { Kysely } from 'kysely';
import { key, required } from './columns';

export async function up(db: Kysely<unknown>): Promise<void> {
  await db.schema
    .createTable('instance')
    .addColumn('id', 'text', key)
    .addColumn('keyCheck', 'text', required)
    .addColumn('checkedAt', 'bigint', required)
    .execute();

  await db.schema
    .createTable('settings')
    .addColumn('instanceId', 'text', key)
    .addColumn('siteName', 'text', required)
    .addColumn('timezone', 'text', required)
    .addColumn('country', 'text', required)
    .addColumn('retentionDays', 'integer', required)
    .addColumn('requireOneTimeCodes', 'integer', required)
    .execute();

  await db.schema
    .createTable('users')
    .addColumn('id', 'text', key)
    .addColumn('email', 'text', column => column.notNull().unique())
    .addColumn('name', 'text')
    .addColumn('role', 'text', required)
    .addColumn('active', 'integer', required)
    .addColumn('passwordHash', 'text', required)
    .addColumn('codeSecret', 'text')
    .addColumn('offeredCodeSecret', 'text')
    .addColumn('lastCodeStep', 'bigint', required)
    .addColumn('resetAt', 'bigint')
    .execute();

  await db.schema
    .createTable('sessions')
    .addColumn('tokenHash', 'text', key)
    .addColumn('userId', 'text', required)
    .addColumn('usedAt', 'bigint', required)
    .execute();
}
