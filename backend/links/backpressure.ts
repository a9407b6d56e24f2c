import type { Clock } from '../../domain/clock';
import { SECOND } from '../../domain/time';
import type { HubSocket } from './hubLines';

const MAX_BYTES_PER_SECOND = 4 * 1024 * 1024;
/** What a message is charged beyond its length, for the work of handling or refusing it. */
const MESSAGE_COST_BYTES = 100;
const SKIPPED_COST_BYTES = 2000;
const MAX_UNANSWERED = 1000;

/** Stops reading from a hub that talks faster than it can be served, so that it only delays itself. */
export class Backpressure {
  private secondStart = -Infinity;
  private spent = 0;
  private readonly unanswered = new Set<Promise<void>>();
  private resting = false;
  private paused = false;

  constructor(
    private readonly socket: HubSocket,
    private readonly clock: Clock,
  ) {}

  charge(frame: { bytes: number; messages: number; skipped: number }): void {
    const now = this.clock.monotonic();
    if (now - this.secondStart >= SECOND) {
      this.secondStart = now;
      this.spent = 0;
    }
    this.spent +=
      frame.bytes +
      frame.messages * MESSAGE_COST_BYTES +
      frame.skipped * SKIPPED_COST_BYTES;
    if (this.spent <= MAX_BYTES_PER_SECOND || this.resting) return;
    this.resting = true;
    this.apply();
    this.clock.after(SECOND, () => {
      this.resting = false;
      this.apply();
    });
  }

  async during(work: Promise<void>): Promise<void> {
    this.unanswered.add(work);
    this.apply();
    try {
      await work;
    } finally {
      this.unanswered.delete(work);
      this.apply();
    }
  }

  async settled(): Promise<void> {
    await Promise.allSettled(this.unanswered);
  }

  private apply(): void {
    const pause = this.resting || this.unanswered.size > MAX_UNANSWERED;
    if (pause === this.paused) return;
    this.paused = pause;
    if (pause) this.socket.pause();
    else this.socket.resume();
  }
}
