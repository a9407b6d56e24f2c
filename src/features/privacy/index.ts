import type { ScreenEntry } from '../../shared/types/navigation';
import { PrivacyScreen } from './screens/PrivacyScreen';

export { RetentionImpact } from './components/RetentionImpact';

export const privacyScreens: ScreenEntry[] = [
  {
    name: 'Privacy',
    component: PrivacyScreen,
    path: 'data-protection',
    ability: 'administer',
  },
];
