import { setTimeout as sleep } from 'node:timers/promises';
import type { Kysely } from 'kysely';
import type { Logger } from 'pino';
import type { Config } from '../config';
import { messageOf, StartupError } from '../startupError';
import type { Change } from './change';
import {
  kyselyOver,
  type Connection,
  type DatabaseKind,
  type Driver,
  type Execute,
  type Upkeep,
} from './drivers/driver';
import type { Succession } from './drivers/postgres';
import { besideSqlite, openSqlite } from './drivers/sqlite';
import { appliedMigrations, migrate, MIGRATIONS, refuseNewer } from './migrate';
import type { Tables } from './tables';
import { createWriter } from './writer';

const CLOSE_ROUNDS = 100;
const CLOSE_ROUND_MS = 10;

export interface Database {
  kind: DatabaseKind;
  /** Short, indexed reads of committed rows. On SQLite they block the event loop. */
  read: Kysely<Tables>;
  /** Reads that may take long. They never hold up a barrier. */
  longRead: Kysely<Tables>;
  /** Commits all or nothing, durably and in call order, grouped with other commits of the same tick. */
  commit(changes: readonly Change[]): Promise<void>;
  /** Empties SQLite's write-ahead log, which still holds deleted rows. A long read can prevent it. */
  scrub(): Promise<void>;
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
  let driver: Driver | undefined;
  try {
    driver = openSqlite(dataDir);
    await prepare(driver);
    return driver;
  } catch (error) {
    await driver?.close();
    throw error instanceof StartupError
      ? error
      : new StartupError(
          `DATA_DIR: Cannot use ${dataDir}: ${messageOf(error)}`,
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
): Promise<Database> {
  const driver = await takeDatabase(location, succession, connection =>
    migrate(connection, MIGRATIONS, progress => log.info(progress)),
  );
  const writer = createWriter(driver, log);

  let reading = 0;
  const read: Execute = (sql, parameters) => {
    reading += 1;
    return driver.read(sql, parameters).finally(() => (reading -= 1));
  };

  return {
    kind: driver.kind,
    read: kyselyOver(driver.kind, read),
    longRead: kyselyOver(driver.kind, driver.longRead),
    commit: writer.commit,
    scrub: driver.scrub,
    async close() {
      // A hub's message goes from read to commit in several steps, which get a moment to finish.
      let round = 0;
      do await sleep(CLOSE_ROUND_MS);
      while ((reading > 0 || writer.busy()) && ++round < CLOSE_ROUNDS);
      await writer.close();
      await driver.close();
    },
  };
}
