import type { Wiring } from '../wiring';
import type { Drive } from './drive';
import type { Loop } from './loop';
import type { ActivePolicy } from './activePolicy';
import type { ReviewScheduler } from './reviewScheduler';
import type { Travel } from './travel';

/** What all of a channel's control logic shares. */
export interface Parts {
  wiring: Wiring;
  scheduler: ReviewScheduler;
  policy: ActivePolicy;
  travel: Travel;
  loop: Loop;
  drive: Drive;
}
