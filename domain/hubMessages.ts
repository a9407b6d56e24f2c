import { z } from 'zod';
import { check } from './access/checks';
import { barrierType } from './barrier';
import { readerProblem, wear } from './channelHealth';
import { commandAction } from './command';
import { copyRecord } from './copy/records';
import { hubName, id, instant } from './fields';
import { lockOrigin, panicLock } from './hubLocks';
import { channelRules } from './hubRules';
import { movementOutcome } from './movement';
import {
  direction,
  lock,
  movementMethod,
  movementResult,
  position,
  readingKind,
  reasonCode,
} from './vocabulary';

export const HUB_PROTOCOL = 1;
/** A hub acts on a decision only this soon after the physical read. */
export const DECISION_WINDOW_MS = 5000;
/** A hub with a copy waits this long for the backend, and then decides by itself. */
export const BACKEND_DECIDES_WITHIN_MS = 1000;
export const MOST_HUB_OUTPUTS = 64;
export const LARGEST_PICTURE = 8 * 1024 * 1024;

const channel = hubName;
const about = { id, channel };

/** Whatever a device sent is kept in a storable form, so that a garbled read is denied and not dropped. */
const deviceText = z
  .union([z.string(), z.number()])
  .transform(value =>
    String(value)
      .replace(/\p{Cc}/gu, ' ')
      .slice(0, 256),
  )
  .nullish()
  .catch(null);

const hubStatus = z.object({
  type: z.literal('status'),
  channel,
  position,
  lock,
  /** Only while the hub's own panic lock stands: the lock of its last policy. */
  policyLock: lock.nullish(),
  /** That of the last policy, until this connection has brought another. */
  lockOrigin: lockOrigin.nullish().catch(null),
  /** False when the position is only assumed. Absent counts as true. */
  sensed: z.boolean().nullish(),
  /** Absent where there is no loop; true while the loop cannot be read. */
  loopOccupied: z.boolean().nullish(),
  exitWaiting: z.boolean().nullish(),
  fire: z.boolean().nullish(),
  /** The hub is keeping it open, for a passage, a hold or a fire. */
  keptOpen: z.boolean().nullish(),
  /** An exit loop or button is wired. */
  exitInput: z.boolean().nullish(),
  /** A still can be taken. A hub that leaves it out is asked for no pictures. */
  camera: z.boolean().nullish(),
  fault: deviceText,
  outputs: z.record(hubName, z.boolean()).nullish(),
  // A mistake in these two must not cost the backend the position.
  readerProblems: z.array(readerProblem).max(64).nullish().catch(null),
  wear: wear.nullish().catch(null),
});
export type HubStatus = z.infer<typeof hubStatus>;

/** A time that cannot be read counts as none: the event is then filed when it arrived. */
const event = {
  type: z.literal('event'),
  ...about,
  at: instant.nullable().catch(null),
  /** Whether the channel was a barrier then, as far as the hub knew. */
  hadPolicy: z.boolean().nullish().catch(null),
};

export const eventCounts = z.record(
  z.enum(['passages', 'denials', 'alarms']),
  z.int().min(0),
);
export type EventCounts = z.infer<typeof eventCounts>;

/** Events from `at` to `lastAt` that the hub had no room to keep. */
const droppedEvent = z.object({
  ...event,
  kind: z.literal('dropped'),
  lastAt: event.at,
  counts: eventCounts,
});
export type DroppedEvent = z.infer<typeof droppedEvent>;

/** What followed the grant or command whose id is `of`. */
const outcomeEvent = z.object({
  ...event,
  kind: z.literal('outcome'),
  of: id,
  outcome: movementOutcome,
});
export type OutcomeEvent = z.infer<typeof outcomeEvent>;

const panicEvent = z.object({
  ...event,
  kind: z.literal('panic'),
  locked: panicLock.nullish().catch(null),
});
export type PanicEvent = z.infer<typeof panicEvent>;

const forcedOpenEvent = z.object({
  ...event,
  kind: z.literal('forced_open'),
  /** The lock that was in force. A hub that leaves it out reports only what happens under a lock. */
  lock: lock.nullish(),
});
export type ForcedOpenEvent = z.infer<typeof forcedOpenEvent>;

/** How a hub decided a read from its copy. */
const hubDecision = z.object({
  checks: z.array(check).max(32),
  permissionId: id.nullish(),
  holder: z.int32().nullish(),
  credentialId: id.nullish(),
  /** Set if this PIN blocked the keypad. */
  keypadBlockedUntil: instant.nullish(),
});
export type HubDecision = z.infer<typeof hubDecision>;

const stamp = z.string().max(64).nullable();

