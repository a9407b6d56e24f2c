import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { palette, radii, space, TOUCH } from '../constants/theme';
import { Icon } from '../platform/Icon';
import type { IconName } from '../platform/Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const { transparent } = palette;
const LOOKS = {
  form: { fill: palette.indigo, edge: palette.indigo, ink: palette.text },
  bright: { fill: palette.glow, edge: palette.glow, ink: palette.onBright },
  outline: { fill: transparent, edge: palette.glowLine, ink: palette.glow },
  danger: {
    fill: palette.dangerFill,
    edge: palette.dangerFill,
    ink: palette.text,
  },
  dangerOutline: {
    fill: transparent,
    edge: palette.danger,
    ink: palette.dangerText,
  },
  quiet: { fill: transparent, edge: transparent, ink: palette.glow },
};

export interface ButtonProps {
  label: string;
  onPress: () => void;
  kind?: keyof typeof LOOKS;
  icon?: IconName;
  busy?: boolean;
  disabled?: boolean;
  /** Shares a row's width with its neighbours. */
  grow?: boolean;
  compact?: boolean;
  /** The icon above the label, for three in a narrow row. */
  stacked?: boolean;
  accessibilityLabel?: string;
}

export function Button({
  label,
  onPress,
  kind = 'form',
  icon,
  busy = false,
  disabled = false,
  grow,
  compact,
  stacked,
  accessibilityLabel,
}: ButtonProps): ReactElement {
  const { fill, edge, ink } = LOOKS[kind];
  return (
    <Touchable
      aria-label={accessibilityLabel ?? label}
      aria-busy={busy}
      disabled={disabled || busy}
      wash={fill === transparent}
      onPress={() => onPress()}
      style={[
        styles.button,
        { backgroundColor: fill, borderColor: edge },
        compact && styles.compact,
        grow && styles.grow,
        stacked && styles.stacked,
        disabled && styles.disabled,
      ]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={ink} />
      ) : (
        icon && <Icon name={icon} size={20} color={ink} />
      )}
      <Text variant="strong" color={ink} center style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 52,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radii.md,
    borderWidth: 1,
  },
  compact: { minHeight: TOUCH },
  grow: {
    flexGrow: 1,
    flexShrink: 1,
    paddingHorizontal: space.sm,
    minWidth: 96,
  },
  stacked: {
    flexDirection: 'column',
    gap: 0,
    minWidth: '31%',
    paddingHorizontal: space.xs,
    paddingVertical: 6,
  },
  disabled: { opacity: 0.4 },
  label: { fontWeight: '700', flexShrink: 1 },
});
