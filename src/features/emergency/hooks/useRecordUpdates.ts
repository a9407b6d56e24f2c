import { useEffect } from 'react';
import { useInvalidate } from '../../../shared/api';
import { useDebounced } from '../../../shared/hooks';
import { useStandingEmergencies } from '../../../store/site';

const SETTLE_MS = 300;

/** Records are fetched again once a burst of live changes has passed. */
export function useRecordUpdates(): void {
  const invalidate = useInvalidate();
  const standing = useDebounced(useStandingEmergencies(), SETTLE_MS);
  useEffect(() => void invalidate('emergencies'), [standing, invalidate]);
}
