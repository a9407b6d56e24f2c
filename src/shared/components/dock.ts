import { useNavigation } from '@react-navigation/native';
import { createContext, useContext } from 'react';

/** Closes the panel beside a list. Inside one, a `Screen` draws itself as that panel. */
export const DockContext = createContext<(() => void) | null>(null);

/** Leaves the screen, or only the panel if the screen is docked beside its list. */
export function useLeave(): () => void {
  const navigation = useNavigation();
  return useContext(DockContext) ?? (() => navigation.goBack());
}
