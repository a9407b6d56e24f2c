import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Permission } from '../../../../domain/permission';
import { hasCode } from '../../../shared/api';
import {
  Button,
  ConfirmedButton,
  DockingSheet,
  IconRow,
  Loaded,
  Row,
  SectionLabel,
} from '../../../shared/components';
import { useCan, useSiteTime } from '../../../shared/hooks';
import { ReachNotice } from '../../outage';
import { usePermission, useSetRevoked } from '../api/permissions';
import { useAccessWords } from '../hooks/useAccessWords';
import { usePermissionWords } from '../hooks/usePermissionWords';
import { CredentialRow } from './CredentialRow';
import { StatusBadge } from './PermissionCard';

interface Props {
  id: string;
  onClose: () => void;
}

export function PermissionSheet({ id, onClose }: Props): ReactElement {
  const { t } = useTranslation('permissions');
  const query = usePermission(id);
  return query.data && !hasCode(query.error, 'not_found') ? (
    <LoadedSheet permission={query.data} onClose={onClose} />
  ) : (
    <DockingSheet visible title={t('holder')} onClose={onClose}>
      <Loaded query={query}>{() => null}</Loaded>
    </DockingSheet>
  );
}

function LoadedSheet({
  permission,
  onClose,
}: {
  permission: Permission;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation('permissions');
  const navigation = useNavigation();
  const words = usePermissionWords();
  const access = useAccessWords();
  const { moment } = useSiteTime();
  const administers = useCan('managePermissions');
  const { id, holderName, holderKind, company, externalId, vehicleClass } =
    permission;
  const { host, arrivedAt, entries, maxEntries } = permission;

  return (
    <DockingSheet
      visible
      title={holderName}
      subtitle={[t(`kind.${holderKind}`), company, externalId]
        .filter(Boolean)
        .join(' · ')}
      badge={<StatusBadge permission={permission} />}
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
      <ReachNotice subject="permission" id={id} />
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
        icon="calendar-blank-outline"
        title={t('validity')}
        detail={words.validity(permission)}
      />
      {host ? (
        <IconRow
          icon="account-arrow-right-outline"
          title={t('visitors:visits', { host })}
          detail={
            arrivedAt && t('visitors:arrived', { time: moment(arrivedAt) })
          }
        />
      ) : null}
      {maxEntries !== null && (
        <IconRow
          icon="counter"
          title={t('visitors:entries')}
          detail={t('visitors:entriesUsed', {
            used: entries,
            most: maxEntries,
          })}
        />
      )}
      {access.profilesOf(permission).map(profile => (
        <IconRow
          key={profile.id}
          icon="account-group-outline"
          title={profile.name}
          detail={[
            access.targets(profile.targets),
            access.windows(profile.weeklyWindows),
            !profile.onHolidays && t('profiles:notOnHolidays'),
          ]
            .filter(Boolean)
            .join('\n')}
        />
      ))}
      {permission.targets.length > 0 && (
        <>
          <IconRow
            icon="boom-gate-outline"
            title={t('targets')}
            detail={access.targets(permission.targets)}
          />
          <IconRow
            icon="clock-outline"
            title={t('weeklyWindows')}
            detail={access.windows(permission.weeklyWindows)}
          />
        </>
      )}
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
