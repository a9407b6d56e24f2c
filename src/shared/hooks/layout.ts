import { NavigationContext } from '@react-navigation/native';
import { useCallback, useContext, useSyncExternalStore } from 'react';
import { useWindowDimensions } from 'react-native';
import { RAIL_WIDTH, WIDE_FROM } from '../constants/theme';

export function useIsWide(): boolean {
  return useWindowDimensions().width >= WIDE_FROM;
}

/** What the rail leaves of the window. */
export function useScreenWidth(): number {
  const { width } = useWindowDimensions();
  return width >= WIDE_FROM ? width - RAIL_WIDTH : width;
}

/** True while another screen lies over this component's own. The app frame is never covered. */
export function useIsCovered(): boolean {
  const navigation = useContext(NavigationContext);
  const subscribe = useCallback(
    (notify: () => void) => {
      const stops = [
        navigation?.addListener('focus', notify),
        navigation?.addListener('blur', notify),
      ];
      return () => stops.forEach(stop => stop?.());
    },
    [navigation],
  );
  return useSyncExternalStore(
    subscribe,
    () => navigation?.isFocused() === false,
  );
}
