import { useEffect, useRef } from 'react';
import { create } from 'zustand';
import { SECOND } from '../../../../domain/time';
import { usePreference } from '../../../store/preferences';
import { useSession } from '../../../shared/hooks';
import { announce } from '../../../shared/platform/device';
import { haptic } from '../../../shared/platform/haptics';
import { useKeepAwake } from '../../../shared/platform/keepAwake';
import { useAlarm } from '../../../shared/platform/tones';
import { serverNow } from '../../../store/site';
import { showLock } from '../utils/sheetStore';
import type { StandingLock } from './useLocks';

const JUST_NOW_MS = 10 * SECOND;

export function useScreenStaysOn(): [boolean, (on: boolean) => void] {
  return usePreference<boolean>('screenStaysOn', false);
}

/** A drill that turns real is news again. */
function newsKey({ key, since, drill }: StandingLock): string {
  return `${key} ${since} ${drill}`;
}

const useUnsilenced = create<{ keys: readonly string[] }>(() => ({ keys: [] }));

export function silenceAlarm(): void {
  useUnsilenced.setState({ keys: [] });
}

export function useIsSounding(locks: readonly StandingLock[]): boolean {
  return useUnsilenced(({ keys }) =>
    locks.some(lock => keys.includes(newsKey(lock))),
  );
}

/** Others hear and feel a lock until they silence it; whoever set it is shown its sheet instead. Returns whether it sounds. */
export function useLockAlarm(locks: readonly StandingLock[]): boolean {
  const userId = useSession().user.id;
  const [staysOn] = useScreenStaysOn();
  const noticed = useRef(new Set<string>());
  const sounding = useIsSounding(locks);
  useAlarm(sounding);
  useKeepAwake(staysOn || locks.length > 0);

  useEffect(() => {
    for (const lock of locks) {
      const news = newsKey(lock);
      if (noticed.current.has(news)) continue;
      const wasDrill = noticed.current.has(newsKey({ ...lock, drill: true }));
      const own = lock.record?.userId === userId;
      noticed.current.add(news);
      announce(lock.title);
      if (!own) {
        haptic('warning');
        useUnsilenced.setState(({ keys }) => ({ keys: [...keys, news] }));
      } else if (
        wasDrill ||
        serverNow() - Date.parse(lock.since) < JUST_NOW_MS
      ) {
        // In a task of its own: this one has already redrawn every pin.
        setTimeout(showLock, 0, lock.key);
      }
    }
  }, [locks, userId]);

  useEffect(() => {
    const seen = noticed.current;
    return () => {
      seen.clear();
      silenceAlarm();
    };
  }, []);

  return sounding;
}
