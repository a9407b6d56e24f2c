import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { MovementDetail } from '../../../../domain/movement';
import { Button, Row, Text } from '../../../shared/components';
import { useCan } from '../../../shared/hooks';
import type { Routes } from '../../../shared/types/navigation';
import { useBarrier } from '../../../store/site';
import { CommandFlow, useCommandFlow, useCommandGate } from '../../commands';
import { BlockAction } from '../../permissions';

interface Props {
  movement: MovementDetail;
  /** Called before another screen is opened. */
  onLeave: () => void;
}

/** What the role can do about a movement. */
export function NextSteps({ movement, onLeave }: Props): ReactElement {
  const { t } = useTranslation('history');
  const navigation = useNavigation();
  const { id, barrierId, direction, permissionId, checks } = movement;
  const flow = useCommandFlow();
  const gate = useCommandGate(barrierId, 'open');
  const stillExists = useBarrier(barrierId) !== undefined;
  const mayEdit = useCan('administer');
  const mayOpen = gate.visible && stillExists && movement.result === 'denied';
  const isUnknown =
    checks.some(({ check, passed }) => check === 'credential' && !passed) &&
    (movement.plate ?? movement.reading) !== null;

  function edit(params: Routes['PermissionForm']): void {
    onLeave();
    navigation.navigate('PermissionForm', params);
  }

  return (
    <>
      <CommandFlow flow={flow} />
      {mayOpen && gate.reason ? (
        <Text variant="small" tone="soft">
          {gate.reason}
        </Text>
      ) : null}
      <Row wrap>
        {mayEdit && permissionId ? (
          <Button
            grow
            kind="outline"
            label={t('step.edit')}
            onPress={() => edit({ id: permissionId })}
          />
        ) : null}
        {mayEdit && isUnknown && (
          <Button
            grow
            kind="outline"
            label={t('step.create')}
            onPress={() => edit({ movementId: id })}
          />
        )}
        <BlockAction grow movement={movement} />
        {mayOpen && (
          <Button
            grow
            kind="bright"
            label={t('step.open')}
            disabled={!gate.allowed || flow.pending}
            onPress={() =>
              flow.ask({
                input: { action: 'open', barrierId, direction, movementId: id },
              })
            }
          />
        )}
      </Row>
    </>
  );
}
