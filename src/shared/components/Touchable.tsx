import { useState } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import type { PressableProps, StyleProp, ViewStyle } from 'react-native';
import { palette } from '../constants/theme';
import { spaceKey } from './spaceKey';

export interface TouchableProps extends Omit<
  PressableProps,
  'style' | 'children'
> {
  style?: StyleProp<ViewStyle>;
  /** For something with no fill of its own: the pointer lights its ground. */
  wash?: boolean;
  children?: ReactNode;
}

export function Touchable({
  style,
  wash,
  ...rest
}: TouchableProps): ReactElement {
  const [hovered, setHovered] = useState(false);
  return (
    <Pressable
      role="button"
      {...rest}
      {...spaceKey(rest)}
      onHoverIn={() => setHovered(true)}
      onHoverOut={() => setHovered(false)}
      style={({ pressed }) => [
        style,
        hovered && !rest.disabled && (wash ? styles.washed : styles.hovered),
        pressed && styles.pressed,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  washed: { backgroundColor: palette.hover },
  hovered: { opacity: 0.9 },
  pressed: { opacity: 0.65 },
});
