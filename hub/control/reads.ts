import { DECISION_WINDOW_MS, type ToHubOf } from '../../domain/hubMessages';
import type { ReasonCode } from '../../domain/vocabulary';
import type { Link } from '../link/link';
import type { Outbox } from '../link/outbox';
import type { Presented } from '../wiring';
import type { Motion } from './motion';
import type { Parts } from './parts';
import type { Attempt, Reporter } from './reporter';

interface Pending {
  attempt: Attempt;
  deadline: number;
  settle(opened: boolean): void;
}

/** Asks the backend about credentials. Every read ends as its decision, or as a denial that the hub reports. */
export class Reads {
  private readonly pending = new Map<string, Pending>();

  constructor(
    private readonly parts: Parts,
    private readonly motion: Motion,
    private readonly reporter: Reporter,
    private readonly link: Link,
    private readonly outbox: Outbox,
  ) {}

  /** Resolves to whether the barrier was opened. */
  present(read: Presented): Promise<boolean> {
    const { policy, scheduler } = this.parts;
    const attempt = this.reporter.attempt(read);
    if (!this.link.isUp) {
      this.reporter.ended(
        attempt,
        'denied',
        policy.lockReason ?? 'controller_offline',
      );
      return Promise.resolve(false);
    }
    const { id, channel } = attempt;
    const { method, direction, value, vehicleClass, ageMs = 0 } = read;
    // Should the power fail now, a grant must not stand in the history as if it had opened.
    this.outbox.reserve({
      ...attempt,
      result: 'denied',
      reasonCode: 'controller_offline',
    });
    this.link.send({
      type: 'read',
      id,
      channel,
      method,
      direction,
      value,
      vehicleClass,
    });
    return new Promise(settle => {
      this.pending.set(id, {
        attempt,
        deadline: scheduler.now + DECISION_WINDOW_MS - ageMs,
        settle,
      });
      scheduler.changed();
    });
  }

  async decided({ id, granted }: ToHubOf<'decision'>): Promise<void> {
    const { policy, scheduler } = this.parts;
    const read = this.pending.get(id);
    if (!read) return;
    this.pending.delete(id);
    if (!granted) return this.end(read, false);
    if (!policy.current || scheduler.now >= read.deadline)
      return this.deny(read, 'controller_offline');
    const refusal = await this.motion.admit({
      id,
      kind: 'ordinary',
      direction: read.attempt.direction,
      deadline: read.deadline,
    });
    if (!refusal) return this.end(read, true);
    this.deny(
      read,
      policy.lockReason ??
        (refusal === 'expired' ? 'controller_offline' : 'device_fault'),
    );
  }

  review(): void {
    const { policy, scheduler } = this.parts;
    for (const [id, read] of this.pending) {
      if (scheduler.passed(read.deadline)) {
        this.pending.delete(id);
        this.deny(read, policy.lockReason ?? 'controller_offline');
      }
    }
  }

  private end(read: Pending, opened: boolean): void {
    this.outbox.remove(read.attempt);
    read.settle(opened);
  }

  private deny(read: Pending, reason: ReasonCode): void {
    this.reporter.ended(read.attempt, 'denied', reason);
    read.settle(false);
  }
}
