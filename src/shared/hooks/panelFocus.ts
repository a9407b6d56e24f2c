import { useEffect, type RefObject } from 'react';
import { Keyboard, type View } from 'react-native';

/** A phone has no focus to move, only a keyboard that would cover the sheet. */
export function usePanelFocus(
  _holder: RefObject<View | null>,
  subject: string | undefined,
): void {
  useEffect(() => {
    if (subject) Keyboard.dismiss();
  }, [subject]);
}
