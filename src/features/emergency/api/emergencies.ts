import type {
  Emergency,
  EmergencyRecord,
  ReleaseEffect,
} from '../../../../domain/emergency';
import type { Page } from '../../../../domain/fields';
import { SECOND } from '../../../../domain/time';
import {
  useApiMutation,
  useApiQuery,
  usePagedQuery,
} from '../../../shared/api';
import type { Mutation, PagedQuery, Query } from '../../../shared/api';
import { useLanguage } from '../../../shared/hooks';
import { useRecordUpdates } from './useRecordUpdates';

export function useEmergencies(): PagedQuery<Emergency> {
  useRecordUpdates();
  return usePagedQuery('/emergencies', { limit: 20 });
}

export function useEmergencyRecord(id: string): Query<EmergencyRecord> {
  useRecordUpdates();
  return useApiQuery(`/emergencies/${id}`);
}

export function useReleaseEffects(id: string): Query<Page<ReleaseEffect>> {
  return useApiQuery(`/emergencies/${id}/release-effects`, undefined, {
    refetchInterval: 2 * SECOND,
  });
}

export function useAddNote(
  id: string,
  onSuccess: () => void,
): Mutation<unknown, string> {
  return useApiMutation(
    (api, note: string) => api.post(`/emergencies/${id}/notes`, { note }),
    { invalidates: ['emergencies'], onSuccess },
  );
}

export function useSaveReport(id: string): Mutation<void> {
  const lang = useLanguage();
  return useApiMutation(api =>
    api.save(
      `/emergencies/${id}/report`,
      { lang },
      { fileName: 'emergency-lock.pdf', mimeType: 'application/pdf' },
    ),
  );
}
