import { useTranslation } from 'react-i18next';
import { addDays } from '../../../../domain/siteTime';
import { useSiteTime } from '../../../shared/hooks';
import { useToday } from './useToday';

export interface Ends {
  from?: string;
  to?: string;
}

/** Those that reach to now have no end, so that they stay live past midnight. */
export function presetsOn(today: string): ({ key: string } & Ends)[] {
  const yesterday = addDays(today, -1);
  return [
    { key: 'all' },
    { key: 'today', from: today },
    { key: 'yesterday', from: yesterday, to: yesterday },
    { key: 'week', from: addDays(today, -6) },
    { key: 'month', from: addDays(today, -29) },
  ];
}

export function useRangeLabel({ from, to }: Ends): string {
  const { t } = useTranslation('history');
  const time = useSiteTime();
  const preset = presetsOn(useToday()).find(
    each => each.from === from && each.to === to,
  );
  const shown = (end?: string): string | undefined =>
    end && (end.includes('T') ? time.dateTime(end) : time.calendarDate(end));
  if (preset) return t(`range.${preset.key}`);
  if (from && to)
    return from === to ? (shown(from) ?? '') : `${shown(from)} – ${shown(to)}`;
  return from
    ? t('range.since', { date: shown(from) })
    : t('range.until', { date: shown(to) });
}
