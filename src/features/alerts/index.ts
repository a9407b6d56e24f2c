import type { ScreenEntry } from '../../shared/types/navigation';
import { AlertsScreen } from './screens/AlertsScreen';
import { RecipientFormScreen } from './screens/RecipientFormScreen';
import { RecipientsScreen } from './screens/RecipientsScreen';

export { AlertBell } from './components/AlertBell';
export { AlertNotifier } from './components/AlertNotifier';
export { NotificationPreferences } from './components/NotificationPreferences';
export { PressingAlertCard } from './components/PressingAlertCard';
export { usePressingAlerts } from './api/usePressingAlerts';
export { useActiveAlertCount } from './api/useActiveAlertCount';

export const alertsScreens: ScreenEntry[] = [
  {
    name: 'Alerts',
    component: AlertsScreen,
    path: 'alerts',
    ability: 'handleAlerts',
  },
  {
    name: 'Recipients',
    component: RecipientsScreen,
    path: 'recipients',
    ability: 'administer',
  },
  {
    name: 'RecipientForm',
    component: RecipientFormScreen,
    path: 'recipient-form/:id?',
    ability: 'administer',
    modal: true,
  },
];
