import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  statsGrain,
  type StatsGrain,
  type StatsRange,
} from '../../../../domain/stats';
import { Loaded, Segments } from '../../../shared/components';
import { palette } from '../../../shared/constants/theme';
import { useStats } from '../api/stats';
import { openingsByHour, type Bar } from '../utils/bars';
import { BarChart } from './BarChart';

export function OpeningsChart({
  range,
  days,
}: {
  range: StatsRange;
  days: readonly Bar[];
}): ReactElement {
  const { t } = useTranslation('stats');
  const [by, setBy] = useState<StatsGrain>('day');
  const hours = useStats(range, 'hour', by === 'hour');
  const chartOf = (bars: readonly Bar[]): ReactElement => (
    <BarChart label={t('openings')} bars={bars} color={palette.ok} />
  );
  return (
    <>
      {by === 'day' ? (
        chartOf(days)
      ) : (
        <Loaded query={hours}>{stats => chartOf(openingsByHour(stats))}</Loaded>
      )}
      <Segments
        label={t('openings')}
        options={statsGrain.options.map(value => ({
          value,
          label: t(`by.${value}`),
        }))}
        value={by}
        onChange={setBy}
      />
    </>
  );
}
