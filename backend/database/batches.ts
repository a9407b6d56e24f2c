import { LRUCache } from 'lru-cache';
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
  byKey: Map<string, unknown[]>;
}

/** Whether the row has just the batch's columns. It builds nothing, as it runs for every row that is written. */
function fits({ kind, columns }: Batch, change: RowChange): boolean {
  const { row } = change;
  let count = 0;
  for (const name in row)
    if (row[name] !== undefined && name !== columns[count++]) return false;
  return count === columns.length && kind === change.kind;
}

/** Rows with one key are merged, since PostgreSQL refuses a statement that meets the same row twice. */
function append(batch: OpenBatch, row: Row): void {
  const { kind, columns, key } = batch;
  const values: unknown[] = [];
  for (const name in row) if (row[name] !== undefined) values.push(row[name]);
  if (kind === 'insert') return void batch.rows.push(values);
  let identity = '';
  for (const name of key) identity += `${row[name] as string}\0`;
  const earlier = batch.byKey.get(identity);
  if (!earlier) {
    batch.byKey.set(identity, values);
    return void batch.rows.push(values);
  }
  columns.forEach((column, index) => {
    const adds = kind === 'add' && !key.includes(column);
    earlier[index] = adds
      ? Number(earlier[index]) + Number(values[index])
      : values[index];
  });
}

/**
 * Gathers rows into batches, as PostgreSQL takes a round trip for each statement. No row moves across a
 * query or past another of its table, except additions, whose order makes no difference.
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
    const others = open.get(table) ?? [];
    let batch = others.find(each => fits(each, change));
    if (!batch) {
      const key = change.kind === 'insert' ? [] : change.key;
      const columns = Object.keys(row).filter(name => row[name] !== undefined);
      batch = { kind, table, columns, key, rows: [], byKey: new Map() };
      const commutes = kind === 'add' && others[0]?.kind === 'add';
      open.set(table, commutes ? [...others, batch] : [batch]);
      steps.push(batch);
    }
    append(batch, row);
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

function sqlOf(batch: Batch, count: number, database: DatabaseKind): string {
  const { table, columns } = batch;
  // A failure undoes the whole transaction, so SQLite need keep no undo log for the statement.
  const verb = database === 'sqlite' ? 'insert or fail' : 'insert';
  let position = 0;
  const placeholder = (): string =>
    database === 'sqlite' ? '?' : `$${++position}`;
  const tuples = Array.from(
    { length: count },
    () => `(${columns.map(placeholder).join()})`,
  );
  return `${verb} into ${quoted(table)} (${columns.map(quoted).join()}) values ${tuples.join()}${onConflict(batch)}`;
}

const MOST_ROWS = 256;
const sqlByShape = new LRUCache<string, string>({ max: 500 });

/** Statements take a power of two of rows, so that a few prepared ones serve every count. */
export function statementsOf(batch: Batch, kind: DatabaseKind): Statement[] {
  const { table, key, columns, rows } = batch;
  const shape = `${kind} ${batch.kind} ${table} ${key.join()} ${columns.join()}`;
  const parts: Statement[] = [];
  for (let start = 0; start < rows.length;) {
    const count = Math.min(
      MOST_ROWS,
      2 ** Math.floor(Math.log2(rows.length - start)),
    );
    const name = `${shape} ${count}`;
    const sql = sqlByShape.get(name) ?? sqlOf(batch, count, kind);
    sqlByShape.set(name, sql);
    const parameters = ([] as unknown[]).concat(
      ...rows.slice(start, start + count),
    );
    parts.push({ sql, parameters });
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
