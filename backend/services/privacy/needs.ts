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

/** Rows in one commit. On SQLite every barrier waits while it runs. */
export const BATCH = 100;

export function batchesOf<Item>(items: readonly Item[]): Item[][] {
  return Array.from({ length: Math.ceil(items.length / BATCH) }, (_, index) =>
    items.slice(index * BATCH, (index + 1) * BATCH),
  );
}
