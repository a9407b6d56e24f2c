import type { ReactElement } from 'react';
import { Image, StyleSheet } from 'react-native';
import type { LargeImageProps } from '../types';

/** Fills its parent with a picture of many million pixels. */
export function LargeImage({ uri, testID }: LargeImageProps): ReactElement {
  return (
    <Image
      testID={testID}
      source={{ uri }}
      resizeMode="contain"
      fadeDuration={0}
      style={styles.fill}
    />
  );
}

const styles = StyleSheet.create({ fill: { width: '100%', height: '100%' } });
