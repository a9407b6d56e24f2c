import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { usePreference } from '../../../store/preferences';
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

export function useExitChimePreference(): [boolean, (on: boolean) => void] {
  return usePreference('exitChime', true);
}

let noticesInView = 0;

/** For as long as its screen is in front, the caller shows the waiting vehicles itself. */
export function useShowsWaitingVehicles(): void {
  useFocusEffect(
    useCallback(() => {
      noticesInView += 1;
      return () => {
        noticesInView -= 1;
      };
    }, []),
  );
}

export function areWaitingVehiclesInView(): boolean {
  return noticesInView > 0;
}
