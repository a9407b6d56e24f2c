import { useEffect } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';
import { SECOND } from '../../../domain/time';
import { glowShadow, palette, radii, space } from '../constants/theme';
import { announce } from '../platform/device';
import { Text } from './Text';

const SHOWN_MS = 4 * SECOND;
const useToast = create<{ shown: { text: string } | null }>(() => ({
  shown: null,
}));

export function toast(text: string): void {
  useToast.setState({ shown: { text } });
  announce(text);
}

export function clearToast(): void {
  useToast.setState({ shown: null });
}

/** It lets taps through, so that it can never stand between a finger and a command. */
export function ToastHost(): ReactElement {
  const shown = useToast(state => state.shown);
  const { bottom } = useSafeAreaInsets();
  useEffect(() => {
    if (!shown) return;
    const timer = setTimeout(clearToast, SHOWN_MS);
    return () => clearTimeout(timer);
  }, [shown]);

  return (
    <View style={[styles.stage, { bottom: bottom + 88 }]}>
      {shown && (
        <View style={styles.toast}>
          <Text variant="small" center>
            {shown.text}
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  stage: {
    position: 'absolute',
    left: space.md,
    right: space.md,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    maxWidth: 480,
    paddingHorizontal: 20,
    paddingVertical: 12,
    borderRadius: radii.xl,
    borderWidth: 1,
    borderColor: palette.glow,
    backgroundColor: palette.glowFill,
    ...glowShadow,
  },
});
