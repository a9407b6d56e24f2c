import { foldWords } from '../../../domain/access/search';

/** Without accents, and with umlauts written out as on a keyboard that lacks them. */
function spellingsOf(text: string): string[] {
  return [text, text.normalize('NFD').replace(/([aou])\u0308/gi, '$1e')].map(
    foldWords,
  );
}

function squeezed(name: string): string[] {
  return spellingsOf(name).map(spelling => spelling.replace(/ /g, ''));
}

/** Every word of the query must occur in the name, whatever its spaces, letter case and accents. */
export function nameSearch(query: string): (name: string) => boolean {
  if (foldWords(query) === '') return () => true;
  const asked = spellingsOf(query).map(spelling => spelling.split(' '));
  return name =>
    squeezed(name).some(spelling =>
      asked.some(words => words.every(word => spelling.includes(word))),
    );
}

export function isSameName(one: string, other: string): boolean {
  return squeezed(one).some(spelling => squeezed(other).includes(spelling));
}
