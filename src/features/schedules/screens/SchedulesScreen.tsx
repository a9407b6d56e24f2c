import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState, Loaded, Screen } from '../../../shared/components';
import { useCan, useSiteName } from '../../../shared/hooks';
import type { ScreenProps } from '../../../shared/types/navigation';
import { useScheduleList } from '../api/schedules';
import { ScheduleCard } from '../components/ScheduleCard';

export function SchedulesScreen({
  navigation,
}: ScreenProps<'Schedules'>): ReactElement {
  const { t } = useTranslation('schedules');
  const isAdmin = useCan('administer');
  const siteName = useSiteName();
  const query = useScheduleList();
  const add = {
    label: t('new'),
    onPress: () => navigation.navigate('ScheduleForm'),
  };
  const any = Boolean(query.data?.items.length);
  return (
    <Screen
      title={t('title')}
      subtitle={siteName}
      width="narrow"
      footer={isAdmin && any && <Button icon="plus" {...add} />}
    >
      <Loaded query={query}>
        {({ items }) =>
          any ? (
            items.map(schedule => (
              <ScheduleCard
                key={schedule.id}
                schedule={schedule}
                onEdit={
                  isAdmin
                    ? () =>
                        navigation.navigate('ScheduleForm', { id: schedule.id })
                    : undefined
                }
              />
            ))
          ) : (
            <EmptyState
              icon="calendar-clock"
              title={t('empty')}
              message={t('emptyHint')}
              action={isAdmin ? add : undefined}
            />
          )
        }
      </Loaded>
    </Screen>
  );
}
