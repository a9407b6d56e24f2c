import type { Context } from '../../context';
import { updateRows } from '../../database/change';
import { readInstance } from '../../database/queries/accounts';
import { wallTime } from '../../export/wallTime';
import type { SiteSettings } from '../accounts/settings';
import type { Alerts } from './alerts';

/** At the first start after a restore: whatever was revoked since the back-up must be revoked again. */
export async function raiseIfRestored(
  { db }: Context,
  alerts: Alerts,
  settings: SiteSettings,
): Promise<void> {
  const restoredFrom = (await readInstance(db.read))?.restoredFrom ?? null;
  if (restoredFrom === null) return;
  const { siteName, timezone } = settings.current();
  await db.commit([
    ...alerts.raiseForSite({
      code: 'restored',
      name: siteName,
      facts: { dataFrom: wallTime(restoredFrom, timezone) },
    }),
    updateRows('instance', {}, { restoredFrom: null }),
  ]);
}
