import { foldWords } from '../../../domain/access/search';

const BLANK = '[…]';
const WORD = /[\p{L}\p{M}\p{N}]+/gu;

export type Rewrite = (text: string) => string;

/** How a person appears in typed text. */
export interface Signs {
  /** Spellings that can only mean them. */
  sure: readonly string[];
  /** Single words of their name, which may as well mean somebody or something else. */
  unsure: readonly string[];
  /** The notes in which, the admin says, those words do mean them. */
  confirmedNotes: readonly string[];
}

/** What all spellings of a name, plate or number have in common. */
export function spellingOf(text: string): string {
  return foldWords(text).replaceAll(' ', '');
}

/** Initials and bare numbers are left out: they are in too many notes to say anything. */
export function wordsOfName(name: string): string[] {
  return foldWords(name)
    .split(' ')
    .filter(word => word.length > 1 && /\p{L}/u.test(word));
}

/** Blanks each run of whole words that spells one of `spellings`: "Ann Lee" is not in "Joann Leeds". */
export function withoutMentions(
  text: string,
  spellings: readonly string[],
): string {
  const words = Array.from(text.matchAll(WORD), ({ 0: word, index }) => ({
    spelling: spellingOf(word),
    start: index,
    end: index + word.length,
  }));
  let kept = '';
  let position = 0;
  words.forEach(({ start }, first) => {
    if (start < position) return;
    let run = '';
    let mentionEnd: number | undefined;
    for (const word of words.slice(first)) {
      run += word.spelling;
      if (!spellings.some(spelling => spelling.startsWith(run))) break;
      if (spellings.includes(run)) mentionEnd = word.end;
    }
    if (mentionEnd === undefined) return;
    kept += text.slice(position, start) + BLANK;
    position = mentionEnd;
  });
  return kept + text.slice(position);
}
