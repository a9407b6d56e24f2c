import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Page } from '../../../../domain/fields';
import type { Group } from '../../../../domain/group';
import { useApiQuery } from '../../../shared/api';
import {
  EmptyState,
  IconButton,
  IconRow,
  Loaded,
  Screen,
} from '../../../shared/components';
import { useCan, useSiteName } from '../../../shared/hooks';
import type { ScreenProps } from '../../../shared/types/navigation';
import { useStandingEmergencies } from '../../../store/site';
import { useGroupSummary } from '../hooks/useGroupSummary';

export function GroupsScreen({
  navigation,
}: ScreenProps<'Groups'>): ReactElement {
  const { t } = useTranslation('groups');
  const query = useApiQuery<Page<Group>>('/groups');
  const summarise = useGroupSummary();
  const locks = useStandingEmergencies();
  const add = useCan('administer')
    ? { label: t('add'), onPress: () => navigation.navigate('GroupForm', {}) }
    : undefined;

  const row = (group: Group): ReactElement => {
    const locked = locks.some(lock => lock.site || lock.groupId === group.id);
    return (
      <IconRow
        key={group.id}
        icon={locked ? 'shield-lock' : 'select-group'}
        tone={locked ? 'danger' : 'glow'}
        title={group.name}
        detail={[locked && t('locked'), summarise(group)]
          .filter(Boolean)
          .join(' · ')}
        onPress={() => navigation.navigate('Group', { id: group.id })}
      />
    );
  };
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
