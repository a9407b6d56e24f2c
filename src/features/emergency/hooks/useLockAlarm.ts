import { useEffect, useRef, useState } from 'react';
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
function newsKey({ key, drill }: StandingLock): string {
  return `${key} ${drill}`;
}

/** Others hear and feel a lock until they silence it; whoever set it is shown its sheet instead. */
export function useLockAlarm(locks: readonly StandingLock[]): {
  sounding: boolean;
  silence(): void;
} {
  const userId = useSession().user.id;
  const [staysOn] = useScreenStaysOn();
  const [silenced, setSilenced] = useState<readonly string[]>([]);
  const noticed = useRef(new Set<string>());
  const sounding = locks.some(
    lock => lock.record?.userId !== userId && !silenced.includes(newsKey(lock)),
  );
  useAlarm(sounding);
  useKeepAwake(staysOn || locks.length > 0);

  useEffect(() => {
    for (const lock of locks.filter(
      each => !noticed.current.has(newsKey(each)),
    )) {
      noticed.current.add(newsKey(lock));
      announce(lock.title);
      if (lock.record?.userId !== userId) haptic('warning');
      else if (serverNow() - Date.parse(lock.since) < JUST_NOW_MS)
        showLock(lock.key);
    }
  }, [locks, userId]);

  return { sounding, silence: () => setSilenced(locks.map(newsKey)) };
}
