import type { BarrierSetup } from '../barrier';
import type { Schedule } from '../schedule';
import type { Lock } from '../vocabulary';
import type { Standing } from './standing';

/** All that a barrier's policy depends on, besides the time. */
export interface Circumstances {
  setup: BarrierSetup;
  standing: Standing;
  /** The start of the newest emergency lock over the barrier. */
  emergencySince: number | null;
  /** The barrier's own schedule, or else those of its groups. */
  schedules: readonly Schedule[];
  timezone: string;
}

export function lockIn({ emergencySince, standing }: Circumstances): Lock {
  if (emergencySince !== null) return 'emergency';
  return standing.lock ? 'locked' : 'none';
}
