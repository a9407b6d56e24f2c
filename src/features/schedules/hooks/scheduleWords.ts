import { useTranslation } from 'react-i18next';
import { useShallow } from 'zustand/react/shallow';
import { withHolidays } from '../../../../domain/holiday';
import { scheduleTimeline } from '../../../../domain/policy/scheduleTimeline';
import type { Schedule } from '../../../../domain/schedule';
import { MINUTE } from '../../../../domain/time';
import { useGroups, useNow, useSiteTime } from '../../../shared/hooks';
import { useSite } from '../../../store/site';
import { useHolidayList } from '../api/holidays';

export function useUsedBy(scheduleId: string): string {
  const { t } = useTranslation('schedules');
  const namesOf = (
    all: { name: string; scheduleId: string | null }[],
  ): string[] =>
    all.filter(each => each.scheduleId === scheduleId).map(each => each.name);
  const barriers = useSite(
    useShallow(site => namesOf([...site.barriers.values()])),
  );
  const names = [...namesOf(useGroups()), ...barriers];
  return names.length > 0
    ? t('usedBy', { names: names.join(', ') })
    : t('unused');
}

export function useCurrentMode(schedule: Schedule): string {
  const { t } = useTranslation('schedules');
  const time = useSiteTime();
  const holidays = new Set(
    useHolidayList().data?.items.map(({ date }) => date),
  );
  const { value, until } = scheduleTimeline([withHolidays(schedule, holidays)])(
    useNow(MINUTE),
  );
  const mode = t(`mode.${value}`);
  return until === null
    ? t('now', { mode })
    : t('nowUntil', { mode, time: time.moment(until) });
}
