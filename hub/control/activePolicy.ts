import type { HubPolicy } from '../../domain/hubMessages';
import { lockRefusal, type LockRefusal } from '../../domain/lockRefusal';
import { fromIso, SECOND } from '../../domain/time';
import type { Lock } from '../../domain/vocabulary';
import type { PersistentState } from '../persistentState';
import { EndedTimes } from './endedTimes';
import type { ReviewScheduler } from './reviewScheduler';

/** Long enough for a fresh policy to arrive, so that a restart does not blink a floodlight. */
const START_GRACE_MS = 3 * SECOND;

/**
 * A channel's policy, as it applies now. Its times become monotonic deadlines when it arrives, so they
 * end with or without a link. A policy read from disk has no deadlines: all that is timed in it is over.
 */
export class ActivePolicy {
  /** Null on a channel that is no barrier. */
  current: HubPolicy | null;
  /** False until a backend has said anything about this channel. */
  known: boolean;
  private offset: number | null = null;
  /** While set, no hold applies. It is the time of a Close, or of the news that the Close was stored. */
  private barredSince: number | null = null;
  private closing = false;
  private readonly key: string;
  private readonly ended: EndedTimes;
  private readonly graceUntil: number;

  constructor(
    channel: string,
    private readonly persistent: PersistentState,
    private readonly scheduler: ReviewScheduler,
    private readonly closeUnstored: () => boolean,
  ) {
    this.key = `policy/${channel}`;
    this.ended = new EndedTimes(`ended/${channel}`, persistent);
    this.graceUntil = scheduler.now + START_GRACE_MS;
    const kept = persistent.recall<HubPolicy | null>(this.key);
    this.current = kept ?? null;
    this.known = kept !== undefined;
    if (closeUnstored()) this.barHold();
  }

  get lock(): Lock {
    return this.current?.lock ?? 'none';
  }

  get lockReason(): LockRefusal | null {
    return lockRefusal(this.lock);
  }

  get held(): boolean {
    const until = this.current?.holdOpenUntil;
    return Boolean(
      until &&
      this.lock === 'none' &&
      this.barredSince === null &&
      this.runs(until),
    );
  }

  get convoy(): boolean {
    return Boolean(
      this.current?.convoy &&
      this.lock === 'none' &&
      this.runs(this.current.convoyUntil),
    );
  }

  /** Null: leave it as it is found. */
  outputOn(name: string): boolean | null {
    const output = this.current?.outputs[name];
    const awaitsNews = output?.on && output.until && this.offset === null;
    if (awaitsNews && !this.scheduler.passed(this.graceUntil)) return null;
    return Boolean(output?.on && this.runs(output.until));
  }

  review(): void {
    if (this.offset !== null)
      this.ended.review(this.current, until => this.runs(until));
  }

  take(policy: HubPolicy | null, backendNow: number): void {
    this.review();
    if (
      !this.known ||
      JSON.stringify(policy) !== JSON.stringify(this.current)
    ) {
      this.persistent.keep(this.key, policy);
    }
    this.current = policy;
    this.known = true;
    this.offset = backendNow - this.scheduler.now;
    if (!this.closeOutstanding) this.barredSince = null;
  }

  /** From the moment a Close begins, no hold applies until the backend has stored it. */
  async duringClose<Result>(close: () => Promise<Result>): Promise<Result> {
    this.barHold();
    this.closing = true;
    const result = await close();
    this.closing = false;
    return result;
  }

  /** The policy without the hold may still be on its way, so the hold stays barred until a later ping is answered. */
  closeStored(): void {
    if (this.barredSince !== null) this.barHold();
  }

  answered(sentAt: number): void {
    if (
      this.barredSince !== null &&
      sentAt > this.barredSince &&
      !this.closeOutstanding
    ) {
      this.barredSince = null;
      this.scheduler.changed();
    }
  }

  private get closeOutstanding(): boolean {
    return this.closing || this.closeUnstored();
  }

  private barHold(): void {
    this.barredSince = this.scheduler.now;
  }

  private runs(until: string | null): boolean {
    if (until === null) return true;
    return (
      this.offset !== null &&
      !this.ended.has(until) &&
      !this.scheduler.passed(fromIso(until) - this.offset)
    );
  }
}
