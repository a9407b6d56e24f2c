import type { FromHubOf } from '../../domain/hubMessages';
import type { Log } from '../log';

/** Each kind has its own room, so that a chattering reader cannot crowd out a passage or an alarm. */
export const OUTBOX_LIMITS = {
  passages: 50_000,
  denials: 5000,
  alarms: 1000,
};
type Kind = keyof typeof OUTBOX_LIMITS;
type Event = FromHubOf<'event'>;

function kindOf(event: Event): Kind {
  if (event.kind !== 'movement') return 'alarms';
  return event.result === 'granted' ? 'passages' : 'denials';
}

/** Bounds the events that wait in the outbox. The oldest stay: they correct grants that the outage cut off. */
export class Quota {
  private readonly kinds = new Map<string, Kind>();
  private readonly held = { passages: 0, denials: 0, alarms: 0 };
  private readonly refused = { passages: 0, denials: 0, alarms: 0 };

  constructor(private readonly log: Log) {}

  /** Whether there was room for it. */
  take(key: string, event: Event): boolean {
    const kind = kindOf(event);
    if (this.held[kind] >= OUTBOX_LIMITS[kind]) {
      if (this.refused[kind]++ === 0)
        this.log.warn(
          `The outbox is full of ${kind}: further ones are not kept`,
        );
      return false;
    }
    this.kinds.set(key, kind);
    this.held[kind] += 1;
    return true;
  }

  release(key: string): void {
    const kind = this.kinds.get(key);
    if (!kind) return;
    this.kinds.delete(key);
    this.held[kind] -= 1;
    if (this.refused[kind] > 0)
      this.log.warn(
        `${this.refused[kind]} ${kind} did not fit into the outbox`,
      );
    this.refused[kind] = 0;
  }
}
