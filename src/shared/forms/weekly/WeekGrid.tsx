import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Column, Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { palette, radii } from '../../constants/theme';
import { useSiteTime } from '../../hooks/time';
import { barsOn, WEEK } from './windows';
import type { ModedWindow, WindowMode } from './windows';

const HOURS = ['00', '06', '12', '18', '24'];

interface Props {
  windows: readonly ModedWindow[];
  modes?: readonly WindowMode[];
}

/** A picture only: whoever shows it also lists the windows in words. */
export function WeekGrid({ windows, modes }: Props): ReactElement {
  const { weekday } = useSiteTime();
  return (
    <Row aria-hidden style={styles.grid}>
      <Column gap="xs">
        {/* The blank stands beside the hours. */}
        {[...WEEK.map(day => weekday(day)), ' '].map(name => (
          <Text key={name} variant="caption" tone="soft">
            {name}
          </Text>
        ))}
      </Column>
      <Column gap="xs" style={styles.tracks}>
        {WEEK.map(day => (
          <View key={day} style={styles.track}>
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
        ))}
        <Row spread gap={0}>
          {HOURS.map(hour => (
            <Text key={hour} variant="caption" tone="faint" figures>
              {hour}
            </Text>
          ))}
        </Row>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  grid: { alignItems: 'stretch' },
  tracks: { flex: 1 },
  track: {
    flex: 1,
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
});
