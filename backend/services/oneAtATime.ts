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
    const earlier = keys
      .map(key => this.last.get(key))
      .filter(each => each !== undefined);
    const turn =
      earlier.length > 0 ? Promise.allSettled(earlier).then(work) : work();
    for (const key of keys) this.last.set(key, turn);
    return turn.finally(() => {
      for (const key of keys)
        if (this.last.get(key) === turn) this.last.delete(key);
    });
  }
}

/**
 * Makes a check of other records and the commit that relies on it one step. A job does both, and
 * awaits its commit. Jobs must not start one another.
 */
export class Edits {
  private lastAlone: Promise<unknown> = Promise.resolve();
  private readonly sharing = new Set<Promise<unknown>>();

  /** For a job that deletes a record, or needs a name to be free. No other job runs meanwhile. */
  alone<Result>(job: () => Promise<Result>): Promise<Result> {
    const result = Promise.allSettled([this.lastAlone, ...this.sharing]).then(
      job,
    );
    this.lastAlone = result.catch(() => undefined);
    return result;
  }

  /** For a job that only refers to other records, which must stay. Such jobs run side by side. */
  shared<Result>(job: () => Promise<Result>): Promise<Result> {
    const result = this.lastAlone.then(job);
    this.sharing.add(result);
    return result.finally(() => this.sharing.delete(result));
  }
}
