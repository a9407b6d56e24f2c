import { z } from 'zod';
import { id, instant } from '../fields';

/** What a hub does with a read when the backend does not answer: decide from its copy, or deny. */
export const whenOffline = z.enum(['permissions', 'exit_only']);

export const DEFAULT_OFFLINE_DAYS = 7;
export const MOST_OFFLINE_DAYS = 30;

/** What a controller's hub knows. Both times are null until its first copy is whole. */
export const copyStatus = z.object({
  /** Nothing that concerns this hub has changed since it last confirmed its copy. */
  upToDate: z.boolean(),
  asOf: instant.nullable(),
  /** Unless the hub is heard again, its copy admits nobody from then on. Null after a restore, until the hub has a new copy. */
  lapsesAt: instant.nullable(),
});
export type CopyStatus = z.infer<typeof copyStatus>;

/** Which hubs know of the latest change to a permission or a block. One that has no need to counts as reached. */
export const reach = z.object({
  hubs: z.number(),
  reached: z.number(),
  missing: z.array(
    z.object({ controllerId: id, name: z.string(), ...copyStatus.shape }),
  ),
});
export type Reach = z.infer<typeof reach>;

/** With no link, its hub decides from a copy that has not lapsed. */
export function admitsOffline(
  {
    offline: { does, until },
  }: { offline: { does: z.infer<typeof whenOffline>; until: string | null } },
  now: number,
): boolean {
  return does === 'permissions' && (!until || now < Date.parse(until));
}
