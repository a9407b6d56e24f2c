import { useQuery } from '@tanstack/react-query';
import { SECOND } from '../../../../domain/time';
import { createClient } from '../../../shared/api';

export type Reachability = 'checking' | 'reachable' | 'unreachable';

export function useReachability(baseUrl: string): Reachability {
  const { data } = useQuery({
    queryKey: ['health', baseUrl],
    queryFn: async (): Promise<Reachability> => {
      const health = await createClient({ baseUrl, timeoutMs: 5 * SECOND })
        .get<{ status?: string } | null>('/health')
        .catch(() => null);
      // A captive portal answers too.
      return health?.status === 'ok' ? 'reachable' : 'unreachable';
    },
    refetchInterval: 10 * SECOND,
  });
  return data ?? 'checking';
}
