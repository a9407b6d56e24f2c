import { useMemo } from 'react';
import type { Need } from '../../../store/desk';
import { useSite } from '../../../store/site';
import { usePressingAlerts } from '../../alerts';
import { useOutstandingCommands } from '../../commands';
import { useWaitingBarrierIds } from '../../modes';
import { useWaitingDenials } from '../api/denials';
import { failedCommandNeeds } from '../utils/needs';

interface Needs {
  needs: Need[];
  /** It has been learnt who waits. Whoever joins them from now on has just arrived. */
  loaded: boolean;
  outdated: boolean;
}

/** Whatever waits for a person and this role may see, the longest wait first. */
export function useNeeds(): Needs {
  const { data: denials, isError, isLoading } = useWaitingDenials();
  const connecting = useSite(site => site.link === 'connecting');
  const exits = useWaitingBarrierIds();
  const alerts = usePressingAlerts();
  const commands = useOutstandingCommands();
  const needs = useMemo(() => {
    const { barriers } = useSite.getState();
    return [
      ...(denials?.items ?? []).map((denial): Need => ({
        kind: 'denial',
        key: denial.id,
        since: denial.since,
        denial,
      })),
      ...exits.map((barrierId): Need => {
        const since = barriers.get(barrierId)?.exitWaitingSince ?? '';
        return { kind: 'exit', key: `${barrierId}/${since}`, since, barrierId };
      }),
      ...alerts.map((alert): Need => ({
        kind: 'alert',
        key: alert.id,
        since: alert.at,
        alert,
      })),
      ...failedCommandNeeds(commands),
    ].sort((a, b) => Date.parse(a.since) - Date.parse(b.since));
  }, [denials, exits, alerts, commands]);
  return { needs, loaded: !isLoading && !connecting, outdated: isError };
}
