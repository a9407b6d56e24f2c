import { z } from 'zod';
import { hubName, id, instant, name, note } from './fields';

/** With neither id, the site. */
const target = z.object({ barrierId: id.nullable(), groupId: id.nullable() });

/** The newest emergency lock over a channel. The hub reports it back, so that a restored backend can rebuild the record. */
export const lockOrigin = z.object({
  target,
  since: instant,
  drill: z.boolean(),
});
export type LockOrigin = z.infer<typeof lockOrigin>;

/** What a channel's panic input locks, and those of the hub's channels that lie within it. */
export const panicScope = z.object({
  target,
  channels: z.array(hubName).max(2000),
});
export type PanicScope = z.infer<typeof panicScope>;

export const onSiteReleaseInput = z.object({
  by: name,
  note: note.nullish(),
});
export type OnSiteReleaseInput = z.infer<typeof onSiteReleaseInput>;

/** The lock that a hub set by itself at a panic press. */
export const panicLock = panicScope.extend({
  /** Someone ended it on the hub's machine. All presses of one input share the `id`. */
  released: onSiteReleaseInput
    .extend({ id, at: instant.nullable().catch(null) })
    .nullish(),
});
export type PanicLock = z.infer<typeof panicLock>;
