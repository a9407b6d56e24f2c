import type { GestureResponderEvent, PressableProps } from 'react-native';

/** react-native-web presses only buttons on Space, which is also the key for switches, checkboxes and radios. */
export function spaceKey({
  role = 'button',
  disabled,
  onPress,
}: PressableProps): object {
  if (role === 'button' || disabled) return {};
  return {
    onKeyDown: (
      event: GestureResponderEvent & { key: string; repeat: boolean },
    ) => {
      if (event.key !== ' ') return;
      event.preventDefault();
      if (!event.repeat) onPress?.(event);
    },
  };
}
