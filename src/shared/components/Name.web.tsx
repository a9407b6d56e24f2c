import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text, type TextProps } from './Text';

const KEPT_LETTERS = 7;

/** A browser cuts text only at its end, so the last letters stand apart and do not shrink. */
export function Name({
  children,
  style,
  ...text
}: Omit<TextProps, 'children'> & { children: string }): ReactElement {
  const letters = [...children];
  if (letters.length <= 2 * KEPT_LETTERS)
    return (
      <Text {...text} numberOfLines={1} style={style}>
        {children}
      </Text>
    );
  const part = (from: number, to?: number): string =>
    letters.slice(from, to).join('').replace(/^ | $/g, '\u00a0');
  return (
    <View style={styles.line}>
      <Text {...text} numberOfLines={1} style={[style, styles.start]}>
        {part(0, -KEPT_LETTERS)}
      </Text>
      <Text {...text} numberOfLines={1} style={[style, styles.end]}>
        {part(-KEPT_LETTERS)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexShrink: 1, maxWidth: '100%' },
  start: { flexShrink: 1 },
  end: { flexShrink: 0 },
});
