import type { ScreenEntry } from '../../shared/types/navigation';
import { ChangePasswordScreen } from './screens/ChangePasswordScreen';
import { OneTimeCodesScreen } from './screens/OneTimeCodesScreen';
import { SignInScreen } from './screens/SignInScreen';

export { useOwnUser } from './api/useOwnUser';

export const signInScreens: ScreenEntry[] = [
  { name: 'SignIn', component: SignInScreen, path: 'sign-in/:instanceId' },
];

export const authScreens: ScreenEntry[] = [
  {
    name: 'ChangePassword',
    component: ChangePasswordScreen,
    path: 'settings/password',
    modal: true,
  },
  {
    name: 'OneTimeCodes',
    component: OneTimeCodesScreen,
    path: 'settings/codes',
    modal: true,
  },
];
