import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  CountBadge,
  Icon,
  Text,
  Touchable,
  type IconName,
} from '../../../shared/components';
import { palette, radii, space } from '../../../shared/constants/theme';

interface Props {
  role: 'link' | 'button';
  icon: IconName;
  label: string;
  /** For screen readers, where the count needs words. */
  spoken?: string;
  count?: number;
  current?: boolean;
  onPress: () => void;
}

export function RailItem({
  role,
  icon,
  label,
  spoken = label,
  count = 0,
  current,
  onPress,
}: Props): ReactElement {
  const ink = current ? palette.glow : palette.textSoft;
  return (
    <Touchable
      wash={!current}
      role={role}
      aria-label={spoken}
      aria-current={current ? 'page' : undefined}
      onPress={onPress}
      style={[styles.item, current && styles.current]}
    >
      <View style={styles.icon}>
        <Icon name={icon} size={24} color={ink} />
        <CountBadge count={count} />
      </View>
      <Text center variant="caption" color={ink} maxFontSizeMultiplier={1}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  item: {
    minHeight: 62,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    paddingVertical: space.sm,
    borderRadius: radii.md,
  },
  current: { backgroundColor: palette.glowFill },
  icon: { paddingHorizontal: space.sm },
});
