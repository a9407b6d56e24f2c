import { useEffect, type RefObject } from 'react';
import type { View } from 'react-native';

/** Takes the focus to the detail, past all other pins, and gives it back when the detail closes. */
export function useDetailFocus(
  holder: RefObject<View | null>,
  barrierId: string | undefined,
): void {
  useEffect(() => {
    const element = holder.current as unknown as HTMLElement | null;
    if (!element) return undefined;
    const opener = document.activeElement as HTMLElement | null;
    element.tabIndex = -1;
    element.style.outline = 'none';
    element.focus({ preventScroll: true });
    return () => {
      if (document.activeElement !== document.body) return;
      opener?.focus({ preventScroll: true });
    };
  }, [holder, barrierId]);
}
