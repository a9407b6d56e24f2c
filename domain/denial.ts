import { z } from 'zod';
import { nearMatch } from './access/checks';
import { id, instant, note } from './fields';
import { movement } from './movement';
import { MINUTE } from './time';

/** Someone who has not tried again for this long is taken to have gone. */
export const DENIAL_WAITS_MS = 5 * MINUTE;

/** Someone who was denied at a barrier and, as far as is known, still stands there. */
export const waitingDenial = z.object({
  /** The first denied movement. It stays the same over repeated reads. */
  id,
  since: instant,
  reads: z.number(),
  /** The latest denied movement. */
  movement,
  /** Only for roles that read permissions. */
  nearMatch: nearMatch.nullable(),
  /** The latest of the denied movements that has a picture. */
  pictureOf: id.nullable(),
});
export type WaitingDenial = z.infer<typeof waitingDenial>;

export const turnAwayInput = z.object({ note: note.nullish() });
