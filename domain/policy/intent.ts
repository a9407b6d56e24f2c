import { z } from 'zod';
import { id, instant } from '../fields';
import { scheduleMode } from '../schedule';

/** `by` and `note` are null for roles that may not read history. */
const marked = z.object({
  by: z.string().nullable(),
  note: z.string().nullable(),
  since: instant.nullable(),
});
const timed = marked.extend({ until: instant.nullable() });
export type TimedIntent = z.infer<typeof timed>;

const switchCause = z.enum([
  'none',
  'user',
  'resume',
  'timer',
  'clock',
  'sunset',
  'sunrise',
  'night',
  'emergency',
  'lock',
]);
export type SwitchCause = z.infer<typeof switchCause>;

/** `until` is when `on` next changes by itself. */
const switchIntent = timed.extend({
  on: z.boolean(),
  cause: switchCause,
  /** A user's choice stands in the way of an automatic rule, and `resume` would end it. */
  overriding: z.boolean(),
  /** When the user's choice ends, which need not change `on`. */
  overrideUntil: instant.nullable(),
});
export type SwitchIntent = z.infer<typeof switchIntent>;

export function isForcedOff({ on, cause }: SwitchIntent): boolean {
  return !on && (cause === 'lock' || cause === 'emergency');
}

/** What the backend wants of a barrier, why, and until when. It says nothing of what the hub did. */
export const intent = z.object({
  /** The ordinary lock, also while an emergency lock lies over it. */
  locked: marked.nullable(),
  hold: timed.extend({ cause: z.enum(['operator', 'schedule']) }).nullable(),
  convoy: timed.nullable(),
  windowSuspended: timed.nullable(),
  scheduleMode,
  /** The schedules that give that mode. Where its groups' schedules differ, these are the strictest. */
  scheduleIds: z.array(id),
  scheduleChangesAt: instant.nullable(),
  night: switchIntent,
  manualExit: switchIntent,
  outputs: z.record(z.string(), switchIntent),
});
export type Intent = z.infer<typeof intent>;
