import {
  DEFAULT_HOLD_SECONDS,
  isEscapeRouteByDefault,
  type Barrier,
  type BarrierInput,
  type BarrierSetup,
} from '../../../domain/barrier';
import { targetOf } from '../../../domain/command';
import { NIGHT_BY_HAND } from '../../../domain/night';
import { manualStateAfterEdit } from '../../../domain/policy';
import { NO_MANUAL_STATE } from '../../../domain/policy/manualState';
import type { Principal } from '../../principal';
import { afterwards, type Change } from '../../database/change';
import { deleteById, saveDocument } from '../../database/queries/documents';
import { newId } from '../../newId';
import { found, invalid, Refusal } from '../../refusal';
import {
  refuseIfUsed,
  refuseUnderLock,
  requireSchedule,
  type Editing,
} from './editing';

function withDefaults(input: BarrierInput & { id: string }): BarrierSetup {
  return {
    ...input,
    scheduleId: input.scheduleId ?? null,
    holdSeconds: input.holdSeconds ?? DEFAULT_HOLD_SECONDS,
    escapeRoute: input.escapeRoute ?? isEscapeRouteByDefault(input.type),
    panicTarget: input.panicTarget ?? null,
    night: input.night ?? NIGHT_BY_HAND,
    outputs: input.outputs ?? [],
  };
}

export class BarrierSetups {
  constructor(private readonly editing: Editing) {}

  list(): Barrier[] {
    return this.editing.site.barriers();
  }

  get(id: string): Barrier {
    return found(this.editing.site.barrier(id), 'barrier');
  }

  create(input: BarrierInput, principal: Principal): Promise<Barrier> {
    return this.editing.turns(async () => {
      const setup = withDefaults({ id: newId(), ...input });
      await this.editing.site.manualStates.commit(
        this.changesFor(setup, undefined, principal),
      );
      return this.get(setup.id);
    });
  }

  async update(
    id: string,
    input: Partial<BarrierInput>,
    principal: Principal,
  ): Promise<Barrier> {
    await this.updateAll([id], input, principal);
    return this.get(id);
  }

  /** All of them or none. */
  updateAll(
    ids: readonly string[],
    input: Partial<BarrierInput>,
    principal: Principal,
  ): Promise<void> {
    const { turns, site } = this.editing;
    return turns(() =>
      site.manualStates.commit(
        ids.flatMap(id => {
          const before = this.setup(id);
          return this.changesFor(
            withDefaults({ ...before, ...input }),
            before,
            principal,
          );
        }),
      ),
    );
  }

  remove(id: string, principal: Principal): Promise<void> {
    const { turns, site, db, activity, feed } = this.editing;
    return turns(async () => {
      const before = this.setup(id);
      refuseUnderLock(site.locks.anyOver(id), 'A barrier cannot be deleted');
      refuseIfUsed(before.name, {
        barrier: site
          .barriers()
          .filter(
            other =>
              other.id !== id &&
              targetOf(other.panicTarget ?? {}).barrierId === id,
          ),
      });
      const groups = site
        .groups()
        .filter(group => group.barrierIds.includes(id))
        .map(group => ({
          ...group,
          barrierIds: group.barrierIds.filter(member => member !== id),
        }));
      await db.commit([
        deleteById('barriers', id),
        ...site.manualStates.remove(id),
        ...groups.map(group => saveDocument('groups', group.id, group)),
        ...activity.edit(principal, {
          subject: 'barrier',
          id,
          name: before.name,
          before,
        }),
        afterwards(() => {
          groups.forEach(group => site.layout.setGroup(group));
          site.layout.removeBarrier(id);
          site.reconsider([id]);
          feed.publish({ type: 'changed', subject: 'groups' });
        }),
      ]);
    });
  }

  private setup(id: string): BarrierSetup {
    return found(this.editing.site.layout.barriers.get(id), 'barrier');
  }

  private changesFor(
    after: BarrierSetup,
    before: BarrierSetup | undefined,
    principal: Principal,
  ): Change[] {
    const { site, activity } = this.editing;
    const { id, name } = after;
    this.check(after);
    const moved =
      before !== undefined &&
      (before.controllerId !== after.controllerId ||
        before.channel !== after.channel);
    if (moved)
      refuseUnderLock(
        site.locks.anyOver(id),
        'A barrier cannot be moved to another channel',
      );
    return [
      saveDocument('barriers', id, after),
      ...activity.edit(principal, {
        subject: 'barrier',
        id,
        name,
        before,
        after,
      }),
      afterwards(() => site.layout.setBarrier(after)),
      ...(before ? this.carryOver(after, moved) : []),
      afterwards(() => site.reconsider([id])),
    ];
  }

  private check({
    id,
    controllerId,
    channel,
    scheduleId,
    panicTarget,
  }: BarrierSetup): void {
    const { site } = this.editing;
    if (!site.controller(controllerId))
      throw invalid('controllerId', 'This controller does not exist');
    requireSchedule(this.editing, scheduleId);
    if (panicTarget && site.nameOf(targetOf(panicTarget)) === undefined)
      throw invalid('panicTarget', 'This barrier or group does not exist');
    const holder = site.barrierAt(controllerId, channel);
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

  /** What was asked of the old hardware must not move the new. */
  private carryOver(setup: BarrierSetup, moved: boolean): Change[] {
    const { site, clock } = this.editing;
    const edited = {
      ...site.policyInputs(setup.id),
      setup,
      schedules: site.layout.schedulesOf(setup),
    };
    return site.manualStates.change(setup.id, standing =>
      moved
        ? { ...NO_MANUAL_STATE, lock: standing.lock }
        : manualStateAfterEdit({ ...edited, manual: standing }, clock.now()),
    );
  }
}
