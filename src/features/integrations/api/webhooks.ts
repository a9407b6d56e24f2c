import { SECOND } from '../../../../domain/time';
import type {
  NewWebhook,
  Webhook,
  WebhookInput,
  WebhookResult,
} from '../../../../domain/webhook';
import {
  useApiMutation,
  useDeleteRecord,
  useFormRecord,
  usePagedQuery,
  useSaveRecord,
} from '../../../shared/api';
import type {
  Delete,
  FormRecord,
  Mutation,
  PagedQuery,
  Save,
} from '../../../shared/api';

/** Longer than the backend waits for a receiver. */
const TEST_TIMEOUT_MS = 20 * SECOND;

export function useWebhookList(): PagedQuery<Webhook> {
  // Deliveries are too many to announce.
  return usePagedQuery('/webhooks', undefined, { refetchInterval: 5 * SECOND });
}

export function useWebhookToEdit(id: string | undefined): FormRecord<Webhook> {
  return useFormRecord(id && `/webhooks/${id}`);
}

export function useSaveWebhook(
  saved: Webhook | undefined,
): Save<WebhookInput, NewWebhook> {
  return useSaveRecord('webhooks', saved);
}

export function useDeleteWebhook(): Delete {
  return useDeleteRecord('webhooks');
}

export function useTestWebhook(id: string): Mutation<WebhookResult> {
  return useApiMutation(
    api =>
      api.post<WebhookResult>(`/webhooks/${id}/test`, undefined, {
        timeoutMs: TEST_TIMEOUT_MS,
      }),
    { invalidates: ['webhooks'] },
  );
}
