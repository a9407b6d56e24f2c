import type { EventCounts, FromHubOf } from '../../domain/hubMessages';

/** Each kind has its own room, so that a chattering reader cannot crowd out a passage or an alarm. */
export const OUTBOX_LIMITS: EventCounts = {
  passages: 50_000,
  denials: 5000,
  alarms: 1000,
};
export type LimitedEvent = Exclude<FromHubOf<'event'>, { kind: 'dropped' }>;

export function shareOf(event: LimitedEvent): keyof EventCounts {
  if (event.kind === 'outcome') return 'passages';
  if (event.kind !== 'movement') return 'alarms';
  return event.result === 'granted' ? 'passages' : 'denials';
}

/** Bounds the events that wait in the outbox. When it is full, new events are dropped and old ones kept, because those take back grants that the outage cut off. */
export class Quota {
  private readonly shares = new Map<string, keyof EventCounts>();
  private readonly held: EventCounts = { passages: 0, denials: 0, alarms: 0 };

  /** Whether there was room for it. */
  take(key: string, event: LimitedEvent): boolean {
    const share = shareOf(event);
    if (this.held[share] >= OUTBOX_LIMITS[share]) return false;
    this.shares.set(key, share);
    this.held[share] += 1;
    return true;
  }

  /** Whether that made room. */
  release(key: string): boolean {
    const share = this.shares.get(key);
    if (share) this.held[share] -= 1;
    return this.shares.delete(key);
  }
}
