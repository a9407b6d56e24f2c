import { z } from 'zod';
import { readerProblem, wear } from './channelHealth';
import { whenOffline } from './copy/status';
import { security } from './emergency';
import { hubName, id, instant, name } from './fields';
import { nightSetup } from './night';
import { outputList, outputSetup } from './outputs';
import { place } from './plan';
import { intent } from './policy/intent';
import { can, type Caller } from './roles';
import { lock, position, readingKind } from './vocabulary';

export const barrierType = z.enum([
  'barrier',
  'bollard',
  'gate',
  'door',
  'turnstile',
]);
export type BarrierType = z.infer<typeof barrierType>;

export const barrierState = z.enum([
  'open',
  'closed',
  'locked',
  'emergency_locked',
  'fault',
  'offline',
]);
export type BarrierState = z.infer<typeof barrierState>;

const barrierMode = z.enum(['convoy', 'night', 'manual_exit']);
export type BarrierMode = z.infer<typeof barrierMode>;

/** `silent`: the socket is gone or unheard, but not yet for long enough to be offline. */
const link = z.enum(['connected', 'silent', 'offline']);
export type Link = z.infer<typeof link>;

/** What the barrier's panic input locks. With none, it locks that barrier. */
const panicTarget = z.union(
  [
    z.strictObject({ barrierId: id }),
    z.strictObject({ groupId: id }),
    z.strictObject({ site: z.literal(true) }),
  ],
  'Name one barrier, one group or the site',
);
export type PanicTarget = z.infer<typeof panicTarget>;

/** What an opening that nobody asked for does while no lock stands. It is always recorded. */
export const whenForced = z.enum(['alert', 'record_only']);

export const DEFAULT_HOLD_SECONDS = 20;
export const DEFAULT_LEFT_OPEN_SECONDS = 120;

export function isEscapeRouteByDefault(type: BarrierType): boolean {
  return type === 'door' || type === 'turnstile';
}

const required = {
  controllerId: id,
  channel: hubName,
  name,
  type: barrierType,
  lat: z.number().min(-90).max(90),
  lng: z.number().min(-180).max(180),
};
const holdSeconds = z.number().int().min(1).max(3600);
/** How long it may stay open after it should have shut, before `left_open` is raised. Null is for ever. */
const leftOpenSeconds = z.number().int().min(1).max(86_400).nullable();

export const barrierInput = z.object({
  ...required,
  place: place.nullish(),
  scheduleId: id.nullish(),
  holdSeconds: holdSeconds.nullish(),
  leftOpenSeconds: leftOpenSeconds.optional(),
  whenForced: whenForced.nullish(),
  denialsCallDesk: z.boolean().nullish(),
  whenOffline: whenOffline.optional(),
  opensWindowsOffline: z.boolean().nullish(),
  loopExitOffline: z.boolean().nullish(),
  escapeRoute: z.boolean().nullish(),
  leavesSite: z.boolean().nullish(),
  panicTarget: panicTarget.nullish(),
  night: nightSetup.nullish(),
  outputs: outputList.nullish(),
});
export type BarrierInput = z.infer<typeof barrierInput>;

const barrierSetup = z.object({
  id,
  ...required,
  place: place.nullable(),
  scheduleId: id.nullable(),
  holdSeconds,
  leftOpenSeconds,
  /** Null: record only at a door with no exit input, and alert elsewhere. */
  whenForced: whenForced.nullable(),
  /** Whoever is denied here is listed for the desk. */
  denialsCallDesk: z.boolean(),
  whenOffline,
  /** With no link, a schedule's open window still starts. */
  opensWindowsOffline: z.boolean(),
  /** With no link, the exit loop lets out under manual exit. */
  loopExitOffline: z.boolean(),
  escapeRoute: z.boolean(),
  /** Whoever passes it outwards is no longer on site. */
  leavesSite: z.boolean(),
  panicTarget: panicTarget.nullable(),
  night: nightSetup,
  outputs: outputList,
});
export type BarrierSetup = z.infer<typeof barrierSetup>;

/** `on` is the hub's report: null until it has made one. */
const relayReport = {
  on: z.boolean().nullable(),
  /** The report has disagreed with the policy for 10 s, or a pulse's relay has stayed on for that long after it. */
  mismatch: z.boolean(),
};

export const barrier = barrierSetup.extend({
  groupIds: z.array(id),
  state: barrierState,
  modes: z.array(barrierMode),
  /** The last one reported, also while offline. */
  position,
  /** False when the hub has no limit switch and only assumes the position. */
  sensed: z.boolean(),
  lock,
  /** The hub's last status agrees with `lock`. */
  lockConfirmed: z.boolean(),
  /** The lock that the hub last reported. */
  lockOnSite: lock.nullable(),
  link,
  /** Null while connected, and for a controller that was never seen. */
  lastSeen: instant.nullable(),
  /** What its hub does with no link, by the copy that it has. `until` is when that lapses; null while connected, or where that is not known. */
  offline: z.object({ does: whenOffline, until: instant.nullable() }),
  /** Null where there is no loop. */
  loopOccupied: z.boolean().nullable(),
  exitWaitingSince: instant.nullable(),
  /** Whether an exit loop or button is wired. Null where the hub does not say. */
  exitInput: z.boolean().nullable(),
  /** Whether a still can be taken. Null for a hub that sends no pictures at all. */
  hasCamera: z.boolean().nullable(),
  /** The hub is keeping it open, for a passage, a hold or a fire. Null where the hub does not say. */
  keptOpen: z.boolean().nullable(),
  fire: z.boolean(),
  fault: z.string().nullable(),
  readerProblems: z.array(readerProblem),
  /** As its hub has counted and timed it. Null where the hub does not say. */
  wear: wear.nullable(),
  /** Set while an emergency lock covers the barrier, for every role. */
  emergency: security.extend({ drill: z.boolean(), since: instant }).nullable(),
  intent,
  nightRelay: z.object(relayReport),
  outputs: z.array(z.object({ ...outputSetup.shape, ...relayReport })),
});
export type Barrier = z.infer<typeof barrier>;

/** Unless an admin chose otherwise, a door with no exit input raises nothing: its handle opens it. */
export function isRecordOnly(
  facts: Pick<Barrier, 'whenForced' | 'type'> &
    Partial<Pick<Barrier, 'exitInput'>>,
): boolean {
  return facts.whenForced
    ? facts.whenForced === 'record_only'
    : facts.type === 'door' && facts.exitInput === false;
}

export function stateOf(
  facts: Pick<Barrier, 'link' | 'lock' | 'position' | 'fault'>,
): BarrierState {
  if (facts.link === 'offline') return 'offline';
  if (facts.lock === 'emergency') return 'emergency_locked';
  if (facts.fault !== null || facts.position === 'unknown') return 'fault';
  if (facts.lock === 'locked') return 'locked';
  return facts.position === 'closed' ? 'closed' : 'open';
}

export const sensorReading = z.object({
  id,
  barrierId: id,
  kind: readingKind,
  value: z.number(),
  at: instant,
});
export type SensorReading = z.infer<typeof sensorReading>;

/** Names and notes can be personal, so they go only to roles that read history. */
export function barrierFor(caller: Caller, full: Barrier): Barrier {
  if (can(caller, 'readHistory')) return full;
  const anonymous = JSON.stringify(full.intent, (key, value: unknown) =>
    (key === 'by' || key === 'note') && typeof value === 'string'
      ? null
      : value,
  );
  return { ...full, intent: JSON.parse(anonymous) as Barrier['intent'] };
}
