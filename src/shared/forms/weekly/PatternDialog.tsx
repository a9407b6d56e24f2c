import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { clockTime } from '../../../../domain/fields';
import { Chip } from '../../components/Chip';
import { Confirmation } from '../../components/Confirmation';
import { FieldFrame } from '../../components/FieldFrame';
import { Row } from '../../components/Layout';
import { Segments } from '../../components/Segments';
import { IconText } from '../../components/Text';
import { useSiteTime } from '../../hooks/time';
import { TimeInput } from '../TimeFields';
import { WEEK } from './windows';
import type { Pattern, WindowMode } from './windows';

interface Props {
  initial: Pattern;
  modes?: readonly WindowMode[];
  onDone: (pattern: Pattern) => void;
  onCancel: () => void;
}

export function PatternDialog({
  initial,
  modes,
  onDone,
  onCancel,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { weekday } = useSiteTime();
  const [pattern, setPattern] = useState(initial);
  const { days, start, end, mode } = pattern;
  const change = (part: Partial<Pattern>): void =>
    setPattern({ ...pattern, ...part });
  const timeError = (time: string): string | undefined =>
    clockTime.safeParse(time).success ? undefined : t('invalid.missing');
  const valid = days.length > 0 && !timeError(start) && !timeError(end);

  return (
    <Confirmation
      visible
      title={t('weekly.window')}
      confirmLabel={t('done')}
      disabled={!valid}
      onConfirm={() => onDone(pattern)}
      onCancel={onCancel}
    >
      <FieldFrame
        label={t('weekly.days')}
        error={days.length === 0 ? t('weekly.chooseDay') : undefined}
      >
        <Row wrap style={styles.days}>
          {WEEK.map(day => (
            <Chip
              checkbox
              key={day}
              label={weekday(day)}
              accessibilityLabel={weekday(day, 'long')}
              selected={days.includes(day)}
              icon={days.includes(day) ? 'check' : 'plus'}
              onPress={() =>
                change({
                  days: days.includes(day)
                    ? days.filter(each => each !== day)
                    : [...days, day],
                })
              }
            />
          ))}
        </Row>
      </FieldFrame>
      <Row wrap style={styles.times}>
        <View style={styles.half}>
          <TimeInput
            label={t('weekly.start')}
            value={start}
            error={timeError(start)}
            onChange={time => change({ start: time })}
          />
        </View>
        <View style={styles.half}>
          <TimeInput
            label={t('weekly.end')}
            value={end}
            error={timeError(end)}
            onChange={time => change({ end: time })}
          />
        </View>
      </Row>
      {valid && end <= start && (
        <IconText icon="weather-night">{t('weekly.overnight')}</IconText>
      )}
      {modes && (
        <FieldFrame label={t('weekly.mode')}>
          <Segments
            label={t('weekly.mode')}
            options={modes}
            value={mode}
            onChange={next => change({ mode: next })}
          />
        </FieldFrame>
      )}
    </Confirmation>
  );
}

const styles = StyleSheet.create({
  days: { rowGap: 0 },
  times: { alignItems: 'flex-start' },
  half: { flexGrow: 1, flexShrink: 1 },
});
