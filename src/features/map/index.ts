import type { ScreenEntry } from '../../shared/types/navigation';
import { PlacingScreen } from './screens/PlacingScreen';
import { PlanFormScreen } from './screens/PlanFormScreen';
import { PlansScreen } from './screens/PlansScreen';
import { SiteMapScreen } from './screens/SiteMapScreen';

export { PlacePicker } from './components/PlacePicker';

export const mapScreens: ScreenEntry[] = [
  {
    name: 'SiteMap',
    component: SiteMapScreen,
    path: '',
    sheetParam: 'barrierId',
  },
  {
    name: 'Plans',
    component: PlansScreen,
    path: 'plans',
    ability: 'administer',
  },
  {
    name: 'Plan',
    component: PlacingScreen,
    path: 'plans/:id',
    ability: 'administer',
  },
  {
    name: 'PlanForm',
    component: PlanFormScreen,
    path: 'plan-form/:id?',
    modal: true,
    ability: 'administer',
  },
];
