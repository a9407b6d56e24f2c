import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, LoadingState } from '../../../shared/components';
import { useCan } from '../../../shared/hooks';
import { useSite } from '../../../store/site';

export function NothingToShow({
  onClearFilters,
}: {
  onClearFilters: () => void;
}): ReactElement {
  const { t } = useTranslation('map');
  const navigation = useNavigation();
  const administers = useCan('administer');
  const loaded = useSite(site => site.loaded);
  const down = useSite(site => site.link === 'down');
  const filteredOut = useSite(site => site.barrierIds.length > 0);

  if (!loaded) {
    return down ? (
      <EmptyState
        icon="lan-disconnect"
        tone="warn"
        title={t('unreached.title')}
        message={t('unreached.message')}
      />
    ) : (
      <LoadingState />
    );
  }
  if (filteredOut) {
    return (
      <EmptyState
        icon="magnify"
        title={t('noMatch.title')}
        action={{ label: t('noMatch.clear'), onPress: onClearFilters }}
      />
    );
  }
  const setUp = (): void => navigation.navigate('Controllers');
  return (
    <EmptyState
      icon="boom-gate"
      title={t('devices:noBarriers')}
      message={t(administers ? 'empty.admin' : 'empty.other')}
      action={
        administers ? { label: t('empty.setUp'), onPress: setUp } : undefined
      }
    />
  );
}
