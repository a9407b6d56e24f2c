import {
  BACKEND_DECIDES_WITHIN_MS,
  DECISION_WINDOW_MS,
  type ToHubOf,
} from '../../domain/hubMessages';
import type { ReasonCode } from '../../domain/vocabulary';
import type { OfflineAccess, Verdict } from '../copy/offlineAccess';
import type { Link } from '../link/link';
import type { Outbox } from '../link/outbox';
import type { PersistentState } from '../persistentState';
import type { Pictures } from '../pictures/pictures';
import type { Presented } from '../wiring';
import type { Motion } from './motion';
import type { Parts } from './parts';
import type { Attempt, Reporter } from './reporter';

interface Deps {
  link: Link;
  pictures: Pictures;
  outbox: Outbox;
  persistent: PersistentState;
  offline: OfflineAccess;
}

interface Pending {
  read: Presented;
  attempt: Attempt;
  /** When the hub stops waiting and asks its copy. Null once the copy could not decide. */
  copyAt: number | null;
  deadline: number;
  settle(opened: boolean): void;
}

/** Every read ends once: as the backend's decision, or as the hub's, which it then reports. */
export class Reads {
  private readonly pending = new Map<string, Pending>();

  constructor(
    private readonly parts: Parts,
    private readonly motion: Motion,
    private readonly reporter: Reporter,
    private readonly deps: Deps,
  ) {}

  /** Resolves to whether the barrier was opened. */
  present(read: Presented): Promise<boolean> {
    const { scheduler } = this.parts;
    const { link, outbox } = this.deps;
    const attempt = this.reporter.attempt(read);
    const { id, channel } = attempt;
    const { method, direction, value, vehicleClass, ageMs = 0 } = read;
    this.deps.pictures.noteRead(id, channel, read);
    return new Promise(settle => {
      const pending = {
        read,
        attempt,
        copyAt: scheduler.now + BACKEND_DECIDES_WITHIN_MS,
        deadline: scheduler.now + DECISION_WINDOW_MS - ageMs,
        settle,
      };
      if (!link.isUp) {
        if (!this.decideHere(pending)) this.giveUp(pending);
        return;
      }
      // Should the power fail now, a grant must not stand in the history as if it had opened.
      outbox.reserve({
        ...attempt,
        result: 'denied',
        reasonCode: 'controller_offline',
      });
      link.send({
        type: 'read',
        id,
        channel,
        method,
        direction,
        value,
        vehicleClass,
      });
      this.pending.set(id, pending);
      scheduler.changed();
    });
  }

  async decided(decision: ToHubOf<'decision'>): Promise<void> {
    const pending = this.pending.get(decision.id);
    if (!pending) return;
    this.pending.delete(decision.id);
    this.deps.offline.heard(pending.read, decision, pending.copyAt === null);
    const refusal = decision.granted ? await this.open(pending) : null;
    if (refusal) return this.deny(pending, refusal);
    this.deps.outbox.remove(pending.attempt);
    pending.settle(decision.granted);
  }

  review(): void {
    const { scheduler } = this.parts;
    for (const [id, pending] of this.pending) {
      if (scheduler.passed(pending.deadline)) {
        this.pending.delete(id);
        this.giveUp(pending);
      } else if (pending.copyAt !== null && scheduler.passed(pending.copyAt)) {
        pending.copyAt = null;
        if (this.decideHere(pending)) this.pending.delete(id);
      }
    }
  }

  /** Whether the copy could decide. */
  private decideHere(pending: Pending): boolean {
    const { current, lock } = this.parts.policy;
    const { id, channel } = pending.attempt;
    const verdict =
      current && this.deps.offline.decide(id, pending.read, { channel, lock });
    if (verdict) void this.carryOut(pending, verdict);
    return Boolean(verdict);
  }

  private async carryOut(
    pending: Pending,
    { granted, reasonCode, decision }: Verdict,
  ): Promise<void> {
    const { outbox, persistent, offline } = this.deps;
    const { attempt } = pending;
    attempt.decision = decision;
    if (!granted) return this.deny(pending, reasonCode);
    // Nothing opens before its record is on disk.
    outbox.reserve({ ...attempt, result: 'granted', reasonCode });
    outbox.expect(attempt);
    persistent.save();
    const refusal = await this.open(pending);
    if (refusal) {
      offline.notOpened(attempt.id);
      decision.checks.push({
        check: 'delivery',
        passed: false,
        grantedAs: reasonCode,
      });
      return this.deny(pending, refusal);
    }
    this.reporter.ended(attempt, 'granted', reasonCode);
    pending.settle(true);
  }

  /** Null once the barrier is being opened; otherwise why not. */
  private async open({
    attempt: { id, direction },
    deadline,
  }: Pending): Promise<ReasonCode | null> {
    const { policy, scheduler } = this.parts;
    if (!policy.current || scheduler.now >= deadline)
      return 'controller_offline';
    const refusal = await this.motion.admit({
      id,
      kind: 'ordinary',
      direction,
      deadline,
    });
    if (!refusal) return null;
    return (
      policy.lockReason ??
      (refusal === 'expired' ? 'barrier_busy' : 'device_fault')
    );
  }

  private giveUp(pending: Pending): void {
    this.deny(pending, this.parts.policy.lockReason ?? 'controller_offline');
  }

  private deny(pending: Pending, reason: ReasonCode): void {
    this.reporter.ended(pending.attempt, 'denied', reason);
    pending.settle(false);
  }
}
