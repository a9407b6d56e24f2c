import { z } from 'zod';
import { id, instant, note } from './fields';
import { movement } from './movement';
import { rollCallSummary } from './rollCall';

export const unsecuredCause = z.enum([
  'offline',
  'no_answer',
  'fire_input',
  'fault',
  'forced_open',
  /** It is open, with no vehicle or passage to wait for, and is not closing. */
  'standing_open',
  'passage',
  'escape',
  'vehicle_on_loop',
  'still_closing',
  /** The hub confirmed the lock but has no position sensor. It raises no alert. */
  'position_not_sensed',
  /** After a release: the hub has not yet reported that it let go. */
  'still_locked_on_site',
]);
export type UnsecuredCause = z.infer<typeof unsecuredCause>;

export const security = z.object({
  secured: z.boolean(),
  why: unsecuredCause.nullable(),
});
export type Security = z.infer<typeof security>;

export const emergency = z.object({
  id,
  name: z.string(),
  barrierId: id.nullable(),
  groupId: id.nullable(),
  site: z.boolean(),
  drill: z.boolean(),
  note: z.string().nullable(),
  startedAt: instant,
  /** False while the lock is in force, but the database cannot store it. */
  recorded: z.boolean(),
  /** A hub was found enforcing it, with no record to explain it. */
  adopted: z.boolean(),
  /** Null when a panic input started it, or it was adopted. */
  userId: id.nullable(),
  /** The user's name, or that of the barrier whose panic input or hub it was. Of a drill made real, who made it so. */
  startedBy: z.string(),
  /** Who started the drill, once somebody else has made it real. */
  drillStartedBy: z.string().nullable(),
  releasedAt: instant.nullable(),
  releasedBy: z.string().nullable(),
  /** The rest of the target, while a lock that came from a hub covers only a part. Locking the target adds them. */
  notLocked: z.array(z.object({ barrierId: id, name: z.string() })),
  members: z.array(
    security.extend({
      barrierId: id,
      name: z.string(),
      /** Null while the lock stands. Afterwards no member counts as `secured`. */
      securedAtRelease: z.boolean().nullable(),
      whyAtRelease: unsecuredCause.nullable(),
    }),
  ),
});
export type Emergency = z.infer<typeof emergency>;

const timelineEntry = z.object({
  at: instant,
  kind: z.enum([
    'locked',
    'adopted',
    'asked_again',
    'widened',
    'made_real',
    'secured',
    'unsecured',
    /** A member that was not secured has a first or a new cause. */
    'not_secured',
    'forced_open',
    'passage',
    'note',
    'released',
    'released_on_site',
  ]),
  by: z.string().nullable(),
  barrierId: id.nullable(),
  barrierName: z.string().nullable(),
  why: unsecuredCause.nullable(),
  note: z.string().nullable(),
  /** Above 1, the entry is the last of that many like it, which came in quick succession. */
  times: z.number(),
});
export type TimelineEntry = z.infer<typeof timelineEntry>;

export const emergencyRecord = emergency.extend({
  timeline: z.array(timelineEntry),
  /** How many entries are left out of the middle of a very long timeline. */
  omittedEntries: z.number(),
  /** Denied at its members while it stood, oldest first. History has any beyond these. */
  attempts: z.array(movement),
  moreAttempts: z.boolean(),
  /** Granted at its members all the same: escapes, fire openings, and grants by a hub that had not heard of it. */
  openings: z.array(movement),
  moreOpenings: z.boolean(),
  /** Those that ran while it stood. */
  rollCalls: z.array(rollCallSummary),
});
export type EmergencyRecord = z.infer<typeof emergencyRecord>;

export const emergencyNoteInput = z.object({
  note: note.min(1, 'Write a note'),
});

/** What a release would do to one member, by the policy as it now stands. */
export const releaseEffect = z.object({
  barrierId: id,
  name: z.string(),
  effect: z.enum([
    'reopens',
    'normal',
    'stays_locked',
    'stays_emergency_locked',
  ]),
  /** The name of the other emergency lock that keeps it shut. */
  keptBy: z.string().nullable(),
});
export type ReleaseEffect = z.infer<typeof releaseEffect>;

/** Names with the same key count as the same name. */
export function nameKey(name: string): string {
  return name.normalize().trim().toLowerCase().toUpperCase();
}

export function namesMatch(typed: string, actual: string): boolean {
  return nameKey(typed) === nameKey(actual);
}
