import { type RawBuilder, sql } from 'kysely';
import type { Database } from '..';

/** Where a row stands in a log. Rows of the same millisecond keep the order in which they were written. */
export interface Position {
  at: number;
  seq: number;
}

/** The newest `limit` rows that are at or after `from`, and before `before`. */
export interface Stretch {
  from: number;
  before: Position;
  limit: number;
}

export type Fragment = RawBuilder<unknown>;

/** A log table, as `entry`, read through one of its indexes. */
export interface Source {
  table: 'movements' | 'activity';
  index: string;
}

export const ALWAYS: Fragment = sql`true`;
export const NEWEST_FIRST: Fragment = sql`order by entry.at desc, entry.seq desc`;

export function newestFirst(a: Position, b: Position): number {
  return b.at - a.at || b.seq - a.seq;
}

/** SQLite plans without statistics, so it is told which index to take. */
export function through(db: Database, { table, index }: Source): Fragment {
  const hint = db.kind === 'sqlite' ? sql`indexed by ${sql.id(index)}` : sql``;
  return sql`${sql.table(table)} as entry ${hint}`;
}

export function within({ from, before }: Stretch): Fragment {
  return sql`entry.at >= ${from} and (entry.at, entry.seq) < (${before.at}, ${before.seq})`;
}

/** A subquery of any number of values, in one parameter. Its column is `value`. */
export function listOf(
  db: Database,
  values: readonly number[] | readonly string[],
): Fragment {
  if (db.kind === 'sqlite')
    return sql`select value from json_each(${JSON.stringify(values)})`;
  return sql`select unnest(${values}::${sql.raw(typeof values[0] === 'string' ? 'text' : 'bigint')}[]) as value`;
}

/** Whether an expression is one of the values. As a test of each row: it never chooses the index. */
export function isAmong(
  db: Database,
  value: Fragment,
  values: readonly number[],
): Fragment {
  return db.kind === 'sqlite'
    ? sql`+${value} in (${listOf(db, values)})`
    : sql`${value} + 0 = any(${values}::integer[])`;
}

export function startsWith(value: Fragment, prefix: string): Fragment {
  return sql`${value} >= ${prefix} and ${value} < ${`${prefix}\u{10ffff}`}`;
}

export async function rowsOf<Row>(
  db: Database,
  statement: Fragment,
): Promise<Row[]> {
  return (await statement.execute(db.longRead)).rows as Row[];
}

/**
 * Merges streams, each a value of the index's `column` and ordered by time. It costs a seek for each
 * stream, however many rows they hold.
 */
export function newestOfStreams(
  db: Database,
  source: Source & { column: string; streams: Fragment; where?: Fragment },
  stretch: Stretch,
): Promise<Position[]> {
  const column = sql.ref(`entry.${source.column}`);
  const rows = sql`select entry.at, entry.seq from ${through(db, source)} where ${within(stretch)} and ${source.where ?? ALWAYS}`;
  if (db.kind === 'sqlite') {
    // SQLite leaves each stream at its first row that is too old for the page.
    return rowsOf(
      db,
      sql`${rows} and ${column} in (${source.streams}) ${NEWEST_FIRST} limit ${stretch.limit}`,
    );
  }
  const newest = (count: number): Fragment =>
    sql`${rows} and ${column} = stream.value ${NEWEST_FIRST} limit ${count}`;
  return rowsOf(
    db,
    sql`select entry.at, entry.seq from (
      select stream.value from (${source.streams}) as stream cross join lateral (${newest(1)}) as entry
      ${NEWEST_FIRST} limit ${stretch.limit}
    ) as stream cross join lateral (${newest(stretch.limit)}) as entry ${NEWEST_FIRST} limit ${stretch.limit}`,
  );
}

/** Row numbers are counted in memory, so that a back-up needs no sequences. */
export async function highest(
  db: Database,
  table: string,
  column: string,
): Promise<number> {
  const { rows } = await sql<{
    value: number | null;
  }>`select max(${sql.ref(column)}) as value from ${sql.table(table)}`.execute(
    db.read,
  );
  return rows[0]?.value ?? 0;
}
