import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { addedPerson } from '../../../../domain/rollCall';
import { ROLL_CALL_WORDS } from '../../../../domain/words/rollCalls';
import { toast } from '../../../shared/components';
import {
  ChoiceField,
  FormDialog,
  TextField,
  useZodForm,
} from '../../../shared/forms';
import { useLanguage } from '../../../shared/hooks';
import { useAddPerson } from '../api/rollCalls';
import type { TakeEntries } from '../hooks/useLiveRollCall';
import type { RollCallFilter } from '../hooks/useRollCallView';

interface Props {
  rollCallId: string;
  /** A search that found nobody, and the chosen company, are filled in. */
  filter: RollCallFilter;
  onAdded: TakeEntries;
  onClose: () => void;
}

export function AddPersonDialog({
  rollCallId,
  filter,
  onAdded,
  onClose,
}: Props): ReactElement {
  const { t } = useTranslation('rollCall');
  const words = ROLL_CALL_WORDS[useLanguage()].status;
  const adding = useAddPerson(rollCallId, ({ entries }, { holderName }) => {
    onAdded(entries);
    toast(t('added', { name: holderName }));
    onClose();
  });
  const { control, handleSubmit, formState } = useZodForm(addedPerson, {
    holderName: filter.text,
    company: filter.company ?? '',
    status: 'safe',
  });
  const submit = handleSubmit(person => adding.mutate(person));

  return (
    <FormDialog
      unsaved={formState.isDirty}
      icon="account-plus-outline"
      title={t('addPerson')}
      confirmLabel={t('common:add')}
      busy={adding.isPending}
      error={adding.error}
      onConfirm={() => void submit()}
      onCancel={onClose}
    >
      <TextField control={control} name="holderName" label={t('common:name')} />
      <TextField control={control} name="company" label={t('company')} />
      <ChoiceField
        control={control}
        name="status"
        label={t('addAs')}
        options={[
          { value: 'safe', label: words.safe },
          { value: 'missing', label: words.missing },
        ]}
      />
    </FormDialog>
  );
}
