import { setTimeout as sleep } from 'node:timers/promises';
import type { QueryResult } from 'kysely';
import pg from 'pg';
import { SECOND } from '../../../domain/time';
import { oneAtATime } from '../../services/oneAtATime';
import { messageOf, StartupError } from '../../startupError';
import {
  SCAN_PAGE_ROWS,
  type Connection,
  type Driver,
  type Execute,
  type Upkeep,
} from './driver';

/** Advisory locks belong to one database, so any fixed number will do. */
const ACTIVE_BACKEND_LOCK = 0x42414321;
const STANDBY_POLL_MS = SECOND / 2;
const HEARTBEAT_MS = SECOND;
/** An unanswered backend stands down well before PostgreSQL gives its lock to the standby. */
const MISSED_HEARTBEATS = 8;
const LOCK_EXPIRES = '12s';
const PREPARED_STATEMENTS = 200;
/** Reads are index walks of a few milliseconds, which compiling, helper processes or a table scan only delay. */
const READ_SETTINGS =
  '-c jit=off -c max_parallel_workers_per_gather=0 -c random_page_cost=1.1';

export interface Succession {
  /** Called once if another backend is active. Throw to give up, or return to wait for its end. */
  onStandby?(connection: Connection): void | Promise<void>;
  /** Another backend may soon be active: this one must stop at once. */
  onLost?(error: Error): void;
}

function clientOptions(connectionString: string): pg.ClientConfig {
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.INT8, Number);
  types.setTypeParser(pg.types.builtins.NUMERIC, Number);
  return {
    connectionString,
    types,
    connectionTimeoutMillis: 10 * SECOND,
    application_name: 'barrier-access',
  };
}

function resultOf({ rows, rowCount }: pg.QueryResult): QueryResult<unknown> {
  return { rows, numAffectedRows: BigInt(rowCount ?? 0) };
}

async function connectPostgres(
  url: string,
  onError: (error: Error) => void = () => {},
): Promise<Connection> {
  let client: pg.Client;
  try {
    client = new pg.Client(clientOptions(url)).on('error', onError);
    await client.connect();
  } catch (error) {
    const reason = messageOf(error);
    const advice = /SSL|certificate/.test(reason)
      ? '. Add sslrootcert=<file> to the URL for a private CA, or sslmode=disable to go without TLS'
      : '';
    throw new StartupError(
      `DATABASE_URL: Cannot connect to PostgreSQL: ${reason}${advice}`,
    );
  }

  const names = new Map<string, string>();
  function nameOf(sql: string): string | undefined {
    // Only inserts: a query's best plan may depend on its values.
    if (
      names.size < PREPARED_STATEMENTS &&
      sql.startsWith('insert') &&
      !names.has(sql)
    )
      names.set(sql, `s${names.size}`);
    return names.get(sql);
  }

  // A client takes one statement at a time, and heartbeats share it with commits.
  const inTurn = oneAtATime();
  return {
    kind: 'postgres',
    execute: (text, parameters = []) =>
      inTurn(() =>
        client.query({ text, name: nameOf(text), values: [...parameters] }),
      ).then(resultOf),
    close: () => client.end(),
  };
}

export async function besidePostgres(url: string): Promise<Upkeep> {
  const connection = await connectPostgres(url);
  const { execute } = connection;
  return {
    ...connection,
    beginSnapshot: () =>
      execute('begin isolation level repeatable read, read only'),
    async *scan(sql) {
      await execute(`declare scan no scroll cursor for ${sql}`);
      for (;;) {
        const { rows } = await execute(`fetch ${SCAN_PAGE_ROWS} from scan`);
        const [first] = rows;
        if (!first) break;
        yield {
          columns: Object.keys(first),
          rows: (rows as object[]).map(Object.values),
        };
      }
      await execute('close scan');
    },
  };
}

async function becomeActive(
  connection: Connection,
  { onStandby }: Succession,
): Promise<void> {
  const { execute } = connection;
  const tryLock = async (): Promise<boolean> => {
    const { rows } = await execute(
      `select 1 where pg_try_advisory_lock(${ACTIVE_BACKEND_LOCK})`,
    );
    return rows.length > 0;
  };
  // A backend that hangs or loses its network closes no socket: these end its session, and with it the lock.
  await execute(`set idle_session_timeout = '${LOCK_EXPIRES}'`);
  await execute(`set idle_in_transaction_session_timeout = '${LOCK_EXPIRES}'`);
  if (await tryLock()) return;
  await onStandby?.(connection);
  while (!(await tryLock())) await sleep(STANDBY_POLL_MS);
}

/** The session that holds the lock is the one that writes, so a deposed backend cannot commit. */
export async function openPostgres(
  url: string,
  succession: Succession,
  prepare: (connection: Connection) => Promise<void>,
): Promise<Driver> {
  let heartbeat: NodeJS.Timeout | undefined;
  function standDown(): void {
    clearInterval(heartbeat);
    heartbeat = undefined;
  }
  function lose(error: Error): void {
    if (!heartbeat) return;
    standDown();
    succession.onLost?.(error);
    void writer.close();
  }

  const writer = await connectPostgres(url, lose);
  try {
    await becomeActive(writer, succession);
    await prepare(writer);
    // A slow statement fails by itself before it can be mistaken for a lost server.
    await writer.execute("set statement_timeout = '6s'");
  } catch (error) {
    await writer.close();
    throw error instanceof StartupError
      ? error
      : new StartupError(`DATABASE_URL: ${messageOf(error)}`);
  }

  let missed = 0;
  const answered = (): void => void (missed = 0);
  heartbeat = setInterval(() => {
    if (++missed > MISSED_HEARTBEATS)
      lose(new Error('PostgreSQL does not answer'));
    else if (missed === 1) writer.execute('select 1').then(answered, answered);
  }, HEARTBEAT_MS);

  // Two pools, so that long reads cannot take every connection from short ones.
  const [short, long] = [4, 2].map(max =>
    new pg.Pool({
      ...clientOptions(url),
      options: READ_SETTINGS,
      max,
      connectionTimeoutMillis: 0,
    }).on('error', () => {}),
  ) as [pg.Pool, pg.Pool];
  const over =
    (pool: pg.Pool): Execute =>
    async (sql, parameters = []) =>
      resultOf(await pool.query(sql, [...parameters]));

  return {
    kind: 'postgres',
    execute: writer.execute,
    read: over(short),
    longRead: over(long),
    checkpoint: async () => {},
    scrub: async () => {},
    async close() {
      standDown();
      await Promise.all([short.end(), long.end(), writer.close()]);
    },
  };
}
