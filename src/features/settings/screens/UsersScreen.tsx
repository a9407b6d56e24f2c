import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { displayName } from '../../../../domain/user';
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
import { useUserList } from '../api/users';

export function UsersScreen({
  navigation,
}: ScreenProps<'Users'>): ReactElement {
  const { t } = useTranslation('settings');
  const users = useUserList();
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
