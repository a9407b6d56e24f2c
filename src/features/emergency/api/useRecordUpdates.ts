import { useEffect, useRef } from 'react';
import { useInvalidate } from '../../../shared/api';
import { useLiveMessage } from '../../../shared/hooks';
import { useSite } from '../../../store/site';

const GATHER_MS = 300;

/** Records are fetched again after live changes, once for each burst. */
export function useRecordUpdates(): void {
  const invalidate = useInvalidate();
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);
  const refresh = (): void => {
    timer.current ??= setTimeout(() => {
      timer.current = undefined;
      void invalidate('emergencies');
    }, GATHER_MS);
  };
  useLiveMessage('snapshot', refresh);
  useLiveMessage('emergency', refresh);
  useLiveMessage('movement', ({ movement }) => {
    const locked = useSite
      .getState()
      .barriers.get(movement.barrierId)?.emergency;
    if (locked || movement.reasonCode.startsWith('emergency')) refresh();
  });
  useEffect(() => () => clearTimeout(timer.current), []);
}
