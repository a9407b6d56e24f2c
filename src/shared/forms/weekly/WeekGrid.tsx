import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Column, Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { palette, radii, space } from '../../constants/theme';
import { useSiteTime } from '../../hooks/time';
import { barsOn, WEEK } from './windows';
import type { ModedWindow, WindowMode } from './windows';

const HOURS = ['00', '06', '12', '18', '24'];
const DAY_WIDTH = 36;

interface Props {
  windows: readonly ModedWindow[];
  modes?: readonly WindowMode[];
}

/** A picture only: whoever shows it also lists the windows in words. */
export function WeekGrid({ windows, modes }: Props): ReactElement {
  const { weekday } = useSiteTime();
  return (
    <Column aria-hidden gap="xs">
      {WEEK.map(day => (
        <Row key={day} gap={0}>
          <Text
            variant="caption"
            tone="soft"
            numberOfLines={1}
            style={styles.day}
          >
            {weekday(day)}
          </Text>
          <View style={styles.track}>
            {barsOn(day, windows).map(({ from, to, mode }, index) => (
              <View
                key={index}
                style={[
                  styles.bar,
                  {
                    left: `${from * 100}%`,
                    width: `${(to - from) * 100}%`,
                    backgroundColor:
                      modes?.find(each => each.value === mode)?.color ??
                      palette.glow,
                  },
                ]}
              />
            ))}
            {[25, 50, 75].map(share => (
              <View key={share} style={[styles.tick, { left: `${share}%` }]} />
            ))}
          </View>
        </Row>
      ))}
      <Row spread style={styles.hours}>
        {HOURS.map(hour => (
          <Text key={hour} variant="caption" tone="faint" figures>
            {hour}
          </Text>
        ))}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  day: { width: DAY_WIDTH },
  track: {
    flex: 1,
    height: space.md,
    overflow: 'hidden',
    borderRadius: radii.sm,
    backgroundColor: palette.line,
  },
  bar: { position: 'absolute', top: 0, bottom: 0, minWidth: 2 },
  tick: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: 1,
    backgroundColor: palette.scrim,
  },
  hours: { marginLeft: DAY_WIDTH },
});
