import {
  commandMovementId,
  type CommandInput,
  type OutstandingCommand,
} from '../../../../domain/command';
import type { Movement, MovementOutcome } from '../../../../domain/movement';
import type { Intent } from '../../../../domain/policy/intent';
import { SECOND } from '../../../../domain/time';
import {
  useApiMutation,
  useApiQuery,
  type Mutation,
} from '../../../shared/api';
import { useCan, useLiveMessage } from '../../../shared/hooks';
import type { CommandRun } from '../types';

const NONE: OutstandingCommand[] = [];

/** The slow and the failed commands of every desk, newest first. */
export function useOutstandingCommands(): OutstandingCommand[] {
  const { data } = useApiQuery<{ items: OutstandingCommand[] }>(
    '/commands/outstanding',
    undefined,
    {
      enabled: useCan('readHistory'),
    },
  );
  return data?.items ?? NONE;
}

export function useDismissCommand(): Mutation<
  unknown,
  { commandId: string; barrierId?: string }
> {
  return useApiMutation(
    (api, { commandId, barrierId }) =>
      api.post(`/commands/${commandId}/dismiss`, { barrierId }),
    { invalidates: ['commands'] },
  );
}

/** What the policy would want of the barrier after this command. Undefined until the backend has said. */
export function useIntentAfter(
  { action, barrierId, durationSeconds }: CommandInput,
  enabled: boolean,
): Intent | undefined {
  return useApiQuery<Intent>(
    '/commands/preview',
    { action, barrierId, durationSeconds },
    { enabled, gcTime: 0, refetchInterval: 2 * SECOND },
  ).data;
}

/** What the hub saw after an opening. It still arrives when the barrier's reports were lost on a stalled link. */
export function useOpeningOutcome({
  command,
  status,
}: CommandRun): MovementOutcome | null {
  const opens =
    command?.action === 'open' || command?.action === 'emergency_passage';
  const id =
    opens && status === 'done' && command.barrierId
      ? commandMovementId(command.id, command.barrierId)
      : null;
  const { data, refetch } = useApiQuery<Movement>(
    `/movements/${id}`,
    undefined,
    { enabled: id !== null },
  );
  useLiveMessage('movement', ({ movement }) => {
    if (movement.id === id && movement.outcome) void refetch();
  });
  return data?.outcome ?? null;
}
