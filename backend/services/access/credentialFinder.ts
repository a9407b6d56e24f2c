import type { Check, NearMatch } from '../../../domain/access/checks';
import {
  isSecret,
  matchKey,
  normalisePlate,
  plateKey,
  platesMatch,
} from '../../../domain/access/credentials';
import { lookAlikes } from '../../../domain/access/lookAlikes';
import {
  candidatesOf,
  isSameCredential,
  type Keyed,
  type Lookup,
  lookupOf,
  type Presented,
} from '../../../domain/access/matching';
import { hasEnded } from '../../../domain/permission';
import {
  holdersAt,
  permissionsByKey,
} from '../../database/queries/permissions';
import type { Context } from '../../context';
import { batched } from './batched';
import {
  fromRow,
  type StoredCredential,
  type StoredPermission,
} from '../permissions/storedPermission';
import type { SiteSettings } from '../accounts/settings';

export type Match = StoredPermission & { credential: StoredCredential | null };

/** What may be recorded of a read, and the permissions that hold it. */
export interface Recognised {
  lookup: Lookup;
  /** Never to be recorded: its value may be a PIN. */
  credential: Keyed | null;
  credentialKey: string | null;
  plate: string | null;
  reading: string | null;
  vehicleClass: string | null;
  matches: Match[];
}

export interface Holder {
  id: number;
  permissionId: string;
  name: string;
  company: string | null;
}

export class CredentialFinder {
  private readonly byKey = batched(
    keys => permissionsByKey(this.context.db, keys),
    row => row.key,
  );

  constructor(
    private readonly context: Context,
    private readonly settings: SiteSettings,
  ) {}

  async recognise(presented: Presented): Promise<Recognised> {
    const { country } = this.settings.current();
    const lookup = lookupOf(presented, country, this.context.secrets.digest);
    const { credential, classKey, reading, vehicleClass } = lookup;
    const [withKey, withClass] = await Promise.all([
      this.holding(credential?.key),
      this.holding(classKey),
    ]);
    const matches = candidatesOf(lookup, withKey, withClass);
    return {
      lookup,
      credential,
      credentialKey:
        credential && !isSecret(credential.method) ? credential.key : null,
      plate:
        credential?.method === 'plate'
          ? (matches[0]?.credential?.value ?? normalisePlate(credential.value))
          : null,
      reading,
      vehicleClass,
      matches,
    };
  }

  /** For a PIN or a QR code of which only the stored key is known. */
  async recogniseStored(
    read: Recognised,
    credential: Keyed,
  ): Promise<Recognised> {
    const matches = (await this.holding(credential.key)).flatMap(permission =>
      permission.credentials
        .filter(held => isSameCredential(held, credential))
        .map(held => ({ ...permission, credential: held })),
    );
    return { ...read, credential, matches };
  }

  /** Who had the credential at that time, whoever has it now. */
  async holdersAt({ credential }: Recognised, at: number): Promise<Holder[]> {
    if (!credential) return [];
    const holders = await holdersAt(this.context.db, credential.key, at);
    return holders.filter(held => isSameCredential(held, credential));
  }

  /** Adds the plate that an unknown one resembles. It is never stored, as it is a second person's data. */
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

  private async holding(key?: string | null): Promise<StoredPermission[]> {
    return key ? (await this.byKey.load(key)).map(fromRow) : [];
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
