import { v7 } from 'uuid';
import type { DroppedEvent } from '../../domain/hubMessages';
import type { Log } from '../log';
import { shareOf, type LimitedEvent } from './quota';

/** Counts, for each channel, the events that did not fit into the outbox, so that the gap in the history is known. */
export class Losses {
  private readonly byChannel = new Map<string, DroppedEvent>();

  constructor(private readonly log: Log) {}

  /** Returns the channel's count so far. */
  count(event: LimitedEvent): DroppedEvent {
    const { channel, at } = event;
    const share = shareOf(event);
    const tally = this.byChannel.get(channel) ?? {
      type: 'event',
      kind: 'dropped',
      id: v7(),
      channel,
      at,
      lastAt: at,
      counts: { passages: 0, denials: 0, alarms: 0 },
    };
    this.byChannel.set(channel, tally);
    tally.lastAt = at;
    if (tally.counts[share]++ === 0)
      this.log.warn(
        `The outbox is full of ${share}: further ones at ${channel} are only counted`,
      );
    return tally;
  }

  /** Hands over the counts. Later losses get new ids, since the backend ignores a repeated id. */
  take(): DroppedEvent[] {
    const tallies = [...this.byChannel.values()];
    this.byChannel.clear();
    return tallies;
  }
}
