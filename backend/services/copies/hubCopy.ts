import type { Cancel } from '../../../domain/clock';
import { type CopyRecord, readerOf } from '../../../domain/copy/records';
import type { ToHubOf } from '../../../domain/hubMessages';
import { MINUTE } from '../../../domain/time';
import type { Context } from '../../context';
import { newId } from '../../newId';
import type { Connections, KnownController } from '../barriers/connections';
import { type CopyPages, needsWholeCopy } from './copyPages';
import type { CopySource, CopyState } from './copySource';

interface Deps {
  source: CopySource;
  pages: CopyPages;
  connections: Connections;
  /** What the hub has confirmed has changed, and should be saved. */
  onConfirmed(): void;
}

export interface Confirmed extends CopyState {
  /** Null: the hub may hold another copy, or the changes since then are no longer kept. */
  stamp: string | null;
  /** It comes from a back-up. The hub may have been in contact long after that, so nobody knows when its copy lapses. */
  restored?: boolean;
}

interface Line {
  send(part: ToHubOf<'copy'>): void;
  /** That of the copy which the hub says it has. */
  stamp: string | null;
  inStep: boolean;
  confirm?(ok: boolean): void;
}

/** A lock that follows on the same connection waits for one part at most, so parts are small and go one by one. */
const RECORDS_A_PART = 50;
const RETRY_AFTER_MS = MINUTE;

/** Keeps one hub's copy up to date, and knows what that hub has. */
export class HubCopy {
  private line: Line | null = null;
  /** Its last part was sent. If the answer was lost, the next hello tells whether it arrived. */
  private unconfirmed: Confirmed | null = null;
  /** The revision of a copy that is on its way. */
  private sending = Infinity;
  private working: Promise<void> | null = null;
  private due = false;
  private cancelRetry: Cancel | undefined;
  private stopped = false;

  constructor(
    private readonly context: Context,
    private readonly deps: Deps,
    readonly controller: KnownController,
    public confirmed: Confirmed | null,
  ) {
    this.publish(false);
  }

  /** The changes up to this revision are of no more use to this hub. */
  get needsChangesAfter(): number {
    const { stamp, revision } = this.confirmed ?? {};
    return Math.min(this.sending, (stamp ? revision : null) ?? Infinity);
  }

  connected(stamp: string | null, send: Line['send']): void {
    this.disconnected();
    if (this.confirmed?.stamp && stamp === this.unconfirmed?.stamp)
      this.adopt(this.unconfirmed);
    if (this.confirmed?.stamp && stamp !== this.confirmed.stamp) {
      this.adopt({ ...this.confirmed, stamp: null });
      this.publish(false);
    }
    this.line = { send, stamp, inStep: false };
    this.update();
  }

  disconnected(): void {
    const { line } = this;
    this.line = null;
    line?.confirm?.(false);
    this.cancelRetry?.();
    this.cancelRetry = undefined;
  }

  answered(ok: boolean): void {
    this.line?.confirm?.(ok);
  }

  /** Sends what has changed, or for a hub that is away only finds out whether anything has. */
  update(): void {
    this.due = true;
    this.working ??= this.work().finally(() => (this.working = null));
  }

  async stop(): Promise<void> {
    this.stopped = true;
    this.disconnected();
    await this.working;
  }

  private async work(): Promise<void> {
    while (this.due && !this.stopped && !this.cancelRetry) {
      this.due = false;
      const { line } = this;
      const ok = await this.catchUp(line).catch((err: unknown) => {
        this.context.log.error({ err }, "A hub's copy was not sent");
        return false;
      });
      this.sending = Infinity;
      if (!ok && line && line === this.line) this.retryLater(line);
    }
  }

  private retryLater(line: Line): void {
    line.stamp = null;
    this.controller.connection.copyStored(false);
    this.publish(false);
    this.cancelRetry = this.context.clock.after(RETRY_AFTER_MS, () => {
      this.cancelRetry = undefined;
      this.update();
    });
  }

  private async catchUp(line: Line | null): Promise<boolean> {
    const { source, pages } = this.deps;
    const { id } = this.controller.row;
    const from = this.confirmed;
    this.sending = 0;
    const to = await source.stateOf(id);
    this.sending = to.revision;
    const whole =
      !from?.stamp ||
      (line !== null && line.stamp !== from.stamp) ||
      needsWholeCopy(from.scope, to.scope);
    if (whole) this.publish(false);
    if (whole && !line) return false;

    const waiting: CopyRecord[] = [];
    let first = true;
    const send = (stamp: string | null): Promise<boolean> => {
      const records = waiting.splice(0, RECORDS_A_PART);
      const part = { type: 'copy', whole, first, stamp, records } as const;
      first = false;
      return this.deliver(line, part);
    };
    const lacking = whole ? pages.whole(id, to) : pages.changes(id, from, to);
    for await (const page of lacking) {
      if (line !== this.line || this.stopped) return false;
      waiting.push(...page);
      if (!line && waiting.length > 0) {
        this.publish(false);
        return false;
      }
      while (waiting.length > RECORDS_A_PART)
        if (!(await send(null))) return false;
    }

    const isUnchanged =
      !whole && waiting.length === 0 && to.rules === from.rules;
    if (isUnchanged && (line ? line.inStep : !this.unconfirmed)) {
      if (to.revision !== from.revision) this.adopt({ ...from, ...to });
    } else if (!line) {
      this.publish(false);
      return false;
    } else {
      const next = { ...to, stamp: newId() };
      this.unconfirmed = next;
      if (!(await send(next.stamp))) return false;
      Object.assign(line, { stamp: next.stamp, inStep: true });
      if (line === this.line) this.controller.connection.copyStored(true);
      this.adopt(next);
    }
    this.publish(true);
    return true;
  }

  private deliver(line: Line | null, part: ToHubOf<'copy'>): Promise<boolean> {
    this.publish(false);
    return new Promise(resolve => {
      if (!line || line !== this.line) return resolve(false);
      line.confirm = resolve;
      line.send(part);
    });
  }

  private adopt(confirmed: Confirmed): void {
    this.confirmed = confirmed;
    this.unconfirmed = null;
    this.deps.onConfirmed();
  }

  private publish(upToDate: boolean): void {
    if (this.stopped) return;
    const { records = [], restored } = this.confirmed ?? {};
    const site = restored ? null : readerOf(records).get('site', '');
    const decidesAt: Record<string, string> = {};
    for (const { kind, id: channel, body } of records)
      if (kind === 'barrier' && body) decidesAt[channel] = body.id;
    this.deps.connections.setCopy(this.controller, {
      upToDate,
      offlineDays: site?.offlineDays ?? null,
      decidesAt,
    });
  }
}
