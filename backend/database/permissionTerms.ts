import type { PermissionRow } from './tables/permissions';

// The list finds a rare name, plate or profile through these terms, without reading every permission.

const LONGEST_TERM = 40;

export function termOf(text: string): string {
  return [...text].slice(0, LONGEST_TERM).join('');
}

/** No name or credential folds to a text with a colon. */
export function profileTerm(profileId: string): string {
  return `profile:${profileId}`;
}

function tailsOf(parts: readonly string[], between: string): string[] {
  return parts.map((_, start) => parts.slice(start).join(between));
}

/** A name from each of its words on, and each value from each of its characters on. */
export function termsOf(
  row: Pick<PermissionRow, 'words' | 'plates' | 'otherValues' | 'profileIds'>,
): string[] {
  const values = `${row.plates} ${row.otherValues}`.split(' ');
  const texts = [
    ...tailsOf(row.words.trim().split(' '), ' '),
    ...values.flatMap(value => tailsOf([...value], '')),
  ].filter(Boolean);
  const profileIds = JSON.parse(row.profileIds) as string[];
  return [...new Set(texts.map(termOf)), ...profileIds.map(profileTerm)];
}
