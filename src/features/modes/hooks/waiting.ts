import { useShallow } from 'zustand/react/shallow';
import { useSite } from '../../../store/site';

/** The barriers with a vehicle at the exit, the longest wait first. */
export function useWaitingBarrierIds(): string[] {
  return useSite(
    useShallow(site => {
      const waiting: [since: string, id: string][] = [];
      for (const { exitWaitingSince, id } of site.barriers.values()) {
        if (exitWaitingSince) waiting.push([exitWaitingSince, id]);
      }
      return waiting.sort().map(([, id]) => id);
    }),
  );
}
