import type { Cancel, Clock } from '../../domain/clock';

/**
 * Runs a channel's review after any change, and again at the earliest deadline that the review asked
 * about. An idle barrier therefore has no timer, and no rule depends on a tick having been seen.
 */
export class ReviewScheduler {
  private wakeAt = Infinity;
  private cancelWake: Cancel | undefined;
  private readonly waits = new Set<Cancel>();
  private queued = false;
  private ended = false;

  constructor(
    private readonly clock: Clock,
    private readonly review: () => void,
  ) {}

  get now(): number {
    return this.clock.monotonic();
  }

  get stopped(): boolean {
    return this.ended;
  }

  /** Whether a monotonic deadline has come. If not, there will be a review when it does. */
  passed(deadline: number): boolean {
    const left = deadline - this.now;
    if (left <= 0) return true;
    if (deadline < this.wakeAt && !this.ended) {
      this.cancelWake?.();
      this.wakeAt = deadline;
      this.cancelWake = this.clock.after(Math.ceil(left), () => {
        this.wakeAt = Infinity;
        this.changed();
      });
    }
    return false;
  }

  readonly changed = (): void => {
    if (this.queued) return;
    this.queued = true;
    queueMicrotask(() => {
      this.queued = false;
      if (!this.ended) this.review();
    });
  };

  /** Resolves early when the channel stops. */
  wait(ms: number): Promise<void> {
    if (this.ended) return Promise.resolve();
    return new Promise(resolve => {
      const end = (): void => {
        cancel();
        this.waits.delete(end);
        resolve();
      };
      const cancel = this.clock.after(ms, end);
      this.waits.add(end);
    });
  }

  stop(): void {
    this.ended = true;
    this.cancelWake?.();
    for (const end of [...this.waits]) end();
  }
}
