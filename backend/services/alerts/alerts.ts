import {
  groupKey,
  ALERT_RULES,
  abilityToAcknowledge,
  type Alert,
  type AlertCode,
  type AlertFacts,
} from '../../../domain/alert';
import type { Barrier } from '../../../domain/barrier';
import type { Emergency } from '../../../domain/emergency';
import { can } from '../../../domain/roles';
import type { Severity } from '../../../domain/vocabulary';
import type { Context } from '../../context';
import type { Change } from '../../database/change';
import { alertById } from '../../database/queries/alerts';
import type { AlertRow } from '../../database/tables/alerts';
import type { Principal } from '../../principal';
import { found, Refusal } from '../../refusal';
import type { BarrierStates } from '../barriers/barrierStates';
import { alertOf, causeKey, idsIn, type NewAlert } from './alertRow';
import type { AlertList } from './alertList';
import type { AlertStore } from './alertStore';
import type { Notifier } from './notifier';

/** What happens at a barrier without showing in its state. */
export interface Incident {
  code: AlertCode;
  barrierId: string;
  /** In place of the code's usual one. */
  severity?: Severity;
  facts?: AlertFacts;
  /** When it happened, if a hub reported it late. */
  at?: number;
  /** Whether a panic press locked anything. */
  locked?: boolean;
  /** When its cause ends, for one that ends by time. */
  until?: number;
}

type SiteAlert = Pick<NewAlert, 'code' | 'name' | 'facts' | 'controllerId'>;

const MOST_NAMED = 10;

function namesOf(members: Emergency['members']): string {
  const names = members.slice(0, MOST_NAMED).map(({ name }) => name);
  const more = members.length - names.length;
  return names.join(', ') + (more > 0 ? ` +${more}` : '');
}

/** What other services and users do to alerts. `BarrierMonitor` raises those that follow from a barrier's state. */
export class Alerts {
  private readonly onAcknowledged = new Map<AlertCode, () => Change[]>();

  constructor(
    private readonly context: Context,
    private readonly states: BarrierStates,
    private readonly store: AlertStore,
    private readonly notifier: Notifier,
    readonly list: AlertList,
  ) {}

  /** An alert that is already acknowledged or cleared is returned as it is. */
  async acknowledge(principal: Principal, id: string): Promise<Alert> {
    const { db, clock } = this.context;
    // With a full disk, memory is ahead of the database.
    const row =
      this.store.get(id) ?? found(await alertById(db.read, id), 'alert');
    if (!can(principal, abilityToAcknowledge(row.code)))
      throw new Refusal(403, 'forbidden', 'Only an admin can confirm this');
    if (row.state !== 'active') return alertOf(row);

    principal.confirm();
    const ackAt = clock.now();
    const outcome: Partial<AlertRow> =
      ALERT_RULES[row.code].clearsWhen === 'acknowledged'
        ? { state: 'cleared', clearedAt: ackAt }
        : { state: 'acknowledged' };
    const group = this.store
      .standing()
      .filter(each => each.state === 'active')
      .filter(each => groupKey(each) === groupKey(row));
    const values = {
      ...outcome,
      ackAt,
      ackBy: principal.id,
      ackByName: principal.name,
    };
    await this.store.commit([
      ...this.store.update(
        [...new Set([id, ...group.map(each => each.id)])],
        values,
      ),
      ...(this.onAcknowledged.get(row.code)?.() ?? []),
    ]);
    return alertOf({ ...row, ...values });
  }

  /** The changes are committed together with each acknowledgement of that code. */
  whenAcknowledged(code: AlertCode, changes: () => Change[]): void {
    this.onAcknowledged.set(code, changes);
  }

  /** At a barrier that has been deleted it raises nothing, unless `asItWas` names that barrier. */
  raise(
    { until, locked, facts, ...incident }: Incident,
    asItWas?: Pick<Barrier, 'name' | 'controllerId'>,
  ): Change[] {
    const present = this.states.get(incident.barrierId);
    const barrier = present ?? asItWas;
    if (!barrier) return [];
    const alert: NewAlert = {
      ...incident,
      name: barrier.name,
      controllerId: barrier.controllerId,
      facts: { ...facts, locked },
      drill: incident.code === 'forced_open' && present?.emergency?.drill,
      endsAt: until,
    };
    const standing = until && this.standingFor(alert);
    return standing
      ? this.store.update([standing.id], { endsAt: until })
      : this.store.open([alert]);
  }

  /** For the site, or for a controller as a whole. One whose cause can end is raised once, until it is cleared. */
  raiseForSite(alert: SiteAlert): Change[] {
    const standing =
      ALERT_RULES[alert.code].clearsWhen === 'cause_ends' &&
      this.standingFor(alert);
    if (!standing) return this.store.open([alert]);
    const facts = JSON.stringify(alert.facts ?? {});
    return facts === standing.facts
      ? []
      : this.store.update([standing.id], { facts });
  }

  clearForSite(code: AlertCode, controllerId?: string): Change[] {
    if (!controllerId) return this.store.clear('code', [code]);
    const standing = this.standingFor({ code, controllerId });
    return standing ? this.store.clear('id', [standing.id]) : [];
  }

  /** Called again when a drill is made real: that is a new alert, with new messages. */
  emergencyLocked(emergency: Emergency): Change[] {
    const earlier = this.lockAlertOf(emergency);
    const { drill, adopted, members, notLocked } = emergency;
    // A message must not claim the whole target for what some hubs have locked.
    const isPartial = notLocked.length > 0;
    const name = isPartial ? namesOf(members) : emergency.name;
    if (earlier && Boolean(earlier.drill) === drill) {
      if (earlier.name === name) return [];
      // After a restore the hubs come back one by one, and each must not send new messages.
      if (isPartial && adopted)
        return this.store.update([earlier.id], { name });
    }
    return this.replaceLockAlert(
      { ...emergency, name },
      {
        code: 'emergency_lock',
        // A lock that a panic input started names a barrier there, not a person.
        by: emergency.userId && emergency.startedBy,
        note: emergency.note,
      },
    );
  }

  emergencyReleased(emergency: Emergency): Change[] {
    return this.replaceLockAlert(emergency, {
      code: 'emergency_released',
      by: emergency.releasedBy,
    });
  }

  /** In memory only, and unpublished: an active alert on the live link would ring again. */
  rewriteHeldNotes(rewrite: (note: string) => string): void {
    for (const row of this.store.standing()) row.note &&= rewrite(row.note);
  }

  /** Everyone who was told of the lock hears what became of it, whichever severities they chose. */
  private replaceLockAlert(
    emergency: Emergency,
    alert: Pick<NewAlert, 'code' | 'by' | 'note'>,
  ): Change[] {
    const { id, name, drill, members } = emergency;
    const lock = this.lockAlertOf(emergency);
    const told = lock
      ? idsIn(lock.told)
      : this.notifier.audienceOf({ code: 'emergency_lock' });
    return [
      ...this.store.clear('emergencyId', [id]),
      ...this.store.open(
        [{ ...alert, emergencyId: id, name, drill }],
        told,
        members,
      ),
    ];
  }

  private standingFor(alert: Omit<NewAlert, 'name'>): AlertRow | undefined {
    const cause = causeKey(alert);
    return this.store.standing().find(row => causeKey(row) === cause);
  }

  private lockAlertOf({ id }: Emergency): AlertRow | undefined {
    return this.store.standing().find(row => row.emergencyId === id);
  }
}
