import type { BarrierSetup } from '../../../domain/barrier';
import type { Command, CommandResult } from '../../../domain/command';
import type { FromHubOf } from '../../../domain/hubMessages';
import { findCommand } from '../../database/queries/commands';
import type { Context } from '../../context';
import { oneAtATime } from '../oneAtATime';
import { describeCommand, NO_ANSWER, obeyedAt, SUPERSEDED } from './commandRow';
import type { CommandEffects } from './commandEffects';
import type { BarrierStates } from '../barriers/barrierStates';
import type { ManualStates } from '../barriers/manualStates';

interface Deps {
  states: BarrierStates;
  manualStates: ManualStates;
  effects: CommandEffects;
  announce(command: Command, result: CommandResult): void;
}

/** Acknowledgements of ended commands. The result stays as reported, but the barrier did move, and a Close must not be undone. */
export class LateAcks {
  private readonly turns = oneAtATime();

  constructor(
    private readonly context: Context,
    private readonly deps: Deps,
  ) {}

  /** They take turns, so that a repeated one counts once. */
  record(barrier: BarrierSetup, ack: FromHubOf<'ack'>): Promise<void> {
    return this.turns(() => this.commit(barrier, ack));
  }

  private async commit(
    barrier: BarrierSetup,
    ack: FromHubOf<'ack'>,
  ): Promise<void> {
    const { db, clock, feed } = this.context;
    const { states, manualStates, effects } = this.deps;
    const stored = ack.ok ? await findCommand(db, ack.id) : undefined;
    if (!stored) return;
    const { row } = stored;
    const command = describeCommand(stored, NO_ANSWER);
    const ended = command.results.find(
      result => result.barrierId === barrier.id,
    );
    const wasAsked =
      ended?.status === 'timeout' || ended?.reason === SUPERSEDED.reason;
    if (!ended || !wasAsked || ended.late) return;
    const denial = await effects.denialOf(row);
    const at = obeyedAt(row, ack, clock.now());
    const isInPlace =
      states.at(barrier.controllerId, barrier.channel)?.id === barrier.id;
    const endsHold =
      isInPlace && row.action === 'close' && ended.status === 'timeout';
    await manualStates.commit([
      ...effects.lateResult(row, barrier, ended, at),
      ...effects.moved(row, barrier, at, denial),
      ...(endsHold ? [effects.closedLate(row, barrier.id, at)] : []),
    ]);
    ended.late = true;
    this.deps.announce(command, ended);
    feed.publish({ type: 'changed', subject: 'commands' });
  }
}
