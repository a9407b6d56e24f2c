import type { Clock } from '../../domain/clock';
import { SECOND } from '../../domain/time';
import type { HubSocket } from './hubLines';

const MAX_MESSAGES_PER_SECOND = 20_000;
const MAX_UNANSWERED = 1000;

/** Stops reading from a hub that talks faster than it can be served, so that it only delays itself. */
export class Pacer {
  private secondStart = -Infinity;
  private messages = 0;
  private unanswered = 0;
  private resting = false;
  private paused = false;

  constructor(
    private readonly socket: HubSocket,
    private readonly clock: Clock,
  ) {}

  count(): void {
    const now = this.clock.monotonic();
    if (now - this.secondStart >= SECOND) {
      this.secondStart = now;
      this.messages = 0;
    }
    this.messages += 1;
    if (this.messages <= MAX_MESSAGES_PER_SECOND || this.resting) return;
    this.resting = true;
    this.apply();
    this.clock.after(SECOND, () => {
      this.resting = false;
      this.apply();
    });
  }

  async during(work: Promise<void>): Promise<void> {
    this.unanswered += 1;
    this.apply();
    try {
      await work;
    } finally {
      this.unanswered -= 1;
      this.apply();
    }
  }

  private apply(): void {
    const pause = this.resting || this.unanswered > MAX_UNANSWERED;
    if (pause === this.paused) return;
    this.paused = pause;
    if (pause) this.socket.pause();
    else this.socket.resume();
  }
}
