import type { Generated } from 'kysely';
import type { AlertCode, AlertState } from '../../../domain/alert';
import type { Channel } from '../../../domain/recipient';
import type { Language, MovementMethod } from '../../../domain/vocabulary';

export interface AlertRow {
  id: string;
  code: AlertCode;
  barrierId: string | null;
  emergencyId: string | null;
  name: string;
  /** JSON: `AlertFacts`. */
  facts: string;
  drill: number;
  suppressed: number;
  /** JSON: the ids of the recipients that were sent a message. */
  told: string;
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
  counts: CountRow;
}
