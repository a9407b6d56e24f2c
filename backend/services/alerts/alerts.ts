import {
  ALERT_RULES,
  SEVERITIES_WORST_FIRST,
  type Alert,
  type AlertFacts,
  type AlertQuery,
  type AlertSummary,
} from '../../../domain/alert';
import type { Emergency } from '../../../domain/emergency';
import type { Page } from '../../../domain/fields';
import { severity } from '../../../domain/vocabulary';
import type { Principal } from '../../principal';
import type { Change } from '../../database/change';
import { alertById, alertPage } from '../../database/queries/alerts';
import type { AlertRow } from '../../database/tables/alerts';
import type { Context } from '../../context';
import { found } from '../../refusal';
import type { Announcer } from './announcer';
import { alertOf, causeKey, type Finding } from './finding';
import type { Ledger } from './ledger';
import type { BarrierStates } from '../barriers/barrierStates';

/** What happens at a barrier without showing in its state. */
export type Incident =
  | { code: 'forced_open' | 'panic'; barrierId: string }
  | { code: 'keypad_blocked'; barrierId: string; until: number }
  | { code: 'history_incomplete'; barrierId: string; facts: AlertFacts };

export class Alerts {
  constructor(
    private readonly context: Context,
    private readonly states: BarrierStates,
    private readonly ledger: Ledger,
    private readonly announcer: Announcer,
  ) {}

  /** Newest first. Those that stand come worst first, or a hundred warnings could bury a fire. */
  async list(filter: AlertQuery): Promise<Page<Alert>> {
    const standing = filter.archived === false;
    const rows = standing
      ? this.standingPage(filter)
      : await alertPage(this.context.db.longRead, filter);
    const last =
      rows.length > filter.limit ? rows[filter.limit - 1] : undefined;
    return {
      items: rows.slice(0, filter.limit).map(alertOf),
      next: last ? (standing ? urgencyOf(last) : last.id) : null,
    };
  }

  summary(): AlertSummary {
    const severities = this.ledger
      .standing()
      .filter(row => row.state === 'active')
      .map(row => ALERT_RULES[row.code].severity);
    return {
      active: severities.length,
      worst:
        SEVERITIES_WORST_FIRST.find(each => severities.includes(each)) ?? null,
    };
  }

  /** An alert that is already acknowledged or cleared is returned as it is. */
  async acknowledge(principal: Principal, id: string): Promise<Alert> {
    const { db, clock } = this.context;
    const row = found(await alertById(db.read, id), 'alert');
    if (row.state !== 'active') return alertOf(row);

    const ackAt = clock.now();
    const outcome: Partial<AlertRow> =
      ALERT_RULES[row.code].clearsWhen === 'acknowledged'
        ? { state: 'cleared', clearedAt: ackAt }
        : { state: 'acknowledged' };
    await db.commit(
      this.ledger.update(id, {
        ...outcome,
        ackAt,
        ackBy: principal.id,
        ackByName: principal.name,
      }),
    );
    return alertOf(found(await alertById(db.read, id), 'alert'));
  }

  raise(incident: Incident): Change[] {
    const barrier = this.states.get(incident.barrierId);
    if (!barrier) return [];
    const finding: Finding = {
      code: incident.code,
      barrierId: barrier.id,
      name: barrier.name,
      drill: incident.code === 'forced_open' && barrier.emergency?.drill,
      endsAt: 'until' in incident ? incident.until : undefined,
    };
    // Each has facts of its own, so one that stands cannot speak for it.
    if ('facts' in incident)
      return this.ledger.open([{ ...finding, facts: incident.facts }]);
    const standing = this.ledger
      .standing()
      .find(row => causeKey(row) === causeKey(finding));
    if (standing && finding.endsAt)
      return this.ledger.update(standing.id, { endsAt: finding.endsAt });
    return standing && this.ledger.isSuppressed(finding)
      ? []
      : this.ledger.open([finding]);
  }

  /** Called again when a drill is made real: that is a new alert, with new messages. */
  emergencyLocked(emergency: Emergency): Change[] {
    const earlier = this.lockAlertOf(emergency);
    if (earlier && Boolean(earlier.drill) === emergency.drill) return [];
    const finding: Finding = {
      ...aboutEmergency(emergency),
      code: 'emergency_lock',
      // A lock that a panic input started names a barrier there, not a person.
      by: emergency.userId && emergency.startedBy,
      note: emergency.note,
    };
    return [
      ...this.ledger.clear('emergencyId', [emergency.id]),
      ...this.ledger.open(
        [finding],
        [...toldOf(earlier), ...this.announcer.audienceOf('emergency_lock')],
        emergency.members,
      ),
    ];
  }

  /** The all-clear reaches everyone who was told of the lock, whichever severities they chose. */
  emergencyReleased(emergency: Emergency): Change[] {
    const lock = this.lockAlertOf(emergency);
    const told = lock
      ? toldOf(lock)
      : this.announcer.audienceOf('emergency_lock');
    const finding: Finding = {
      ...aboutEmergency(emergency),
      code: 'emergency_released',
      by: emergency.releasedBy,
    };
    return [
      ...this.ledger.clear('emergencyId', [emergency.id]),
      ...this.ledger.open(
        [finding],
        [...told, ...this.announcer.audienceOf('emergency_released')],
        emergency.members,
      ),
    ];
  }

  /** In memory only, and unpublished: an active alert on the live link would ring again. */
  rewriteHeldNotes(rewrite: (note: string) => string): void {
    for (const row of this.ledger.standing()) row.note &&= rewrite(row.note);
  }

  private standingPage({ state, barrierId, cursor }: AlertQuery): AlertRow[] {
    return this.ledger
      .standing()
      .filter(
        row =>
          (!state || row.state === state) &&
          (!barrierId || row.barrierId === barrierId),
      )
      .filter(row => !cursor || urgencyOf(row) < cursor)
      .sort((a, b) => (urgencyOf(a) < urgencyOf(b) ? 1 : -1));
  }

  private lockAlertOf({ id }: Emergency): AlertRow | undefined {
    return this.ledger.standing().find(row => row.emergencyId === id);
  }
}

function urgencyOf({ code, id }: AlertRow): string {
  return `${severity.options.indexOf(ALERT_RULES[code].severity)}.${id}`;
}

function aboutEmergency({ id, name, drill }: Emergency): Omit<Finding, 'code'> {
  return { emergencyId: id, name, drill };
}

function toldOf(row: AlertRow | undefined): string[] {
  return row ? (JSON.parse(row.told) as string[]) : [];
}
