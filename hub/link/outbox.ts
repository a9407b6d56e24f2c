import type { Clock } from '../../domain/clock';
import type { FromHubOf } from '../../domain/hubMessages';
import type { Log } from '../log';
import type { PersistentState } from '../persistentState';
import type { Link } from './link';
import { Losses } from './losses';
import { Quota } from './quota';

const PREFIX = 'outbox/';
/** A long backlog goes out in portions, so that reads and acknowledgements are not stuck behind it. */
const PORTION = 200;
const RESEND_AFTER_MS = 10_000;

export type Report = FromHubOf<'event' | 'ack'>;

interface Entry {
  message: Report;
  /** It acknowledges a Close: the channel takes up no hold until it is stored. */
  closes?: boolean;
}

/** A group command has one id for all its channels. */
function keyOf({ id, channel }: { id: string; channel: string }): string {
  return `${PREFIX}${id}/${channel}`;
}

/** Reports stay on disk, and are sent again, until the backend says that it has stored them. */
export class Outbox {
  private readonly waiting = new Map<string, Entry>();
  private readonly sent = new Map<string, Entry & { at: number }>();
  private readonly closes = new Map<string, string>();
  private readonly quota = new Quota();
  private readonly losses: Losses;

  constructor(
    private readonly memory: PersistentState,
    private readonly link: Link,
    private readonly clock: Clock,
    log: Log,
  ) {
    this.losses = new Losses(log);
    for (const entry of memory.recallAll<Entry>(PREFIX)) this.enqueue(entry);
  }

  get size(): number {
    return this.waiting.size + this.sent.size;
  }

  hasClose(channel: string): boolean {
    return [...this.closes.values()].includes(channel);
  }

  add(message: Report, closes = false): void {
    const key = keyOf(message);
    const entry = { message, closes };
    if (!this.enqueue(entry)) {
      this.link.send(message);
      return;
    }
    this.memory.keep(key, entry);
    // What happens now overtakes any backlog: a panic cannot wait.
    if (this.link.isUp) this.send(key, entry);
  }

  /** Keeps a report that is sent only if the hub restarts before `remove` or `add` settles it. */
  reserve(message: Report): void {
    this.memory.keep(keyOf(message), { message });
  }

  remove(report: { id: string; channel: string }): void {
    const key = keyOf(report);
    this.waiting.delete(key);
    this.sent.delete(key);
    this.closes.delete(key);
    this.memory.forget(key);
    // The backend stores again, so the counts of what was dropped are final.
    if (this.quota.release(key))
      for (const tally of this.losses.take()) this.add(tally);
    this.sendBacklog();
  }

  /** On a new connection everything is due again; on a standing one, what has gone unanswered. */
  requeue(all: boolean): void {
    const overdue = this.clock.monotonic() - RESEND_AFTER_MS;
    for (const [key, entry] of this.sent) {
      if (all || entry.at <= overdue) {
        this.sent.delete(key);
        this.waiting.set(key, entry);
      }
    }
    this.sendBacklog();
  }

  /** False if there is no room: it is then only counted. Acknowledgements and such counts always fit, as an outage adds few. */
  private enqueue(entry: Entry): boolean {
    const { message } = entry;
    const key = keyOf(message);
    if (
      message.type === 'event' &&
      message.kind !== 'dropped' &&
      !this.quota.take(key, message)
    ) {
      this.memory.forget(key);
      this.reserve(this.losses.count(message));
      return false;
    }
    this.waiting.set(key, entry);
    if (entry.closes) this.closes.set(key, message.channel);
    return true;
  }

  private sendBacklog(): void {
    if (!this.link.isUp) return;
    for (const [key, entry] of this.waiting) {
      if (this.sent.size >= PORTION) return;
      this.send(key, entry);
    }
  }

  private send(key: string, entry: Entry): void {
    this.waiting.delete(key);
    this.sent.set(key, { ...entry, at: this.clock.monotonic() });
    this.link.send(entry.message);
  }
}
