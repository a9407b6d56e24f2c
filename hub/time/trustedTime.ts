import type { Cancel, Clock } from '../../domain/clock';
import { MINUTE } from '../../domain/time';
import type { PersistentState } from '../persistentState';
import { Signal } from '../signal';
import type { Machine } from './machine';

const KEY = 'time';
const SAVE_EVERY_MS = MINUTE;

interface Saved {
  /** The time if it was `trusted`, otherwise the earliest that it could be. */
  at: number;
  trusted: boolean;
  bootId: string | null;
  uptimeMs: number;
}

/**
 * The date at the hub. It comes from the backend and is carried on by the machine's uptime, so that
 * nobody's setting of the machine's clock moves it. Only after a reboot is that clock asked.
 */
export class TrustedTime {
  /** Whether `now` gives a time. */
  readonly trusted = new Signal<boolean>();
  /** From the monotonic clock to `earliest`. Null until a backend has told the time once. */
  private offset: number | null = null;
  private readonly cancelSaving: Cancel;
  private stopped = false;

  constructor(
    private readonly clock: Clock,
    private readonly machine: Machine,
    private readonly persistent: PersistentState,
  ) {
    const saved = persistent.recall<Saved>(KEY);
    const sameBoot =
      machine.bootId !== null && saved?.bootId === machine.bootId;
    if (saved) {
      const passed = machine.uptimeMs() - saved.uptimeMs;
      this.offset = saved.at + (sameBoot ? passed : 0) - clock.monotonic();
    }
    this.trusted.set(sameBoot && Boolean(saved?.trusted));
    this.cancelSaving = clock.every(SAVE_EVERY_MS, () => this.review());
    this.review();
  }

  now(): number | null {
    return this.trusted.value ? this.earliest() : null;
  }

  /** The last known time, plus how long the hub has run since. */
  earliest(): number | null {
    return this.offset === null ? null : this.offset + this.clock.monotonic();
  }

  /** The backend's word counts, also when it sets the date back. */
  set(now: number): void {
    const step = Math.abs(now - (this.now() ?? Infinity));
    this.offset = now - this.clock.monotonic();
    this.trusted.set(true);
    if (step > SAVE_EVERY_MS) this.save();
  }

  stop(): void {
    this.stopped = true;
    this.cancelSaving();
    this.save();
  }

  private review(): void {
    this.save();
    if (!this.trusted.value && this.offset !== null) void this.askMachine();
  }

  private async askMachine(): Promise<void> {
    if (!(await this.machine.hasGoodClock())) return;
    const now = this.clock.now();
    if (!this.stopped && !this.trusted.value && now >= (this.earliest() ?? now))
      this.set(now);
  }

  private save(): void {
    const at = this.earliest();
    if (at === null) return;
    this.persistent.keep(KEY, {
      at,
      trusted: Boolean(this.trusted.value),
      bootId: this.machine.bootId,
      uptimeMs: this.machine.uptimeMs(),
    } satisfies Saved);
  }
}
