import type { MovementMethod } from '../vocabulary';
import { callerNumber } from './callerNumber';
import {
  classKey,
  type CredentialMethod,
  credentialMethodOf,
  isSecret,
  matchKey,
  matchValue,
  platesMatch,
} from './credentials';

/** What a reader sent. */
export interface Presented {
  method: MovementMethod;
  value?: string | null;
  vehicleClass?: string | null;
}

/** A keyed hash, which stands for a PIN or a QR secret wherever one is stored. */
export type Digest = (secret: string) => string;

/** A credential as a permission or a block holds it. Matching needs the value of a plate only. */
export interface Keyed {
  key: string;
  value: string | null;
}

/** A read in the form in which it is looked up. */
export interface Lookup {
  /** Null when the reader sent nothing that could be a credential. */
  credential: { method: CredentialMethod; key: string; value: string } | null;
  /** Finds the permissions for every vehicle of the class. Only a classifier's read has one. */
  classKey: string | null;
  /** What may be recorded of the value: never a PIN or a QR secret. */
  reading: string | null;
  vehicleClass: string | null;
}

export function keyOf(
  digest: Digest,
  method: CredentialMethod,
  value: string,
): string {
  return matchKey(
    method,
    isSecret(method) ? digest(matchValue(method, value)) : value,
  );
}

/** `country` is the site's, for caller ids in national form. */
export function lookupOf(
  { method: reader, value, vehicleClass: named }: Presented,
  country: string,
  digest: Digest,
): Lookup {
  const classifies = reader === 'vehicle_ai';
  // A classifier that reads no plates may send the class as its value.
  const valueIsClass = classifies && (!named || named === value);
  const vehicleClass = (valueIsClass ? value : named)?.trim() || null;
  const text = valueIsClass ? '' : (value?.trim() ?? '');
  const method = credentialMethodOf(reader);
  const spelled = method === 'phone' ? callerNumber(text, country) : text;
  return {
    credential:
      method && matchValue(method, text)
        ? { method, key: keyOf(digest, method, spelled), value: text }
        : null,
    classKey: classifies && vehicleClass ? classKey(vehicleClass) : null,
    reading: method && isSecret(method) ? null : text || null,
    vehicleClass,
  };
}

/** Two vehicles' plates can share a key, so plates are also compared as written. */
export function isSameCredential(one: Keyed, other: Keyed): boolean {
  return (
    one.key === other.key &&
    (!one.key.startsWith('plate:') ||
      platesMatch(one.value ?? '', other.value ?? ''))
  );
}

/** Of the blocks on the credential at that time, the one that lasts longest. */
export function blockOn<Block extends Keyed & { until: number | null }>(
  credential: Keyed,
  blocks: readonly Block[],
  at: number,
): Block | null {
  const endOf = ({ until }: Block): number => until ?? Number.MAX_VALUE;
  const inForce = blocks.filter(
    block => at < endOf(block) && isSameCredential(block, credential),
  );
  return inForce.sort((one, other) => endOf(other) - endOf(one))[0] ?? null;
}

/** Pairs each permission with the credential that was presented, or with null where it admits the whole class. */
export function candidatesOf<Holder extends { credentials: readonly Keyed[] }>(
  { credential: read }: Lookup,
  withKey: readonly Holder[],
  withClass: readonly Holder[],
): (Holder & { credential: Holder['credentials'][number] | null })[] {
  // The spread comes last, or V8 would give each candidate a shape of its own and slow every read.
  return [
    ...withKey.flatMap(permission =>
      permission.credentials
        .filter(held => read && isSameCredential(held, read))
        .map(credential => ({ credential, ...permission })),
    ),
    ...withClass.map(permission => ({ credential: null, ...permission })),
  ];
}
