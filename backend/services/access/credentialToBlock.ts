import { callerNumber } from '../../../domain/access/callerNumber';
import {
  credentialMethod,
  normaliseValue,
} from '../../../domain/access/credentials';
import { keyOf } from '../../../domain/access/matching';
import type { BlockInput } from '../../../domain/block';
import { type Caller, can } from '../../../domain/roles';
import type { Context } from '../../context';
import type { Database } from '../../database';
import {
  credentialOfMovement,
  secretsOfMovement,
} from '../../database/queries/blocks';
import { permissionsById } from '../../database/queries/permissions';
import type { BlockRow } from '../../database/tables/permissions';
import { invalid } from '../../refusal';
import { fromRow } from '../permissions/storedPermission';

type Blocked = Pick<BlockRow, 'method' | 'key' | 'value'>;

async function readIn(db: Database, movementId: string): Promise<Blocked> {
  const read = await credentialOfMovement(db, movementId);
  const key = read?.credentialKey;
  if (key) {
    const method = credentialMethod.parse(key.split(':')[0]);
    return { method, key, value: read.plate ?? read.reading };
  }
  const [secret, another] = await secretsOfMovement(db, movementId);
  if (!secret)
    throw invalid('movementId', 'This movement names no credential to block');
  if (another)
    throw invalid(
      'movementId',
      'This holder has several of this kind. Block the right one from their permission',
    );
  return secret;
}

/** The one that a movement read, that a permission holds, or that was typed. */
export async function credentialToBlock(
  { db, secrets }: Context,
  caller: Caller,
  input: BlockInput,
  country: string,
): Promise<Blocked> {
  if (input.movementId) return readIn(db, input.movementId);
  if (input.permissionId) {
    const [held] = (await permissionsById(db.read, [input.permissionId]))
      .flatMap(row => fromRow(row).credentials)
      .filter(({ id }) => id === input.credentialId);
    if (!held) throw invalid('credentialId', 'Choose a credential');
    return { method: held.method, key: held.key, value: held.value };
  }
  const method = credentialMethod.parse(input.method);
  // The answer names the holder, so typing PINs here would find them past the keypad's limit.
  if (method === 'pin' && !can(caller, 'readSensitive'))
    throw invalid('value', "Block a PIN from its holder's permission");
  const written = normaliseValue(method, input.value ?? '');
  const value = method === 'phone' ? callerNumber(written, country) : written;
  return { method, key: keyOf(secrets.digest, method, value), value };
}
