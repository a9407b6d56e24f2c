import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { passwordChange } from '../../../../domain/user';
import { useApi } from '../../../shared/api';
import { Notice, toast } from '../../../shared/components';
import { FormScreen, PasswordField, useZodForm } from '../../../shared/forms';

export function ChangePasswordScreen(): ReactElement {
  const { t } = useTranslation('auth');
  const api = useApi();
  const form = useZodForm(passwordChange, {
    currentPassword: '',
    password: '',
  });
  return (
    <FormScreen
      title={t('changePassword')}
      form={form}
      onSave={async values => {
        await api.post('/auth/password', values);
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
