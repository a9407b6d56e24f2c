import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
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
const TOAST_HEIGHT = 64;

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

/** Beside the open sheets, or above one. Over a very high sheet it stays at the top of the window. */
function useClearance(): { left: number; right: number; bottom: number } {
  const { height } = useWindowDimensions();
  const { top, bottom } = useSafeAreaInsets();
  const rail = useIsWide() ? RAIL_WIDTH : 0;
  return {
    left: rail + useCoveredDepth('left'),
    right: useCoveredDepth('right'),
    bottom: Math.min(
      useCoveredDepth('bottom') + LIFT,
      height - top - bottom - TOAST_HEIGHT,
    ),
  };
}

/** It lets taps through, so that it can never stand between a finger and a command. */
export function ToastHost(): ReactElement | null {
  const { text, count } = useToast();
  const clearance = useClearance();
  if (text === null) return null;
  return (
    <View style={[styles.room, clearance]}>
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
        style={styles.toast}
      >
        <Text variant="small" center>
          {text}
        </Text>
      </Snackbar>
    </View>
  );
}

const styles = StyleSheet.create({
  room: { position: 'absolute', top: 0, pointerEvents: 'none' },
  stage: { maxWidth: 420, alignSelf: 'center' },
  toast: {
    marginHorizontal: space.md,
    borderRadius: radii.xl,
    borderWidth: 1,
    borderColor: palette.glow,
    backgroundColor: palette.glowFill,
    ...glowShadow,
  },
});
