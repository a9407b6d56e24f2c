import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '../../../shared/components';
import { useCan } from '../../../shared/hooks';
import { useIsLive } from '../../../store/site';
import { useOnSiteCount } from '../api/onSite';

/** The count on the map. With the link down it would be stale, so it goes. */
export function OnSiteChip(): ReactElement | null {
  const { t } = useTranslation('rollCall');
  const navigation = useNavigation();
  const live = useIsLive();
  const { data } = useOnSiteCount(useCan('accountForPeople'));
  if (!live || !data || data.count === null) return null;
  return (
    <Chip
      icon={data.offlineHubs.length > 0 ? 'alert-outline' : 'account-multiple'}
      label={t('onSite.count', { count: data.count })}
      onPress={() => navigation.navigate('OnSite')}
    />
  );
}
