import { useState } from 'react';
import { addDays, siteDateOf } from '../../../../domain/siteTime';
import {
  problemWithRange,
  statsRange,
  type StatsRange,
} from '../../../../domain/stats';
import { MINUTE } from '../../../../domain/time';
import { useNow } from '../../../shared/hooks';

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

export function useStatsRange(zone: string): RangeChoice {
  const today = siteDateOf(useNow(MINUTE), zone);
  const [choice, setChoice] = useState<Exclude<Period, 'custom'> | Dates>(
    PERIODS[0],
  );
  const [barrierId, chooseBarrier] = useState<string>();
  const dates =
    typeof choice === 'number'
      ? { from: addDays(today, 1 - choice), to: today }
      : choice;
  const range = { ...dates, barrierId };

  return {
    period: typeof choice === 'number' ? choice : 'custom',
    range,
    problem: statsRange.safeParse(range).success
      ? problemWithRange(range)?.message
      : 'Choose both days',
    choosePeriod: period => setChoice(period === 'custom' ? dates : period),
    chooseDates: changed => setChoice({ ...dates, ...changed }),
    chooseBarrier,
  };
}
