import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { activityKindsFor } from '../../../../domain/activity';
import { ChipRow, EmptyState, FilterChip } from '../../../shared/components';
import { useSession } from '../../../shared/hooks';
import { useActivity } from '../api/history';
import { type HistoryFilter, isFiltered } from '../hooks/useHistoryFilter';
import { useNamesById } from '../hooks/useNamesById';
import { ActivityCard } from './ActivityCard';
import { DayList } from './DayList';
import { BarrierChip } from './PlaceChips';
import { RangeChip } from './RangeChip';

export function ActivityTab({
  activity: filter,
  change,
  clear,
}: HistoryFilter): ReactElement {
  const { t } = useTranslation('history');
  const [scrolledAway, setScrolledAway] = useState(false);
  const query = useActivity(filter, !scrolledAway);
  const kinds = activityKindsFor(useSession().user.role).map(value => ({
    value,
    label: t(`activity.kind.${value}`),
  }));
  const names = useNamesById();

  return (
    <>
      <ChipRow>
        <RangeChip value={filter} onChange={change} />
        <BarrierChip
          value={filter.barrierId}
          onChange={id => change({ barrierId: id })}
        />
        <FilterChip
          label={t('activity.kindLabel')}
          options={kinds}
          value={filter.kind}
          onChange={kind => change({ kind })}
        />
      </ChipRow>
      <DayList
        key={JSON.stringify(filter)}
        query={query}
        items={query.items}
        onScrolledAway={setScrolledAway}
        renderItem={entry => <ActivityCard entry={entry} names={names} />}
        empty={
          isFiltered(filter) ? (
            <EmptyState
              icon="filter-remove-outline"
              title={t('activity.filtered')}
              action={{ label: t('clearFilters'), onPress: clear }}
            />
          ) : (
            <EmptyState
              icon="clipboard-text-clock-outline"
              title={t('activity.empty')}
              message={t('activity.emptyHint')}
            />
          )
        }
      />
    </>
  );
}
