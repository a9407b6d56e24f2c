import { z } from 'zod';
import { withoutAccents } from '../text';
import type { MovementMethod } from '../vocabulary';

export const credentialMethod = z.enum([
  'rfid',
  'qr',
  'phone',
  'plate',
  'pin',
  'remote',
  'keyswitch',
]);
export type CredentialMethod = z.infer<typeof credentialMethod>;

const PRESENTED: Record<MovementMethod, CredentialMethod | null> = {
  rfid: 'rfid',
  anpr: 'plate',
  vehicle_ai: 'plate',
  pin: 'pin',
  keyswitch: 'keyswitch',
  phone: 'phone',
  sms: 'phone',
  qr: 'qr',
  remote: 'remote',
  cloud: null,
  loop: null,
};

/** The kind of credential that a reader of this method presents. */
export function credentialMethodOf(
  method: MovementMethod,
): CredentialMethod | null {
  return PRESENTED[method];
}

/** Knowing the value is enough to get in, so it belongs in no record and no log. */
export function isSecret(
  method: CredentialMethod | MovementMethod,
): method is 'pin' | 'qr' {
  return method === 'pin' || method === 'qr';
}

export function normalisePlate(text: string): string {
  return text
    .normalize()
    .toUpperCase()
    .split(/[\s.:·–—-]+/u)
    .filter(Boolean)
    .join('-');
}

export function plateKey(plate: string): string {
  return withoutAccents(normalisePlate(plate)).replace(/-/g, '');
}

function separatorsOf(plate: string): number[] {
  let position = 0;
  return withoutAccents(normalisePlate(plate))
    .split('-')
    .slice(0, -1)
    .map(part => (position += part.length));
}

/** Cameras drop separators but do not move them: `BX Y 123` is another vehicle than `B-XY-123`. */
export function platesMatch(first: string, second: string): boolean {
  if (first === second) return true;
  const [ours, theirs] = [separatorsOf(first), separatorsOf(second)];
  return (
    plateKey(first) === plateKey(second) &&
    (ours.every(at => theirs.includes(at)) ||
      theirs.every(at => ours.includes(at)))
  );
}

/** The form in which a value is saved. */
export function normaliseValue(method: CredentialMethod, text: string): string {
  if (method === 'plate') return normalisePlate(text);
  if (method === 'phone') return text.replace(/\(0\)|[\s()./-]/g, '');
  return text.trim();
}

/** What two spellings of one credential have in common. A phone number must already be in E.164 form. */
export function matchValue(method: CredentialMethod, text: string): string {
  if (method === 'plate') return plateKey(text);
  if (method === 'phone' || isSecret(method))
    return normaliseValue(method, text);
  return text.toUpperCase().replace(/[\s:-]/g, '');
}

/** Unique among active permissions. For a secret, pass its keyed hash as the text. */
export function matchKey(method: CredentialMethod, text: string): string {
  return `${method}:${matchValue(method, text)}`;
}

export function classKey(vehicleClass: string): string {
  return `class:${vehicleClass.trim().toLowerCase()}`;
}

const ID_RULE = [
  /^(?=.*[^\s:-]).{1,64}$/u,
  'Use an id of up to 64 characters',
] as const;
const VALUE_RULES: Record<CredentialMethod, readonly [RegExp, string]> = {
  plate: [/^[\p{Lu}\d-]{2,12}$/u, 'Use 2 to 12 letters, digits and hyphens'],
  pin: [/^\d{4,8}$/, 'A PIN has 4 to 8 digits'],
  phone: [
    /^\+[1-9]\d{4,14}$/,
    'Use the international form, like +4915112345678',
  ],
  qr: [
    /^.{4,256}$/u,
    'Use 4 to 256 characters, or leave it empty to generate a code',
  ],
  rfid: ID_RULE,
  remote: ID_RULE,
  keyswitch: ID_RULE,
};

export function problemWithValue(
  method: CredentialMethod,
  text: string,
): string | null {
  const [pattern, problem] = VALUE_RULES[method];
  return pattern.test(normaliseValue(method, text)) ? null : problem;
}
