import { isSecret } from '../../../domain/access/credentials';
import { toIso } from '../../../domain/time';
import type { StoredPermission } from './storedPermission';

/** A permission as the activity log compares it. The log shows no value of a field named `secret`. */
export function loggedView(
  permission: StoredPermission,
  nameOf: (id: string) => string | undefined,
): object {
  return {
    holderName: permission.holderName,
    holderKind: permission.holderKind,
    company: permission.company,
    externalId: permission.externalId,
    credentials: permission.credentials.map(({ method, value, revoked }) => ({
      method,
      value: isSecret(method) ? null : value,
      revoked,
    })),
    secret: permission.credentials
      .filter(({ method }) => isSecret(method))
      .map(({ key }) => key),
    targets: permission.targets.map(target => nameOf(target) ?? target),
    profiles: permission.profileIds.map(id => nameOf(id) ?? id),
    validFrom: toIso(permission.validFrom),
    validTo: toIso(permission.validTo),
    weeklyWindows: permission.weeklyWindows,
    vehicleClass: permission.vehicleClass,
    anyOfClass: permission.anyOfClass,
    host: permission.host,
    maxEntries: permission.maxEntries,
    revoked: permission.revoked,
  };
}
