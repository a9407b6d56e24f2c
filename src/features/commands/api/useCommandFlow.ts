import { useCallback, useEffect, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useApi } from '../../../shared/api';
import { toast } from '../../../shared/components';
import { useLiveMessage } from '../../../shared/hooks';
import { haptic } from '../../../shared/platform/haptics';
import { useSite } from '../../../store/site';
import { CommandInbox, isSignedInWith, runCommand } from './runCommand';
import type { CommandFlowState, CommandRequest, CommandRun } from '../types';
import { commandReasonText, failureTitle } from '../utils/commandWords';

/** Confirm, pending, result. Render it with `CommandFlow`. */
export function useCommandFlow(): CommandFlowState {
  const api = useApi();
  const { t } = useTranslation('commands');
  const [asking, ask] = useState<CommandRequest | null>(null);
  const [run, setRun] = useState<CommandFlowState['run']>(null);
  const sentCount = useRef(0);
  const inboxes = useRef(new Set<CommandInbox>());
  /** The command whose progress is on the screen. */
  const shown = useRef<CommandInbox | null>(null);

  useLiveMessage('command', ({ command }) => {
    inboxes.current.forEach(inbox => inbox.put(command));
    // A hub can still answer after the command has ended.
    if (command.id === run?.command?.id && run.status !== 'pending')
      setRun(ended =>
        ended?.serial === run.serial ? { ...ended, command } : ended,
      );
  });
  useEffect(
    () => () => {
      shown.current = null;
    },
    [],
  );

  const send = useCallback(
    async ({ input, doneText, onEnd }: CommandRequest): Promise<CommandRun> => {
      const inbox = new CommandInbox();
      const serial = ++sentCount.current;
      const show = (next: CommandRun): void => {
        if (shown.current === inbox) setRun({ ...next, serial, doneText });
      };
      shown.current = inbox;
      inboxes.current.add(inbox);
      ask(null);
      show({ input, status: 'pending', reason: null, command: null });
      haptic('tap');

      const ended = await runCommand(api, input, inbox, show);
      inboxes.current.delete(inbox);
      if (!isSignedInWith(api)) return ended;
      haptic(ended.status === 'done' ? 'success' : 'error');
      show(ended);
      if (ended.status !== 'done' && shown.current !== inbox) {
        const barrier = useSite.getState().barriers.get(input.barrierId ?? '');
        const parts = [
          barrier?.name,
          failureTitle(t, ended),
          commandReasonText(t, ended.reason),
        ];
        toast(parts.filter(Boolean).join(' · '));
      }
      onEnd?.(ended);
      return ended;
    },
    [api, t],
  );
  const cancel = useCallback(() => ask(null), []);
  const dismiss = useCallback(() => {
    shown.current = null;
    setRun(null);
  }, []);

  return useMemo(
    () => ({
      ask,
      send,
      asking,
      cancel,
      run,
      pending: run?.status === 'pending',
      dismiss,
    }),
    [send, asking, cancel, run, dismiss],
  );
}
