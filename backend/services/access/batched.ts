import DataLoader from 'dataloader';

/** Answers the keys asked for in one tick with one query. Nothing is cached, so a revocation counts at once. */
export function batched<Row>(
  load: (keys: readonly string[]) => Promise<Row[]>,
  keyOf: (row: Row) => string,
): DataLoader<string, Row[]> {
  return new DataLoader(
    async keys => {
      const rows = await load(keys);
      return keys.map(key => rows.filter(row => keyOf(row) === key));
    },
    { cache: false, maxBatchSize: 32 },
  );
}
