/** Runs work that shares a key one after the other, and all other work at once. */
export class Turns {
  private readonly last = new Map<string, Promise<unknown>>();

  take<Result>(
    keys: readonly string[],
    work: () => Promise<Result>,
  ): Promise<Result> {
    const earlier = keys.flatMap(key => this.last.get(key) ?? []);
    const turn =
      earlier.length > 0 ? Promise.allSettled(earlier).then(work) : work();
    for (const key of keys) this.last.set(key, turn);
    return turn.finally(() => {
      for (const key of keys)
        if (this.last.get(key) === turn) this.last.delete(key);
    });
  }
}
