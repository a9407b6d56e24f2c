/** The vowel signs of scripts such as Thai or Devanagari are no accents, and stay. */
export function withoutAccents(text: string): string {
  return text.normalize('NFD').replace(/[\u0300-\u036f]/g, '');
}

/** Address books and word processors copy direction marks and soft hyphens along with a text. */
export function withoutInvisibles(text: string): string {
  return text.replace(/\p{Cf}/gu, '');
}

/** What a plain keyboard would give for a pasted text: one kind of hyphen, of space and of each digit. */
export function asTyped(text: string): string {
  return withoutInvisibles(text)
    .normalize('NFKC')
    .replace(/[\p{Pd}\u2212]/gu, '-');
}

export function capitalised(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}
