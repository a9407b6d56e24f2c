import {
  type CompiledQuery,
  DummyDriver,
  Kysely,
  PostgresAdapter,
  PostgresIntrospector,
  PostgresQueryCompiler,
  SqliteAdapter,
  SqliteIntrospector,
  SqliteQueryCompiler,
  type QueryResult,
} from 'kysely';

export type DatabaseKind = 'sqlite' | 'postgres';

export type Execute = (
  sql: string,
  parameters?: readonly unknown[],
) => Promise<QueryResult<unknown>>;

export interface Statement {
  sql: string;
  parameters?: readonly unknown[];
}

export interface Connection {
  kind: DatabaseKind;
  execute: Execute;
  /** Several statements in one trip, stopping at the first that fails. */
  executeAll?(statements: readonly Statement[]): Promise<unknown>;
  close(): Promise<void>;
}

/** What differs between the two databases. `execute` writes. */
export interface Driver extends Connection {
  /** A second way to write, off the event loop, where `execute` would block it. */
  background?: Connection;
  read: Execute;
  longRead: Execute;
  checkpoint(): Promise<void>;
  scrub(): Promise<void>;
}

export const SCAN_PAGE_ROWS = 1000;

/** At least one row. Arrays, as objects take twice as long to build. */
export interface ScanPage {
  columns: string[];
  rows: unknown[][];
}

/** A connection that leaves a running backend undisturbed. */
export interface Upkeep extends Connection {
  /** From here on every read sees the same moment. */
  beginSnapshot(): Promise<unknown>;
  /** The rows of a query, in bounded memory. */
  scan(sql: string): Iterable<ScanPage> | AsyncIterable<ScanPage>;
}

const DIALECTS = {
  sqlite: [SqliteAdapter, SqliteQueryCompiler, SqliteIntrospector],
  postgres: [PostgresAdapter, PostgresQueryCompiler, PostgresIntrospector],
} as const;

function unsupported(): never {
  throw new Error('Write through db.commit, and read long lists page by page');
}

/** Kysely as a query builder only: connections and transactions stay with their owner. */
export function kyselyOver<Schema>(
  kind: DatabaseKind,
  execute: Execute,
): Kysely<Schema> {
  const [Adapter, Compiler, Introspector] = DIALECTS[kind];
  const connection = {
    executeQuery: ({ sql, parameters }: CompiledQuery) =>
      execute(sql, parameters),
    streamQuery: unsupported,
  };
  const driver = Object.assign(new DummyDriver(), {
    acquireConnection: async () => connection,
    beginTransaction: unsupported,
  });
  return new Kysely({
    dialect: {
      createAdapter: () => new Adapter(),
      createQueryCompiler: () => new Compiler(),
      createIntrospector: db => new Introspector(db),
      createDriver: () => driver,
    },
  });
}

export async function executeAll(
  connection: Connection,
  statements: readonly Statement[],
): Promise<void> {
  if (connection.executeAll) await connection.executeAll(statements);
  else
    for (const { sql, parameters } of statements)
      await connection.execute(sql, parameters);
}

/** Neighbouring statements travel together, so a transaction of nothing else takes one trip. */
export async function inTransaction(
  connection: Connection,
  ...steps: (readonly Statement[] | (() => Promise<unknown>))[]
): Promise<void> {
  // Only a transaction that asks for SQLite's write lock at its start may wait for it.
  const waiting: Statement[] = [
    { sql: connection.kind === 'sqlite' ? 'begin immediate' : 'begin' },
  ];
  try {
    for (const step of steps) {
      if (typeof step === 'function') {
        await executeAll(connection, waiting.splice(0));
        await step();
      } else {
        waiting.push(...step);
      }
    }
    await executeAll(connection, [...waiting, { sql: 'commit' }]);
  } catch (error) {
    // A full disk or a lost connection has ended the transaction already.
    await connection.execute('rollback').catch(() => {});
    throw error;
  }
}

/** Whether the storage failed, and not the statement: a full or broken disk, or a lost server. */
export function isOutage(error: unknown): boolean {
  const code = (error as { code?: unknown } | null)?.code;
  return (
    typeof code === 'string' &&
    /^(SQLITE_(FULL|IOERR|CANTOPEN|READONLY)|(08|53|58)\w{3}$|57P|ECONN)/.test(
      code,
    )
  );
}

/** The tables that hold data. Triggers derive `plateEndings`, so a back-up must not bring it. */
export async function tableNames({
  kind,
  execute,
}: Connection): Promise<string[]> {
  const { rows } = await execute(
    kind === 'sqlite'
      ? "select name from sqlite_schema where type = 'table' and name not like 'sqlite%'"
      : 'select tablename as name from pg_tables where schemaname = current_schema()',
  );
  return (rows as { name: string }[])
    .map(row => row.name)
    .filter(name => name !== 'plateEndings')
    .sort();
}
