import type { ScreenEntry } from '../../shared/types/navigation';
import { ScheduleFormScreen } from './screens/ScheduleFormScreen';
import { SchedulesScreen } from './screens/SchedulesScreen';

export const schedulesScreens: ScreenEntry[] = [
  { name: 'Schedules', component: SchedulesScreen, path: 'schedules' },
  {
    name: 'ScheduleForm',
    component: ScheduleFormScreen,
    path: 'schedule-form/:id?',
    ability: 'administer',
    modal: true,
  },
];
