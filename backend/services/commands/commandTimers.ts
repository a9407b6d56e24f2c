import { COMMAND_TIMEOUT_MS, SECOND } from '../../../domain/time';
import type { Context } from '../../context';
import { isLockOrRelease } from './commandRow';
import type { PendingCommand } from './pendingCommands';

/** Most commands end sooner, and consoles are then sent only the result. */
const ANNOUNCE_PENDING_AFTER_MS = 50;
const SLOW_AFTER_MS = SECOND;

/** Tells consoles of a command that its hub does not answer at once, and then lets its deadlines run. */
export function awaitAnswer(
  context: Context,
  pendingCommand: PendingCommand,
  timeOut: () => void,
): void {
  const { clock, feed } = context;
  pendingCommand.cancelTimeout = clock.after(ANNOUNCE_PENDING_AFTER_MS, () => {
    feed.publish({ type: 'command', command: pendingCommand.command });
    startDeadlines(context, pendingCommand, timeOut);
  });
}

/** Both count from the command's creation, which may have been before a restart. */
export function startDeadlines(
  { clock, feed }: Context,
  pendingCommand: PendingCommand,
  timeOut: () => void,
): void {
  const { row } = pendingCommand;
  const age = Math.max(0, clock.now() - row.createdAt);
  const cancels = [
    clock.after(Math.max(0, SLOW_AFTER_MS - age), () => {
      if (isLockOrRelease(row.action)) return;
      pendingCommand.slow = true;
      feed.publish({ type: 'changed', subject: 'commands' });
    }),
    clock.after(Math.max(0, COMMAND_TIMEOUT_MS - age), timeOut),
  ];
  pendingCommand.cancelTimeout = () => cancels.forEach(cancel => cancel());
}
