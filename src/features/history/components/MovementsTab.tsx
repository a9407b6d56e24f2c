import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { EmptyState, SearchInput, Text } from '../../../shared/components';
import { PANEL_WIDTH, space } from '../../../shared/constants/theme';
import {
  type OpenRecord,
  useCan,
  useScreenWidth,
  useSiteTime,
} from '../../../shared/hooks';
import { type HistoryFilter, isFiltered } from '../hooks/useHistoryFilter';
import { useMovements } from '../api/useMovements';
import { DayList } from './DayList';
import { MovementCard } from './MovementCard';
import { MovementFilters } from './MovementFilters';
import { MovementRow, MovementTableHead } from './MovementRow';

const TABLE_FROM = 700;

export function MovementsTab({
  movements: filter,
  text,
  setText,
  change,
  clear,
  open,
}: HistoryFilter & { open: OpenRecord }): ReactElement {
  const { t } = useTranslation('history');
  const { fontScale } = useWindowDimensions();
  const width = useScreenWidth() - (open.id ? PANEL_WIDTH : 0);
  // Large text needs as much more room for the table's six columns.
  const wide = width >= TABLE_FROM * Math.max(fontScale, 1);
  const time = useSiteTime();
  const readsTags = useCan('readSensitive');
  const [scrolledAway, setScrolledAway] = useState(false);

  const { movements, query, waiting, behind } = useMovements(filter, {
    paused: scrolledAway,
  });
  const keptSince = query.data?.pages[0]?.keptSince;

  return (
    <>
      <SearchInput
        label={t(readsTags ? 'searchLabelWithTags' : 'searchLabel')}
        value={text}
        onChangeText={setText}
      />
      <MovementFilters
        filter={filter}
        onChange={change}
        holderName={movements[0]?.holderName}
      />
      {wide && movements.length > 0 && <MovementTableHead />}
      <DayList
        key={JSON.stringify(filter)}
        query={query}
        items={movements}
        waiting={waiting}
        behind={behind}
        dense={wide}
        onScrolledAway={setScrolledAway}
        renderItem={movement =>
          wide ? (
            <MovementRow movement={movement} onPress={open.show} />
          ) : (
            <MovementCard hideDate movement={movement} onPress={open.show} />
          )
        }
        empty={
          isFiltered(filter) ? (
            <EmptyState
              icon="filter-remove-outline"
              title={t('empty.filtered')}
              message={t('empty.filteredHint')}
              action={{ label: t('clearFilters'), onPress: clear }}
            />
          ) : (
            <EmptyState
              icon="history"
              title={t('empty.none')}
              message={t('empty.noneHint')}
            />
          )
        }
        footer={
          keptSince ? (
            <Text variant="caption" tone="faint" center style={styles.kept}>
              {t('keptSince', { date: time.calendarDate(time.day(keptSince)) })}
            </Text>
          ) : null
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  kept: { marginTop: space.md },
});
