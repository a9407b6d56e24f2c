import type { AlertSummary } from '../../../../domain/alert';
import { useApiQuery } from '../../../shared/api';
import { useCan } from '../../../shared/hooks';

/** The alerts that nobody has acknowledged. `AlertNotifier` keeps the count fresh. */
export function useActiveAlertCount(): number {
  const enabled = useCan('handleAlerts');
  return (
    useApiQuery<AlertSummary>('/alerts/summary', undefined, { enabled }).data
      ?.active ?? 0
  );
}
