import { useEffect, useRef, useState } from 'react';
import { SECOND } from '../../../../domain/time';
import { usePreference } from '../../../store/preferences';
import { useLiveMessage, useSession } from '../../../shared/hooks';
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

/** Others hear and feel a lock until they silence it; whoever set it is shown its sheet instead. */
export function useLockAlarm(locks: readonly StandingLock[]): {
  sounding: boolean;
  silence(): void;
} {
  const userId = useSession().user.id;
  const [staysOn] = useScreenStaysOn();
  const [unsilenced, setUnsilenced] = useState<readonly string[]>([]);
  const noticed = useRef(new Set<string>());
  /** A record names only who started it, which may not be who made its drill real. */
  const lockedForReal = useRef(new Set<string | null>());
  const sounding = locks.some(lock => unsilenced.includes(newsKey(lock)));
  useAlarm(sounding);
  useKeepAwake(staysOn || locks.length > 0);

  useLiveMessage('command', ({ command }) => {
    if (
      command.action === 'emergency_lock' &&
      command.userId === userId &&
      !command.drill
    )
      lockedForReal.current.add(command.emergencyId);
  });

  useEffect(() => {
    for (const lock of locks) {
      const news = newsKey(lock);
      if (noticed.current.has(news)) continue;
      const wasDrill = noticed.current.has(newsKey({ ...lock, drill: true }));
      const own = wasDrill
        ? lockedForReal.current.has(lock.key)
        : lock.record?.userId === userId;
      noticed.current.add(news);
      announce(lock.title);
      if (!own) {
        haptic('warning');
        setUnsilenced(others => [...others, news]);
      } else if (
        wasDrill ||
        serverNow() - Date.parse(lock.since) < JUST_NOW_MS
      ) {
        // In a task of its own: this one has already redrawn every pin.
        setTimeout(showLock, 0, lock.key);
      }
    }
  }, [locks, userId]);

  return { sounding, silence: () => setUnsilenced([]) };
}
