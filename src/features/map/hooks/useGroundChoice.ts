import { useEffect, useMemo } from 'react';
import { useSession } from '../../../shared/hooks';
import { usePreference } from '../../../store/preferences';
import { usePlanList } from '../api/plans';
import type { Listed } from '../utils/filters';
import {
  frameOf,
  isCrowded,
  isDrawn,
  placedOn,
  type DrawnPlan,
  type PlanFrame,
} from '../utils/planFrame';

/** Google's map or the grid, where every barrier stands by its coordinates. */
export const MAP = 'map';

export interface GroundOption {
  /** A plan's, or `MAP`. */
  id: string;
  plan?: DrawnPlan;
  /** The barriers at home here. Those of `MAP` are the ones on no plan. */
  barriers: Listed[];
  /** How many pins it has under the present filters. */
  found: number;
}

export interface GroundChoice {
  /** False until the plans are known, so that Google is not asked for a map that nobody wants. */
  ready: boolean;
  options: GroundOption[];
  id: string;
  frame: PlanFrame | undefined;
  /** The barriers to draw, with their coordinates on this ground. */
  places: readonly Listed[];
  filtering: boolean;
  choose: (id: string) => void;
}

function optionsOf(
  plans: readonly DrawnPlan[],
  listed: readonly Listed[],
  shown: readonly Listed[],
): GroundOption[] {
  const map: GroundOption = { id: MAP, barriers: [], found: shown.length };
  const byId = new Map<string | undefined, GroundOption>(
    plans.map(plan => [plan.id, { id: plan.id, plan, barriers: [], found: 0 }]),
  );
  for (const barrier of listed)
    (byId.get(barrier.place?.planId) ?? map).barriers.push(barrier);
  for (const { place } of shown) {
    const option = byId.get(place?.planId);
    if (option) option.found++;
  }
  return [...byId.values(), map];
}

/** The ground that was chosen last, unless the open barrier, or all that a search finds, stands on another. */
export function useGroundChoice(
  listed: readonly Listed[],
  shown: readonly Listed[],
  selectedId: string | undefined,
  deselect: () => void,
): GroundChoice {
  const { data, isFetched } = usePlanList();
  const [remembered, remember] = usePreference<string | null>(
    `ground.${useSession().instance.id}`,
    null,
  );
  const options = useMemo(
    () => optionsOf(data?.items.filter(isDrawn) ?? [], listed, shown),
    [data, listed, shown],
  );
  const homeOf = (barrier: Listed | undefined): GroundOption | undefined =>
    barrier && options.find(({ barriers }) => barriers.includes(barrier));

  const filtering = shown.length < listed.length;
  const selectedHome = homeOf(listed.find(({ id }) => id === selectedId));
  let ground =
    options.find(({ id }) => id === remembered) ??
    options.find(({ barriers }) => barriers.length > 0);
  const usualId = ground?.id;
  if (ground?.plan && selectedHome) ground = selectedHome;
  else if (filtering && ground?.found === 0) ground = homeOf(shown[0]);
  const { id = MAP, plan, barriers = [] } = ground ?? {};

  // Closing a barrier's detail stays on its floor.
  const followed = selectedHome !== undefined && id !== usualId;
  useEffect(() => {
    if (followed) remember(id);
  }, [followed, id, remember]);

  const crowded = isCrowded(barriers.length);
  const frame = useMemo(() => plan && frameOf(plan, crowded), [plan, crowded]);
  const places = useMemo(
    () => (frame ? placedOn(frame, shown) : shown),
    [frame, shown],
  );
  return {
    ready: isFetched,
    options,
    id,
    frame,
    places,
    filtering,
    choose: next => {
      if (selectedHome && next !== MAP && next !== selectedHome.id) deselect();
      remember(next);
    },
  };
}
