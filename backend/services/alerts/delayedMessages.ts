import { ALERT_RULES, type AlertCode } from '../../../domain/alert';
import type { Cancel } from '../../../domain/clock';
import { MINUTE, OFFLINE_AFTER_MS, SECOND } from '../../../domain/time';
import type { Context } from '../../context';
import type { AlertRow } from '../../database/tables/alerts';
import type { AlertStore } from './alertStore';
import type { Notifier } from './notifier';

/** Other events are over once they have happened, so a suppressed one is never sent. */
const STAND_UNTIL_ACKNOWLEDGED: readonly AlertCode[] = ['panic', 'forced_open'];

/**
 * Sends suppressed alerts when their 15 minutes end, and escalates those that nobody has acknowledged.
 * Both follow from the stored alerts alone, so a restart loses neither.
 */
export class DelayedMessages {
  private cancel: Cancel | undefined;
  private sending: Promise<void> | undefined;
  private graceEndsAt = 0;

  constructor(
    private readonly context: Context,
    private readonly store: AlertStore,
    private readonly notifier: Notifier,
  ) {}

  start(): void {
    const { clock, log } = this.context;
    this.graceEndsAt = clock.monotonic() + OFFLINE_AFTER_MS;
    this.cancel = clock.every(SECOND, () => {
      this.sending ??= this.send()
        .catch((err: unknown) =>
          log.error({ err }, 'Delayed alert messages could not be stored'),
        )
        .finally(() => (this.sending = undefined));
    });
  }

  async stop(): Promise<void> {
    this.cancel?.();
    await this.sending;
  }

  private async send(): Promise<void> {
    const late = this.standing().filter(row => this.suppressionIsOver(row));
    if (late.length > 0) await this.store.commit(this.store.announceLate(late));

    const overdue = this.standing().filter(
      row => this.escalatesTo(row).length > 0,
    );
    if (overdue.length > 0)
      await this.store.commitEscalation(
        this.notifier.notify(overdue, row => this.escalatesTo(row)),
      );
  }

  private standing(): AlertRow[] {
    return this.store.standing().filter(row => !this.store.isClearing(row));
  }

  private suppressionIsOver(row: AlertRow): boolean {
    if (!row.suppressed || this.store.isHeldBack(row)) return false;
    // After a restart, only the returning hubs can say whether a cause still stands.
    return ALERT_RULES[row.code].clearsWhen === 'cause_ends'
      ? this.context.clock.monotonic() > this.graceEndsAt
      : STAND_UNTIL_ACKNOWLEDGED.includes(row.code);
  }

  private escalatesTo(row: AlertRow): string[] {
    if (row.state !== 'active' || row.suppressed) return [];
    if (row.code === 'emergency_released') return [];
    // Either way, so that a date that was set back does not put it off.
    const age = Math.abs(this.context.clock.now() - row.at);
    return this.notifier
      .subscribersOf(row)
      .filter(
        ({ id, afterMinutes }) =>
          afterMinutes !== null &&
          age >= afterMinutes * MINUTE &&
          !row.told.includes(id),
      )
      .map(({ id }) => id);
  }
}
