import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schedule } from '../../../../domain/schedule';
import {
  EmptyState,
  ListScreen,
  RecordTable,
  Screen,
  Text,
} from '../../../shared/components';
import { useCan, useOpenRecord } from '../../../shared/hooks';
import type { ScreenProps } from '../../../shared/types/navigation';
import { useScheduleList } from '../api/schedules';
import { ScheduleCard } from '../components/ScheduleCard';
import { useCurrentMode, useUsedBy } from '../hooks/scheduleWords';

function CurrentMode({ schedule }: { schedule: Schedule }): ReactElement {
  return <Text variant="small">{useCurrentMode(schedule)}</Text>;
}

function UsedBy({ id }: { id: string }): ReactElement {
  return (
    <Text variant="small" tone="soft" numberOfLines={2}>
      {useUsedBy(id)}
    </Text>
  );
}

export function SchedulesScreen({
  navigation,
}: ScreenProps<'Schedules'>): ReactElement {
  const { t } = useTranslation('schedules');
  const isAdmin = useCan('administer');
  const query = useScheduleList();
  const items = query.data?.items ?? [];
  const open = useOpenRecord(query.data && items);
  const opened = items.find(({ id }) => id === open.id);
  const add = {
    label: t('new'),
    onPress: () => navigation.navigate('ScheduleForm'),
  };
  const card = (schedule: Schedule): ReactElement => (
    <ScheduleCard
      schedule={schedule}
      onEdit={
        isAdmin
          ? () => navigation.navigate('ScheduleForm', { id: schedule.id })
          : undefined
      }
    />
  );
  return (
    <ListScreen
      title={t('title')}
      add={isAdmin ? add : undefined}
      open={open}
      renderDetail={() =>
        opened && <Screen title={t('schedule')}>{card(opened)}</Screen>
      }
    >
      <RecordTable
        query={{ ...query, items }}
        selectedId={open.id}
        onPress={({ id }) => open.show(id)}
        columns={[
          { key: 'name', title: t('name'), render: ({ name }) => name },
          {
            key: 'mode',
            title: t('modeLabel'),
            render: schedule => <CurrentMode schedule={schedule} />,
          },
          {
            key: 'use',
            title: t('use'),
            render: ({ id }) => <UsedBy id={id} />,
          },
        ]}
        renderCard={card}
        empty={
          <EmptyState
            icon="calendar-clock"
            title={t('empty')}
            message={t('emptyHint')}
          />
        }
      />
    </ListScreen>
  );
}
