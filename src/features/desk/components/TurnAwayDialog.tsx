import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Input, toast } from '../../../shared/components';
import { FormDialog } from '../../../shared/forms';
import { useTurnAway } from '../api/denials';

interface Props {
  id: string;
  who: string;
  onClose: () => void;
}

export function TurnAwayDialog({ id, who, onClose }: Props): ReactElement {
  const { t } = useTranslation('desk');
  const [note, setNote] = useState('');
  const turning = useTurnAway(id, () => {
    toast(t('turnAway.done', { who }));
    onClose();
  });
  const confirm = (): void => {
    if (!turning.isPending) turning.mutate(note);
  };
  return (
    <FormDialog
      unsaved={note !== ''}
      title={t('turnAway.question', { who })}
      message={t('turnAway.effect')}
      confirmLabel={t('turnAway.word')}
      busy={turning.isPending}
      error={turning.error}
      onConfirm={confirm}
      onCancel={onClose}
    >
      <Input
        label={t('commands:note.optional')}
        value={note}
        onChangeText={setNote}
        onSubmitEditing={confirm}
        maxLength={500}
      />
    </FormDialog>
  );
}
