import type { Barrier, BarrierSetup } from '../../../domain/barrier';
import {
  ANSWERED_LATE,
  takesEffectLate,
  type CommandAction,
  type CommandInput,
} from '../../../domain/command';
import { isLockRefusal, type LockRefusal } from '../../../domain/lockRefusal';
import { manualStateAfter, type Order } from '../../../domain/policy';
import { put, type Change } from '../../database/change';
import type { CommandRow } from '../../database/tables/site';
import {
  editManualState,
  type ManualEdit,
  type Step,
} from '../barriers/manualStates';
import { isLockOrRelease, storedOrder, type Outcome } from './commandRow';
import { needsAttention, type FailedCommands } from './failedCommands';
import { timelineEntry } from '../emergency/timeline';
import type { BarrierStates } from '../barriers/barrierStates';
import type { ActiveLocks } from '../emergency/activeLocks';
import type { MovementLog } from '../movements/movementLog';
import type { Denial } from '../movements/newMovement';
import type { Activity } from '../activity/activity';
import type { PendingUnlocks } from '../emergency/pendingUnlocks';
import { labelAmong } from '../../../domain/outputs';

interface Deps {
  states: BarrierStates;
  activeLocks: ActiveLocks;
  pendingUnlocks: PendingUnlocks;
  movementLog: MovementLog;
  activity: Activity;
  failedCommands: FailedCommands;
}

type Opening = 'open' | 'emergency_passage' | 'convoy_on';

export function isOpening(action: CommandAction): action is Opening {
  return (
    action === 'open' ||
    action === 'emergency_passage' ||
    action === 'convoy_on'
  );
}

/** What is written when a command ends at one barrier. */
export class CommandEffects {
  constructor(private readonly deps: Deps) {}

  result(
    row: CommandRow,
    barrierId: string,
    outcome: Outcome,
    { acknowledged, at }: { acknowledged: boolean; at: number },
  ): Change[] {
    const barrier = this.deps.states.get(barrierId);
    return [
      this.resultRow(row, barrierId, outcome, {
        acknowledged,
        outstanding: needsAttention(row, outcome),
        at,
      }),
      ...this.deps.failedCommands.ended(row, barrierId, outcome),
      ...(barrier ? this.logged(row, barrier, outcome) : []),
    ];
  }

  lateResult(
    row: CommandRow,
    barrier: BarrierSetup,
    ended: Outcome,
    at: number,
  ): Change[] {
    const { failedCommands } = this.deps;
    const happened = takesEffectLate(row, barrier);
    const outstanding = !happened && failedCommands.has(row.id, barrier.id);
    const stored = this.resultRow(row, barrier.id, ended, {
      acknowledged: true,
      outstanding,
      at,
    });
    if (!happened) return [stored];
    return [
      stored,
      ...failedCommands.settle(row.id, barrier.id),
      ...this.logged(row, barrier, { status: 'done', reason: ANSWERED_LATE }),
    ];
  }

  private logged(
    row: CommandRow,
    barrier: Pick<BarrierSetup, 'id' | 'name' | 'outputs'>,
    { status, reason }: Outcome,
  ): Change[] {
    return this.deps.activity.record({
      kind: 'command',
      action: row.action,
      by: { id: row.userId, name: row.userName },
      barrier,
      status,
      reason,
      outputName: row.outputName,
      outputLabel: labelAmong(barrier.outputs, row.outputName),
      durationSeconds: row.durationSeconds,
      note: row.note,
      drill: row.drill === 1,
    });
  }

  private resultRow(
    row: CommandRow,
    barrierId: string,
    { status, reason }: Outcome,
    {
      acknowledged,
      outstanding,
      at,
    }: { acknowledged: boolean; outstanding: boolean; at: number },
  ): Change {
    return put('commandResults', ['commandId', 'barrierId'], {
      commandId: row.id,
      barrierId,
      status,
      reason,
      acknowledged: acknowledged ? 1 : 0,
      outstanding: outstanding ? 1 : 0,
      at,
    });
  }

  applyOrder(barrierId: string, order: Order, at: number): ManualEdit {
    const inputs = this.deps.states.policyInputs(barrierId);
    return editManualState(barrierId, manual =>
      manualStateAfter({ ...inputs, manual }, order, at),
    );
  }

  /** A late Close ends only an older hold: one that was set after the Close was sent stays. */
  closedLate(row: CommandRow, barrierId: string, at: number): ManualEdit {
    const close = this.applyOrder(barrierId, storedOrder(row), at);
    return editManualState(barrierId, manual => ({
      ...close.edit(manual),
      hold:
        manual.hold && manual.hold.since > row.createdAt ? manual.hold : null,
    }));
  }

  /** The denial that a command answers, unless it has been deleted since. */
  async denialOf({
    movementId,
    barrierId,
  }: Pick<CommandInput, 'movementId' | 'barrierId'>): Promise<
    Denial | undefined
  > {
    return movementId && barrierId
      ? this.deps.movementLog.denialAt(movementId, barrierId)
      : undefined;
  }

  obeyed(
    row: CommandRow,
    barrier: Barrier,
    at: number,
    movedAt: number,
    denial?: Denial,
  ): Step[] {
    return [
      ...(row.action === 'unlock'
        ? this.deps.pendingUnlocks.add(barrier, 'locked')
        : []),
      ...(isLockOrRelease(row.action)
        ? []
        : [this.applyOrder(barrier.id, storedOrder(row), at)]),
      ...this.moved(row, barrier, movedAt, denial),
    ];
  }

  moved(
    row: CommandRow,
    barrier: BarrierSetup,
    at: number,
    denial?: Denial,
  ): Change[] {
    if (row.action !== 'emergency_passage')
      return this.movement(row, barrier, at, { denial });
    const entry = {
      at,
      kind: 'passage',
      by: row.userName,
      barrier,
      note: row.note,
    } as const;
    const locks = new Set([
      row.emergencyId,
      ...this.deps.activeLocks.over(barrier.id).map(lock => lock.id),
    ]);
    return [
      ...this.movement(row, barrier, at),
      ...[...locks].flatMap(id => (id ? timelineEntry(id, entry) : [])),
    ];
  }

  /** An Open that a lock refused was still an attempt to pass. */
  refused(
    row: CommandRow,
    barrier: Barrier,
    reason: string | null,
    at: number,
  ): Change[] {
    return isLockRefusal(reason) && row.action === 'open'
      ? this.movement(row, barrier, at, { refusedAs: reason })
      : [];
  }

  private movement(
    row: CommandRow,
    barrier: BarrierSetup,
    at: number,
    more: { refusedAs?: LockRefusal; denial?: Denial } = {},
  ): Change[] {
    const { action } = row;
    if (!isOpening(action) || row.userId === null) return [];
    const principal = { id: row.userId, name: row.userName };
    return this.deps.movementLog.ofCommand({
      commandId: row.id,
      barrier,
      action,
      direction: row.direction,
      principal,
      note: row.note,
      at,
      ...more,
    });
  }
}
