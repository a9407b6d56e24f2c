import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { STATS_WORDS } from '../../../../domain/words/stats';
import { useProblemWords } from '../../../shared/api';
import { Loaded, Notice, Screen } from '../../../shared/components';
import { useLanguage, useSiteName } from '../../../shared/hooks';
import type { ScreenProps } from '../../../shared/types/navigation';
import { useStats } from '../api/stats';
import { ExportButtons } from '../components/ExportButtons';
import { RangeControls } from '../components/RangeControls';
import { StatsReport } from '../components/StatsReport';
import { useStatsRange } from '../hooks/useStatsRange';

export function StatisticsScreen(
  props: ScreenProps<'Statistics'>,
): ReactElement {
  const { t } = useTranslation('stats');
  const problemWords = useProblemWords();
  const choice = useStatsRange(props);
  const { range, problem } = choice;
  const query = useStats(range, 'day', !problem);

  return (
    <Screen
      title={STATS_WORDS[useLanguage()].title}
      subtitle={t('subtitle', { site: useSiteName() })}
      width="wide"
      footer={<ExportButtons range={range} disabled={problem !== undefined} />}
    >
      <RangeControls {...choice} />
      {problem ? (
        <Notice tone="warn">{problemWords(problem)}</Notice>
      ) : (
        <Loaded query={query}>
          {stats => <StatsReport stats={stats} range={range} />}
        </Loaded>
      )}
    </Screen>
  );
}
