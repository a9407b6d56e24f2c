import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Movement } from '../../../../domain/movement';
import type { Permission } from '../../../../domain/permission';
import { LoadedForm } from '../../../shared/forms';
import type { ScreenProps } from '../../../shared/types/navigation';
import { PermissionEditor } from '../components/PermissionEditor';

export function PermissionFormScreen({
  route,
}: ScreenProps<'PermissionForm'>): ReactElement {
  const { t } = useTranslation('permissions');
  const { id, movementId } = route.params ?? {};
  return id ? (
    <LoadedForm<Permission>
      key={id}
      title={t('editPermission')}
      path={`/permissions/${id}`}
    >
      {saved => <PermissionEditor saved={saved} />}
    </LoadedForm>
  ) : (
    <LoadedForm<Movement>
      key={movementId}
      title={t('addPermission')}
      path={movementId && `/movements/${movementId}`}
    >
      {seen => <PermissionEditor seen={seen} />}
    </LoadedForm>
  );
}
