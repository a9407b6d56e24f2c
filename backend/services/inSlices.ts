import { setImmediate as nextLoopTurn } from 'node:timers/promises';

/** A few milliseconds of work, after which barriers are served. */
const SLICE = 50;

/** `share` is how much was done before this slice, from 0 to 1. */
export async function inSlices<Item>(
  items: readonly Item[],
  work: (slice: Item[], share: number) => void | Promise<void>,
): Promise<void> {
  for (let start = 0; start < items.length; start += SLICE) {
    if (start > 0) await nextLoopTurn();
    await work(items.slice(start, start + SLICE), start / items.length);
  }
}
