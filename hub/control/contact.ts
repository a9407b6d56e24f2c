import type { Relay } from '../wiring';
import type { ReviewScheduler } from './reviewScheduler';

export const RETRY_MS = 2000;
/** Rest after a pulse, so that the operator counts two pulses as two. */
const GAP_MS = 100;
/** A device has this long to report that a relay has followed. */
const FOLLOW_MS = 2000;
const STUCK_AFTER_MS = 10_000;

/** One relay, kept in the state that is wanted of it. A state is written again if need be; a pulse never is. */
export class Contact {
  /** Resolves once the last pulse is over. */
  rested: Promise<void> = Promise.resolve();
  /** Null: leave the relay as it is found. */
  private wanted: boolean | null = null;
  /** The last confirmed write; `unsure` after one that failed. */
  private written: boolean | 'unsure' | null = null;
  private writes = 0;
  private latest: { on: boolean; confirmed: Promise<boolean> } | undefined;
  private pulsing = false;
  private retryAt = 0;
  private unwantedSince: number | null = null;

  constructor(
    private readonly relay: Relay,
    private readonly scheduler: ReviewScheduler,
  ) {}

  get reachable(): boolean {
    return this.relay.trouble.value === null;
  }

  get latches(): boolean {
    return this.relay.set !== undefined;
  }

  get latched(): boolean {
    return this.wanted === true;
  }

  /** As the device reports it, or else as last written. */
  get on(): boolean | null {
    if (this.relay.state) return this.relay.state.value;
    return this.written === 'unsure' ? null : this.written;
  }

  /** Whether its device reports the relay. */
  get reports(): boolean {
    return this.relay.state !== undefined;
  }

  /** Its device has reported it on for some time, though it is wanted off. */
  get stuckOn(): boolean {
    return (
      this.unwantedSince !== null &&
      this.scheduler.passed(this.unwantedSince + STUCK_AFTER_MS)
    );
  }

  /** Resolves to whether the device reports the relay going from off to on, soon after this call. */
  seenSwitching(): Promise<boolean> {
    return new Promise(resolve => {
      const cancel = this.relay.state?.watch(on => on && resolve(true));
      void this.scheduler.wait(FOLLOW_MS).then(() => {
        cancel?.();
        resolve(false);
      });
    });
  }

  keep(on: boolean): void {
    if (on !== this.wanted) this.retryAt = 0;
    this.wanted = on;
    this.review();
  }

  leave(): void {
    this.wanted = null;
  }

  review(): void {
    // A device that was away may have restarted.
    if (!this.reachable && !this.relay.state && this.written !== null)
      this.written = 'unsure';
    const { wanted } = this;
    const unwanted =
      wanted === false && !this.pulsing && this.relay.state?.value;
    this.unwantedSince = unwanted
      ? (this.unwantedSince ?? this.scheduler.now)
      : null;
    if (wanted === null || this.pulsing || this.writes > 0 || !this.reachable)
      return;
    if (!this.is(wanted) && this.scheduler.passed(this.retryAt))
      void this.write(wanted);
  }

  /** Like `keep`, but tells whether the relay is now known to be in that state. */
  async set(on: boolean): Promise<boolean> {
    this.wanted = on;
    if (this.writes === 0 && this.is(on)) return true;
    if (this.writes > 0 && this.latest?.on === on) return this.latest.confirmed;
    return this.reachable && this.write(on);
  }

  /** Resolves when the contact is made, not when the pulse ends. */
  async pulse(ms: number): Promise<boolean> {
    if (this.pulsing || !this.reachable || this.scheduler.stopped) return false;
    this.pulsing = true;
    this.wanted ??= false;
    const made = this.relay.pulse
      ? succeeds(this.relay.pulse(ms))
      : this.write(true);
    this.rested = made.then(async () => {
      await this.scheduler.wait(ms);
      if (!this.relay.pulse) await this.write(false);
      await this.scheduler.wait(GAP_MS);
      this.pulsing = false;
      this.scheduler.changed();
    });
    return made;
  }

  cutPulse(): void {
    if (this.pulsing) void this.write(false);
  }

  get busy(): boolean {
    return this.pulsing;
  }

  private is(on: boolean): boolean {
    return !this.latches || (this.on === on && (this.written ?? on) === on);
  }

  private async write(on: boolean): Promise<boolean> {
    // Stopping may still end a pulse, but starts nothing.
    if (!this.relay.set || (on && this.scheduler.stopped)) return false;
    this.writes += 1;
    this.retryAt = this.scheduler.now + RETRY_MS;
    this.latest = { on, confirmed: succeeds(this.relay.set(on)) };
    const confirmed = await this.latest.confirmed;
    this.writes -= 1;
    this.written = confirmed ? on : 'unsure';
    this.scheduler.changed();
    return confirmed;
  }
}

function succeeds(write: Promise<void>): Promise<boolean> {
  return write.then(
    () => true,
    () => false,
  );
}
