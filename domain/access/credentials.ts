import { z } from 'zod';
import { asTyped, withoutAccents, withoutInvisibles } from '../text';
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
  return asTyped(text)
    .toUpperCase()
    .split(/[\s.:·•・-]+/u)
    .filter(Boolean)
    .join('-');
}

/** Greek and Cyrillic plates use the capitals that look like Latin ones, and cameras report either. */
const GREEK_AND_CYRILLIC = 'ΑΒΕΖΗΙΚΜΝΟΡΤΥΧ' + 'АВЕКМНОРСТУХІЈЅ';
const LATIN_TWINS = 'ABEZHIKMNOPTYX' + 'ABEKMHOPCTYXIJS';
const HAS_TWIN = new RegExp(`[${GREEK_AND_CYRILLIC}]`, 'g');

export function plateKey(plate: string): string {
  return withoutAccents(normalisePlate(plate))
    .replace(/-/g, '')
    .replace(HAS_TWIN, letter =>
      LATIN_TWINS.charAt(GREEK_AND_CYRILLIC.indexOf(letter)),
    );
}

function separatorsOf(plate: string): number[] {
  let position = 0;
  return withoutAccents(normalisePlate(plate))
    .split('-')
    .slice(0, -1)
    .map(part => (position += part.length));
}

/** `X-XX-XXX` for `B-XY-123`. Of two plates with one key, the shapes match if the plates do. */
export function plateShape(plate: string): string {
  return withoutAccents(normalisePlate(plate)).replace(/[^-]/g, 'X');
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
  if (method === 'phone') return asTyped(text).replace(/\(0\)|[\s()./-]/g, '');
  return (method === 'qr' ? withoutInvisibles(text) : asTyped(text)).trim();
}

/** What two spellings of one credential have in common. A phone number must already be in E.164 form. */
export function matchValue(method: CredentialMethod, text: string): string {
  if (method === 'plate') return plateKey(text);
  // A code that is already printed must keep matching, whatever characters it has.
  if (method === 'qr') return text.trim();
  if (method === 'phone' || method === 'pin')
    return normaliseValue(method, text);
  return asTyped(text)
    .toUpperCase()
    .replace(/[\s:-]/g, '');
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
  // Thai, Chinese, Arabic and many other scripts have no capitals.
  plate: [
    /^[\p{Lu}\p{Lo}\p{M}\p{Nd}-]{2,12}$/u,
    'Use 2 to 12 letters, digits and hyphens',
  ],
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
