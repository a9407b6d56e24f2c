import type { ScreenEntry } from '../../shared/types/navigation';
import { AccessCheckScreen } from './screens/AccessCheckScreen';
import { HistoryScreen } from './screens/HistoryScreen';

export { LiveMovementsPanel } from './components/LiveMovementsPanel';
export { MovementCard } from './components/MovementCard';
export { RecentMovements } from './components/RecentMovements';
export { WhySheet } from './components/WhySheet';
export { useMovementWords } from './hooks/useMovementWords';
export { useMovements } from './api/useMovements';

export const historyScreens: ScreenEntry[] = [
  {
    name: 'History',
    component: HistoryScreen,
    path: 'history',
    ability: 'readHistory',
    hiddenParams: ['q'],
  },
  {
    name: 'AccessCheck',
    component: AccessCheckScreen,
    path: 'access-check',
    ability: 'readPermissions',
  },
];
