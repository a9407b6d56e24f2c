import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { WaitingDenial } from '../../../../domain/denial';
import { Button, Row, Text, toast } from '../../../shared/components';
import { useDesk } from '../../../store/desk';
import { useSite } from '../../../store/site';
import {
  CommandDialog,
  CommandProgress,
  useCommandFlow,
  useCommandGate,
  type CommandRequest,
} from '../../commands';
import { BlockAction } from '../../permissions';
import { MovementPicture } from '../../pictures';
import { wayThrough } from '../utils/needs';
import { AdmitToday } from './AdmitToday';
import { TurnAwayDialog } from './TurnAwayDialog';

interface Props {
  denial: WaitingDenial;
  who: string;
}

/** Its questions close with the card, as soon as any desk has answered. */
export function DenialActions({ denial, who }: Props): ReactElement | null {
  const { t } = useTranslation('desk');
  const { movement, pictureOf } = denial;
  const { barrierId, barrierName: name, direction } = movement;
  const flow = useCommandFlow();
  const gate = useCommandGate(barrierId, 'open');
  const hasCamera = useSite(site => site.barriers.get(barrierId)?.hasCamera);
  const [turningAway, setTurningAway] = useState(false);
  const wanted = useDesk(desk => desk.toLetIn === denial.id);

  const way = wayThrough(denial);
  const label = t(`${way}.word`);
  const blocked = movement.reasonCode === 'blocked';
  const letIn: CommandRequest = {
    input: { action: 'open', barrierId, direction, movementId: movement.id },
    title: t(`${way}.question`, { who, name }),
    text: t(blocked ? 'opensDespiteBlock' : 'opensOnce'),
    confirmLabel: label,
    danger: blocked,
    // Where there is a camera, every Open shows a fresh still.
    extra: pictureOf && !hasCamera && (
      <MovementPicture movementId={pictureOf} barrierName={name} />
    ),
    onEnd: ({ status }) => {
      if (status !== 'done') return;
      flow.dismiss();
      toast(t('modes:waiting.accepted', { name }));
    },
  };
  const mayOpen = gate.allowed && !flow.pending;
  useEffect(() => {
    if (!wanted) return;
    useDesk.setState({ toLetIn: null });
    if (mayOpen) flow.ask(letIn);
  });
  if (!gate.visible) return null;

  return (
    <>
      <Row wrap>
        <Button
          grow
          compact
          kind="bright"
          icon="boom-gate-up"
          label={label}
          accessibilityLabel={`${label}: ${who}`}
          busy={flow.pending}
          disabled={!gate.allowed}
          onPress={() => flow.ask(letIn)}
        />
        <Button
          grow
          compact
          kind="outline"
          label={t('turnAway.word')}
          accessibilityLabel={`${t('turnAway.word')}: ${who}`}
          disabled={flow.pending}
          onPress={() => setTurningAway(true)}
        />
        <BlockAction grow compact movement={movement} />
        <AdmitToday
          movement={movement}
          who={who}
          disabled={!mayOpen}
          onAdmitted={() => void flow.send(letIn)}
        />
      </Row>
      {gate.reason !== null && (
        <Text variant="small" tone="soft">
          {gate.reason}
        </Text>
      )}
      <CommandDialog flow={flow} />
      {!flow.pending && flow.run?.status !== 'done' && (
        <CommandProgress flow={flow} />
      )}
      {turningAway && (
        <TurnAwayDialog
          id={denial.id}
          who={who}
          onClose={() => setTurningAway(false)}
        />
      )}
    </>
  );
}
