import type { Context } from '../../context';
import { permissionsSharingKeys } from '../../database/queries/sharedKeys';
import type { SiteSettings } from '../accounts/settings';
import { fromRow } from '../permissions/storedPermission';
import type { Alerts } from './alerts';

/** An alert lists the first of them; the next start lists more. */
const MOST_LISTED = 20;

/** At each start. No save allows it, but an upgrade that makes two spellings one credential can bring it about. */
export async function raiseIfHeldTwice(
  { db, clock }: Context,
  alerts: Alerts,
  settings: SiteSettings,
): Promise<void> {
  const holders = new Map<string, string[]>();
  for (const row of await permissionsSharingKeys(db, clock.now())) {
    const holds = fromRow(row).credentials.some(
      ({ key, revoked }) => key === row.key && !revoked,
    );
    if (holds) holders.set(row.key, [...(holders.get(row.key) ?? []), row.id]);
  }
  const heldTwice = [...holders.values()].filter(ids => ids.length > 1);
  await db.commit(alerts.clearForSite('credential_held_twice'));
  if (heldTwice.length === 0) return;
  await db.commit(
    alerts.raiseForSite({
      code: 'credential_held_twice',
      name: settings.current().siteName,
      facts: { heldTwice: heldTwice.slice(0, MOST_LISTED) },
    }),
  );
}
