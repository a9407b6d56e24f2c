import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import type { PagedQuery, Query } from '../api/queries';
import { useErrorWords } from '../api/words';
import { space } from '../constants/theme';
import { Notice } from './Notice';
import { ErrorState, LoadingState } from './States';
import { steadyRows } from './steadyRows';

type Loading = Pick<Query<unknown>, 'isPending' | 'isError' | 'error'> & {
  refetch: () => unknown;
} & Partial<
    Pick<
      PagedQuery<unknown>,
      'hasNextPage' | 'isFetchingNextPage' | 'isFetchNextPageError'
    > & { fetchNextPage: () => unknown }
  >;

/** A list that comes in pages, or whole. */
export type ListQuery<Item> = Loading & { items: readonly Item[] };

interface Props<Item> {
  query: ListQuery<Item>;
  /** No gap between the rows. */
  dense?: boolean;
  renderItem: (item: Item, index: number) => ReactElement;
  empty: ReactElement;
  header?: ReactElement | null;
}

interface ListStates {
  ListEmptyComponent: ReactElement;
  ListFooterComponent: ReactElement | null | undefined;
}

/** What a list shows in place of its rows and after them, while pages load or fail. */
export function useListStates(
  query: Loading,
  rows: number,
  empty: ReactElement,
  footer?: ReactElement | null,
): ListStates {
  const { t } = useTranslation();
  const errorWords = useErrorWords();
  const retry = (): void =>
    void (query.isFetchNextPageError
      ? query.fetchNextPage?.()
      : query.refetch());

  function whenEmpty(): ReactElement {
    if (query.isError)
      return <ErrorState error={query.error} onRetry={retry} />;
    return query.isPending ? <LoadingState /> : empty;
  }

  function atEnd(): ReactElement | null | undefined {
    if (query.isError && rows > 0) {
      return (
        <Notice tone="warn" action={{ label: t('retry'), onPress: retry }}>
          {errorWords(query.error)}
        </Notice>
      );
    }
    return query.hasNextPage ? <LoadingState /> : footer;
  }

  return { ListEmptyComponent: whenEmpty(), ListFooterComponent: atEnd() };
}

export function PagedList<Item extends { id: string }>({
  query,
  dense,
  renderItem,
  empty,
  header,
}: Props<Item>): ReactElement {
  const states = useListStates(query, query.items.length, empty);
  return (
    <FlatList
      data={query.items}
      tabIndex={0}
      keyExtractor={item => item.id}
      renderItem={steadyRows(renderItem)}
      contentContainerStyle={[styles.list, !dense && styles.spaced]}
      keyboardShouldPersistTaps="handled"
      initialNumToRender={15}
      ListHeaderComponent={header}
      {...states}
      onEndReached={() => {
        if (query.hasNextPage && !query.isFetchingNextPage && !query.isError)
          query.fetchNextPage?.();
      }}
    />
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 1, paddingBottom: space.lg },
  spaced: { gap: space.sm },
});
