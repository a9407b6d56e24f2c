import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import { usePreferences } from '../store/preferences';
import { de } from './locales/de';
import { en } from './locales/en';

type Namespaces = Record<string, object> & { common: object };
type Words = Record<string, string>;

/** Each feature words its own errors and problems, but any screen may have to show them. */
function gather(namespaces: Namespaces, key: 'errors' | 'problems'): Words {
  const parts = Object.values(namespaces).concat(namespaces.common);
  return Object.assign(
    {},
    ...parts.map(part => (part as Record<string, Words | undefined>)[key]),
  ) as Words;
}

function withAllErrors(namespaces: Namespaces): Namespaces {
  const errors = gather(namespaces, 'errors');
  return { ...namespaces, common: { ...namespaces.common, errors } };
}

const germanProblems = new Map(Object.entries(gather(de, 'problems')));

/** Schemas and the backend state a problem as an English sentence, which is also its key. */
export function problemInWords(sentence: string, language: string): string {
  return (language === 'de' && germanProblems.get(sentence)) || sentence;
}

void i18next.use(initReactI18next).init({
  resources: { en: withAllErrors(en), de: withAllErrors(de) },
  lng: usePreferences.getState().language,
  fallbackLng: 'en',
  defaultNS: 'common',
  fallbackNS: 'common',
  initAsync: false,
  // React shows text as text.
  interpolation: { escapeValue: false },
});

usePreferences.subscribe(({ language }) => {
  if (language !== i18next.language) void i18next.changeLanguage(language);
});
