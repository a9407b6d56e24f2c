import type { Barrier } from '../../../domain/barrier';
import type { Command, CommandInput } from '../../../domain/command';
import type { FromHubOf } from '../../../domain/hubMessages';
import {
  COMMAND_EXPIRES_MS,
  COMMAND_TIMEOUT_MS,
  SECOND,
  toIso,
} from '../../../domain/time';
import { afterwards, insert, type Change } from '../../database/change';
import {
  findCommand,
  unfinishedCommands,
} from '../../database/queries/commands';
import type { CommandRow, EmergencyRow } from '../../database/tables/site';
import type { Foundation } from '../../foundation';
import type { HubLines } from '../../links/hubLines';
import { found } from '../../refusal';
import {
  describeCommand,
  newCommandRow,
  NO_ANSWER,
  obeyedAt,
  PENDING,
  SUPERSEDED,
  type Outcome,
} from './commandRecord';
import { isLockOrRelease, isOpening, type Consequences } from './consequences';
import { Flights, type Ask, type Flight } from './flights';
import { LateAcks } from './lateAcks';
import type { ControlNeeds, Sender } from './needs';

/** Most commands end sooner, and consoles are then sent only the result. */
const ANNOUNCE_PENDING_AFTER_MS = 50;

export interface Launch {
  input: CommandInput;
  sender: Sender;
  members: readonly Barrier[];
  /** Why a member cannot be asked. */
  refusalAt(member: Barrier): string | null;
  /** The emergency lock that it sets, releases or passes. */
  lock?: EmergencyRow;
  /** Committed with the command, and in effect before it is sent. */
  alongside?: readonly Change[];
}

/** A command's life: stored, sent once and never again, then ended by an acknowledgement or the timeout. */
export class Dispatch {
  readonly flights = new Flights();
  private readonly lateAcks: LateAcks;

  constructor(
    private readonly foundation: Foundation,
    private readonly needs: ControlNeeds,
    private readonly lines: HubLines,
    private readonly consequences: Consequences,
  ) {
    this.lateAcks = new LateAcks(foundation, needs.site, consequences);
  }

  /** Commands cut off by a stop wait out the rest of their time. They are not sent again. */
  async resume(): Promise<void> {
    for (const stored of await unfinishedCommands(this.foundation.db)) {
      this.arm(this.flights.add(stored.row, describeCommand(stored, PENDING)));
    }
  }

  stop(): void {
    for (const flight of this.flights.all()) flight.cancelTimeout?.();
  }

  async get(id: string): Promise<Command> {
    return (
      this.flights.get(id)?.command ??
      describeCommand(
        found(await findCommand(this.foundation.db, id), 'command'),
        NO_ANSWER,
      )
    );
  }

  async launch({
    input,
    sender,
    members,
    refusalAt,
    lock,
    alongside = [],
  }: Launch): Promise<Command> {
    const at = this.foundation.clock.now();
    const row = newCommandRow(input, sender, { members, lock, now: at });
    const refused = members.flatMap(member => {
      const reason = refusalAt(member);
      return reason
        ? { member, barrierId: member.id, status: 'failed' as const, reason }
        : [];
    });
    const command = describeCommand({ row, results: refused }, PENDING);
    const changes = [
      ...alongside,
      insert('commands', row),
      ...refused.flatMap(({ member, status, reason }) => [
        ...this.consequences.result(
          row,
          command,
          member.id,
          { status, reason },
          { acknowledged: false, at },
        ),
        ...this.consequences.refused(row, member, reason, at),
      ]),
    ];
    const flight = this.flights.add(row, command);
    try {
      await this.needs.site.standings.commit([
        ...changes,
        afterwards(() => this.send(flight)),
      ]);
    } catch (error) {
      for (const ask of flight.asks.values()) this.flights.end(ask, NO_ANSWER);
      throw error;
    }
    return command;
  }

  /** An emergency lock never waits for another command. */
  supersede(members: readonly Barrier[]): void {
    for (const ask of members.flatMap(member =>
      this.flights.asksAt(member.id),
    )) {
      if (ask.flight.row.action !== 'emergency_lock')
        this.giveUp(ask, SUPERSEDED);
    }
  }

