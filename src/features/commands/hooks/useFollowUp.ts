import { useEffect, useState } from 'react';
import { MINUTE } from '../../../../domain/time';
import { useSite } from '../../../store/site';
import { useOpeningOutcome } from '../api/commands';
import type { CommandRun } from '../types';
import { followUp, isUnderWay, type FollowUp } from '../utils/followUp';

/** Follows a barrier after its command was acknowledged, up to the first step that ends the move. */
export function useFollowUp(run: CommandRun): FollowUp | null {
  const { input, status } = run;
  const outcome = useOpeningOutcome(run);
  const [reached, setReached] = useState<FollowUp | null>(null);
  const step = useSite(site => {
    const barrier = site.barriers.get(input.barrierId ?? '');
    // A turnstile can have opened and closed again before its acknowledgement arrives.
    const watching = status === 'done' || input.action === 'open';
    if (!watching || !barrier) return null;
    const now = followUp(input.action, barrier);
    return isUnderWay(now) && site.link !== 'live' ? 'trouble' : now;
  });
  if (reached === null && step && step !== 'trouble' && !isUnderWay(step)) {
    setReached(step);
  }

  const [overdue, setOverdue] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setOverdue(true), MINUTE);
    return () => clearTimeout(timer);
  }, []);
  if (status !== 'done') return null;
  if (outcome === 'did_not_open') return 'notOpened';
  if (outcome && !reached)
    return outcome === 'nobody_passed' ? 'nobodyPassed' : 'open';
  return reached ?? (overdue && step ? 'trouble' : step);
}
