import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Dialog,
  Notice,
  RoundButton,
} from '../../../shared/components';
import { useGroups } from '../../../shared/hooks';
import { useBarrierIds, useIsLive } from '../../../store/site';
import {
  CommandDialog,
  commandReasonText,
  useCommandGate,
} from '../../commands';
import { useLockFlow } from '../hooks/useLockFlow';
import { LockWithoutLink } from './LockWithoutLink';
import { TargetSheet } from './TargetSheet';

/** Three taps: this button, the target, the confirmation. */
export function EmergencyButton(): ReactElement | null {
  const { t } = useTranslation('emergency');
  const gate = useCommandGate(null, 'emergency_lock');
  const { flow, refused, askToLock } = useLockFlow();
  const [choosing, setChoosing] = useState(false);
  const live = useIsLive();
  const nothingToLock = useBarrierIds().length === 0 && live;
  // Fetched ahead, so that the targets are there at the first tap.
  useGroups();
  if (!gate.visible) return null;

  const pick: typeof askToLock = (...choice) => {
    setChoosing(false);
    askToLock(...choice);
  };
  return (
    <>
      <RoundButton
        large
        danger
        icon="shield-lock"
        label={t('lock')}
        disabled={nothingToLock}
        onPress={() => setChoosing(true)}
      />
      {choosing && (
        <TargetSheet onPick={pick} onClose={() => setChoosing(false)} />
      )}
      <CommandDialog flow={flow} />
      <LockWithoutLink flow={flow} />
      <Dialog
        visible={refused}
        tone="danger"
        icon="alert-circle"
        title={t('notConfirmed')}
        onClose={flow.dismiss}
        actions={<Button grow label={t('dismiss')} onPress={flow.dismiss} />}
      >
        <Notice tone="danger">
          {commandReasonText(t, flow.run?.reason ?? null)}
        </Notice>
      </Dialog>
    </>
  );
}
