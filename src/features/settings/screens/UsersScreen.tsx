import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { displayName, type User } from '../../../../domain/user';
import {
  Badge,
  Button,
  EmptyState,
  IconRow,
  IconText,
  ListScreen,
  RecordTable,
  Screen,
  StatusCard,
  Text,
  TitleRow,
} from '../../../shared/components';
import { useIsWide, useOpenRecord } from '../../../shared/hooks';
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

function UserDetail({
  user,
  onEdit,
}: {
  user: User;
  onEdit: () => void;
}): ReactElement {
  const { t } = useTranslation('settings');
  return (
    <Screen
      title={displayName(user)}
      footer={
        <Button
          kind="bright"
          icon="pencil-outline"
          label={t('users.edit')}
          onPress={onEdit}
        />
      }
    >
      <IconRow
        icon="email-outline"
        title={t('auth:email')}
        detail={user.email}
      />
      <IconRow
        icon="account-key-outline"
        title={t(`role.${user.role}`)}
        detail={t(`users.may.${user.role}`)}
      />
      <SignInMarks user={user} />
    </Screen>
  );
}

export function UsersScreen({
  navigation,
}: ScreenProps<'Users'>): ReactElement {
  const { t } = useTranslation('settings');
  const users = useUserList();
  const edit = ({ id }: User): void => navigation.navigate('UserForm', { id });
  const open = useOpenRecord(users.data && users.items);
  const opened = users.items.find(({ id }) => id === open.id);
  const show = useIsWide() ? ({ id }: User) => open.show(id) : edit;
  return (
    <ListScreen
      title={t('users.title')}
      add={{
        label: t('users.add'),
        onPress: () => navigation.navigate('UserForm'),
      }}
      open={open}
      renderDetail={() =>
        opened && <UserDetail user={opened} onEdit={() => edit(opened)} />
      }
    >
      <RecordTable
        query={users}
        selectedId={open.id}
        onPress={show}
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
            onPress={() => show(user)}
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
