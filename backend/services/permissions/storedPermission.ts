import {
  classKey,
  type CredentialMethod,
  isSecret,
  matchValue,
} from '../../../domain/access/credentials';
import { foldWords } from '../../../domain/access/search';
import {
  type HolderKind,
  type Permission,
  statusAt,
  type Validity,
} from '../../../domain/permission';
import { can, type Role } from '../../../domain/roles';
import type { WeeklyWindow } from '../../../domain/schedule';
import { fromIso, toIso } from '../../../domain/time';
import type { PermissionRow } from '../../database/tables/history';
import type { Secrets } from '../../secrets';

export interface StoredCredential {
  id: string;
  method: CredentialMethod;
  key: string;
  /** Null for a PIN; sealed for a QR code, which must be drawn again. */
  value: string | null;
  revoked: boolean;
}

export interface StoredPermission extends Validity {
  id: string;
  holder: number;
  holderName: string;
  holderKind: HolderKind;
  revokedAt: number | null;
  credentials: StoredCredential[];
  targets: string[];
  weeklyWindows: WeeklyWindow[];
  vehicleClass: string | null;
  anyOfClass: boolean;
}

const EARLIEST = fromIso('0001-01-02T00:00:00Z');
const LATEST = fromIso('9999-12-30T00:00:00Z');

/** Programs write "always" as the year 1 or 9999, which an offset can push out of the years that a date can name. */
export function storableTime(instant: string): number {
  return Math.min(Math.max(fromIso(instant), EARLIEST), LATEST);
}

export function keysOf({
  credentials,
  anyOfClass,
  vehicleClass,
}: StoredPermission): string[] {
  const keys = credentials.map(({ key }) => key);
  return [
    ...new Set(
      anyOfClass && vehicleClass ? [...keys, classKey(vehicleClass)] : keys,
    ),
  ];
}

/** The three searched columns share an index entry, of which PostgreSQL allows 2,704 bytes. */
function fitIndex(text: string): string {
  return Buffer.from(text).subarray(0, 800).toString();
}

/** A leading space lets a search find the start of any word. */
export function wordsOf(name: string): string {
  return fitIndex(` ${foldWords(name)}`);
}

export function fromRow(row: PermissionRow): StoredPermission {
  return {
    id: row.id,
    holder: row.holder,
    holderName: row.holderName,
    holderKind: row.holderKind,
    validFrom: row.validFrom,
    validTo: row.validTo,
    revoked: row.revokedAt !== null,
    revokedAt: row.revokedAt,
    credentials: JSON.parse(row.credentials) as StoredCredential[],
    targets: JSON.parse(row.targets) as string[],
    weeklyWindows: JSON.parse(row.weeklyWindows) as WeeklyWindow[],
    vehicleClass: row.vehicleClass,
    anyOfClass: row.anyOfClass === 1,
  };
}

export function toRow(permission: StoredPermission): PermissionRow {
  const {
    id,
    holder,
    holderName,
    holderKind,
    validFrom,
    validTo,
    revokedAt,
    vehicleClass,
    credentials,
  } = permission;
  const searchable = (wanted: (method: CredentialMethod) => boolean): string =>
    fitIndex(
      credentials
        .flatMap(({ method, value }) =>
          value && wanted(method) ? matchValue(method, value) : [],
        )
        .join(' '),
    );
  const ends = [validTo, revokedAt].filter(time => time !== null);
  return {
    id,
    holder,
    holderName,
    holderKind,
    validFrom,
    validTo,
    revokedAt,
    vehicleClass,
    endsAt: ends.length > 0 ? Math.min(...ends) : null,
    anyOfClass: permission.anyOfClass ? 1 : 0,
    credentials: JSON.stringify(credentials),
    targets: JSON.stringify(permission.targets),
    weeklyWindows: JSON.stringify(permission.weeklyWindows),
    words: wordsOf(holderName),
    plates: searchable(method => method === 'plate'),
    otherValues: searchable(method => method !== 'plate' && !isSecret(method)),
  };
}

export function describePermission(
  permission: StoredPermission,
  role: Role,
  secrets: Secrets,
  now: number,
): Permission {
  const {
    id,
    holderName,
    holderKind,
    targets,
    weeklyWindows,
    vehicleClass,
    anyOfClass,
    revoked,
  } = permission;
  const valueOf = ({ method, value }: StoredCredential): string | null => {
    if (value === null || (method !== 'plate' && !can(role, 'readSensitive')))
      return null;
    return method === 'qr' ? secrets.open(value) : value;
  };
  return {
    id,
    holderName,
    holderKind,
    targets,
    weeklyWindows,
    vehicleClass,
    anyOfClass,
    revoked,
    credentials: permission.credentials.map(each => ({
      id: each.id,
      method: each.method,
      value: valueOf(each),
      revoked: each.revoked,
    })),
    validFrom: toIso(permission.validFrom),
    validTo: toIso(permission.validTo),
    status: statusAt(permission, now),
  };
}
