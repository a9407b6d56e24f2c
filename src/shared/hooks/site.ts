import type { UseQueryResult } from '@tanstack/react-query';
import { useEffect, useMemo, useRef } from 'react';
import type { Controller } from '../../../domain/controller';
import type { Page } from '../../../domain/fields';
import type { Group } from '../../../domain/group';
import type { LiveMessage, LiveMessageOf } from '../../../domain/liveMessages';
import type { Plan } from '../../../domain/plan';
import { can } from '../../../domain/roles';
import type { Ability } from '../../../domain/roles';
import type { Schedule } from '../../../domain/schedule';
import type { Settings } from '../../../domain/settings';
import { useBarrierIds, useSite } from '../../store/site';
import { useApiQuery } from '../api/queries';
import { useSession } from '../api/session';
import { onLiveMessage } from '../services/liveFeed';
import type { Option } from '../types/option';

/** The live link says when these change, so a second reader need not fetch them again. */
const KEPT_FRESH = { staleTime: Infinity };
const NONE: never[] = [];

export function useCan(ability: Ability): boolean {
  return can(useSession().user.role, ability);
}

export function useSettings(): Settings | undefined {
  return useApiQuery<Settings>('/settings', undefined, KEPT_FRESH).data;
}

export function useSiteName(): string {
  const { instance } = useSession();
  return useSettings()?.siteName ?? instance.name;
}

export type WholeList =
  '/plans' | '/groups' | '/schedules' | '/controllers' | '/profiles';

export function useWholeListQuery<Item>(
  path: WholeList,
): UseQueryResult<Page<Item>> {
  return useApiQuery<Page<Item>>(path, undefined, KEPT_FRESH);
}

function useWholeList<Item>(path: WholeList): Item[] {
  return useWholeListQuery<Item>(path).data?.items ?? NONE;
}

export function useGroups(): Group[] {
  return useWholeList('/groups');
}

export function useSchedules(): Schedule[] {
  return useWholeList('/schedules');
}

export function useControllers(): Controller[] {
  return useWholeList('/controllers');
}

export function usePlans(): Plan[] {
  return useWholeList('/plans');
}

export function useBarrierOptions(): Option[] {
  const ids = useBarrierIds();
  return useMemo(() => {
    const { barriers } = useSite.getState();
    return ids.map(id => ({ value: id, label: barriers.get(id)?.name ?? '' }));
  }, [ids]);
}

export function useLiveMessage<Type extends LiveMessage['type']>(
  type: Type,
  handle: (message: LiveMessageOf<Type>) => void,
): void {
  const latest = useRef(handle);
  useEffect(() => {
    latest.current = handle;
  });
  useEffect(
    () => onLiveMessage(type, message => latest.current(message)),
    [type],
  );
}
