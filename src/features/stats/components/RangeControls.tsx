import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { STATS_WORDS } from '../../../../domain/words/stats';
import {
  Chip,
  ChipRow,
  ChoiceDialog,
  Column,
  FilterChip,
  Row,
} from '../../../shared/components';
import { DateInput } from '../../../shared/forms';
import { useBarrierOptions, useLanguage } from '../../../shared/hooks';
import { PERIODS, type Period, type RangeChoice } from '../hooks/useStatsRange';

export function RangeControls({
  period,
  range,
  choosePeriod,
  chooseDates,
  chooseBarrier,
}: RangeChoice): ReactElement {
  const { t } = useTranslation('stats');
  const { allBarriers } = STATS_WORDS[useLanguage()];
  const [choosing, setChoosing] = useState(false);
  const nameOf = (each: Period): string =>
    each === 'custom' ? t('custom') : t('lastDays', { count: each });

  return (
    <Column>
      <ChipRow>
        <Chip
          selected
          label={nameOf(period)}
          accessibilityLabel={`${t('period')}: ${nameOf(period)}`}
          trailingIcon="menu-down"
          onPress={() => setChoosing(true)}
        />
        <FilterChip
          label={t('barrier')}
          allLabel={allBarriers}
          options={useBarrierOptions()}
          value={range.barrierId}
          onChange={chooseBarrier}
        />
      </ChipRow>
      {period === 'custom' && (
        <Row wrap>
          {(['from', 'to'] as const).map(end => (
            <View key={end} style={styles.date}>
              <DateInput
                label={t(end)}
                value={range[end]}
                onChange={date => chooseDates({ [end]: date })}
              />
            </View>
          ))}
        </Row>
      )}
      <ChoiceDialog<Period>
        visible={choosing}
        title={t('period')}
        options={[...PERIODS, 'custom' as const].map(value => ({
          value,
          label: nameOf(value),
        }))}
        selected={[period]}
        onPick={choosePeriod}
        onClose={() => setChoosing(false)}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  date: { flexGrow: 1, flexBasis: 150, maxWidth: 240 },
});
