import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from '../../../shared/components';
import { typeScale } from '../../../shared/constants/theme';

/** Measures how much text is enlarged: a browser that zooms only text reports no `fontScale`. */
export function TextScaleProbe({
  onScale,
}: {
  onScale: (scale: number) => void;
}): ReactElement {
  return (
    <Text
      aria-hidden
      style={styles.probe}
      onLayout={({ nativeEvent: { layout } }) =>
        layout.height > 0 &&
        onScale(Math.max(1, layout.height / typeScale.body.lineHeight))
      }
    >
      {'\u00a0'}
    </Text>
  );
}

const styles = StyleSheet.create({
  probe: { position: 'absolute', pointerEvents: 'none' },
});
