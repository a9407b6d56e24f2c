import { addDays, siteDateOf } from '../../../../domain/siteTime';
import {
  problemWithRange,
  statsRange,
  type StatsRange,
} from '../../../../domain/stats';
import { MINUTE } from '../../../../domain/time';
import { useNow, useSiteTime } from '../../../shared/hooks';
import type { ScreenProps } from '../../../shared/types/navigation';

/** Days that end today. */
export const PERIODS = [7, 1, 30, 90, 366] as const;
export type Period = (typeof PERIODS)[number] | 'custom';

type Dates = Pick<StatsRange, 'from' | 'to'>;

export interface RangeChoice {
  period: Period;
  range: StatsRange;
  /** A validation sentence. */
  problem: string | undefined;
  choosePeriod: (period: Period) => void;
  chooseDates: (dates: Partial<Dates>) => void;
  chooseBarrier: (id: string | undefined) => void;
}

/** Kept in the route, so that a reload or a link brings it back. */
export function useStatsRange({
  route,
  navigation,
}: ScreenProps<'Statistics'>): RangeChoice {
  const today = siteDateOf(useNow(MINUTE), useSiteTime().zone);
  const { days, from, to, barrierId } = route.params ?? {};
  const custom = from !== undefined || to !== undefined;
  const length = PERIODS.find(each => `${each}` === days) ?? PERIODS[0];
  const range = custom
    ? { from: from ?? '', to: to ?? '', barrierId }
    : { from: addDays(today, 1 - length), to: today, barrierId };

  return {
    period: custom ? 'custom' : length,
    range,
    problem: statsRange.safeParse(range).success
      ? problemWithRange(range)?.message
      : 'Choose both days',
    choosePeriod: period =>
      navigation.replaceParams(
        period === 'custom' ? range : { days: `${period}`, barrierId },
      ),
    chooseDates: dates => navigation.setParams(dates),
    chooseBarrier: id => navigation.setParams({ barrierId: id }),
  };
}
