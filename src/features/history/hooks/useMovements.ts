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
  });
  const { data, isFetching, refetch } = query;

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

  useEffect(() => {
    // A fetch under way would overwrite them.
    if (paused || isFetching || !data || arrivals.length === 0) return;
    const pages = withArrivals(data.pages, arrivals, matches).map(page => ({
      ...page,
      items: page.items.slice(0, limit),
    }));
    const overgrown =
      !limit &&
      Math.max(arrivals.length, pages[0]?.items.length ?? 0) >= MOST_ARRIVALS;
    const kept = overgrown ? 1 : pages.length;
    queryClient.setQueryData(queryKey, {
      pages: pages.slice(0, kept),
      pageParams: data.pageParams.slice(0, kept),
    });
    setArrivals(all => all.filter(each => !arrivals.includes(each)));
    if (overgrown) void refetch();
  }, [
    arrivals,
    data,
    isFetching,
    limit,
    matches,
    paused,
    queryClient,
    queryKey,
    refetch,
  ]);

  const movements = useMemo(
    () => data?.pages.flatMap(page => page.items) ?? NONE,
    [data],
  );
  return {
    movements,
    query,
    waiting: paused ? arrivals.filter(each => !each.undelivered).length : 0,
  };
}
