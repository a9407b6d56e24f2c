import { randomBytes } from 'node:crypto';
import { callerNumber } from '../../../domain/access/callerNumber';
import { normaliseValue } from '../../../domain/access/credentials';
import { isSameCredential, keyOf } from '../../../domain/access/matching';
import {
  type CredentialInput,
  MOST_CREDENTIALS,
} from '../../../domain/permission';
import { newId } from '../../newId';
import { invalid } from '../../refusal';
import type { Secrets } from '../../secrets';
import type { StoredCredential } from './storedPermission';

/** Hexadecimal, because a scanner that acts as a keyboard garbles punctuation on other layouts. */
function newQrSecret(): string {
  return randomBytes(16).toString('hex');
}

function newCredential(
  { method, value: typed }: CredentialInput,
  secrets: Secrets,
  now: number,
): StoredCredential {
  const written = typed ? normaliseValue(method, typed) : newQrSecret();
  // Read as a caller id is, so that +49 0151… is the number that calls.
  const value = method === 'phone' ? callerNumber(written) : written;
  const readable = method === 'qr' ? secrets.seal(value) : value;
  return {
    id: newId(),
    method,
    key: keyOf(secrets.digest, method, value),
    value: method === 'pin' ? null : readable,
    revoked: false,
    addedAt: now,
    revokedAt: null,
  };
}

/**
 * The credentials after an edit, in the order of `inputs`. A new value is a new credential, which starts
 * unrevoked. The one that it replaces follows at the end, revoked, so that a lost tag is still recognised.
 */
export function credentialsFrom(
  inputs: readonly CredentialInput[],
  existing: readonly StoredCredential[],
  secrets: Secrets,
  now: number,
): StoredCredential[] {
  const unclaimed = new Map(existing.map(each => [each.id, each]));
  const replaced: StoredCredential[] = [];
  const marked = (
    credential: StoredCredential,
    wanted: CredentialInput['revoked'],
  ): StoredCredential => {
    const revoked = wanted ?? credential.revoked;
    return revoked === credential.revoked
      ? credential
      : { ...credential, revoked, revokedAt: revoked ? now : null };
  };

  const listed = inputs.map((input, index) => {
    const { id, method, value: typed, revoked } = input;
    const old = unclaimed.get(id ?? '');
    unclaimed.delete(id ?? '');
    if (old?.method === method && !typed) return marked(old, revoked);
    if (!typed && (method !== 'qr' || (id && !old)))
      throw invalid(`credentials.${index}.value`, 'Enter a value');

    const fresh = newCredential(input, secrets, now);
    if (!old) return marked(fresh, revoked);
    if (isSameCredential(old, fresh)) {
      const value = method === 'qr' ? old.value : fresh.value;
      return marked({ ...old, value }, revoked);
    }
    replaced.push(marked(old, true));
    return fresh;
  });
  if (listed.length + replaced.length > MOST_CREDENTIALS)
    throw invalid('credentials', 'Remove a revoked credential first');
  return [...listed, ...replaced];
}
