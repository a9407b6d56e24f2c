import { randomUUID } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { setImmediate } from 'node:timers/promises';
import fc from 'fast-check';
import { sql, type Kysely } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';
import { parseConfig } from '../../../backend/config';
import { openDatabase, takeDatabase } from '../../../backend/database';
import {
  add,
  afterwards,
  insert,
  put,
  query,
  type Change,
} from '../../../backend/database/change';
import { tableNames } from '../../../backend/database/drivers/driver';
import { sqliteFile } from '../../../backend/database/drivers/sqlite';
import {
  appliedMigrations,
  migrate,
  MIGRATIONS,
} from '../../../backend/database/migrate';
import { createLog } from '../../../backend/log';
import { emptyStorage } from '../../support/storage';

const log = createLog('silent');

async function emptyConfig(serverUrl?: string) {
  const storage = await emptyStorage(serverUrl);
  onTestFinished(storage.remove);
  return parseConfig(storage.env);
}

async function withTallies() {
  const db = await openDatabase(await emptyConfig(), log);
  onTestFinished(db.close);
  await db.commit([
    query(writer =>
      sql`create table tallies (id text primary key, n bigint not null)`.execute(
        writer,
      ),
    ),
  ]);
  const all = async (from = db.read) =>
    (
      await sql<{
        id: string;
        n: number;
      }>`select * from tallies order by id`.execute(from)
    ).rows;
  return { db, all };
}

const tally = (kind: string, id: string, n: number) =>
  ({
    kind,
    table: 'tallies',
    key: ['id'],
    row: { id, n },
  }) as unknown as Change;
const doubleAll = query(db => sql`update tallies set n = n * 2`.execute(db));

test('commits that share a transaction end as they would have one by one', async () => {
  const { db, all } = await withTallies();
  const step = fc.record({
    kind: fc.constantFrom('insert', 'put', 'add', 'double'),
    id: fc.constantFrom(...'abcdef'),
    n: fc.nat(9),
  });

  await fc.assert(
    fc.asyncProperty(
      fc.array(fc.array(step, { maxLength: 4 }), { maxLength: 12 }),
      async commits => {
        let model = new Map<string, number>();
        const expected = commits.map(steps => {
          const next = new Map(model);
          for (const { kind, id, n } of steps) {
            if (kind === 'insert' && next.has(id)) return 'rejected';
            if (kind === 'double')
              next.forEach((value, key) => next.set(key, value * 2));
            else next.set(id, kind === 'add' ? (next.get(id) ?? 0) + n : n);
          }
          model = next;
          return 'fulfilled';
        });

        await db.commit([
          query(writer => sql`delete from tallies`.execute(writer)),
        ]);
        const told: number[] = [];
        const outcomes = await Promise.allSettled(
          commits.map((steps, index) =>
            db.commit([
              ...steps.map(({ kind, id, n }) =>
                kind === 'double' ? doubleAll : tally(kind, id, n),
              ),
              afterwards(() => told.push(index)),
            ]),
          ),
        );

        expect(outcomes.map(outcome => outcome.status)).toEqual(expected);
        expect(told).toEqual(
          expected.flatMap((status, index) =>
            status === 'fulfilled' ? [index] : [],
          ),
        );
        expect(new Map((await all()).map(row => [row.id, row.n]))).toEqual(
          model,
        );
      },
    ),
    { seed: 9, numRuns: 80 },
  );
});

test('additions to different columns share statements, but none passes a replacement', async () => {
  const { db } = await withTallies();
  const key = ['scope', 'at'] as const;
  const row = { scope: 'site', at: 0 };
  await db.commit([
    add('counts', key, { ...row, granted: 1 }),
    add('counts', key, { ...row, denied: 2 }),
    add('counts', key, { ...row, granted: 4 }),
    put('counts', key, { ...row, denied: 8 }),
    add('counts', key, { ...row, denied: 16 }),
  ]);
  expect(
    await db.read.selectFrom('counts').selectAll().execute(),
  ).toMatchObject([{ granted: 5, denied: 24, faults: 0 }]);
});

test('commits that arrive while others are being written end in the order of their calls', async () => {
  const { db, all } = await withTallies();
  const told: number[] = [];
  const commits = [];
  for (let n = 0; n < 300; n += 1) {
    const step = tally(n % 50 === 49 ? 'insert' : 'put', 'a', n);
    commits.push(
      db.commit([step, afterwards(() => told.push(n))]).then(
        () => [n],
        () => [],
      ),
    );
    if (n % 3 === 2) await setImmediate();
  }
  expect((await Promise.all(commits)).flat()).toEqual(told);
  expect(told).toEqual([...Array(300).keys()].filter(n => n % 50 !== 49));
  expect(await all()).toEqual([{ id: 'a', n: 298 }]);
});

test('two callers that commit in turns let the event loop run between their commits', async () => {
  const { db } = await withTallies();
  let [commits, mostInOneTurn, running] = [0, 0, true];
  const keepCommitting = async (id: string) => {
    for (let n = 0; n < 20; n += 1)
      await db.commit([tally('put', id, n), afterwards(() => (commits += 1))]);
  };
  const watching = (async () => {
    while (running) {
      commits = 0;
      await setImmediate();
      mostInOneTurn = Math.max(mostInOneTurn, commits);
    }
  })();

  // The second starts while a commit of the first is being written, so they are out of step.
  let second;
  await db.commit([query(async () => void (second = keepCommitting('b')))]);
  await Promise.all([keepCommitting('a'), second]);
  running = false;
  await watching;
  expect(mostInOneTurn).toBeLessThan(20);
});

