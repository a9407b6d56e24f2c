import { sql, type Kysely } from 'kysely';
import { key, required } from './columns';

export async function up(db: Kysely<unknown>): Promise<void> {
  const { schema } = db;
  for (const [table, column, type, initial] of [
    ['alerts', 'severity', 'text', null],
    ['alerts', 'controllerId', 'text', null],
    ['alerts', 'count', 'integer', 1],
    ['alerts', 'occurrences', 'text', '[]'],
    ['alerts', 'leadsGroup', 'integer', 1],
    ['alerts', 'announcedAt', 'bigint', null],
    ['alerts', 'messageIds', 'text', '[]'],
    ['recipients', 'afterMinutes', 'integer', null],
    ['instance', 'restoredFrom', 'bigint', null],
    ['instance', 'dateCheck', 'text', null],
  ] as const)
    await schema
      .alterTable(table)
      .addColumn(column, type, added =>
        initial === null ? added : added.notNull().defaultTo(initial),
      )
      .execute();
  await sql`update alerts set "announcedAt" = at where suppressed = 0`.execute(
    db,
  );

  await schema
    .createTable('sentMessages')
    .addColumn('id', 'text', key)
    .addColumn('addressDigest', 'text', required)
    .addColumn('status', 'text', required)
    .addColumn('at', 'bigint', required)
    .execute();
}
