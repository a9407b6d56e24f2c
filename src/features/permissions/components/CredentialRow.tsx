import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Credential, Permission } from '../../../../domain/permission';
import { ConfirmedButton, IconRow } from '../../../shared/components';
import { useCan } from '../../../shared/hooks';
import { useSetCredentialRevoked } from '../api/permissions';
import { usePermissionWords } from '../hooks/usePermissionWords';
import { METHOD_ICONS } from '../utils/looks';
import { QrDialog } from './QrDialog';

interface Props {
  permission: Permission;
  credential: Credential;
}

export function CredentialRow({ permission, credential }: Props): ReactElement {
  const { t } = useTranslation('permissions');
  const setRevoked = useSetCredentialRevoked(permission.id);
  const administers = useCan('administer');
  const name = usePermissionWords().credential(credential);
  const [showingQr, setShowingQr] = useState(false);
  const { method, revoked } = credential;
  const qrValue = method === 'qr' && !revoked ? credential.value : null;
  const kind = t(`method.${method}`);
  const verb = revoked ? 'restore' : 'revoke';

  function detail(): string | null {
    if (revoked) return t('status.revoked');
    if (qrValue) return t('qr.show');
    return name === kind ? null : kind;
  }

  return (
    <>
      <IconRow
        icon={METHOD_ICONS[method]}
        tone={revoked ? 'danger' : 'glow'}
        title={name}
        detail={detail()}
        detailTone={revoked ? 'danger' : qrValue ? 'glow' : 'soft'}
        onPress={qrValue ? () => setShowingQr(true) : undefined}
        right={
          administers && !permission.revoked ? (
            <ConfirmedButton
              compact
              kind={revoked ? 'outline' : 'dangerOutline'}
              label={t(`${verb}.label`)}
              accessibilityLabel={t(`${verb}.credential`, { name })}
              question={t(`${verb}.credentialQuestion`, { name })}
              message={t(`${verb}.credentialMessage`)}
              confirmLabel={t(`${verb}.label`)}
              write={() => setRevoked(credential.id, !revoked)}
            />
          ) : undefined
        }
      />
      {showingQr && qrValue ? (
        <QrDialog
          permission={permission}
          value={qrValue}
          onClose={() => setShowingQr(false)}
        />
      ) : null}
    </>
  );
}
