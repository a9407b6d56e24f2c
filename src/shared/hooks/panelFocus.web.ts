import { useEffect, type RefObject } from 'react';
import type { View } from 'react-native';

/** A browser drops the focus when the control that has it is removed or disabled. */
function isFocusLost(): boolean {
  const focused = document.activeElement;
  return !focused || focused === document.body || focused.matches(':disabled');
}

/** Takes the focus to the sheet inside `holder`, again for each new subject, and gives it back at the end. */
export function usePanelFocus(
  holder: RefObject<View | null>,
  subject: string | undefined,
): void {
  useEffect(() => {
    const element = holder.current as unknown as HTMLElement | null;
    const panel = element?.querySelector<HTMLElement>('[role=dialog]');
    if (!panel) return undefined;
    const opener = document.activeElement as HTMLElement | null;
    panel.tabIndex = -1;
    panel.focus({ preventScroll: true });
    const catchFocus = (): void => {
      if (isFocusLost()) panel.focus({ preventScroll: true });
    };
    // Not at once: on its way to the next control, the focus is nowhere too.
    const changes = new MutationObserver(() => setTimeout(catchFocus));
    changes.observe(panel, {
      subtree: true,
      childList: true,
      attributes: true,
    });
    return () => {
      changes.disconnect();
      if (isFocusLost()) opener?.focus({ preventScroll: true });
    };
  }, [holder, subject]);
}
