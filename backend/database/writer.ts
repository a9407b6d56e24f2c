import type { Logger } from 'pino';
import { batchesOf, statementsOf } from './batches';
import type { Change } from './change';
import {
  inTransaction,
  isOutage,
  kyselyOver,
  type Connection,
  type Driver,
} from './drivers/driver';
import type { Tables } from './tables';

export interface Writer {
  commit(changes: readonly Change[]): Promise<void>;
  /** Waits for the commits under way, and refuses any later one. */
  close(): Promise<void>;
}

interface Commit {
  changes: readonly Change[];
  resolve(): void;
  reject(error: unknown): void;
}

/** For a lone commit of up to this many, writing on the spot is quicker than the trip to a thread and back. */
const LIGHT_CHANGES = 16;
/** Only the thread keeps SQLite's log from growing, so it gets a commit at least this often. */
const MOST_LIGHT_IN_A_ROW = 400;

/** This many commits do not wait for the end of the tick, so that the disk works while the event loop does. */
const ENOUGH_COMMITS = 8;
/**
 * Beyond this size a group takes half of the commits under way, so that one half is answered while the other
 * is stored. A group costs PostgreSQL a round trip for each statement, so there it pays only later.
 */
const LARGE_GROUP = { sqlite: 16, postgres: 64 };

/** Commits that arrive together share a transaction, and so one wait for the disk. */
export function createWriter(
  driver: Connection & Pick<Driver, 'background'>,
  log: Logger,
): Writer {
  const background = driver.background ?? driver;
  const db = kyselyOver<Tables>(background.kind, background.execute);
  const queue: Commit[] = [];
  let writing: Promise<void> | undefined;
  let endOfTick: NodeJS.Immediate | undefined;
  let closed = false;
  let lastSize = 0;
  let lightLeft = MOST_LIGHT_IN_A_ROW;

  async function write(commits: Commit[]): Promise<void> {
    const changes = ([] as Change[]).concat(
      ...commits.map(commit => commit.changes),
    );
    const steps = batchesOf(changes);
    if (steps.length === 0) return;
    const isLight =
      commits.length === 1 &&
      lightLeft > 0 &&
      changes.length <= LIGHT_CHANGES &&
      steps.every(step => step.kind !== 'query');
    // A group means load, under which even the next lone commit must not block the event loop.
    if (commits.length > 1) lightLeft = 0;
    else lightLeft = isLight ? lightLeft - 1 : MOST_LIGHT_IN_A_ROW;
    await inTransaction(
      isLight ? driver : background,
      ...steps.map(step =>
        step.kind === 'query'
          ? () => step.run(db)
          : statementsOf(step, driver.kind),
      ),
    );
  }

  function finish(commit: Commit): void {
    for (const change of commit.changes) {
      if (change.kind !== 'afterwards') continue;
      try {
        change.run();
      } catch (error) {
        log.error({ err: error }, 'A step after a commit failed');
      }
    }
    commit.resolve();
  }

  /** A failed group is halved until the commit at fault stands alone. Returns the stored commits that are still to finish. */
  async function store(commits: Commit[]): Promise<Commit[]> {
    try {
      await write(commits);
      return commits;
    } catch (error) {
      if (commits.length === 1 || isOutage(error)) {
        commits.forEach(commit => commit.reject(error));
        return [];
      }
      const half = commits.length >> 1;
      (await store(commits.slice(0, half))).forEach(finish);
      return store(commits.slice(half));
    }
  }

  function writeGroup(): void {
    if (writing || queue.length === 0) return;
    const half = (queue.length + lastSize) >> 1;
    const group = queue.splice(0, Math.max(LARGE_GROUP[driver.kind], half));
    lastSize = group.length;
    writing = store(group).then(stored => {
      writing = undefined;
      // A lone commit may block the event loop, so it waits until the sockets have been read.
      if (queue.length > 1) writeGroup();
      else if (queue.length === 1) writeSoon();
      stored.forEach(finish);
    });
  }

  function writeSoon(): void {
    if (queue.length >= ENOUGH_COMMITS) return writeGroup();
    endOfTick ??= setImmediate(() => {
      endOfTick = undefined;
      writeGroup();
    });
  }

  return {
    commit: changes =>
      new Promise((resolve, reject) => {
        if (closed) throw new Error('The database is closed');
        queue.push({ changes, resolve, reject });
        writeSoon();
      }),
    async close() {
      while (writing || queue.length > 0) {
        writeGroup();
        await writing;
        // Whoever awaited those commits may follow them with another.
        await new Promise(resolve => setImmediate(resolve));
      }
      closed = true;
    },
  };
}
