import { useEffect, type RefObject } from 'react';
import type { View } from 'react-native';

/** Takes the focus to a panel that has no scrim, again for each new subject, and gives it back at the end. */
export function usePanelFocus(
  holder: RefObject<View | null>,
  subject: string | undefined,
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
  }, [holder, subject]);
}
