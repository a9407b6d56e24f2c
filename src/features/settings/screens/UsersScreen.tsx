import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { displayName, type User } from '../../../../domain/user';
import {
  Badge,
  EmptyState,
  IconText,
  ListScreen,
  RecordTable,
  StatusCard,
  Text,
  TitleRow,
} from '../../../shared/components';
import type { ScreenProps } from '../../../shared/types/navigation';
import { useUserList } from '../api/users';

function SignInMarks({ user }: { user: User }): ReactElement {
  const { t } = useTranslation('settings');
  return (
    <>
      {!user.active && (
        <IconText icon="account-off-outline" tone="warn">
          {t('users.disabled')}
        </IconText>
      )}
      {user.hasOneTimeCodes && (
        <IconText icon="shield-check-outline">{t('auth:codes.areOn')}</IconText>
      )}
    </>
  );
}

export function UsersScreen({
  navigation,
}: ScreenProps<'Users'>): ReactElement {
  const { t } = useTranslation('settings');
  const users = useUserList();
  const edit = ({ id }: User): void => navigation.navigate('UserForm', { id });
  return (
    <ListScreen
      title={t('users.title')}
      add={{
        label: t('users.add'),
        onPress: () => navigation.navigate('UserForm'),
      }}
    >
      <RecordTable
        query={users}
        onPress={edit}
        columns={[
          { key: 'name', title: t('name'), flex: 2, render: displayName },
          {
            key: 'email',
            title: t('auth:email'),
            flex: 2,
            render: ({ email }) => email,
          },
          {
            key: 'role',
            title: t('users.role'),
            render: ({ role }) => t(`role.${role}`),
          },
          {
            key: 'signIn',
            title: t('auth:signIn'),
            flex: 2,
            render: user => <SignInMarks user={user} />,
          },
        ]}
        empty={
          <EmptyState icon="account-group-outline" title={t('users.empty')} />
        }
        renderCard={user => (
          <StatusCard
            tone={user.active ? 'ok' : 'faint'}
            onPress={() => edit(user)}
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
            <SignInMarks user={user} />
          </StatusCard>
        )}
      />
    </ListScreen>
  );
}
