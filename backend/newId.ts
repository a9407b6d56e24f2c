import { randomUUID } from 'node:crypto';

const IDS_PER_MS = 0x1000;
let [time, count] = [0, 0];
let last = { at: NaN, prefix: '' };

/** How the ids of a moment begin. It sorts after every earlier id, and before all others. */
export function idPrefixAt(at: number): string {
  if (at !== last.at) {
    const digits = Math.max(0, Math.floor(at)).toString(16).padStart(12, '0');
    last = { at, prefix: `${digits.slice(0, 8)}-${digits.slice(8)}-7` };
  }
  return last.prefix;
}

/** A version 7 UUID of exactly that moment, so that a range of ids is a range of time. */
export function idAt(at: number): string {
  return idPrefixAt(at) + randomUUID().slice(15);
}

/**
 * A version 7 UUID, later in order than any before it. `v7()` from `uuid` gives the same, but asks the
 * system for random bytes each time, which took a tenth of a large emergency lock.
 */
export function newId(): string {
  const next = Math.max(Date.now(), count + 1 < IDS_PER_MS ? time : time + 1);
  count = next === time ? count + 1 : 0;
  time = next;
  const order = count.toString(16).padStart(3, '0');
  return idPrefixAt(time) + order + randomUUID().slice(18);
}
