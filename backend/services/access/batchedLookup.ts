import { setImmediate as nextTick } from 'node:timers/promises';

/** A larger burst goes in parts, so that the first is being committed while the next is looked up. */
const KEYS_PER_TICK = 32;

/** Answers the keys asked for in one tick with one query. Nothing is cached: a revocation counts at once. */
export function batchedLookup<Row>(
  load: (keys: string[]) => Promise<Row[]>,
  keyOf: (row: Row) => string,
): (key: string) => Promise<Row[]> {
  let batch: { keys: Set<string>; rows: Promise<Map<string, Row[]>> } | null =
    null;
  let lastTurn: Promise<unknown> = Promise.resolve();

  async function run(keys: Set<string>): Promise<Map<string, Row[]>> {
    await (lastTurn = lastTurn.then(() => nextTick()));
    if (batch?.keys === keys) batch = null;
    const byKey = new Map(
      Array.from(keys, (key): [string, Row[]] => [key, []]),
    );
    for (const row of await load([...keys])) byKey.get(keyOf(row))?.push(row);
    return byKey;
  }

  return async key => {
    if (!batch || batch.keys.size >= KEYS_PER_TICK) {
      const keys = new Set<string>();
      batch = { keys, rows: run(keys) };
    }
    batch.keys.add(key);
    return (await batch.rows).get(key) ?? [];
  };
}
