import {
  type InfiniteData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useQueryClient,
} from '@tanstack/react-query';
import { useEffect, useMemo, useRef, useState } from 'react';
import type {
  Movement,
  MovementFilter,
  MovementPage,
} from '../../../../domain/movement';
import { useApi } from '../../../shared/api';
import {
  useCan,
  useGroups,
  useLiveMessage,
  useSiteTime,
} from '../../../shared/hooks';
import { matcherOf, withArrivals } from '../utils/liveRows';
import { useOutdated } from './useOutdated';

const PAGE_ROWS = 50;
/** Arrivals are drawn together, so that a busy site costs a few renders a second. */
const GATHER_MS = 200;
/** Past this many arrivals the list is fetched anew: a desk leaves it open for days. */
const MOST_ARRIVALS = 500;
const NONE: Movement[] = [];

interface Options {
  /** Only the newest so many. Without it the list is paged. */
  limit?: number;
  /** Holds arrivals back, so that nothing moves under the reader. */
  paused?: boolean;
}

export interface MovementList {
  movements: Movement[];
  query: UseInfiniteQueryResult<InfiniteData<MovementPage>>;
  /** New rows that wait for the pause to end. */
  waiting: number;
  /** The list is fetched anew when the pause ends, so the number of new rows is not known. */
  behind: boolean;
}

/** A movement arrives again with its outcome, and is not new then. */
function countNew(arrivals: Movement[], shown: Movement[]): number {
  const ids = new Set(
    arrivals.filter(each => !each.undelivered).map(({ id }) => id),
  );
  for (const { id } of shown) ids.delete(id);
  return ids.size;
}

export function useMovements(
  filter: MovementFilter,
  { limit, paused = false }: Options = {},
): MovementList {
  const api = useApi();
  const queryClient = useQueryClient();
  const groups = useGroups();
  const { zone } = useSiteTime();
  const asked = JSON.stringify(filter);
  const queryKey = useMemo(
    () => ['movements', 'list', asked, limit],
    [asked, limit],
  );
  const matches = useMemo(
    () => matcherOf(JSON.parse(asked) as MovementFilter, groups, zone),
    [asked, groups, zone],
  );

  const query = useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) =>
      api.get<MovementPage>('/movements', {
        ...filter,
        limit: limit ?? PAGE_ROWS,
        cursor: pageParam,
      }),
    initialPageParam: null as string | null,
    getNextPageParam: page => (limit ? null : page.next),
    enabled: useCan('readHistory'),
    // Only this hook fetches it again: it knows when rows may move.
    staleTime: 'static',
  });
  const { data, isEnabled, isFetching, refetch } = query;
  const [outdated, setOutdated] = useOutdated(queryKey);

  const [arrivals, setArrivals] = useState(NONE);
  const gathered = useRef<Movement[]>([]);
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);
  useEffect(() => () => clearTimeout(timer.current), []);
  useLiveMessage('movement', ({ movement }) => {
    if (!movement.undelivered && !matches(movement)) return;
    if (gathered.current.push(movement) > 1) return;
    timer.current = setTimeout(() => {
      const batch = gathered.current.splice(0);
      setArrivals(earlier => [...earlier, ...batch].slice(-MOST_ARRIVALS));
    }, GATHER_MS);
  });

  // On top of a list that failed to load, arrivals would hide a gap.
  const failed = query.isError && !query.isFetchNextPageError;
  const behind = outdated || arrivals.length >= (failed ? 1 : MOST_ARRIVALS);
  // A fetch under way would overwrite any change.
  const mayChange = isEnabled && !paused && !isFetching;

  useEffect(() => {
    if (!mayChange || !behind) return;
    if (data) {
      queryClient.setQueryData(queryKey, {
        pages: data.pages.slice(0, 1),
        pageParams: data.pageParams.slice(0, 1),
      });
    }
    setOutdated(false);
    setArrivals(NONE);
    void refetch();
  }, [behind, data, mayChange, queryClient, queryKey, refetch, setOutdated]);

  useEffect(() => {
    if (!mayChange || behind || !data || arrivals.length === 0) return;
    const pages = withArrivals(data.pages, arrivals, matches).map(page => ({
      ...page,
      items: page.items.slice(0, limit),
    }));
    queryClient.setQueryData(queryKey, { ...data, pages });
    setArrivals(all => all.filter(each => !arrivals.includes(each)));
    if ((pages[0]?.items.length ?? 0) >= MOST_ARRIVALS) setOutdated(true);
  }, [
    arrivals,
    behind,
    data,
    limit,
    matches,
    mayChange,
    queryClient,
    queryKey,
    setOutdated,
  ]);

  const movements = useMemo(
    () => data?.pages.flatMap(page => page.items) ?? NONE,
    [data],
  );
  return {
    movements,
    query,
    waiting: paused ? countNew(arrivals, movements) : 0,
    behind: paused && behind,
  };
}
