import { z } from 'zod';
import { commandStatus } from './command';
import { id, instant, pageQuery } from './fields';
import { rangeEnd } from './movement';
import { can, type Caller, type Role } from './roles';

export const activityKind = z.enum([
  'command',
  'automatic',
  'sign_in',
  'edit',
  'export',
]);
export type ActivityKind = z.infer<typeof activityKind>;

export function activityKindsFor(caller: Role | Caller): ActivityKind[] {
  return can(caller, 'readSensitive')
    ? activityKind.options
    : ['command', 'automatic'];
}

/** Of a list, `from` holds only the items removed and `to` those added. Of a secret, both are null. */
const fieldChange = z.object({
  field: z.string(),
  /** Which item of a list changed within, such as an output. */
  item: z.string().optional(),
  from: z.unknown(),
  to: z.unknown(),
});
export type FieldChange = z.infer<typeof fieldChange>;

export const activityEntry = z.object({
  id: z.string(),
  at: instant,
  kind: activityKind,
  /** A command's action, an edit's `created`, `changed` or `deleted`, or what else happened. */
  action: z.string(),
  userId: id.nullable(),
  userName: z.string().nullable(),
  barrierId: id.nullable(),
  /** The kind of thing acted on, such as `barrier` or `permission`, with its id and its name at the time. */
  subject: z.string().nullable(),
  subjectId: z.string().nullable(),
  name: z.string().nullable(),
  status: commandStatus.nullable(),
  /** Why a command or sign-in failed, or what caused an automatic change. */
  reason: z.string().nullable(),
  outputName: z.string().nullable(),
  /** The output's label at the time, if it had one. */
  outputLabel: z.string().nullable(),
  durationSeconds: z.number().nullable(),
  note: z.string().nullable(),
  /** The command belonged to an emergency drill. */
  drill: z.boolean(),
  changes: z.array(fieldChange),
});
export type ActivityEntry = z.infer<typeof activityEntry>;

const activityFilter = z.object({
  kind: activityKind.optional(),
  barrierId: id.optional(),
  from: rangeEnd.optional(),
  to: rangeEnd.optional(),
});
export type ActivityFilter = z.infer<typeof activityFilter>;

export const activityQuery = activityFilter.extend(pageQuery.shape);
export type ActivityQuery = z.infer<typeof activityQuery>;
