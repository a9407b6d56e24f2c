import { groupKey, SUPPRESSION_MS } from '../../../domain/alert';
import type { Emergency } from '../../../domain/emergency';
import { MINUTE } from '../../../domain/time';
import type { Context } from '../../context';
import {
  afterwardsOrWhileWaiting,
  put,
  updateRows,
  type Change,
} from '../../database/change';
import {
  alertsAnnouncedSince,
  standingAlerts,
} from '../../database/queries/alerts';
import type { AlertRow } from '../../database/tables/alerts';
import { newId } from '../../newId';
import type { Backlog } from '../backlog';
import { countFault } from '../stats/counting';
import type { WebhookQueue } from '../webhooks/webhookQueue';
import { alertOf, rowOf, withRepeat, type NewAlert } from './alertRow';
import type { Notifier, Notified } from './notifier';
import { Suppression } from './suppression';

/** Writes alerts with their messages, and holds those that stand. Memory follows the commit, unless that waits for room on the disk. */
export class AlertStore {
  private readonly byId = new Map<string, AlertRow>();
  private readonly suppression: Suppression;
  /** Monotonic times, by alert id. */
  private readonly clearingSince = new Map<string, number>();

  constructor(
    private readonly context: Context,
    private readonly notifier: Notifier,
    private readonly webhookQueue: WebhookQueue,
    private readonly backlog: Backlog,
  ) {
    this.suppression = new Suppression(context.clock);
  }

  async load(): Promise<void> {
    const { db, clock } = this.context;
    const since = clock.now() - SUPPRESSION_MS;
    for (const row of await alertsAnnouncedSince(db.read, since))
      this.suppression.noteAnnounced(row);
    for (const row of await standingAlerts(db.read)) this.remember(row);
  }

  /** With a full disk the changes wait, while consoles and recipients are told at once. */
  async commit(changes: readonly Change[]): Promise<void> {
    await this.backlog.storeIfRoom(changes);
  }

  get(id: string): AlertRow | undefined {
    return this.byId.get(id);
  }

  /** Those not yet cleared, whether active or acknowledged. */
  standing(): AlertRow[] {
    return [...this.byId.values()];
  }

  isHeldBack(row: AlertRow): boolean {
    return this.suppression.holdsBack(row);
  }

  /** Its end is being committed. A message about it would now arrive after the all-clear. */
  isClearing({ id }: AlertRow): boolean {
    const since = this.clearingSince.get(id) ?? -Infinity;
    return this.context.clock.monotonic() - since < MINUTE;
  }

  /** Stores alerts, with messages to those who chose the severity and to `alsoTo`. */
  open(
    alerts: readonly NewAlert[],
    alsoTo: readonly string[] = [],
    members?: Emergency['members'],
  ): Change[] {
    const at = this.context.clock.now();
    const groups = new Set<string>();
    const fresh: AlertRow[] = [];
    const suppressed: AlertRow[] = [];
    for (const alert of alerts) {
      const row = rowOf(alert, newId(), at);
      row.leadsGroup = Number(!groups.has(groupKey(row)));
      groups.add(groupKey(row));
      if (!this.isHeldBack(row)) fresh.push({ ...row, announcedAt: at });
      else {
        row.suppressed = 1;
        const earlier = this.suppression.repeatedBy(row);
        suppressed.push(earlier ? withRepeat(earlier, row) : row);
      }
    }
    const { rows: announced, changes } = this.notifier.notify(
      fresh,
      row => [...alsoTo, ...this.notifier.audienceOf(row)],
      members,
    );
    const rows = [...announced, ...suppressed];
    return [
      ...rows.map(row => put('alerts', ['id'], row)),
      ...rows.flatMap(({ code, barrierId }) =>
        code === 'fault' && barrierId ? countFault({ barrierId, at }) : [],
      ),
      ...changes,
      ...rows.flatMap(row => this.eventOf(row)),
      afterwardsOrWhileWaiting(() => {
        for (const row of announced) this.suppression.noteAnnounced(row);
        for (const row of rows) this.publish(row);
      }),
    ];
  }

