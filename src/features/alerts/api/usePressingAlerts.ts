import { useMemo } from 'react';
import type { Alert } from '../../../../domain/alert';
import type { Page } from '../../../../domain/fields';
import { useApiQuery } from '../../../shared/api';
import { useCan } from '../../../shared/hooks';

function isPressing({ severity, code }: Alert): boolean {
  return (
    severity === 'critical' || code === 'forced_open' || code === 'left_open'
  );
}

/** The critical alerts and the forced or left-open barriers that nobody has acknowledged. */
export function usePressingAlerts(): Alert[] {
  const { data } = useApiQuery<Page<Alert>>(
    '/alerts',
    { archived: false, state: 'active', grouped: true, limit: 200 },
    { enabled: useCan('handleAlerts') },
  );
  return useMemo(() => data?.items.filter(isPressing) ?? [], [data]);
}
