import type { ReactElement, ReactNode } from 'react';
import { Image, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Icon, Text } from '../../../shared/components';
import { palette, radii, space } from '../../../shared/constants/theme';

interface Props {
  uri: string | undefined;
  /** What it shows, for screen readers. */
  label: string;
  /** Stands in the picture's place while there is none. */
  absence: string;
  /** The most that it takes of the window's height. */
  heightShare: number;
  children?: ReactNode;
}

/** It has its size before the picture comes, so that no button moves when it does. */
export function PictureFrame({
  uri,
  label,
  absence,
  heightShare,
  children,
}: Props): ReactElement {
  const maxHeight = useWindowDimensions().height * heightShare;
  return (
    <View style={[styles.frame, { maxHeight }]}>
      {uri ? (
        <Image
          source={{ uri }}
          accessibilityLabel={label}
          resizeMode="contain"
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <>
          <Icon name="cctv" size={28} color={palette.textFaint} />
          <Text center variant="small" tone="soft" style={styles.absence}>
            {absence}
          </Text>
        </>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    width: '100%',
    aspectRatio: 16 / 9,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    overflow: 'hidden',
    borderRadius: radii.sm,
    backgroundColor: palette.plan,
  },
  absence: { paddingHorizontal: space.md },
});
