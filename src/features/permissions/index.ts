import type { ScreenEntry } from '../../shared/types/navigation';
import { ImportScreen } from './screens/ImportScreen';
import { PermissionFormScreen } from './screens/PermissionFormScreen';
import { PermissionsScreen } from './screens/PermissionsScreen';
import { ProfileFormScreen } from './screens/ProfileFormScreen';
import { VisitorFormScreen } from './screens/VisitorFormScreen';

export { BlockAction } from './components/BlockAction';
export { DependantsNotice } from './components/DependantsNotice';

export const permissionsScreens: ScreenEntry[] = [
  {
    name: 'Permissions',
    component: PermissionsScreen,
    path: 'permissions',
    ability: 'readPermissions',
  },
  {
    name: 'PermissionImport',
    component: ImportScreen,
    path: 'import',
    ability: 'managePermissions',
  },
  {
    name: 'PermissionForm',
    component: PermissionFormScreen,
    path: 'permission-form/:id?',
    ability: 'managePermissions',
    modal: true,
  },
  {
    name: 'VisitorForm',
    component: VisitorFormScreen,
    path: 'visitor-pass',
    ability: 'managePermissions',
    modal: true,
  },
  {
    name: 'ProfileForm',
    component: ProfileFormScreen,
    path: 'profile-form/:id?',
    ability: 'managePermissions',
    modal: true,
  },
];
