import {
  classKey,
  type CredentialMethod,
  isSecret,
  matchValue,
} from '../../../domain/access/credentials';
import { foldWords } from '../../../domain/access/search';
import type { HolderKind, Validity } from '../../../domain/permission';
import type { WeeklyWindow } from '../../../domain/schedule';
import { fromIso } from '../../../domain/time';
import type { PermissionFacts } from '../../database/queries/permissions';
import type { PermissionRow } from '../../database/tables/permissions';

export interface StoredCredential {
  id: string;
  method: CredentialMethod;
  key: string;
  /** Null for a PIN; sealed for a QR code, which must be drawn again. */
  value: string | null;
  revoked: boolean;
  /** Null where release 0.1.0 did not keep the time. */
  addedAt: number | null;
  revokedAt: number | null;
}

export interface StoredPermission extends Validity {
  id: string;
  holder: number;
  person: number;
  holderName: string;
  holderKind: HolderKind;
  company: string | null;
  externalId: string | null;
  host: string | null;
  maxEntries: number | null;
  revokedAt: number | null;
  credentials: StoredCredential[];
  targets: string[];
  weeklyWindows: WeeklyWindow[];
  profileIds: string[];
  vehicleClass: string | null;
  anyOfClass: boolean;
}

const EARLIEST = fromIso('0001-01-02T00:00:00Z');
const LATEST = fromIso('9999-12-30T00:00:00Z');
const NEVER = 8.64e15;

/** Programs write "always" as the year 1 or 9999, which an offset can push out of the years that a date can name. */
export function storableTime(instant: string): number {
  return Math.min(Math.max(fromIso(instant), EARLIEST), LATEST);
}

/** What a read finds the permission by. */
export function keysOf(permission: StoredPermission): string[] {
  const { credentials, anyOfClass, vehicleClass } = permission;
  const keys = new Set(credentials.map(({ key }) => key));
  if (anyOfClass && vehicleClass) keys.add(classKey(vehicleClass));
  return [...keys];
}

export function countsEntries({ host, maxEntries }: StoredPermission): boolean {
  return host !== null || maxEntries !== null;
}

export function companyKeyOf(company: string | null): string {
  return company?.toLowerCase() ?? '';
}

/** The three searched columns share an index entry, of which PostgreSQL allows 2,704 bytes. */
function fitIndex(text: string): string {
  return Buffer.from(text).subarray(0, 800).toString();
}

/** A leading space lets a search find the start of any word. */
function wordsOf(name: string): string {
  return fitIndex(` ${foldWords(name)}`);
}

export function fromRow(row: PermissionFacts): StoredPermission {
  return {
    id: row.id,
    holder: row.holder,
    person: row.person,
    holderName: row.holderName,
    holderKind: row.holderKind,
    company: row.company,
    externalId: row.externalId,
    host: row.host,
    maxEntries: row.maxEntries,
    validFrom: row.validFrom,
    validTo: row.validTo,
    revoked: row.revokedAt !== null,
    revokedAt: row.revokedAt,
    credentials: JSON.parse(row.credentials) as StoredCredential[],
    targets: JSON.parse(row.targets) as string[],
    weeklyWindows: JSON.parse(row.weeklyWindows) as WeeklyWindow[],
    profileIds: JSON.parse(row.profileIds) as string[],
    vehicleClass: row.vehicleClass,
    anyOfClass: row.anyOfClass === 1,
  };
}

/** Field by field: an import calls it for every row, and spreading this many is slow. */
export function toRow(permission: StoredPermission): PermissionRow {
  const { validTo, credentials, externalId } = permission;
  const revokedAt = permission.revoked ? permission.revokedAt : null;
  const valuesOf = (wanted: (method: CredentialMethod) => boolean): string[] =>
    credentials.flatMap(({ method, value }) =>
      value && wanted(method) ? matchValue(method, value) : [],
    );
  const otherValues = valuesOf(each => each !== 'plate' && !isSecret(each));
  if (externalId) otherValues.push(matchValue('rfid', externalId));
  const ends = [validTo, revokedAt].filter(time => time !== null);
  return {
    id: permission.id,
    holder: permission.holder,
    person: permission.person,
    holderName: permission.holderName,
    holderKind: permission.holderKind,
    company: permission.company,
    host: permission.host,
    maxEntries: permission.maxEntries,
    vehicleClass: permission.vehicleClass,
    validFrom: permission.validFrom,
    externalId,
    validTo,
    revokedAt,
    endsAt: ends.length > 0 ? Math.min(...ends) : null,
    anyOfClass: permission.anyOfClass ? 1 : 0,
    credentials: JSON.stringify(credentials),
    targets: JSON.stringify(permission.targets),
    weeklyWindows: JSON.stringify(permission.weeklyWindows),
    profileIds: JSON.stringify(permission.profileIds),
    expiresAt: validTo ?? NEVER,
    companyKey: companyKeyOf(permission.company),
    words: wordsOf(permission.holderName),
    plates: fitIndex(valuesOf(each => each === 'plate').join(' ')),
    otherValues: fitIndex(otherValues.join(' ')),
  };
}
