import { EventEmitter } from 'node:events';
import type { Barrier, BarrierSetup } from '../../../domain/barrier';
import {
  UNVERIFIED,
  type Command,
  type CommandInput,
  type CommandResult,
} from '../../../domain/command';
import type { FromHubOf } from '../../../domain/hubMessages';
import { COMMAND_EXPIRES_MS, SECOND, toIso } from '../../../domain/time';
import { afterwards, insert, type Change } from '../../database/change';
import {
  findCommand,
  unfinishedCommands,
} from '../../database/queries/commands';
import type { CommandRow, EmergencyRow } from '../../database/tables/site';
import type { Context } from '../../context';
import type { HubLines } from '../../links/hubLines';
import { found } from '../../refusal';
import {
  commandOf,
  describeCommand,
  newCommandRow,
  NO_ANSWER,
  obeyedAt,
  PENDING,
  pulseMsOf,
  SUPERSEDED,
  type Outcome,
  type Sender,
} from './commandRow';
import { isOpening, type CommandEffects } from './commandEffects';
import {
  PendingCommands,
  type PendingAck,
  type PendingCommand,
} from './pendingCommands';
import { awaitAnswer, startDeadlines } from './commandTimers';
import { LateAcks } from './lateAcks';
import type { ManualStates, Step } from '../barriers/manualStates';
import type { BarrierStates } from '../barriers/barrierStates';
import type { Backlog } from '../backlog';

interface Deps {
  states: BarrierStates;
  manualStates: ManualStates;
  hubLines: HubLines;
  effects: CommandEffects;
  backlog: Backlog;
}

export interface Launch {
  input: CommandInput;
  sender: Sender;
  members: readonly Barrier[];
  /** Why a member cannot be asked. */
  refusalAt(member: Barrier): string | null;
  /** The emergency lock that it sets, releases or passes. */
  lock?: EmergencyRow;
}

