import { isRecordOnly, type BarrierSetup } from '../../../domain/barrier';
import type {
  ForcedOpenEvent,
  OutcomeEvent,
} from '../../../domain/hubMessages';
import { filedAt } from '../../../domain/movement';
import type { Context } from '../../context';
import { storedMovementIds } from '../../database/queries/movements';
import type { Alerts } from '../alerts';
import type { Backlog } from '../backlog';
import type { ActiveLocks } from '../emergency/activeLocks';
import { TurnsByKey } from '../oneAtATime';
import type { MovementLog } from './movementLog';

interface Deps {
  backlog: Backlog;
  movementLog: MovementLog;
  activeLocks: ActiveLocks;
  alerts: Alerts;
}

/** Records what a hub's sensors saw: the outcome of each opening, and openings that nobody asked for. */
export class Openings {
  /** A hub may repeat an event while the first is still being committed. */
  private readonly turns = new TurnsByKey();

  constructor(
    private readonly context: Context,
    private readonly deps: Deps,
  ) {}

  recordOutcome(
    barrier: BarrierSetup,
    { of, outcome }: OutcomeEvent,
  ): Promise<void> {
    return this.turns.take([`${of} ${barrier.id}`], async () => {
      const changes = await this.deps.movementLog.conclude(
        of,
        barrier.id,
        outcome,
      );
      if (changes.length > 0) await this.context.db.commit(changes);
    });
  }

  /** Resolves to whether a lock stood at the time. The alert is then critical, and left to the caller. */
  async recordForced(
    barrier: BarrierSetup,
    event: ForcedOpenEvent,
  ): Promise<boolean> {
    const { db, clock } = this.context;
    const { movementLog, activeLocks, alerts, backlog } = this.deps;
    const receivedAt = clock.now();
    const filed = filedAt(event.at, receivedAt);
    // A hub that is cut off has not heard of an emergency lock.
    const underLock =
      event.lock !== 'none' ||
      activeLocks.over(barrier.id).some(lock => lock.startedAt <= filed.at);
    await this.turns.take([event.id], async () => {
      const key = `movement ${event.id}`;
      if (backlog.holds(key)) return;
      if ((await storedMovementIds(db, [event.id])).length > 0) return;
      await backlog.storeIfRoom(
        [
          ...movementLog.record({
            id: event.id,
            barrier,
            ...filed,
            receivedAt,
            direction: 'none',
            method: null,
            result: null,
            reasonCode: 'forced_open',
            decidedBy: 'hub',
            checks: [],
          }),
          ...(underLock || isRecordOnly(barrier)
            ? []
            : alerts.raise({
                code: 'forced_open',
                barrierId: barrier.id,
                severity: 'warning',
                facts: { unlocked: true },
                at: filed.at,
              })),
        ],
        key,
      );
    });
    // The hub must keep the event until it is stored. Under a lock, `Incidents` raises the alert first and then waits.
    if (!underLock) await backlog.flush();
    return underLock;
  }
}
