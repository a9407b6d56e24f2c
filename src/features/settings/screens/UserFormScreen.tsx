import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { role } from '../../../../domain/roles';
import { displayName, newPassword, userInput } from '../../../../domain/user';
import type { User } from '../../../../domain/user';
import { useApi } from '../../../shared/api';
import { ConfirmedButton, DeleteButton } from '../../../shared/components';
import {
  changesTo,
  ChoiceField,
  FormScreen,
  LoadedForm,
  PasswordField,
  SwitchField,
  TextField,
  useZodForm,
} from '../../../shared/forms';
import { useSession } from '../../../shared/hooks';
import type { ScreenProps } from '../../../shared/types/navigation';

/** An empty password leaves the present one. */
const userEdit = userInput.extend({
  password: newPassword.nullable().transform(password => password ?? undefined),
});

export function UserFormScreen({
  route,
}: ScreenProps<'UserForm'>): ReactElement {
  const { t } = useTranslation('settings');
  const id = route.params?.id;
  return (
    <LoadedForm<User> title={t('users.edit')} path={id && `/users/${id}`}>
      {user => <UserForm user={user} />}
    </LoadedForm>
  );
}

function UserForm({ user }: { user: User | undefined }): ReactElement {
  const { t } = useTranslation('settings');
  const api = useApi();
  const isSelf = useSession().user.id === user?.id;
  const form = useZodForm(
    (user ? userEdit : userInput) as typeof userEdit,
    user
      ? { ...user, password: null }
      : { email: '', name: '', password: '', role: 'viewer', active: true },
  );
  const [hasCodes, setHasCodes] = useState(user?.hasOneTimeCodes);
  const { control } = form;
  const path = `/users/${user?.id}`;

  return (
    <FormScreen
      title={t(user ? 'users.edit' : 'users.add')}
      subtitle={user && displayName(user)}
      form={form}
      invalidates={['users', 'auth']}
      onSave={values =>
        user
          ? api.put(path, changesTo(user, values))
          : api.post('/users', values)
      }
    >
      <TextField
        control={control}
        name="email"
        label={t('auth:email')}
        inputMode="email"
        autoCapitalize="none"
        autoComplete="off"
      />
      <TextField
        control={control}
        name="name"
        label={t('name')}
        hint={t('users.nameHint')}
        autoComplete="off"
      />
      {!isSelf && (
        <PasswordField
          control={control}
          name="password"
          nullable={user !== undefined}
          label={t(user ? 'auth:newPassword' : 'auth:password')}
          hint={t(user ? 'users.passwordHint' : 'auth:passwordHint')}
          autoComplete="new-password"
        />
      )}
      <ChoiceField
        control={control}
        name="role"
        label={t('users.role')}
        hint={t(`users.may.${form.watch('role')}`)}
        options={role.options.map(value => ({
          value,
          label: t(`role.${value}`),
        }))}
      />
      <SwitchField
        control={control}
        name="active"
        label={t('users.active')}
        hint={t('users.activeHint')}
      />
      {user && hasCodes && (
        <ConfirmedButton
          icon="shield-refresh-outline"
          label={t('users.resetCodes')}
          question={t('users.resetQuestion', { name: displayName(user) })}
          message={t('users.resetMessage')}
          confirmLabel={t('users.reset')}
          write={() => api.delete(`${path}/codes`)}
          onDone={() => setHasCodes(false)}
          invalidates={['users', 'auth']}
        />
      )}
      {user && !isSelf && (
        <DeleteButton
          label={t('users.delete')}
          question={t('users.deleteQuestion', { name: displayName(user) })}
          message={t('users.deleteMessage')}
          path={path}
          invalidates={['users']}
        />
      )}
    </FormScreen>
  );
}
