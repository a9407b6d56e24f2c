import type { Barrier } from '../../../domain/barrier';
import {
  DISMISSED,
  targetOf,
  type Command,
  type CommandInput,
  type CommandPreviewQuery,
  type OutstandingCommand,
} from '../../../domain/command';
import { isLockRefusal } from '../../../domain/lockRefusal';
import {
  manualStateAfter,
  refusalOf,
  resolvePolicy,
  type Order,
} from '../../../domain/policy';
import type { Intent } from '../../../domain/policy/intent';
import { fromIso, toIso } from '../../../domain/time';
import type { EmergencyRow } from '../../database/tables/site';
import type { Context } from '../../context';
import { found, invalid, Refusal } from '../../refusal';
import { lateMark, newCommandRow, orderOf, type Sender } from './commandRow';
import type { CommandEffects } from './commandEffects';
import type { Dispatch } from './dispatch';
import type { FailedCommands } from './failedCommands';
import { requireName, type Emergencies } from '../emergency/emergencies';
import type { Activity } from '../activity/activity';
import type { WaitingDenials } from '../desk/waitingDenials';
import type { Layout } from '../setup/layout';
import type { BarrierStates } from '../barriers/barrierStates';
import type { ActiveLocks } from '../emergency/activeLocks';

interface Deps {
  layout: Layout;
  states: BarrierStates;
  activeLocks: ActiveLocks;
  dispatch: Dispatch;
  effects: CommandEffects;
  emergencies: Emergencies;
  denials: WaitingDenials;
  failedCommands: FailedCommands;
  activity: Activity;
}

const CONFLICTS = {
  controller_offline: 'The controller is offline. Commands are never queued',
  emergency_lock: 'An emergency lock stands over this barrier',
  barrier_locked: 'This barrier is locked',
  busy: 'This barrier has not yet answered another command',
};
type Conflict = keyof typeof CONFLICTS;

/** Checks a command against each member's link and locks, and refuses it where it cannot be sent. */
export class Commands {
  constructor(
    private readonly context: Context,
    private readonly deps: Deps,
  ) {}

  get(id: string): Promise<Command> {
    return this.deps.dispatch.get(id);
  }

  /** Newest first. */
  async outstanding(): Promise<OutstandingCommand[]> {
    const { failedCommands, dispatch, states } = this.deps;
    const failed = await failedCommands.list();
    const slow = dispatch
      .slowCommands()
      .flatMap(({ row, acks }) =>
        Array.from(acks, ({ result }) => ({ ...row, ...result })),
      );
    return [...slow, ...failed]
      .filter(({ barrierId }) => states.get(barrierId))
      .sort((one, other) => other.createdAt - one.createdAt)
      .map(each => ({
        commandId: each.id,
        barrierId: each.barrierId,
        action: each.action,
        outputName: each.outputName,
        status: each.status,
        reason: each.reason,
        ...lateMark(each),
        userName: each.userName,
        createdAt: toIso(each.createdAt),
      }));
  }

  /** With no barrier, at all of the command's members. */
  async dismiss(
    id: string,
    barrierId: string | null | undefined,
    sender: Sender,
  ): Promise<void> {
    const { failedCommands, states, activity } = this.deps;
    const { action, outputName } = await this.get(id);
    sender.confirm?.();
    const changes = failedCommands
      .barriersOf(id)
      .filter(each => !barrierId || each === barrierId)
      .flatMap(each => [
        ...failedCommands.settle(id, each),
        ...activity.record({
          kind: 'command',
          action,
          outputName,
          reason: DISMISSED,
          by: sender,
          barrier: states.get(each),
        }),
      ]);
    if (changes.length > 0) await this.context.db.commit(changes);
  }

