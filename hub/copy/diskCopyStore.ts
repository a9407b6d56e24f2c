import { existsSync, renameSync, rmSync } from 'node:fs';
import { open, rm } from 'node:fs/promises';
import { join } from 'node:path';
import Database from 'better-sqlite3';
import { causeOf, type Log } from '../log';
import type { CopyStore, Row } from './copyStore';

interface CopyFile {
  db: Database.Database;
  get(key: string): string | undefined;
  write(rows: readonly Row[]): void;
}

async function flush(path: string): Promise<void> {
  const handle = await open(path, 'r');
  await handle.sync().finally(() => handle.close());
}

/** SQLite would wait for the disk on the thread that serves locks, so its own syncing is off and `flush` does it. */
function openFile(path: string, journal: 'WAL' | 'MEMORY'): CopyFile {
  const db = new Database(path, { timeout: 0 });
  try {
    db.exec(`
      PRAGMA locking_mode = EXCLUSIVE;
      PRAGMA synchronous = OFF;
      PRAGMA journal_mode = ${journal};
      PRAGMA wal_autocheckpoint = 0;
      PRAGMA secure_delete = ON;
      PRAGMA cache_size = -2000;
      CREATE TABLE IF NOT EXISTS records (key TEXT PRIMARY KEY, alias TEXT, text TEXT NOT NULL);
      CREATE INDEX IF NOT EXISTS aliases ON records (alias) WHERE alias IS NOT NULL`);
    const find = db
      .prepare<[string, string], string>(
        'SELECT text FROM records WHERE key = ? OR alias = ?',
      )
      .pluck();
    const put = db.prepare('INSERT OR REPLACE INTO records VALUES (?, ?, ?)');
    const remove = db.prepare('DELETE FROM records WHERE key = ?');
    return {
      db,
      get: key => find.get(key, key),
      write: db.transaction((rows: readonly Row[]) => {
        for (const { key, alias, text } of rows) {
          if (text === null) remove.run(key);
          else put.run(key, alias ?? null, text);
        }
      }),
    };
  } catch (error) {
    db.close();
    throw error;
  }
}

/** A file of its own, read record by record, so that a large copy costs no memory and is replaced by a rename. */
export function diskCopyStore(folder: string, log: Log): CopyStore {
  const path = join(folder, 'copy.sqlite');
  const draft = join(folder, 'copy.next.sqlite');
  let live: CopyFile | undefined;
  let next: CopyFile | undefined;
  const required = (file: CopyFile | undefined): CopyFile => {
    if (!file?.db.open) throw new Error('the file is not open');
    return file;
  };
  const giveUp = (error: unknown): undefined => {
    log.warn(`Cannot use ${path}: ${causeOf(error)}`);
    live?.db.close();
    live = undefined;
  };
  try {
    rmSync(draft, { force: true });
    if (existsSync(path)) live = openFile(path, 'WAL');
  } catch (error) {
    giveUp(error);
  }

  return {
    get(key) {
      try {
        return live?.get(key);
      } catch (error) {
        giveUp(error);
        throw error;
      }
    },
    async change(rows) {
      required(live).write(rows);
      await flush(`${path}-wal`);
      required(live).db.pragma('wal_checkpoint(PASSIVE)');
      await flush(path);
      required(live).db.pragma('wal_checkpoint(TRUNCATE)');
    },
    async begin() {
      next?.db.close();
      await rm(draft, { force: true });
      next = openFile(draft, 'MEMORY');
    },
    add: rows => required(next).write(rows),
    async finish() {
      await flush(draft);
      // While it is held open, the old file's blocks are freed by `close`, on another thread.
      const old = existsSync(path) ? await open(path, 'r') : undefined;
      try {
        required(next).db.close();
        live?.db.close();
        live = undefined;
        rmSync(`${path}-wal`, { force: true });
        renameSync(draft, path);
        live = openFile(path, 'WAL');
      } finally {
        await old?.close();
      }
      await flush(path);
      await flush(folder);
    },
    close() {
      live?.db.close();
      next?.db.close();
      live = undefined;
    },
  };
}
