import type { Permissions } from '../backend/services/permissions/permissions';
import { SEES_EVERYTHING } from '../domain/roles';
import type { SampleCredential } from './controls';
import type { SampleSite } from './sites/sampleSite';
import { READERS } from './visits';

const MOST_HOLDERS = 500;

/** What the simulator offers to present: the site's credentials as they now stand, the user's own included. */
export async function sampleCredentials(
  permissions: Permissions,
  site: SampleSite,
): Promise<SampleCredential[]> {
  const { items } = await permissions.list(SEES_EVERYTHING, {
    limit: MOST_HOLDERS,
  });
  const unlisted = new Set(
    site.holders.filter(each => each.unlisted).map(each => each.holderName),
  );
  return items.flatMap(
    ({
      holderName: holder,
      credentials,
      anyOfClass,
      vehicleClass,
    }): SampleCredential[] => {
      if (unlisted.has(holder)) return [];
      if (anyOfClass && vehicleClass) {
        return [{ holder, method: 'vehicle_ai', vehicleClass }];
      }
      // The backend never gives a PIN back.
      const seededPin = site.holders
        .find(each => each.holderName === holder)
        ?.credentials.find(each => each.method === 'pin')?.value;
      return credentials.map(({ method, value }) => ({
        holder,
        method: READERS[method],
        value: value ?? seededPin ?? '',
      }));
    },
  );
}