/** A command's life: stored, sent once and never again, then ended by an acknowledgement or the timeout. */
export class Dispatch extends EventEmitter<{
  result: [status: Outcome['status'], afterMs: number];
}> {
  private readonly pending = new PendingCommands();
  private readonly lateAcks: LateAcks;
  /** Emergency locks' commands that were sent, and that the database does not have yet. */
  private readonly unstored = new Map<string, Command>();

  constructor(
    private readonly context: Context,
    private readonly deps: Deps,
  ) {
    super();
    this.lateAcks = new LateAcks(context, {
      ...deps,
      announce: (stored, result) => {
        // Other members may still be pending, which the stored command cannot say.
        const command = this.pending.get(stored.id)?.command ?? stored;
        command.results = command.results.map(each =>
          each.barrierId === result.barrierId ? result : each,
        );
        context.feed.publish({ type: 'command', command });
      },
    });
  }

  /** Commands cut off by a stop wait out the rest of their time. They are not sent again. */
  async resume(): Promise<void> {
    for (const stored of await unfinishedCommands(this.context.db)) {
      const cutOff = this.pending.add(
        stored.row,
        describeCommand(stored, PENDING),
      );
      startDeadlines(this.context, cutOff, () => this.timeOut(cutOff));
    }
  }

  stop(): void {
    for (const pendingCommand of this.pending.all())
      pendingCommand.cancelTimeout?.();
  }

  isBusy(barrierId: string): boolean {
    return this.pending.isBusy(barrierId);
  }

  slowCommands(): PendingCommand[] {
    return this.pending.all().filter(({ slow }) => slow);
  }

  async get(id: string): Promise<Command> {
    return (
      this.pending.get(id)?.command ??
      this.unstored.get(id) ??
      describeCommand(
        found(await findCommand(this.context.db, id), 'command'),
        NO_ANSWER,
      )
    );
  }

  /** `alongside` is committed with the command, and is in effect before it is sent. */
  async launch(
    launch: Launch,
    alongside: readonly Step[] = [],
  ): Promise<Command> {
    const { pendingCommand, changes } = this.prepare(launch);
    try {
      await this.deps.manualStates.commit([
        ...alongside,
        ...changes,
        afterwards(() => this.send(pendingCommand)),
      ]);
    } catch (error) {
      for (const awaited of pendingCommand.acks)
        this.pending.end(awaited, NO_ANSWER);
      throw error;
    }
    return pendingCommand.command;
  }

  /** For an emergency lock, which waits for no disk. The caller stores `changes`. */
  sendAtOnce(launch: Launch): { command: Command; changes: Change[] } {
    const { pendingCommand, changes } = this.prepare(launch);
    const { command } = pendingCommand;
    this.unstored.set(command.id, command);
    this.send(pendingCommand);
    const stored = afterwards(() => {
      command.recorded = true;
      this.unstored.delete(command.id);
    });
    return { command, changes: [...changes, stored] };
  }

  private prepare({ input, sender, members, refusalAt, lock }: Launch): {
    pendingCommand: PendingCommand;
    changes: Change[];
  } {
    const at = this.context.clock.now();
    const row = newCommandRow(input, sender, { members, lock, now: at });
    const results = members.map((member): CommandResult => {
      const reason = refusalAt(member);
      const status = reason ? 'failed' : 'pending';
      return { barrierId: member.id, status, reason };
    });
    const command = commandOf(row, results);
    const changes = [insert('commands', row)];
    members.forEach((member, index) => {
      const result = results[index];
      if (result?.status !== 'failed') return;
      changes.push(
        ...this.deps.effects.result(row, member.id, result, {
          acknowledged: false,
          at,
        }),
        ...this.deps.effects.refused(row, member, result.reason, at),
      );
    });
    return { pendingCommand: this.pending.add(row, command), changes };
  }

  /** An emergency lock never waits for another command. */
  supersede(members: readonly Barrier[]): void {
    for (const awaited of members.flatMap(member =>
      this.pending.acksAt(member.id),
    )) {
      if (awaited.pendingCommand.row.action !== 'emergency_lock')
        this.giveUp(awaited, SUPERSEDED);
    }
  }

  /** Resolves once committed, with whether the hub is waiting to hear that. */
  async acknowledge(barrier: Barrier, ack: FromHubOf<'ack'>): Promise<boolean> {
    const sent = this.pending.ackOf(ack.id, barrier.id)?.pendingCommand.row;
    const denial = sent?.movementId
      ? await this.deps.effects.denialOf(sent)
      : undefined;
    const at = this.context.clock.now();
    const awaited = this.pending.ackOf(ack.id, barrier.id);
    if (!awaited || awaited.ending) {
      await awaited?.ending;
      await this.lateAcks.record(barrier, ack);
      return true;
    }
    const { row } = awaited.pendingCommand;
    if (ack.ok) this.updateTracker(row, barrier, at);
    const isPulse = pulseMsOf(row, barrier) !== undefined;
    const outcome: Outcome = ack.ok
      ? { status: 'done', reason: isPulse && !ack.verified ? UNVERIFIED : null }
      : { status: 'failed', reason: ack.reason || 'refused' };
    await this.end(
      awaited,
      outcome,
      true,
      ack.ok
        ? this.deps.effects.obeyed(
            row,
            barrier,
            at,
            obeyedAt(row, ack, at),
            denial,
          )
        : this.deps.effects.refused(row, barrier, outcome.reason, at),
    );
    return isOpening(row.action) || row.action === 'close' || isPulse;
  }

  /** From a channel that the barrier has left, so it sets no hold or lock. The hub repeats it until the command has ended. */
  async acknowledgeAtFormer(
    barrier: BarrierSetup,
    ack: FromHubOf<'ack'>,
  ): Promise<boolean> {
    if (this.pending.ackOf(ack.id, barrier.id)) return false;
    await this.lateAcks.record(barrier, ack);
    return true;
  }

  private updateTracker(
    { action }: CommandRow,
    barrier: Barrier,
    at: number,
  ): void {
    const { states } = this.deps;
    if (action === 'emergency_passage') {
      states.refreshStatus(barrier.id, tracker =>
        tracker.noteOpening('passage', at + barrier.holdSeconds * SECOND),
      );
    } else if (action === 'emergency_lock' && !barrier.lockConfirmed) {
      states.refreshStatus(barrier.id, tracker => tracker.trustLockReport());
    }
  }

  private send(pendingCommand: PendingCommand): void {
    const { row, command } = pendingCommand;
    const { id, action, direction, outputName } = row;
    const expiresAt = toIso(row.createdAt + COMMAND_EXPIRES_MS);
    for (const awaited of pendingCommand.acks) {
      const barrier = this.deps.states.get(awaited.result.barrierId);
      if (!barrier || awaited.ending) continue;
      this.deps.hubLines.send(barrier.controllerId, {
        type: 'command',
        id,
        channel: barrier.channel,
        action,
        expiresAt,
        direction: direction ?? undefined,
        outputName: outputName ?? undefined,
        pulseMs: pulseMsOf(row, barrier),
      });
    }
    if (pendingCommand.acks.size === 0)
      return this.context.feed.publish({ type: 'command', command });
    awaitAnswer(this.context, pendingCommand, () =>
      this.timeOut(pendingCommand),
    );
  }

  private timeOut({ acks }: PendingCommand): void {
    for (const awaited of acks) this.giveUp(awaited, NO_ANSWER);
  }

  private giveUp(awaited: PendingAck, outcome: Outcome): void {
    if (awaited.ending) return;
    this.end(awaited, outcome, false, []).catch((err: unknown) =>
      this.context.log.error({ err }, 'command result not saved'),
    );
  }

  private end(
    awaited: PendingAck,
    outcome: Outcome,
    acknowledged: boolean,
    effects: readonly Step[],
  ): Promise<void> {
    const { row, command } = awaited.pendingCommand;
    const show = (shown: Outcome): void => {
      this.pending.end(awaited, shown);
      const { feed, clock } = this.context;
      this.emit(
        'result',
        shown.status,
        Math.max(0, clock.now() - row.createdAt),
      );
      feed.publish({ type: 'command', command });
      if (awaited.pendingCommand.slow)
        feed.publish({ type: 'changed', subject: 'commands' });
    };
    const result = this.deps.effects.result(
      row,
      awaited.result.barrierId,
      outcome,
      {
        acknowledged,
        at: this.context.clock.now(),
      },
    );
    // A lock holds with a full disk too, so its result is shown even while it waits to be stored.
    const committed =
      row.action === 'emergency_lock'
        ? this.deps.backlog.storeIfRoom(result).then(() => show(outcome))
        : this.deps.manualStates.commit([
            ...result,
            ...effects,
            afterwards(() => show(outcome)),
          ]);
    // If the result cannot be stored, a later look-up will say "timeout", so consoles are told the same now.
    awaited.ending = committed.catch(() => show(NO_ANSWER));
    return committed;
  }
}
