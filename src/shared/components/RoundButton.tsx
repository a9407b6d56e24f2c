import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  dangerShadow,
  glowShadow,
  palette,
  radii,
  space,
  toneColor,
  TOUCH,
} from '../constants/theme';
import type { Tone } from '../constants/theme';
import { Icon } from '../platform/Icon';
import type { IconName } from '../platform/Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface IconOnlyProps {
  icon: IconName;
  /** Read out by screen readers. */
  label: string;
  onPress: () => void;
  disabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  disabled,
  tone = 'glow',
}: IconOnlyProps & { tone?: Tone }): ReactElement {
  return (
    <Touchable
      wash
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.disc, disabled && styles.disabled]}
    >
      <Icon name={icon} size={24} color={toneColor[tone]} />
    </Touchable>
  );
}

interface RoundButtonProps extends IconOnlyProps {
  large?: boolean;
  danger?: boolean;
  badge?: number;
}

/** Floats over the map. */
export function RoundButton({
  icon,
  label,
  onPress,
  disabled,
  large,
  danger,
  badge = 0,
}: RoundButtonProps): ReactElement {
  return (
    <View>
      <Touchable
        aria-label={label}
        disabled={disabled}
        onPress={() => onPress()}
        style={[
          styles.disc,
          styles.floating,
          large && styles.large,
          danger && styles.danger,
          disabled && styles.disabled,
        ]}
      >
        <Icon name={icon} size={large ? 28 : 22} color={palette.text} />
      </Touchable>
      <CountBadge count={badge} />
    </View>
  );
}

/** Sits on the top right corner of its parent. */
export function CountBadge({ count }: { count: number }): ReactElement | null {
  if (count === 0) return null;
  return (
    <View aria-hidden style={styles.badge}>
      <Text
        variant="caption"
        color={palette.onBright}
        figures
        style={styles.count}
      >
        {count > 99 ? '99+' : count}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    width: TOUCH,
    height: TOUCH,
    borderRadius: radii.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
  floating: {
    backgroundColor: palette.glowFill,
    borderWidth: 1,
    borderColor: palette.glow,
    ...glowShadow,
  },
  large: { width: 56, height: 56 },
  danger: {
    backgroundColor: palette.dangerWash,
    borderColor: palette.danger,
    ...dangerShadow,
  },
  disabled: { opacity: 0.4 },
  badge: {
    position: 'absolute',
    top: -space.xs,
    right: -space.xs,
    minWidth: 20,
    paddingHorizontal: 5,
    paddingVertical: 1,
    alignItems: 'center',
    borderRadius: radii.round,
    backgroundColor: palette.warn,
    pointerEvents: 'none',
  },
  count: { fontWeight: '700' },
});
