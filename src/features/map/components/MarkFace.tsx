import { useState, type ReactElement, type ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Text } from '../../../shared/components';
import { palette, radii } from '../../../shared/constants/theme';
import { useIsLive } from '../../../store/site';
import { LABEL_WIDTH } from '../utils/marks';
import type { Sign } from '../utils/signs';
import { SignDots } from './SignDots';

/** Centred on the place. It holds all that a mark draws, as a phone's marker is cut to its box. */
export const MARK_BOX = { width: LABEL_WIDTH + 44, height: 84 };
const TARGET = 48;

interface Props {
  spoken: string;
  label?: string;
  /** Otherwise the label shows only under the pointer or the keyboard's focus. */
  labelled?: boolean;
  selected?: boolean;
  signs: readonly Sign[];
  onPress?: () => void;
  children: ReactNode;
}

/** What pins and clusters share: the target, the selection ring, the label and the signs. */
export function MarkFace({
  spoken,
  label,
  labelled,
  selected,
  signs,
  onPress,
  children,
}: Props): ReactElement {
  const [noticed, setNoticed] = useState(false);
  const live = useIsLive();
  const target = [styles.target, selected && styles.selected];
  return (
    <View style={[styles.box, !live && styles.stale]}>
      {onPress ? (
        <Pressable
          role="button"
          aria-label={spoken}
          aria-expanded={selected}
          onPress={onPress}
          onHoverIn={() => setNoticed(true)}
          onHoverOut={() => setNoticed(false)}
          onFocus={() => setNoticed(true)}
          onBlur={() => setNoticed(false)}
          style={({ pressed }) => [
            target,
            noticed && styles.noticed,
            pressed && styles.pressed,
          ]}
        >
          {children}
        </Pressable>
      ) : (
        <View aria-hidden style={styles.scenery}>
          {children}
        </View>
      )}
      {label !== undefined && (labelled || selected || noticed) && (
        <View aria-hidden style={styles.label}>
          <Text variant="caption" numberOfLines={1} style={styles.name}>
            {label}
          </Text>
        </View>
      )}
      {signs.length > 0 && (
        <View aria-hidden style={styles.signs}>
          <SignDots signs={signs} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    ...MARK_BOX,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'box-none',
  },
  stale: { opacity: 0.7 },
  target: {
    width: TARGET,
    height: TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
  },
  selected: {
    backgroundColor: palette.glow,
    boxShadow: `0 0 14px 2px ${palette.glowLine}`,
  },
  noticed: { transform: [{ scale: 1.08 }] },
  pressed: { transform: [{ scale: 0.94 }] },
  scenery: { opacity: 0.6, pointerEvents: 'none' },
  label: {
    position: 'absolute',
    top: MARK_BOX.height / 2 + 22,
    maxWidth: LABEL_WIDTH,
    paddingHorizontal: 6,
    paddingVertical: 1,
    borderRadius: radii.sm,
    backgroundColor: palette.sheet,
    pointerEvents: 'none',
  },
  name: { fontWeight: '600' },
  signs: {
    position: 'absolute',
    top: MARK_BOX.height / 2 - 28,
    left: MARK_BOX.width / 2 + 8,
    pointerEvents: 'none',
  },
});
