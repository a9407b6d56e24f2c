import type { Check } from '../../../domain/access/checks';
import { emergencyCheck, lockCheck } from '../../../domain/access/decide';
import type { Barrier } from '../../../domain/barrier';
import { commandMovementId } from '../../../domain/command';
import type { LockRefusal } from '../../../domain/lockRefusal';
import type { Movement, MovementOutcome } from '../../../domain/movement';
import type {
  Direction,
  MovementMethod,
  MovementResult,
  ReasonCode,
} from '../../../domain/vocabulary';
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

/** Who was denied, for the grant of an operator who then lets them through. */
export type Denial = Pick<
  NewMovement,
  | 'denialId'
  | 'direction'
  | 'holder'
  | 'credentialKey'
  | 'plate'
  | 'reading'
  | 'vehicleClass'
>;

export interface CommandMovement {
  commandId: string;
  barrier: NewMovement['barrier'];
  action: 'open' | 'emergency_passage' | 'convoy_on';
  direction?: Direction | null;
  principal: { id: string; name: string } | null;
  note?: string | null;
  at: number;
  refusedAs?: LockRefusal;
  denial?: Denial;
}

export function movementOfCommand(
  command: CommandMovement,
  states: BarrierStates,
  receivedAt: number,
): NewMovement {
  const { commandId, barrier, action, at, note, refusedAs, denial } = command;
  const checks: Check[] = [{ check: 'operator', passed: true, action }];
  if (action !== 'emergency_passage') {
    // The hub's answer says how the locks stood, since one may have come or gone before it arrived.
    const { emergency, ordinary } = refusedAs
      ? states.locksAt(barrier.id)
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
  return {
    ...denial,
    id: commandMovementId(commandId, barrier.id),
    barrier,
    at,
    receivedAt,
    direction: command.direction ?? denial?.direction ?? 'none',
    method: 'cloud',
    result: refusedAs ? 'denied' : 'granted',
    reasonCode:
      refusedAs ??
      (action === 'emergency_passage' ? action : 'opened_by_operator'),
    checks,
    user: command.principal,
    note,
  };
}