test('one bad commit among a thousand fails alone', async () => {
  const { db, all } = await withTallies();
  const commits = Array.from({ length: 1000 }, (_, n) =>
    db.commit([tally('insert', n === 700 ? '5' : String(n), n)]),
  );
  const outcomes = await Promise.allSettled(commits);
  expect(
    outcomes.flatMap((outcome, n) =>
      outcome.status === 'rejected' ? [n] : [],
    ),
  ).toEqual([700]);
  expect(await all()).toHaveLength(999);
});

test('a reader never sees a commit that is still under way', async () => {
  const { db, all } = await withTallies();
  let seen;
  await db.commit([
    tally('insert', 'a', 1),
    query(async () => (seen = [await all(), await all(db.longRead)])),
  ]);
  expect(seen).toEqual([[], []]);
  expect(await all(db.longRead)).toEqual([{ id: 'a', n: 1 }]);
});

test('a fault after the commit undoes nothing and stops no later step', async () => {
  const { db, all } = await withTallies();
  let ran = false;
  await db.commit([
    tally('insert', 'a', Date.UTC(2027, 0)),
    afterwards(() => JSON.parse('{')),
    afterwards(() => (ran = true)),
  ]);
  expect([ran, await all()]).toEqual([
    true,
    [{ id: 'a', n: Date.UTC(2027, 0) }],
  ]);
});

test('a long read holds up no commit, and a failed one no later read', async () => {
  const { db, all } = await withTallies();
  await expect(sql`select * from nothing`.execute(db.longRead)).rejects.toThrow(
    /nothing/,
  );
  const slow =
    sql`with recursive c(n) as (select 1 union all select n + 1 from c where n < 2000000) select count(*) as n from c`.execute(
      db.longRead,
    );
  const first = await Promise.race([
    slow.then(() => 'read'),
    db.commit([tally('insert', randomUUID(), 1)]).then(() => 'commit'),
  ]);
  expect(first).toBe('commit');
  expect((await slow).rows).toEqual([{ n: 2_000_000 }]);
  expect(await all(db.longRead)).toHaveLength(1);
});

test('a migration that fails half way leaves the database as it was', async () => {
  const driver = await takeDatabase(await emptyConfig(), {}, migrate);
  onTestFinished(driver.close);
  const before = await tableNames(driver);
  async function up(db: Kysely<unknown>) {
    await db.schema.createTable('half').addColumn('id', 'text').execute();
    throw new Error('power cut');
  }
  await expect(
    migrate(driver, { ...MIGRATIONS, '9999-half': { up } }),
  ).rejects.toThrow('power cut');
  expect(await tableNames(driver)).toEqual(before);
  expect(await appliedMigrations(driver)).toEqual(Object.keys(MIGRATIONS));
});

test('a database from a newer release is refused', async () => {
  const config = await emptyConfig();
  const driver = await takeDatabase(config, {}, connection =>
    migrate(connection, {
      ...MIGRATIONS,
      '9999-future': { up: async () => {} },
    }),
  );
  await driver.close();
  await expect(openDatabase(config, log)).rejects.toThrow(
    /newer release.*9999-future/,
  );
});

test('after giving way, a waiting commit is stored without the next one', async () => {
  const db = await openDatabase(await emptyConfig(), log);
  onTestFinished(db.close);
  const order: string[] = [];
  void db.commit([
    insert('sessions', { tokenHash: 'lock', userId: '', usedAt: 0 }),
    afterwards(() => order.push('lock stored')),
  ]);
  await db.giveWay();
  await db.commit([query(async () => order.push('portion begun'))]);
  expect(order).toEqual(['lock stored', 'portion begun']);
});

test('giving way copies a long log into the database, and leaves a short one', async () => {
  const config = await emptyConfig('');
  const db = await openDatabase(config, log);
  onTestFinished(db.close);
  const copied = async (tokenHash: string, bytes: number) => {
    const userId = 'x'.repeat(bytes);
    await db.commit([insert('sessions', { tokenHash, userId, usedAt: 0 })]);
    await db.giveWay();
    return readFileSync(sqliteFile(config.dataDir)).includes(tokenHash);
  };

  expect(await copied('short-log', 10)).toBe(false);
  expect(await copied('long-log', 9_000_000)).toBe(true);
});

test('after a scrub no file in the data folder holds a deleted row', async () => {
  const config = await emptyConfig('');
  const db = await openDatabase(config, log);
  onTestFinished(db.close);
  const holders = () =>
    readdirSync(config.dataDir).filter(name =>
      readFileSync(path.join(config.dataDir, name)).includes('B-XY-123'),
    );

  await db.commit([
    insert('sessions', { tokenHash: 'B-XY-123', userId: '', usedAt: 0 }),
  ]);
  await db.commit([query(writer => writer.deleteFrom('sessions').execute())]);
  expect(holders()).toEqual(['barrier-access.sqlite-wal']);
  await db.scrub();
  expect(holders()).toEqual([]);
});
