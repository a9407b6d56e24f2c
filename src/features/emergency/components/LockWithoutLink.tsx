import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Dialog, Notice } from '../../../shared/components';
import { useIsLive } from '../../../store/site';
import { CommandProgress, type CommandFlowState } from '../../commands';
import { Unrecorded } from './Unrecorded';

/** With the live link down no strip or sheet appears, so this shows what became of a lock. */
export function LockWithoutLink({
  flow,
}: {
  flow: CommandFlowState;
}): ReactElement {
  const { t } = useTranslation('emergency');
  const { t: commandWords } = useTranslation('commands');
  const live = useIsLive();
  const command = flow.run?.command;
  return (
    <Dialog
      visible={!live && (flow.pending || Boolean(command))}
      tone="danger"
      icon="shield-lock"
      title={t('lock')}
      onClose={flow.dismiss}
      actions={<Button grow label={t('dismiss')} onPress={flow.dismiss} />}
    >
      <CommandProgress flow={flow} lasting />
      <Unrecorded lock={command} />
      <Notice tone="warn">{commandWords('withoutLink')}</Notice>
    </Dialog>
  );
}
