import type { ApiKey, ApiKeyInput, NewApiKey } from '../../../../domain/apiKey';
import { SECOND } from '../../../../domain/time';
import { recordHooks, usePagedQuery } from '../../../shared/api';
import type { PagedQuery } from '../../../shared/api';

export function useApiKeyList(): PagedQuery<ApiKey> {
  // A use is not announced.
  return usePagedQuery('/api-keys', undefined, {
    refetchInterval: 10 * SECOND,
  });
}

export const {
  useToEdit: useApiKeyToEdit,
  useSave: useSaveApiKey,
  useDelete: useDeleteApiKey,
} = recordHooks<ApiKey, ApiKeyInput, NewApiKey>('api-keys');
