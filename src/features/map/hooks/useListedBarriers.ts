import { useMemo } from 'react';
import { useSite, type SiteState } from '../../../store/site';
import { listedAlike, type Listed } from '../utils/filters';

function steadySelector(): (site: SiteState) => readonly Listed[] {
  let listed: readonly Listed[] = [];
  let checked: SiteState['barriers'] | undefined;
  return ({ barriers, barrierIds }) => {
    if (barriers === checked) return listed;
    checked = barriers;
    const same =
      listed.length === barrierIds.length &&
      listed.every(known => listedAlike(known, barriers.get(known.id)));
    if (!same) listed = barrierIds.flatMap(id => barriers.get(id) ?? []);
    return listed;
  };
}

/** The site's barriers by name. A change of state leaves the array as it is, so only that pin renders. */
export function useListedBarriers(): readonly Listed[] {
  return useSite(useMemo(steadySelector, []));
}
