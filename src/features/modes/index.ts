import type { ScreenEntry } from '../../shared/types/navigation';
import { HandoverScreen } from './screens/HandoverScreen';
import { NightAndOutputsScreen } from './screens/NightAndOutputsScreen';
import { NightSetupScreen } from './screens/NightSetupScreen';
import { OutputSetupScreen } from './screens/OutputSetupScreen';

export { BarrierModeRows } from './components/BarrierModeRows';
export { GroupModeRows } from './components/GroupModeRows';
export { WaitingVehicle } from './components/WaitingVehicle';
export { useWaitingBarrierIds } from './hooks/waiting';

export const modesScreens: ScreenEntry[] = [
  {
    name: 'NightAndOutputs',
    component: NightAndOutputsScreen,
    path: 'night-and-outputs/:barrierId',
  },
  {
    name: 'NightSetup',
    component: NightSetupScreen,
    path: 'night-setup/:barrierId',
    ability: 'administer',
    modal: true,
  },
  {
    name: 'OutputSetup',
    component: OutputSetupScreen,
    path: 'output-setup/:barrierId',
    ability: 'administer',
    modal: true,
  },
  { name: 'Handover', component: HandoverScreen, path: 'handover' },
];
export { useScheduleSource } from './hooks/useScheduleSource';
