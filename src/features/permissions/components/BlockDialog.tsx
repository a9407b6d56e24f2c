import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { credentialMethod } from '../../../../domain/access/credentials';
import { blockInput, type BlockInput } from '../../../../domain/block';
import { phrases } from '../../../../domain/words/phrases';
import { toast } from '../../../shared/components';
import {
  ChoiceField,
  DateTimeField,
  FormDialog,
  TextField,
  useZodForm,
} from '../../../shared/forms';
import { useCan } from '../../../shared/hooks';
import { useUnreachedWords } from '../../outage';
import { useSetBlock } from '../api/blocks';

export interface BlockSubject {
  /** As the user may see it, such as a plate or "RFID tag of Night shift". */
  name: string;
  /** The backend looks the value up, so an operator need not see it. */
  source: Pick<BlockInput, 'movementId' | 'permissionId' | 'credentialId'>;
}

interface Props {
  /** With none, the credential is typed in. */
  subject?: BlockSubject;
  onClose: () => void;
}

export function BlockDialog({ subject, onClose }: Props): ReactElement {
  const { t } = useTranslation('blocks');
  const setting = useSetBlock();
  const unreached = useUnreachedWords();
  const { control, handleSubmit, formState } = useZodForm(blockInput, {
    ...(subject?.source ?? { method: 'plate', value: '' }),
    reason: '',
    until: null,
  });
  const method = useWatch({ control, name: 'method' });
  const typed = credentialMethod.exclude(
    useCan('readSensitive') ? ['qr'] : ['qr', 'pin'],
  );
  const submit = handleSubmit(input =>
    setting.mutate(input, {
      onSuccess: () => {
        const done = t('done', { name: subject?.name ?? input.value });
        toast(phrases(done, unreached()));
        onClose();
      },
    }),
  );

  return (
    <FormDialog
      danger
      unsaved={formState.isDirty}
      icon="hand-back-left-outline"
      title={subject ? t('question', { name: subject.name }) : t('add')}
      message={t('effect')}
      confirmLabel={t('block')}
      busy={setting.isPending}
      error={setting.error}
      onConfirm={() => void submit()}
      onCancel={onClose}
    >
      {method && (
        <>
          <ChoiceField
            control={control}
            name="method"
            look="menu"
            label={t('permissions:methodLabel')}
            options={typed.options.map(value => ({
              value,
              label: t(`permissions:method.${value}`),
            }))}
          />
          <TextField
            control={control}
            name="value"
            label={t(`permissions:value.${method}`)}
            autoCapitalize="characters"
            autoComplete="off"
          />
        </>
      )}
      <TextField
        control={control}
        name="reason"
        label={t('reason')}
        onSubmitEditing={() => setting.isPending || void submit()}
      />
      <DateTimeField
        control={control}
        name="until"
        label={t('until')}
        hint={t('untilHint')}
        clearable
        end
      />
    </FormDialog>
  );
}
