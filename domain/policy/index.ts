import type { BarrierMode, BarrierSetup } from '../barrier';
import type { CommandAction } from '../command';
import type { HubPolicy } from '../hubMessages';
import type { Schedule } from '../schedule';
import type { Intent } from './intent';
import type { Standing } from './standing';

export interface Circumstances {
  setup: BarrierSetup;
  standing: Standing;
  /** The start of the newest emergency lock over the barrier. */
  emergencySince: number | null;
  /** The barrier's own schedule, or else those of its groups. */
  schedules: readonly Schedule[];
  timezone: string;
}

export interface Resolved {
  policy: HubPolicy;
  intent: Intent;
  modes: BarrierMode[];
  /** When the same circumstances next give another result, or a hold needs renewing. */
  validUntil: number | null;
}

export interface Order {
  action: CommandAction;
  outputName: string | null;
  durationSeconds: number | null;
  by: string | null;
  note: string | null;
}

export type PolicyRefusal =
  | 'emergency_lock'
  | 'barrier_locked'
  | 'unknown_output'
  | 'duration_out_of_range';

export declare function resolvePolicy(
  circumstances: Circumstances,
  now: number,
): Resolved;
/** The standing state once an order is acknowledged; the same object if it changes nothing. */
export declare function standingAfter(
  circumstances: Circumstances,
  order: Order,
  now: number,
): Standing;
export declare function refusalOf(
  circumstances: Circumstances,
  order: Order,
): PolicyRefusal | null;
