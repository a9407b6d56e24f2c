import type { UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';
import {
  credentialMethodOf,
  isSecret,
} from '../../../../domain/access/credentials';
import type { Movement } from '../../../../domain/movement';
import {
  type Permission,
  type PermissionInput,
  permissionInput,
} from '../../../../domain/permission';
import { MINUTE, toIso } from '../../../../domain/time';

export type PermissionValues = z.input<typeof permissionInput>;
export type PermissionForm = UseFormReturn<
  PermissionValues,
  unknown,
  PermissionInput
>;

export function isRenamed(
  saved: Permission | undefined,
  name: string,
): boolean {
  return saved !== undefined && saved.holderName !== name.trim();
}

/** A new name must say whether it is the same person, as that decides whose history is exported and erased. */
export function permissionForm(
  saved: Permission | undefined,
): typeof permissionInput {
  return permissionInput.refine(
    ({ holderName, nameChange }) => nameChange || !isRenamed(saved, holderName),
    { path: ['nameChange'], message: 'Say what the new name means' },
  );
}

/** `seen` is a denied movement whose credential and barrier the new permission is for. */
export function newValues(now: number, seen?: Movement): PermissionValues {
  const method = (seen?.method && credentialMethodOf(seen.method)) ?? 'plate';
  return {
    holderName: '',
    holderKind: method === 'plate' ? 'vehicle' : 'person',
    company: null,
    externalId: null,
    profileIds: [],
    host: null,
    maxEntries: null,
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
    company,
    externalId,
    host,
    maxEntries,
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
    nameChange: null,
    company,
    externalId,
    host,
    maxEntries,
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
