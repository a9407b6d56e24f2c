import { useState } from 'react';
import { useSession } from '../../../shared/hooks';
import { usePreference } from '../../../store/preferences';
import type { MapFailure } from '../types';

type Side = 'map' | 'list';

export interface SiteView {
  side: Side;
  toggle: () => void;
  /** While Google's map has failed the list stands in for it. Plans still show. */
  failure: MapFailure | null;
  fail: (failure: MapFailure) => void;
  retry: () => void;
}

export function useSiteView(onPlan: boolean): SiteView {
  const { kind } = useSession().instance;
  const [chosen, choose] = usePreference<Side>(
    `siteView.${kind}`,
    kind === 'cloud' ? 'map' : 'list',
  );
  const [failed, fail] = useState<MapFailure | null>(null);
  const failure = onPlan ? null : failed;
  return {
    side: failure ? 'list' : chosen,
    toggle: () => choose(chosen === 'map' ? 'list' : 'map'),
    failure,
    fail,
    retry: () => fail(null),
  };
}
