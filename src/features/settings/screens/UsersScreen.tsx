import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { displayName } from '../../../../domain/user';
import type { User } from '../../../../domain/user';
import { usePagedQuery } from '../../../shared/api';
import {
  Button,
  EmptyState,
  IconText,
  PagedList,
  Screen,
  StatusCard,
  Text,
  TitleRow,
  Badge,
} from '../../../shared/components';
import { useSiteName } from '../../../shared/hooks';
import type { ScreenProps } from '../../../shared/types/navigation';

export function UsersScreen({
  navigation,
}: ScreenProps<'Users'>): ReactElement {
  const { t } = useTranslation('settings');
  const users = usePagedQuery<User>('/users');
  return (
    <Screen
      title={t('users.title')}
      subtitle={useSiteName()}
      width="narrow"
      scroll={false}
      footer={
        <Button
          icon="plus"
          label={t('users.add')}
          onPress={() => navigation.navigate('UserForm')}
        />
      }
    >
      <PagedList
        query={users}
        empty={
          <EmptyState icon="account-group-outline" title={t('users.empty')} />
        }
        renderItem={user => (
          <StatusCard
            tone={user.active ? 'ok' : 'faint'}
            onPress={() => navigation.navigate('UserForm', { id: user.id })}
          >
            <TitleRow title={displayName(user)}>
              <Badge
                tone={user.active ? 'glow' : 'faint'}
                label={t(`role.${user.role}`)}
              />
            </TitleRow>
            {user.name ? (
              <Text variant="small" tone="soft">
                {user.email}
              </Text>
            ) : null}
            {!user.active && (
              <IconText icon="account-off-outline" tone="warn">
                {t('users.disabled')}
              </IconText>
            )}
            {user.hasOneTimeCodes && (
              <IconText icon="shield-check-outline">
                {t('auth:codes.areOn')}
              </IconText>
            )}
          </StatusCard>
        )}
      />
    </Screen>
  );
}
