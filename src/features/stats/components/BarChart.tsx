import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Line, Path } from 'react-native-svg';
import { Column, Row, Text } from '../../../shared/components';
import { palette, typeScale } from '../../../shared/constants/theme';
import { scaleTop, type Bar } from '../utils/bars';

const HEIGHT = 140;
const WIDTH = 1000;
/** With more bars than this, only the first, the middle and the last are named. */
const MOST_NAMED = 7;

interface Props {
  label: string;
  bars: readonly Bar[];
  color: string;
  unit?: string;
}

export function BarChart({
  label,
  bars,
  color,
  unit = '',
}: Props): ReactElement {
  const { t } = useTranslation('stats');
  const highest = bars.reduce(
    (best, bar) => (bar.value > best.value ? bar : best),
    { label: '', value: 0 },
  );
  const top = scaleTop(highest.value);
  const step = WIDTH / bars.length;
  const thickness = Math.min(step * 0.7, WIDTH / 10);
  const shape = bars
    .map(
      ({ value }, index) =>
        `M${step * (index + 0.5) - thickness / 2} ${HEIGHT}v${(-HEIGHT * value) / top}h${thickness}V${HEIGHT}z`,
    )
    .join('');
  const nameEach = bars.length <= MOST_NAMED;
  const named = nameEach
    ? bars
    : [bars[0], bars[Math.floor(bars.length / 2)], bars.at(-1)];
  const summary =
    highest.value > 0
      ? t('highest', {
          label,
          value: `${highest.value}${unit}`,
          when: highest.label,
        })
      : label;

  return (
    <Row accessible role="img" aria-label={summary} style={styles.chart}>
      <View style={styles.scale}>
        {[top, top / 2, 0].map(mark => (
          <Text
            key={mark}
            variant="caption"
            tone="faint"
            figures
          >{`${mark}${unit}`}</Text>
        ))}
      </View>
      <Column gap="xs" style={styles.plot}>
        <Svg
          width="100%"
          height={HEIGHT}
          viewBox={`0 0 ${WIDTH} ${HEIGHT}`}
          preserveAspectRatio="none"
        >
          {[0.5, HEIGHT / 2, HEIGHT - 0.5].map(y => (
            <Line
              key={y}
              x1={0}
              x2={WIDTH}
              y1={y}
              y2={y}
              stroke={palette.cardLine}
            />
          ))}
          <Path d={shape} fill={color} />
        </Svg>
        <Row spread gap={0} style={styles.names}>
          {named.map((bar, index) => (
            <Text
              key={index}
              variant="caption"
              tone="faint"
              center
              figures
              style={nameEach && styles.share}
            >
              {(nameEach && bar?.shortLabel) || bar?.label}
            </Text>
          ))}
        </Row>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  chart: { alignItems: 'flex-start' },
  scale: {
    minWidth: 28,
    height: HEIGHT + typeScale.caption.lineHeight,
    alignItems: 'flex-end',
    justifyContent: 'space-between',
  },
  plot: { flex: 1, paddingTop: typeScale.caption.lineHeight / 2 },
  names: { alignItems: 'flex-start' },
  share: { flex: 1 },
});
