import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Permission } from '../../../../domain/permission';
import { hasCode } from '../../../shared/api';
import {
  Badge,
  Button,
  ConfirmedButton,
  DockingSheet,
  IconRow,
  Row,
  SectionLabel,
} from '../../../shared/components';
import { patternInWords, patternsOf } from '../../../shared/forms';
import { useCan, useSiteTime } from '../../../shared/hooks';
import { usePermission, useSetRevoked } from '../api/permissions';
import { usePermissionWords } from '../hooks/usePermissionWords';
import { useTargetOptions } from '../hooks/useTargetOptions';
import { STATUS_TONES } from '../utils/looks';
import { CredentialRow } from './CredentialRow';

interface Props {
  /** As the list had it. The sheet follows later changes by itself. */
  listed: Permission;
  onClose: () => void;
}

export function PermissionSheet({ listed, onClose }: Props): ReactElement {
  const { t } = useTranslation('permissions');
  const navigation = useNavigation();
  const words = usePermissionWords();
  const { weekday } = useSiteTime();
  const targetOptions = useTargetOptions();
  const administers = useCan('administer');
  const { data: permission = listed, error } = usePermission(listed.id);
  const { id, holderName, holderKind, status, vehicleClass } = permission;

  const targets = targetOptions
    .filter(({ value }) => permission.targets.includes(value))
    .map(({ label }) => label);
  const windows = patternsOf(permission.weeklyWindows).map(pattern =>
    patternInWords(pattern, weekday),
  );

  return (
    <DockingSheet
      modal
      visible={!hasCode(error, 'not_found')}
      title={holderName}
      subtitle={t(`kind.${holderKind}`)}
      badge={
        <Badge tone={STATUS_TONES[status]} label={t(`status.${status}`)} />
      }
      onClose={onClose}
      footer={
        administers && (
          <Row wrap>
            <RevokeButton permission={permission} />
            <Button
              grow
              kind="bright"
              icon="pencil-outline"
              label={t('edit')}
              onPress={() => navigation.navigate('PermissionForm', { id })}
            />
          </Row>
        )
      }
    >
      {permission.credentials.length > 0 && (
        <SectionLabel>{t('credentials')}</SectionLabel>
      )}
      {permission.credentials.map(credential => (
        <CredentialRow
          key={credential.id}
          permission={permission}
          credential={credential}
        />
      ))}
      <SectionLabel>{t('access')}</SectionLabel>
      <IconRow
        icon="boom-gate-outline"
        title={t('targets')}
        detail={targets.join(', ') || t('none')}
      />
      <IconRow
        icon="calendar-blank-outline"
        title={t('validity')}
        detail={words.validity(permission)}
      />
      <IconRow
        icon="clock-outline"
        title={t('weeklyWindows')}
        detail={windows.join('\n') || t('anyTime')}
      />
      {vehicleClass ? (
        <IconRow
          icon="car-multiple"
          title={t('vehicleClass')}
          detail={
            permission.anyOfClass
              ? t('everyOfClass', { name: words.vehicleClass(vehicleClass) })
              : words.vehicleClass(vehicleClass)
          }
        />
      ) : null}
      <IconRow
        icon="history"
        title={t('movements')}
        onPress={() => navigation.navigate('History', { permissionId: id })}
      />
    </DockingSheet>
  );
}

function RevokeButton({
  permission: { id, holderName, revoked },
}: {
  permission: Permission;
}): ReactElement {
  const { t } = useTranslation('permissions');
  const setRevoked = useSetRevoked(id);
  const verb = revoked ? 'restore' : 'revoke';
  return (
    <ConfirmedButton
      grow
      kind={revoked ? 'outline' : 'dangerOutline'}
      icon={revoked ? 'restore' : 'cancel'}
      label={t(`${verb}.label`)}
      accessibilityLabel={t(`${verb}.permission`)}
      question={t(`${verb}.question`, { name: holderName })}
      message={t(`${verb}.message`)}
      confirmLabel={t(`${verb}.label`)}
      write={() => setRevoked(!revoked)}
    />
  );
}
