import { setTimeout as sleep } from 'node:timers/promises';
import { createThread } from './sqliteThread';

const ROWS_PER_CHECKPOINT = 8000;
const SCRUB_TRIES = 5;
const SCRUB_PAUSE_MS = 100;

export interface Checkpoints {
  wrote(rows: number): void;
  scrub(): Promise<void>;
  close(): Promise<void>;
}

/**
 * Copies the write-ahead log into the database on a thread. SQLite's own checkpoint, which runs on
 * the event loop, then finds little left to do.
 */
export function createCheckpoints(file: string): Checkpoints {
  const thread = createThread(file, { timeout: 0 });
  let rows = 0;
  let running = false;

  async function checkpoint(mode: 'passive' | 'truncate'): Promise<boolean> {
    const result = await thread.execute(`pragma wal_checkpoint(${mode})`);
    return (result.rows[0] as { busy: number }).busy === 0;
  }

  function rest(): void {
    running = false;
  }

  return {
    wrote(count) {
      rows += count;
      if (running || rows < ROWS_PER_CHECKPOINT) return;
      rows = 0;
      running = true;
      // A failure loses nothing: the log keeps the rows, and the next commit meets the same fault.
      checkpoint('passive').then(rest, rest);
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
