import { z } from 'zod';
import { alert } from './alert';
import { barrier, sensorReading } from './barrier';
import { command } from './command';
import { emergency } from './emergency';
import { id, instant } from './fields';
import { movement } from './movement';
import { rollCallEntry } from './rollCall';

/** The close code for a token that is wrong or no longer valid. */
export const LIVE_UNAUTHORIZED = 4401;

export const liveAuth = z.object({
  type: z.literal('auth'),
  token: z.string().max(200),
});

export const CHANGED_BY_ERASURE = [
  'movements',
  'denials',
  'activity',
  'emergencies',
  'alerts',
  'on-site',
  'roll-calls',
] as const;

/** A list whose change has no live message of its own: clients fetch it again. */
const changedSubject = z.enum([
  'break-ins',
  'commands',
  'groups',
  'schedules',
  'plans',
  'controllers',
  'settings',
  'permissions',
  'profiles',
  'holidays',
  'blocks',
  'users',
  'recipients',
  'api-keys',
  'webhooks',
  ...CHANGED_BY_ERASURE,
]);

export const liveMessage = z.discriminatedUnion('type', [
  z.object({
    type: z.literal('snapshot'),
    /** The backend's time, so that countdowns do not depend on the device's clock. */
    now: instant,
    barriers: z.array(barrier),
    /** The locks that stand; empty for roles that may not read their records. */
    emergencies: z.array(emergency),
  }),
  z.object({ type: z.literal('ping'), now: instant }),
  z.object({ type: z.literal('barrier'), barrier }),
  z.object({ type: z.literal('barrier_removed'), id }),
  z.object({ type: z.literal('command'), command }),
  z.object({ type: z.literal('movement'), movement }),
  z.object({ type: z.literal('alert'), alert }),
  z.object({ type: z.literal('reading'), reading: sensorReading }),
  z.object({ type: z.literal('emergency'), emergency }),
  z.object({
    type: z.literal('roll_call'),
    id,
    /** Those that are new or have changed. */
    entries: z.array(rollCallEntry),
  }),
  z.object({ type: z.literal('changed'), subject: changedSubject }),
]);
export type LiveMessage = z.infer<typeof liveMessage>;
export type LiveMessageOf<Type extends LiveMessage['type']> = Extract<
  LiveMessage,
  { type: Type }
>;
