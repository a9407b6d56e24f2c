import type { ScreenEntry } from '../../shared/types/navigation';
import { SiteMapScreen } from './screens/SiteMapScreen';

export { PlacePicker } from './components/PlacePicker';

export const mapScreens: ScreenEntry[] = [
  {
    name: 'SiteMap',
    component: SiteMapScreen,
    path: '',
    sheetParam: 'barrierId',
  },
];
