export type Turns = <Result>(job: () => Promise<Result>) => Promise<Result>;

/** Runs jobs in order, so that a check and the commit that relies on it cannot interleave with another's. */
export function oneAtATime(): Turns {
  let last: Promise<unknown> = Promise.resolve();
  return job => {
    const result = last.then(job);
    last = result.catch(() => undefined);
    return result;
  };
}

/** Runs work that shares a key one after the other, and all other work at once. */
export class TurnsByKey {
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
