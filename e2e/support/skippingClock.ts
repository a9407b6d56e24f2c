import { setTimeout as sleep } from 'node:timers/promises';
import type { Clock } from '../../domain/clock';

const STEP_MS = 500;

interface Timer {
  due: number;
  fire(): void;
}

/** The system's clock, which a test can also hurry past a long wait. */
export class SkippingClock implements Clock {
  private skipped = 0;
  private readonly timers = new Map<Timer, NodeJS.Timeout>();

  now = () => Date.now() + this.skipped;
  monotonic = () => performance.now() + this.skipped;

  after = (ms: number, run: () => void) => {
    const cancel = () => {
      clearTimeout(this.timers.get(timer));
      this.timers.delete(timer);
    };
    const timer = {
      due: this.monotonic() + ms,
      fire() {
        cancel();
        run();
      },
    };
    this.arm(timer);
    return cancel;
  };

  every = (ms: number, run: () => void) => {
    const tick = () => {
      cancel = this.after(ms, tick);
      run();
    };
    let cancel = this.after(ms, tick);
    return () => cancel();
  };

  /** It moves in steps, so that the hubs' pings still get through. */
  async skip(ms: number) {
    for (let left = ms; left > 0; left -= STEP_MS) {
      this.skipped += Math.min(left, STEP_MS);
      for (const timer of this.timers.keys()) this.arm(timer);
      await sleep(2);
    }
  }

  private arm(timer: Timer) {
    clearTimeout(this.timers.get(timer));
    this.timers.set(
      timer,
      setTimeout(timer.fire, Math.max(0, timer.due - this.monotonic())),
    );
  }
}
