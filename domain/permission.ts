import { z } from 'zod';
import { credentialMethod, problemWithValue } from './access/credentials';
import { id, instant, line, name, pageQuery, siteDate } from './fields';
import { NO_TARGET, targets, weeklyWindows } from './profile';
import { weeklyWindow } from './schedule';
import { DAY } from './time';

export const MOST_CREDENTIALS = 20;
export const MOST_IN_BULK = 20_000;
export const ENDING_SOON_MS = 14 * DAY;

export const holderKind = z.enum(['person', 'vehicle']);
export type HolderKind = z.infer<typeof holderKind>;

/**
 * With its `id` and no value a credential stays as it is. With another value it is revoked and a new
 * one takes its place. A new `qr` with no value is generated.
 */
const credentialInput = z
  .object({
    id: id.nullish(),
    method: credentialMethod,
    value: line(256).nullish(),
    revoked: z.boolean().nullish(),
  })
  .superRefine((input, context) => {
    const missing = input.id || input.method === 'qr' ? null : 'Enter a value';
    const message = input.value
      ? problemWithValue(input.method, input.value)
      : missing;
    if (message) context.addIssue({ code: 'custom', path: ['value'], message });
  });
export type CredentialInput = z.infer<typeof credentialInput>;

export const nameChange = z.enum(['correction', 'another_person']);
const profileIds = z.array(id).max(20);

const permissionFields = z.object({
  holderName: name,
  holderKind,
  /** What a new `holderName` means. Left out, it is another person unless only case or accents differ. */
  nameChange: nameChange.nullish(),
  company: line(100).nullish(),
  /** Unique: the holder's id in another system, such as a staff number. */
  externalId: line(64).nullish(),
  credentials: z.array(credentialInput).max(MOST_CREDENTIALS),
  /** The barriers and groups of the permission's own rule. It may have none if it has a profile. */
  targets: targets.optional(),
  profileIds: profileIds.nullish(),
  validFrom: instant,
  validTo: instant.nullish(),
  /** They apply to `targets` only: a profile has its own. */
  weeklyWindows: weeklyWindows.nullish(),
  vehicleClass: line(40).nullish(),
  /** Admits every vehicle of `vehicleClass`, with no credential. */
  anyOfClass: z.boolean().nullish(),
  /** Who is being visited. It makes the permission a visitor pass. */
  host: line(100).nullish(),
  /** After this many inward grants it denies as `used_up`. */
  maxEntries: z.number().int().min(1).max(1000).nullish(),
  revoked: z.boolean().nullish(),
});

export const permissionInput = permissionFields.superRefine(
  (input, context) => {
    const refuse = (field: keyof typeof input, message: string): void =>
      context.addIssue({ code: 'custom', path: [field], message });
    if (
      input.validTo &&
      Date.parse(input.validTo) <= Date.parse(input.validFrom)
    ) {
      refuse('validTo', 'The end must come after the start');
    }
    if (!input.targets?.length && !input.profileIds?.length)
      refuse('targets', NO_TARGET);
    if (input.host && !input.validTo)
      refuse('validTo', 'A visitor pass needs an end');
    if (input.anyOfClass && !input.vehicleClass)
      refuse('vehicleClass', 'Choose a vehicle class');
    if (!input.anyOfClass && input.credentials.length === 0)
      refuse('credentials', 'Add a credential');
  },
);
export type PermissionInput = z.infer<typeof permissionInput>;

export const permissionPatch = permissionFields.partial();
export type PermissionPatch = z.infer<typeof permissionPatch>;

const credential = z.object({
  id,
  method: credentialMethod,
  /** Null for a PIN, and for all but plates unless an admin asks. */
  value: z.string().nullable(),
  revoked: z.boolean(),
  /** Null where release 0.1.0 did not keep the time. */
  addedAt: instant.nullable(),
  revokedAt: instant.nullable(),
});
export type Credential = z.infer<typeof credential>;

