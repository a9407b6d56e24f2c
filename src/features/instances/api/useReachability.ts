import { useQuery } from '@tanstack/react-query';
import { SECOND } from '../../../../domain/time';
import { checkHealth, hasCode } from '../../../shared/api';

export type Reachability = 'checking' | 'reachable' | 'unreachable' | 'foreign';

export function useReachability(baseUrl: string): Reachability {
  const { data } = useQuery({
    queryKey: ['health', baseUrl],
    queryFn: () =>
      checkHealth(baseUrl).then(
        (): Reachability => 'reachable',
        // A proxy whose backend is down answers 5xx with a page of its own.
        (error: unknown): Reachability =>
          hasCode(error, 'unexpected_answer') && error.status < 500
            ? 'foreign'
            : 'unreachable',
      ),
    refetchInterval: 10 * SECOND,
  });
  return data ?? 'checking';
}
