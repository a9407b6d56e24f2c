import { mkdirSync } from 'node:fs';
import { join } from 'node:path';
import Database from 'better-sqlite3';

/** What the hub must still know after a power cut, as JSON text by key. */
export interface Store {
  /** In the order in which the keys were first written. */
  load(): Map<string, string>;
  /** All or nothing, and durable on return. `null` removes a key. */
  commit(changes: ReadonlyMap<string, string | null>): void;
  close(): void;
}

export function diskStore(folder: string): Store {
  mkdirSync(folder, { recursive: true, mode: 0o700 });
  const db = new Database(join(folder, 'hub.sqlite'), { timeout: 0 });
  try {
    // The exclusive lock keeps a second hub off the same relays.
    db.pragma('locking_mode = EXCLUSIVE');
    db.pragma('journal_mode = WAL');
    db.pragma('synchronous = FULL');
    db.pragma('secure_delete = ON');
    db.exec(
      'CREATE TABLE IF NOT EXISTS kept (key TEXT PRIMARY KEY, value TEXT NOT NULL)',
    );
  } catch (error) {
    db.close();
    throw (error as { code?: string }).code === 'SQLITE_BUSY'
      ? new Error(`Another hub is already running on ${folder}`)
      : error;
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
    close: () => db.close(),
  };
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
    close: () => undefined,
  };
}