  /** Resolves once committed, with whether the hub is waiting to hear that. */
  async acknowledge(barrier: Barrier, ack: FromHubOf<'ack'>): Promise<boolean> {
    const at = this.foundation.clock.now();
    const ask = this.flights.get(ack.id)?.asks.get(barrier.id);
    if (ask && !ask.ending) {
      if (ack.ok) this.noteOnTheSpot(ask.flight.row, barrier, at);
      // These change nothing, so the statuses that came with them reach the screens first.
      if (isLockOrRelease(ask.flight.row.action))
        await this.foundation.feed.caughtUp();
    }
    if (!ask || ask.ending) {
      await ask?.ending;
      await this.lateAcks.record(barrier, ack);
      return true;
    }
    const { row } = ask.flight;
    const outcome: Outcome = ack.ok
      ? { status: 'done', reason: null }
      : { status: 'failed', reason: ack.reason || 'refused' };
    await this.end(
      ask,
      outcome,
      true,
      ack.ok
        ? this.consequences.obeyed(row, barrier, at, obeyedAt(row, ack, at))
        : this.consequences.refused(row, barrier, outcome.reason, at),
    );
    return (
      isOpening(row.action) ||
      row.action === 'close' ||
      pulseMsOf(row, barrier) !== undefined
    );
  }

  private noteOnTheSpot(
    { action }: CommandRow,
    barrier: Barrier,
    at: number,
  ): void {
    const { board } = this.needs.site;
    if (action === 'emergency_passage') {
      board.redraw(barrier.id, tracker =>
        tracker.noteOpening('passage', at + barrier.holdSeconds * SECOND),
      );
    } else if (action === 'emergency_lock' && !barrier.lockConfirmed) {
      board.redraw(barrier.id, tracker => tracker.trustLockReport());
    }
  }

  private send(flight: Flight): void {
    const { row, command } = flight;
    const { id, action, direction, outputName } = row;
    const expiresAt = toIso(row.createdAt + COMMAND_EXPIRES_MS);
    for (const [barrierId, ask] of flight.asks) {
      const barrier = this.needs.site.barrier(barrierId);
      if (!barrier || ask.ending) continue;
      this.lines.send(barrier.controllerId, {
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
    const { clock, feed } = this.foundation;
    // A console tells its user's own lock from another's by this message.
    if (flight.asks.size === 0 || action === 'emergency_lock')
      feed.publish({ type: 'command', command });
    if (flight.asks.size === 0) return;
    flight.cancelTimeout = clock.after(ANNOUNCE_PENDING_AFTER_MS, () => {
      feed.publish({ type: 'command', command });
      this.arm(flight);
    });
  }

  private arm(flight: Flight): void {
    const { clock } = this.foundation;
    const age = Math.max(0, clock.now() - flight.row.createdAt);
    flight.cancelTimeout = clock.after(
      Math.max(0, COMMAND_TIMEOUT_MS - age),
      () => {
        for (const ask of flight.asks.values()) this.giveUp(ask, NO_ANSWER);
      },
    );
  }

  private giveUp(ask: Ask, outcome: Outcome): void {
    if (ask.ending) return;
    this.end(ask, outcome, false, []).catch((err: unknown) =>
      this.foundation.log.error({ err }, 'command result not saved'),
    );
  }

  private end(
    ask: Ask,
    outcome: Outcome,
    acknowledged: boolean,
    effects: readonly Change[],
  ): Promise<void> {
    const { row, command } = ask.flight;
    const show = (shown: Outcome): void => {
      this.flights.end(ask, shown);
      this.foundation.feed.publish({ type: 'command', command });
    };
    const committed = this.needs.site.standings.commit([
      ...this.consequences.result(row, command, ask.result.barrierId, outcome, {
        acknowledged,
        at: this.foundation.clock.now(),
      }),
      ...effects,
      afterwards(() => show(outcome)),
    ]);
    // With no stored result a member reads as timed out, so memory says the same.
    ask.ending = committed.catch(() => show(NO_ANSWER));
    return committed;
  }
}

function pulseMsOf(
  { action, outputName }: CommandRow,
  barrier: Barrier,
): number | undefined {
  const output =
    action === 'output_on'
      ? barrier.outputs.find(each => each.name === outputName)
      : undefined;
  return output?.kind === 'pulse' ? output.pulseMs : undefined;
}
