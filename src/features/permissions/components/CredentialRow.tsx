import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Credential, Permission } from '../../../../domain/permission';
import { MINUTE } from '../../../../domain/time';
import { ConfirmedButton, IconRow, Row } from '../../../shared/components';
import { useCan, useNow } from '../../../shared/hooks';
import { useSetCredentialRevoked } from '../api/permissions';
import { usePermissionWords } from '../hooks/usePermissionWords';
import { METHOD_ICONS } from '../utils/looks';
import { codeToShare } from '../utils/sharing';
import { BlockButton } from './BlockAction';
import { QrDialog } from './QrDialog';

interface Props {
  permission: Permission;
  credential: Credential;
}

export function CredentialRow({ permission, credential }: Props): ReactElement {
  const { t } = useTranslation('permissions');
  const setRevoked = useSetCredentialRevoked(permission.id);
  const administers = useCan('managePermissions');
  const name = usePermissionWords().credential(credential);
  const [showingQr, setShowingQr] = useState(false);
  const { method, revoked } = credential;
  const qrValue = codeToShare(permission, credential, useNow(MINUTE));
  const blocked = permission.blockedCredentialIds.includes(credential.id);
  const denied = revoked || blocked;
  const kind = t(`method.${method}`);
  const verb = revoked ? 'restore' : 'revoke';

  function detail(): string | null {
    if (revoked) return t('status.revoked');
    if (blocked) return t('blocks:blocked');
    if (qrValue) return t('qr.show');
    return name === kind ? null : kind;
  }

  return (
    <>
      <IconRow
        icon={METHOD_ICONS[method]}
        tone={denied ? 'danger' : 'glow'}
        title={name}
        detail={detail()}
        detailTone={denied ? 'danger' : qrValue ? 'glow' : 'soft'}
        onPress={qrValue ? () => setShowingQr(true) : undefined}
        right={
          <Row wrap>
            {!denied && (
              <BlockButton
                compact
                subject={{
                  name:
                    name === kind
                      ? t('blocks:ofHolder', {
                          kind,
                          name: permission.holderName,
                        })
                      : name,
                  source: {
                    permissionId: permission.id,
                    credentialId: credential.id,
                  },
                }}
              />
            )}
            {administers && !permission.revoked && (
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
            )}
          </Row>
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
