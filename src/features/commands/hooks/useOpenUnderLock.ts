import { useTranslation } from 'react-i18next';
import { isOpenUnderLock } from '../../../../domain/security';
import { useSite } from '../../../store/site';

/** "2 still open under a lock", or null if none of these barriers is. */
export function useOpenUnderLock(barrierIds: readonly string[]): string | null {
  const { t } = useTranslation('commands');
  const some = useSite(
    ({ barriers }) =>
      barrierIds.filter(id => {
        const barrier = barriers.get(id);
        return barrier && isOpenUnderLock(barrier);
      }).length,
  );
  return some > 0 ? t('openUnderLock', { some }) : null;
}
