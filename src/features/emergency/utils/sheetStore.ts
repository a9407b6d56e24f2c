import { create } from 'zustand';
import { tab } from '../../../shared/platform/tab';

interface SheetState {
  /** The lock that the emergency sheet shows. Any screen can open it. */
  lockKey: string | null;
}

export const useEmergencySheet = create<SheetState>(() => ({ lockKey: null }));
useEmergencySheet.subscribe(({ lockKey }) => tab.keepOpenLock(lockKey));

export function showLock(lockKey: string): void {
  useEmergencySheet.setState({ lockKey });
}

export function hideLock(): void {
  useEmergencySheet.setState({ lockKey: null });
}

export function useIsLockSheetOpen(): boolean {
  return useEmergencySheet(sheet => sheet.lockKey !== null);
}
