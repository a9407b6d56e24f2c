export type Cancel = () => void;

/** Time is passed in, so that every timing rule can run on a fake clock. */
export interface Clock {
  /** The date, in epoch milliseconds. It can be stepped. */
  now(): number;
  /** Milliseconds from an arbitrary start. It never steps. */
  monotonic(): number;
  after(ms: number, run: () => void): Cancel;
  every(ms: number, run: () => void): Cancel;
}
