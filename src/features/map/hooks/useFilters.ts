import { useDeferredValue, useMemo, useState } from 'react';
import { useGroups } from '../../../shared/hooks';
import {
  filtered,
  NO_FILTERS,
  type Filters,
  type Listed,
} from '../utils/filters';

export interface Filtering {
  filters: Filters;
  setFilters: (filters: Filters) => void;
  /** The filters behind `shown`. They lag while a large site is redrawn, so that typing does not. */
  applied: Filters;
  shown: readonly Listed[];
}

export function useFilters(listed: readonly Listed[]): Filtering {
  const groups = useGroups();
  const [filters, setFilters] = useState(NO_FILTERS);
  // The chip of a deleted group reads as unset, so it must not go on filtering.
  if (filters.groupId && !groups.some(({ id }) => id === filters.groupId)) {
    setFilters({ ...filters, groupId: undefined });
  }
  const applied = useDeferredValue(filters);
  const shown = useMemo(() => filtered(listed, applied), [listed, applied]);
  return { filters, setFilters, applied, shown };
}
