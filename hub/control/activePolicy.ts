import type { HubPolicy, HubStatus } from '../../domain/hubMessages';
import { lockRefusal, type LockRefusal } from '../../domain/lockRefusal';
import { fromIso, SECOND } from '../../domain/time';
import type { Lock } from '../../domain/vocabulary';
import type { PersistentState } from '../persistentState';
import { EndedTimes } from './endedTimes';
import type { OfflineModes } from './offlineModes';
import type { PanicLocks } from './panicLocks';
import type { ReviewScheduler } from './reviewScheduler';

/** Long enough for a fresh policy to arrive, so that a restart does not blink a floodlight. */
const START_GRACE_MS = 3 * SECOND;

/**
 * A channel's policy, as it applies now. Its times become monotonic deadlines when it arrives, so they
 * end with or without a link. A policy read from disk has no deadlines: all that is timed in it is over.
 * The hub's own panic lock lies over it, and with no link the channel's rules carry it on.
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
  /** From the loss of the link until the next policy. */
  private alone = true;
  /** A panic lock has come since the policy: what that stopped does not start again at a release on site. */
  private interrupted = false;
  private readonly key: string;
  private readonly ended: EndedTimes;
  private readonly graceUntil: number;

  constructor(
    private readonly channel: string,
    private readonly persistent: PersistentState,
    private readonly scheduler: ReviewScheduler,
    private readonly closeUnstored: () => boolean,
    private readonly modes: OfflineModes,
    private readonly panics: PanicLocks,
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
    if (this.panics.covers(this.channel)) return 'emergency';
    return this.current?.lock ?? 'none';
  }

  /** What the backend needs in order to adopt a lock that it does not know. */
  get lockReport(): Pick<HubStatus, 'policyLock' | 'lockOrigin'> {
    const { lock = 'none', lockOrigin } = this.current ?? {};
    return {
      policyLock: this.panics.covers(this.channel) ? lock : undefined,
      lockOrigin: this.alone ? lockOrigin : undefined,
    };
  }

  get exit(): HubPolicy['exit'] {
    const last = this.current?.exit ?? 'free';
    return this.alone ? this.modes.exit(last) : last;
  }

  get lockReason(): LockRefusal | null {
    return lockRefusal(this.lock);
  }

  get held(): boolean {
    const until = this.current?.holdOpenUntil;
    return (
      this.lock === 'none' &&
      this.barredSince === null &&
      (this.modes.holdsOpen ||
        Boolean(until && !this.interrupted && this.runs(until)))
    );
  }

  get convoy(): boolean {
    return Boolean(
      this.current?.convoy &&
      this.lock === 'none' &&
      !this.interrupted &&
      this.runs(this.current.convoyUntil),
    );
  }

  /** Null: leave it as it is found. */
  outputOn(name: string): boolean | null {
    const own = this.underPanic(name) ?? this.modes.outputOn(name);
    if (own !== undefined) return own;
    if (this.interrupted && this.modes.movesBarrier(name)) return false;
    const output = this.current?.outputs[name];
    const awaitsNews = output?.on && output.until && this.offset === null;
    if (awaitsNews && !this.scheduler.passed(this.graceUntil)) return null;
    return Boolean(output?.on && this.runs(output.until));
  }

  /** Whether a lock forbids a pulse. The policy lists those as off, and no other pulse. */
  forbids(name: string): boolean {
    return (this.underPanic(name) ?? this.current?.outputs[name]?.on) === false;
  }

  review(isLinked: boolean): void {
    this.noteEnded();
    this.alone ||= !isLinked;
    this.interrupted ||= this.panics.covers(this.channel);
    if (this.alone) this.modes.review(this.current, this.lock !== 'none');
  }

  take(policy: HubPolicy | null, backendNow: number): void {
    this.noteEnded();
    if (
      !this.known ||
      JSON.stringify(policy) !== JSON.stringify(this.current)
    ) {
      this.persistent.keep(this.key, policy);
    }
    this.current = policy;
    this.known = true;
    this.alone = this.interrupted = false;
    this.modes.handOver(policy, backendNow);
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

  /** Under the backend's own emergency lock, its policy says what sounds. */
  private underPanic(name: string): boolean | undefined {
    const { channel, panics } = this;
    return panics.covers(channel) && this.current?.lock !== 'emergency'
      ? this.modes.underPanic(name, panics.pressedAt(channel))
      : undefined;
  }

  private noteEnded(): void {
    if (this.offset !== null)
      this.ended.review(this.current, until => this.runs(until));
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
