import { CommonActions, type NavigationAction } from '@react-navigation/native';
import type { IconName } from '../../../shared/components';

export type MenuRoute =
  | 'History'
  | 'Alerts'
  | 'Emergencies'
  | 'OnSite'
  | 'RollCalls'
  | 'Handover'
  | 'Statistics'
  | 'Permissions'
  | 'Groups'
  | 'Schedules'
  | 'Plans'
  | 'Holidays'
  | 'Controllers'
  | 'Settings';

interface MenuEntry {
  route: MenuRoute;
  /** Leads to this tab of the screen, and is named after it. */
  tab?: 'expected' | 'blocks';
  icon: IconName;
}

export type RailRoute = MenuRoute | 'SiteMap';

/** Returns to a screen that is open already, with its filters, so that the stack cannot grow without end. */
export function goTo(route: RailRoute, params?: object): NavigationAction {
  return CommonActions.navigate(route, params, { pop: true, merge: true });
}

export const RAIL: { route: RailRoute; icon: IconName }[] = [
  { route: 'SiteMap', icon: 'map-outline' },
  { route: 'History', icon: 'history' },
  { route: 'Alerts', icon: 'bell-outline' },
  { route: 'Permissions', icon: 'card-account-details-outline' },
  { route: 'Handover', icon: 'weather-night' },
  { route: 'Statistics', icon: 'chart-bar' },
];

export const MENU: Record<'watch' | 'manage' | 'app', MenuEntry[]> = {
  watch: [
    { route: 'History', icon: 'history' },
    { route: 'Alerts', icon: 'bell-outline' },
    { route: 'Permissions', tab: 'expected', icon: 'account-clock-outline' },
    { route: 'Emergencies', icon: 'shield-lock-outline' },
    { route: 'RollCalls', icon: 'account-check-outline' },
    { route: 'OnSite', icon: 'account-multiple-outline' },
    { route: 'Handover', icon: 'weather-night' },
    { route: 'Statistics', icon: 'chart-bar' },
  ],
  manage: [
    { route: 'Permissions', icon: 'card-account-details-outline' },
    { route: 'Permissions', tab: 'blocks', icon: 'hand-back-left-outline' },
    { route: 'Groups', icon: 'select-group' },
    { route: 'Schedules', icon: 'calendar-clock' },
    { route: 'Holidays', icon: 'calendar-star' },
    { route: 'Plans', icon: 'floor-plan' },
    { route: 'Controllers', icon: 'router-wireless' },
  ],
  app: [{ route: 'Settings', icon: 'cog-outline' }],
};
