import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage, useSiteTime } from '../../../shared/hooks';
import type { Words } from '../utils/words';

export function useWords(): Words {
  const { t } = useTranslation('modes');
  const time = useSiteTime();
  const language = useLanguage();
  return useMemo(() => ({ t, time, language }), [t, time, language]);
}
