import type { ScreenEntry } from '../../shared/types/navigation';
import { GroupFormScreen } from './screens/GroupFormScreen';
import { GroupScreen } from './screens/GroupScreen';
import { GroupsScreen } from './screens/GroupsScreen';

export const groupsScreens: ScreenEntry[] = [
  { name: 'Groups', component: GroupsScreen, path: 'groups' },
  { name: 'Group', component: GroupScreen, path: 'groups/:id' },
  {
    name: 'GroupForm',
    component: GroupFormScreen,
    path: 'group-form/:id?',
    modal: true,
    ability: 'administer',
  },
];
