import type { Generated } from 'kysely';
import type { AlertCode, AlertState } from '../../../domain/alert';
import type { Channel } from '../../../domain/recipient';
import type {
  Language,
  MovementMethod,
  Severity,
} from '../../../domain/vocabulary';

export interface AlertRow {
  id: string;
  code: AlertCode;
  /** Null for the code's usual one. */
  severity: Severity | null;
  barrierId: string | null;
  controllerId: string | null;
  emergencyId: string | null;
  name: string;
  /** JSON: `AlertFacts`. */
  facts: string;
  drill: number;
  count: number;
  /** JSON: the latest `Occurrence`s. */
  occurrences: string;
  /** 0 for the further barriers of an offline controller, which the grouped archive leaves out. */
  leadsGroup: number;
  suppressed: number;
  /** When its first messages were written. Suppression counts from then. */
  announcedAt: number | null;
  /** JSON: the ids of the recipients that were sent a message. */
  told: string;
  /** JSON: the ids of those messages, in the outbox or among the sent ones. */
  messageIds: string;
  userName: string | null;
  note: string | null;
  at: number;
  /** When the cause ends, for one that ends by time. */
  endsAt: number | null;
  state: AlertState;
  ackBy: string | null;
  ackByName: string | null;
  ackAt: number | null;
  clearedAt: number | null;
}

export interface RecipientRow {
  id: string;
  channel: Channel;
  address: string;
  /** JSON: `Severity[]`. */
  severities: string;
  isServiceProvider: number;
  language: Language;
  afterMinutes: number | null;
  /** JSON: `Delivery`. */
  lastDelivery: string | null;
}

/** A message stays only until it is handed over or refused for good. */
export interface OutboxRow {
  id: string;
  recipientId: string;
  urgent: number;
  subject: string;
  text: string;
  createdAt: number;
}

/** What became of a message that has left the outbox. */
export interface SentMessageRow {
  id: string;
  addressDigest: string;
  status: 'sent' | 'failed';
  at: number;
}

/** A quarter of an hour at one barrier or the whole site, with the attempts by each method. */
export type Counted = 'granted' | 'denied' | 'faults' | MovementMethod;

export interface CountRow extends Record<Counted, Generated<number>> {
  scope: string;
  at: number;
}

export interface AlertTables {
  alerts: AlertRow;
  recipients: RecipientRow;
  outbox: OutboxRow;
  sentMessages: SentMessageRow;
  counts: CountRow;
}
