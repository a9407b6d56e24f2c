import { useEffect } from 'react';

/** Null where the browser has no wake lock or refuses it: a hidden tab, a low battery. */
async function requestLock(): Promise<WakeLockSentinel | null> {
  try {
    return await navigator.wakeLock.request('screen');
  } catch {
    return null;
  }
}

export function useKeepAwake(on: boolean): void {
  useEffect(() => {
    if (!on) {
      return undefined;
    }
    let lock = requestLock();
    // The browser drops the lock whenever the tab is hidden.
    const renew = (): void => {
      lock = requestLock();
    };
    document.addEventListener('visibilitychange', renew);
    return () => {
      document.removeEventListener('visibilitychange', renew);
      void lock.then(held => held?.release());
    };
  }, [on]);
}
