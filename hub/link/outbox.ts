import type { Clock } from '../../domain/clock';
import type {
  FromHubOf,
  OutcomeEvent,
  PanicEvent,
} from '../../domain/hubMessages';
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
  /** It sets a panic lock, so it is kept even if there is no room. */
  locks?: boolean;
  /** It is sent once `message` is stored, so that the backend has the movement that it is about. */
  outcome?: OutcomeEvent;
}

type Subject = Pick<Report, 'id' | 'channel'>;

/** The channel is part of the key, because a group command has one id for all its channels. */
function keyOf({ id, channel }: Subject): string {
  return `${PREFIX}${id}/${channel}`;
}

/** Reports stay on disk, and are sent again, until the backend says that it has stored them. */
export class Outbox {
  private readonly waiting = new Map<string, Entry>();
  private readonly sent = new Map<string, Entry & { at: number }>();
  private readonly closes = new Map<string, string>();
  /** Reports that are still being made, each with its outcome if that was known first. */
  private readonly expected = new Map<string, OutcomeEvent | undefined>();
  private readonly quota = new Quota();
  private readonly losses: Losses;

  constructor(
    private readonly persistent: PersistentState,
    private readonly link: Link,
    private readonly clock: Clock,
    log: Log,
  ) {
    this.losses = new Losses(log);
    for (const entry of persistent.recallAll<Entry>(PREFIX))
      this.enqueue(entry);
  }

  get size(): number {
    return this.waiting.size + this.sent.size;
  }

  hasClose(channel: string): boolean {
    return [...this.closes.values()].includes(channel);
  }

  panics(): PanicEvent[] {
    return [...this.waiting.values(), ...this.sent.values()].flatMap(
      ({ message }) =>
        message.type === 'event' && message.kind === 'panic' ? message : [],
    );
  }

  add(message: Report, closes = false): void {
    const key = keyOf(message);
    const outcome = this.expected.get(key);
    this.expected.delete(key);
    this.keep({ message, closes, outcome });
  }

  /** Whether it is kept until the backend has stored it. */
  addPanic(message: PanicEvent, locks: boolean): boolean {
    return this.keep({ message, locks });
  }

  /** Replaces a report that the backend has not yet confirmed. */
  amend(message: Report): void {
    const key = keyOf(message);
    const entry = this.waiting.get(key) ?? this.sent.get(key);
    if (!entry) return;
    entry.message = message;
    this.persistent.keep(key, entry);
  }

  /** Announces a report that `add` or `abandon` will settle, so that its outcome does not overtake it. */
  expect(subject: Subject): void {
    this.expected.set(keyOf(subject), undefined);
  }

  abandon(subject: Subject): void {
    this.expected.delete(keyOf(subject));
  }

  addOutcome(outcome: OutcomeEvent): void {
    const key = keyOf({ id: outcome.of, channel: outcome.channel });
    const entry = this.waiting.get(key) ?? this.sent.get(key);
    if (entry) {
      entry.outcome = outcome;
      this.persistent.keep(key, entry);
    } else if (this.expected.has(key)) this.expected.set(key, outcome);
    else this.add(outcome);
  }

  /** Keeps a report that is sent only if the hub restarts before `remove` or `add` settles it. */
  reserve(message: Report): void {
    this.persistent.keep(keyOf(message), { message });
  }

  remove(report: Subject): void {
    const key = keyOf(report);
    const { outcome } = this.waiting.get(key) ?? this.sent.get(key) ?? {};
    this.waiting.delete(key);
    this.sent.delete(key);
    this.closes.delete(key);
    this.persistent.forget(key);
    // There is room again, so the counts of dropped events are final and can be sent.
    if (this.quota.release(key))
      for (const tally of this.losses.take()) this.add(tally);
    if (outcome) this.add(outcome);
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
    // The desk must hear of a panic lock before the days of passages that preceded it.
    if (this.link.isUp)
      for (const [key, entry] of this.waiting)
        if (entry.locks) this.send(key, entry);
    this.sendBacklog();
  }

  private keep(entry: Entry): boolean {
    if (!this.enqueue(entry)) {
      this.link.send(entry.message);
      return false;
    }
    const key = keyOf(entry.message);
    this.persistent.keep(key, entry);
    // A new report is sent ahead of any backlog, since a panic cannot wait.
    if (this.link.isUp) this.send(key, entry);
    return true;
  }

  /** False if there is no room: it is then only counted. Acknowledgements and such counts always fit, as an outage adds few. */
  private enqueue(entry: Entry): boolean {
    const { message } = entry;
    const key = keyOf(message);
    if (
      message.type === 'event' &&
      message.kind !== 'dropped' &&
      !this.quota.take(key, message) &&
      !entry.locks
    ) {
      this.persistent.forget(key);
      // Without its outcome a movement is still whole, so that is no gap in the history.
      if (message.kind !== 'outcome') this.reserve(this.losses.count(message));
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