export const permissionStatus = z.enum([
  'active',
  'upcoming',
  'expired',
  'revoked',
]);
export type PermissionStatus = z.infer<typeof permissionStatus>;

export const permission = z.object({
  id,
  holderName: z.string(),
  holderKind,
  company: z.string().nullable(),
  externalId: z.string().nullable(),
  credentials: z.array(credential),
  /** Those of `credentials` on which a block is in force. */
  blockedCredentialIds: z.array(id),
  targets: z.array(id),
  profileIds: z.array(id),
  validFrom: instant,
  validTo: instant.nullable(),
  weeklyWindows: z.array(weeklyWindow),
  vehicleClass: z.string().nullable(),
  anyOfClass: z.boolean(),
  host: z.string().nullable(),
  maxEntries: z.number().nullable(),
  /** The inward grants so far, and the first one's time. Kept only with a `host` or `maxEntries`. */
  entries: z.number(),
  arrivedAt: instant.nullable(),
  revoked: z.boolean(),
  /** By the backend's clock, when it answered. */
  status: permissionStatus,
});
export type Permission = z.infer<typeof permission>;

export const permissionFilter = z.object({
  /** The start of a word in the holder's name, or any part of a credential that the role may read. */
  q: line(100).optional(),
  /** In any case. */
  company: line(100).optional(),
  profileId: id.optional(),
  status: permissionStatus.optional(),
  /** Those that end within 14 days. */
  endingSoon: z.union([z.boolean(), z.stringbool()]).optional(),
  /** The visitor passes that are valid at some time of this site date. */
  expectedOn: siteDate.optional(),
});
export type PermissionFilter = z.infer<typeof permissionFilter>;

export const permissionQuery = permissionFilter.extend({
  ...pageQuery.shape,
  sort: z.enum(['name', 'company', 'validTo']).optional(),
  order: z.enum(['asc', 'desc']).optional(),
});
export type PermissionQuery = z.infer<typeof permissionQuery>;

export const company = z.object({ name: z.string(), count: z.number() });
export type Company = z.infer<typeof company>;

/** Changes the permissions with these `ids`, or all that match `filter`. The filter is strict, as a misspelt one would match everyone. */
export const bulkEdit = z
  .object({
    ids: z.array(id).min(1).max(MOST_IN_BULK).optional(),
    filter: permissionFilter.strict().optional(),
    /** The count that the admin confirmed. If the filter now matches another number, nothing changes. */
    expectedCount: z.number().int().optional(),
    /** Replaces their profiles. */
    profileIds: profileIds.optional(),
    addProfileId: id.optional(),
    removeProfileId: id.optional(),
    /** Null takes the end away. */
    validTo: instant.nullish(),
    revoked: z.literal(true).optional(),
  })
  .refine(({ ids, filter }) => !ids !== !filter, {
    path: ['ids'],
    message: 'Give either ids or a filter',
  });
export type BulkEdit = z.infer<typeof bulkEdit>;

export const bulkResult = z.object({
  updated: z.number(),
  unchanged: z.number(),
});
export type BulkResult = z.infer<typeof bulkResult>;

export interface Validity {
  revoked: boolean;
  validFrom: number;
  validTo: number | null;
}

export function statusAt(validity: Validity, now: number): PermissionStatus {
  if (validity.revoked) return 'revoked';
  if (validity.validTo !== null && now >= validity.validTo) return 'expired';
  return now < validity.validFrom ? 'upcoming' : 'active';
}

export function overlaps(one: Validity, other: Validity): boolean {
  return (
    one.validFrom < (other.validTo ?? Infinity) &&
    other.validFrom < (one.validTo ?? Infinity)
  );
}

/** A permission holds its credentials until it is revoked or expires, also before it starts. */
export function hasEnded(validity: Validity, now: number): boolean {
  const status = statusAt(validity, now);
  return status === 'revoked' || status === 'expired';
}
