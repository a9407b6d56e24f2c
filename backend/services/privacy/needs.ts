import type { SiteSettings } from '../accounts/settings';
import type { Recipients } from '../alerts';
import type { Movements, Permissions } from '../history';
import type { Activity } from '../history/activity';

export interface PrivacyNeeds {
  settings: SiteSettings;
  activity: Activity;
  permissions: Permissions;
  movements: Movements;
  recipients: Recipients;
}
