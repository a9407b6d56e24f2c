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
  /** The window that admitted, or all of them when none did. */
  z.object({
    check: z.literal('weekly_window'),
    passed,
    windows: z.array(weeklyWindow),
  }),
  z.object({ check: z.literal('coverage'), passed, groupName: text }),
  z.object({
    check: z.literal('vehicle_class'),
    passed,
    required: text,
    seen: text,
  }),
  z.object({
    check: z.literal('barrier_lock'),
    passed,
    lockedBy: text,
    lockNote: text,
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
