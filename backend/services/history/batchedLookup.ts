import { setImmediate as nextTick } from 'node:timers/promises';

/** Answers all keys asked for in one tick with one query. Nothing is cached: a revocation counts at once. */
export function batchedLookup<Row>(
  load: (keys: string[]) => Promise<Row[]>,
  keyOf: (row: Row) => string,
): (key: string) => Promise<Row[]> {
  let batch: { keys: Set<string>; rows: Promise<Map<string, Row[]>> } | null =
    null;

  async function run(keys: Set<string>): Promise<Map<string, Row[]>> {
    await nextTick();
    batch = null;
    const byKey = new Map(
      Array.from(keys, (key): [string, Row[]] => [key, []]),
    );
    for (const row of await load([...keys])) byKey.get(keyOf(row))?.push(row);
    return byKey;
  }

  return async key => {
    if (!batch) {
      const keys = new Set<string>();
      batch = { keys, rows: run(keys) };
    }
    batch.keys.add(key);
    return (await batch.rows).get(key) ?? [];
  };
}
