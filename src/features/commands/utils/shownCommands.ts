import { useEffect } from 'react';
import { create } from 'zustand';

/** The commands whose progress is on the screen beside the control that sent them. */
export const useShownCommands = create<{ ids: readonly string[] }>(() => ({
  ids: [],
}));

export function useShowsCommand(id: string | undefined): void {
  useEffect(() => {
    if (!id) return undefined;
    useShownCommands.setState(({ ids }) => ({ ids: [...ids, id] }));
    return () =>
      useShownCommands.setState(({ ids }) => ({
        ids: ids.filter(each => each !== id),
      }));
  }, [id]);
}
