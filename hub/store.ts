import {
  accessSync,
  constants,
  existsSync,
  mkdirSync,
  renameSync,
  rmSync,
  statSync,
} from 'node:fs';
import { join } from 'node:path';
import Database from 'better-sqlite3';
import { memoryCopyStore, type CopyStore } from './copy/copyStore';
import { diskCopyStore } from './copy/diskCopyStore';
import { causeOf, noLog, type Log } from './log';

/** What the hub must still know after a power cut, as JSON text by key. */
export interface Store {
  /** What the last run stored could not be used, so `load` gives nothing. */
  readonly lost?: boolean;
  /** In the order in which the keys were first written. */
  load(): Map<string, string>;
  /** All or nothing, and durable on return. `null` removes a key. */
  commit(changes: ReadonlyMap<string, string | null>): void;
  /** Wipes the copies of removed values that earlier commits left on disk. */
  scrub(): void;
  close(): void;
  readonly copy: CopyStore;
}

type StateStore = Omit<Store, 'copy'>;

/** Whatever state the disk is in, this returns a store: the fire input must work without one. */
export function diskStore(folder: string, log: Log = noLog): Store {
  const state = diskState(folder, log);
  const copy = diskCopyStore(folder, log);
  return {
    ...state,
    get lost() {
      return state.lost;
    },
    copy,
    close() {
      copy.close();
      state.close();
    },
  };
}

function diskState(folder: string, log: Log): StateStore {
  const file = join(folder, 'hub.sqlite');
  const open = (): StateStore => {
    mkdirSync(folder, { recursive: true, mode: 0o700 });
    return sqliteStore(file);
  };
  try {
    return open();
  } catch (error) {
    if (codeOf(error) === 'SQLITE_BUSY')
      throw new Error(`Another hub is already running on ${folder}`, {
        cause: error,
      });
    log.warn(
      `Cannot use ${file}: ${causeOf(error)}. It is set aside as ${file}.damaged. Until the backend answers, only the fire input and the exits open`,
    );
    return replacement(() => {
      setAside(file);
      return open();
    });
  }
}

/** Outlives a hub that is stopped and started within one process. */
export function memoryStore(): Store {
  const kept = new Map<string, string>();
  return {
    load: () => new Map(kept),
    commit(changes) {
      for (const [key, value] of changes) {
        if (value === null) kept.delete(key);
        else kept.set(key, value);
      }
    },
    scrub: () => undefined,
    close: () => undefined,
    copy: memoryCopyStore(),
  };
}

/** Opens at its first commit, and at each later one until that works: the folder may be read-only too. */
function replacement(open: () => StateStore): StateStore {
  let store: StateStore | undefined;
  return {
    get lost() {
      return store === undefined;
    },
    load: () => store?.load() ?? new Map(),
    commit: changes => (store ??= open()).commit(changes),
    scrub: () => store?.scrub(),
    close: () => store?.close(),
  };
}

/** Only the latest damaged file is kept, since it may hold plates. */
function setAside(file: string): void {
  if (!existsSync(file)) return;
  rmSync(`${file}.damaged-wal`, { force: true });
  if (existsSync(`${file}-wal`))
    renameSync(`${file}-wal`, `${file}.damaged-wal`);
  renameSync(file, `${file}.damaged`);
}

function sqliteStore(file: string): StateStore {
  if (existsSync(file)) {
    accessSync(file, constants.W_OK);
    // SQLite would take an emptied file for a new database.
    if (statSync(file).size === 0) throw new Error('the file is empty');
  }
  const db = new Database(file, { timeout: 0 });
  try {
    // The exclusive lock keeps a second hub off the same relays.
    db.pragma('locking_mode = EXCLUSIVE');
    db.pragma('journal_mode = WAL');
    db.pragma('synchronous = FULL');
    db.pragma('secure_delete = ON');
    db.exec(
      'CREATE TABLE IF NOT EXISTS kept (key TEXT PRIMARY KEY, value TEXT NOT NULL)',
    );
    requireSound(db);
  } catch (error) {
    db.close();
    throw error;
  }
  const all = db
    .prepare<[], [string, string]>('SELECT key, value FROM kept ORDER BY rowid')
    .raw();
  const put = db.prepare(
    'INSERT INTO kept VALUES (?, ?) ON CONFLICT (key) DO UPDATE SET value = excluded.value',
  );
  const remove = db.prepare('DELETE FROM kept WHERE key = ?');
  return {
    load: () => new Map(all.all()),
    commit: db.transaction((changes: ReadonlyMap<string, string | null>) => {
      for (const [key, value] of changes) {
        if (value === null) remove.run(key);
        else put.run(key, value);
      }
    }),
    scrub: () => void db.pragma('wal_checkpoint(TRUNCATE)'),
    close: () => db.close(),
  };
}

function requireSound(db: Database.Database): void {
  const garbled = db.prepare('SELECT 1 FROM kept WHERE NOT json_valid(value)');
  if (db.pragma('quick_check', { simple: true }) !== 'ok' || garbled.get())
    throw new Error('the file is corrupt');
  // This fails on a read-only database, and needs no room on a full disk.
  db.exec('DELETE FROM kept WHERE 0');
}

function codeOf(error: unknown): string | undefined {
  return (error as { code?: string }).code;
}
