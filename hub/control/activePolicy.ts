import type { HubPolicy } from '../../domain/hubMessages';
import { fromIso, SECOND } from '../../domain/time';
import type { Lock } from '../../domain/vocabulary';
import type { PersistentState } from '../persistentState';
import type { ReviewScheduler } from './reviewScheduler';

/** Long enough for a fresh policy to arrive, so that a restart does not blink a floodlight. */
const START_GRACE_MS = 3 * SECOND;

/**
 * A channel's policy, as it applies now. Its times become monotonic deadlines when it arrives, so they
 * end with or without a link. A policy read from disk has no deadlines: all that is timed in it is over.
 */
export class ActivePolicy {
  /** Null on a channel that is no barrier. */
  policy: HubPolicy | null;
  /** False until a backend has said anything about this channel. */
  known: boolean;
  private offset: number | null = null;
  /** When the hold was barred by a Close, or when that Close was known to be stored. */
  private barredSince: number | null = null;
  private closing = false;
  private readonly key: string;
  private readonly graceUntil: number;

  constructor(
    channel: string,
    private readonly memory: PersistentState,
    private readonly pacer: ReviewScheduler,
    private readonly closeUnstored: () => boolean,
  ) {
    this.key = `policy/${channel}`;
    this.graceUntil = pacer.now + START_GRACE_MS;
    const kept = memory.recall<HubPolicy | null>(this.key);
    this.policy = kept ?? null;
    this.known = kept !== undefined;
    if (closeUnstored()) this.barHold();
  }

  get lock(): Lock {
    return this.policy?.lock ?? 'none';
  }

  get lockReason(): 'emergency_lock' | 'barrier_locked' | null {
    if (this.lock === 'none') return null;
    return this.lock === 'emergency' ? 'emergency_lock' : 'barrier_locked';
  }

  get held(): boolean {
    const until = this.policy?.holdOpenUntil;
    return Boolean(
      until &&
      this.lock === 'none' &&
      this.barredSince === null &&
      this.runs(until),
    );
  }

  get convoy(): boolean {
    return Boolean(
      this.policy?.convoy &&
      this.lock === 'none' &&
      this.runs(this.policy.convoyUntil),
    );
  }

  /** Null: leave it as it is found. */
  outputOn(name: string): boolean | null {
    const output = this.policy?.outputs[name];
    const awaitsNews = output?.on && output.until && this.offset === null;
    if (awaitsNews && !this.pacer.passed(this.graceUntil)) return null;
    return Boolean(output?.on && this.runs(output.until));
  }

  take(policy: HubPolicy | null, backendNow: number): void {
    if (!this.known || JSON.stringify(policy) !== JSON.stringify(this.policy)) {
      this.memory.keep(this.key, policy);
    }
    this.policy = policy;
    this.known = true;
    this.offset = backendNow - this.pacer.now;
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

  /** The policy that follows a stored Close may still be on its way. It is here once a later ping is answered. */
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
      this.pacer.changed();
    }
  }

  private get closeOutstanding(): boolean {
    return this.closing || this.closeUnstored();
  }

  private barHold(): void {
    this.barredSince = this.pacer.now;
  }

  private runs(until: string | null): boolean {
    if (until === null) return true;
    return (
      this.offset !== null && !this.pacer.passed(fromIso(until) - this.offset)
    );
  }
}
