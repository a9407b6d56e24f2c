import { z } from 'zod';
import { id, instant } from '../fields';
import { weeklyWindow } from '../schedule';
import { reasonCode } from '../vocabulary';

const passed = z.boolean();
const text = z.string().nullable();

/** A known plate that a misread one may have been. It is a hint for the desk and never opens anything. */
export const nearMatch = z.object({
  permissionId: id,
  holderName: z.string(),
  plate: z.string(),
});
export type NearMatch = z.infer<typeof nearMatch>;

/** One step of a decision, with the facts as they were then. */
export const check = z.discriminatedUnion('check', [
  z.object({
    check: z.literal('emergency_lock'),
    passed,
    lockName: text,
    /** Every lock over the barrier was a drill. */
    drill: z.boolean().nullish(),
  }),
  z.object({
    check: z.literal('attempts'),
    passed,
    blockedUntil: instant.nullable(),
  }),
  /** Only for a blocked credential. The block's reason is about a person, so it stays with the block. */
  z.object({ check: z.literal('block'), passed, until: instant.nullable() }),
  z.object({
    check: z.literal('credential'),
    passed,
    anyOfClass: text,
    nearMatch: nearMatch.nullish(),
  }),
  z.object({
    check: z.literal('revocation'),
    passed,
    revoked: z.enum(['permission', 'credential']).nullable(),
  }),
  z.object({
    check: z.literal('validity'),
    passed,
    validFrom: instant,
    validTo: instant.nullable(),
  }),
  /** The checks of window, barrier and holiday that follow are this profile's. */
  z.object({ check: z.literal('profile'), passed, name: z.string() }),
  /** The window that admitted, or all of them when none did. */
  z.object({
    check: z.literal('weekly_window'),
    passed,
    windows: z.array(weeklyWindow),
  }),
  z.object({ check: z.literal('coverage'), passed, groupName: text }),
  /** Only for a profile that does not apply on holidays. */
  z.object({ check: z.literal('holiday'), passed }),
  z.object({
    check: z.literal('vehicle_class'),
    passed,
    required: text,
    seen: text,
  }),
  /** `used` is the count before this read. */
  z.object({
    check: z.literal('entries'),
    passed,
    used: z.number(),
    maxEntries: z.number(),
  }),
  z.object({
    check: z.literal('barrier_lock'),
    passed,
    lockedBy: text,
    lockNote: text,
  }),
  /** Only in the answer to "Would this get in?", when the barrier could not obey a grant now. */
  z.object({
    check: z.literal('controller'),
    passed,
    state: z.enum(['offline', 'fault']),
  }),
  /** A hub could not go by dates and hours. It then lets known credentials out, whatever those say. */
  z.object({
    check: z.literal('copy'),
    passed,
    state: z.enum(['lapsed', 'no_time']),
  }),
  /** A signed-in user sent the command. */
  z.object({
    check: z.literal('operator'),
    passed,
    action: z.enum(['open', 'emergency_passage', 'convoy_on']),
  }),
  /** The hub decided by itself; the movement's reason says how. */
  z.object({ check: z.literal('hub'), passed }),
  /** The hub reported that it did not carry out a grant. */
  z.object({
    check: z.literal('delivery'),
    passed,
    grantedAs: reasonCode.nullish(),
  }),
]);
export type Check = z.infer<typeof check>;
export type CheckOf<Name extends Check['check']> = Extract<
  Check,
  { check: Name }
>;
