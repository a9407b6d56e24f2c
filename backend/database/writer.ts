import { setImmediate } from 'node:timers/promises';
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
const MOST_LIGHT_IN_A_ROW = 100;

/** Commits that arrive together share a transaction, and so one wait for the disk. */
export function createWriter(
  driver: Connection & Pick<Driver, 'background'>,
  log: Logger,
): Writer {
  const background = driver.background ?? driver;
  const db = kyselyOver<Tables>(background.kind, background.execute);
  const queue: Commit[] = [];
  let draining: Promise<void> | undefined;
  let closed = false;
  let lightInARow = 0;

  async function write(commits: Commit[]): Promise<void> {
    const changes = commits.flatMap(commit => commit.changes);
    const steps = batchesOf(changes);
    if (steps.length === 0) return;
    const isLight =
      commits.length === 1 &&
      lightInARow < MOST_LIGHT_IN_A_ROW &&
      changes.length <= LIGHT_CHANGES &&
      steps.every(step => step.kind !== 'query');
    lightInARow = isLight ? lightInARow + 1 : 0;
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

  /** A failed group is halved until the commit at fault stands alone. */
  async function store(commits: Commit[]): Promise<void> {
    try {
      await write(commits);
    } catch (error) {
      if (commits.length === 1 || isOutage(error))
        return commits.forEach(commit => commit.reject(error));
      const half = commits.length >> 1;
      await store(commits.slice(0, half));
      return store(commits.slice(half));
    }
    commits.forEach(finish);
  }

  async function drain(): Promise<void> {
    do {
      await setImmediate();
      await store(queue.splice(0));
    } while (queue.length > 0);
    draining = undefined;
  }

  return {
    commit: changes =>
      new Promise((resolve, reject) => {
        if (closed) throw new Error('The database is closed');
        queue.push({ changes, resolve, reject });
        draining ??= drain();
      }),
    async close() {
      while (draining) await draining;
      closed = true;
    },
  };
}
