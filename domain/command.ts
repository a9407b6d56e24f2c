import { z } from 'zod';
import { hubName, id, instant, line, note } from './fields';
import type { OutputSetup } from './outputs';
import { direction } from './vocabulary';

export const commandAction = z.enum([
  'open',
  'close',
  'lock',
  'unlock',
  'emergency_lock',
  'emergency_release',
  'emergency_passage',
  'convoy_on',
  'convoy_off',
  'output_on',
  'output_off',
  'resume',
]);
export type CommandAction = z.infer<typeof commandAction>;

export const commandStatus = z.enum(['pending', 'done', 'failed', 'timeout']);
export type CommandStatus = z.infer<typeof commandStatus>;

/** The reasons that this backend and this hub give. Another maker's hub may send its own. */
export type CommandReason =
  | 'controller_offline'
  | 'emergency_lock'
  | 'barrier_locked'
  | 'busy'
  | 'superseded'
  | 'no_answer'
  | 'no_loop'
  | 'unknown_output'
  | 'duration_out_of_range'
  | 'unknown_channel'
  | 'loop_occupied'
  | 'position_unknown'
  | 'fire_input'
  | 'device_fault'
  | 'relay_did_not_switch'
  | 'not_supported'
  | 'expired'
  | 'refused';

const TIMED_ACTIONS: readonly CommandAction[] = [
  'open',
  'convoy_on',
  'output_on',
];

/** The `reason` of a pulse that is `done`, but whose relay nobody saw switch: it was only sent. */
export const UNVERIFIED = 'unverified';

/** The `reason` of the activity entry that follows a timeout when the hub turns out to have carried the command out. */
export const ANSWERED_LATE = 'answered_late';

/** The `reason` of the activity entry that says who dismissed a failed command. */
export const DISMISSED = 'dismissed';

export const commandInput = z
  .object({
    action: commandAction,
    barrierId: id.nullish(),
    groupId: id.nullish(),
    site: z.boolean().nullish(),
    outputName: hubName.nullish(),
    durationSeconds: z.number().int().min(1).max(86_400).nullish(),
    direction: direction.nullish(),
    /** The denied movement that an Open answers. The grant takes over its plate, class and holder. */
    movementId: id.nullish(),
    note: note.nullish(),
    /** On a lock it starts a drill. A release with it ends only a drill. */
    drill: z.boolean().nullish(),
    /** A release with it ends only that lock, and no newer one on the same target. */
    emergencyId: id.nullish(),
    confirmName: line(200).nullish(),
    /** A request held up on a stalled connection must not move anything after its sender gave up. */
    notAfter: instant.nullish(),
  })
  .superRefine((input, context) => {
    const refuse = (field: keyof typeof input, message: string): void =>
      context.addIssue({ code: 'custom', path: [field], message });
    const { action } = input;
    if (
      [input.barrierId, input.groupId, input.site].filter(Boolean).length !== 1
    ) {
      refuse('barrierId', 'Name one barrier, one group or the site');
    }
    if (
      (action === 'output_on' || action === 'output_off') &&
      !input.outputName
    ) {
      refuse('outputName', 'Name the output');
    }
    if (input.durationSeconds && !TIMED_ACTIONS.includes(action)) {
      refuse('durationSeconds', 'This command takes no duration');
    }
    if (input.movementId && (action !== 'open' || !input.barrierId)) {
      refuse('movementId', 'Only an Open of one barrier takes a movement');
    }
    if (action === 'emergency_passage' && !input.barrierId) {
      refuse('barrierId', 'A passage is for one barrier');
    }
    if (action === 'emergency_passage' && input.note === '') {
      refuse('note', 'Say who is let through');
    }
  });
export type CommandInput = z.infer<typeof commandInput>;

const commandResult = z.object({
  barrierId: id,
  status: commandStatus,
  reason: z.string().nullable(),
  /** The hub carried it out after it had been given up. `status` stays as it was reported. */
  late: z.literal(true).optional(),
});
export type CommandResult = z.infer<typeof commandResult>;

export const command = z.object({
  id,
  action: commandAction,
  barrierId: id.nullable(),
  groupId: id.nullable(),
  site: z.boolean(),
  outputName: z.string().nullable(),
  durationSeconds: z.number().nullable(),
  direction: direction.nullable(),
  note: z.string().nullable(),
  /** Null when a panic input sent it. */
  userId: id.nullable(),
  emergencyId: id.nullable(),
  /** That emergency lock is a drill. */
  drill: z.boolean(),
  /** False for an emergency lock that is in force, but that the database could not yet store. */
  recorded: z.boolean(),
  status: commandStatus,
  reason: z.string().nullable(),
  createdAt: instant,
  results: z.array(commandResult),
});
export type Command = z.infer<typeof command>;

/** A command at one barrier that is slow to be answered, or has failed and is neither dismissed nor overtaken. */
export const outstandingCommand = commandResult.extend({
  ...command.pick({ action: true, outputName: true, createdAt: true }).shape,
  commandId: id,
  userName: z.string(),
});
export type OutstandingCommand = z.infer<typeof outstandingCommand>;

/** With no barrier, the command is dismissed at all of its members. */
export const dismissalInput = z.object({ barrierId: id.nullish() });

export const commandPreviewQuery = z.object({
  barrierId: id,
  action: commandAction.extract(['open', 'unlock', 'resume']),
  durationSeconds: z.coerce.number().int().min(1).max(86_400).optional(),
});
export type CommandPreviewQuery = z.infer<typeof commandPreviewQuery>;

/**
 * The id of a command's movement at one barrier, by which its outcome finds it. It begins as the command's
 * id does, so that ids stay in the order of time.
 */
export function commandMovementId(
  commandId: string,
  barrierId: string,
): string {
  const tail = (uuid: string): number => parseInt(uuid.slice(-12), 16);
  const sum = (tail(commandId) + tail(barrierId)) % 2 ** 48;
  return commandId.slice(0, -12) + sum.toString(16).padStart(12, '0');
}

/** Acknowledged late, a movement or a pulse has happened all the same. Whatever was to last does not begin. */
export function takesEffectLate(
  {
    action,
    outputName,
    durationSeconds,
  }: Pick<Command, 'action' | 'outputName' | 'durationSeconds'>,
  { outputs }: { outputs: readonly OutputSetup[] },
): boolean {
  if (action === 'output_on')
    return outputs.some(
      ({ name, kind }) => name === outputName && kind === 'pulse',
    );
  return action === 'open'
    ? durationSeconds === null
    : action === 'close' || action === 'emergency_passage';
}

export function outcomeOf(
  results: readonly CommandResult[],
): Pick<Command, 'status' | 'reason'> {
  for (const status of ['pending', 'failed', 'timeout'] as const) {
    const first = results.find(result => result.status === status);
    if (first) return { status, reason: first.reason };
  }
  return {
    status: 'done',
    reason: results.find(result => result.reason)?.reason ?? null,
  };
}

/** With neither a barrier nor a group, the target is the whole site. */
export interface Target {
  barrierId: string | null;
  groupId: string | null;
}

export function targetOf(
  named: Pick<CommandInput, 'barrierId' | 'groupId' | 'site'>,
): Target {
  return { barrierId: named.barrierId ?? null, groupId: named.groupId ?? null };
}

export function isSite(target: Target): boolean {
  return !target.barrierId && !target.groupId;
}

export function isSameTarget(one: Target, other: Target): boolean {
  return one.barrierId === other.barrierId && one.groupId === other.groupId;
}
