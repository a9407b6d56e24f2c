import type { Check } from '../../../domain/access/checks';
import { emergencyCheck, lockCheck } from '../../../domain/access/decide';
import type { Barrier } from '../../../domain/barrier';
import { type Movement, reasonOf } from '../../../domain/movement';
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
import type { LaneRow } from '../../database/tables/history';
import type { Context } from '../../context';
import type { Site } from '../site';
import { countMovement, countUndelivered } from '../stats/counting';
import { locksOf } from '../access/barrierLocks';
import type { Lanes } from './categories';
import { packChecks, unpackChecks } from './packedChecks';

export interface NewMovement {
  id: string;
  barrier: Pick<Barrier, 'id' | 'name'>;
  at: number;
  receivedAt: number;
  flagged?: boolean;
  direction: Direction;
  method: MovementMethod;
  result: MovementResult;
  reasonCode: ReasonCode;
  checks: Check[];
  holder?: { id: number; permissionId: string; name: string } | null;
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
  lane: LaneRow,
): Movement {
  const at = toIso(row.at);
  return {
    id: row.id,
    barrierId: lane.barrierId,
    barrierName: lane.barrierName,
    at,
    receivedAt: row.delay === 0 ? at : toIso(row.at + row.delay),
    direction: row.direction,
    method: lane.method,
    result: lane.result,
    reason: reasonOf(lane.reasonCode),
    reasonCode: lane.reasonCode,
    permissionId: row.permissionId,
    holderName: row.holderName,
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
    private readonly site: Site,
    private readonly lanes: Lanes,
    private lastSeq: number,
  ) {}

  record(entry: NewMovement): Change[] {
    const { barrier, at, method, result, reasonCode, holder } = entry;
    const { lane, changes } = this.lanes.enter({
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
      lane: lane.id,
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
      checks: packChecks(entry.checks),
    };
    return [
      ...changes,
      insert('movements', row),
      ...countMovement({ barrierId: barrier.id, at, method, result }),
      ...this.announce(
        {
          permissionId: holder?.permissionId ?? null,
          holderName: holder?.name ?? null,
          ...row,
        },
        lane,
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
        ? locksOf(this.site, barrier)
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
    const was = row && this.lanes.get(row.lane);
    if (
      !row ||
      was?.barrierId !== barrierId ||
      was.reasonCode !== 'valid_permission' ||
      was.result !== 'granted'
    )
      return [];
    const { lane, changes } = this.lanes.enter({
      ...was,
      result: 'denied',
      reasonCode,
    });
    const checks = packChecks([
      ...unpackChecks(row.checks),
      { check: 'delivery', passed: false },
    ]);
    return [
      ...changes,
      markUndelivered(row.seq, { lane: lane.id, checks }),
      ...countUndelivered({ barrierId, at: row.at }),
      ...this.announce({ ...row, lane: lane.id, undelivered: 1 }, lane),
    ];
  }

  /** Makes the row known to searches and to live clients. */
  private announce(row: MovementWithHolder, lane: LaneRow): Change[] {
    return [
      ...this.lanes.noteStems(row),
      afterwards(() =>
        this.context.feed.publish({
          type: 'movement',
          movement: describeMovement(row, lane),
        }),
      ),
    ];
  }
}
