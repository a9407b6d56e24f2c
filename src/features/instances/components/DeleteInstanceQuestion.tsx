import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Confirmation } from '../../../shared/components';
import type { Instance } from '../../../shared/types/instance';
import { removeInstance } from '../../../store/instances';
import { dropLogin } from '../../../store/session';

interface Props {
  instance: Instance;
  onDeleted: () => void;
  onCancel: () => void;
}

export function DeleteInstanceQuestion({
  instance,
  onDeleted,
  onCancel,
}: Props): ReactElement {
  const { t } = useTranslation('instances');
  return (
    <Confirmation
      danger
      visible
      title={t('deleteQuestion', { name: instance.name })}
      message={t('deleteMessage')}
      confirmLabel={t('delete')}
      onCancel={onCancel}
      onConfirm={() => {
        void dropLogin(instance);
        void removeInstance(instance.id);
        onDeleted();
      }}
    />
  );
}
