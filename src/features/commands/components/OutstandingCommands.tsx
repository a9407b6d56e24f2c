import type { ReactElement } from 'react';
import { Rows } from '../../../shared/components';
import { useGroups } from '../../../shared/hooks';
import { useOutstandingCommands } from '../api/commands';
import { useShownCommands } from '../utils/shownCommands';
import { OutstandingCommandCard } from './OutstandingCommandCard';

const ROWS_AT_FIRST = 3;

/** The slow and failed commands at a barrier or a group's members, but for those that show already. */
export function OutstandingCommands({
  target,
}: {
  target: { barrierId: string } | { groupId: string };
}): ReactElement | null {
  const groups = useGroups();
  const shown = useShownCommands(({ ids }) => ids);
  const members = new Set(
    'barrierId' in target
      ? [target.barrierId]
      : groups.find(({ id }) => id === target.groupId)?.barrierIds,
  );
  const commands = useOutstandingCommands().filter(
    ({ barrierId, commandId }) =>
      members.has(barrierId) && !shown.includes(commandId),
  );
  if (commands.length === 0) return null;
  return (
    <Rows
      first={ROWS_AT_FIRST}
      items={commands}
      renderRow={command => (
        <OutstandingCommandCard
          key={`${command.commandId} ${command.barrierId}`}
          command={command}
          named={'groupId' in target}
        />
      )}
    />
  );
}
