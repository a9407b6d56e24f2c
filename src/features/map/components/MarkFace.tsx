import { useState, type ReactElement, type ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { palette, radii } from '../../../shared/constants/theme';
import { useMarkerRedraw } from '../../../shared/platform/markerRedraw';
import { useIsLive } from '../../../store/site';
import { LABEL, LABEL_SPOTS, PIN, type LabelSpot } from '../utils/labels';
import type { Sign } from '../utils/signs';
import { PinLabel } from './PinLabel';
import { SignDots } from './SignDots';

/** Centred on the place. A phone's marker is cut to its box, which therefore grows with the label. */
export const MARK_BOX = { width: LABEL.widest + PIN, height: 84 };
const TARGET = 48;

interface Props {
  spoken: string;
  label?: string;
  /** A line under the label, which then shows even where it has no room. */
  warning?: string;
  /** Without one the label shows only under the pointer or the keyboard's focus. */
  spot?: LabelSpot | null;
  selected?: boolean;
  signs: readonly Sign[];
  onPress?: () => void;
  children: ReactNode;
}

/** What pins and clusters share: the target, the selection ring, the label and the signs. */
export function MarkFace({
  spoken,
  label,
  warning,
  spot,
  selected,
  signs,
  onPress,
  children,
}: Props): ReactElement {
  const [noticed, setNoticed] = useState(false);
  const live = useIsLive();
  useMarkerRedraw();
  const beside = spot?.side === 'left' || spot?.side === 'right';
  const target = [
    styles.target,
    (signs.includes('denied') || signs.includes('forced')) && styles.calling,
    selected && styles.selected,
  ];
  return (
    <View
      style={[
        styles.box,
        spot?.wrapped && (beside ? styles.wider : styles.taller),
        warning !== undefined && styles.tallest,
        !live && styles.stale,
      ]}
    >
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
      {label !== undefined && (spot || selected || noticed || warning) && (
        <PinLabel
          name={label}
          warning={warning}
          spot={spot ?? LABEL_SPOTS[0]}
        />
      )}
      {signs.length > 0 && (
        <View
          aria-hidden
          style={[
            styles.signs,
            spot?.side === 'right' ? styles.signsLeft : styles.signsRight,
          ]}
        >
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
  wider: { width: PIN + 2 * LABEL.widest },
  taller: { height: MARK_BOX.height + 2 * LABEL.line },
  tallest: { height: MARK_BOX.height + 4 * LABEL.line },
  stale: { opacity: 0.7 },
  target: {
    width: TARGET,
    height: TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
  },
  calling: {
    backgroundColor: palette.warn,
    boxShadow: `0 0 16px 2px ${palette.warn}`,
  },
  selected: {
    backgroundColor: palette.glow,
    boxShadow: `0 0 14px 2px ${palette.glowLine}`,
  },
  noticed: { transform: [{ scale: 1.08 }] },
  pressed: { transform: [{ scale: 0.94 }] },
  scenery: { opacity: 0.6, pointerEvents: 'none' },
  signs: {
    position: 'absolute',
    top: '50%',
    marginTop: -28,
    pointerEvents: 'none',
  },
  signsRight: { left: '50%', marginLeft: 8 },
  signsLeft: { right: '50%', marginRight: 8 },
});