  /** What would be wanted of the barrier once its hub has accepted the command. */
  preview(query: CommandPreviewQuery, sender: Sender): Intent {
    const inputs = this.deps.states.policyInputs(query.barrierId);
    const now = this.context.clock.now();
    const manual = manualStateAfter(inputs, orderOf(query, sender), now);
    return resolvePolicy({ ...inputs, manual }, now).intent;
  }

  async send(input: CommandInput, sender: Sender): Promise<Command> {
    if (input.notAfter && this.context.clock.now() > fromIso(input.notAfter)) {
      throw new Refusal(
        409,
        'expired',
        'The command arrived too late to be carried out',
      );
    }
    if (input.action === 'emergency_release')
      return this.deps.emergencies.release(input, sender);
    if (input.movementId && !(await this.deps.effects.denialOf(input)))
      throw invalid('movementId', 'Choose a denied movement at this barrier');
    const target = targetOf(input);
    const { activeLocks } = this.deps;
    let edit: Promise<unknown> | undefined;
    while ((edit = activeLocks.editUnderWay(target))) await edit;
    sender.confirm?.();
    if (input.movementId) this.deps.denials.refuseIfLetIn(input.movementId);
    const name = found(
      this.deps.layout.nameOf(target),
      target.barrierId ? 'barrier' : 'group',
    );
    const order = orderOf(input, sender);
    const members = this.membersFor(order, this.deps.states.membersOf(target));
    if (members.length === 0)
      throw new Refusal(409, 'no_barriers', `"${name}" has no barriers`);
    const only = target.barrierId ? members[0] : undefined;
    const lock =
      only && input.action === 'emergency_passage'
        ? this.lockToPass(only, input, name)
        : undefined;

    const conflict = only && this.conflictAt(only, order);
    if (only && conflict) {
      const now = this.context.clock.now();
      const denial = this.deps.effects.refused(
        newCommandRow(input, sender, { members, now }),
        only,
        conflict,
        now,
      );
      if (denial.length > 0) await this.context.db.commit(denial);
      throw new Refusal(409, conflict, CONFLICTS[conflict]);
    }
    if (input.action === 'emergency_lock')
      return this.deps.emergencies.lock(input, sender);
    return await this.deps.dispatch.launch({
      input,
      sender,
      members,
      lock,
      // A single barrier was checked above.
      refusalAt: member => (only ? null : this.conflictAt(member, order)),
    });
  }

  /** An output is switched on the members that have it; a duration must suit all of those. */
  private membersFor(order: Order, all: Barrier[]): Barrier[] {
    if (order.outputName === null && order.durationSeconds === null) return all;
    const refusals = all.map(member =>
      refusalOf(this.deps.states.policyInputs(member.id), order),
    );
    if (refusals.includes('duration_out_of_range')) {
      throw invalid(
        'durationSeconds',
        'This output cannot stay on for that long',
        'duration_out_of_range',
      );
    }
    const members = all.filter(
      (_, index) => refusals[index] !== 'unknown_output',
    );
    if (members.length === 0 && order.outputName !== null) {
      throw invalid(
        'outputName',
        `No output is named "${order.outputName}" here`,
        'unknown_output',
      );
    }
    return members;
  }

  private lockToPass(
    barrier: Barrier,
    input: CommandInput,
    name: string,
  ): EmergencyRow {
    const locks = this.deps.activeLocks.over(barrier.id);
    const lock = locks.findLast(each => !each.drill) ?? locks.at(-1);
    if (!lock)
      throw new Refusal(
        409,
        'no_such_lock',
        'No emergency lock stands over this barrier',
      );
    requireName(input, name);
    return lock;
  }

  private conflictAt(barrier: Barrier, order: Order): Conflict | null {
    if (barrier.link === 'offline') return 'controller_offline';
    if (order.action === 'emergency_lock') return null;
    const refusal = refusalOf(this.deps.states.policyInputs(barrier.id), order);
    if (isLockRefusal(refusal)) return refusal;
    return this.deps.dispatch.isBusy(barrier.id) ? 'busy' : null;
  }
}
