import { MINUTE, SECOND, toIso } from '../../../domain/time';
import type { WebhookResult } from '../../../domain/webhook';
import type { Context } from '../../context';
import { afterwards, updateRows, deleteRows } from '../../database/change';
import { countEvents, oldestEvents } from '../../database/queries/integrations';
import type {
  WebhookEventRow,
  WebhookRow,
} from '../../database/tables/integrations';
import { newId } from '../../newId';
import { personalData } from './events';
import { Receiver } from './receiver';

export const MOST_WAITING = 10_000;
/** Deleted in one commit once they are sent. After a crash, that many can come again. */
const SENT_AT_ONCE = 20;
const DROPPED_AT_ONCE = 500;
const LONGEST_PAUSE_MS = 30 * SECOND;
const WARN_AFTER_MS = MINUTE;

export interface SendStatus {
  lastResult: WebhookResult | null;
  failingSince: number | null;
  dropped: number;
  /** Events were dropped since nothing last waited. */
  overflowing: boolean;
}

export const NEVER_SENT: SendStatus = {
  lastResult: null,
  failingSince: null,
  dropped: 0,
  overflowing: false,
};

/** Sends one webhook's events, oldest first. None is sent before the one ahead of it was taken. */
export class Sender {
  readonly status: SendStatus;
  waiting = 0;
  private receiver: Receiver;
  private running: Promise<void> | undefined;
  private hasNews = false;
  private failures = 0;
  private endPause: (() => void) | undefined;
  private stopped = false;

  constructor(
    private readonly context: Context,
    public row: WebhookRow,
    private readonly afterRound: () => Promise<void>,
  ) {
    this.status = JSON.parse(row.status) as SendStatus;
    this.receiver = this.connect();
  }

  needsAttention(): boolean {
    const { failingSince, overflowing } = this.status;
    const now = this.context.clock.now();
    return (
      overflowing ||
      (this.row.active === 1 && now - (failingSince ?? now) >= WARN_AFTER_MS)
    );
  }

  noteAdded(): void {
    this.waiting += 1;
    this.wake();
  }

  wake(): void {
    this.hasNews = true;
    if (!this.stopped) this.running ??= this.run();
  }

  change(row: WebhookRow): void {
    const moved = row.url !== this.row.url;
    this.row = row;
    if (moved) {
      this.receiver.close();
      this.receiver = this.connect();
    }
    this.retryNow();
  }

  /** It goes past whatever waits, and is tried once. */
  async test(): Promise<WebhookResult> {
    const result = await this.receiver.post(newId(), {
      type: 'test',
      timestamp: toIso(this.context.clock.now()),
      data: {},
    });
    this.status.lastResult = result;
    await this.store([]);
    if (result.outcome === 'delivered') this.retryNow();
    return result;
  }

  /** An event that is on its way stays stored, and is sent again at the next start. */
  async stop(): Promise<void> {
    this.stopped = true;
    this.receiver.close();
    this.endPause?.();
    await this.running;
  }

  private connect(): Receiver {
    const { clock, secrets } = this.context;
    return new Receiver(clock, this.row.url, secrets.open(this.row.secret));
  }

  private retryNow(): void {
    this.failures = 0;
    this.endPause?.();
    this.wake();
  }

  private async run(): Promise<void> {
    while (!this.stopped && (this.hasNews || this.waiting > 0)) {
      this.hasNews = false;
      const { row } = this;
      const flows = await this.round().catch((err: unknown) => {
        this.context.log.warn({ err }, "A webhook's events could not be read");
        this.hasNews = true;
        return false;
      });
      if (flows) this.failures = 0;
      else if (!this.stopped && row === this.row) await this.pause();
    }
    this.running = undefined;
  }

  /** Resolves with false if the next round has to wait. */
  private async round(): Promise<boolean> {
    const { db } = this.context;
    await this.dropSurplus();
    const events = await oldestEvents(db, this.row.id, SENT_AT_ONCE);
    const sent: WebhookEventRow[] = [];
    for (const event of events) {
      if (!(await this.send(event))) break;
      sent.push(event);
    }
    if (sent.length >= this.waiting)
      Object.assign(this.status, { failingSince: null, overflowing: false });
    await this.store(sent);
    await this.afterRound();
    return sent.length === events.length;
  }

  private async dropSurplus(): Promise<void> {
    const { db } = this.context;
    this.waiting = await countEvents(db, this.row.id);
    while (this.waiting > MOST_WAITING && !this.stopped) {
      const surplus = Math.min(this.waiting - MOST_WAITING, DROPPED_AT_ONCE);
      const events = await oldestEvents(db, this.row.id, surplus);
      if (events.length === 0) return;
      await this.store(events);
      this.status.dropped += events.length;
      this.status.overflowing = true;
    }
  }

  private async send(event: WebhookEventRow): Promise<boolean> {
    const { db, clock } = this.context;
    const { row } = this;
    const data = JSON.parse(event.data) as { id: string };
    const personal =
      row.includePersonalData && (await personalData(db, event.topic, data.id));
    if (this.stopped || !row.active || row !== this.row) return false;
    const result = await this.receiver.post(event.id, {
      type: `${event.topic}.${event.change}`,
      timestamp: toIso(event.at),
      data: { ...data, ...(personal || {}) },
    });
    const delivered = result.outcome === 'delivered';
    if (delivered || !this.stopped) {
      this.status.lastResult = result;
      this.status.failingSince = delivered
        ? null
        : (this.status.failingSince ?? clock.now());
    }
    return delivered;
  }

  private store(done: readonly WebhookEventRow[]): Promise<void> {
    return this.context.db.commit([
      ...(done.length > 0
        ? [deleteRows('webhookEvents', { seq: done.map(({ seq }) => seq) })]
        : []),
      updateRows(
        'webhooks',
        { id: this.row.id },
        { status: JSON.stringify(this.status) },
      ),
      afterwards(() => {
        this.waiting = Math.max(0, this.waiting - done.length);
      }),
    ]);
  }

  private pause(): Promise<void> {
    const ms = Math.min(LONGEST_PAUSE_MS, SECOND * 2 ** this.failures++);
    return new Promise(resolve => {
      const cancel = this.context.clock.after(ms, resolve);
      this.endPause = () => {
        cancel();
        resolve();
      };
    });
  }
}
