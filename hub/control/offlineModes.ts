import type { CopyTime } from '../../domain/copy/decide';
import type { HubPolicy } from '../../domain/hubMessages';
import { manualStateIn, type ChannelRules } from '../../domain/hubRules';
import type { OutputSetup } from '../../domain/outputs';
import {
  resolvePolicy,
  underEmergencyLock,
  type Resolved,
  type RuleInputs,
} from '../../domain/policy';
import { fromIso, HOUR } from '../../domain/time';
import type { PersistentState } from '../persistentState';
import type { ReviewScheduler } from './reviewScheduler';

/** A channel's schedule, night and outputs while the hub has no link, worked out with the backend's own function. */
export class OfflineModes {
  rules: ChannelRules | null;
  /** An open window that the hub may hold is running. */
  holdsOpen = false;
  /** Null while the backend is in charge, with no trusted time, and once the copy has lapsed. */
  private resolved: (Resolved & { from: number; until: number }) | null = null;
  /** Since when the hub has followed the schedule with no gap and no lock, and whether it was told to hold then. */
  private watched: { since: number; held: boolean } | null = null;

  constructor(
    private readonly key: string,
    private readonly persistent: PersistentState,
    private readonly scheduler: ReviewScheduler,
    private readonly time: () => CopyTime | null,
  ) {
    this.rules = persistent.recall<ChannelRules | null>(key) ?? null;
  }

  takeRules(rules: ChannelRules | null): void {
    if (JSON.stringify(rules) === JSON.stringify(this.rules)) return;
    this.persistent.keep(this.key, rules);
    this.rules = rules;
    this.resolved = null;
  }

  /** The backend is in charge again. */
  handOver(policy: HubPolicy | null, now: number): void {
    this.watched = { since: now, held: Boolean(policy?.holdOpenUntil) };
    this.resolved = null;
    this.holdsOpen = false;
  }

  /** To be called only while there is no link. */
  review(last: HubPolicy | null, isLocked: boolean): void {
    const { rules, scheduler } = this;
    const time = this.time();
    if (!rules || !last || !time?.trusted || time.at >= time.lapsesAt) {
      this.resolved = this.watched = null;
      this.holdsOpen = false;
      return;
    }
    const now = time.at;
    if (
      !this.resolved ||
      now < this.resolved.from ||
      now >= this.resolved.until
    ) {
      const next = resolvePolicy(this.inputs(rules, last), now);
      const until = Math.min(next.validUntil ?? Infinity, now + HOUR);
      this.resolved = { ...next, from: now, until };
    }
    const due = Math.min(this.resolved.until, time.lapsesAt);
    scheduler.passed(scheduler.now + due - now);

    if (isLocked) this.watched = null;
    else this.watched ??= { since: now, held: false };
    this.holdsOpen =
      rules.opensWindowsOffline &&
      this.resolved.intent.hold !== null &&
      this.mayHoldWindow(this.inputs(rules, last), now);
  }

  exit(last: HubPolicy['exit']): HubPolicy['exit'] {
    const { rules, resolved } = this;
    let exit = resolved?.policy.exit ?? last;
    // Where no credential works, an exit that began to ask for one would shut people in.
    if (rules?.whenOffline === 'exit_only' && exit !== 'free') exit = last;
    if (exit !== 'manual' || !rules?.loopExitOffline) return exit;
    return resolved?.intent.scheduleMode === 'access_only'
      ? 'credential'
      : 'free';
  }

  /** Undefined where the last policy applies. That is always so for an output that moves a barrier. */
  outputOn(name: string): boolean | undefined {
    if (!this.resolved || this.movesBarrier(name)) return undefined;
    return this.resolved.policy.outputs[name]?.on ?? false;
  }

  movesBarrier(name: string): boolean {
    return this.output(name)?.movesBarrier ?? false;
  }

  /** What the hub's own lock makes of an output, given the monotonic time of the press. It needs no date. */
  underPanic(name: string, pressedAt: number): boolean | undefined {
    const { scheduler } = this;
    const setup = this.output(name);
    const forced = setup && underEmergencyLock(setup);
    if (!forced) return undefined;
    const { on, ends } = forced;
    return on && (ends === null || !scheduler.passed(pressedAt + ends));
  }

  private output(name: string): OutputSetup | undefined {
    return this.rules?.setup.outputs.find(each => each.name === name);
  }

  /** A window that was running when the watch began is held only if the backend had asked for that. */
  private mayHoldWindow(inputs: RuleInputs, now: number): boolean {
    if (!this.watched) return false;
    if (this.watched.held) return true;
    const { hold } = resolvePolicy(inputs, this.watched.since).intent;
    return !hold || (fromIso(hold.until) ?? Infinity) <= now;
  }

  private inputs(rules: ChannelRules, last: HubPolicy): RuleInputs {
    const { setup, schedules, timezone } = rules;
    return {
      setup,
      schedules,
      timezone,
      manual: manualStateIn(rules),
      emergencySince: fromIso(last.lockOrigin?.since ?? null),
    };
  }
}
