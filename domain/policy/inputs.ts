import type { BarrierSetup } from '../barrier';
import type { Schedule } from '../schedule';
import type { Lock } from '../vocabulary';
import type { ManualState } from './manualState';

/** All that a barrier's policy depends on, besides the time. */
export interface PolicyInputs {
  setup: BarrierSetup;
  manual: ManualState;
  /** The start of the newest emergency lock over the barrier. */
  emergencySince: number | null;
  /** The barrier's own schedule, or else those of its groups. */
  schedules: readonly Schedule[];
  timezone: string;
}

export function lockIn({ emergencySince, manual }: PolicyInputs): Lock {
  if (emergencySince !== null) return 'emergency';
  return manual.lock ? 'locked' : 'none';
}
