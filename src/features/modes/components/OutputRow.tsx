import type { ReactElement } from 'react';
import type { Barrier } from '../../../../domain/barrier';
import { isForcedOff } from '../../../../domain/policy/intent';
import { SECOND } from '../../../../domain/time';
import { phrases } from '../../../../domain/words/phrases';
import { Button, Column, IconRow } from '../../../shared/components';
import { CommandFlow, useCommandFlow, useCommandGate } from '../../commands';
import { useWords } from '../hooks/useWords';
import { labelOf, OUTPUT_ICONS, type Output } from '../utils/outputs';
import { outputRequest, scopeOf } from '../utils/requests';
import { SwitchRow } from './SwitchRow';

interface Props {
  barrier: Barrier;
  output: Output;
}

function PulseRow({
  barrier,
  output,
  blocked,
}: Props & { blocked: boolean }): ReactElement {
  const words = useWords();
  const { t } = words;
  const flow = useCommandFlow();
  const gate = useCommandGate(barrier.id);
  return (
    <Column gap="sm">
      <IconRow
        icon={OUTPUT_ICONS[output.icon]}
        title={labelOf(output)}
        detail={phrases(
          t('output.pulseLength', { seconds: output.pulseMs / SECOND }),
          output.on && t(output.mismatch ? 'output.stuckOn' : 'output.pulsing'),
          blocked && t('cause.lock'),
        )}
        detailTone={output.mismatch ? 'warn' : 'soft'}
        right={
          gate.visible && (
            <Button
              compact
              kind="outline"
              label={t('output.pulse')}
              accessibilityLabel={`${labelOf(output)}: ${t('output.pulse')}`}
              busy={flow.pending}
              disabled={!gate.allowed || blocked}
              onPress={() =>
                flow.ask(outputRequest(words, scopeOf(barrier), [output], true))
              }
            />
          )
        }
      />
      <CommandFlow flow={flow} />
    </Column>
  );
}

export function OutputRow({ barrier, output }: Props): ReactElement | null {
  const words = useWords();
  const intent = barrier.intent.outputs[output.name];
  if (!intent) return null;
  const blocked = isForcedOff(intent);
  if (output.kind === 'pulse') {
    return <PulseRow barrier={barrier} output={output} blocked={blocked} />;
  }
  return (
    <SwitchRow
      barrier={barrier}
      outputName={output.name}
      icon={OUTPUT_ICONS[output.icon]}
      title={labelOf(output)}
      intent={intent}
      relay={output}
      hint={
        output.inEmergency === 'on' &&
        barrier.lock !== 'emergency' &&
        words.t('output.onInEmergency')
      }
      blocked={blocked}
      request={on => outputRequest(words, scopeOf(barrier), [output], on)}
    />
  );
}
