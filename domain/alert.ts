import { z } from 'zod';
import { readerProblem } from './channelHealth';
import { unsecuredCause } from './emergency';
import { id, instant, pageQuery } from './fields';
import { eventCounts } from './hubMessages';
import { can, type Ability, type Caller } from './roles';
import { MINUTE } from './time';
import { position, severity, type Severity } from './vocabulary';

const alertCode = z.enum([
  'emergency_lock',
  'not_secured',
  'fault',
  'fire_input',
  'forced_open',
  'panic',
  'controller_offline',
  'left_open',
  'loop_stuck',
  'output_mismatch',
  'reader_skipped',
  'keypad_blocked',
  'blocked_credential',
  'revoked_passage',
  'history_incomplete',
  'credential_held_twice',
  'restored',
  'date_jumped',
  'webhook_failing',
  'emergency_released',
  'test',
]);
export type AlertCode = z.infer<typeof alertCode>;

export const ALERT_RULES: Record<
  AlertCode,
  { severity: Severity; clearsWhen: 'cause_ends' | 'acknowledged' }
> = {
  emergency_lock: { severity: 'critical', clearsWhen: 'cause_ends' },
  not_secured: { severity: 'critical', clearsWhen: 'cause_ends' },
  fault: { severity: 'critical', clearsWhen: 'cause_ends' },
  fire_input: { severity: 'critical', clearsWhen: 'cause_ends' },
  forced_open: { severity: 'critical', clearsWhen: 'acknowledged' },
  panic: { severity: 'critical', clearsWhen: 'acknowledged' },
  controller_offline: { severity: 'warning', clearsWhen: 'cause_ends' },
  left_open: { severity: 'warning', clearsWhen: 'cause_ends' },
  loop_stuck: { severity: 'warning', clearsWhen: 'cause_ends' },
  output_mismatch: { severity: 'warning', clearsWhen: 'cause_ends' },
  reader_skipped: { severity: 'warning', clearsWhen: 'cause_ends' },
  keypad_blocked: { severity: 'warning', clearsWhen: 'cause_ends' },
  blocked_credential: { severity: 'warning', clearsWhen: 'acknowledged' },
  revoked_passage: { severity: 'critical', clearsWhen: 'acknowledged' },
  history_incomplete: { severity: 'warning', clearsWhen: 'acknowledged' },
  credential_held_twice: { severity: 'warning', clearsWhen: 'acknowledged' },
  restored: { severity: 'critical', clearsWhen: 'acknowledged' },
  date_jumped: { severity: 'warning', clearsWhen: 'acknowledged' },
  webhook_failing: { severity: 'warning', clearsWhen: 'cause_ends' },
  emergency_released: { severity: 'info', clearsWhen: 'acknowledged' },
  test: { severity: 'info', clearsWhen: 'acknowledged' },
};

/** Acknowledging a jump of the date confirms it, which lets old records be deleted. */
export function abilityToAcknowledge(code: AlertCode): Ability {
  return code === 'date_jumped' ? 'administer' : 'handleAlerts';
}

export const SEVERITIES_WORST_FIRST = ['critical', 'warning', 'info'] as const;

/** The same code on the same barrier sends no second message within this time. */
export const SUPPRESSION_MS = 15 * MINUTE;

/** What was known when the alert was raised. None of it is about a person. */
const alertFacts = z.object({
  fault: z.string().optional(),
  /** For `forced_open`: no lock stood. */
  unlocked: z.boolean().optional(),
  why: unsecuredCause.optional(),
  lastPosition: position.optional(),
  outputs: z.array(z.string()).optional(),
  /** The names of those that fail. */
  webhooks: z.array(z.string()).optional(),
  /** For each credential, the permissions that hold it. */
  heldTwice: z.array(z.array(id)).optional(),
  readers: z.array(readerProblem.omit({ detail: true })).optional(),
  /** The name of the controller that is offline. */
  controller: z.string().optional(),
  /** Whether a panic press locked anything. */
  locked: z.boolean().optional(),
  /** When the restored back-up was taken, in the site's time. */
  dataFrom: z.string().optional(),
  /** The date that was expected and the one that the server shows, in the site's time. */
  jump: z.object({ from: z.string(), to: z.string() }).optional(),
  /** `from` and `to` are as a clock at the site showed them; null where the hub had no time. */
  dropped: z
    .object({
      counts: eventCounts,
      from: z.string().nullable(),
      to: z.string().nullable(),
    })
    .optional(),
});
export type AlertFacts = z.infer<typeof alertFacts>;

