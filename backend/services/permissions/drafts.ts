import { foldWords } from '../../../domain/access/search';
import {
  type PermissionInput,
  permissionInput,
  type PermissionPatch,
} from '../../../domain/permission';
import { toIso } from '../../../domain/time';
import { newId } from '../../newId';
import { invalid } from '../../refusal';
import type { Secrets } from '../../secrets';
import { credentialsFrom } from './savedCredentials';
import { storableTime, type StoredPermission } from './storedPermission';

/** A new permission with all its fields, or the fields to change in an old one. */
export interface Draft {
  fields: PermissionPatch;
  old?: StoredPermission;
}

/** The draft laid over the old permission, and checked as a whole. */
export function inputOf({ fields, old }: Draft): PermissionInput {
  const kept = old && {
    ...old,
    credentials: old.credentials.map(({ id, method }) => ({ id, method })),
    validFrom: toIso(old.validFrom),
    validTo: toIso(old.validTo),
  };
  const merged = permissionInput.safeParse({ ...kept, ...fields });
  if (merged.success) return merged.data;
  const [issue] = merged.error.issues;
  throw invalid(issue?.path.join('.') ?? '', issue?.message ?? '');
}

/** Unless told otherwise a new name is another person, so that two people's records are never merged by accident. */
function isSamePerson(input: PermissionInput, old: StoredPermission): boolean {
  if (input.holderName === old.holderName) return true;
  if (input.nameChange) return input.nameChange === 'correction';
  const words = foldWords(input.holderName);
  return words !== '' && words === foldWords(old.holderName);
}

/** A new name or company gets a new holder, so that old movements read as they did. */
export function permissionFrom(
  input: PermissionInput,
  old: StoredPermission | undefined,
  making: { secrets: Secrets; now: number; nextHolder(): number },
): StoredPermission {
  const { secrets, now } = making;
  const { holderName, holderKind } = input;
  const company = input.company || null;
  const revoked = input.revoked ?? old?.revoked ?? false;
  // A first company also applies to the movements so far, or a filter by it would begin empty.
  const keepsHolder =
    old?.holderName === holderName && (old.company ?? company) === company;
  const holder = keepsHolder ? old.holder : making.nextHolder();
  return {
    id: old?.id ?? newId(),
    holder,
    person: old && isSamePerson(input, old) ? old.person : holder,
    holderName,
    holderKind,
    company,
    externalId: input.externalId || null,
    host: input.host || null,
    maxEntries: input.maxEntries ?? null,
    revoked,
    revokedAt: revoked ? (old?.revokedAt ?? now) : null,
    credentials: credentialsFrom(
      input.credentials,
      old?.credentials ?? [],
      secrets,
      now,
    ),
    targets: [...new Set(input.targets)],
    validFrom: storableTime(input.validFrom),
    validTo: input.validTo ? storableTime(input.validTo) : null,
    weeklyWindows: input.weeklyWindows ?? [],
    profileIds: [...new Set(input.profileIds)],
    vehicleClass: input.vehicleClass || null,
    anyOfClass: input.anyOfClass ?? false,
  };
}
