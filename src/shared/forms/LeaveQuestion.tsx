import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Confirmation } from '../components/Confirmation';
import type { useLeaveGuard } from './useLeaveGuard';

export function LeaveQuestion({
  guard,
}: {
  guard: Omit<ReturnType<typeof useLeaveGuard>, 'allow'>;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <Confirmation
      danger
      visible={guard.asking}
      title={t('unsaved.title')}
      message={t('unsaved.message')}
      confirmLabel={t('unsaved.discard')}
      cancelLabel={t('unsaved.keep')}
      onConfirm={guard.leave}
      onCancel={guard.stay}
    />
  );
}
