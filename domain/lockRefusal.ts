import type { Lock } from './vocabulary';

export type LockRefusal = 'emergency_lock' | 'barrier_locked';

/** Why a barrier under this lock does not open. */
export function lockRefusal(lock: Lock): LockRefusal | null {
  if (lock === 'none') return null;
  return lock === 'emergency' ? 'emergency_lock' : 'barrier_locked';
}

export function isLockRefusal(reason: string | null): reason is LockRefusal {
  return reason === 'emergency_lock' || reason === 'barrier_locked';
}
