import {
  DEFAULT_HOLD_SECONDS,
  DEFAULT_LEFT_OPEN_SECONDS,
  isEscapeRouteByDefault,
  type Barrier,
  type BarrierInput,
  type BarrierSetup,
} from '../../../domain/barrier';
import { targetOf } from '../../../domain/command';
import { NIGHT_BY_HAND, type NightSetup } from '../../../domain/night';
import { manualStateAfterEdit } from '../../../domain/policy';
import { NO_MANUAL_STATE } from '../../../domain/policy/manualState';
import type { Principal } from '../../principal';
import { afterwards, deleteRows } from '../../database/change';
import { saveDocument } from '../../database/queries/documents';
import type { Context } from '../../context';
import { newId } from '../../newId';
import {
  editManualState,
  type ManualStates,
  type Step,
} from '../barriers/manualStates';
import { found, invalid, Refusal } from '../../refusal';
import { refuseDuplicateName, refuseIfUsed, requireSchedule } from './editing';
import type { Layout } from './layout';
import type { VacatedChannels } from './vacatedChannels';
import type { BarrierStates } from '../barriers/barrierStates';
import type { Connections } from '../barriers/connections';
import type { ActiveLocks } from '../emergency/activeLocks';
import type { Edits } from '../oneAtATime';
import type { Activity } from '../activity/activity';

interface Deps {
  layout: Layout;
  vacatedChannels: VacatedChannels;
  states: BarrierStates;
  connections: Connections;
  manualStates: ManualStates;
  activeLocks: ActiveLocks;
  edits: Edits;
  activity: Activity;
}

function withDefaults(input: BarrierInput & { id: string }): BarrierSetup {
  return {
    ...input,
    place: input.place ?? null,
    scheduleId: input.scheduleId ?? null,
    holdSeconds: input.holdSeconds ?? DEFAULT_HOLD_SECONDS,
    leftOpenSeconds:
      input.leftOpenSeconds === undefined
        ? DEFAULT_LEFT_OPEN_SECONDS
        : input.leftOpenSeconds,
    whenForced: input.whenForced ?? null,
    denialsCallDesk: input.denialsCallDesk ?? true,
    whenOffline: input.whenOffline ?? 'permissions',
    opensWindowsOffline: input.opensWindowsOffline ?? false,
    loopExitOffline: input.loopExitOffline ?? false,
    escapeRoute: input.escapeRoute ?? isEscapeRouteByDefault(input.type),
    leavesSite: input.leavesSite ?? false,
    panicTarget: input.panicTarget ?? null,
    night: input.night ?? NIGHT_BY_HAND,
    outputs: input.outputs ?? [],
  };
}

function hasMoved(before: BarrierSetup, after: BarrierSetup): boolean {
  return (
    before.controllerId !== after.controllerId ||
    before.channel !== after.channel
  );
}

export class BarrierSetups {
  constructor(
    private readonly context: Context,
    private readonly deps: Deps,
  ) {}

  list(): Barrier[] {
    return this.deps.states.all();
  }

  get(id: string): Barrier {
    return found(this.deps.states.get(id), 'barrier');
  }

  create(input: BarrierInput, principal: Principal): Promise<Barrier> {
    return this.deps.edits.alone(async () => {
      const setup = withDefaults({ id: newId(), ...input });
      await this.deps.manualStates.commit(
        this.changesFor(setup, undefined, principal),
      );
      return this.get(setup.id);
    });
  }

  update(
    id: string,
    input: Partial<BarrierInput>,
    principal: Principal,
  ): Promise<Barrier> {
    const { manualStates, activeLocks, edits } = this.deps;
    return edits.alone(async () => {
      const before = this.setup(id);
      const after = withDefaults({ ...before, ...input });
      const steps = this.changesFor(after, before, principal);
      const commit = (): Promise<void> => manualStates.commit(steps);
      await (hasMoved(before, after)
        ? activeLocks.unlessLocked(
            targetOf({ barrierId: id }),
            'A barrier cannot be moved to another channel',
            commit,
          )
        : commit());
      return this.get(id);
    });
  }

