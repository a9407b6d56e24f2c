import type { Cancel } from '../../../domain/clock';
import {
  outcomeOf,
  type Command,
  type CommandResult,
} from '../../../domain/command';
import type { CommandRow } from '../../database/tables/site';
import { isLockOrRelease, type Outcome } from './commandRecord';

/** A command with members that have yet to answer. */
export interface PendingCommand {
  row: CommandRow;
  command: Command;
  acks: Map<string, PendingAck>;
  cancelTimeout?: Cancel;
  /** It has waited long enough to be listed as outstanding. */
  slow?: boolean;
}

/** The acknowledgement that one member owes. */
export interface PendingAck {
  pendingCommand: PendingCommand;
  /** The entry of `command.results`, updated in place. */
  result: CommandResult;
  /** Set while an outcome is being committed, so that only one can win. It never rejects. */
  ending: Promise<unknown> | null;
}

/** The pending commands, by id and by barrier. */
export class PendingCommands {
  private readonly byId = new Map<string, PendingCommand>();
  private readonly byBarrier = new Map<string, Set<PendingAck>>();

  get(id: string): PendingCommand | undefined {
    return this.byId.get(id);
  }

  all(): Iterable<PendingCommand> {
    return this.byId.values();
  }

  acksAt(barrierId: string): PendingAck[] {
    return [...(this.byBarrier.get(barrierId) ?? [])];
  }

  /** A lock or release has already taken effect, so waiting for its acknowledgement holds nobody up. */
  isBusy(barrierId: string): boolean {
    return this.acksAt(barrierId).some(
      awaited => !isLockOrRelease(awaited.pendingCommand.row.action),
    );
  }

  add(row: CommandRow, command: Command): PendingCommand {
    const pendingCommand: PendingCommand = { row, command, acks: new Map() };
    for (const result of command.results) {
      if (result.status !== 'pending') continue;
      const awaited = { pendingCommand, result, ending: null };
      pendingCommand.acks.set(result.barrierId, awaited);
      this.byBarrier.set(
        result.barrierId,
        (this.byBarrier.get(result.barrierId) ?? new Set<PendingAck>()).add(
          awaited,
        ),
      );
    }
    if (pendingCommand.acks.size > 0) this.byId.set(row.id, pendingCommand);
    return pendingCommand;
  }

  end(awaited: PendingAck, outcome: Outcome): void {
    const { pendingCommand, result } = awaited;
    Object.assign(result, outcome);
    pendingCommand.acks.delete(result.barrierId);
    const others = this.byBarrier.get(result.barrierId);
    others?.delete(awaited);
    if (others?.size === 0) this.byBarrier.delete(result.barrierId);
    if (pendingCommand.acks.size > 0) return;
    Object.assign(
      pendingCommand.command,
      outcomeOf(pendingCommand.command.results),
    );
    pendingCommand.cancelTimeout?.();
    this.byId.delete(pendingCommand.row.id);
  }
}
