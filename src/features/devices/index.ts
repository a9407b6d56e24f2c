import type { ScreenEntry } from '../../shared/types/navigation';
import { BarrierFormScreen } from './screens/BarrierFormScreen';
import { ControllerFormScreen } from './screens/ControllerFormScreen';
import { ControllerScreen } from './screens/ControllerScreen';
import { ControllersScreen } from './screens/ControllersScreen';

export const devicesScreens: ScreenEntry[] = [
  { name: 'Controllers', component: ControllersScreen, path: 'controllers' },
  { name: 'Controller', component: ControllerScreen, path: 'controllers/:id' },
  {
    name: 'ControllerForm',
    component: ControllerFormScreen,
    path: 'controller-form/:id?',
    ability: 'administer',
    modal: true,
  },
  {
    name: 'BarrierForm',
    component: BarrierFormScreen,
    path: 'barrier-form/:id?',
    ability: 'administer',
    modal: true,
  },
];
