import { denialPercent, type Outcomes } from '../stats';
import type { Language } from '../vocabulary';

const en = {
  title: 'Statistics',
  allBarriers: 'All barriers',
  totals: 'Totals',
  granted: 'Granted',
  denied: 'Denied',
  denialRate: 'Denial rate',
  faults: 'Faults',
  byMethod: 'Use by method',
  method: 'Method',
  movements: 'Movements',
  byDay: 'Day by day',
  date: 'Date',
};

export const STATS_WORDS: Record<Language, typeof en> = {
  en,
  de: {
    title: 'Statistik',
    allBarriers: 'Alle Anlagen',
    totals: 'Summen',
    granted: 'Gewährt',
    denied: 'Abgewiesen',
    denialRate: 'Abweisungsquote',
    faults: 'Störungen',
    byMethod: 'Nutzung nach Methode',
    method: 'Methode',
    movements: 'Bewegungen',
    byDay: 'Tag für Tag',
    date: 'Datum',
  },
};

export function denialRateText(outcomes: Outcomes, language: Language): string {
  const percent = denialPercent(outcomes)?.toFixed(1);
  if (percent === undefined) return '–';
  return language === 'de' ? `${percent.replace('.', ',')} %` : `${percent}%`;
}