export const fromHub = z.discriminatedUnion('type', [
  z.object({
    type: z.literal('hello'),
    protocol: z.literal(HUB_PROTOCOL),
    model: deviceText,
    serial: deviceText,
    firmware: deviceText,
    channels: z
      .array(
        z.object({
          channel,
          // A later hub may know more types.
          type: barrierType.optional().catch(undefined),
          outputs: z.array(hubName).max(MOST_HUB_OUTPUTS).nullish(),
        }),
      )
      .max(2000),
    /** Asks for a copy. `stamp` is that of the one that the hub has. */
    copy: z.object({ stamp }).nullish().catch(null),
  }),
  z.object({ type: z.literal('copied'), ok: z.boolean() }),
  z.object({ type: z.literal('ping') }),
  hubStatus,
  z.object({
    type: z.literal('ack'),
    ...about,
    ok: z.boolean(),
    reason: deviceText,
    /** For a pulse: the device reported that its relay switched. */
    verified: z.boolean().nullish(),
    /** When the hub obeyed, for an acknowledgement that waited in its outbox. */
    at: instant.nullish().catch(null),
  }),
  z.object({
    type: z.literal('read'),
    ...about,
    method: movementMethod,
    direction,
    value: deviceText,
    vehicleClass: deviceText,
  }),
  z.discriminatedUnion('kind', [
    z
      .object({
        ...event,
        kind: z.literal('movement'),
        method: movementMethod,
        direction,
        result: movementResult,
        /** A denial in the hub's own words must still be stored: it may take back a grant. */
        reasonCode: reasonCode.catch('device_fault'),
        value: deviceText,
        vehicleClass: deviceText,
        /** A mistake in it must not cost the history the passage. */
        decision: hubDecision.nullish().catch({ checks: [] }),
      })
      .refine(
        sent => sent.result === 'denied' || sent.reasonCode !== 'device_fault',
        { path: ['reasonCode'] },
      ),
    panicEvent,
    forcedOpenEvent,
    outcomeEvent,
    droppedEvent,
  ]),
  z.object({
    type: z.literal('reading'),
    channel,
    kind: readingKind,
    value: z.number(),
  }),
]);
export type FromHub = z.infer<typeof fromHub>;
export type FromHubOf<Type extends FromHub['type']> = Extract<
  FromHub,
  { type: Type }
>;

const hubPolicy = z.object({
  lock,
  /** With an emergency lock, for a hub that asked for the copy. */
  lockOrigin: lockOrigin.nullish().catch(null),
  holdOpenUntil: instant.nullable(),
  holdSeconds: z.number(),
  convoy: z.boolean(),
  convoyUntil: instant.nullable(),
  exit: z.enum(['free', 'manual', 'credential']),
  escapeRoute: z.boolean(),
  /** `until` is when an output that is on goes off, link or no link. Includes `night`. */
  outputs: z.record(
    z.string(),
    z.object({ on: z.boolean(), until: instant.nullable() }),
  ),
});
export type HubPolicy = z.infer<typeof hubPolicy>;

/** `timezone` is the site's, for readers whose times have no offset. */
const siteClock = { now: instant, timezone: z.string().nullish().catch(null) };

export const toHub = z.discriminatedUnion('type', [
  z.object({ type: z.literal('welcome'), ...siteClock }),
  z.object({ type: z.literal('pong'), ...siteClock }),
  z.object({
    type: z.literal('policy'),
    channel,
    policy: hubPolicy.nullable(),
  }),
  z.object({
    type: z.literal('rules'),
    channel,
    rules: channelRules.nullable(),
  }),
  z.object({
    type: z.literal('command'),
    ...about,
    action: commandAction,
    expiresAt: instant,
    direction: direction.nullish(),
    outputName: z.string().nullish(),
    /** Present exactly when the command is a pulse. */
    pulseMs: z.number().nullish(),
  }),
  z.object({
    type: z.literal('decision'),
    ...about,
    granted: z.boolean(),
    reasonCode: z.string(),
    /** For a PIN that is known, its record in the hub's copy. */
    pinRecord: z.string().nullish(),
  }),
  z.object({
    type: z.literal('copy'),
    /** The parts make a new copy. Otherwise they change the present one. */
    whole: z.boolean(),
    first: z.boolean(),
    /** Only on the last part. */
    stamp,
    records: z.array(copyRecord),
  }),
  z.object({ type: z.literal('stored'), ...about }),
  /** Asks for the picture that came with the read `id`. With `still`, a fresh one will do. */
  z.object({ type: z.literal('picture'), ...about, still: z.boolean() }),
]);
export type ToHub = z.infer<typeof toHub>;
export type ToHubOf<Type extends ToHub['type']> = Extract<
  ToHub,
  { type: Type }
>;
