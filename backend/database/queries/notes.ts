import { sql, type Kysely, type RawBuilder } from 'kysely';
import { query, type Change } from '../change';
import type { Tables } from '../tables';

type Db = Kysely<Tables>;
export type RowKey = string | number;

/** A column that can hold what somebody typed. */
export interface NoteColumn {
  table: keyof Tables;
  key: 'id' | 'seq';
  column: 'note' | 'detail' | 'checks' | 'text' | 'body' | 'host' | 'reason';
  where: RawBuilder<unknown>;
}

const HAS_NOTE = sql`note is not null`;

/** A test on `movements` repeats that of a partial index word for word, or the whole history is read. */
export const NOTE_COLUMNS: readonly NoteColumn[] = [
  { table: 'movements', key: 'seq', column: 'note', where: HAS_NOTE },
  { table: 'commands', key: 'id', column: 'note', where: HAS_NOTE },
  { table: 'emergencyEntries', key: 'id', column: 'note', where: HAS_NOTE },
  { table: 'emergencies', key: 'id', column: 'note', where: HAS_NOTE },
  { table: 'alerts', key: 'id', column: 'note', where: HAS_NOTE },
  {
    table: 'permissions',
    key: 'id',
    column: 'host',
    where: sql`host is not null`,
  },
  { table: 'blocks', key: 'id', column: 'reason', where: sql`true` },
  { table: 'outbox', key: 'id', column: 'text', where: sql`true` },
  { table: 'standings', key: 'id', column: 'body', where: sql`true` },
  {
    table: 'activity',
    key: 'seq',
    column: 'detail',
    where: sql`kind <> 'sign_in' and detail is not null`,
  },
  {
    table: 'movements',
    key: 'seq',
    column: 'checks',
    where: sql`checks like '%"lockNote":"%'`,
  },
];

export async function distinctValues(
  db: Db,
  { table, column, where }: NoteColumn,
): Promise<string[]> {
  const { rows } = await sql<{ value: string }>`
    select distinct ${sql.ref(column)} as value from ${sql.table(table)} where ${where}`.execute(
    db,
  );
  return rows.map(row => row.value);
}

export async function rowsHolding(
  db: Db,
  { table, key, column, where }: NoteColumn,
  values: readonly string[],
): Promise<{ key: RowKey; value: string }[]> {
  const { rows } = await sql<{ key: RowKey; value: string }>`
    select ${sql.ref(key)} as key, ${sql.ref(column)} as value from ${sql.table(table)}
    where ${sql.ref(column)} in (${sql.join(values)}) and ${where}`.execute(db);
  return rows;
}

/** A row that has changed since it was read is left as it is. */
export function replaceValue(
  { table, key, column }: NoteColumn,
  row: { key: RowKey; value: string },
  replacement: string,
): Change {
  return query(db =>
    sql`update ${sql.table(table)} set ${sql.ref(column)} = ${replacement}
    where ${sql.ref(key)} = ${row.key} and ${sql.ref(column)} = ${row.value}`.execute(
      db,
    ),
  );
}
