import { sql, type Insertable, type Kysely, type RawBuilder } from 'kysely';
import type { Tables } from './tables';

type Row<Table extends keyof Tables> = Insertable<Tables[Table]>;
type Column<Table extends keyof Tables> = keyof Tables[Table] & string;
/** Each column must have that value, or one of a list of values. With no column it matches every row. */
type Match<Table extends keyof Tables> = {
  [Name in keyof Row<Table>]?: Row<Table>[Name] | readonly Row<Table>[Name][];
};
type AnyRow = Readonly<Record<string, unknown>>;

/**
 * One step of a commit. Services return changes, so that a caller can commit several subjects at once.
 * Rows are data and not queries, so that the writer can send many of them in one statement.
 */
export type Change =
  | { kind: 'insert'; table: keyof Tables; row: AnyRow }
  | {
      kind: 'put' | 'add';
      table: keyof Tables;
      key: readonly string[];
      row: AnyRow;
    }
  | { kind: 'query'; run: (db: Kysely<Tables>) => Promise<unknown> }
  | { kind: 'afterwards'; run: () => void; whileWaiting?: true };

export function insert<Table extends keyof Tables>(
  table: Table,
  row: Row<Table>,
): Change {
  return { kind: 'insert', table, row };
}

/** Inserts the row, or replaces the given columns of the one with the same key. */
export function put<Table extends keyof Tables>(
  table: Table,
  key: readonly Column<Table>[],
  row: Row<Table>,
): Change {
  return { kind: 'put', table, key, row };
}

/** Inserts the row, or adds its other columns, all numbers, to the one with the same key. */
export function add<Table extends keyof Tables>(
  table: Table,
  key: readonly Column<Table>[],
  row: Row<Table>,
): Change {
  return { kind: 'add', table, key, row };
}

function matching(match: AnyRow): RawBuilder<boolean> {
  const tests = Object.entries(match).map(([name, value]) => {
    const column = sql.ref(name);
    if (Array.isArray(value)) return sql`${column} in (${sql.join(value)})`;
    return value === null ? sql`${column} is null` : sql`${column} = ${value}`;
  });
  return sql`${sql.join([sql`true`, ...tests], sql` and `)}`;
}

/** Unlike `put`, it cannot bring back a row that has just been deleted. */
export function updateRows<Table extends keyof Tables>(
  table: Table,
  match: Match<Table>,
  values: Partial<Row<Table>>,
): Change {
  return query(db =>
    db
      .updateTable<keyof Tables>(table)
      .set(values)
      .where(matching(match))
      .execute(),
  );
}

export function deleteRows<Table extends keyof Tables>(
  table: Table,
  match: Match<Table>,
): Change {
  return query(db =>
    db.deleteFrom<keyof Tables>(table).where(matching(match)).execute(),
  );
}

/** Any other statement. It sees every earlier change, and may run again if a neighbour fails. */
export function query(run: (db: Kysely<Tables>) => Promise<unknown>): Change {
  return { kind: 'query', run };
}

/** Runs once the commit is durable, in order: where memory is updated and the feed is told. */
export function afterwards(run: () => void): Change {
  return { kind: 'afterwards', run };
}

/** Like `afterwards`, but if the commit has to wait in the backlog for room on the disk, it runs at once. */
export function afterwardsOrWhileWaiting(run: () => void): Change {
  return { kind: 'afterwards', run, whileWaiting: true };
}
