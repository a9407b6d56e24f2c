import type { Wiring } from '../wiring';
import type { Drive } from './drive';
import type { Loop } from './loop';
import type { Orders } from './orders';
import type { Pacer } from './pacer';
import type { Travel } from './travel';

/** What all of a channel's control logic shares. */
export interface Parts {
  wiring: Wiring;
  pacer: Pacer;
  orders: Orders;
  travel: Travel;
  loop: Loop;
  drive: Drive;
}
