import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Dialog,
  DockingSheet,
  IconRow,
  Notice,
  RoundButton,
  SectionLabel,
  Toggle,
} from '../../../shared/components';
import { useGroups, useSiteName } from '../../../shared/hooks';
import { useBarrierIds } from '../../../store/site';
import {
  CommandDialog,
  commandReasonText,
  useCommandGate,
} from '../../commands';
import { useLockFlow } from '../hooks/useLockFlow';
import type { LockTarget } from '../utils/lockTarget';

function TargetSheet({
  onPick,
  onClose,
}: {
  onPick(target: LockTarget, drill?: { name: string }): void;
  onClose(): void;
}): ReactElement {
  const { t } = useTranslation('emergency');
  const gate = useCommandGate();
  const groups = useGroups();
  const siteName = useSiteName();
  const barrierCount = useBarrierIds().length;
  const [drill, setDrill] = useState(false);
  const pick = (target: LockTarget, name: string): void =>
    onPick(target, drill ? { name } : undefined);

  return (
    <DockingSheet
      modal
      visible
      title={t(drill ? 'whatToDrill' : 'whatToLock')}
      onClose={onClose}
      footer={
        <IconRow
          icon="school"
          tone="warn"
          title={t('drill')}
          detail={t('drillHint')}
          right={
            <Toggle label={t('drill')} value={drill} onRequest={setDrill} />
          }
        />
      }
    >
      {gate.reason !== null && <Notice tone="warn">{gate.reason}</Notice>}
      <IconRow
        icon="shield-lock"
        tone="danger"
        title={t('wholeSite')}
        detail={`${siteName} · ${t('barrierCount', { count: barrierCount })}`}
        onPress={() => pick({ site: true }, siteName)}
      />
      {groups.length > 0 && <SectionLabel>{t('groups')}</SectionLabel>}
      {groups.map(({ id, name, barrierIds }) => (
        <IconRow
          key={id}
          icon="select-group"
          tone="danger"
          title={name}
          detail={t('barrierCount', { count: barrierIds.length })}
          onPress={() => pick({ groupId: id }, name)}
        />
      ))}
    </DockingSheet>
  );
}

/** Three taps: this button, the target, the confirmation. */
export function EmergencyButton(): ReactElement | null {
  const { t } = useTranslation('emergency');
  const gate = useCommandGate();
  const { flow, refused, askToLock } = useLockFlow();
  const [choosing, setChoosing] = useState(false);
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
        disabled={!gate.allowed}
        onPress={() => setChoosing(true)}
      />
      {choosing && (
        <TargetSheet onPick={pick} onClose={() => setChoosing(false)} />
      )}
      <CommandDialog flow={flow} />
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
