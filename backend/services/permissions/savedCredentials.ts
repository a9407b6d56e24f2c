import { randomBytes } from 'node:crypto';
import { normaliseValue } from '../../../domain/access/credentials';
import { keyOf } from '../../../domain/access/matching';
import { type CredentialInput, hasEnded } from '../../../domain/permission';
import type { KeyedPermissionRow } from '../../database/queries/permissions';
import { newId } from '../../newId';
import { invalid, Refusal } from '../../refusal';
import type { Secrets } from '../../secrets';
import { callerNumber } from '../../../domain/access/callerNumber';
import {
  fromRow,
  type StoredCredential,
  type StoredPermission,
} from './storedPermission';

/** Hexadecimal, because a scanner that acts as a keyboard garbles punctuation on other layouts. */
function newQrSecret(): string {
  return randomBytes(16).toString('hex');
}

export function credentialsFrom(
  inputs: readonly CredentialInput[],
  existing: readonly StoredCredential[],
  secrets: Secrets,
): StoredCredential[] {
  const unclaimed = new Map(existing.map(each => [each.id, each]));
  return inputs.map(({ id, method, value: typed, revoked }, index) => {
    const old = unclaimed.get(id ?? '');
    unclaimed.delete(id ?? '');
    const kept = old?.method === method ? old : undefined;
    if (kept && !typed) return { ...kept, revoked: revoked ?? kept.revoked };
    if (!typed && (method !== 'qr' || (id && !old)))
      throw invalid(`credentials.${index}.value`, 'Enter a value');

    const written = typed ? normaliseValue(method, typed) : newQrSecret();
    // Read as a caller id is, so that +49 0151… is the number that calls.
    const value = method === 'phone' ? callerNumber(written) : written;
    const readable = method === 'qr' ? secrets.seal(value) : value;
    return {
      id: old?.id ?? newId(),
      method,
      key: keyOf(secrets.digest, method, value),
      value: method === 'pin' ? null : readable,
      revoked: revoked ?? old?.revoked ?? false,
    };
  });
}

function duplicate(index: number, other?: StoredPermission): Refusal {
  const field = `credentials.${index}.value`;
  if (!other) {
    const problem = 'This credential is listed twice';
    return new Refusal(409, 'credential_in_use', problem, {
      fields: { [field]: problem },
    });
  }
  return new Refusal(
    409,
    'credential_in_use',
    `The permission of "${other.holderName}" has this credential`,
    {
      fields: { [field]: 'Another permission has this credential' },
      related: [{ kind: 'permission', id: other.id, name: other.holderName }],
    },
  );
}

/** A credential belongs to one active permission at most. `sharing` are the rows with any of its keys. */
export function refuseDuplicates(
  permission: StoredPermission,
  sharing: readonly KeyedPermissionRow[],
  now: number,
): void {
  if (hasEnded(permission, now)) return;
  const others = sharing
    .map(fromRow)
    .filter(other => other.id !== permission.id && !hasEnded(other, now));
  permission.credentials.forEach(({ key, revoked }, index) => {
    if (revoked) return;
    const isSame = (each: StoredCredential): boolean =>
      each.key === key && !each.revoked;
    if (permission.credentials.findIndex(isSame) < index)
      throw duplicate(index);
    const other = others.find(({ credentials }) => credentials.some(isSame));
    if (other) throw duplicate(index, other);
  });
}
