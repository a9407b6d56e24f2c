import { NavigationContainerRefContext } from '@react-navigation/native';
import type { NavigationState } from '@react-navigation/native';
import { useContext, useEffect, useState } from 'react';

/** The one stack, also from outside its screens. It holds only the screens that this role may open. */
export function useRootStack(): NavigationState | undefined {
  const root = useContext(NavigationContainerRefContext);
  const [state, setState] = useState<NavigationState>();
  useEffect(() => {
    const read = (): void => setState(root?.getRootState());
    read();
    return root?.addListener('state', read);
  }, [root]);
  return state;
}
