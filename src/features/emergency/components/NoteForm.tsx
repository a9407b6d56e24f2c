import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useErrorWords } from '../../../shared/api';
import { Button, Column, Input, toast } from '../../../shared/components';
import { useCan } from '../../../shared/hooks';
import { useAddNote } from '../api/emergencies';

export function NoteForm({
  emergencyId,
}: {
  emergencyId: string;
}): ReactElement | null {
  const { t } = useTranslation('emergency');
  const errorWords = useErrorWords();
  const [note, setNote] = useState('');
  const saving = useAddNote(emergencyId, () => {
    setNote('');
    toast(t('noteSaved'));
  });
  if (!useCan('command')) return null;

  const written = note.trim() !== '';
  const save = (): void => {
    if (written && !saving.isPending) saving.mutate(note);
  };
  return (
    <Column>
      <Input
        label={t('addNote')}
        value={note}
        onChangeText={setNote}
        onSubmitEditing={save}
        maxLength={500}
        error={saving.error ? errorWords(saving.error) : undefined}
      />
      {written && (
        <Button label={t('saveNote')} busy={saving.isPending} onPress={save} />
      )}
    </Column>
  );
}
