import { useNavigation } from '@react-navigation/native';
import { useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Group } from '../../../../domain/group';
import {
  EmptyState,
  IconButton,
  Loaded,
  Notice,
  Screen,
  SectionLabel,
} from '../../../shared/components';
import { Rows } from '../../../shared/components/Rows';
import { useCan } from '../../../shared/hooks';
import type { ScreenProps } from '../../../shared/types/navigation';
import { useBarrierIds } from '../../../store/site';
import { CommandButtons, useOpenUnderLock } from '../../commands';
import { EmergencyLockAction } from '../../emergency';
import { GroupModeRows } from '../../modes';
import { useGroupList } from '../api/groups';
import { MemberRow } from '../components/MemberRow';
import { useGroupSummary } from '../hooks/useGroupSummary';

export function GroupScreen({ route }: ScreenProps<'Group'>): ReactElement {
  return <GroupDetail id={route.params.id} />;
}

export function GroupDetail({ id }: { id: string }): ReactElement {
  const { t } = useTranslation('groups');
  const navigation = useNavigation();
  const query = useGroupList();
  const group = query.data?.items.find(each => each.id === id);
  const stillOpen = useOpenUnderLock(group?.barrierIds ?? []);
  const summarise = useGroupSummary();
  const idsByName = useBarrierIds();
  const edit = useCan('administer')
    ? {
        label: t('editTitle'),
        onPress: () => navigation.navigate('GroupForm', { id }),
      }
    : undefined;
  const history = useCan('readHistory')
    ? {
        label: t('history'),
        onPress: () => navigation.navigate('History', { groupId: id }),
      }
    : undefined;
  const showOnMap = useCallback(
    (barrierId: string) =>
      navigation.navigate('SiteMap', { barrierId }, { pop: true }),
    [navigation],
  );

  const page = ({ barrierIds }: Group): ReactElement => {
    const members = new Set(barrierIds);
    if (members.size === 0)
      return (
        <EmptyState
          icon="select-group"
          title={t('noMembers')}
          message={t('noMembersHint')}
          action={edit}
        />
      );
    return (
      <>
        {stillOpen && <Notice tone="warn">{stillOpen}</Notice>}
        <CommandButtons target={{ groupId: id }} />
        <EmergencyLockAction groupId={id} />
        <GroupModeRows groupId={id} />
        <SectionLabel action={history}>{t('members')}</SectionLabel>
        <Rows
          items={idsByName.filter(each => members.has(each))}
          renderRow={each => (
            <MemberRow key={each} id={each} onPress={showOnMap} />
          )}
        />
      </>
    );
  };
  return (
    <Screen
      title={group?.name ?? t('group')}
      subtitle={group && summarise(group)}
      actions={edit && group && <IconButton icon="pencil" {...edit} />}
    >
      <Loaded query={query}>
        {() =>
          group ? (
            page(group)
          ) : (
            <EmptyState icon="select-group" title={t('gone')} />
          )
        }
      </Loaded>
    </Screen>
  );
}
