import { useState } from 'react';
import {
  permissionFilter,
  permissionQuery,
  type PermissionFilter,
} from '../../../../domain/permission';
import { useDebounced } from '../../../shared/hooks';
import type { Routes, ScreenProps } from '../../../shared/types/navigation';
import type { Sorting } from '../api/permissions';

export interface HolderFilter {
  search: string;
  setSearch: (text: string) => void;
  filter: PermissionFilter;
  sorting: Required<Sorting>;
  set: (params: NonNullable<Routes['Permissions']>) => void;
}

const chosenFilter = permissionFilter.omit({ q: true, expectedOn: true });
const chosenSorting = permissionQuery.pick({ sort: true, order: true });

/** The list's filters and order. All but the search text are route parameters, so a reload or a link keeps them. */
export function useHolderFilter({
  route: { params = {} },
  navigation,
}: ScreenProps<'Permissions'>): HolderFilter {
  const [search, setSearch] = useState('');
  const q = useDebounced(search.trim()) || undefined;
  const { sort = 'name', order = 'asc' } =
    chosenSorting.safeParse(params).data ?? {};
  return {
    search,
    setSearch,
    filter: { ...chosenFilter.safeParse(params).data, q },
    sorting: { sort, order },
    set: next => navigation.setParams(next),
  };
}
