import { z } from 'zod';
import { credentialMethod, problemWithValue } from './access/credentials';
import { id, instant, line, name, pageQuery } from './fields';
import { weeklyWindow } from './schedule';

export const holderKind = z.enum(['person', 'vehicle']);
export type HolderKind = z.infer<typeof holderKind>;

/** With its `id` and no value a credential stays as it is. A new `qr` with no value is generated. */
export const credentialInput = z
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

const permissionFields = z.object({
  holderName: name,
  holderKind,
  credentials: z.array(credentialInput).max(20),
  /** Barriers and groups. */
  targets: z.array(id).min(1, 'Choose a barrier or a group').max(2000),
  validFrom: instant,
  validTo: instant.nullish(),
  /** In the site's zone. With none, any time. */
  weeklyWindows: z.array(weeklyWindow).max(100).nullish(),
  vehicleClass: line(40).nullish(),
  /** Admits every vehicle of `vehicleClass`, with no credential. */
  anyOfClass: z.boolean().nullish(),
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
    if (input.anyOfClass && !input.vehicleClass)
      refuse('vehicleClass', 'Choose a vehicle class');
    if (!input.anyOfClass && input.credentials.length === 0)
      refuse('credentials', 'Add a credential');
  },
);
export type PermissionInput = z.infer<typeof permissionInput>;

export const permissionPatch = permissionFields.partial();
export type PermissionPatch = z.infer<typeof permissionPatch>;

export const credential = z.object({
  id,
  method: credentialMethod,
  /** Null for a PIN, and for all but plates unless an admin asks. */
  value: z.string().nullable(),
  revoked: z.boolean(),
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
  credentials: z.array(credential),
  targets: z.array(id),
  validFrom: instant,
  validTo: instant.nullable(),
  weeklyWindows: z.array(weeklyWindow),
  vehicleClass: z.string().nullable(),
  anyOfClass: z.boolean(),
  revoked: z.boolean(),
  /** By the backend's clock, when it answered. */
  status: permissionStatus,
});
export type Permission = z.infer<typeof permission>;

export const permissionQuery = pageQuery.extend({
  /** The start of a word in the holder's name, or any part of a credential that the role may read. */
  q: line(100).optional(),
});
export type PermissionQuery = z.infer<typeof permissionQuery>;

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

/** A permission holds its credentials until it is revoked or expires, also before it starts. */
export function hasEnded(validity: Validity, now: number): boolean {
  const status = statusAt(validity, now);
  return status === 'revoked' || status === 'expired';
}
