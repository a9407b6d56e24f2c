import { can } from '../../domain/roles';
import type { Role } from '../../domain/roles';
import { alertsScreens } from '../features/alerts';
import { authScreens, signInScreens } from '../features/auth';
import { devicesScreens } from '../features/devices';
import { emergencyScreens } from '../features/emergency';
import { groupsScreens } from '../features/groups';
import { historyScreens } from '../features/history';
import { instancesScreens } from '../features/instances';
import { integrationsScreens } from '../features/integrations';
import { mapScreens } from '../features/map';
import { modesScreens } from '../features/modes';
import { permissionsScreens } from '../features/permissions';
import { privacyScreens } from '../features/privacy';
import { rollCallScreens } from '../features/rollCall';
import { schedulesScreens } from '../features/schedules';
import { settingsScreens } from '../features/settings';
import { statsScreens } from '../features/stats';
import type { ScreenEntry } from '../shared/types/navigation';

const SIGNED_OUT = [...instancesScreens, ...signInScreens];
export const SIGNED_IN = [
  ...mapScreens,
  ...historyScreens,
  ...emergencyScreens,
  ...rollCallScreens,
  ...modesScreens,
  ...groupsScreens,
  ...schedulesScreens,
  ...permissionsScreens,
  ...devicesScreens,
  ...alertsScreens,
  ...statsScreens,
  ...privacyScreens,
  ...settingsScreens,
  ...integrationsScreens,
  ...authScreens,
];

/** The first one is home. */
export function screensFor(role: Role | undefined): ScreenEntry[] {
  if (!role) return SIGNED_OUT;
  return SIGNED_IN.filter(({ ability }) => !ability || can(role, ability));
}
