import type { Change } from './change';
import {
  executeAll,
  type Connection,
  type DatabaseKind,
  type Statement,
} from './drivers/driver';

type RowChange = Extract<Change, { row: unknown }>;
type Row = RowChange['row'];
type QueryChange = Extract<Change, { kind: 'query' }>;

/** Rows of one table that the same statement can write. */
export interface Batch {
  kind: RowChange['kind'];
  table: string;
  columns: readonly string[];
  key: readonly string[];
  rows: unknown[][];
}

interface OpenBatch extends Batch {
  /** PostgreSQL refuses a statement that meets the same row twice. */
  byKey: Map<string, unknown[]>;
}

const NO_KEY: readonly string[] = [];

function same(a: readonly string[], b: readonly string[]): boolean {
  return (
    a === b ||
    (a.length === b.length && a.every((name, index) => name === b[index]))
  );
}

function append(batch: OpenBatch, row: Row, values: unknown[]): void {
  const { kind, columns, key } = batch;
  if (kind !== 'insert') {
    let identity = '';
    for (const column of key) identity += `${row[column]}\0`;
    const earlier = batch.byKey.get(identity);
    if (earlier) {
      columns.forEach((column, index) => {
        const adds = kind === 'add' && !key.includes(column);
        earlier[index] = adds
          ? Number(earlier[index]) + Number(values[index])
          : values[index];
      });
      return;
    }
    batch.byKey.set(identity, values);
  }
  batch.rows.push(values);
}

/**
 * Gathers rows into batches. None moves across a query, and each table's rows keep their order, but
 * for additions among themselves.
 */
export function batchesOf(changes: Iterable<Change>): (Batch | QueryChange)[] {
  const steps: (Batch | QueryChange)[] = [];
  const open = new Map<string, OpenBatch[]>();
  for (const change of changes) {
    if (change.kind === 'afterwards') continue;
    if (change.kind === 'query') {
      steps.push(change);
      open.clear();
      continue;
    }
    const { kind, table, row } = change;
    const key = change.kind === 'insert' ? NO_KEY : change.key;
    let columns = Object.keys(row);
    let values = Object.values(row);
    if (values.includes(undefined)) {
      columns = columns.filter(column => row[column] !== undefined);
      values = values.filter(value => value !== undefined);
    }
    const others = open.get(table) ?? [];
    let batch = others.find(
      each =>
        each.kind === kind &&
        same(each.columns, columns) &&
        same(each.key, key),
    );
    if (!batch) {
      batch = { kind, table, columns, key, rows: [], byKey: new Map() };
      const commutes = kind === 'add' && others[0]?.kind === 'add';
      open.set(table, commutes ? [...others, batch] : [batch]);
      steps.push(batch);
    }
    append(batch, row, values);
  }
  return steps;
}

export function quoted(name: string): string {
  return `"${name.replaceAll('"', '""')}"`;
}

function onConflict({ kind, table, columns, key }: Batch): string {
  if (kind === 'insert') return '';
  const updates = columns
    .filter(column => !key.includes(column))
    .map(quoted)
    .map(
      column =>
        `${column} = ${kind === 'add' ? `${quoted(table)}.${column} + ` : ''}excluded.${column}`,
    );
  const action =
    updates.length > 0 ? `update set ${updates.join()}` : 'nothing';
  return ` on conflict (${key.map(quoted).join()}) do ${action}`;
}

const statements = new Map<string, string>();

function statementFor(
  batch: Batch,
  count: number,
  database: DatabaseKind,
): string {
  const { kind, table, columns, key } = batch;
  const shape = `${kind} ${table} ${columns.join()} ${key.join()} ${count} ${database}`;
  let sql = statements.get(shape);
  if (!sql) {
    const numbered = database === 'postgres';
    // A failure undoes the whole transaction, so SQLite need keep no undo log for the statement.
    const verb = database === 'sqlite' ? 'insert or fail' : 'insert';
    let position = 0;
    const tuples = Array.from(
      { length: count },
      () =>
        `(${columns.map(() => (numbered ? `$${++position}` : '?')).join()})`,
    );
    sql = `${verb} into ${quoted(table)} (${columns.map(quoted).join()}) values ${tuples.join()}${onConflict(batch)}`;
    statements.set(shape, sql);
  }
  return sql;
}

const MOST_ROWS = 256;

/** Statements take a power of two of rows, so that a few prepared ones serve every count. */
export function statementsOf(batch: Batch, kind: DatabaseKind): Statement[] {
  const { rows } = batch;
  const parts: Statement[] = [];
  for (let start = 0; start < rows.length;) {
    const count = Math.min(
      MOST_ROWS,
      2 ** Math.floor(Math.log2(rows.length - start)),
    );
    const parameters: unknown[] = [];
    for (const values of rows.slice(start, start + count))
      parameters.push(...values);
    parts.push({
      sql: statementFor(batch, count, kind),
      parameters,
    });
    start += count;
  }
  return parts;
}

export function writeBatch(
  connection: Connection,
  batch: Batch,
): Promise<void> {
  return executeAll(connection, statementsOf(batch, connection.kind));
}
