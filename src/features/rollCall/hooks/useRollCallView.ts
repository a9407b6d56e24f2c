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
  /** Keeps the shown entries in their places until the filter changes, so that no tick, from any phone, slides another name under the thumb. */
  hold: () => void;
  /** How many of the missing that are held so have been accounted for. */
  settled: number;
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
    hold: () => setKept(new Set(shown.map(({ entry }) => entry.id))),
    settled:
      status === 'missing' && !text.trim()
        ? shown.filter(({ entry }) => entry.status !== status).length
        : 0,
  };
}
