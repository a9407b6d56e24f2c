import type { IconName } from '../../../shared/components';

export type MenuRoute =
  | 'History'
  | 'Alerts'
  | 'Emergencies'
  | 'Handover'
  | 'Statistics'
  | 'Permissions'
  | 'Groups'
  | 'Schedules'
  | 'Controllers'
  | 'Settings';

interface MenuEntry {
  route: MenuRoute;
  icon: IconName;
}

export const MENU: Record<'watch' | 'manage' | 'app', MenuEntry[]> = {
  watch: [
    { route: 'History', icon: 'history' },
    { route: 'Alerts', icon: 'bell-outline' },
    { route: 'Emergencies', icon: 'shield-lock-outline' },
    { route: 'Handover', icon: 'weather-night' },
    { route: 'Statistics', icon: 'chart-bar' },
  ],
  manage: [
    { route: 'Permissions', icon: 'card-account-details-outline' },
    { route: 'Groups', icon: 'select-group' },
    { route: 'Schedules', icon: 'calendar-clock' },
    { route: 'Controllers', icon: 'router-wireless' },
  ],
  app: [{ route: 'Settings', icon: 'cog-outline' }],
};
