import type { Cancel } from '../../../domain/clock';
import {
  outcomeOf,
  type Command,
  type CommandResult,
} from '../../../domain/command';
import type { CommandRow } from '../../database/tables/site';
import { isLockOrRelease, type Outcome } from './commandRow';

/** A command with members that have yet to answer. */
export interface PendingCommand {
  row: CommandRow;
  command: Command;
  acks: Set<PendingAck>;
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

/** The pending commands, by the barriers that owe them an answer. */
export class PendingCommands {
  /** Keys are never deleted: V8 would keep each ended command in memory until its next full collection. */
  private readonly byBarrier = new Map<string, readonly PendingAck[]>();

  all(): PendingCommand[] {
    const acks = [...this.byBarrier.values()].flat();
    return [...new Set(acks.map(awaited => awaited.pendingCommand))];
  }

  get(id: string): PendingCommand | undefined {
    for (const barrierId of this.byBarrier.keys()) {
      const awaited = this.ackOf(id, barrierId);
      if (awaited) return awaited.pendingCommand;
    }
    return undefined;
  }

  acksAt(barrierId: string): readonly PendingAck[] {
    return this.byBarrier.get(barrierId) ?? [];
  }

  ackOf(id: string, barrierId: string): PendingAck | undefined {
    return this.acksAt(barrierId).find(
      awaited => awaited.pendingCommand.row.id === id,
    );
  }

  /** A lock or release has already taken effect, so waiting for its acknowledgement holds nobody up. */
  isBusy(barrierId: string): boolean {
    return this.acksAt(barrierId).some(
      awaited => !isLockOrRelease(awaited.pendingCommand.row.action),
    );
  }

  add(row: CommandRow, command: Command): PendingCommand {
    const pendingCommand: PendingCommand = { row, command, acks: new Set() };
    for (const result of command.results) {
      if (result.status !== 'pending') continue;
      const awaited = { pendingCommand, result, ending: null };
      pendingCommand.acks.add(awaited);
      this.byBarrier.set(result.barrierId, [
        ...this.acksAt(result.barrierId),
        awaited,
      ]);
    }
    return pendingCommand;
  }

  end(awaited: PendingAck, outcome: Outcome): void {
    const { pendingCommand, result } = awaited;
    Object.assign(result, outcome);
    pendingCommand.acks.delete(awaited);
    this.byBarrier.set(
      result.barrierId,
      this.acksAt(result.barrierId).filter(other => other !== awaited),
    );
    if (pendingCommand.acks.size > 0) return;
    Object.assign(
      pendingCommand.command,
      outcomeOf(pendingCommand.command.results),
    );
    pendingCommand.cancelTimeout?.();
  }
}
