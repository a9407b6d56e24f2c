import { useState } from 'react';
import { z } from 'zod';
import { type ActivityFilter, activityKind } from '../../../../domain/activity';
import {
  type MovementFilter,
  movementFilter,
} from '../../../../domain/movement';
import { useDebounced } from '../../../shared/hooks';
import type { ScreenProps } from '../../../shared/types/navigation';

const historyParams = movementFilter.extend({
  tab: z.literal('activity').optional(),
  kind: activityKind.optional(),
});

export interface HistoryFilter {
  tab: 'movements' | 'activity';
  /** The two tabs share the barrier and the dates. */
  movements: MovementFilter;
  activity: ActivityFilter;
  /** The search as typed; the filter follows once typing pauses. */
  text: string;
  setText: (text: string) => void;
  setTab: (tab: HistoryFilter['tab']) => void;
  change: (change: z.infer<typeof historyParams>) => void;
  clear: () => void;
}

/** Kept in the route, so that a reload or a link brings it back. The search is personal data, and stays out of the address. */
export function useHistoryFilter({
  route,
  navigation,
}: ScreenProps<'History'>): HistoryFilter {
  // An address can be typed by hand.
  const params = historyParams.safeParse(route.params).data ?? {};
  const { tab, kind, q = '', ...chosen } = params;
  const { barrierId, from, to } = chosen;
  const [text, setText] = useState(q);
  const settled = useDebounced(text.trim());
  const change: HistoryFilter['change'] = changed =>
    navigation.replaceParams({ ...params, ...changed });
  return {
    tab: tab ?? 'movements',
    movements: { ...chosen, q: (text && settled) || undefined },
    activity: { barrierId, from, to, kind },
    text,
    setText,
    setTab: next => change({ tab: next === 'activity' ? next : undefined }),
    change,
    clear() {
      navigation.replaceParams({ tab });
      setText('');
    },
  };
}

export function isFiltered(filter: MovementFilter | ActivityFilter): boolean {
  return Object.values(filter).some(Boolean);
}
