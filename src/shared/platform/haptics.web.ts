import type { Haptic } from './types';

const patterns: Record<Haptic, number[]> = {
  tap: [20],
  success: [20, 60, 20],
  warning: [120, 80, 120],
  error: [60, 40, 60, 40, 60],
};

export function haptic(kind: Haptic): void {
  // Safari cannot vibrate, and Chrome logs an error until the page has been touched.
  if ('vibrate' in navigator && navigator.userActivation.hasBeenActive) {
    navigator.vibrate(patterns[kind]);
  }
}
