import type { ReactElement } from 'react';
import type { Barrier } from '../../../../domain/barrier';
import { phrases } from '../../../../domain/words/phrases';
import { Column, IconRow, Toggle } from '../../../shared/components';
import { useNow } from '../../../shared/hooks';
import { CommandFlow, useCommandFlow, useCommandGate } from '../../commands';
import { useWords } from '../hooks/useWords';
import { MODE_ICONS } from '../utils/outputs';
import { convoyRequest, scopeOf } from '../utils/requests';
import { nextChange, stateWord, whoAndWhen } from '../utils/words';

export function ConvoyRow({ barrier }: { barrier: Barrier }): ReactElement {
  const words = useWords();
  const { t } = words;
  const now = useNow();
  const { convoy } = barrier.intent;
  const flow = useCommandFlow();
  const gate = useCommandGate(barrier.id, convoy ? 'convoy_off' : 'convoy_on');
  const noLoop = !convoy && barrier.loopOccupied === null;
  const detail = convoy
    ? phrases(
        `${stateWord(words, true)} ${whoAndWhen(words, convoy)}`,
        barrier.position === 'closed' && t('convoy.betweenVehicles'),
        nextChange(words, { on: true, until: convoy.until }, now),
      )
    : phrases(
        stateWord(words, false),
        t(noLoop ? 'convoy.noLoop' : 'convoy.hint'),
      );
  return (
    <Column gap="sm">
      <IconRow
        icon={MODE_ICONS.convoy}
        title={t('convoy.title')}
        detail={detail}
        right={
          gate.visible && (
            <Toggle
              label={t('convoy.title')}
              value={convoy !== null}
              busy={flow.pending}
              disabled={!gate.allowed || noLoop}
              onRequest={on => flow.ask(convoyRequest(scopeOf(barrier), on))}
            />
          )
        }
      />
      <CommandFlow flow={flow} />
    </Column>
  );
}
