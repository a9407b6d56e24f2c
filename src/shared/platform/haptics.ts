import { trigger } from 'react-native-haptic-feedback';
import type { Haptic } from './types';

const effects = {
  tap: 'impactMedium',
  success: 'notificationSuccess',
  warning: 'notificationWarning',
  error: 'notificationError',
} as const;

export function haptic(kind: Haptic): void {
  trigger(effects[kind], { enableVibrateFallback: true });
}
