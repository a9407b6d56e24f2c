import type { Block, BlockInput } from '../../../../domain/block';
import {
  useApiMutation,
  useDeleteRecord,
  useInvalidate,
  usePagedQuery,
} from '../../../shared/api';
import type { Delete, Mutation, PagedQuery } from '../../../shared/api';
import { useLiveMessage } from '../../../shared/hooks';

export function useBlocks(): PagedQuery<Block> {
  return usePagedQuery('/blocks');
}

export function useSetBlock(): Mutation<Block, BlockInput> {
  return useApiMutation((api, input) => api.post('/blocks', input), {
    invalidates: ['blocks', 'permissions'],
  });
}

export function useLiftBlock(): Delete {
  return useDeleteRecord('blocks', ['blocks', 'permissions']);
}

/** A permission says which of its credentials are blocked, so another desk's block outdates it. */
export function useFollowBlocks(): void {
  const invalidate = useInvalidate();
  useLiveMessage('changed', ({ subject }) => {
    if (subject === 'blocks') invalidate('permissions');
  });
}
