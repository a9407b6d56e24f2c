import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Barrier } from '../../../../domain/barrier';
import { EmptyState, LoadingState, Screen } from '../../../shared/components';
import { useSettings } from '../../../shared/hooks';
import { useBarrier, useSite } from '../../../store/site';

interface Props {
  barrierId: string;
  title: string;
  children: (barrier: Barrier) => ReactElement;
}

/** Stands in for a barrier's screen until the barrier and the site's zone are known. */
export function WithBarrier({
  barrierId,
  title,
  children,
}: Props): ReactElement {
  const { t } = useTranslation('modes');
  const barrier = useBarrier(barrierId);
  const loaded = useSite(site => site.loaded);
  const settings = useSettings();
  if (barrier && settings) return children(barrier);
  return (
    <Screen title={title}>
      {loaded && !barrier ? (
        <EmptyState icon="map-marker-question-outline" title={t('gone')} />
      ) : (
        <LoadingState />
      )}
    </Screen>
  );
}
