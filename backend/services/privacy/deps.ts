import type { Blocks } from '../access/blocks';
import type { SiteSettings } from '../accounts/settings';
import type { Alerts, Recipients } from '../alerts';
import type { Activity } from '../activity/activity';
import type { ManualStates } from '../barriers/manualStates';
import type { ActiveLocks } from '../emergency/activeLocks';
import type { MovementReader } from '../movements/movementReader';
import type { Permissions } from '../permissions/permissions';
import type { PermissionWriter } from '../permissions/permissionWriter';
import type { Pictures } from '../pictures/pictures';

export interface PrivacyDeps {
  settings: SiteSettings;
  activity: Activity;
  permissions: Permissions;
  permissionWriter: PermissionWriter;
  blocks: Blocks;
  movements: MovementReader;
  pictures: Pictures;
  recipients: Recipients;
  alerts: Alerts;
  activeLocks: ActiveLocks;
  manualStates: ManualStates;
}
