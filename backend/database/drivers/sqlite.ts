import { closeSync, existsSync, openSync } from 'node:fs';
import path from 'node:path';
import Sqlite from 'better-sqlite3';
import { LRUCache } from 'lru-cache';
import { makePrivateFolder, OWNER_ONLY } from '../../files';
import { StartupError } from '../../startupError';
import {
  SCAN_PAGE_ROWS,
  type Connection,
  type Driver,
  type Upkeep,
} from './driver';
import { createThread } from './sqliteThread';

/** When the log holds this many pages, the commit that filled it copies them into the database. */
const LOG_PAGES = 4000;
const WRITER_PRAGMAS = [
  'journal_mode = WAL',
  'synchronous = FULL',
  `journal_size_limit = ${64 * 1024 * 1024}`,
  // Erased personal data must not linger in free pages.
  'secure_delete = ON',
];
const WRITER_THREAD_PRAGMAS = [
  ...WRITER_PRAGMAS,
  `wal_autocheckpoint = ${LOG_PAGES}`,
  // A statement of many rows keeps an undo log, which would otherwise spill into a new file each time.
  'temp_store = MEMORY',
];
/** The timeout is short because commits wait while this thread waits to empty the log. */
const READER_THREAD_PRAGMAS = ['query_only = ON', 'busy_timeout = 20'];
/** A reader or a commit can keep a checkpoint from reaching the end of the log. */
const CHECKPOINT_TRIES = 10;

export function sqliteFile(dataDir: string): string {
  return path.join(dataDir, 'barrier-access.sqlite');
}

/** SQLite gives its journal files the mode of the database. */
function createPrivately(file: string): string {
  // Closing any descriptor of a file drops this process's locks on it, so an existing one is left alone.
  if (!existsSync(file)) closeSync(openSync(file, 'a', OWNER_ONLY));
  return file;
}

function connectionTo(database: Sqlite.Database): Connection {
  const prepared = new LRUCache<string, Sqlite.Statement>({
    max: 500,
    memoMethod: sql => database.prepare(sql),
  });
  return {
    kind: 'sqlite',
    async execute(sql, parameters = []) {
      const statement = prepared.memo(sql);
      if (statement.reader) return { rows: statement.all(parameters) };
      const { changes } = statement.run(parameters);
      return { rows: [], numAffectedRows: BigInt(changes) };
    },
    close: async () => void database.close(),
  };
}

export function besideSqlite(dataDir: string): Upkeep {
  const file = sqliteFile(dataDir);
  if (!existsSync(file))
    throw new StartupError(`DATA_DIR: There is no database at ${file}`);
  const database = new Sqlite(file);
  database.pragma('synchronous = FULL');
  const connection = connectionTo(database);
  return {
    ...connection,
    beginSnapshot: () => connection.execute('begin'),
    *scan(sql) {
      const statement = database.prepare<[], unknown[]>(sql).raw();
      const columns = statement.columns().map(column => column.name);
      const rows: unknown[][] = [];
      for (const row of statement.iterate()) {
        if (rows.push(row) === SCAN_PAGE_ROWS)
          yield { columns, rows: rows.splice(0) };
      }
      if (rows.length > 0) yield { columns, rows };
    },
  };
}

/** The operating system releases this lock when the process ends, however it ends. */
export function lockFolder(dataDir: string): Sqlite.Database {
  const lock = new Sqlite(createPrivately(path.join(dataDir, 'backend.lock')), {
    timeout: 0,
  });
  try {
    lock.pragma('journal_mode = MEMORY');
    return lock.exec('begin exclusive');
  } catch (error) {
    lock.close();
    if (error instanceof Sqlite.SqliteError && error.code === 'SQLITE_BUSY') {
      throw new StartupError(
        `DATA_DIR: Another backend is running on ${dataDir}`,
      );
    }
    throw error;
  }
}

async function checkpointOn(
  { execute }: Connection,
  mode: 'noop' | 'passive' | 'truncate',
): Promise<{ busy: number; log: number; checkpointed: number }> {
  const { rows } = await execute(`pragma wal_checkpoint(${mode})`);
  return rows[0] as { busy: number; log: number; checkpointed: number };
}

export async function openSqlite(
  dataDir: string,
  prepare: (connection: Connection) => Promise<void>,
): Promise<Driver> {
  makePrivateFolder(dataDir);
  const lock = lockFolder(dataDir);
  const file = createPrivately(sqliteFile(dataDir));
  const writer = connectionTo(new Sqlite(file));
  try {
    for (const pragma of WRITER_PRAGMAS)
      await writer.execute(`pragma ${pragma}`);
    await prepare(writer);
    // From here on only the writer thread copies the log into the database, which would block the event loop.
    await writer.execute('pragma wal_autocheckpoint = 0');
  } catch (error) {
    await writer.close();
    lock.close();
    throw error;
  }

  const reader = connectionTo(new Sqlite(file, { readonly: true }));
  const readerThread = createThread(file, READER_THREAD_PRAGMAS);
  const writerThread = createThread(file, WRITER_THREAD_PRAGMAS);
  // Starts the thread, so that the first lock need not wait for it. A failure shows again at that commit.
  writerThread.execute('select 1').catch(() => {});

  return {
    kind: 'sqlite',
    execute: writer.execute,
    background: writerThread,
    read: reader.execute,
    longRead: readerThread.execute,
    async checkpoint() {
      for (let tries = 0; tries < CHECKPOINT_TRIES; tries += 1) {
        const { log, checkpointed } = await checkpointOn(reader, 'noop');
        if (log < LOG_PAGES / 2 || checkpointed === log) return;
        await checkpointOn(readerThread, 'passive');
      }
    },
    async scrub() {
      for (let tries = 0; tries < CHECKPOINT_TRIES; tries += 1) {
        // Truncating holds up commits, so the copying is done first.
        await checkpointOn(readerThread, 'passive');
        if (!(await checkpointOn(readerThread, 'truncate')).busy) return;
      }
    },
    async close() {
      await Promise.all([readerThread.close(), writerThread.close()]);
      await reader.close();
      await writer.close();
      lock.close();
    },
  };
}
