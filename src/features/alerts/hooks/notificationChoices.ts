import { severity, type Severity } from '../../../../domain/vocabulary';
import { usePreference } from '../../../store/preferences';

export function useNotifiedSeverities(): [
  Severity[],
  (chosen: Severity[]) => void,
] {
  return usePreference('notifiedSeverities', severity.options);
}

export function useNotificationSound(): [boolean, (on: boolean) => void] {
  return usePreference('notificationSound', true);
}
