import type { Barrier } from '../../../domain/barrier';
import type { Command, CommandAction } from '../../../domain/command';
import { manualStateAfter, type Order } from '../../../domain/policy';
import { put, type Change } from '../../database/change';
import type { CommandRow } from '../../database/tables/site';
import { newId } from '../../newId';
import { storedOrder, type Outcome } from './commandRecord';
import type { ControlDeps } from '../control/deps';
import { timelineEntry } from '../emergency/timeline';

type Opening = 'open' | 'emergency_passage' | 'convoy_on';

export function isOpening(action: CommandAction): action is Opening {
  return (
    action === 'open' ||
    action === 'emergency_passage' ||
    action === 'convoy_on'
  );
}

/** A lock and its release are committed first, so their acknowledgements change nothing. */
export function isLockOrRelease(action: CommandAction): boolean {
  return action === 'emergency_lock' || action === 'emergency_release';
}

/** What is written when a command ends at one barrier. */
export class CommandEffects {
  constructor(private readonly deps: ControlDeps) {}

  result(
    row: CommandRow,
    command: Command,
    barrierId: string,
    outcome: Outcome,
    { acknowledged, at }: { acknowledged: boolean; at: number },
  ): Change[] {
    const barrier = this.deps.site.barrier(barrierId);
    return [
      this.resultRow(row, barrierId, outcome, acknowledged, at),
      ...(barrier
        ? this.deps.activity.commandResult({
            command,
            by: row.userName,
            barrier,
            result: { barrierId, ...outcome },
          })
        : []),
    ];
  }

  resultRow(
    row: CommandRow,
    barrierId: string,
    { status, reason }: Outcome,
    acknowledged: boolean,
    at: number,
  ): Change {
    return put('commandResults', ['commandId', 'barrierId'], {
      commandId: row.id,
      barrierId,
      status,
      reason,
      acknowledged: acknowledged ? 1 : 0,
      at,
    });
  }

  standing(barrierId: string, order: Order, at: number): Change[] {
    const { site } = this.deps;
    const policyInputs = site.policyInputs(barrierId);
    return site.manualStates.change(barrierId, standing =>
      manualStateAfter({ ...policyInputs, manual: standing }, order, at),
    );
  }

  /** A hold that was set after the Close was sent is the later word, and stays. */
  closedLate(row: CommandRow, barrierId: string, at: number): Change[] {
    const { site } = this.deps;
    const policyInputs = site.policyInputs(barrierId);
    return site.manualStates.change(barrierId, standing => ({
      ...manualStateAfter(
        { ...policyInputs, manual: standing },
        storedOrder(row),
        at,
      ),
      hold:
        standing.hold && standing.hold.since > row.createdAt
          ? standing.hold
          : null,
    }));
  }

  obeyed(
    row: CommandRow,
    barrier: Barrier,
    at: number,
    movedAt: number,
  ): Change[] {
    return [
      ...(isLockOrRelease(row.action)
        ? []
        : this.standing(barrier.id, storedOrder(row), at)),
      ...this.moved(row, barrier, movedAt),
    ];
  }

  moved(row: CommandRow, barrier: Barrier, at: number): Change[] {
    if (row.action !== 'emergency_passage')
      return this.movement(row, barrier, at);
    const entry = {
      at,
      kind: 'passage',
      by: row.userName,
      barrier,
      note: row.note,
    } as const;
    const locks = new Set([
      row.emergencyId,
      ...this.deps.site.locks.standingOver(barrier.id).map(lock => lock.id),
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
    const byLock = reason === 'emergency_lock' || reason === 'barrier_locked';
    return byLock && row.action === 'open'
      ? this.movement(row, barrier, at, reason)
      : [];
  }

  private movement(
    row: CommandRow,
    barrier: Barrier,
    at: number,
    refusedAs?: 'emergency_lock' | 'barrier_locked',
  ): Change[] {
    const { action } = row;
    if (!isOpening(action) || row.userId === null) return [];
    const principal = { id: row.userId, name: row.userName };
    return this.deps.movements.ofCommand({
      id: newId(),
      barrier,
      action,
      direction: row.direction ?? 'none',
      principal,
      note: row.note,
      at,
      refusedAs,
    });
  }
}
