import {
  ALERT_RULES,
  MOST_OCCURRENCES,
  type Alert,
  type AlertCode,
  type AlertFacts,
  type Occurrence,
} from '../../../domain/alert';
import { toIso } from '../../../domain/time';
import type { Severity } from '../../../domain/vocabulary';
import { alertDetail, alertTitle } from '../../../domain/words/alerts';
import type { AlertRow } from '../../database/tables/alerts';

export interface NewAlert {
  code: AlertCode;
  name: string;
  barrierId?: string;
  controllerId?: string;
  emergencyId?: string;
  /** In place of the code's usual one. */
  severity?: Severity;
  facts?: AlertFacts;
  drill?: boolean;
  by?: string | null;
  note?: string | null;
  /** When it happened, if a hub reported it late. */
  at?: number;
  endsAt?: number;
}

export type Cause = Pick<AlertRow, 'code'> &
  Partial<Pick<AlertRow, 'barrierId' | 'controllerId' | 'severity'>> & {
    drill?: boolean | number;
  };

export function severityOf({ code, severity }: Cause): Severity {
  return severity ?? ALERT_RULES[code].severity;
}

/** A drill or a lesser severity is a cause of its own, so that it never suppresses the real thing. */
export function causeKey(cause: Cause): string {
  const source = cause.barrierId ?? cause.controllerId ?? 'site';
  return `${source} ${cause.code} ${severityOf(cause)} ${Boolean(cause.drill)}`;
}

export function idsIn(json: string): string[] {
  return JSON.parse(json) as string[];
}

export function rowOf(alert: NewAlert, id: string, at: number): AlertRow {
  const occurrence: Occurrence = {
    at: toIso(alert.at ?? at),
    fault: alert.facts?.fault,
  };
  return {
    id,
    code: alert.code,
    severity: alert.severity ?? null,
    barrierId: alert.barrierId ?? null,
    controllerId: alert.controllerId ?? null,
    emergencyId: alert.emergencyId ?? null,
    name: alert.name,
    facts: JSON.stringify(alert.facts ?? {}),
    drill: alert.drill ? 1 : 0,
    count: 1,
    occurrences: JSON.stringify([occurrence]),
    leadsGroup: 1,
    suppressed: 0,
    announcedAt: null,
    told: '[]',
    messageIds: '[]',
    userName: alert.by ?? null,
    note: alert.note ?? null,
    at,
    endsAt: alert.endsAt ?? null,
    state: 'active',
    ackBy: null,
    ackByName: null,
    ackAt: null,
    clearedAt: null,
  };
}

function occurrencesOf(row: AlertRow): Occurrence[] {
  return JSON.parse(row.occurrences) as Occurrence[];
}

/** The earlier alert, standing again and counting the repeat. */
export function withRepeat(earlier: AlertRow, repeat: AlertRow): AlertRow {
  const occurrences = [...occurrencesOf(earlier), ...occurrencesOf(repeat)];
  return {
    ...repeat,
    id: earlier.id,
    at: earlier.at,
    leadsGroup: earlier.leadsGroup,
    count: earlier.count + 1,
    occurrences: JSON.stringify(occurrences.slice(-MOST_OCCURRENCES)),
  };
}

export function alertOf(row: AlertRow): Alert {
  const worded = {
    code: row.code,
    name: row.name,
    facts: JSON.parse(row.facts) as AlertFacts,
    drill: row.drill === 1,
    severity: severityOf(row),
  };
  return {
    ...worded,
    id: row.id,
    barrierId: row.barrierId,
    controllerId: row.controllerId,
    emergencyId: row.emergencyId,
    message: `${alertTitle(worded, 'en')}. ${alertDetail(worded, 'en')}`,
    count: row.count,
    occurrences: occurrencesOf(row),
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
