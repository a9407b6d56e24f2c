import type { Recipient, RecipientInput } from '../../../../domain/recipient';
import { MINUTE } from '../../../../domain/time';
import {
  recordHooks,
  useApiMutation,
  usePagedQuery,
} from '../../../shared/api';
import type { Mutation, PagedQuery } from '../../../shared/api';

/** The backend gives up on a hanging mail server first, and says so. */
const TEST_TIMEOUT_MS = MINUTE;

export function useRecipientList(): PagedQuery<Recipient> {
  return usePagedQuery('/recipients');
}

export const {
  useToEdit: useRecipientToEdit,
  useSave: useSaveRecipient,
  useDelete: useDeleteRecipient,
} = recordHooks<Recipient, RecipientInput>('recipients');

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
