import type { ReactElement } from 'react';
import { StyleSheet, View, type DimensionValue } from 'react-native';
import type { NightSetup } from '../../../../domain/night';
import type { SwitchIntent } from '../../../../domain/policy/intent';
import type { Place } from '../../../../domain/policy/sun';
import { MINUTE } from '../../../../domain/time';
import { Text } from '../../../shared/components';
import { palette, radii, space } from '../../../shared/constants/theme';
import { useNow } from '../../../shared/hooks';
import { useWords } from '../hooks/useWords';
import { nightSpans, stripMarks } from '../utils/nightSpans';

interface Props {
  barrier: Place & { night: NightSetup };
  /** Left out, the strip shows the rule alone. */
  intent?: SwitchIntent;
}

export function NightStrip({ barrier, intent }: Props): ReactElement {
  const { t, time } = useWords();
  const now = useNow(MINUTE);
  const marks = stripMarks(now, time.zone);
  const range = { start: Math.min(...marks), end: Math.max(...marks) };
  const spans = nightSpans(barrier, intent, range, time.zone);
  const share = (ms: number): DimensionValue =>
    `${(100 * ms) / (range.end - range.start)}%`;
  const spoken = spans
    .map(({ start, end }) => `${time.time(start)}–${time.time(end)}`)
    .join(', ');

  return (
    <View
      accessible
      role="img"
      aria-label={
        spoken ? t('strip.label', { spans: spoken }) : t('strip.empty')
      }
      style={styles.strip}
    >
      <View style={styles.track}>
        {spans.map(({ start, end }) => (
          <View
            key={start}
            style={[
              styles.night,
              { left: share(start - range.start), width: share(end - start) },
            ]}
          />
        ))}
      </View>
      <View style={[styles.now, { left: share(now - range.start) }]} />
      <View style={styles.marks}>
        {marks.map(mark => (
          <Text key={mark} variant="caption" tone="soft" figures>
            {time.time(mark).slice(0, 2)}
          </Text>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { gap: space.sm, paddingTop: space.xs },
  track: {
    height: 14,
    borderRadius: radii.round,
    backgroundColor: palette.line,
    overflow: 'hidden',
  },
  night: {
    position: 'absolute',
    height: '100%',
    backgroundColor: palette.indigo,
  },
  now: {
    position: 'absolute',
    top: 0,
    width: 3,
    height: 14 + 2 * space.xs,
    marginLeft: -1,
    borderRadius: radii.round,
    backgroundColor: palette.glow,
  },
  marks: { flexDirection: 'row', justifyContent: 'space-between' },
});
