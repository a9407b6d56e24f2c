import { useTranslation } from 'react-i18next';
import { useControllers } from '../../../shared/hooks';
import { useSite } from '../../../store/site';

/** For the moment of an edit: names the hubs that go on deciding without it. It counts none as reached, since none has confirmed it yet. Null if there is none. */
export function useUnreachedWords(): () => string | null {
  const { t } = useTranslation('outage');
  const controllers = useControllers();
  return () => {
    const barriers = [...useSite.getState().barriers.values()];
    const away = controllers.filter(({ id }) =>
      barriers.some(
        ({ controllerId, link, offline }) =>
          controllerId === id &&
          link !== 'connected' &&
          offline.does === 'permissions',
      ),
    );
    if (away.length === 0) return null;
    return t('reach.away', {
      names: away.map(({ name }) => name).join(', '),
    });
  };
}
