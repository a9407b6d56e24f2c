import {
  ALERT_RULES,
  type Alert,
  type AlertCode,
  type AlertFacts,
} from '../../../domain/alert';
import { toIso } from '../../../domain/time';
import { alertDetail, alertTitle } from '../../../domain/words/alerts';
import type { AlertRow } from '../../database/tables/alerts';

/** Something that calls for an alert. */
export interface Finding {
  code: AlertCode;
  name: string;
  barrierId?: string;
  emergencyId?: string;
  facts?: AlertFacts;
  drill?: boolean;
  by?: string | null;
  note?: string | null;
  endsAt?: number;
}

/** A drill is a cause of its own, so that it never suppresses or stands in for the real thing. */
export function causeKey(cause: {
  code: AlertCode;
  barrierId?: string | null;
  drill?: boolean | number;
}): string {
  return `${cause.barrierId} ${cause.code}${cause.drill ? ' drill' : ''}`;
}

export function rowOf(finding: Finding, id: string, at: number): AlertRow {
  return {
    id,
    code: finding.code,
    barrierId: finding.barrierId ?? null,
    emergencyId: finding.emergencyId ?? null,
    name: finding.name,
    facts: JSON.stringify(finding.facts ?? {}),
    drill: finding.drill ? 1 : 0,
    suppressed: 0,
    told: '[]',
    userName: finding.by ?? null,
    note: finding.note ?? null,
    at,
    endsAt: finding.endsAt ?? null,
    state: 'active',
    ackBy: null,
    ackByName: null,
    ackAt: null,
    clearedAt: null,
  };
}

export function alertOf(row: AlertRow): Alert {
  const gist = {
    code: row.code,
    name: row.name,
    facts: JSON.parse(row.facts) as AlertFacts,
    drill: row.drill === 1,
  };
  return {
    ...gist,
    id: row.id,
    barrierId: row.barrierId,
    emergencyId: row.emergencyId,
    severity: ALERT_RULES[row.code].severity,
    message: `${alertTitle(gist, 'en')}. ${alertDetail(gist, 'en')}`,
    suppressed: row.suppressed === 1,
    by: row.userName,
    note: row.note,
    at: toIso(row.at),
    state: row.state,
    ackBy: row.ackBy,
    ackByName: row.ackByName,
    ackAt: toIso(row.ackAt),
    clearedAt: toIso(row.clearedAt),
  };
}
