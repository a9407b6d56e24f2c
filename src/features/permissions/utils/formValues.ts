import type { UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';
import {
  credentialMethodOf,
  isSecret,
} from '../../../../domain/access/credentials';
import type { Movement } from '../../../../domain/movement';
import type {
  Permission,
  PermissionInput,
  permissionInput,
} from '../../../../domain/permission';
import { MINUTE, toIso } from '../../../../domain/time';

export type PermissionValues = z.input<typeof permissionInput>;
export type PermissionForm = UseFormReturn<
  PermissionValues,
  unknown,
  PermissionInput
>;

/** `seen` is a denied movement whose credential and barrier the new permission is for. */
export function newValues(now: number, seen?: Movement): PermissionValues {
  const method = (seen?.method && credentialMethodOf(seen.method)) ?? 'plate';
  return {
    holderName: '',
    holderKind: method === 'plate' ? 'vehicle' : 'person',
    credentials: [{ method, value: seen?.plate ?? seen?.reading ?? '' }],
    targets: seen ? [seen.barrierId] : [],
    validFrom: toIso(now - (now % MINUTE)),
    validTo: null,
    weeklyWindows: [],
    vehicleClass: null,
    anyOfClass: false,
  };
}

/** Without any `revoked`, so that saving an open form cannot undo a revocation made meanwhile. */
export function valuesOf(permission: Permission): PermissionValues {
  const {
    holderName,
    holderKind,
    targets,
    profileIds,
    validFrom,
    validTo,
    weeklyWindows,
    vehicleClass,
    anyOfClass,
  } = permission;
  const credentials = permission.credentials.map(({ id, method, value }) => ({
    id,
    method,
    value: isSecret(method) ? '' : value,
  }));
  return {
    holderName,
    holderKind,
    credentials,
    targets,
    profileIds,
    validFrom,
    validTo,
    weeklyWindows,
    vehicleClass,
    anyOfClass,
  };
}
