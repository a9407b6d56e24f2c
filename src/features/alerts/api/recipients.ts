import type { Recipient, RecipientInput } from '../../../../domain/recipient';
import { MINUTE } from '../../../../domain/time';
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

/** The backend gives up on a hanging mail server first, and says so. */
const TEST_TIMEOUT_MS = MINUTE;

export function useRecipientList(): PagedQuery<Recipient> {
  return usePagedQuery('/recipients');
}

export function useRecipientToEdit(
  id: string | undefined,
): FormRecord<Recipient> {
  return useFormRecord(id && `/recipients/${id}`);
}

export function useSaveRecipient(
  saved: Recipient | undefined,
): Save<RecipientInput, Recipient> {
  return useSaveRecord('recipients', saved);
}

export function useDeleteRecipient(): Delete {
  return useDeleteRecord('recipients');
}

export function useTestMessage(id: string): Mutation<Recipient> {
  return useApiMutation(
    api =>
      api.post<Recipient>(
        `/recipients/${id}/test`,
        {},
        { timeoutMs: TEST_TIMEOUT_MS },
      ),
    {
      invalidates: ['recipients'],
    },
  );
}
