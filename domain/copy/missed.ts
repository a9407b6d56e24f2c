import { z } from 'zod';
import { id } from '../fields';

/** The permissions and blocks that have changed since a hub last confirmed its copy, and that concern it. */
export const missedChanges = z.object({
  total: z.number(),
  /** The latest of them. `id` is the permission's or the block's. */
  items: z.array(
    z.object({
      id,
      what: z.enum([
        'revoked',
        'credential_revoked',
        'blocked',
        'changed',
        'removed',
      ]),
      name: z.string().nullable(),
    }),
  ),
});
export type MissedChanges = z.infer<typeof missedChanges>;
