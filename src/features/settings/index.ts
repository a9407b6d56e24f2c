import type { ScreenEntry } from '../../shared/types/navigation';
import { LicencesScreen } from './screens/LicencesScreen';
import { SettingsScreen } from './screens/SettingsScreen';
import { SiteSettingsScreen } from './screens/SiteSettingsScreen';
import { UserFormScreen } from './screens/UserFormScreen';
import { UsersScreen } from './screens/UsersScreen';

export { needsSetUp } from './api/needsSetUp';

export const settingsScreens: ScreenEntry[] = [
  { name: 'Settings', component: SettingsScreen, path: 'settings' },
  {
    name: 'SiteSettings',
    component: SiteSettingsScreen,
    path: 'settings/site',
    ability: 'administer',
    modal: true,
  },
  {
    name: 'Users',
    component: UsersScreen,
    path: 'users',
    ability: 'administer',
  },
  {
    name: 'UserForm',
    component: UserFormScreen,
    path: 'user-form/:id?',
    ability: 'administer',
    modal: true,
  },
  { name: 'Licences', component: LicencesScreen, path: 'licences' },
];
