import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../../shared/components';
import { palette, space } from '../../../shared/constants/theme';
import type { Camera } from '../utils/camera';
import { scaleOf } from '../utils/scaleBar';

/** The grid has no streets to judge distances by. */
export function ScaleBar({ camera }: { camera: Camera }): ReactElement {
  const { metres, pixels } = scaleOf(camera);
  return (
    <View aria-hidden style={styles.scale}>
      <Text variant="caption" tone="faint" figures>
        {metres < 1000 ? `${metres} m` : `${metres / 1000} km`}
      </Text>
      <View style={[styles.bar, { width: pixels }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  scale: {
    position: 'absolute',
    left: 96,
    bottom: space.xl,
    pointerEvents: 'none',
  },
  bar: {
    height: 6,
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: palette.textFaint,
  },
});
