import type { ReactElement } from 'react';
import { phrases } from '../../../../domain/words/phrases';
import {
  Button,
  Column,
  IconRow,
  IconText,
  Row,
} from '../../../shared/components';
import type { IconName } from '../../../shared/platform/Icon';
import {
  CommandFlow,
  useCommandFlow,
  useCommandGate,
  type CommandRequest,
} from '../../commands';
import { useWords } from '../hooks/useWords';
import { fewNames } from '../utils/words';
import { RowRemark } from './RowRemark';

interface Props {
  icon: IconName;
  title: string;
  /** For each member that has this switch; null where its hub has not said. */
  states: (boolean | null)[];
  /** The names of the members whose relay disagrees with what is wanted of it. */
  disagreeing?: string[];
  pulse?: boolean;
  request: (on: boolean) => CommandRequest;
  /** Given while a user's choice overrides a rule at some member. */
  resume?: (() => CommandRequest) | false;
}

/** One switch across many barriers. They can differ, so it has On and Off in place of a toggle. */
export function TallyRow({
  icon,
  title,
  states,
  disagreeing = [],
  pulse,
  request,
  resume,
}: Props): ReactElement {
  const words = useWords();
  const { t } = words;
  const flow = useCommandFlow();
  const gate = useCommandGate();
  const count = (state: boolean | null): number =>
    states.filter(each => each === state).length;
  const button = (label: string, ask: () => CommandRequest): ReactElement => (
    <Button
      compact
      kind="outline"
      label={label}
      accessibilityLabel={`${title}: ${label}`}
      disabled={!gate.allowed || flow.pending}
      onPress={() => flow.ask(ask())}
    />
  );
  const detail = pulse
    ? t('tally.pulse', { count: states.length })
    : phrases(
        t('tally.on', { on: count(true), total: states.length }),
        count(null) > 0 && t('tally.unknown', { count: count(null) }),
      );
  return (
    <Column gap="sm">
      <IconRow
        icon={icon}
        title={title}
        detail={detail}
        right={
          gate.visible && (
            <Row gap="sm">
              {button(t(pulse ? 'output.pulse' : 'state.on'), () =>
                request(true),
              )}
              {!pulse && button(t('state.off'), () => request(false))}
            </Row>
          )
        }
      />
      {disagreeing.length > 0 && (
        <IconText icon="alert" tone="warn">
          {t('tally.disagrees', {
            names: fewNames(words, disagreeing),
            output: title,
          })}
        </IconText>
      )}
      {resume && (
        <RowRemark tone="glow" text={t('tally.byHand')}>
          {gate.visible && button(t('resume.action'), resume)}
        </RowRemark>
      )}
      <CommandFlow flow={flow} />
    </Column>
  );
}
