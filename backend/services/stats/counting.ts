import { DAY, MAX_RANGE_DAYS, MINUTE } from '../../../domain/time';
import type {
  MovementMethod,
  MovementResult,
} from '../../../domain/vocabulary';
import { add, type Change } from '../../database/change';
import type { Counted } from '../../database/tables/alerts';

/** Every zone's offset is a multiple of this, so a count never straddles a local hour. */
const QUARTER = 15 * MINUTE;

/** The site has rows of its own, so that its year is 35,000 rows however many barriers it has. */
export const WHOLE_SITE = 'site';

/** The longest range that ends today or yesterday. The site's own rows are few, and stay. */
export const BARRIER_COUNTS_KEPT_MS = (MAX_RANGE_DAYS + 2) * DAY;

interface Place {
  barrierId: string;
  at: number;
}

function count(
  { barrierId, at }: Place,
  amounts: Partial<Record<Counted, number>>,
): Change[] {
  const quarter = at - (at % QUARTER);
  return [barrierId, WHOLE_SITE].map(scope =>
    add('counts', ['scope', 'at'], {
      scope,
      at: quarter,
      ...amounts,
    }),
  );
}

export function countMovement(
  movement: Place & { method: MovementMethod; result: MovementResult },
): Change[] {
  return count(movement, { [movement.method]: 1, [movement.result]: 1 });
}

export function uncountMovement(
  movement: Parameters<typeof countMovement>[0],
): Change[] {
  return count(movement, { [movement.method]: -1, [movement.result]: -1 });
}

/** A grant that the hub did not carry out counts as denied. */
export function countUndelivered(movement: Place): Change[] {
  return count(movement, { granted: -1, denied: 1 });
}

export function countFault(fault: Place): Change[] {
  return count(fault, { faults: 1 });
}
