import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  apiKeyInput,
  keyRole,
  type ApiKey,
  type NewApiKey,
} from '../../../../domain/apiKey';
import { DeleteButton } from '../../../shared/components';
import {
  ChoiceField,
  DateTimeField,
  FormScreen,
  LoadedForm,
  SwitchField,
  TextField,
  useZodForm,
} from '../../../shared/forms';
import type { ScreenProps } from '../../../shared/types/navigation';
import {
  useApiKeyToEdit,
  useDeleteApiKey,
  useSaveApiKey,
} from '../api/apiKeys';
import { SecretScreen } from '../components/SecretScreen';

export function ApiKeyFormScreen({
  route,
}: ScreenProps<'ApiKeyForm'>): ReactElement {
  const { t } = useTranslation('integrations');
  const record = useApiKeyToEdit(route.params?.id);
  const [created, setCreated] = useState<NewApiKey | null>(null);
  if (created)
    return (
      <SecretScreen kind="keys" name={created.name} secret={created.key} />
    );
  return (
    <LoadedForm title={t('keys.edit')} record={record}>
      {saved => <ApiKeyForm saved={saved} onCreated={setCreated} />}
    </LoadedForm>
  );
}

interface FormProps {
  saved: ApiKey | undefined;
  onCreated: (key: NewApiKey) => void;
}

function ApiKeyForm({ saved, onCreated }: FormProps): ReactElement {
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
    <FormScreen
      title={t(saved ? 'keys.edit' : 'keys.add')}
      subtitle={saved?.name}
      form={form}
      onSave={save}
      onSaved={saved ? undefined : onCreated}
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
      {saved && (
        <>
          <SwitchField
            control={control}
            name="active"
            label={t('switchedOn')}
            hint={t('keys.activeHint')}
          />
          <DeleteButton
            label={t('keys.delete')}
            question={t('deleteQuestion', { name: saved.name })}
            message={t('keys.deleteMessage')}
            write={() => remove(saved.id)}
          />
        </>
      )}
    </FormScreen>
  );
}
