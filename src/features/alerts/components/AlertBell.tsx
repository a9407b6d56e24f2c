import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RoundButton } from '../../../shared/components';
import { useCan } from '../../../shared/hooks';
import { useActiveAlertCount } from '../api/useActiveAlertCount';

export function AlertBell(): ReactElement | null {
  const { t } = useTranslation('alerts');
  const navigation = useNavigation();
  const count = useActiveAlertCount();
  if (!useCan('handleAlerts')) return null;
  return (
    <RoundButton
      large
      icon={count > 0 ? 'bell-ring-outline' : 'bell-outline'}
      label={count > 0 ? t('bell', { count }) : t('title')}
      badge={count}
      onPress={() => navigation.navigate('Alerts')}
    />
  );
}
