import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Barrier } from '../../../../domain/barrier';
import { EmptyState, LoadingState, Screen } from '../../../shared/components';
import { useBarrier, useSite } from '../../../store/site';

interface Props {
  barrierId: string;
  title: string;
  children: (barrier: Barrier) => ReactElement;
}

/** Stands in for a barrier's screen until the barrier is known. */
export function WithBarrier({
  barrierId,
  title,
  children,
}: Props): ReactElement {
  const { t } = useTranslation('modes');
  const barrier = useBarrier(barrierId);
  const loaded = useSite(site => site.loaded);
  if (barrier) return children(barrier);
  return (
    <Screen title={title}>
      {loaded ? (
        <EmptyState icon="map-marker-question-outline" title={t('gone')} />
      ) : (
        <LoadingState />
      )}
    </Screen>
  );
}
