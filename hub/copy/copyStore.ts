/** A record as JSON text. A null `text` removes it. */
export interface Row {
  key: string;
  alias?: string;
  text: string | null;
}

/** Where the copy is kept. One call must have ended before the next begins, except for `get`. */
export interface CopyStore {
  /** By key or alias. */
  get(key: string): string | undefined;
  /** All or nothing. Once it resolves the rows are durable, and no file holds what they replaced. */
  change(rows: readonly Row[]): Promise<void>;
  /** Starts a new copy beside the one in use, and drops any unfinished one. */
  begin(): Promise<void>;
  add(rows: readonly Row[]): void;
  /** Puts the new copy in place of the old one, in one step. */
  finish(): Promise<void>;
  close(): void;
}

export function memoryCopyStore(): CopyStore {
  let live = new Map<string, Row>();
  let next = new Map<string, Row>();
  const write = (target: Map<string, Row>, rows: readonly Row[]): void => {
    for (const row of rows) {
      target.delete(target.get(row.key)?.alias ?? row.key);
      target.delete(row.key);
      if (row.text !== null)
        target.set(row.key, row).set(row.alias ?? row.key, row);
    }
  };
  return {
    get: key => live.get(key)?.text ?? undefined,
    change: async rows => write(live, rows),
    begin: async () => next.clear(),
    add: rows => write(next, rows),
    async finish() {
      [live, next] = [next, new Map()];
    },
    close: () => undefined,
  };
}
