import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Group } from '../../../../domain/group';
import {
  EmptyState,
  ListScreen,
  RecordTable,
} from '../../../shared/components';
import {
  useCan,
  useIsWide,
  useOpenRecord,
  useSchedules,
} from '../../../shared/hooks';
import type { ScreenProps } from '../../../shared/types/navigation';
import { useGroupList } from '../api/groups';
import { GroupLock, GroupRow } from '../components/GroupRow';
import { GroupDetail } from './GroupScreen';

export function GroupsScreen({
  navigation,
}: ScreenProps<'Groups'>): ReactElement {
  const { t } = useTranslation('groups');
  const query = useGroupList();
  const schedules = useSchedules();
  const open = useOpenRecord();
  const wide = useIsWide();
  const add = useCan('administer')
    ? { label: t('add'), onPress: () => navigation.navigate('GroupForm', {}) }
    : undefined;
  const items = [...(query.data?.items ?? [])].sort((a, b) =>
    a.name.localeCompare(b.name),
  );
  const show = ({ id }: Group): void =>
    wide ? open.show(id) : navigation.navigate('Group', { id });

  return (
    <ListScreen
      title={t('title')}
      add={add}
      open={open}
      renderDetail={id => <GroupDetail id={id} />}
    >
      <RecordTable
        query={{ ...query, items }}
        selectedId={open.id}
        onPress={show}
        columns={[
          {
            key: 'name',
            title: t('name'),
            flex: 2,
            render: ({ name }) => name,
          },
          {
            key: 'members',
            title: t('members'),
            render: ({ barrierIds }) =>
              t('barrierCount', { count: barrierIds.length }),
          },
          {
            key: 'schedule',
            title: t('schedule'),
            render: ({ scheduleId }) =>
              schedules.find(({ id }) => id === scheduleId)?.name,
          },
          {
            key: 'lock',
            title: '',
            render: group => <GroupLock group={group} />,
          },
        ]}
        renderCard={group => (
          <GroupRow group={group} onPress={() => show(group)} />
        )}
        empty={
          <EmptyState
            icon="select-group"
            title={t('none')}
            message={t('noneHint')}
          />
        }
      />
    </ListScreen>
  );
}
