import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { apiKeyInput, keyRole, type ApiKey } from '../../../../domain/apiKey';
import {
  ChoiceField,
  DateTimeField,
  LoadedForm,
  TextField,
  useZodForm,
} from '../../../shared/forms';
import type { ScreenProps } from '../../../shared/types/navigation';
import {
  useApiKeyToEdit,
  useDeleteApiKey,
  useSaveApiKey,
} from '../api/apiKeys';
import { IntegrationForm } from '../components/IntegrationForm';

export function ApiKeyFormScreen({
  route,
}: ScreenProps<'ApiKeyForm'>): ReactElement {
  const { t } = useTranslation('integrations');
  const record = useApiKeyToEdit(route.params?.id);
  return (
    <LoadedForm title={t('keys.edit')} record={record}>
      {saved => <ApiKeyForm saved={saved} />}
    </LoadedForm>
  );
}

function ApiKeyForm({ saved }: { saved: ApiKey | undefined }): ReactElement {
  const { t } = useTranslation('integrations');
  const save = useSaveApiKey(saved);
  const remove = useDeleteApiKey();
  const form = useZodForm(
    apiKeyInput,
    saved ?? { name: '', role: 'service', expiresAt: null },
  );
  const { control } = form;
  const role = form.watch('role');
  return (
    <IntegrationForm
      kind="keys"
      saved={saved}
      form={form}
      activeField="active"
      onSave={save}
      onDelete={remove}
      secretOf={created => created.key}
    >
      <TextField
        control={control}
        name="name"
        label={t('name')}
        hint={t('keys.nameHint')}
        autoComplete="off"
      />
      <ChoiceField
        control={control}
        name="role"
        look="menu"
        label={t('settings:users.role')}
        hint={t([`keys.may.${role}`, `settings:users.may.${role}`])}
        options={keyRole.options.map(value => ({
          value,
          label: t(`common:role.${value}`),
        }))}
      />
      <DateTimeField
        end
        clearable
        control={control}
        name="expiresAt"
        label={t('keys.expiresAt')}
        hint={t('keys.expiresAtHint')}
      />
    </IntegrationForm>
  );
}
