import type { Command, CommandInput } from '../../../../domain/command';
import {
  COMMAND_EXPIRES_MS,
  COMMAND_TIMEOUT_MS,
  SECOND,
  toIso,
} from '../../../../domain/time';
import { ApiError, type ApiClient } from '../../../shared/api';
import { useSessionState } from '../../../store/session';
import { serverNow, useSite } from '../../../store/site';
import type { CommandRun } from '../types';

const POLL_EVERY_MS = SECOND / 2;
const GIVE_UP_AFTER_MS = COMMAND_TIMEOUT_MS + 5 * SECOND;

/** Collects the live link's word on commands, which can come before the answer to the POST. */
export class CommandInbox {
  private readonly latest = new Map<string, Command>();
  private awaited: { id: string; wake: () => void } | null = null;

  put(command: Command): void {
    // A slow poll must not take back an end that the live link has reported.
    if (this.hasEnded(command.id)) return;
    this.latest.set(command.id, command);
    if (this.awaited?.id === command.id) this.awaited.wake();
  }

  /** The newest state of a command, once there is news of it or the time is up. */
  async next(known: Command, withinMs: number): Promise<Command> {
    if (known.status === 'pending' && !this.hasEnded(known.id)) {
      await new Promise<void>(resolve => {
        const timer = setTimeout(resolve, withinMs);
        const wake = (): void => {
          clearTimeout(timer);
          resolve();
        };
        this.awaited = { id: known.id, wake };
      });
    }
    return this.latest.get(known.id) ?? known;
  }

  private hasEnded(id: string): boolean {
    return (this.latest.get(id)?.status ?? 'pending') !== 'pending';
  }
}

/** A request stuck in a dead connection can arrive long after the operator gave up on it. */
function withDeadline(input: CommandInput): CommandInput {
  return input.action === 'emergency_lock'
    ? input
    : { ...input, notAfter: toIso(serverNow() + COMMAND_EXPIRES_MS) };
}

function refusalReason(error: unknown): string {
  return error instanceof ApiError && error.status > 0 && error.status < 500
    ? error.code
    : 'outcome_unknown';
}

/** After a sign-out or a switch, a command's outcome must not show on another site's screen. */
export function isSignedInWith(api: ApiClient): boolean {
  return useSessionState.getState().session?.api === api;
}

/** Sends a command once and follows it to its end. It is never queued or sent again. */
export async function runCommand(
  api: ApiClient,
  input: CommandInput,
  inbox: CommandInbox,
  onProgress: (run: CommandRun) => void,
): Promise<CommandRun> {
  const failed = (reason: string, command: Command | null): CommandRun => ({
    input,
    status: 'failed',
    reason,
    command,
  });
  const runOf = (command: Command): CommandRun => ({
    input,
    status: command.status,
    reason: command.reason,
    command,
  });
  if (useSite.getState().link !== 'live' && input.action !== 'emergency_lock')
    return failed('link_down', null);

  let command: Command;
  try {
    command = await api.post<Command>('/commands', withDeadline(input));
  } catch (error) {
    return failed(refusalReason(error), null);
  }

  const path = `/commands/${command.id}`;
  const giveUpAt = Date.now() + GIVE_UP_AFTER_MS;
  let polling = false;
  const poll = setInterval(() => {
    if (polling) return;
    polling = true;
    api
      .get<Command>(path)
      .then(polled => inbox.put(polled))
      // The next poll or the live link may still answer.
      .catch(() => undefined)
      .finally(() => (polling = false));
  }, POLL_EVERY_MS);

  while (
    command.status === 'pending' &&
    Date.now() < giveUpAt &&
    isSignedInWith(api)
  ) {
    onProgress(runOf(command));
    command = await inbox.next(command, POLL_EVERY_MS);
  }
  clearInterval(poll);
  return command.status === 'pending'
    ? failed('outcome_unknown', command)
    : runOf(command);
}
