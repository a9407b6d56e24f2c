import type { CredentialMethod } from '../../../domain/access/credentials';
import type { HolderKind } from '../../../domain/permission';

export interface PermissionRow {
  id: string;
  /** The present row in `holders`, and that row's `person`. */
  holder: number;
  person: number;
  holderName: string;
  holderKind: HolderKind;
  company: string | null;
  externalId: string | null;
  host: string | null;
  maxEntries: number | null;
  validFrom: number;
  validTo: number | null;
  revokedAt: number | null;
  /** The earlier of `revokedAt` and `validTo`: retention counts from here. */
  endsAt: number | null;
  vehicleClass: string | null;
  anyOfClass: number;
  credentials: string;
  targets: string;
  weeklyWindows: string;
  profileIds: string;
  /** `validTo` and the lower-cased company with no nulls, which the two databases sort differently. */
  expiresAt: number;
  companyKey: string;
  /** The folded name after a leading space, which also orders the list; then what else a search looks in. */
  words: string;
  plates: string;
  otherValues: string;
}

/** A holder had this credential, revoked or not, from `since` to `until`. The row outlives the permission. */
export interface CredentialPeriodRow {
  holder: number;
  credentialId: string;
  permissionId: string;
  method: CredentialMethod;
  key: string;
  /** Null for a PIN or a QR code. */
  value: string | null;
  since: number;
  until: number | null;
}

export interface BlockRow {
  id: string;
  method: CredentialMethod;
  key: string;
  /** Null for a PIN or a QR code. */
  value: string | null;
  reason: string;
  since: number;
  until: number | null;
  userName: string | null;
}

export interface PermissionTables {
  permissions: PermissionRow;
  credentialKeys: { key: string; permissionId: string };
  credentialPeriods: CredentialPeriodRow;
  /** An index for the list: each text whose start finds a permission, by its present holder. */
  permissionTerms: { term: string; holder: number };
  /** The inward grants of a visitor pass, or of a permission with `maxEntries`. */
  entries: { movementId: string; permissionId: string; at: number };
  /** Tells a passage that a hub reports late as one from before the erasure. It holds no name or credential. */
  erasedHolders: { permissionId: string; holder: number; until: number };
  blocks: BlockRow;
  /** An import or bulk edit while it is being saved. Empty at any other time. */
  editJournal: { part: number; body: string };
  profiles: { id: string; body: string };
  /** One document: the calendar is small, and always read whole. */
  holidayCalendar: { id: string; body: string };
}
