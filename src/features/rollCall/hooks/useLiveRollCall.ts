import { useCallback, useMemo, useState } from 'react';
import {
  inListOrder,
  listingKeysOf,
  type ListingKeys,
} from '../../../../domain/onSite';
import type { RollCall, RollCallEntry } from '../../../../domain/rollCall';
import type { Query } from '../../../shared/api';
import { useLiveMessage } from '../../../shared/hooks';
import { useRollCall } from '../api/rollCalls';

export interface Listed {
  entry: RollCallEntry;
  keys: ListingKeys;
}

export type TakeEntries = (entries: readonly RollCallEntry[]) => void;
type Entries = ReadonlyMap<string, RollCallEntry>;

/** A tick changes one entry, and the words of thousands need not be folded again. */
const listings = new WeakMap<RollCallEntry, Listed>();

function listingOf(entry: RollCallEntry): Listed {
  const listed = listings.get(entry) ?? { entry, keys: listingKeysOf(entry) };
  listings.set(entry, listed);
  return listed;
}

function withNewer(known: Entries, others: Iterable<RollCallEntry>): Entries {
  const all = new Map(known);
  for (const entry of others)
    if (entry.revision > (all.get(entry.id)?.revision ?? 0))
      all.set(entry.id, entry);
  return all;
}

/** The fetched roll call with what was heard since, by company and name. Answers and live messages may cross. */
export function useLiveRollCall(id: string): {
  query: Query<RollCall>;
  listed: Listed[];
  take: TakeEntries;
} {
  const query = useRollCall(id);
  const [heard, setHeard] = useState<Entries>(new Map());
  const take = useCallback<TakeEntries>(
    entries => setHeard(known => withNewer(known, entries)),
    [],
  );
  useLiveMessage('roll_call', message => {
    if (message.id === id) take(message.entries);
  });
  // The first fetch may have been answered before the link was up.
  useLiveMessage('snapshot', () => void query.refetch());

  const entries = query.data?.entries;
  const fetched = useMemo(() => withNewer(new Map(), entries ?? []), [entries]);
  const listed = useMemo(
    () =>
      Array.from(withNewer(fetched, heard.values()).values(), listingOf).sort(
        inListOrder,
      ),
    [fetched, heard],
  );
  return { query, listed, take };
}
