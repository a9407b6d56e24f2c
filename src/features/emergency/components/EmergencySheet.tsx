import { useNavigation } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { useLocks } from '../hooks/useLocks';
import { hideLock, useEmergencySheet } from '../utils/sheetStore';
import { LockSheet } from './LockSheet';

/** Shows the lock that any screen asks for. It stays open through a release, to say which members are still locked on site. */
export function EmergencySheet(): ReactElement | null {
  const locks = useLocks();
  const navigation = useNavigation();
  const lockKey = useEmergencySheet(sheet => sheet.lockKey);
  const standing = locks.find(lock => lock.key === lockKey);
  const [last, setLast] = useState(standing);
  if (standing && standing !== last) setLast(standing);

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
