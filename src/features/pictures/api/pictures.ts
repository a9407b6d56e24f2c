import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useApi, type Query } from '../../../shared/api';
import { serverNow } from '../../../store/site';

export interface Still {
  uri: string;
  takenAt: number;
}

/** A picture is personal data, so it leaves the memory with the last view that shows it. */
const UNCACHED = { gcTime: 0, retry: false } as const;

/** The picture of a repeated read replaces the earlier one without a gap. */
export function useMovementPicture(movementId: string | null): Query<string> {
  const api = useApi();
  return useQuery({
    ...UNCACHED,
    queryKey: ['pictures', movementId],
    queryFn: () => api.picture(`/movements/${movementId}/picture`),
    enabled: movementId !== null,
    staleTime: Infinity,
    placeholderData: movementId === null ? undefined : keepPreviousData,
  });
}

/** Each view that opens takes a fresh one. */
export function useStill(barrierId: string): Query<Still> {
  const api = useApi();
  return useQuery({
    ...UNCACHED,
    queryKey: ['stills', barrierId],
    queryFn: async () => {
      // The time of asking, so that a slow link cannot make it seem fresher than it is.
      const takenAt = serverNow();
      const uri = await api.picture(`/barriers/${barrierId}/picture`);
      return { uri, takenAt };
    },
    refetchOnMount: 'always',
  });
}
