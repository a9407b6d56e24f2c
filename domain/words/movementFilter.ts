import { foldWords } from '../access/search';
import type { MovementFilter } from '../movement';
import { wallClockOf } from '../siteTime';
import type { Language } from '../vocabulary';
import { MOVEMENT_WORDS } from './movements';

const WORDS = {
  en: { from: 'from', to: 'to', holder: 'one holder', search: 'search' },
  de: { from: 'von', to: 'bis', holder: 'ein Inhaber', search: 'Suche' },
} satisfies Record<Language, unknown>;

const LONGEST_FILTER_IN_NAME = 120;

export interface FilterWording {
  lang: Language;
  zone: string;
  /** The names of the group and barrier filtered by. */
  places: (string | undefined)[];
  /** Says that there was a search, but not for whom. */
  anonymous?: boolean;
}

export function hoursPhrase({
  fromTime,
  toTime,
}: MovementFilter): string | undefined {
  return (fromTime ?? toTime) && `${fromTime ?? '00:00'}–${toTime ?? '24:00'}`;
}

/** One phrase for each filter that is set. */
export function filterPhrases(
  filter: MovementFilter,
  { lang, zone, places, anonymous }: FilterWording,
): string[] {
  const [own, words] = [WORDS[lang], MOVEMENT_WORDS[lang]];
  const { from, to, method, result, reasonCode, outcome, q } = filter;
  const shown = (end: string): string =>
    end.includes('T')
      ? wallClockOf(Date.parse(end), zone).replace('T', ' ')
      : end;
  return [
    from && `${own.from} ${shown(from)}`,
    to && `${own.to} ${shown(to)}`,
    hoursPhrase(filter),
    ...places,
    method && words.method[method],
    result && words.result[result],
    reasonCode && words.reason[reasonCode],
    outcome && words.outcome[outcome],
    filter.company,
    filter.permissionId && own.holder,
    q && (anonymous ? own.search : `"${q}"`),
  ].filter((phrase): phrase is string => Boolean(phrase));
}

/** Without its extension. A line about the filter or retention inside a CSV would break its table. */
export function exportFileName(
  phrases: readonly string[],
  keptSince: string,
): string {
  const filter = foldWords(phrases.join(' ')).match(/[a-z\d]+/g) ?? [];
  const start = ['movements', ...filter]
    .join('-')
    .slice(0, LONGEST_FILTER_IN_NAME);
  return `${start}-kept-since-${keptSince}`;
}
