import { useState } from 'react';
import { listingSearch } from '../../../../domain/onSite';
import type { EntryStatus, RollCallEntry } from '../../../../domain/rollCall';
import type { Listed } from './useLiveRollCall';

export interface RollCallFilter {
  status: EntryStatus;
  /** An empty one stands for those of no company. */
  company: string | undefined;
  /** A search looks through every status. */
  text: string;
}

export interface RollCallView {
  filter: RollCallFilter;
  change: (changes: Partial<RollCallFilter>) => void;
  /** Everybody of the chosen company. */
  ofCompany: RollCallEntry[];
  shown: RollCallEntry[];
  /** Keeps an entry in its place until the filter changes, so that no other name slides under the thumb. */
  keep: (entryId: string) => void;
}

export function useRollCallView(listed: readonly Listed[]): RollCallView {
  const [filter, setFilter] = useState<RollCallFilter>({
    status: 'missing',
    company: undefined,
    text: '',
  });
  const [kept, setKept] = useState<ReadonlySet<string>>(new Set());
  const { status, company, text } = filter;
  const isFound = listingSearch(text);
  const isOfCompany = (entry: RollCallEntry): boolean =>
    company === undefined || (entry.company ?? '') === company;
  const shown = listed.filter(({ entry, keys }) =>
    text.trim()
      ? isFound(keys)
      : isOfCompany(entry) && (entry.status === status || kept.has(entry.id)),
  );

  return {
    filter,
    change(changes) {
      setFilter({ ...filter, ...changes });
      setKept(new Set());
    },
    ofCompany: listed.map(({ entry }) => entry).filter(isOfCompany),
    shown: shown.map(({ entry }) => entry),
    keep: entryId => setKept(ids => new Set(ids).add(entryId)),
  };
}
