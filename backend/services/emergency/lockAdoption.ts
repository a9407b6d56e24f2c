import type { Barrier } from '../../../domain/barrier';
import { targetOf } from '../../../domain/command';
import type { LockOrigin } from '../../../domain/hubLocks';
import { filedAt } from '../../../domain/movement';
import { SECOND } from '../../../domain/time';
import type { Lock } from '../../../domain/vocabulary';
import type { Context } from '../../context';
import { orderOf } from '../commands/commandRow';
import type { Layout } from '../setup/layout';
import type { BarrierStates } from '../barriers/barrierStates';
import type { Connections } from '../barriers/connections';
import type { ManualStates } from '../barriers/manualStates';
import type { ActiveLocks } from './activeLocks';
import type { PendingUnlocks } from './pendingUnlocks';
import type { Emergencies } from './emergencies';
import type { FoundLock } from './foundLock';
import type { CommandEffects } from '../commands/commandEffects';
import type { HubLines } from '../../links/hubLines';
import type { Activity } from '../activity/activity';

interface Deps {
  layout: Layout;
  states: BarrierStates;
  connections: Connections;
  manualStates: ManualStates;
  activeLocks: ActiveLocks;
  pendingUnlocks: PendingUnlocks;
  emergencies: Emergencies;
  effects: CommandEffects;
  hubLines: HubLines;
  activity: Activity;
}

const RETRY_AFTER_MS = 5 * SECOND;

/**
 * A hub may connect with a lock that has no record here, as after a restore. That lock becomes the
 * backend's own, so that only a person ends it. Until then the channel gets no policy that would unlock it.
 */
export class LockAdoption {
  private readonly adopting = new Set<string>();
  /** By target: the barriers of one frame of statuses are adopted together. */
  private readonly batches = new Map<
    string,
    { found: FoundLock; adopted: Promise<void> }
  >();

  constructor(
    private readonly context: Context,
    private readonly deps: Deps,
  ) {
    deps.layout.on('barriers', ids => {
      for (const id of ids) {
        const setup = deps.layout.barrier(id);
        if (setup) this.examine(setup.controllerId, setup.channel);
      }
    });
  }

  /** To be called with each status. Only a connection's first is in doubt: later ones follow our own policies. */
  examine(controllerId: string, channel: string): void {
    const { states, connections, pendingUnlocks, hubLines } = this.deps;
    const place = { controllerId, channel };
    const connection = connections.get(controllerId)?.connection;
    const status = connection?.freshStatus(channel);
    if (!status) return;
    // A hub's own panic lock is adopted with the event that tells of it.
    const lock = status.policyLock ?? status.lock;
    pendingUnlocks.settle(place, lock);
    if (!hubLines.isHoldingBack(controllerId, channel)) return;

    const barrier = states.at(controllerId, channel);
    if (
      lock === 'none' ||
      pendingUnlocks.has(place, lock) ||
      this.isOnRecord(barrier, lock)
    ) {
      hubLines.allowUnlock(controllerId, channel);
    } else if (barrier && !this.adopting.has(barrier.id)) {
      void this.adopt(barrier, lock, status.lockOrigin);
    }
  }

  /** A channel with no barrier keeps an emergency lock until a barrier is set up to adopt it. */
  private isOnRecord(barrier: Barrier | undefined, lock: Lock): boolean {
    if (!barrier) return lock !== 'emergency';
    return lock === 'emergency'
      ? barrier.lock === lock
      : this.deps.manualStates.of(barrier.id).lock !== null;
  }

  private async adopt(
    barrier: Barrier,
    lock: Lock,
    origin?: LockOrigin | null,
  ): Promise<void> {
    const { activeLocks } = this.deps;
    const { id, controllerId, channel } = barrier;
    const edit = activeLocks.editUnderWay(targetOf({ barrierId: id }));
    this.adopting.add(id);
    try {
      if (edit) await edit;
      else if (lock === 'emergency') await this.adoptEmergency(barrier, origin);
      else await this.adoptOrdinary(barrier);
    } catch (err) {
      this.context.log.error({ err }, "a hub's lock not adopted yet");
      await new Promise<void>(resolve =>
        this.context.clock.after(RETRY_AFTER_MS, resolve),
      );
    }
    this.adopting.delete(id);
    this.examine(controllerId, channel);
  }

  private adoptEmergency(
    barrier: Barrier,
    origin?: LockOrigin | null,
  ): Promise<void> {
    const target = origin?.target ?? targetOf({ barrierId: barrier.id });
    const key = JSON.stringify([target, origin?.drill]);
    const batch = this.batches.get(key);
    if (batch) {
      batch.found.barriers.push(barrier);
      return batch.adopted;
    }
    const found: FoundLock = {
      target,
      barriers: [barrier],
      since: filedAt(origin?.since ?? null, this.context.clock.now()).at,
      drill: origin?.drill ?? false,
    };
    const adopted = Promise.resolve().then(() => {
      this.batches.delete(key);
      return this.deps.emergencies.adopt(found);
    });
    this.batches.set(key, { found, adopted });
    return adopted;
  }

  private adoptOrdinary(barrier: Barrier): Promise<void> {
    const { connections, manualStates, effects, activity } = this.deps;
    const name =
      connections.describe(barrier.controllerId)?.name ?? barrier.name;
    const order = orderOf({ action: 'lock' }, { id: null, name });
    return manualStates.commit([
      effects.applyOrder(barrier.id, order, this.context.clock.now()),
      ...activity.record({
        kind: 'automatic',
        action: 'lock',
        barrier,
        reason: 'adopted',
      }),
    ]);
  }
}
