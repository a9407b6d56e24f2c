import type { Database } from '..';
import type {
  ApiKeyRow,
  WebhookEventRow,
  WebhookRow,
} from '../tables/integrations';

export function readApiKeys(db: Database): Promise<ApiKeyRow[]> {
  return db.read.selectFrom('apiKeys').selectAll().orderBy('id').execute();
}

export function readWebhooks(db: Database): Promise<WebhookRow[]> {
  return db.read.selectFrom('webhooks').selectAll().orderBy('id').execute();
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

export async function countWaitingMessages(db: Database): Promise<number> {
  const { count } = await db.longRead
    .selectFrom('outbox')
    .select(({ fn }) => fn.countAll<number>().as('count'))
    .executeTakeFirstOrThrow();
  return count;
}
