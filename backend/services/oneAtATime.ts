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
