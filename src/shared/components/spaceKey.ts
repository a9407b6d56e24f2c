import type { PressableProps } from 'react-native';

/** A phone's own keyboard handling presses whatever has the focus. */
export function spaceKey(_props: PressableProps): object {
  return {};
}
