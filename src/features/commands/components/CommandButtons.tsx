import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Column, Row, Text } from '../../../shared/components';
import { useIsWide } from '../../../shared/hooks';
import { useBarrier } from '../../../store/site';
import { useCommandFlow } from '../api/useCommandFlow';
import { useCommandGate } from '../hooks/useCommandGate';
import { TYPE_ICONS } from '../utils/stateLook';
import { CommandFlow } from './CommandFlow';
import { OutstandingCommands } from './OutstandingCommands';

type Action = 'open' | 'close' | 'lock' | 'unlock';

const KEEP_OPEN_SECONDS = [null, 600, 3600, 14_400];

/** Open, Close, and Lock or Unlock. A group has both, as its members may differ. */
export function CommandButtons({
  target,
}: {
  target: { barrierId: string } | { groupId: string };
}): ReactElement | null {
  const { t } = useTranslation('commands');
  const barrierId = 'barrierId' in target ? target.barrierId : null;
  const barrier = useBarrier(barrierId);
  const wide = useIsWide();
  const flow = useCommandFlow();
  const gate = useCommandGate(barrierId);
  const openGate = useCommandGate(barrierId, 'open');
  if (!gate.visible) return null;

  const shapes = TYPE_ICONS[barrier?.type ?? 'barrier'];
  const icons = {
    open: shapes.open,
    close: shapes.closed,
    lock: 'lock',
    unlock: 'lock-open-variant',
  } as const;
  const ask = (action: Action): void =>
    flow.ask({
      input: { action, ...target },
      askDirection: action === 'open' && barrierId !== null,
      durations: action === 'open' ? KEEP_OPEN_SECONDS : undefined,
    });
  const button = (action: Action): ReactElement => (
    <Button
      grow
      stacked={barrier && !wide}
      kind={action === 'open' ? 'bright' : 'outline'}
      icon={icons[action]}
      label={t(`action.${action}.word`)}
      disabled={flow.pending || !(action === 'open' ? openGate : gate).allowed}
      onPress={() => ask(action)}
    />
  );

  return (
    <Column>
      <Row wrap>
        {button('open')}
        {button('close')}
        {barrier && button(barrier.intent.locked ? 'unlock' : 'lock')}
      </Row>
      {!barrier && (
        <Row wrap>
          {button('lock')}
          {button('unlock')}
        </Row>
      )}
      {gate.reason !== null && (
        <Text variant="small" tone="soft">
          {gate.reason}
        </Text>
      )}
      <CommandFlow flow={flow} />
      <OutstandingCommands target={target} />
    </Column>
  );
}
