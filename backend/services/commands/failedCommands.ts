import type { CommandAction } from '../../../domain/command';
import { isLockRefusal } from '../../../domain/lockRefusal';
import type { Context } from '../../context';
import { afterwards, updateRows, type Change } from '../../database/change';
import {
  outstandingFailures,
  type StoredFailure,
} from '../../database/queries/commands';
import type { CommandRow } from '../../database/tables/site';
import { isLockOrRelease, SUPERSEDED, type Outcome } from './commandRow';

type Sent = Pick<CommandRow, 'id' | 'action' | 'outputName' | 'createdAt'>;

const SUBJECTS: Partial<Record<CommandAction, string>> = {
  open: 'position',
  close: 'position',
  emergency_passage: 'position',
  lock: 'lock',
  unlock: 'lock',
  convoy_on: 'convoy',
  convoy_off: 'convoy',
};

function subjectOf({ action, outputName }: Sent): string {
  return SUBJECTS[action] ?? `switch ${outputName ?? ''}`;
}

/** A lock that holds settles every wish to move the barrier. */
function overtakes(later: Sent, { status }: Outcome, earlier: Sent): boolean {
  if (later.id === earlier.id || later.createdAt < earlier.createdAt)
    return false;
  const subject = subjectOf(earlier);
  return (
    subject === subjectOf(later) ||
    (later.action === 'lock' && status === 'done' && subject === 'position')
  );
}

/** An emergency lock's own sheet tells of its members, and a refusal by a lock is the lock at work. */
export function needsAttention(
  { action }: Sent,
  { status, reason }: Outcome,
): boolean {
  return (
    status !== 'done' &&
    !isLockOrRelease(action) &&
    !isLockRefusal(reason) &&
    reason !== SUPERSEDED.reason
  );
}

/** Keeps a failed command with its barrier, until a user dismisses it or a later one of its kind ends there. */
export class FailedCommands {
  /** Spares every command that succeeds a look into the database. */
  private readonly byBarrier = new Map<string, Sent[]>();

  private constructor(private readonly context: Context) {}

  static async load(context: Context): Promise<FailedCommands> {
    const failed = new FailedCommands(context);
    for (const failure of await failed.list())
      failed.keep(failure, failure.barrierId);
    return failed;
  }

  list(): Promise<StoredFailure[]> {
    return outstandingFailures(this.context.db);
  }

  has(commandId: string, barrierId: string): boolean {
    return this.at(barrierId).some(({ id }) => id === commandId);
  }

  /** To be committed with the command's result at that barrier. */
  ended(sent: Sent, barrierId: string, outcome: Outcome): Change[] {
    const failed = needsAttention(sent, outcome);
    if (isLockOrRelease(sent.action) || (!failed && outcome.status !== 'done'))
      return [];
    const changes = this.at(barrierId)
      .filter(earlier => overtakes(sent, outcome, earlier))
      .flatMap(({ id }) => this.settle(id, barrierId));
    if (failed) changes.push(afterwards(() => this.keep(sent, barrierId)));
    return changes;
  }

  settle(commandId: string, barrierId: string): Change[] {
    return [
      updateRows(
        'commandResults',
        { commandId, barrierId },
        { outstanding: 0 },
      ),
      afterwards(() =>
        this.set(
          barrierId,
          this.at(barrierId).filter(({ id }) => id !== commandId),
        ),
      ),
    ];
  }

  /** The barriers at which this command still shows as failed. */
  barriersOf(commandId: string): string[] {
    return [...this.byBarrier.keys()].filter(id => this.has(commandId, id));
  }

  private at(barrierId: string): Sent[] {
    return this.byBarrier.get(barrierId) ?? [];
  }

  private keep(
    { id, action, outputName, createdAt }: Sent,
    barrierId: string,
  ): void {
    this.set(barrierId, [
      ...this.at(barrierId),
      { id, action, outputName, createdAt },
    ]);
  }

  private set(barrierId: string, failures: Sent[]): void {
    if (failures.length > 0) this.byBarrier.set(barrierId, failures);
    else this.byBarrier.delete(barrierId);
    this.context.feed.publish({ type: 'changed', subject: 'commands' });
  }
}