  /** All of them or none. */
  changeNight(
    ids: readonly string[],
    changes: Partial<NightSetup>,
    principal: Principal,
  ): Promise<void> {
    const { manualStates, edits } = this.deps;
    return edits.alone(() =>
      manualStates.commit(
        ids.flatMap(id => {
          const before = this.setup(id);
          return this.changesFor(
            { ...before, night: { ...before.night, ...changes } },
            before,
            principal,
          );
        }),
      ),
    );
  }

  remove(id: string, principal: Principal): Promise<void> {
    const { db, feed } = this.context;
    const { layout, manualStates, activeLocks, edits, activity } = this.deps;
    const commit = async (): Promise<void> => {
      const before = this.setup(id);
      refuseIfUsed(before.name, {
        barrier: layout
          .barriers()
          .filter(
            other =>
              other.id !== id &&
              targetOf(other.panicTarget ?? {}).barrierId === id,
          ),
      });
      const groups = layout
        .groups()
        .filter(group => group.barrierIds.includes(id))
        .map(group => ({
          ...group,
          barrierIds: group.barrierIds.filter(member => member !== id),
        }));
      await db.commit([
        deleteRows('barriers', { id }),
        ...this.deps.vacatedChannels.vacate(before),
        ...manualStates.remove(id),
        ...groups.map(group => saveDocument('groups', group.id, group)),
        ...activity.edit(principal, 'barrier', before, { before }),
        afterwards(() => {
          layout.removeBarrier(id);
          groups.forEach(group => layout.setGroup(group));
          feed.publish({ type: 'changed', subject: 'groups' });
        }),
      ]);
    };
    return edits.alone(() =>
      activeLocks.unlessLocked(
        targetOf({ barrierId: id }),
        'A barrier cannot be deleted',
        commit,
      ),
    );
  }

  private setup(id: string): BarrierSetup {
    return found(this.deps.layout.barrier(id), 'barrier');
  }

  private changesFor(
    after: BarrierSetup,
    before: BarrierSetup | undefined,
    principal: Principal,
  ): Step[] {
    const { layout, activity } = this.deps;
    const { id, name } = after;
    this.check(after);
    if (name !== before?.name)
      refuseDuplicateName('barrier', after, layout.barriers());
    return [
      saveDocument('barriers', id, after),
      ...(before && hasMoved(before, after)
        ? this.deps.vacatedChannels.vacate(before)
        : []),
      ...activity.edit(principal, 'barrier', after, { before, after }),
      afterwards(() => layout.setBarrier(after)),
      ...(before ? [this.carryOver(after, hasMoved(before, after))] : []),
    ];
  }

  private check({
    id,
    controllerId,
    channel,
    place,
    scheduleId,
    panicTarget,
  }: BarrierSetup): void {
    const { layout, states, connections } = this.deps;
    if (!connections.describe(controllerId))
      throw invalid('controllerId', 'This controller does not exist');
    if (place && !layout.plan(place.planId))
      throw invalid('place', 'This plan does not exist');
    requireSchedule(layout, scheduleId);
    if (panicTarget && layout.nameOf(targetOf(panicTarget)) === undefined)
      throw invalid('panicTarget', 'This barrier or group does not exist');
    const holder = states.at(controllerId, channel);
    if (holder && holder.id !== id) {
      throw new Refusal(
        409,
        'channel_in_use',
        `Channel "${channel}" already drives "${holder.name}"`,
        {
          fields: { channel: 'Another barrier uses this channel' },
          related: [{ kind: 'barrier', id: holder.id, name: holder.name }],
        },
      );
    }
  }

  /** A barrier moved to another channel keeps only its lock: a hold on the old hardware must not open the new. */
  private carryOver(setup: BarrierSetup, moved: boolean): Step {
    const { clock } = this.context;
    const { layout, states } = this.deps;
    const edited = {
      ...states.policyInputs(setup.id),
      setup,
      schedules: layout.schedulesOf(setup),
    };
    return editManualState(setup.id, manual =>
      moved
        ? { ...NO_MANUAL_STATE, lock: manual.lock }
        : manualStateAfterEdit({ ...edited, manual }, clock.now()),
    );
  }
}
