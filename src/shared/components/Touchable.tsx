import { useState } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { PressableProps, StyleProp, ViewStyle } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { palette } from '../constants/theme';
import { spaceKey } from './spaceKey';

export interface TouchableProps extends Omit<
  PressableProps,
  'style' | 'children' | 'onLongPress' | 'onPressIn' | 'onPressOut'
> {
  onPress: NonNullable<PressableProps['onPress']>;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
  /** For something with no fill of its own: the pointer lights its ground. */
  wash?: boolean;
  children?: ReactNode;
}

/** It cuts the ripple, and with it the children, to its corners. */
export function Touchable({
  style,
  wash,
  children,
  ...rest
}: TouchableProps): ReactElement {
  const [hovered, setHovered] = useState(false);
  return (
    <TouchableRipple
      borderless
      role="button"
      rippleColor={palette.ripple}
      {...rest}
      {...spaceKey(rest)}
      onHoverIn={() => setHovered(true)}
      onHoverOut={() => setHovered(false)}
      style={[
        styles.plain,
        style,
        hovered && !rest.disabled && (wash ? styles.washed : styles.hovered),
      ]}
    >
      <>{children}</>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  plain: { backgroundColor: palette.transparent },
  washed: { backgroundColor: palette.hover },
  hovered: { opacity: 0.9 },
});
