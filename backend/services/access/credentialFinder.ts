import { callerNumber } from '../../../domain/access/callerNumber';
import type { Check, NearMatch } from '../../../domain/access/checks';
import {
  classKey,
  credentialMethodOf,
  isSecret,
  matchKey,
  matchValue,
  normalisePlate,
  plateKey,
  platesMatch,
} from '../../../domain/access/credentials';
import type { Candidate } from '../../../domain/access/decide';
import { lookAlikes } from '../../../domain/access/lookAlikes';
import { hasEnded } from '../../../domain/permission';
import type { MovementMethod } from '../../../domain/vocabulary';
import {
  type KeyedPermissionRow,
  permissionsByKey,
} from '../../database/queries/permissions';
import type { Context } from '../../context';
import { batchedLookup } from './batchedLookup';
import {
  fromRow,
  keyOf,
  type StoredCredential,
  type StoredPermission,
} from '../permissions/storedPermission';
import type { SiteSettings } from '../accounts/settings';

export interface Presented {
  method: MovementMethod;
  value?: string | null;
  vehicleClass?: string | null;
}

export interface Match extends StoredPermission, Candidate {
  credential: StoredCredential | null;
  targets: string[];
  weeklyWindows: StoredPermission['weeklyWindows'];
}

/** What may be recorded of a read, and the permissions that hold it. */
export interface Recognised {
  credentialKey: string | null;
  plate: string | null;
  reading: string | null;
  vehicleClass: string | null;
  matches: Match[];
}

export class CredentialFinder {
  private readonly holding: (key: string) => Promise<KeyedPermissionRow[]>;

  constructor(
    private readonly context: Context,
    private readonly settings: SiteSettings,
  ) {
    this.holding = batchedLookup(
      keys => permissionsByKey(context.db, keys),
      row => row.key,
    );
  }

  async recognise({
    method,
    value,
    vehicleClass: named,
  }: Presented): Promise<Recognised> {
    // A classifier that reads no plates may send the class as its value.
    const valueIsClass = method === 'vehicle_ai' && (!named || named === value);
    const vehicleClass = (valueIsClass ? value : named)?.trim() || null;
    const [read, ofClass] = await Promise.all([
      this.byCredential(method, valueIsClass ? '' : (value?.trim() ?? '')),
      method === 'vehicle_ai' && vehicleClass
        ? this.holding(classKey(vehicleClass))
        : [],
    ]);
    const matches = [
      ...read.matches,
      ...ofClass.map(row => ({ credential: null, ...fromRow(row) })),
    ];
    return { vehicleClass, ...read, matches };
  }

  /** Looked up when asked for, so that a movement holds no second person's data. */
  async withNearMatch(checks: Check[], plate: string | null): Promise<Check[]> {
    if (
      !plate ||
      !checks.some(({ check, passed }) => check === 'credential' && !passed)
    )
      return checks;
    const nearMatch = await this.nearMatch(plate);
    return checks.map(each =>
      each.check === 'credential' ? { ...each, nearMatch } : each,
    );
  }

  private async byCredential(
    method: MovementMethod,
    text: string,
  ): Promise<Omit<Recognised, 'vehicleClass'>> {
    const kind = credentialMethodOf(method);
    const secret = kind !== null && isSecret(kind);
    const reading = secret ? null : text || null;
    if (!kind || !matchValue(kind, text))
      return { credentialKey: null, plate: null, reading, matches: [] };

    const key = keyOf(
      this.context.secrets,
      kind,
      kind === 'phone'
        ? callerNumber(text, this.settings.current().country)
        : text,
    );
    const matches = (await this.holding(key))
      .map(fromRow)
      .flatMap(permission =>
        permission.credentials
          .filter(
            each =>
              each.key === key &&
              (kind !== 'plate' || platesMatch(each.value ?? '', text)),
          )
          .map(credential => ({ credential, ...permission })),
      );
    const plate =
      kind === 'plate'
        ? (matches[0]?.credential.value ?? normalisePlate(text))
        : null;
    return { credentialKey: secret ? null : key, plate, reading, matches };
  }

  private async nearMatch(read: string): Promise<NearMatch | null> {
    const { db, clock } = this.context;
    const keys = lookAlikes(plateKey(read)).map(key => matchKey('plate', key));
    const rows = (await permissionsByKey(db, keys)).sort(
      (a, b) => keys.indexOf(a.key) - keys.indexOf(b.key),
    );
    for (const row of rows) {
      const permission = fromRow(row);
      const plate = permission.credentials.find(
        ({ key, revoked }) => key === row.key && !revoked,
      )?.value;
      if (
        plate &&
        !platesMatch(plate, read) &&
        !hasEnded(permission, clock.now())
      ) {
        return {
          permissionId: permission.id,
          holderName: permission.holderName,
          plate,
        };
      }
    }
    return null;
  }
}
