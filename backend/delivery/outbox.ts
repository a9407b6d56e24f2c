import type { Cancel } from '../../domain/clock';
import type { Delivery } from '../../domain/recipient';
import { SECOND, toIso } from '../../domain/time';
import {
  afterwards,
  afterwardsOrWhileWaiting,
  deleteRows,
  insert,
  query,
  type Change,
} from '../database/change';
import type { OutboxRow } from '../database/tables/alerts';
import type { Context } from '../context';
import type { Backlog } from '../services/backlog';
import { messageOf } from '../startupError';
import { Refused, Undeliverable, type Wording } from './carrier';

const LONGEST_PAUSE_MS = 15 * SECOND;

export interface Addressees {
  /** Undefined while the recipient's channel is not configured. */
  senderFor(
    recipientId: string,
  ): ((message: Wording) => Promise<void>) | undefined;
  addressDigest(recipientId: string): string;
  delivered(recipientId: string, result: Delivery): Change[];
}

/** One recipient's messages, sent one at a time so that an all-clear never overtakes its lock. */
interface RecipientQueue {
  waiting: OutboxRow[];
  sending: boolean;
  failures: number;
  /** The ids of later messages that were tried in place of a refused one, and refused too. */
  refused: Set<string>;
  cancelPause?: Cancel;
}

interface Attempt {
  status: Delivery['status'];
  refused: boolean;
}

function mostUrgent(messages: readonly OutboxRow[]): OutboxRow | undefined {
  return messages.find(each => each.urgent) ?? messages[0];
}

/** Keeps each message until a server has taken it. Recipients never wait for each other. */
export class Outbox {
  private readonly queues = new Map<string, RecipientQueue>();
  private stopped = false;

  constructor(
    private readonly context: Context,
    private readonly addressees: Addressees,
    private readonly backlog: Backlog,
  ) {}

  async start(): Promise<void> {
    const stored = await this.context.db.read
      .selectFrom('outbox')
      .selectAll()
      .orderBy('id')
      .execute();
    for (const message of stored) this.enqueue(message);
  }

  /** A message that is on its way stays stored, and is sent again at the next start. */
  stop(): void {
    this.stopped = true;
    for (const queue of this.queues.values()) queue.cancelPause?.();
  }

  post(message: Omit<OutboxRow, 'createdAt'>): Change[] {
    const row = { ...message, createdAt: this.context.clock.now() };
    return [
      insert('outbox', row),
      afterwardsOrWhileWaiting(() => this.enqueue(row)),
    ];
  }

  waitingFor(recipientId: string): readonly OutboxRow[] {
    return this.queues.get(recipientId)?.waiting ?? [];
  }

  discard(recipientId: string): Change[] {
    return [
      deleteRows('outbox', { recipientId }),
      afterwards(() => this.queues.get(recipientId)?.waiting.splice(0)),
    ];
  }

  discardBefore(time: number): Change[] {
    return [
      query(db =>
        db.deleteFrom('outbox').where('createdAt', '<', time).execute(),
      ),
      afterwards(() => {
        for (const queue of this.queues.values())
          queue.waiting = queue.waiting.filter(each => each.createdAt >= time);
      }),
    ];
  }

  /** In memory only. */
  rewriteTexts(rewrite: (text: string) => string): void {
    for (const { waiting } of this.queues.values())
      for (const message of waiting) message.text = rewrite(message.text);
  }

  /** One attempt, whose result is returned and not stored. */
  async attempt(send: () => Promise<void>): Promise<Delivery> {
    const at = (): string => toIso(this.context.clock.now());
    try {
      await send();
      return { status: 'sent', at: at(), error: null };
    } catch (error) {
      const status = error instanceof Undeliverable ? 'failed' : 'retrying';
      return {
        status,
        at: at(),
        error: messageOf(error).slice(0, 300),
      };
    }
  }

  /** Sends what waits for a recipient now, also if a retry was due later. */
  wake(recipientId: string): void {
    const queue = this.queues.get(recipientId);
    if (!queue || queue.sending || this.stopped) return;
    queue.cancelPause?.();
    queue.sending = true;
    void this.drain(recipientId, queue);
  }

