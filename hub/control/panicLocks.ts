import { v7 } from 'uuid';
import type { Clock } from '../../domain/clock';
import type { OnSiteReleaseInput } from '../../domain/hubLocks';
import type { PanicEvent } from '../../domain/hubMessages';
import { fromIso, toIso } from '../../domain/time';
import type { Outbox } from '../link/outbox';

interface Press {
  event: PanicEvent;
  /** Monotonic. Unknown for a press of an earlier run. */
  pressedAt?: number;
}

/**
 * The locks that the hub set by itself. Each stands for as long as its event waits in the outbox: that
 * survives a power cut, and the backend sends its own lock before it says that the event is stored.
 */
export class PanicLocks {
  private readonly presses = new Map<string, Press>();
  /** By channel, the first press that locks it. */
  private locking = new Map<string, Press>();

  constructor(
    private readonly outbox: Outbox,
    private readonly clock: Clock,
    private readonly now: () => number | null,
    private readonly onChange: () => void,
  ) {
    for (const event of outbox.panics())
      if (event.locked && !event.locked.released)
        this.presses.set(event.id, { event });
    this.index();
  }

  covers(channel: string): boolean {
    return this.locking.has(channel);
  }

  /** The monotonic time of the press that locked the channel; long ago where that cannot be known. */
  pressedAt(channel: string): number {
    const press = this.locking.get(channel);
    if (press?.pressedAt !== undefined) return press.pressedAt;
    const [at, now] = [fromIso(press?.event.at ?? null), this.now()];
    return at === null || now === null
      ? -Infinity
      : this.clock.monotonic() - (now - at);
  }

  press(event: PanicEvent): void {
    const locksMore = event.locked?.channels.some(each => !this.covers(each));
    const isKept = this.outbox.addPanic(event, Boolean(locksMore));
    if (!isKept || !event.locked?.channels.length) return;
    this.presses.set(event.id, { event, pressedAt: this.clock.monotonic() });
    this.changed();
  }

  stored(id: string): void {
    if (this.presses.delete(id)) this.changed();
  }

  /** Ends them all, and adds that to their events. Returns the channels that they covered. */
  release(input: OnSiteReleaseInput): string[] {
    const channels = [...this.locking.keys()];
    const ids = new Map<string, string>();
    for (const { event } of this.presses.values()) {
      const id = ids.get(event.channel) ?? v7();
      ids.set(event.channel, id);
      const released = { ...input, id, at: toIso(this.now()) };
      this.outbox.amend({
        ...event,
        locked: event.locked && { ...event.locked, released },
      });
    }
    this.presses.clear();
    this.changed();
    return channels;
  }

  private changed(): void {
    this.index();
    this.onChange();
  }

  private index(): void {
    this.locking = new Map();
    for (const press of this.presses.values())
      for (const channel of press.event.locked?.channels ?? [])
        if (!this.covers(channel)) this.locking.set(channel, press);
  }
}
