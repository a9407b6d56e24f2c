import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { create } from 'zustand';
import { glowShadow, palette, radii, space } from '../constants/theme';
import { announce } from '../platform/device';
import { Text } from './Text';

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

/** It lets taps through, so that it can never stand between a finger and a command. */
export function ToastHost(): ReactElement | null {
  const { text, count } = useToast();
  if (text === null) return null;
  return (
    <Snackbar
      key={count}
      visible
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
  );
}

const styles = StyleSheet.create({
  stage: { bottom: 92, maxWidth: 420, alignSelf: 'center' },
  toast: {
    marginHorizontal: space.md,
    borderRadius: radii.xl,
    borderWidth: 1,
    borderColor: palette.glow,
    backgroundColor: palette.glowFill,
    ...glowShadow,
  },
});
