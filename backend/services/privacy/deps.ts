import type { SiteSettings } from '../accounts/settings';
import type { Alerts, Recipients } from '../alerts';
import type { Movements, Permissions } from '../history';
import type { Activity } from '../activity/activity';
import type { Site } from '../site';

export interface PrivacyDeps {
  settings: SiteSettings;
  activity: Activity;
  permissions: Permissions;
  movements: Movements;
  recipients: Recipients;
  alerts: Alerts;
  site: Site;
}
