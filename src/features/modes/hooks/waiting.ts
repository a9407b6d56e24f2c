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

/** A barrier's id, or undefined for all of them. */
const inView: (string | undefined)[] = [];

/** For as long as its screen is in front, the caller shows the vehicles waiting at one barrier, or at all. */
export function useShowsWaitingVehicles(barrierId?: string): void {
  useFocusEffect(
    useCallback(() => {
      inView.push(barrierId);
      return () => void inView.splice(inView.indexOf(barrierId), 1);
    }, [barrierId]),
  );
}

export function isWaitingVehicleInView(barrierId: string): boolean {
  return inView.includes(undefined) || inView.includes(barrierId);
}
