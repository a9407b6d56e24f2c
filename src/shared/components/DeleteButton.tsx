import { useContext } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FormContext } from '../forms/formContext';
import { ConfirmedButton } from './ConfirmedButton';
import { useLeave } from './dock';

interface Props {
  label: string;
  question: string;
  message?: string;
  detail?: ReactNode;
  write: () => Promise<void>;
  /** By default the screen is left. */
  onDeleted?: () => void;
}

export function DeleteButton({
  message,
  onDeleted,
  ...rest
}: Props): ReactElement {
  const { t } = useTranslation();
  const leave = useLeave();
  const form = useContext(FormContext);
  return (
    <ConfirmedButton
      {...rest}
      kind="dangerOutline"
      icon="delete-outline"
      message={message ?? t('cannotBeUndone')}
      confirmLabel={t('delete')}
      onDone={() => {
        form?.allowLeaving();
        if (onDeleted) onDeleted();
        else leave();
      }}
    />
  );
}