  private enqueue(message: OutboxRow): void {
    const queue = this.queues.get(message.recipientId) ?? {
      waiting: [],
      sending: false,
      failures: 0,
      refused: new Set(),
    };
    this.queues.set(message.recipientId, queue);
    queue.waiting.push(message);
    this.wake(message.recipientId);
  }

  private async drain(
    recipientId: string,
    queue: RecipientQueue,
  ): Promise<void> {
    for (;;) {
      const message = mostUrgent(queue.waiting);
      if (!message) break;
      let result = await this.deliver(queue, message);
      if (result?.refused) result = await this.getPast(queue, message);
      if (!result || this.stopped) break;

      if (result.status === 'retrying') {
        const pause = Math.min(
          SECOND * 2 ** queue.failures++,
          LONGEST_PAUSE_MS,
        );
        queue.cancelPause = this.context.clock.after(pause, () =>
          this.wake(recipientId),
        );
        break;
      }
      queue.failures = 0;
      queue.refused.clear();
    }
    queue.sending = false;
  }

  /**
   * One message that a server will never take must not hold up later alerts. If it takes another one and
   * still refuses this one, the fault lies with the message, which is then given up.
   */
  private async getPast(
    queue: RecipientQueue,
    message: OutboxRow,
  ): Promise<Attempt | undefined> {
    // Each gets one such try, or it could overtake this one at the moment when the owner mends the server.
    const other = mostUrgent(
      queue.waiting.filter(
        each => each !== message && !queue.refused.has(each.id),
      ),
    );
    const result = other && (await this.deliver(queue, other));
    if (other && result?.refused) queue.refused.add(other.id);
    return result?.status === 'sent'
      ? this.deliver(queue, message, { refusalIsFinal: true })
      : { status: 'retrying', refused: true };
  }

  /** One attempt, with its result stored. Undefined if there is nothing to send with, or the backend stops. */
  private async deliver(
    queue: RecipientQueue,
    message: OutboxRow,
    { refusalIsFinal = false } = {},
  ): Promise<Attempt | undefined> {
    const { recipientId } = message;
    const send = this.addressees.senderFor(recipientId);
    if (!send || this.stopped) return undefined;
    const addressDigest = this.addressees.addressDigest(recipientId);
    let refused = false;
    const result = await this.attempt(() =>
      send(message).catch((error: unknown) => {
        refused = error instanceof Refused;
        throw refused && refusalIsFinal
          ? new Undeliverable(messageOf(error))
          : error;
      }),
    );
    if (this.stopped) return undefined;
    // The server's answer may quote the address, so it is kept for admins and not logged.
    if (result.status !== 'sent')
      this.context.log.warn(
        { recipientId, status: result.status },
        'An alert message was not delivered',
      );
    await this.record(queue, message, result, addressDigest);
    return { status: result.status, refused };
  }

  private async record(
    queue: RecipientQueue,
    message: OutboxRow,
    result: Delivery,
    addressDigest: string,
  ): Promise<void> {
    const changes = this.addressees.delivered(message.recipientId, result);
    if (result.status !== 'retrying') {
      queue.waiting = queue.waiting.filter(each => each !== message);
      changes.push(
        deleteRows('outbox', { id: message.id }),
        insert('sentMessages', {
          id: message.id,
          addressDigest,
          status: result.status,
          at: Date.parse(result.at),
        }),
        afterwards(() =>
          this.context.feed.publish({ type: 'changed', subject: 'alerts' }),
        ),
      );
    }
    // A message that left while the disk was full is stored later, and must then be struck off.
    const stored: Promise<unknown> =
      result.status === 'retrying'
        ? this.context.db.commit(changes)
        : this.backlog.storeIfRoom(changes);
    await stored.catch((err: unknown) =>
      this.context.log.error(
        { err },
        'The result of a delivery was not stored',
      ),
    );
  }
}
