import { useDeferredValue, useEffect, useMemo, useState } from 'react';
import { barrierType } from '../../../../domain/barrier';
import { useGroups } from '../../../shared/hooks';
import type { Routes } from '../../../shared/types/navigation';
import { filtered, type Filters, type Listed } from '../utils/filters';

export interface Filtering {
  filters: Filters;
  setFilters: (filters: Filters) => void;
  /** The filters behind `shown`. They lag while a large site is redrawn, so that typing does not. */
  applied: Filters;
  shown: readonly Listed[];
}

type Params = Routes['SiteMap'];

const TYPING_PAUSE_MS = 300;

/** The filters are kept in the address. The search text follows after a pause, as browsers limit how often that may change. */
export function useFilters(
  listed: readonly Listed[],
  params: Params,
  setParams: (params: Params) => void,
): Filtering {
  const groups = useGroups();
  const inAddress = params?.q ?? '';
  const [typed, setTyped] = useState<string | null>(null);
  useEffect(() => {
    if (typed === null) return undefined;
    if (typed === inAddress) return setTyped(null);
    const timer = setTimeout(
      () => setParams({ q: typed || undefined }),
      TYPING_PAUSE_MS,
    );
    return () => clearTimeout(timer);
  }, [typed, inAddress, setParams]);

  const query = typed ?? inAddress;
  // The chip of a deleted group reads as unset, so it must not go on filtering.
  const groupId = groups.find(({ id }) => id === params?.groupId)?.id;
  const type = barrierType.options.find(each => each === params?.type);
  const filters = useMemo(
    () => ({ query, groupId, type }),
    [query, groupId, type],
  );
  const setFilters = (next: Filters): void => {
    setTyped(next.query);
    if (next.groupId !== groupId || next.type !== type)
      setParams({ groupId: next.groupId, type: next.type });
  };
  const applied = useDeferredValue(filters);
  const shown = useMemo(() => filtered(listed, applied), [listed, applied]);
  return { filters, setFilters, applied, shown };
}
