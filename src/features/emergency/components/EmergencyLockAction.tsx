import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { isSameTarget, isSite, targetOf } from '../../../../domain/command';
import {
  Button,
  Column,
  IconRow,
  StatusCard,
} from '../../../shared/components';
import { useBarrier } from '../../../store/site';
import { CommandDialog, CommandProgress, useCommandGate } from '../../commands';
import { useLockFlow } from '../hooks/useLockFlow';
import { useLocks, type StandingLock } from '../hooks/useLocks';
import { showLock } from '../utils/sheetStore';
import { LockWithoutLink } from './LockWithoutLink';

/** The locks that stand over a barrier or a group, and the button for one of its own. */
export function EmergencyLockAction(
  props: { barrierId: string } | { groupId: string },
): ReactElement | null {
  const { t } = useTranslation('emergency');
  const target = targetOf(props);
  const barrier = useBarrier(target.barrierId);
  const gate = useCommandGate(target.barrierId, 'emergency_lock');
  const { flow, refused, askToLock } = useLockFlow();

  const isOver = ({ record }: StandingLock): boolean =>
    record
      ? (isSite(record) && record.notLocked.length === 0) ||
        isSameTarget(record, target) ||
        record.members.some(member => member.barrierId === target.barrierId)
      : Boolean(barrier?.emergency);
  const over = useLocks().filter(isOver);
  const hasOwn = over.some(
    ({ record, drill }) =>
      record?.notLocked.length === 0 && !drill && isSameTarget(record, target),
  );
  if (over.length === 0 && !gate.visible) return null;

  return (
    <Column>
      {over.map(lock => (
        <StatusCard key={lock.key} outlined tone="danger">
          <IconRow
            icon="shield-lock"
            tone="danger"
            title={lock.title}
            detail={t(gate.visible ? 'openToRelease' : 'openToSee')}
            onPress={() => showLock(lock.key)}
          />
        </StatusCard>
      ))}
      {gate.visible && !hasOwn && (
        <Button
          kind="danger"
          icon="shield-lock"
          label={t('lock')}
          disabled={!gate.allowed}
          onPress={() => askToLock(props)}
        />
      )}
      <CommandDialog flow={flow} />
      <LockWithoutLink flow={flow} />
      {(refused || (flow.pending && !hasOwn)) && (
        <CommandProgress flow={flow} />
      )}
    </Column>
  );
}
