import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Group } from '../../../../domain/group';
import {
  EmptyState,
  IconButton,
  Loaded,
  Screen,
} from '../../../shared/components';
import { useCan, useSiteName } from '../../../shared/hooks';
import type { ScreenProps } from '../../../shared/types/navigation';
import { useGroupList } from '../api/groups';
import { GroupRow } from '../components/GroupRow';

export function GroupsScreen({
  navigation,
}: ScreenProps<'Groups'>): ReactElement {
  const { t } = useTranslation('groups');
  const query = useGroupList();
  const add = useCan('administer')
    ? { label: t('add'), onPress: () => navigation.navigate('GroupForm', {}) }
    : undefined;

  const row = (group: Group): ReactElement => (
    <GroupRow
      key={group.id}
      group={group}
      onPress={() => navigation.navigate('Group', { id: group.id })}
    />
  );
  return (
    <Screen
      title={t('title')}
      subtitle={useSiteName()}
      actions={add && <IconButton icon="plus" {...add} />}
    >
      <Loaded query={query}>
        {({ items }) =>
          items.length === 0 ? (
            <EmptyState
              icon="select-group"
              title={t('none')}
              message={t('noneHint')}
              action={add}
            />
          ) : (
            [...items].sort((a, b) => a.name.localeCompare(b.name)).map(row)
          )
        }
      </Loaded>
    </Screen>
  );
}
