import type { Check } from '../../../domain/access/checks';
import { emergencyCheck, lockCheck } from '../../../domain/access/decide';
import type { Barrier } from '../../../domain/barrier';
import {
  type Movement,
  type MovementOutcome,
  reasonOf,
} from '../../../domain/movement';
import { toIso } from '../../../domain/time';
import type {
  Direction,
  MovementMethod,
  MovementResult,
  ReasonCode,
} from '../../../domain/vocabulary';
import { afterwards, type Change, insert } from '../../database/change';
import {
  markUndelivered,
  movementById,
  type MovementWithHolder,
} from '../../database/queries/movements';
import type { CategoryRow } from '../../database/tables/history';
import type { Context } from '../../context';
import { countMovement, countUndelivered } from '../stats/counting';
import type { MovementCategories } from './categories';
import type { BarrierStates } from '../barriers/barrierStates';

export interface NewMovement {
  id: string;
  barrier: Pick<Barrier, 'id' | 'name'>;
  at: number;
  receivedAt: number;
  flagged?: boolean;
  direction: Direction;
  method: MovementMethod | null;
  result: MovementResult | null;
  outcome?: MovementOutcome | null;
  denialId?: string | null;
  /** By default the hub if the checks say so, otherwise the backend. */
  decidedBy?: Movement['decidedBy'];
  reasonCode: ReasonCode;
  checks: Check[];
  holder?: {
    id: number;
    permissionId: string;
    name: string;
    company?: string | null;
  } | null;
  credentialKey?: string | null;
  plate?: string | null;
  reading?: string | null;
  vehicleClass?: string | null;
  user?: { id: string; name: string } | null;
  note?: string | null;
}

export interface CommandMovement {
  /** The movement's own id: each member of a group command has another. */
  id: string;
  barrier: Barrier;
  action: 'open' | 'emergency_passage' | 'convoy_on';
  direction?: Direction | null;
  principal: { id: string; name: string } | null;
  note?: string | null;
  at: number;
  refusedAs?: 'emergency_lock' | 'barrier_locked';
}

export function describeMovement(
  row: MovementWithHolder,
  category: CategoryRow,
): Movement {
  const at = toIso(row.at);
  return {
    id: row.id,
    barrierId: category.barrierId,
    barrierName: category.barrierName,
    at,
    receivedAt: row.delay === 0 ? at : toIso(row.at + row.delay),
    direction: row.direction,
    method: category.method,
    result: category.result,
    outcome: row.outcome,
    decidedBy: row.decidedBy,
    denialId: row.denialId,
    reason: reasonOf(category.reasonCode),
    reasonCode: category.reasonCode,
    permissionId: row.permissionId,
    holderName: row.holderName,
    company: row.company,
    plate: row.plate,
    reading: row.reading,
    vehicleClass: row.vehicleClass,
    userId: row.userId,
    userName: row.userName,
    note: row.note,
    flagged: row.flagged === 1,
    undelivered: row.undelivered === 1,
  };
}

/** The only writer of movements, but for retention and erasure. */
export class MovementLog {
  constructor(
    private readonly context: Context,
    private readonly states: BarrierStates,
    private readonly categories: MovementCategories,
    private lastSeq: number,
  ) {}

  record(entry: NewMovement): Change[] {
    const { barrier, at, method, result, reasonCode, holder } = entry;
    const { category, changes } = this.categories.findOrAdd({
      barrierId: barrier.id,
      barrierName: barrier.name,
      method,
      result,
      reasonCode,
    });
    const row = {
      seq: ++this.lastSeq,
      id: entry.id,
      at,
      category: category.id,
      holder: holder?.id ?? null,
      credentialKey: entry.credentialKey ?? null,
      plate: entry.plate ?? null,
      reading: entry.reading ?? null,
      vehicleClass: entry.vehicleClass ?? null,
      direction: entry.direction,
      delay: entry.receivedAt - at,
      flagged: entry.flagged ? 1 : 0,
      undelivered: 0,
      userId: entry.user?.id ?? null,
      userName: entry.user?.name ?? null,
      note: entry.note || null,
      outcome: entry.outcome ?? null,
      denialId: entry.denialId ?? null,
      decidedBy:
        entry.decidedBy ??
        (entry.checks.some(({ check }) => check === 'hub') ? 'hub' : 'backend'),
      checks: JSON.stringify(entry.checks),
    };
    return [
      ...changes,
      insert('movements', row),
      ...(method && result
        ? countMovement({ barrierId: barrier.id, at, method, result })
        : []),
      this.announce(
        {
          permissionId: holder?.permissionId ?? null,
          holderName: holder?.name ?? null,
          company: holder?.company ?? null,
          ...row,
        },
        category,
      ),
    ];
  }

  ofCommand(
    command: CommandMovement,
    receivedAt = this.context.clock.now(),
  ): Change[] {
    const { id, barrier, action, at, note, refusedAs } = command;
    const checks: Check[] = [{ check: 'operator', passed: true, action }];
    if (action !== 'emergency_passage') {
      // The outcome says how the locks stood: one may have come or gone before the acknowledgement.
      const { emergency, ordinary } = refusedAs
        ? this.states.locksAt(barrier.id)
        : { emergency: null, ordinary: null };
      const locks = {
        emergency:
          refusedAs === 'emergency_lock' ? (emergency ?? { name: null }) : null,
        ordinary:
          refusedAs === 'barrier_locked'
            ? (ordinary ?? { by: null, note: null })
            : ordinary,
      };
      checks.push(emergencyCheck(locks), lockCheck(locks));
    }
    return this.record({
      id,
      barrier,
      at,
      receivedAt,
      direction: command.direction ?? 'none',
      method: 'cloud',
      result: refusedAs ? 'denied' : 'granted',
      reasonCode:
        refusedAs ??
        (action === 'emergency_passage' ? action : 'opened_by_operator'),
      checks,
      user: command.principal,
      note,
    });
  }

  /** Turns a grant that this barrier's hub did not carry out into a denial. Any other row stays as it is. */
  async undeliver(
    id: string,
    barrierId: string,
    reasonCode: ReasonCode,
  ): Promise<Change[]> {
    const row = await movementById(this.context.db, id);
    const was = row && this.categories.get(row.category);
    if (
      !row ||
      was?.barrierId !== barrierId ||
      was.reasonCode !== 'valid_permission' ||
      was.result !== 'granted'
    )
      return [];
    const { category, changes } = this.categories.findOrAdd({
      ...was,
      result: 'denied',
      reasonCode,
    });
    const checks = JSON.stringify([
      ...(JSON.parse(row.checks) as Check[]),
      { check: 'delivery', passed: false },
    ]);
    return [
      ...changes,
      markUndelivered(row.seq, { category: category.id, checks }),
      ...countUndelivered({ barrierId, at: row.at }),
      this.announce(
        { ...row, category: category.id, undelivered: 1 },
        category,
      ),
    ];
  }

  private announce(row: MovementWithHolder, category: CategoryRow): Change {
    return afterwards(() =>
      this.context.feed.publish({
        type: 'movement',
        movement: describeMovement(row, category),
      }),
    );
  }
}
