import { useEffect, useId } from 'react';
import { create } from 'zustand';

const useOpenOverlays = create<{ ids: string[] }>(() => ({ ids: [] }));

/** react-native-web takes the role from a modal that another lies on, but leaves it to screen readers. */
export function useIsOverlaid(): boolean {
  const id = useId();
  useEffect(() => {
    useOpenOverlays.setState(({ ids }) => ({ ids: [...ids, id] }));
    return () =>
      useOpenOverlays.setState(({ ids }) => ({
        ids: ids.filter(each => each !== id),
      }));
  }, [id]);
  return useOpenOverlays(({ ids }) => ids.slice(0, -1).includes(id));
}
