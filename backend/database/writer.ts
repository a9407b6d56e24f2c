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
  busy(): boolean;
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
/** A group of this size leaves before its tick ends, so that the disk works while the rest is handled. */
const ENOUGH_COMMITS = 8;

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
  let stopGathering = (): void => {};

  async function write(commits: Commit[], alone: boolean): Promise<void> {
    const changes: Change[] = [];
    for (const commit of commits)
      for (const change of commit.changes) changes.push(change);
    const steps = batchesOf(changes);
    if (steps.length === 0) return;
    const isLight =
      alone &&
      changes.length <= LIGHT_CHANGES &&
      steps.every(step => step.kind !== 'query');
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

  /** Returns those left to finish. A failed group is halved until the commit at fault stands alone. */
  async function store(commits: Commit[], alone = false): Promise<Commit[]> {
    try {
      await write(commits, alone);
      return commits;
    } catch (error) {
      if (commits.length === 1 || isOutage(error)) {
        for (const commit of commits) commit.reject(error);
        return [];
      }
      const half = commits.length >> 1;
      (await store(commits.slice(0, half))).forEach(finish);
      return store(commits.slice(half));
    }
  }

  async function drain(): Promise<void> {
    do {
      await new Promise<void>(resolve => {
        stopGathering = resolve;
        setImmediate(resolve);
      });
      const alone = queue.length === 1;
      let stored = await store(queue.splice(0), alone);
      while (queue.length > 0) {
        // The next group goes to the disk while this one's results go out.
        const next = store(queue.splice(0));
        stored.forEach(finish);
        stored = await next;
      }
      stored.forEach(finish);
    } while (queue.length > 0);
    draining = undefined;
  }

  return {
    commit: changes =>
      new Promise((resolve, reject) => {
        if (closed) throw new Error('The database is closed');
        queue.push({ changes, resolve, reject });
        draining ??= drain();
        if (queue.length === ENOUGH_COMMITS) stopGathering();
      }),
    busy: () => draining !== undefined,
    async close() {
      while (draining) await draining;
      closed = true;
    },
  };
}
