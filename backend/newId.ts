import { randomUUID } from 'node:crypto';

const IDS_PER_MS = 0x1000;
let [time, count] = [0, 0];

/**
 * A version 7 UUID, later in order than any before it. `v7()` from `uuid` gives the same, but asks the
 * system for random bytes each time, which took a tenth of a large emergency lock.
 */
export function newId(): string {
  const next = Math.max(Date.now(), count + 1 < IDS_PER_MS ? time : time + 1);
  [time, count] = [next, next === time ? count + 1 : 0];
  const digits = time.toString(16).padStart(12, '0');
  const order = count.toString(16).padStart(3, '0');
  return `${digits.slice(0, 8)}-${digits.slice(8)}-7${order}${randomUUID().slice(18)}`;
}
