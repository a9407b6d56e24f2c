import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Permission } from '../../../../domain/permission';
import {
  Badge,
  IconText,
  Row,
  StatusCard,
  TitleRow,
} from '../../../shared/components';
import { usePermissionWords } from '../hooks/usePermissionWords';
import { METHOD_ICONS, STATUS_TONES } from '../utils/looks';

interface Props {
  permission: Permission;
  onPress: () => void;
}

/** A block shows only on a permission that would otherwise admit. */
export function StatusBadge({
  permission: { status, blockedCredentialIds },
}: {
  permission: Permission;
}): ReactElement {
  const { t } = useTranslation('permissions');
  return status === 'active' && blockedCredentialIds.length > 0 ? (
    <Badge tone="danger" label={t('blocks:blocked')} />
  ) : (
    <Badge tone={STATUS_TONES[status]} label={t(`status.${status}`)} />
  );
}

export function PermissionCard({ permission, onPress }: Props): ReactElement {
  const { t } = useTranslation('permissions');
  const words = usePermissionWords();
  const { holderName, status, credentials, anyOfClass, vehicleClass } =
    permission;
  return (
    <StatusCard tone={STATUS_TONES[status]} onPress={onPress}>
      <TitleRow title={holderName}>
        <StatusBadge permission={permission} />
      </TitleRow>
      {permission.company ? (
        <IconText icon="domain">{permission.company}</IconText>
      ) : null}
      <Row wrap gap="xs" style={styles.credentials}>
        {anyOfClass && vehicleClass ? (
          <IconText icon="car-multiple">
            {t('everyOfClass', { name: words.vehicleClass(vehicleClass) })}
          </IconText>
        ) : null}
        {credentials.map(credential => (
          <IconText
            key={credential.id}
            icon={METHOD_ICONS[credential.method]}
            tone={credential.revoked ? 'danger' : 'soft'}
          >
            {credential.revoked
              ? t('revokedCredential', { name: words.credential(credential) })
              : words.credential(credential)}
          </IconText>
        ))}
      </Row>
      <IconText icon="calendar-blank-outline" tone="faint">
        {words.validity(permission)}
      </IconText>
    </StatusCard>
  );
}

const styles = StyleSheet.create({ credentials: { columnGap: 12 } });
