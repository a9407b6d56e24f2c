import type { ScreenEntry } from '../../shared/types/navigation';
import { HolidayFormScreen } from './screens/HolidayFormScreen';
import { HolidaysScreen } from './screens/HolidaysScreen';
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
  { name: 'Holidays', component: HolidaysScreen, path: 'holidays' },
  {
    name: 'HolidayForm',
    component: HolidayFormScreen,
    path: 'holiday-form/:id?',
    ability: 'administer',
    modal: true,
  },
];
