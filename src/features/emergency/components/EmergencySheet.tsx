import {
  useEffect,
  useLayoutEffect,
  useRef,
  useState,
  useSyncExternalStore,
  type ReactElement,
} from 'react';
import { rootNavigation } from '../../../shared/services/rootNavigation';
import { useIsLive } from '../../../store/site';
import { useLocks, type StandingLock } from '../hooks/useLocks';
import {
  askedLockKey,
  hideLock,
  showLock,
  useEmergencySheet,
} from '../utils/sheetStore';
import { LockSheet } from './LockSheet';

const onNavigation = (notify: () => void): (() => void) =>
  rootNavigation.addListener('state', notify);

function overlap(one: StandingLock, other: StandingLock): boolean {
  const members = new Set(one.record?.members.map(each => each.barrierId));
  return Boolean(
    other.record?.members.some(each => members.has(each.barrierId)),
  );
}

/** Shows the lock that any screen asks for. It stays open through a release, to say which members are still locked on site. */
export function EmergencySheet(): ReactElement | null {
  const locks = useLocks();
  const live = useIsLive();
  const lockKey = useSyncExternalStore(onNavigation, askedLockKey);
  const standing = locks.find(lock => lock.key === lockKey);
  const [last, setLast] = useState(standing);
  const shown = standing ?? (last?.key === lockKey ? last : undefined);
  if (shown !== last) setLast(shown);

  // A link or Forward can name a lock that has been released since.
  useEffect(() => {
    if (live && lockKey && !shown) hideLock();
  }, [live, lockKey, shown]);

  // "Released" must not stand over barriers that have been locked anew.
  const known = useRef(locks);
  useEffect(() => {
    const arrived = locks.filter(
      lock => !known.current.some(({ key }) => key === lock.key),
    );
    known.current = locks;
    if (standing || !shown) return;
    const successor = arrived.find(lock => overlap(shown, lock));
    if (successor) showLock(successor.key);
  }, [locks, standing, shown]);

  const open = shown !== undefined;
  useLayoutEffect(() => {
    useEmergencySheet.setState({ open });
    return () => useEmergencySheet.setState({ open: false });
  }, [open]);

  return shown ? (
    <LockSheet key={shown.key} lock={shown} locks={locks} />
  ) : null;
}
