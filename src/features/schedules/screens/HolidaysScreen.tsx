import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Holiday } from '../../../../domain/holiday';
import { dayOfDate, weekdayOfDay } from '../../../../domain/siteTime';
import { MINUTE } from '../../../../domain/time';
import {
  Chip,
  EmptyState,
  ListScreen,
  RecordTable,
  Row,
  StatusCard,
  Text,
  TitleRow,
} from '../../../shared/components';
import { useCan, useNow, useSiteTime } from '../../../shared/hooks';
import type { ScreenProps } from '../../../shared/types/navigation';
import { useHolidayList, useHolidayRegion } from '../api/holidays';
import { HolidayRegionRow } from '../components/HolidayRegionRow';

export function HolidaysScreen({
  navigation,
}: ScreenProps<'Holidays'>): ReactElement {
  const { t } = useTranslation('holidays');
  const { day, calendarDate, weekday } = useSiteTime();
  const today = day(useNow(MINUTE));
  const query = useHolidayList();
  const source = useHolidayRegion().data;
  const [withPast, setWithPast] = useState(false);
  const all = query.data?.items ?? [];
  const ahead = all.filter(({ date }) => date >= today);
  const edit = useCan('administer')
    ? (holiday?: Holiday) =>
        navigation.navigate('HolidayForm', { id: holiday?.id })
    : undefined;
  const dateOf = ({ date }: Holiday): string =>
    `${weekday(weekdayOfDay(dayOfDate(date)))} ${calendarDate(date)}`;
  const sourceOf = (holiday: Holiday): string =>
    t(holiday.public ? 'public' : 'own');

  return (
    <ListScreen
      title={t('title')}
      add={edit && { label: t('add'), onPress: () => edit() }}
    >
      {source && <HolidayRegionRow source={source} />}
      {ahead.length < all.length && (
        <Row>
          <Chip
            checkbox
            label={t('past')}
            selected={withPast}
            onPress={() => setWithPast(!withPast)}
          />
        </Row>
      )}
      <RecordTable
        query={{ ...query, items: withPast ? all : ahead }}
        onPress={edit}
        columns={[
          { key: 'name', title: t('name'), render: ({ name }) => name },
          { key: 'date', title: t('date'), render: dateOf },
          { key: 'source', title: t('source'), render: sourceOf },
        ]}
        renderCard={holiday => (
          <StatusCard onPress={edit && (() => edit(holiday))}>
            <TitleRow title={holiday.name} />
            <Text variant="small" tone="soft" figures>
              {`${dateOf(holiday)} · ${sourceOf(holiday)}`}
            </Text>
          </StatusCard>
        )}
        empty={
          <EmptyState
            icon="calendar-star"
            title={t('empty')}
            message={t('emptyHint')}
          />
        }
      />
    </ListScreen>
  );
}
