import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  webhookInput,
  webhookTopic,
  type Webhook,
} from '../../../../domain/webhook';
import {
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
import { IntegrationForm } from '../components/IntegrationForm';

export function WebhookFormScreen({
  route,
}: ScreenProps<'WebhookForm'>): ReactElement {
  const { t } = useTranslation('integrations');
  const record = useWebhookToEdit(route.params?.id);
  return (
    <LoadedForm title={t('webhooks.edit')} record={record}>
      {saved => <WebhookForm saved={saved} />}
    </LoadedForm>
  );
}

function WebhookForm({ saved }: { saved: Webhook | undefined }): ReactElement {
  const { t } = useTranslation('integrations');
  const save = useSaveWebhook(saved);
  const remove = useDeleteWebhook();
  const form = useZodForm(
    webhookInput,
    saved ?? { name: '', url: '', events: [], includePersonalData: false },
  );
  const { control } = form;
  return (
    <IntegrationForm
      kind="webhooks"
      saved={saved}
      form={form}
      activeField="active"
      onSave={save}
      onDelete={remove}
      secretOf={created => created.secret}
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
    </IntegrationForm>
  );
}
