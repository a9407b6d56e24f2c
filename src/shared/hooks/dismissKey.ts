import { useEffect } from 'react';
import { BackHandler } from 'react-native';

/** Android's Back button. */
export function useDismissKey(enabled: boolean, dismiss: () => void): void {
  useEffect(() => {
    if (!enabled) return;
    const back = BackHandler.addEventListener('hardwareBackPress', () => {
      dismiss();
      return true;
    });
    return () => back.remove();
  }, [enabled, dismiss]);
}
