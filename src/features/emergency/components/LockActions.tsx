import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Barrier } from '../../../../domain/barrier';
import type { Emergency } from '../../../../domain/emergency';
import { Button, ChoiceDialog, Column, Row } from '../../../shared/components';
import { useIsWide } from '../../../shared/hooks';
import {
  CommandDialog,
  useCommandGate,
  type CommandFlowState,
} from '../../commands';
import { ReleaseEffects } from './ReleaseEffects';

interface Props {
  emergency: Emergency;
  members: readonly Barrier[];
  flow: CommandFlowState;
}

/** Ask again, let one through, release. None waits for another's answer. */
export function LockActions({
  emergency,
  members,
  flow,
}: Props): ReactElement | null {
  const { t } = useTranslation('emergency');
  const gate = useCommandGate();
  const wide = useIsWide();
  const [choosing, setChoosing] = useState(false);
  if (!gate.visible) return null;

  const { barrierId, groupId, site, drill, name } = emergency;
  const target = { barrierId, groupId, site };
  const reachable = members.filter(member => member.link !== 'offline');
  const letThrough = (id: string | undefined): void => {
    setChoosing(false);
    const member = reachable.find(each => each.id === id);
    if (member)
      flow.ask({
        input: { action: 'emergency_passage', barrierId: member.id },
        typedName: member.name,
      });
  };
  const canAsk = gate.allowed && reachable.length > 0;

  return (
    <Column>
      <Row wrap>
        <Button
          grow
          stacked={!wide}
          kind="outline"
          icon="refresh"
          label={t('askAgain')}
          disabled={!canAsk}
          onPress={() =>
            flow.ask({
              input: { action: 'emergency_lock', ...target, drill },
              title: t('askAgainQuestion', { name }),
              text: t('askAgainText'),
              confirmLabel: t('askAgain'),
            })
          }
        />
        <Button
          grow
          stacked={!wide}
          kind="outline"
          icon="ambulance"
          label={t('letThrough')}
          disabled={!canAsk}
          onPress={() =>
            members.length > 1 ? setChoosing(true) : letThrough(members[0]?.id)
          }
        />
      </Row>
      <Button
        kind="dangerOutline"
        icon="lock-open-variant"
        label={t('release')}
        disabled={!gate.allowed}
        onPress={() =>
          flow.ask({
            input: { action: 'emergency_release', ...target },
            title: drill ? t('endDrillQuestion', { name }) : undefined,
            extra: <ReleaseEffects emergencyId={emergency.id} />,
            typedName: name,
          })
        }
      />
      <ChoiceDialog
        visible={choosing}
        title={t('letThroughWhere')}
        options={reachable.map(member => ({
          value: member.id,
          label: member.name,
        }))}
        selected={[]}
        onPick={letThrough}
        onClose={() => setChoosing(false)}
      />
      <CommandDialog flow={flow} />
    </Column>
  );
}
