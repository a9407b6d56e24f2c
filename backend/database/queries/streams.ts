import { type RawBuilder, sql } from 'kysely';
import type { Database } from '..';

/** Where a row stands in a log. Rows of the same millisecond keep the order in which they were written. */
export interface LogPosition {
  at: number;
  seq: number;
}

/** The newest `limit` rows that are at or after `from`, and before `before`. */
export interface PageBounds {
  from: number;
  before: LogPosition;
  limit: number;
}

export type Fragment = RawBuilder<unknown>;

interface LogIndex {
  table: 'movements' | 'activity';
  index: string;
}

/** A stream is the rows with one value in an index's leading column, which the index keeps in order of time. */
export interface Streams extends LogIndex {
  column: string;
  /** A subquery whose column is `value`. */
  values: Fragment;
}

export const NEWEST_FIRST: Fragment = sql`order by entry.at desc, entry.seq desc`;

/** The table as `entry`. SQLite plans without statistics, so it is told which index to take. */
export function usingIndex(db: Database, { table, index }: LogIndex): Fragment {
  const hint = db.kind === 'sqlite' ? sql`indexed by ${sql.id(index)}` : sql``;
  return sql`${sql.table(table)} as entry ${hint}`;
}

export function within({ from, before }: PageBounds): Fragment {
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

/** Whether an expression is one of the values. The `+` keeps the database from choosing an index by it. */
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

/** Selects the newest rows of all the streams. It costs a seek for each stream, however many rows they hold. */
export function newestOfStreams(
  db: Database,
  streams: Streams,
  where: Fragment,
  bounds: PageBounds,
): Fragment {
  const column = sql.ref(`entry.${streams.column}`);
  const page = sql`${NEWEST_FIRST} limit ${bounds.limit}`;
  const rows = sql`select entry.at, entry.seq from ${usingIndex(db, streams)}
    where ${within(bounds)} and ${column} is not null and ${where}`;
  // SQLite leaves each stream at its first row that is too old for the page.
  if (db.kind === 'sqlite')
    return sql`${rows} and ${column} in (${streams.values}) ${page}`;
  // PostgreSQL would read them whole, so only the streams with the newest first rows are read on.
  const ofStream = sql`${rows} and ${column} = stream.value`;
  return sql`select entry.at, entry.seq from (
      select stream.value from (select distinct value from (${streams.values}) as given) as stream
      cross join lateral (${ofStream} ${NEWEST_FIRST} limit 1) as entry ${page}
    ) as stream cross join lateral (${ofStream} ${page}) as entry ${page}`;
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
