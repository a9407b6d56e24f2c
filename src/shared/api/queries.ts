import {
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import type {
  InfiniteData,
  QueryKey,
  UseInfiniteQueryOptions,
  UseInfiniteQueryResult,
  UseMutationResult,
  UseQueryOptions,
  UseQueryResult,
} from '@tanstack/react-query';
import { useCallback, useMemo } from 'react';
import type { Page } from '../../../domain/fields';
import type { ApiClient, Params } from './client';
import { useApi } from './session';

export type Query<Answer> = UseQueryResult<Answer>;
export type Mutation<Answer, Input = void> = UseMutationResult<
  Answer,
  Error,
  Input
>;

/** A key starts with its URL root, so that invalidating `groups` covers `/groups/…`. */
export function keyOf(path: string, params: Params = {}): QueryKey {
  return [...path.split('/').filter(Boolean), params];
}

export function useApiQuery<Answer>(
  path: string,
  params?: Params,
  options?: Omit<UseQueryOptions<Answer>, 'queryKey' | 'queryFn'>,
): Query<Answer> {
  const api = useApi();
  return useQuery({
    queryKey: keyOf(path, params),
    queryFn: () => api.get<Answer>(path, params),
    ...options,
  });
}

type Pages<Item> = InfiniteData<Page<Item>, string | null>;
export type PagedQuery<Item> = UseInfiniteQueryResult<Pages<Item>> & {
  items: Item[];
};
type PagedOptions<Item> = Partial<
  UseInfiniteQueryOptions<
    Page<Item>,
    Error,
    Pages<Item>,
    QueryKey,
    string | null
  >
>;

export function usePagedQuery<Item>(
  path: string,
  params?: Params,
  options?: PagedOptions<Item>,
): PagedQuery<Item> {
  const api = useApi();
  const query = useInfiniteQuery<
    Page<Item>,
    Error,
    Pages<Item>,
    QueryKey,
    string | null
  >({
    ...options,
    queryKey: [...keyOf(path, params), 'pages'],
    queryFn: ({ pageParam }) =>
      api.get<Page<Item>>(path, { ...params, cursor: pageParam }),
    initialPageParam: null,
    getNextPageParam: page => page.next,
  });
  const items = useMemo(
    () => query.data?.pages.flatMap(page => page.items) ?? [],
    [query.data],
  );
  return { ...query, items };
}

export function useInvalidate(): (...roots: string[]) => void {
  const queryClient = useQueryClient();
  return useCallback(
    (...roots) => {
      for (const root of roots) {
        void queryClient.invalidateQueries({ queryKey: [root] });
      }
    },
    [queryClient],
  );
}

/** For a control that shows its own progress and failure. */
export function useApiMutation<Answer, Input = void>(
  write: (api: ApiClient, input: Input) => Promise<Answer>,
  options: {
    invalidates?: string[];
    onSuccess?: (answer: Answer, input: Input) => void;
  } = {},
): Mutation<Answer, Input> {
  const api = useApi();
  const invalidate = useInvalidate();
  return useMutation({
    mutationFn: (input: Input) => write(api, input),
    onSuccess: (answer, input) => {
      options.onSuccess?.(answer, input);
      invalidate(...(options.invalidates ?? []));
    },
  });
}

/** For a form or a `ConfirmedButton`, which show progress and failure themselves. */
export function useWrite<Input extends unknown[], Answer>(
  write: (api: ApiClient, ...input: Input) => Promise<Answer>,
  invalidates: string[] = [],
): (...input: Input) => Promise<Answer> {
  const api = useApi();
  const invalidate = useInvalidate();
  return async (...input) => {
    const answer = await write(api, ...input);
    invalidate(...invalidates);
    return answer;
  };
}
