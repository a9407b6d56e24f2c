import type { Settings } from '../../domain/settings';
import type { Language } from '../../domain/vocabulary';

export interface ReportContext {
  language: Language;
  settings: Settings;
  by: string;
  at: number;
}

/** The lines that say where a record is from, and who printed it. */
export const REPORT_WORDS = {
  en: {
    site: (site: string, zone: string): string =>
      `${site}. Times are site time (${zone}).`,
    made: (at: string, by: string): string => `Report made ${at} by ${by}.`,
  },
  de: {
    site: (site: string, zone: string): string =>
      `${site}. Alle Zeiten in Standortzeit (${zone}).`,
    made: (at: string, by: string): string =>
      `Bericht erstellt ${at} von ${by}.`,
  },
};
