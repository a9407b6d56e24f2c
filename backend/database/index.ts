import { existsSync, statSync } from 'node:fs';
import type { Kysely } from 'kysely';
import type { Logger } from 'pino';
import type { Config } from '../config';
import { messageOf, StartupError } from '../startupError';
import { refuseIfUsed } from '../upkeep/usedFolder';
import type { Change } from './change';
import {
  kyselyOver,
  type Connection,
  type DatabaseKind,
  type Driver,
  type Upkeep,
} from './drivers/driver';
import type { Succession } from './drivers/postgres';
import { besideSqlite, openSqlite, sqliteFile } from './drivers/sqlite';
import { appliedMigrations, migrate, MIGRATIONS, refuseNewer } from './migrate';
import type { Tables } from './tables';
import { createWriter } from './writer';

export interface Database {
  kind: DatabaseKind;
  /** Short, indexed reads of committed rows. On SQLite they block the event loop. */
  read: Kysely<Tables>;
  /** Reads that may take long. They never hold up a barrier. */
  longRead: Kysely<Tables>;
  /** Commits all or nothing, durably and in call order, grouped with other commits of the same tick. */
  commit(changes: readonly Change[]): Promise<void>;
  /**
   * A long job awaits this between its commits, so that a lock waits for one of them at most. Waiting commits
   * go first, and SQLite's write-ahead log is copied into the database before it is full and a commit has to.
   */
  giveWay(): Promise<void>;
  /** Empties SQLite's write-ahead log, which still holds deleted rows. A back-up under way can prevent it. */
  scrub(): Promise<void>;
  /** Waits for the commits already asked for. Whoever may still ask for one must be stopped first. */
  close(): Promise<void>;
}

const postgres = (): Promise<typeof import('./drivers/postgres')> =>
  import('./drivers/postgres');

type Location = Pick<Config, 'dataDir' | 'databaseUrl'>;

/** Takes the database for this process alone, and runs `prepare` before anything else can use it. */
export async function takeDatabase(
  { dataDir, databaseUrl }: Location,
  succession: Succession,
  prepare: (connection: Connection) => Promise<void>,
): Promise<Driver> {
  if (databaseUrl)
    return (await postgres()).openPostgres(databaseUrl, succession, prepare);
  try {
    return await openSqlite(dataDir, prepare);
  } catch (error) {
    throw error instanceof StartupError
      ? error
      : new StartupError(
          `DATA_DIR: Cannot use ${sqliteFile(dataDir)}: ${messageOf(error)}`,
        );
  }
}

export async function connectBeside({
  dataDir,
  databaseUrl,
}: Location): Promise<Upkeep> {
  const connection = databaseUrl
    ? await (await postgres()).besidePostgres(databaseUrl)
    : besideSqlite(dataDir);
  try {
    const applied = await appliedMigrations(connection);
    if (applied.length === 0)
      throw new StartupError(
        'The database is empty. Check DATA_DIR and DATABASE_URL',
      );
    refuseNewer(applied);
    return connection;
  } catch (error) {
    await connection.close();
    throw error;
  }
}

export async function openDatabase(
  location: Location,
  log: Logger,
  succession: Succession = {},
  tell?: (progress: string) => void,
): Promise<Database> {
  const { dataDir, databaseUrl } = location;
  const name = databaseUrl ? 'The PostgreSQL database' : sqliteFile(dataDir);
  // Before SQLite opens the file, since it would delete the write-ahead log of one that is missing.
  if (!databaseUrl && (!existsSync(name) || statSync(name).size === 0))
    refuseIfUsed(dataDir, name);
  const driver = await takeDatabase(location, succession, async connection => {
    if ((await appliedMigrations(connection)).length === 0)
      refuseIfUsed(dataDir, name);
    await migrate(connection, MIGRATIONS, tell);
  });
  const writer = createWriter(driver, log);

  return {
    kind: driver.kind,
    read: kyselyOver(driver.kind, driver.read),
    longRead: kyselyOver(driver.kind, driver.longRead),
    commit: writer.commit,
    async giveWay() {
      await driver.checkpoint();
      await writer.commit([]);
    },
    scrub: driver.scrub,
    async close() {
      await writer.close();
      await driver.close();
    },
  };
}
