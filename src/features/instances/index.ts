import type { ScreenEntry } from '../../shared/types/navigation';
import { InstanceFormScreen } from './screens/InstanceFormScreen';
import { InstancesScreen } from './screens/InstancesScreen';

export const instancesScreens: ScreenEntry[] = [
  { name: 'Instances', component: InstancesScreen, path: 'sites' },
  {
    name: 'InstanceForm',
    component: InstanceFormScreen,
    path: 'site-form/:id?',
    modal: true,
  },
];
