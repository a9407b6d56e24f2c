import { useNavigation } from '@react-navigation/native';
import { useContext, useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '../api/queries';
import { FormContext } from '../forms/formContext';
import { Button } from './Button';
import { Confirmation } from './Confirmation';

interface Props {
  label: string;
  question: string;
  message?: string;
  path: string;
  invalidates: string[];
  /** By default the screen is left. */
  onDeleted?: () => void;
}

export function DeleteButton({
  label,
  question,
  message,
  path,
  invalidates,
  onDeleted,
}: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const form = useContext(FormContext);
  const [asking, setAsking] = useState(false);
  const removal = useApiMutation(api => api.delete(path), {
    invalidates,
    onSuccess: () => {
      setAsking(false);
      form?.allowLeaving();
      if (onDeleted) onDeleted();
      else navigation.goBack();
    },
  });
  return (
    <>
      <Button
        kind="dangerOutline"
        icon="delete-outline"
        label={label}
        onPress={() => {
          removal.reset();
          setAsking(true);
        }}
      />
      <Confirmation
        danger
        visible={asking}
        title={question}
        message={message ?? t('cannotBeUndone')}
        confirmLabel={t('delete')}
        busy={removal.isPending}
        error={removal.error}
        onConfirm={() => removal.mutate()}
        onCancel={() => setAsking(false)}
      />
    </>
  );
}
