import type { ScreenEntry } from '../../shared/types/navigation';
import { OnSiteScreen } from './screens/OnSiteScreen';
import { RollCallScreen } from './screens/RollCallScreen';
import { RollCallsScreen } from './screens/RollCallsScreen';

export { OnSiteChip } from './components/OnSiteChip';
export { RollCallCard } from './components/RollCallCard';
export { RollCallStrip } from './components/RollCallStrip';
export { StartRollCall } from './components/StartRollCall';

const ability = 'accountForPeople';

export const rollCallScreens: ScreenEntry[] = [
  { name: 'OnSite', component: OnSiteScreen, path: 'on-site', ability },
  {
    name: 'RollCalls',
    component: RollCallsScreen,
    path: 'roll-calls',
    ability,
  },
  {
    name: 'RollCall',
    component: RollCallScreen,
    path: 'roll-calls/:id',
    ability,
  },
];
