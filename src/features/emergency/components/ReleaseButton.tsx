import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Emergency } from '../../../../domain/emergency';
import { Button } from '../../../shared/components';
import { useCommandGate, type CommandFlowState } from '../../commands';
import { lockTarget, whileStanding } from '../utils/lockTarget';
import { ReleaseEffects } from './ReleaseEffects';

interface Props {
  emergency: Emergency;
  flow: CommandFlowState;
}

/** It never waits for the answer to another command. */
export function ReleaseButton({ emergency, flow }: Props): ReactElement {
  const { t } = useTranslation('emergency');
  const gate = useCommandGate();
  const { id, drill, name } = emergency;
  return (
    <Button
      kind="dangerOutline"
      icon="lock-open-variant"
      label={t('release')}
      disabled={!gate.allowed}
      onPress={() =>
        flow.ask({
          input: {
            action: 'emergency_release',
            ...lockTarget(emergency),
            emergencyId: id,
            drill,
          },
          title: drill ? t('endDrillQuestion', { name }) : undefined,
          extra: <ReleaseEffects emergencyId={id} />,
          typedName: name,
          lastsWhile: whileStanding(emergency),
        })
      }
    />
  );
}
