import type { ApiKey, ApiKeyInput, NewApiKey } from '../../../../domain/apiKey';
import { SECOND } from '../../../../domain/time';
import {
  useDeleteRecord,
  useFormRecord,
  usePagedQuery,
  useSaveRecord,
} from '../../../shared/api';
import type { Delete, FormRecord, PagedQuery, Save } from '../../../shared/api';

export function useApiKeyList(): PagedQuery<ApiKey> {
  // A use is not announced.
  return usePagedQuery('/api-keys', undefined, {
    refetchInterval: 10 * SECOND,
  });
}

export function useApiKeyToEdit(id: string | undefined): FormRecord<ApiKey> {
  return useFormRecord(id && `/api-keys/${id}`);
}

export function useSaveApiKey(
  saved: ApiKey | undefined,
): Save<ApiKeyInput, NewApiKey> {
  return useSaveRecord('api-keys', saved);
}

export function useDeleteApiKey(): Delete {
  return useDeleteRecord('api-keys');
}
