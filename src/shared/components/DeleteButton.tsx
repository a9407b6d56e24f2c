import { useNavigation } from '@react-navigation/native';
import { useContext } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApi } from '../api/session';
import { FormContext } from '../forms/formContext';
import { ConfirmedButton } from './ConfirmedButton';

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
  message,
  path,
  onDeleted,
  ...rest
}: Props): ReactElement {
  const { t } = useTranslation();
  const api = useApi();
  const navigation = useNavigation();
  const form = useContext(FormContext);
  return (
    <ConfirmedButton
      {...rest}
      kind="dangerOutline"
      icon="delete-outline"
      message={message ?? t('cannotBeUndone')}
      confirmLabel={t('delete')}
      write={() => api.delete(path)}
      onDone={() => {
        form?.allowLeaving();
        if (onDeleted) onDeleted();
        else navigation.goBack();
      }}
    />
  );
}
