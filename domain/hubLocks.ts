import { z } from 'zod';
import { hubName, id, instant, name, note } from './fields';

/** With neither id, the site. */
export const lockTarget = z.object({
  barrierId: id.nullable(),
  groupId: id.nullable(),
});

/** The newest emergency lock over a channel. The hub reports it back, so that a restored backend can rebuild the record. */
export const lockOrigin = z.object({
  target: lockTarget,
  since: instant,
  drill: z.boolean(),
});
export type LockOrigin = z.infer<typeof lockOrigin>;

export const onSiteReleaseInput = z.object({
  by: name,
  note: note.nullish(),
});
export type OnSiteReleaseInput = z.infer<typeof onSiteReleaseInput>;

/** The lock that a hub set by itself at a panic press. */
export const panicLock = z.object({
  /** Null from a hub that was never told the target, and locked only the input's own channel. */
  target: lockTarget.nullable(),
  /** Those of the hub's channels that lie within the target. */
  channels: z.array(hubName).max(2000),
  /** Someone ended it on the hub's machine. All presses of one input share the `id`. */
  released: onSiteReleaseInput
    .extend({ id, at: instant.nullable().catch(null) })
    .nullish(),
});
export type PanicLock = z.infer<typeof panicLock>;
