import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Emergency } from '../../../../domain/emergency';
import { Button, ChoiceDialog, Row } from '../../../shared/components';
import { useIsWide } from '../../../shared/hooks';
import { useCommandGate, type CommandFlowState } from '../../commands';
import { useMembers } from '../hooks/useLocks';
import { lockTarget, whileStanding } from '../utils/lockTarget';

interface Props {
  emergency: Emergency;
  flow: CommandFlowState;
}

/** Ask again, and let one through. Neither waits for the other's answer. */
export function LockActions({ emergency, flow }: Props): ReactElement {
  const { t } = useTranslation('emergency');
  const gate = useCommandGate();
  const members = useMembers(emergency);
  const wide = useIsWide();
  const [choosing, setChoosing] = useState(false);

  const { drill, name } = emergency;
  const reachable = members.filter(member => member.link !== 'offline');
  const letThrough = (id: string | undefined): void => {
    setChoosing(false);
    const member = reachable.find(each => each.id === id);
    if (member)
      flow.ask({
        input: { action: 'emergency_passage', barrierId: member.id },
        typedName: member.name,
        lastsWhile: whileStanding(emergency),
      });
  };
  const canAsk = gate.allowed && reachable.length > 0;

  return (
    <>
      <Row wrap>
        <Button
          grow
          stacked={!wide}
          kind="outline"
          icon="refresh"
          label={t('askAgain')}
          // Asking again would lock the whole target.
          disabled={!canAsk || emergency.notLocked.length > 0}
          onPress={() =>
            flow.ask({
              input: {
                action: 'emergency_lock',
                ...lockTarget(emergency),
                drill,
              },
              title: t('askAgainQuestion', { name }),
              text: t('askAgainText'),
              confirmLabel: t('askAgain'),
              lastsWhile: whileStanding(emergency),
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
      {choosing && (
        <ChoiceDialog
          visible
          title={t('letThroughWhere')}
          options={reachable.map(member => ({
            value: member.id,
            label: member.name,
          }))}
          selected={[]}
          onPick={letThrough}
          onClose={() => setChoosing(false)}
        />
      )}
    </>
  );
}
