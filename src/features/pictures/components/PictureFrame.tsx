import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Icon, Text, Touchable } from '../../../shared/components';
import { palette, radii, space } from '../../../shared/constants/theme';
import { EnlargedPicture } from './EnlargedPicture';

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
  const { t } = useTranslation('desk');
  const [enlarged, setEnlarged] = useState(false);
  const maxHeight = useWindowDimensions().height * heightShare;
  return (
    <View style={[styles.frame, { maxHeight }]}>
      {uri ? (
        <>
          <Image
            source={{ uri }}
            accessibilityLabel={label}
            resizeMode="contain"
            style={StyleSheet.absoluteFill}
          />
          <Touchable
            aria-label={t('picture.enlarge')}
            onPress={() => setEnlarged(true)}
            style={styles.enlarge}
          >
            <View style={styles.hint}>
              <Icon name="arrow-expand" size={16} color={palette.glow} />
            </View>
          </Touchable>
          {enlarged && (
            <EnlargedPicture
              uri={uri}
              label={label}
              onClose={() => setEnlarged(false)}
            />
          )}
        </>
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
  enlarge: {
    position: 'absolute',
    inset: 0,
    alignItems: 'flex-end',
    justifyContent: 'flex-end',
    padding: space.sm,
  },
  hint: {
    padding: 6,
    borderRadius: radii.round,
    backgroundColor: palette.sheet,
  },
  absence: { paddingHorizontal: space.md },
});
