import { plateKey } from './credentials';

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

/** A search text as the start of a holder's words and as the start of a plate. An empty one finds nothing. */
export interface SearchTerms {
  words: string;
  plate: string;
}

export function searchTerms(text: string): SearchTerms {
  return { words: foldWords(text), plate: plateKey(text) };
}

export function isFoundBy(
  terms: SearchTerms,
  holderName: string | null,
  plate: string | null,
): boolean {
  return (
    (terms.words !== '' &&
      holderName !== null &&
      ` ${foldWords(holderName)}`.includes(` ${terms.words}`)) ||
    (terms.plate !== '' &&
      plate !== null &&
      plateKey(plate).startsWith(terms.plate))
  );
}
