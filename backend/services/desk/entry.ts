import type { NearMatch } from '../../../domain/access/checks';
import { plateKey } from '../../../domain/access/credentials';
import type { Barrier } from '../../../domain/barrier';
import type { Movement } from '../../../domain/movement';
import { fromIso } from '../../../domain/time';
import type { Direction } from '../../../domain/vocabulary';

/** Somebody who was denied and waits, with their repeated reads. */
export interface Entry {
  id: string;
  barrierId: string;
  direction: Direction;
  /** Null where the read named nobody, as with a wrong PIN. */
  who: string | null;
  permissionId: string | null;
  method: Movement['method'];
  since: number;
  lastAt: number;
  reads: number;
  /** Oldest first. */
  movementIds: string[];
  /** A vehicle has stood on the loop before the shut barrier, so the loop can tell when it leaves. */
  onLoop: boolean;
  /** The search is costly, so its result is kept until a permission changes. */
  nearMatch?: NearMatch | null;
}

function whoOf({ plate, permissionId, reading }: Movement): string | null {
  return plate ? plateKey(plate) : (permissionId ?? reading);
}

export function standsOnLoop({ loopOccupied, position }: Barrier): boolean {
  return loopOccupied === true && position === 'closed';
}

export function entryOf(denial: Movement, barrier: Barrier): Entry {
  const { id, barrierId, direction, permissionId, method } = denial;
  const at = fromIso(denial.at);
  return {
    id,
    barrierId,
    direction,
    who: whoOf(denial),
    permissionId,
    method,
    since: at,
    lastAt: at,
    reads: 1,
    movementIds: [id],
    onLoop: standsOnLoop(barrier),
  };
}

export function isSame(entry: Entry, movement: Movement): boolean {
  return (
    entry.barrierId === movement.barrierId &&
    entry.who === whoOf(movement) &&
    (entry.who !== null ||
      (entry.method === movement.method &&
        entry.direction === movement.direction))
  );
}

/** Tells who no longer waits after this grant at a barrier of this type. */
export function endedBy(
  grant: Movement,
  type: Barrier['type'] | undefined,
): (entry: Entry) => boolean {
  const { id, barrierId, direction, method, permissionId, outcome } = grant;
  const at = fromIso(grant.at);
  const who = whoOf(grant);
  // Vehicles queue, so the one that passed was the one in front, whatever opened for it.
  const laneCleared =
    outcome === 'passed' && type !== 'door' && type !== 'turnstile';
  return entry => {
    // A hub overrules a denial with the time of the read, which is before the backend heard of it.
    if (entry.movementIds.at(-1) === id) return true;
    if (entry.lastAt > at) return false;
    const sameLane =
      entry.barrierId === barrierId && entry.direction === direction;
    return (
      (who !== null && entry.who === who) ||
      (permissionId !== null && entry.permissionId === permissionId) ||
      (sameLane && laneCleared) ||
      // The right PIN after a wrong one.
      (sameLane && entry.who === null && entry.method === method)
    );
  };
}
