import type { OutstandingCommand } from '../../../../domain/command';
import type { WaitingDenial } from '../../../../domain/denial';
import type { Need, Slot } from '../../../store/desk';

/** A command that failed at more barriers than this is one card. */
const MOST_CARDS_FOR_A_COMMAND = 3;

export function failedCommandNeeds(
  commands: readonly OutstandingCommand[],
): Need[] {
  const byCommand = new Map<string, OutstandingCommand[]>();
  for (const each of commands) {
    if (each.status === 'pending') continue;
    const members = byCommand.get(each.commandId) ?? [];
    members.push(each);
    byCommand.set(each.commandId, members);
  }
  return [...byCommand].flatMap(([commandId, members]): Need[] => {
    const [first] = members;
    if (first && members.length > MOST_CARDS_FOR_A_COMMAND) {
      const barrierIds = members.map(({ barrierId }) => barrierId);
      const since = first.createdAt;
      return [
        { kind: 'commands', key: commandId, since, command: first, barrierIds },
      ];
    }
    return members.map(command => ({
      kind: 'command',
      key: `${commandId}/${command.barrierId}`,
      since: command.createdAt,
      command,
    }));
  });
}

/** Somebody stands at a barrier, and cannot go on until the desk answers. */
export function isSomeoneWaiting(need: Need): boolean {
  return need.kind === 'denial' || need.kind === 'exit';
}

export function wayThrough({ movement }: WaitingDenial): 'letIn' | 'letOut' {
  return movement.direction === 'out' ? 'letOut' : 'letIn';
}

function urgency(need: Need | undefined): number {
  if (!need) return 0;
  if (need.kind === 'alert' && need.alert.code === 'fire_input') return 3;
  return isSomeoneWaiting(need) ? 2 : 1;
}

/** A fire, else someone at a barrier, else the first that is still there. */
export function mostUrgent(slots: readonly Slot[]): Slot | undefined {
  return [...slots].sort((a, b) => urgency(b.need) - urgency(a.need))[0];
}
