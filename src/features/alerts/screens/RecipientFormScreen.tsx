import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { SEVERITIES_WORST_FIRST } from '../../../../domain/alert';
import {
  channel,
  recipientInput,
  type Recipient,
} from '../../../../domain/recipient';
import { language } from '../../../../domain/vocabulary';
import { ALERT_WORDS } from '../../../../domain/words/alerts';
import { DeleteButton } from '../../../shared/components';
import {
  ChoiceField,
  FormScreen,
  LoadedForm,
  MultiChoiceField,
  NumberField,
  SwitchField,
  TextField,
  useZodForm,
} from '../../../shared/forms';
import { useLanguage } from '../../../shared/hooks';
import type { ScreenProps } from '../../../shared/types/navigation';
import {
  useDeleteRecipient,
  useRecipientToEdit,
  useSaveRecipient,
} from '../api/recipients';

export function RecipientFormScreen({
  route,
}: ScreenProps<'RecipientForm'>): ReactElement {
  const { t } = useTranslation('alerts');
  const id = route.params?.id;
  const title = t(id ? 'form.edit' : 'recipients.add');
  const record = useRecipientToEdit(id);
  return (
    <LoadedForm title={title} record={record}>
      {recipient => <RecipientForm title={title} recipient={recipient} />}
    </LoadedForm>
  );
}

function RecipientForm({
  title,
  recipient,
}: {
  title: string;
  recipient: Recipient | undefined;
}): ReactElement {
  const { t } = useTranslation('alerts');
  const save = useSaveRecipient(recipient);
  const remove = useDeleteRecipient();
  const ownLanguage = useLanguage();
  const form = useZodForm(
    recipientInput,
    recipient ?? {
      channel: 'email',
      address: '',
      severities: ['critical', 'warning'],
      isServiceProvider: false,
      language: ownLanguage,
      afterMinutes: null,
    },
  );
  const { control } = form;
  const chosen = useWatch({ control, name: 'channel' });

  return (
    <FormScreen title={title} form={form} onSave={save}>
      <ChoiceField
        control={control}
        name="channel"
        label={t('form.channel')}
        look="segments"
        options={channel.options.map(value => ({
          value,
          label: t(`form.channels.${value}`),
        }))}
      />
      <TextField
        control={control}
        name="address"
        label={t(`form.address.${chosen}`)}
        hint={chosen === 'sms' ? t('form.numberHint') : undefined}
        keyboardType={chosen === 'sms' ? 'phone-pad' : 'email-address'}
        autoCapitalize="none"
        autoCorrect={false}
      />
      <MultiChoiceField
        control={control}
        name="severities"
        label={t('form.severities')}
        hint={t('form.severitiesHint')}
        options={SEVERITIES_WORST_FIRST.map(value => ({
          value,
          label: ALERT_WORDS[ownLanguage].severity[value],
        }))}
      />
      <NumberField
        control={control}
        name="afterMinutes"
        label={t('form.afterMinutes')}
        hint={t('form.afterMinutesHint')}
        nullable
      />
      <ChoiceField
        control={control}
        name="language"
        label={t('form.language')}
        look="segments"
        options={language.options.map(value => ({
          value,
          label: t(`form.languages.${value}`),
        }))}
      />
      <SwitchField
        control={control}
        name="isServiceProvider"
        label={t('recipients.provider')}
        hint={t('form.providerHint')}
      />
      {recipient && (
        <DeleteButton
          label={t('form.remove')}
          question={t('form.removeQuestion', { address: recipient.address })}
          message={t('form.removeHint')}
          write={() => remove(recipient.id)}
        />
      )}
    </FormScreen>
  );
}
