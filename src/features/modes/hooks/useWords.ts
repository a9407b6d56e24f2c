import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useSiteTime } from '../../../shared/hooks';
import type { Words } from '../utils/words';

export function useWords(): Words {
  const { t } = useTranslation('modes');
  const time = useSiteTime();
  return useMemo(() => ({ t, time }), [t, time]);
}
