import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { palette, radii, space, toneColor, TOUCH } from '../constants/theme';
import type { Tone } from '../constants/theme';
import { Icon } from '../platform/Icon';
import type { IconName } from '../platform/Icon';
import { Name } from './Name';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress?: () => void;
  selected?: boolean;
  icon?: IconName;
  trailingIcon?: IconName;
  /** The colour of a status dot. */
  dot?: string;
  /** Makes it one of several that can be ticked. */
  checkbox?: boolean;
  accessibilityLabel?: string;
}

export function Chip({
  label,
  onPress,
  selected = false,
  icon,
  trailingIcon,
  dot,
  checkbox,
  accessibilityLabel,
}: ChipProps): ReactElement {
  const ink = selected ? palette.glow : palette.textSoft;
  const pill = (
    <View style={[styles.pill, selected && styles.selected]}>
      {dot ? <View style={[styles.dot, { backgroundColor: dot }]} /> : null}
      {icon && <Icon name={icon} size={16} color={ink} />}
      <Name variant="small" color={ink} style={styles.words}>
        {label}
      </Name>
      {trailingIcon && (
        <View style={styles.trailing}>
          <Icon name={trailingIcon} size={18} color={ink} />
        </View>
      )}
    </View>
  );
  if (!onPress) return <View style={styles.target}>{pill}</View>;
  return (
    <Touchable
      role={checkbox ? 'checkbox' : 'button'}
      aria-checked={checkbox ? selected : undefined}
      aria-label={accessibilityLabel ?? label}
      onPress={() => onPress()}
      style={styles.target}
    >
      {pill}
    </Touchable>
  );
}

/** Scrolls sideways when the chips do not fit. */
export function ChipRow({ children }: { children: ReactNode }): ReactElement {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.chips}
    >
      {children}
    </ScrollView>
  );
}

interface BadgeProps {
  label: string;
  icon?: IconName;
  tone?: Tone;
}

export function Badge({
  label,
  icon,
  tone = 'soft',
}: BadgeProps): ReactElement {
  return (
    <View style={[styles.badge, { borderColor: toneColor[tone] }]}>
      {icon && <Icon name={icon} size={14} color={toneColor[tone]} />}
      <Text variant="label" tone={tone} style={styles.badgeWords}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: TOUCH,
    maxWidth: 280,
    flexShrink: 1,
    justifyContent: 'center',
    borderRadius: radii.round,
  },
  pill: {
    minHeight: 34,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs + 1,
    paddingHorizontal: 12,
    borderRadius: radii.round,
    borderWidth: 1,
    borderColor: palette.line,
    backgroundColor: palette.header,
  },
  selected: { borderColor: palette.glow, backgroundColor: palette.glowFill },
  words: { flexShrink: 1 },
  trailing: { marginLeft: -space.xs, marginRight: -6 },
  dot: { width: 8, height: 8, borderRadius: radii.round },
  scroller: { flexGrow: 0, flexShrink: 0 },
  chips: { gap: space.sm, alignItems: 'center' },
  badge: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.sm,
    paddingVertical: 3,
    borderRadius: radii.sm + 2,
    borderWidth: 1,
  },
  badgeWords: { letterSpacing: 0.3, flexShrink: 1 },
});
