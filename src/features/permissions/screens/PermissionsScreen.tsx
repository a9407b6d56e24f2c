import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Permission } from '../../../../domain/permission';
import {
  Button,
  EmptyState,
  PagedList,
  Screen,
  SearchInput,
} from '../../../shared/components';
import { useCan, useDebounced, useSiteName } from '../../../shared/hooks';
import type { ScreenProps } from '../../../shared/types/navigation';
import { usePermissions } from '../api/permissions';
import { PermissionCard } from '../components/PermissionCard';
import { PermissionSheet } from '../components/PermissionSheet';

export function PermissionsScreen({
  navigation,
}: ScreenProps<'Permissions'>): ReactElement {
  const { t } = useTranslation('permissions');
  const administers = useCan('administer');
  const [search, setSearch] = useState('');
  const [opened, setOpened] = useState<Permission | null>(null);
  const q = useDebounced(search.trim()) || undefined;
  const permissions = usePermissions(q);

  return (
    <Screen
      title={t('title')}
      subtitle={useSiteName()}
      scroll={false}
      footer={
        administers && (
          <Button
            icon="plus"
            label={t('addPermission')}
            onPress={() => navigation.navigate('PermissionForm')}
          />
        )
      }
    >
      <SearchInput
        label={t('searchLabel')}
        value={search}
        onChangeText={setSearch}
      />
      <PagedList
        query={permissions}
        renderItem={permission => (
          <PermissionCard
            permission={permission}
            onPress={() => setOpened(permission)}
          />
        )}
        empty={
          q ? (
            <EmptyState
              icon="magnify"
              title={t('noMatch')}
              message={t('noMatchMessage')}
            />
          ) : (
            <EmptyState
              icon="card-account-details-outline"
              title={t('empty')}
              message={t(administers ? 'emptyMessage' : 'emptyForOthers')}
            />
          )
        }
      />
      {opened && (
        <PermissionSheet
          key={opened.id}
          listed={opened}
          onClose={() => setOpened(null)}
        />
      )}
    </Screen>
  );
}
