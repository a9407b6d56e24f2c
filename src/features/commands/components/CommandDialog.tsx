import { type ReactElement, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { commandInput, type CommandInput } from '../../../../domain/command';
import { namesMatch } from '../../../../domain/emergency';
import { useProblemWords } from '../../../shared/api';
import { Confirmation, Input, Notice } from '../../../shared/components';
import { type SiteState, useSite } from '../../../store/site';
import { useCommandEffect } from '../hooks/useCommandEffect';
import { BarrierPicture } from '../../pictures';
import { useCommandGate } from '../hooks/useCommandGate';
import { useCommandSubject } from '../hooks/useCommandSubject';
import type { CommandFlowState, CommandRequest } from '../types';
import { CommandChoices } from './CommandChoices';

function preselected({ input, durations }: CommandRequest): CommandInput {
  return { ...input, durationSeconds: input.durationSeconds ?? durations?.[0] };
}

function stillApplies(
  { input, lastsWhile }: CommandRequest,
  site: SiteState,
): boolean {
  if (input.barrierId && !site.barriers.has(input.barrierId)) return false;
  return lastsWhile?.(site) ?? true;
}

function Question({
  request,
  flow,
}: {
  request: CommandRequest;
  flow: CommandFlowState;
}): ReactElement {
  const { t } = useTranslation('commands');
  const problemWords = useProblemWords();
  const [input, setInput] = useState(() => preselected(request));
  const [problem, setProblem] = useState<string>();
  const [typed, setTyped] = useState<string | null>(null);
  const sent = useRef(false);
  const { action } = input;
  const { typedName } = request;
  const gate = useCommandGate(input.barrierId, action);
  const subject = useCommandSubject(input);
  const effect = useCommandEffect(input);

  const note =
    request.note ?? (action === 'emergency_passage' ? 'required' : 'optional');
  const moves =
    action === 'open' || action === 'close' || action === 'emergency_passage';
  const naming = typedName !== undefined && typed !== null;
  const ready = gate.allowed && (!naming || namesMatch(typed, typedName));
  const change = (part: Partial<CommandInput>): void => {
    setInput({ ...input, ...part });
    setProblem(undefined);
  };

  const confirm = (): void => {
    if (!ready || sent.current) return;
    const checked = commandInput.safeParse({
      ...input,
      note: input.note?.trim() || null,
      confirmName: typed ?? input.confirmName,
    });
    if (!checked.success) {
      setProblem(problemWords(checked.error.issues[0]?.message ?? ''));
    } else if (note === 'required' && !checked.data.note) {
      setProblem(t('note.missing'));
    } else if (typedName !== undefined && !naming) {
      setTyped('');
    } else {
      sent.current = true;
      void flow.send({ ...request, input: checked.data });
    }
  };

  return (
    <Confirmation
      visible
      title={request.title ?? t(`action.${action}.question`, subject)}
      message={
        naming ? t('typeName', { name: typedName }) : (request.text ?? effect)
      }
      confirmLabel={
        typedName !== undefined && !naming
          ? t('continue')
          : (request.confirmLabel ?? t(`action.${action}.word`))
      }
      danger={request.danger ?? action.startsWith('emergency')}
      disabled={!ready}
      onConfirm={confirm}
      onCancel={flow.cancel}
    >
      {naming ? (
        <Input
          label={t('nameToConfirm')}
          value={typed}
          onChangeText={setTyped}
          onSubmitEditing={confirm}
          error={problem}
          autoFocus
          autoCorrect={false}
          autoCapitalize="none"
        />
      ) : (
        <>
          {moves && input.barrierId && (
            <BarrierPicture barrierId={input.barrierId} />
          )}
          {request.extra}
          <CommandChoices request={request} input={input} onChange={change} />
          {note !== 'none' && (
            <Input
              label={t(`note.${note}`)}
              value={input.note ?? ''}
              onChangeText={text => change({ note: text })}
              onSubmitEditing={confirm}
              error={problem}
              maxLength={500}
            />
          )}
        </>
      )}
      {gate.reason !== null && <Notice tone="warn">{gate.reason}</Notice>}
    </Confirmation>
  );
}

export function CommandDialog({
  flow,
}: {
  flow: CommandFlowState;
}): ReactElement | null {
  const { asking, cancel } = flow;
  const over = useSite(site => asking !== null && !stillApplies(asking, site));
  useEffect(() => {
    if (over) cancel();
  }, [over, cancel]);
  // The flow may outlive this dialog, and must not bring the question back with it.
  useEffect(() => cancel, [cancel]);
  return asking && !over ? <Question request={asking} flow={flow} /> : null;
}
