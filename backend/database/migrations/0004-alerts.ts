import type { Kysely } from 'kysely';
import { key, required, spellingsOf } from './columns';

const COUNTED =
  'granted denied faults cloud rfid anpr pin keyswitch phone sms vehicle_ai qr remote loop'.split(
    ' ',
  );

export async function up(db: Kysely<unknown>): Promise<void> {
  const { schema } = db;
  await schema
    .createTable('alerts')
    .addColumn('id', 'text', key)
    .addColumn('code', 'text', required)
    .addColumn('barrierId', 'text')
    .addColumn('emergencyId', 'text')
    .addColumn('name', 'text', required)
    .addColumn('facts', 'text', required)
    .addColumn('drill', 'integer', required)
    .addColumn('suppressed', 'integer', required)
    .addColumn('told', 'text', required)
    .addColumn('userName', 'text')
    .addColumn('note', 'text')
    .addColumn('at', 'bigint', required)
    .addColumn('endsAt', 'bigint')
    .addColumn('state', 'text', required)
    .addColumn('ackBy', 'text')
    .addColumn('ackByName', 'text')
    .addColumn('ackAt', 'bigint')
    .addColumn('clearedAt', 'bigint')
    .execute();
  await schema
    .createIndex('alertsByClearing')
    .on('alerts')
    .columns(['clearedAt', 'id'])
    .execute();

  await schema
    .createTable('recipients')
    .addColumn('id', 'text', key)
    .addColumn('channel', 'text', required)
    .addColumn('address', 'text', required)
    .addColumn('severities', 'text', required)
    .addColumn('isServiceProvider', 'integer', required)
    .addColumn('language', 'text', required)
    .addColumn('lastDelivery', 'text')
    .execute();

  await schema
    .createTable('outbox')
    .addColumn('id', 'text', key)
    .addColumn('recipientId', 'text', required)
    .addColumn('urgent', 'integer', required)
    .addColumn('subject', 'text', required)
    .addColumn('text', 'text', required)
    .addColumn('createdAt', 'bigint', required)
    .execute();

  const counts = COUNTED.reduce(
    (table, column) =>
      table.addColumn(column, 'integer', amount =>
        amount.notNull().defaultTo(0),
      ),
    schema
      .createTable('counts')
      .addColumn('scope', 'text', required)
      .addColumn('at', 'bigint', required)
      .addPrimaryKeyConstraint('countsKey', ['scope', 'at']),
  );
  // Rows stored in the order of their key make a year of one scope a single sweep.
  await counts.modifyEnd(spellingsOf(db).clustered).execute();
}
