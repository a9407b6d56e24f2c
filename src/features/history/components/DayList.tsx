import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { type ReactElement, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { addDays, siteDateOf } from '../../../../domain/siteTime';
import {
  Button,
  SectionLabel,
  steadyRows,
  useListStates,
} from '../../../shared/components';
import { space } from '../../../shared/constants/theme';
import { useSiteTime } from '../../../shared/hooks';
import { useToday } from '../hooks/useToday';

/** Further down than this, the reader has left the newest rows. */
const TOP_SLACK = 8;

interface Props<Item> {
  query: UseInfiniteQueryResult<unknown>;
  items: readonly Item[];
  renderItem: (item: Item) => ReactElement;
  onScrolledAway: (away: boolean) => void;
  /** Rows held back while the reader is further down. */
  waiting?: number;
  /** There may be more of them than that. */
  behind?: boolean;
  /** Rows that touch, as in a table. */
  dense?: boolean;
  empty: ReactElement;
  footer?: ReactElement | null;
}

/** An endless list, newest first, with a heading for each of the site's days. */
export function DayList<Item extends { id: string; at: string }>({
  query,
  items,
  renderItem,
  onScrolledAway,
  waiting = 0,
  behind,
  dense,
  empty,
  footer,
}: Props<Item>): ReactElement {
  const { t } = useTranslation('history');
  const states = useListStates(query, items.length, empty, footer);
  const time = useSiteTime();
  const today = useToday();
  const list = useRef<FlatList<Item>>(null);
  useEffect(() => onScrolledAway(false), [onScrolledAway]);

  // The next page waits for a refresh under way: asking at once would cancel it.
  const [endReached, setEndReached] = useState(false);
  const { fetchNextPage, hasNextPage, isError, isFetching } = query;
  useEffect(() => {
    if (!endReached || isFetching) return;
    setEndReached(false);
    if (hasNextPage && !isError) void fetchNextPage();
  }, [endReached, fetchNextPage, hasNextPage, isError, isFetching]);

  const dayOf = (item?: Item): string | undefined =>
    item && siteDateOf(Date.parse(item.at), time.zone);

  function headingOf(item: Item): string {
    const day = dayOf(item) ?? today;
    const near = {
      [today]: t('range.today'),
      [addDays(today, -1)]: t('range.yesterday'),
    }[day];
    const year =
      day.slice(0, 4) === today.slice(0, 4) ? '' : ` ${day.slice(0, 4)}`;
    return near ? `${near} · ${time.date(item.at)}` : time.date(item.at) + year;
  }

  return (
    <View style={styles.fill}>
      <FlatList
        ref={list}
        // The keyboard must be able to scroll rows that cannot be pressed.
        tabIndex={0}
        data={items}
        extraData={today}
        keyExtractor={item => item.id}
        renderItem={steadyRows((item, index) => (
          <View style={!dense && styles.spaced}>
            {dayOf(item) !== dayOf(items[index - 1]) && (
              <View style={[styles.day, dense && styles.denseDay]}>
                <SectionLabel tone="soft">{headingOf(item)}</SectionLabel>
              </View>
            )}
            {renderItem(item)}
          </View>
        ))}
        contentContainerStyle={styles.content}
        keyboardShouldPersistTaps="handled"
        initialNumToRender={20}
        scrollEventThrottle={50}
        onScroll={event =>
          onScrolledAway(event.nativeEvent.contentOffset.y > TOP_SLACK)
        }
        onEndReached={() => setEndReached(true)}
        {...states}
      />
      {(behind || waiting > 0) && (
        <View style={styles.arrivals}>
          <Button
            compact
            kind="bright"
            icon="arrow-up"
            label={behind ? t('showNewest') : t('waiting', { count: waiting })}
            onPress={() =>
              list.current?.scrollToOffset({ offset: 0, animated: false })
            }
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { flexGrow: 1, paddingBottom: space.lg },
  spaced: { paddingBottom: space.sm },
  day: { paddingBottom: space.sm },
  denseDay: {
    paddingHorizontal: space.sm,
    paddingTop: space.sm,
    paddingBottom: space.xs,
  },
  arrivals: { position: 'absolute', top: space.sm, alignSelf: 'center' },
});
