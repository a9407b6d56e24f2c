import { useTranslation } from 'react-i18next';
import { useControllers } from '../../../shared/hooks';
import { useSite } from '../../../store/site';

/** For the moment of an edit: names the hubs that go on deciding without it. Null if there is none. */
export function useUnreachedWords(): () => string | null {
  const { t } = useTranslation('outage');
  const controllers = useControllers();
  return () => {
    const barriers = [...useSite.getState().barriers.values()];
    const inUse = new Set(barriers.map(each => each.controllerId));
    const away = controllers.filter(({ id }) =>
      barriers.some(
        ({ controllerId, link, offline }) =>
          controllerId === id &&
          link !== 'connected' &&
          offline.does === 'permissions',
      ),
    );
    if (away.length === 0) return null;
    return t('reach.summary', {
      reached: inUse.size - away.length,
      count: inUse.size,
      names: away.map(({ name }) => name).join(', '),
    });
  };
}
