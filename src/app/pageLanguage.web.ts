import { useEffect } from 'react';
import { useLanguage } from '../shared/hooks';

export function usePageLanguage(): void {
  const language = useLanguage();
  useEffect(() => {
    document.documentElement.lang = language;
  }, [language]);
}
