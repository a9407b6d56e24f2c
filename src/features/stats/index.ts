import type { ScreenEntry } from '../../shared/types/navigation';
import { StatisticsScreen } from './screens/StatisticsScreen';

export const statsScreens: ScreenEntry[] = [
  {
    name: 'Statistics',
    component: StatisticsScreen,
    path: 'statistics',
    ability: 'readHistory',
  },
];
