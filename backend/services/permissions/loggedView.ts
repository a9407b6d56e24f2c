import { isSecret } from '../../../domain/access/credentials';
import { toIso } from '../../../domain/time';
import type { StoredPermission } from './storedPermission';

/** A permission as the activity log compares it. The log shows no value of a field named `secret`. */
export function loggedView(
  permission: StoredPermission,
  nameOf: (target: string) => string | undefined,
): object {
  return {
    holderName: permission.holderName,
    holderKind: permission.holderKind,
    credentials: permission.credentials.map(({ method, value, revoked }) => ({
      method,
      value: isSecret(method) ? null : value,
      revoked,
    })),
    secret: permission.credentials
      .filter(({ method }) => isSecret(method))
      .map(({ key }) => key),
    targets: permission.targets.map(target => nameOf(target) ?? target),
    validFrom: toIso(permission.validFrom),
    validTo: toIso(permission.validTo),
    weeklyWindows: permission.weeklyWindows,
    vehicleClass: permission.vehicleClass,
    anyOfClass: permission.anyOfClass,
    revoked: permission.revoked,
  };
}
