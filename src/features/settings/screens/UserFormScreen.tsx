import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { role } from '../../../../domain/roles';
import { displayName, newPassword, userInput } from '../../../../domain/user';
import type { User, UserChanges } from '../../../../domain/user';
import {
  ConfirmedButton,
  DeleteButton,
  Text,
} from '../../../shared/components';
import {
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
import {
  useDeleteUser,
  useResetCodes,
  useSaveUser,
  useUserToEdit,
} from '../api/users';

/** An empty password leaves the present one. */
const userEdit = userInput.extend({
  password: newPassword.nullable().transform(password => password ?? undefined),
});

export function UserFormScreen({
  route,
}: ScreenProps<'UserForm'>): ReactElement {
  const { t } = useTranslation('settings');
  const id = route.params?.id;
  const record = useUserToEdit(id);
  return (
    <LoadedForm title={t('users.edit')} record={record}>
      {user => <UserForm user={user} />}
    </LoadedForm>
  );
}

function UserForm({ user }: { user: User | undefined }): ReactElement {
  const { t } = useTranslation('settings');
  const save = useSaveUser(user);
  const remove = useDeleteUser();
  const resetCodes = useResetCodes();
  const isSelf = useSession().user.id === user?.id;
  const schema: z.ZodType<UserChanges, z.input<typeof userEdit>> = user
    ? userEdit
    : userInput;
  const form = useZodForm(
    schema,
    user
      ? { ...user, password: null }
      : { email: '', name: '', password: '', role: 'viewer', active: true },
  );
  const [hasCodes, setHasCodes] = useState(user?.hasOneTimeCodes);
  const { control } = form;

  return (
    <FormScreen
      title={t(user ? 'users.edit' : 'users.add')}
      subtitle={user && displayName(user)}
      form={form}
      onSave={save}
      question={changes => {
        const loses = changes.active ? 'demoteSelf' : 'disableSelf';
        return isSelf && (!changes.active || changes.role !== user.role)
          ? {
              title: t(`users.${loses}.question`),
              confirmLabel: t(`users.${loses}.confirm`),
              children: <Text tone="soft">{t(`users.${loses}.message`)}</Text>,
            }
          : null;
      }}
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
          write={() => resetCodes(user.id)}
          onDone={() => setHasCodes(false)}
        />
      )}
      {user && !isSelf && (
        <DeleteButton
          label={t('users.delete')}
          question={t('users.deleteQuestion', { name: displayName(user) })}
          message={t('users.deleteMessage')}
          write={() => remove(user.id)}
        />
      )}
    </FormScreen>
  );
}
