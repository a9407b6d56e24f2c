import type { ScreenEntry } from '../../shared/types/navigation';
import { PermissionFormScreen } from './screens/PermissionFormScreen';
import { PermissionsScreen } from './screens/PermissionsScreen';

export { BlockAction } from './components/BlockAction';

export const permissionsScreens: ScreenEntry[] = [
  {
    name: 'Permissions',
    component: PermissionsScreen,
    path: 'permissions',
    ability: 'readPermissions',
  },
  {
    name: 'PermissionForm',
    component: PermissionFormScreen,
    path: 'permission-form/:id?',
    ability: 'administer',
    modal: true,
  },
];
