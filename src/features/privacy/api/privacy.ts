import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { CHANGED_BY_ERASURE } from '../../../../domain/liveMessages';
import type {
  PersonExport,
  PersonPreview,
  PersonQuery,
  RetentionImpact,
} from '../../../../domain/privacy';
import {
  useApi,
  useApiMutation,
  useApiQuery,
  useInvalidate,
} from '../../../shared/api';
import type { Mutation, Query } from '../../../shared/api';
import { useSiteTime } from '../../../shared/hooks';
import { saveText } from '../../../shared/platform/files';

export function useRetentionImpact(days: number): Query<RetentionImpact> {
  return useApiQuery('/privacy/retention', { days });
}

export function usePersonPreview(query: PersonQuery): Query<PersonPreview> {
  const api = useApi();
  return useQuery({
    queryKey: ['privacy', 'preview', query],
    queryFn: () => api.post<PersonPreview>('/privacy/preview', query),
    placeholderData: keepPreviousData,
  });
}

export function useRefreshPreview(): () => void {
  const invalidate = useInvalidate();
  return () => invalidate('privacy');
}

export function useExportPerson(query: PersonQuery): Mutation<void> {
  const time = useSiteTime();
  return useApiMutation(async api => {
    const data = await api.post<PersonExport>('/privacy/export', query);
    await saveText({
      fileName: `personal-data-${time.day(data.exportedAt)}.json`,
      mimeType: 'application/json',
      text: JSON.stringify(data, null, 2),
    });
  });
}

export function useErasePerson(
  query: PersonQuery,
  onSuccess: () => void,
): Mutation<unknown> {
  return useApiMutation(api => api.post('/privacy/erase', query), {
    invalidates: ['permissions', ...CHANGED_BY_ERASURE],
    onSuccess,
  });
}
