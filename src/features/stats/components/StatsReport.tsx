import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { dayOfDate, weekdayOfDay } from '../../../../domain/siteTime';
import {
  dateOf,
  denialPercent,
  type Stats,
  type StatsBucket,
  type StatsRange,
} from '../../../../domain/stats';
import { denialRateText, STATS_WORDS } from '../../../../domain/words/stats';
import {
  Column,
  Fact,
  Notice,
  Row,
  SectionLabel,
  StatusCard,
  Table,
} from '../../../shared/components';
import { palette, space } from '../../../shared/constants/theme';
import { useIsWide, useLanguage, useSiteTime } from '../../../shared/hooks';
import type { Bar } from '../utils/bars';
import { BarChart } from './BarChart';
import { MethodBars } from './MethodBars';
import { OpeningsChart } from './OpeningsChart';

export function StatsReport({
  stats,
  range,
}: {
  stats: Stats;
  range: StatsRange;
}): ReactElement {
  const { t } = useTranslation('stats');
  const language = useLanguage();
  const words = STATS_WORDS[language];
  const time = useSiteTime();
  const daily = (valueOf: (day: StatsBucket) => number | null): Bar[] =>
    stats.buckets.map(day => ({
      label: time.calendarDate(dateOf(day)),
      shortLabel: time.weekday(weekdayOfDay(dayOfDate(dateOf(day))), 'short'),
      value: valueOf(day) ?? 0,
    }));
  const wide = useIsWide();
  const totals = [
    [words.granted, stats.granted],
    [words.denied, stats.denied],
    [words.denialRate, denialRateText(stats, language)],
    [words.faults, stats.faults],
  ] as const;
  const moved = stats.granted + stats.denied > 0;

  return (
    <>
      <StatusCard accessibilityLabel={words.totals}>
        <Row wrap>
          {totals.map(([label, value]) => (
            <View key={label} style={[styles.total, wide && styles.quarter]}>
              <Fact label={label} value={value} />
            </View>
          ))}
        </Row>
      </StatusCard>
      {!moved && <Notice>{t('empty')}</Notice>}
      <Row wrap gap="md" style={styles.panels}>
        {moved && (
          <>
            <Panel title={t('openings')}>
              <OpeningsChart range={range} days={daily(day => day.granted)} />
            </Panel>
            <Panel title={words.denialRate}>
              <BarChart
                label={words.denialRate}
                bars={daily(denialPercent)}
                color={palette.danger}
                unit="%"
              />
            </Panel>
            <Panel title={words.byMethod}>
              <MethodBars stats={stats} />
            </Panel>
          </>
        )}
        {stats.faults > 0 && (
          <Panel title={words.faults}>
            <BarChart
              label={words.faults}
              bars={daily(day => day.faults)}
              color={palette.warn}
            />
          </Panel>
        )}
      </Row>
      <Column gap="xs">
        <SectionLabel>{words.byDay}</SectionLabel>
        <Table
          scroll={false}
          label={words.byDay}
          items={stats.buckets}
          keyOf={day => day.start}
          columns={[
            {
              key: 'date',
              title: words.date,
              flex: 1.2,
              render: day => time.calendarDate(dateOf(day)),
            },
            {
              key: 'granted',
              title: words.granted,
              right: true,
              render: day => day.granted,
            },
            {
              key: 'denied',
              title: words.denied,
              right: true,
              flex: 1.1,
              render: day => day.denied,
            },
            {
              key: 'rate',
              title: t('rate'),
              right: true,
              render: day => denialRateText(day, language),
            },
          ]}
        />
      </Column>
    </>
  );
}

function Panel({
  title,
  children,
}: {
  title: string;
  children: ReactNode;
}): ReactElement {
  return (
    <StatusCard
      accessibilityLabel={title}
      style={[styles.panel, useIsWide() && styles.half]}
    >
      <SectionLabel>{title}</SectionLabel>
      {children}
    </StatusCard>
  );
}

const styles = StyleSheet.create({
  total: { flexGrow: 1, minWidth: '48%' },
  quarter: { minWidth: '23%' },
  panels: { alignItems: 'stretch' },
  panel: { flexGrow: 1, flexBasis: '100%', flexShrink: 1, gap: space.sm },
  half: { flexBasis: '40%' },
});
