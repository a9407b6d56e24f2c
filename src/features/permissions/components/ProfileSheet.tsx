import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Profile } from '../../../../domain/profile';
import { Button, DockingSheet, IconRow } from '../../../shared/components';
import { useCan } from '../../../shared/hooks';
import { usePermissionCount } from '../api/permissions';
import { useAccessWords } from '../hooks/useAccessWords';

interface Props {
  profile: Profile;
  onShowHolders: () => void;
  onClose: () => void;
}

export function ProfileSheet({
  profile: { id, name, targets, weeklyWindows, onHolidays },
  onShowHolders,
  onClose,
}: Props): ReactElement {
  const { t } = useTranslation('profiles');
  const navigation = useNavigation();
  const access = useAccessWords();
  const count = usePermissionCount({ profileId: id });
  return (
    <DockingSheet
      visible
      title={name}
      subtitle={t('profile')}
      onClose={onClose}
      footer={
        useCan('managePermissions') && (
          <Button
            kind="bright"
            icon="pencil-outline"
            label={t('edit')}
            onPress={() => navigation.navigate('ProfileForm', { id })}
          />
        )
      }
    >
      <IconRow
        icon="boom-gate-outline"
        title={t('permissions:targets')}
        detail={access.targets(targets)}
      />
      <IconRow
        icon="clock-outline"
        title={t('permissions:weeklyWindows')}
        detail={access.windows(weeklyWindows)}
      />
      <IconRow
        icon="calendar-star"
        title={t('holidays')}
        detail={t(onHolidays ? 'admits' : 'denies')}
        onPress={() => navigation.navigate('Holidays')}
      />
      <IconRow
        icon="account-group-outline"
        title={t('showHolders')}
        detail={count === undefined ? null : t('permissions:count', { count })}
        onPress={onShowHolders}
      />
    </DockingSheet>
  );
}
