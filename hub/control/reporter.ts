import { v7 } from 'uuid';
import { isSecret } from '../../domain/access/credentials';
import type { PanicLock } from '../../domain/hubLocks';
import type { FromHubOf, PanicEvent } from '../../domain/hubMessages';
import type { MovementOutcome } from '../../domain/movement';
import { toIso } from '../../domain/time';
import type { Lock, MovementResult, ReasonCode } from '../../domain/vocabulary';
import type { Outbox } from '../link/outbox';
import type { TrustedTime } from '../time/trustedTime';
import type { Presented } from '../wiring';
import type { ActivePolicy } from './activePolicy';

export type MovementEvent = Extract<FromHubOf<'event'>, { kind: 'movement' }>;
/** Who tried to pass and when, before it is known how that ended. */
export type Attempt = Omit<MovementEvent, 'result' | 'reasonCode'>;

/** Writes one channel's events into the outbox. */
export class Reporter {
  constructor(
    private readonly channel: string,
    private readonly policy: ActivePolicy,
    private readonly time: TrustedTime,
    private readonly outbox: Outbox,
  ) {}

  attempt({
    method,
    direction,
    value,
    vehicleClass,
    ageMs = 0,
  }: Presented): Attempt {
    return {
      ...this.event(ageMs),
      kind: 'movement',
      method,
      direction,
      value: isSecret(method) ? null : value,
      vehicleClass,
    };
  }

  ended(
    attempt: Attempt,
    result: MovementResult,
    reasonCode: ReasonCode,
  ): void {
    this.outbox.add({ ...attempt, result, reasonCode });
  }

  /** An attempt whose opening is under way. Its outcome is held back until `ended` has reported it. */
  opening(read: Presented): Attempt {
    const attempt = this.attempt(read);
    this.outbox.expect(attempt);
    return attempt;
  }

  outcome(of: string, outcome: MovementOutcome): void {
    this.outbox.addOutcome({ ...this.event(0), kind: 'outcome', of, outcome });
  }

  panic(locked: PanicLock | null): PanicEvent {
    return { ...this.event(0), kind: 'panic', locked };
  }

  forcedOpen(lock: Lock): void {
    this.outbox.add({ ...this.event(0), kind: 'forced_open', lock });
  }

  private event(
    ageMs: number,
  ): Pick<Attempt, 'type' | 'id' | 'channel' | 'at' | 'hadPolicy'> {
    const now = this.time.now();
    return {
      type: 'event',
      id: v7(),
      channel: this.channel,
      at: now === null ? null : toIso(now - ageMs),
      hadPolicy: this.policy.current !== null,
    };
  }
}
