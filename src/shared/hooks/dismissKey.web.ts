import { useEffect } from 'react';

/** Escape, unless a modal dialog lies on top and takes it. */
export function useDismissKey(enabled: boolean, dismiss: () => void): void {
  useEffect(() => {
    if (!enabled) return;
    const onKey = (event: KeyboardEvent): void => {
      if (event.key === 'Escape' && !document.querySelector('[aria-modal]'))
        dismiss();
    };
    document.addEventListener('keydown', onKey, true);
    return () => document.removeEventListener('keydown', onKey, true);
  }, [enabled, dismiss]);
}
