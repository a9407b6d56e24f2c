import { setTimeout as sleep } from 'node:timers/promises';
import type { QueryResult } from 'kysely';
import { createThread } from './sqliteThread';

const ROWS_PER_CHECKPOINT = 8000;
const SCRUB_TRIES = 5;
const SCRUB_PAUSE_MS = 100;

export interface Checkpoints {
  /** Passes on the result of a write, and starts a checkpoint when enough rows have been written. */
  after(result: QueryResult<unknown>): QueryResult<unknown>;
  scrub(): Promise<void>;
  close(): Promise<void>;
}

/** Copies the write-ahead log into the database on a thread. SQLite's own checkpoint, which holds up commits, then finds little left. */
export function createCheckpoints(file: string): Checkpoints {
  const thread = createThread(file, ['busy_timeout = 0']);
  let rows = 0;

  async function checkpoint(mode: 'passive' | 'truncate'): Promise<boolean> {
    const result = await thread.execute(`pragma wal_checkpoint(${mode})`);
    return (result.rows[0] as { busy: number }).busy === 0;
  }

  return {
    after(result) {
      rows += Number(result.numAffectedRows ?? 0);
      if (rows >= ROWS_PER_CHECKPOINT) {
        rows = 0;
        // A failure loses nothing: the log keeps the rows, and the next commit meets the same fault.
        checkpoint('passive').catch(() => {});
      }
      return result;
    },
    async scrub() {
      for (let tries = 0; tries < SCRUB_TRIES; tries += 1) {
        // Truncating holds up commits, so the copying is done first.
        await checkpoint('passive');
        if (await checkpoint('truncate')) return;
        await sleep(SCRUB_PAUSE_MS);
      }
    },
    close: thread.close,
  };
}
