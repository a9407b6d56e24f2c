import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LoadedForm } from '../../../shared/forms';
import type { ScreenProps } from '../../../shared/types/navigation';
import { usePermissionToEdit, useSeenMovement } from '../api/permissions';
import { PermissionEditor } from '../components/PermissionEditor';

export function PermissionFormScreen({
  route,
}: ScreenProps<'PermissionForm'>): ReactElement {
  const { t } = useTranslation('permissions');
  const { id, movementId } = route.params ?? {};
  const record = usePermissionToEdit(id);
  const movement = useSeenMovement(id ? undefined : movementId);
  return id ? (
    <LoadedForm key={id} title={t('editPermission')} record={record}>
      {saved => <PermissionEditor saved={saved} />}
    </LoadedForm>
  ) : (
    <LoadedForm key={movementId} title={t('addPermission')} record={movement}>
      {seen => <PermissionEditor seen={seen} />}
    </LoadedForm>
  );
}
