import type { ReactElement, ReactNode } from 'react';
import type { Barrier } from '../../../../domain/barrier';
import type { SwitchIntent } from '../../../../domain/policy/intent';
import { phrases } from '../../../../domain/words/phrases';
import { Button, Column, IconRow, Toggle } from '../../../shared/components';
import { useNow } from '../../../shared/hooks';
import type { IconName } from '../../../shared/platform/Icon';
import {
  CommandDialog,
  CommandProgress,
  useCommandFlow,
  useCommandGate,
  type CommandRequest,
} from '../../commands';
import { useWords } from '../hooks/useWords';
import { relayCaveat } from '../utils/relayReport';
import { resumeRequest, scopeOf } from '../utils/requests';
import { switchText } from '../utils/words';
import { RowRemark } from './RowRemark';

interface Props {
  barrier: Barrier;
  outputName: string;
  icon: IconName;
  title: string;
  intent: SwitchIntent;
  /** The hub's report, where a relay is wired. The switch then shows that, and not the wish. */
  relay?: Barrier['nightRelay'];
  hint?: string | false;
  /** A lock keeps it off. */
  blocked?: boolean;
  request: (on: boolean) => CommandRequest;
  children?: ReactNode;
}

/** A switch with its state, the cause and the next change. */
export function SwitchRow({
  barrier,
  outputName,
  icon,
  title,
  intent,
  relay,
  hint,
  blocked,
  request,
  children,
}: Props): ReactElement {
  const words = useWords();
  const { t, time } = words;
  const now = useNow();
  const flow = useCommandFlow();
  const gate = useCommandGate(barrier.id);
  const caveat = relay ? relayCaveat(words, barrier.link, relay, intent) : null;
  const unheard = !relay && barrier.link !== 'connected';
  const idle = gate.allowed && !flow.pending;
  const on = relay ? relay.on === true : intent.on;
  // A green "done" must not stand beside a relay that has not followed.
  const awaitsRelay = flow.run?.status === 'done' && relay?.on === !intent.on;
  // The switch shows off, so it cannot take back a wish that the relay has not followed or reported.
  const stuckOff =
    (relay?.mismatch === true || relay?.on === null) &&
    intent.on &&
    intent.cause !== 'night';

  return (
    <Column>
      <IconRow
        icon={icon}
        title={title}
        tone={caveat?.warns ? 'warn' : 'glow'}
        detail={
          caveat?.text ??
          phrases(
            switchText(words, barrier, outputName, intent, now),
            hint,
            unheard && t('unconfirmed'),
          )
        }
        detailTone={caveat?.warns || unheard ? 'warn' : 'soft'}
        right={
          gate.visible && (
            <Toggle
              label={title}
              value={on}
              busy={flow.pending || caveat?.warns === false}
              disabled={!gate.allowed || (blocked && !on)}
              onRequest={next => flow.ask(request(next))}
            />
          )
        }
      />
      {children}
      {intent.overriding && (
        <RowRemark
          tone="glow"
          text={
            intent.overrideUntil
              ? t('resume.until', { time: time.moment(intent.overrideUntil) })
              : t('resume.untilRelease')
          }
        >
          {gate.visible && (
            <Button
              compact
              kind="outline"
              label={t('resume.action')}
              accessibilityLabel={`${title}: ${t('resume.action')}`}
              disabled={!idle}
              onPress={() =>
                flow.ask(
                  resumeRequest(words, scopeOf(barrier), outputName, title),
                )
              }
            />
          )}
        </RowRemark>
      )}
      {stuckOff && gate.visible && (
        <RowRemark
          tone="soft"
          text={t(relay.on === null ? 'relay.mayBeOn' : 'relay.mayComeOn')}
        >
          <Button
            compact
            kind="outline"
            label={t('switchOff')}
            accessibilityLabel={`${title}: ${t('switchOff')}`}
            disabled={!idle}
            onPress={() => flow.ask(request(false))}
          />
        </RowRemark>
      )}
      <CommandDialog flow={flow} />
      {!awaitsRelay && <CommandProgress flow={flow} />}
    </Column>
  );
}
