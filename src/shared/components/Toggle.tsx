import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { palette, radii, TOUCH } from '../constants/theme';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  value: boolean;
  onRequest: (next: boolean) => void;
  busy?: boolean;
  disabled?: boolean;
}

/** Unlike the platform's switch, it does not move under the finger: only `value` moves it. */
export function Toggle({
  label,
  value,
  onRequest,
  busy = false,
  disabled = false,
}: Props): ReactElement {
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => onRequest(!value)}
      style={[styles.target, disabled && styles.disabled]}
    >
      <View style={[styles.track, value && styles.trackOn]}>
        {busy ? (
          <ActivityIndicator aria-hidden color={palette.glow} />
        ) : (
          <View style={[styles.thumb, value && styles.thumbOn]} />
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: TOUCH,
    justifyContent: 'center',
    borderRadius: radii.round,
  },
  disabled: { opacity: 0.4 },
  track: {
    width: 48,
    height: 28,
    padding: 4,
    alignItems: 'flex-start',
    borderRadius: radii.round,
    backgroundColor: palette.line,
  },
  trackOn: { alignItems: 'flex-end', backgroundColor: palette.glowTrack },
  thumb: {
    width: 20,
    height: 20,
    borderRadius: radii.round,
    backgroundColor: palette.textSoft,
  },
  thumbOn: { backgroundColor: palette.glow },
});
