import type { KeyRole } from '../../../domain/apiKey';
import type { WebhookTopic } from '../../../domain/webhook';

export interface ApiKeyRow {
  id: string;
  name: string;
  role: KeyRole;
  keyDigest: string;
  active: number;
  createdAt: number;
  expiresAt: number | null;
  usedAt: number | null;
}

export interface WebhookRow {
  id: string;
  name: string;
  url: string;
  /** JSON: its topics. */
  events: string;
  includePersonalData: number;
  active: number;
  /** Sealed. */
  secret: string;
  /** JSON: a `SendStatus`. */
  status: string;
}

/** An event that waits for one webhook. It holds no name, plate or note. */
export interface WebhookEventRow {
  seq: number;
  webhookId: string;
  /** The `webhook-id` header, which stays the same on every retry. */
  id: string;
  at: number;
  topic: WebhookTopic;
  change: string;
  /** JSON. */
  data: string;
}

export interface IntegrationTables {
  apiKeys: ApiKeyRow;
  webhooks: WebhookRow;
  webhookEvents: WebhookEventRow;
}
