import type { ScreenEntry } from '../../shared/types/navigation';
import { EmergenciesScreen } from './screens/EmergenciesScreen';
import { EmergencyScreen } from './screens/EmergencyScreen';

export { DeskPreferences } from './components/DeskPreferences';
export { EmergencyButton } from './components/EmergencyButton';
export { EmergencyLockAction } from './components/EmergencyLockAction';
export { EmergencySheet } from './components/EmergencySheet';
export { EmergencyStrip } from './components/EmergencyStrip';
export { useNameSummary } from './hooks/useNameSummary';
export { useIsLockSheetOpen } from './utils/sheetStore';

export const emergencyScreens: ScreenEntry[] = [
  {
    name: 'Emergencies',
    component: EmergenciesScreen,
    path: 'emergencies',
    ability: 'readHistory',
  },
  {
    name: 'Emergency',
    component: EmergencyScreen,
    path: 'emergencies/:id',
    ability: 'readHistory',
  },
];