export const MOST_OCCURRENCES = 20;

const occurrence = z.object({ at: instant, fault: z.string().optional() });
export type Occurrence = z.infer<typeof occurrence>;

/** `at` is when the mail server or gateway answered, or since when the message waits. */
const alertMessage = z.object({
  /** Null if it is no recipient any more, and for roles that may not read history. */
  address: z.string().nullable(),
  status: z.enum(['waiting', 'sent', 'failed']),
  at: instant,
});
export type AlertMessage = z.infer<typeof alertMessage>;

const alertState = z.enum(['active', 'acknowledged', 'cleared']);
export type AlertState = z.infer<typeof alertState>;

export const alert = z.object({
  id,
  barrierId: id.nullable(),
  controllerId: id.nullable(),
  emergencyId: id.nullable(),
  /** The barrier, the locked target or the site, as it was named then. */
  name: z.string(),
  severity,
  code: alertCode,
  /** In English. The app words it in the user's language from the other fields. */
  message: z.string(),
  facts: alertFacts,
  drill: z.boolean(),
  /** How often it happened: the repeats of a suppressed alert are counted in it. */
  count: z.number(),
  /** The latest 20 of those, each with its own time. */
  occurrences: z.array(occurrence),
  /** No message has gone out, because one for the same cause just had. */
  suppressed: z.boolean(),
  /** Only in lists. */
  messages: z.array(alertMessage).optional(),
  /** Who locked or released. */
  by: z.string().nullable(),
  note: z.string().nullable(),
  at: instant,
  state: alertState,
  ackBy: id.nullable(),
  ackByName: z.string().nullable(),
  ackAt: instant.nullable(),
  clearedAt: instant.nullable(),
});
export type Alert = z.infer<typeof alert>;

/** The alerts of one offline controller's barriers are shown, counted and acknowledged as one. */
export function groupKey(
  each: Pick<Alert, 'id' | 'code' | 'controllerId'>,
): string {
  return (each.code === 'controller_offline' && each.controllerId) || each.id;
}

export const alertQuery = pageQuery.extend({
  /** An alert's id; for those that stand, after its severity's rank. */
  cursor: z
    .string()
    .regex(/^(\d\.)?[\da-f-]{36}$/, 'Pass back the "next" of the previous page')
    .optional(),
  state: alertState.optional(),
  /** The archive holds the cleared alerts; all others still stand. */
  archived: z.stringbool().optional(),
  barrierId: id.optional(),
  /** One alert speaks for all the barriers of an offline controller. */
  grouped: z.stringbool().optional(),
});
export type AlertQuery = z.infer<typeof alertQuery>;

/** Counts the alerts that nobody has acknowledged, and an offline controller once. */
export const alertSummary = z.object({
  active: z.number(),
  worst: severity.nullable(),
});
export type AlertSummary = z.infer<typeof alertSummary>;

/** Takes out who did what, for roles that may not read history. */
export function alertFor(caller: Caller, whole: Alert): Alert {
  return can(caller, 'readHistory')
    ? whole
    : {
        ...whole,
        by: null,
        note: null,
        ackByName: null,
        messages: whole.messages?.map(each => ({ ...each, address: null })),
      };
}

/** A barrier that was forced open, until its alert is acknowledged. Roles without alerts see this much. */
export const breakIn = z.object({ barrierId: id, at: instant });
export type BreakIn = z.infer<typeof breakIn>;
