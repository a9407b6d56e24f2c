import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  webhookInput,
  webhookTopic,
  type NewWebhook,
  type Webhook,
} from '../../../../domain/webhook';
import { DeleteButton } from '../../../shared/components';
import {
  FormScreen,
  LoadedForm,
  MultiChoiceField,
  SwitchField,
  TextField,
  useZodForm,
} from '../../../shared/forms';
import type { ScreenProps } from '../../../shared/types/navigation';
import {
  useDeleteWebhook,
  useSaveWebhook,
  useWebhookToEdit,
} from '../api/webhooks';
import { SecretScreen } from '../components/SecretScreen';

export function WebhookFormScreen({
  route,
}: ScreenProps<'WebhookForm'>): ReactElement {
  const { t } = useTranslation('integrations');
  const record = useWebhookToEdit(route.params?.id);
  const [created, setCreated] = useState<NewWebhook | null>(null);
  if (created)
    return (
      <SecretScreen
        kind="webhooks"
        name={created.name}
        secret={created.secret}
      />
    );
  return (
    <LoadedForm title={t('webhooks.edit')} record={record}>
      {saved => <WebhookForm saved={saved} onCreated={setCreated} />}
    </LoadedForm>
  );
}

interface FormProps {
  saved: Webhook | undefined;
  onCreated: (webhook: NewWebhook) => void;
}

function WebhookForm({ saved, onCreated }: FormProps): ReactElement {
  const { t } = useTranslation('integrations');
  const save = useSaveWebhook(saved);
  const remove = useDeleteWebhook();
  const form = useZodForm(
    webhookInput,
    saved ?? { name: '', url: '', events: [], includePersonalData: false },
  );
  const { control } = form;
  return (
    <FormScreen
      title={t(saved ? 'webhooks.edit' : 'webhooks.add')}
      subtitle={saved?.name}
      form={form}
      onSave={save}
      onSaved={saved ? undefined : onCreated}
    >
      <TextField
        control={control}
        name="name"
        label={t('name')}
        autoComplete="off"
      />
      <TextField
        control={control}
        name="url"
        label={t('webhooks.url')}
        hint={t('webhooks.urlHint')}
        inputMode="url"
        autoCapitalize="none"
        autoComplete="off"
      />
      <MultiChoiceField
        control={control}
        name="events"
        label={t('webhooks.events')}
        options={webhookTopic.options.map(value => ({
          value,
          label: t(`webhooks.topic.${value}`),
        }))}
      />
      <SwitchField
        control={control}
        name="includePersonalData"
        label={t('webhooks.includePersonal')}
        hint={t('webhooks.includePersonalHint')}
      />
      {saved && (
        <>
          <SwitchField
            control={control}
            name="active"
            label={t('switchedOn')}
            hint={t('webhooks.activeHint')}
          />
          <DeleteButton
            label={t('webhooks.delete')}
            question={t('deleteQuestion', { name: saved.name })}
            message={t('webhooks.deleteMessage')}
            write={() => remove(saved.id)}
          />
        </>
      )}
    </FormScreen>
  );
}
