import type { ReactElement, ReactNode } from 'react';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useErrorWords } from '../api/words';
import { useIsCovered } from '../hooks/layout';
import type { IconName } from '../platform/Icon';
import { Button } from './Button';
import { Dialog } from './Dialog';
import { Notice } from './Notice';
import { Text } from './Text';

interface Props {
  visible: boolean;
  title: string;
  icon?: IconName;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  danger?: boolean;
  busy?: boolean;
  disabled?: boolean;
  error?: unknown;
  onConfirm: () => void;
  onCancel: () => void;
  children?: ReactNode;
}

export function Confirmation({
  visible,
  title,
  icon,
  message,
  confirmLabel,
  cancelLabel,
  danger,
  busy,
  disabled,
  error,
  onConfirm,
  onCancel,
  children,
}: Props): ReactElement {
  const { t } = useTranslation();
  const errorWords = useErrorWords();
  // A question that another screen has covered must not come back by itself.
  const abandoned = useIsCovered() && visible;
  useEffect(() => {
    if (abandoned) onCancel();
  }, [abandoned, onCancel]);
  return (
    <Dialog
      visible={visible}
      title={title}
      icon={icon}
      tone={danger ? 'danger' : undefined}
      onClose={onCancel}
      actions={
        <>
          <Button
            grow
            kind="outline"
            label={cancelLabel ?? t('cancel')}
            onPress={onCancel}
          />
          <Button
            grow
            kind={danger ? 'danger' : 'bright'}
            label={confirmLabel}
            busy={busy}
            disabled={disabled}
            onPress={onConfirm}
          />
        </>
      }
    >
      {message ? <Text tone="soft">{message}</Text> : null}
      {children}
      {error ? <Notice tone="danger">{errorWords(error)}</Notice> : null}
    </Dialog>
  );
}
