import { SECOND } from '../../../../domain/time';
import type {
  NewWebhook,
  Webhook,
  WebhookInput,
  WebhookResult,
} from '../../../../domain/webhook';
import {
  recordHooks,
  useApiMutation,
  usePagedQuery,
} from '../../../shared/api';
import type { Mutation, PagedQuery } from '../../../shared/api';

/** Longer than the backend waits for a receiver. */
const TEST_TIMEOUT_MS = 20 * SECOND;

export function useWebhookList(): PagedQuery<Webhook> {
  // Deliveries are too many to announce.
  return usePagedQuery('/webhooks', undefined, { refetchInterval: 5 * SECOND });
}

export const {
  useToEdit: useWebhookToEdit,
  useSave: useSaveWebhook,
  useDelete: useDeleteWebhook,
} = recordHooks<Webhook, WebhookInput, NewWebhook>('webhooks');

export function useTestWebhook(id: string): Mutation<WebhookResult> {
  return useApiMutation(
    api =>
      api.post<WebhookResult>(`/webhooks/${id}/test`, undefined, {
        timeoutMs: TEST_TIMEOUT_MS,
      }),
    { invalidates: ['webhooks'] },
  );
}
