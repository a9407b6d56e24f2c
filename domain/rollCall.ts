import { z } from 'zod';
import { id, instant, line, name } from './fields';
import { identity, listGaps } from './onSite';
import { HOUR } from './time';

/** Or the next emergency would join a forgotten one, and trust its ticks. */
export const ROLL_CALL_LASTS_MS = 12 * HOUR;

export const entryStatus = z.enum(['missing', 'safe', 'left', 'probably_left']);
export type EntryStatus = z.infer<typeof entryStatus>;

/** `listed` at the start, `entered` meanwhile, or `added` by hand. */
const entryOrigin = z.enum(['listed', 'entered', 'added']);
export type EntryOrigin = z.infer<typeof entryOrigin>;

/** `missing` takes a tick back. */
export const tickInput = z.object({
  status: entryStatus.exclude(['probably_left']),
});
export type Tick = z.infer<typeof tickInput>['status'];

export const rollCallEntry = identity.extend({
  id,
  origin: entryOrigin,
  status: entryStatus,
  /** Null, like `lastSeenAt`, for somebody who was added by hand. */
  barrierName: z.string().nullable(),
  lastSeenAt: instant.nullable(),
  /** Null where the status comes from the readers. */
  tickedBy: z.string().nullable(),
  tickedAt: instant.nullable(),
  /** They went in through a barrier after they were ticked off, which voids the tick. */
  wentBackIn: z.boolean(),
  /** Of two copies of an entry, the one with the higher revision is the newer. */
  revision: z.number(),
});
export type RollCallEntry = z.infer<typeof rollCallEntry>;

const rollCallCounts = z.record(entryStatus, z.number());
export type RollCallCounts = z.infer<typeof rollCallCounts>;

/** It names nobody who was called. */
export const rollCallSummary = z.object({
  id,
  /** The lock from whose sheet it was started. */
  emergencyId: id.nullable(),
  drill: z.boolean(),
  startedAt: instant,
  startedBy: z.string(),
  endedAt: instant.nullable(),
  /** Null also when it ended by itself. */
  endedBy: z.string().nullable(),
  /** False while its latest changes wait for room on the server's disk. */
  recorded: z.boolean(),
  counts: rollCallCounts,
  /** As they are now while it runs, and as they were at its end afterwards. */
  gaps: listGaps,
});
export type RollCallSummary = z.infer<typeof rollCallSummary>;

export const rollCall = rollCallSummary.extend({
  entries: z.array(rollCallEntry),
});
export type RollCall = z.infer<typeof rollCall>;

export const rollCallInput = z.object({
  emergencyId: id.nullish(),
  /** With a lock, the lock decides. */
  drill: z.boolean().nullish(),
});
export type RollCallInput = z.infer<typeof rollCallInput>;

export const addedPerson = z.object({
  holderName: name,
  company: line(100).nullish(),
  status: entryStatus.extract(['safe', 'missing']).default('safe'),
});
export type AddedPerson = z.infer<typeof addedPerson>;

export function countsOf(statuses: Iterable<EntryStatus>): RollCallCounts {
  const counts = { missing: 0, safe: 0, left: 0, probably_left: 0 };
  for (const status of statuses) counts[status] += 1;
  return counts;
}

/** Those who probably left are listed, but nobody waits for them. */
export function progressOf({ missing, safe, left }: RollCallCounts): {
  accounted: number;
  total: number;
} {
  return { accounted: safe + left, total: safe + left + missing };
}
