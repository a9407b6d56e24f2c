import type { WaitingDenial } from '../../../../domain/denial';
import type { Page } from '../../../../domain/fields';
import type { PermissionInput } from '../../../../domain/permission';
import { SECOND } from '../../../../domain/time';
import {
  useApiMutation,
  useApiQuery,
  type Mutation,
  type Query,
} from '../../../shared/api';
import { useCan } from '../../../shared/hooks';

const TRY_AGAIN_MS = 5 * SECOND;

export function useWaitingDenials(): Query<Page<WaitingDenial>> {
  return useApiQuery<Page<WaitingDenial>>('/denials', undefined, {
    enabled: useCan('readHistory'),
    refetchInterval: ({ state }) => state.status === 'error' && TRY_AGAIN_MS,
  });
}

export function useTurnAway(
  id: string,
  onSuccess: () => void,
): Mutation<unknown, string> {
  return useApiMutation(
    (api, note: string) => api.post(`/denials/${id}/turn-away`, { note }),
    { invalidates: ['denials'], onSuccess },
  );
}

export function useAddPermission(): Mutation<unknown, PermissionInput> {
  return useApiMutation(
    (api, input: PermissionInput) => api.post('/permissions', input),
    { invalidates: ['permissions'] },
  );
}
