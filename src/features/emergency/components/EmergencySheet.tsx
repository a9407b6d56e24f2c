import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { tab } from '../../../shared/platform/tab';
import { useLocks, type StandingLock } from '../hooks/useLocks';
import { hideLock, showLock, useEmergencySheet } from '../utils/sheetStore';
import { LockSheet } from './LockSheet';

function overlap(one: StandingLock, other: StandingLock): boolean {
  const members = new Set(one.record?.members.map(each => each.barrierId));
  return Boolean(
    other.record?.members.some(each => members.has(each.barrierId)),
  );
}

/** Shows the lock that any screen asks for. It stays open through a release, to say which members are still locked on site. */
export function EmergencySheet(): ReactElement | null {
  const locks = useLocks();
  const navigation = useNavigation();
  const lockKey = useEmergencySheet(sheet => sheet.lockKey);
  const standing = locks.find(lock => lock.key === lockKey);
  const [last, setLast] = useState(standing);
  if (standing && standing !== last) setLast(standing);

  // Read at once: the navigator's first state hides the sheet, before the locks have arrived.
  const [openBeforeReload, setOpenBeforeReload] = useState(tab.readOpenLock);
  const restored = locks.find(lock => lock.key === openBeforeReload)?.key;
  useEffect(() => {
    if (!restored) return;
    showLock(restored);
    setOpenBeforeReload(null);
  }, [restored]);

  // "Released" must not stand over barriers that have been locked anew.
  const known = useRef(locks);
  useEffect(() => {
    const arrived = locks.filter(
      lock => !known.current.some(({ key }) => key === lock.key),
    );
    known.current = locks;
    if (standing || last?.key !== lockKey) return;
    const successor = arrived.find(lock => overlap(last, lock));
    if (successor) showLock(successor.key);
  }, [locks, standing, last, lockKey]);

  useEffect(() => {
    const stopListening = navigation.addListener('state', hideLock);
    return () => {
      stopListening();
      hideLock();
    };
  }, [navigation]);

  return last?.key === lockKey ? (
    <LockSheet key={last.key} lock={last} locks={locks} />
  ) : null;
}
