import { CommonActions } from '@react-navigation/native';
import { create } from 'zustand';
import {
  LOCK_PARAM,
  rootNavigation,
} from '../../../shared/services/rootNavigation';

/** The lock that the address asks for. */
export function askedLockKey(): string | undefined {
  if (!rootNavigation.isReady()) return undefined;
  const params = rootNavigation.getCurrentRoute()?.params ?? {};
  const key: unknown = Reflect.get(params, LOCK_PARAM);
  return typeof key === 'string' ? key : undefined;
}

function askFor(lockKey: string | undefined): void {
  if (rootNavigation.isReady() && lockKey !== askedLockKey())
    rootNavigation.dispatch(CommonActions.setParams({ [LOCK_PARAM]: lockKey }));
}

/** Opens the emergency sheet over whichever screen is in front. */
export function showLock(lockKey: string): void {
  askFor(lockKey);
}

export function hideLock(): void {
  askFor(undefined);
}

export const useEmergencySheet = create(() => ({ open: false }));

export function useIsLockSheetOpen(): boolean {
  return useEmergencySheet(sheet => sheet.open);
}
