import { ALERT_RULES, SUPPRESSION_MS } from '../../../domain/alert';
import type { Clock } from '../../../domain/clock';
import type { AlertRow } from '../../database/tables/alerts';
import { causeKey } from './alertRow';

/** One cause at one barrier or controller sends one message in 15 minutes, and its repeats share one alert. */
export class Suppression {
  private readonly announcedAt = new Map<string, number>();
  private readonly lastSuppressed = new Map<string, AlertRow>();

  constructor(private readonly clock: Clock) {}

  /** Takes note of an alert as it was stored. */
  note(row: AlertRow): void {
    const cause = causeKey(row);
    if (row.suppressed && row.ackAt === null)
      this.lastSuppressed.set(cause, row);
    else if (this.lastSuppressed.get(cause)?.id === row.id)
      this.lastSuppressed.delete(cause);
  }

  noteAnnounced(row: AlertRow): void {
    this.announcedAt.set(causeKey(row), row.announcedAt ?? row.at);
    this.lastSuppressed.delete(causeKey(row));
  }

  holdsBack(row: AlertRow): boolean {
    if (row.barrierId === null && row.controllerId === null) return false;
    const last = this.announcedAt.get(causeKey(row));
    // Either way, so that a date set back by a year does not silence a year.
    return (
      last !== undefined && Math.abs(this.clock.now() - last) < SUPPRESSION_MS
    );
  }

  /** The alert that a suppressed one is counted in, so that a chattering input cannot fill the archive. */
  repeatedBy(row: AlertRow): AlertRow | undefined {
    const earlier = this.lastSuppressed.get(causeKey(row));
    // An event's facts are its only record, while a state's are replaced by the present ones.
    const isState = ALERT_RULES[row.code].clearsWhen === 'cause_ends';
    return isState || earlier?.facts === row.facts ? earlier : undefined;
  }
}
