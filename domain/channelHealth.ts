import { z } from 'zod';
import { hubName, line } from './fields';

/** A reader whose messages the hub keeps skipping, so that it opens for nobody. */
export const readerProblem = z.object({
  reader: hubName,
  cause: z.enum(['unreadable', 'stale', 'unauthorised']),
  /** The hub's own words. They never quote a message. */
  detail: line(200),
});
export type ReaderProblem = z.infer<typeof readerProblem>;

const travelTime = z.object({
  lastMs: z.int().min(0),
  /** Null until enough runs have been timed. */
  usualMs: z.int().min(0).nullable(),
});
export type TravelTime = z.infer<typeof travelTime>;

/** What the service firm plans its visits by. Only a barrier that reports both ends has travel times. */
export const wear = z.object({
  cycles: z.int().min(0),
  opening: travelTime.nullish(),
  closing: travelTime.nullish(),
});
export type Wear = z.infer<typeof wear>;

/** Above the scatter of a healthy drive, and of the polling that times it. */
const SLOW = { factor: 1.25, byMs: 300 };

export function isSlow({ lastMs, usualMs }: TravelTime): boolean {
  return (
    usualMs !== null &&
    lastMs > Math.max(usualMs * SLOW.factor, usualMs + SLOW.byMs)
  );
}
