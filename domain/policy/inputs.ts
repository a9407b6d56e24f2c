import type { BarrierSetup } from '../barrier';
import type { ScheduleTimes } from '../schedule';
import type { Lock } from '../vocabulary';
import type { ManualState } from './manualState';

/** All that a barrier's policy depends on, besides the time. A hub is given no more than this. */
export interface RuleInputs {
  setup: Pick<
    BarrierSetup,
    'lat' | 'lng' | 'holdSeconds' | 'escapeRoute' | 'night' | 'outputs'
  >;
  manual: ManualState;
  /** The start of the newest emergency lock over the barrier. */
  emergencySince: number | null;
  /** The barrier's own schedule, or else those of its groups. A hub gets them without their ids. */
  schedules: readonly (ScheduleTimes & { id?: string })[];
  timezone: string;
}

export interface PolicyInputs extends RuleInputs {
  setup: BarrierSetup;
}

export function lockIn({ emergencySince, manual }: RuleInputs): Lock {
  if (emergencySince !== null) return 'emergency';
  return manual.lock ? 'locked' : 'none';
}
