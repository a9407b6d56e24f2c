import { keepPreviousData } from '@tanstack/react-query';
import type { OnSiteCount, PersonOnSite } from '../../../../domain/onSite';
import { MINUTE } from '../../../../domain/time';
import {
  useApiQuery,
  useDeleteRecord,
  usePagedQuery,
} from '../../../shared/api';
import type { Delete, PagedQuery, Query } from '../../../shared/api';

/** People also drop off the list as time passes, which no live message announces. */
export function useOnSiteCount(enabled = true): Query<OnSiteCount> {
  return useApiQuery('/on-site/count', undefined, {
    enabled,
    refetchInterval: MINUTE,
  });
}

/** Each look is logged, so a screen that lies under another must not fetch. */
export function usePeopleOnSite(
  q: string,
  enabled: boolean,
): PagedQuery<PersonOnSite> {
  return usePagedQuery(
    '/on-site',
    { q: q || undefined },
    { enabled, placeholderData: keepPreviousData, refetchInterval: MINUTE },
  );
}

export function useMarkLeft(): Delete {
  return useDeleteRecord('on-site');
}