  /** Sends the messages of alerts that were suppressed. Consoles then ring for them too. */
  announceLate(rows: readonly AlertRow[]): Change[] {
    const announcedAt = this.context.clock.now();
    const sent = this.notifier.notify(rows, row =>
      this.notifier.audienceOf(row),
    );
    return [
      ...sent.changes,
      ...sent.rows.flatMap(({ id, told, messageIds }) =>
        this.update([id], { told, messageIds, suppressed: 0, announcedAt }),
      ),
      afterwardsOrWhileWaiting(() => {
        for (const row of rows)
          this.suppression.noteAnnounced({ ...row, announcedAt });
      }),
    ];
  }

  /** Memory changes at once, so that a release during the commit already owes these recipients its all-clear. */
  async commitEscalation({ rows, changes }: Notified): Promise<void> {
    const before = rows.flatMap(({ id }) => this.byId.get(id) ?? []);
    const setTold = ({ id, told, messageIds }: AlertRow): void => {
      const row = this.byId.get(id);
      if (row) this.byId.set(id, { ...row, told, messageIds });
    };
    rows.forEach(setTold);
    try {
      await this.commit([
        ...changes,
        ...rows.map(({ id, told, messageIds }) =>
          updateRows('alerts', { id, clearedAt: null }, { told, messageIds }),
        ),
      ]);
    } catch (error) {
      before.forEach(setTold);
      throw error;
    }
  }

  update(ids: readonly string[], values: Partial<AlertRow>): Change[] {
    return [
      updateRows('alerts', { id: ids, clearedAt: null }, values),
      ...(values.state ? ids : []).flatMap(id => {
        const row = this.byId.get(id);
        return row ? this.eventOf({ ...row, ...values }) : [];
      }),
      afterwardsOrWhileWaiting(() => {
        for (const id of ids) {
          const row = this.byId.get(id);
          if (row) this.publish({ ...row, ...values });
        }
      }),
    ];
  }

  /** Clears what matches when the commit runs, which includes alerts that are still being committed. */
  clear(
    column: 'id' | 'emergencyId' | 'code',
    values: readonly string[],
  ): Change[] {
    if (values.length === 0) return [];
    const { clock } = this.context;
    const clearedAt = clock.now();
    const wanted = new Set<string | null>(values);
    const matching = (): AlertRow[] =>
      this.standing().filter(row => wanted.has(row[column]));
    const cleared = (row: AlertRow): AlertRow => ({
      ...row,
      state: 'cleared',
      clearedAt,
    });
    const known = new Map(matching().map(row => [row.id, row]));
    for (const id of known.keys())
      this.clearingSince.set(id, clock.monotonic());
    return [
      updateRows(
        'alerts',
        { [column]: values, clearedAt: null },
        { state: 'cleared', clearedAt },
      ),
      ...[...known.values()].flatMap(row => this.eventOf(cleared(row))),
      afterwardsOrWhileWaiting(() => {
        for (const row of matching().map(cleared)) {
          this.publish(row);
          if (!known.has(row.id))
            this.webhookQueue.addAlone('alert', row.state, () => alertOf(row));
        }
      }),
    ];
  }

  private eventOf(row: AlertRow): Change[] {
    const change = row.state === 'active' ? 'raised' : row.state;
    return this.webhookQueue.add('alert', change, () => alertOf(row));
  }

  private remember(row: AlertRow): void {
    this.suppression.note(row);
    if (row.clearedAt === null) this.byId.set(row.id, row);
    else {
      this.byId.delete(row.id);
      this.clearingSince.delete(row.id);
    }
  }

  private publish(row: AlertRow): void {
    this.remember(row);
    const { feed } = this.context;
    feed.publish({ type: 'alert', alert: alertOf(row) });
    if (row.code === 'forced_open')
      feed.publish({ type: 'changed', subject: 'break-ins' });
  }
}
