import { SUPPRESSION_MS } from '../../../domain/alert';
import type { Emergency } from '../../../domain/emergency';
import { afterwards, insert, type Change } from '../../database/change';
import {
  alertsAnnouncedSince,
  clearAlerts,
  standingAlerts,
  updateStandingAlert,
} from '../../database/queries/alerts';
import type { AlertRow } from '../../database/tables/alerts';
import type { Context } from '../../context';
import { newId } from '../../newId';
import { countFault } from '../stats/counting';
import type { Announcer } from './announcer';
import { alertOf, causeKey, rowOf, type Finding } from './finding';

/** The alerts that stand, and when each cause last sent a message. Memory follows the commit. */
export class Ledger {
  private readonly byId = new Map<string, AlertRow>();
  private readonly announcedAt = new Map<string, number>();

  constructor(
    private readonly context: Context,
    private readonly announcer: Announcer,
  ) {}

  async load(): Promise<void> {
    const { db, clock } = this.context;
    for (const row of await standingAlerts(db.read)) this.byId.set(row.id, row);
    for (const row of await alertsAnnouncedSince(
      db.read,
      clock.now() - SUPPRESSION_MS,
    )) {
      this.announcedAt.set(causeKey(row), row.at);
    }
  }

  standing(): AlertRow[] {
    return [...this.byId.values()];
  }

  isSuppressed(finding: Finding): boolean {
    const last =
      finding.barrierId === undefined
        ? undefined
        : this.announcedAt.get(causeKey(finding));
    // Either way, so that a date set back by a year does not silence a year.
    return (
      last !== undefined &&
      Math.abs(this.context.clock.now() - last) < SUPPRESSION_MS
    );
  }

  /** Stores the alerts with their messages: to the given recipients, or to those who chose the severity. */
  open(
    findings: readonly Finding[],
    audience?: readonly string[],
    members: Emergency['members'] = [],
  ): Change[] {
    const at = this.context.clock.now();
    const rows = findings.map((finding): AlertRow => {
      const row = rowOf(finding, newId(), at);
      if (this.isSuppressed(finding)) return { ...row, suppressed: 1 };
      return {
        ...row,
        told: JSON.stringify(audience ?? this.announcer.audienceOf(row.code)),
      };
    });
    return [
      ...rows.map(row => insert('alerts', row)),
      ...rows.flatMap(({ code, barrierId }) =>
        code === 'fault' && barrierId ? countFault({ barrierId, at }) : [],
      ),
      ...this.announcer.announce(
        rows.filter(row => !row.suppressed),
        members,
      ),
      afterwards(() => {
        for (const row of rows) {
          if (!row.suppressed) this.announcedAt.set(causeKey(row), at);
          this.keep(row);
        }
      }),
    ];
  }

  update(id: string, values: Partial<AlertRow>): Change[] {
    return [
      updateStandingAlert(id, values),
      afterwards(() => {
        const row = this.byId.get(id);
        if (row) this.keep({ ...row, ...values });
      }),
    ];
  }

  /** Clears what matches when the commit runs, which includes alerts that are still being committed. */
  clear(column: 'id' | 'emergencyId', values: readonly string[]): Change[] {
    if (values.length === 0) return [];
    const clearedAt = this.context.clock.now();
    const wanted = new Set<string | null>(values);
    return [
      clearAlerts(column, values, clearedAt),
      afterwards(() => {
        for (const row of this.standing()) {
          if (wanted.has(row[column]))
            this.keep({ ...row, state: 'cleared', clearedAt });
        }
      }),
    ];
  }

  private keep(row: AlertRow): void {
    if (row.clearedAt === null) this.byId.set(row.id, row);
    else this.byId.delete(row.id);
    this.context.feed.publish({ type: 'alert', alert: alertOf(row) });
  }
}
