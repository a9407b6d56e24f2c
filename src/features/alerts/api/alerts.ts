import { useMemo } from 'react';
import type { Alert } from '../../../../domain/alert';
import type { Barrier } from '../../../../domain/barrier';
import {
  useApiMutation,
  useInvalidate,
  usePagedQuery,
} from '../../../shared/api';
import type { Mutation, PagedQuery } from '../../../shared/api';
import { namedForController } from '../utils/namedForController';

export function useAlerts(archived: boolean): PagedQuery<Alert> {
  const query = usePagedQuery<Alert>('/alerts', { archived, grouped: true });
  const items = useMemo(
    () => query.items.map(namedForController),
    [query.items],
  );
  return { ...query, items };
}

export function useAcknowledge(id: string): Mutation<Alert> {
  return useApiMutation(api => api.post<Alert>(`/alerts/${id}/ack`), {
    invalidates: ['alerts'],
  });
}

export function useRefreshAlerts(): () => void {
  const invalidate = useInvalidate();
  return () => invalidate('alerts');
}

export function useRecordOnly(barrierId: string): Mutation<Barrier> {
  return useApiMutation(
    api =>
      api.put<Barrier>(`/barriers/${barrierId}`, { whenForced: 'record_only' }),
    { invalidates: ['barriers'] },
  );
}
