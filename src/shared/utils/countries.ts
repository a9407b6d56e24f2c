import de from 'i18n-iso-countries/langs/de.json';
import en from 'i18n-iso-countries/langs/en.json';
import type { Option } from '../types/option';

const NAMES = { en, de };

/** The code is the detail, so that a search finds it too. */
export function countryOptions(language: keyof typeof NAMES): Option<string>[] {
  return Object.entries(NAMES[language].countries)
    .map(([code, names]) => ({
      value: code,
      label: [names].flat()[0] ?? code,
      detail: code,
    }))
    .sort((a, b) => a.label.localeCompare(b.label, language));
}
