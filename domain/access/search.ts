import type { Movement } from '../movement';
import { credentialMethodOf, matchKey, plateKey } from './credentials';

/** Letters that Unicode does not split into a base and an accent. */
const PLAIN: Record<string, string> = {
  ł: 'l',
  ø: 'o',
  đ: 'd',
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ı: 'i',
  ς: 'σ',
};

/** Lower-case words without accents, with one space between them. */
export function foldWords(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/\p{M}/gu, '')
    .replace(/[łøđßæœıς]/gu, letter => PLAIN[letter] ?? letter)
    .replace(/[^\p{L}\p{N}]+/gu, ' ')
    .trim();
}

/** What a search text may be. An empty term finds nothing. */
export interface SearchTerms {
  /** A holder's name from the start of any word. */
  words: string;
  /** Any part of a plate. */
  plate: string;
  /** The match keys of a whole tag or number. */
  keys: string[];
}

const SENSITIVE_METHODS = ['rfid', 'remote', 'keyswitch', 'phone'] as const;

/** Only someone who may read tags and numbers may search for them, or a search would confirm a guess. */
export function searchTerms(text: string, readsSensitive = false): SearchTerms {
  const plate = plateKey(text);
  return {
    words: foldWords(text),
    plate,
    keys:
      readsSensitive && plate
        ? SENSITIVE_METHODS.map(method => matchKey(method, text))
        : [],
  };
}

export function isFoundBy(
  terms: SearchTerms,
  { holderName, plate, method, reading }: Movement,
): boolean {
  const kind = method && credentialMethodOf(method);
  return Boolean(
    (terms.words &&
      holderName &&
      ` ${foldWords(holderName)}`.includes(` ${terms.words}`)) ||
    (terms.plate && plate && plateKey(plate).includes(terms.plate)) ||
    (kind && reading && terms.keys.includes(matchKey(kind, reading))),
  );
}
