import type { Database } from '..';
import { query, type Change } from '../change';
import type {
  ApiKeyRow,
  WebhookEventRow,
  WebhookRow,
} from '../tables/integrations';

export function readApiKeys(db: Database): Promise<ApiKeyRow[]> {
  return db.read.selectFrom('apiKeys').selectAll().orderBy('id').execute();
}

export function updateApiKey(id: string, values: Partial<ApiKeyRow>): Change {
  return query(db =>
    db.updateTable('apiKeys').set(values).where('id', '=', id).execute(),
  );
}

export function readWebhooks(db: Database): Promise<WebhookRow[]> {
  return db.read.selectFrom('webhooks').selectAll().orderBy('id').execute();
}

export function updateWebhook(id: string, values: Partial<WebhookRow>): Change {
  return query(db =>
    db.updateTable('webhooks').set(values).where('id', '=', id).execute(),
  );
}

export async function countEvents(
  db: Database,
  webhookId: string,
): Promise<number> {
  const { count } = await db.longRead
    .selectFrom('webhookEvents')
    .select(({ fn }) => fn.countAll<number>().as('count'))
    .where('webhookId', '=', webhookId)
    .executeTakeFirstOrThrow();
  return count;
}

export function oldestEvents(
  db: Database,
  webhookId: string,
  limit: number,
): Promise<WebhookEventRow[]> {
  return db.read
    .selectFrom('webhookEvents')
    .selectAll()
    .where('webhookId', '=', webhookId)
    .orderBy('seq')
    .limit(limit)
    .execute();
}

export function deleteEvents(seqs: readonly number[]): Change {
  return query(db =>
    db.deleteFrom('webhookEvents').where('seq', 'in', seqs).execute(),
  );
}

export function deleteEventsOf(webhookId: string): Change {
  return query(db =>
    db.deleteFrom('webhookEvents').where('webhookId', '=', webhookId).execute(),
  );
}

export async function countWaitingMessages(db: Database): Promise<number> {
  const { count } = await db.longRead
    .selectFrom('outbox')
    .select(({ fn }) => fn.countAll<number>().as('count'))
    .executeTakeFirstOrThrow();
  return count;
}
