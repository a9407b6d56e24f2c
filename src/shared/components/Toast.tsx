import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { SafeAreaView } from 'react-native-safe-area-context';
import { create } from 'zustand';
import { useCoveredDepth } from '../../store/sheetCover';
import {
  glowShadow,
  palette,
  radii,
  RAIL_WIDTH,
  space,
} from '../constants/theme';
import { useIsWide } from '../hooks/layout';
import { announce } from '../platform/device';
import { Text } from './Text';

/** Clear of the map's corner buttons and of a form's Save. */
const LIFT = 92;

const useToast = create<{ text: string | null; count: number }>(() => ({
  text: null,
  count: 0,
}));

export function toast(text: string): void {
  useToast.setState(({ count }) => ({ text, count: count + 1 }));
  announce(text);
}

export function clearToast(): void {
  useToast.setState({ text: null });
}

/** It keeps clear of open sheets, and lets taps through, so that it can never stand between a finger and a command. */
export function ToastHost(): ReactElement | null {
  const { text, count } = useToast();
  const left = useCoveredDepth('left') + (useIsWide() ? RAIL_WIDTH : 0);
  const right = useCoveredDepth('right');
  const below = useCoveredDepth('bottom');
  if (text === null) return null;
  return (
    <SafeAreaView edges={['top']} style={[styles.room, { left, right }]}>
      <Snackbar
        key={count}
        visible
        testID="toast"
        duration={Snackbar.DURATION_SHORT}
        onDismiss={clearToast}
        pointerEvents="none"
        // `toast` has announced it, which works on iOS too.
        accessibilityLiveRegion="none"
        wrapperStyle={styles.stage}
        style={[styles.toast, below > 0 && styles.betweenCorners]}
      >
        <Text variant="small" center>
          {text}
        </Text>
      </Snackbar>
      <View style={[styles.gap, { height: below || LIFT }]} />
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  room: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    justifyContent: 'flex-end',
    pointerEvents: 'none',
  },
  // Over a very high sheet, the toast stays in the window.
  gap: { flexShrink: 1 },
  betweenCorners: { marginHorizontal: 80 },
  stage: { position: 'relative', maxWidth: 420, alignSelf: 'center' },
  toast: {
    marginHorizontal: space.md,
    borderRadius: radii.xl,
    borderWidth: 1,
    borderColor: palette.glow,
    backgroundColor: palette.glowFill,
    ...glowShadow,
  },
});
