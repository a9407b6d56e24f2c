import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../../shared/components';
import { palette, radii, space } from '../../../shared/constants/theme';
import type { Reading } from '../utils/conditions';

export function ReadingStrip({
  readings,
}: {
  readings: readonly Reading[];
}): ReactElement {
  return (
    <View style={styles.strip}>
      {readings.map(({ label, value, tone }) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${label}: ${value}`}
          style={styles.reading}
        >
          <Text variant="label" tone="faint" center>
            {label}
          </Text>
          <Text variant="strong" tone={tone} center figures>
            {value}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: space.sm,
    padding: space.sm,
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: palette.cardLine,
    backgroundColor: palette.card,
  },
  reading: { flexGrow: 1, flexShrink: 1, minWidth: '22%' },
});
