import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { passwordChange } from '../../../../domain/user';
import { Notice, toast } from '../../../shared/components';
import { FormScreen, PasswordField, useZodForm } from '../../../shared/forms';
import { useChangePassword } from '../api/account';

export function ChangePasswordScreen(): ReactElement {
  const { t } = useTranslation('auth');
  const change = useChangePassword();
  const form = useZodForm(passwordChange, {
    currentPassword: '',
    password: '',
  });
  return (
    <FormScreen
      title={t('changePassword')}
      form={form}
      onSave={async values => {
        await change(values);
        toast(t('passwordChanged'));
      }}
    >
      <PasswordField
        control={form.control}
        name="currentPassword"
        label={t('currentPassword')}
      />
      <PasswordField
        control={form.control}
        name="password"
        label={t('newPassword')}
        hint={t('passwordHint')}
        autoComplete="new-password"
      />
      <Notice>{t('othersSignedOut')}</Notice>
    </FormScreen>
  );
}
