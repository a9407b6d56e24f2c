import type { Barrier } from '../../../domain/barrier';
import {
  isSite,
  outcomeOf,
  targetOf,
  type Command,
  type CommandAction,
  type CommandInput,
  type CommandResult,
} from '../../../domain/command';
import type { FromHubOf } from '../../../domain/hubMessages';
import type { Order } from '../../../domain/policy';
import { COMMAND_EXPIRES_MS, fromIso, toIso } from '../../../domain/time';
import type { CommandRow, EmergencyRow } from '../../database/tables/site';
import { idAt } from '../../newId';

/** A user, or the barrier whose panic input was pressed. */
export interface Sender {
  id: string | null;
  name: string;
  /** Throws if the user was signed out while the command waited. */
  confirm?(): void;
}

export type Outcome = Pick<CommandResult, 'status' | 'reason'>;

export const PENDING: Outcome = { status: 'pending', reason: null };
export const NO_ANSWER: Outcome = { status: 'timeout', reason: 'no_answer' };
export const SUPERSEDED: Outcome = { status: 'failed', reason: 'superseded' };

/** A lock and its release are committed first, so their acknowledgements change nothing. */
export function isLockOrRelease(action: CommandAction): boolean {
  return action === 'emergency_lock' || action === 'emergency_release';
}

/** Whether the hub acknowledged a result that had been given up. */
export function lateMark({
  status,
  reason,
  acknowledged,
}: Outcome & { acknowledged?: 0 | 1 }): Pick<CommandResult, 'late'> {
  const givenUp = status === 'timeout' || reason === SUPERSEDED.reason;
  return givenUp && acknowledged ? { late: true } : {};
}

export function orderOf(
  input: Pick<
    CommandInput,
    'action' | 'outputName' | 'durationSeconds' | 'note'
  >,
  sender: Sender,
): Order {
  return {
    action: input.action,
    outputName: input.outputName ?? null,
    durationSeconds: input.durationSeconds ?? null,
    by: sender.name,
    note: input.note || null,
  };
}

export function storedOrder(row: CommandRow): Order {
  return orderOf(row, { id: row.userId, name: row.userName });
}

export function newCommandRow(
  input: CommandInput,
  sender: Sender,
  {
    members,
    lock,
    now,
  }: { members: readonly Barrier[]; lock?: EmergencyRow; now: number },
): CommandRow {
  const { action, outputName, durationSeconds, note } = orderOf(input, sender);
  const { barrierId, groupId } = targetOf(input);
  return {
    id: idAt(now),
    action,
    outputName,
    durationSeconds,
    note,
    barrierId,
    groupId,
    memberIds: JSON.stringify(members.map(member => member.id)),
    direction: input.direction ?? null,
    movementId: input.movementId ?? null,
    userId: sender.id,
    userName: sender.name,
    emergencyId: lock?.id ?? null,
    drill: lock?.drill ?? 0,
    createdAt: now,
  };
}

/** `otherwise` stands for the members that have no stored result. */
export function describeCommand(
  {
    row,
    results: stored,
  }: { row: CommandRow; results: readonly CommandResult[] },
  otherwise: Outcome,
): Command {
  const byBarrier = new Map<string, Outcome>(
    stored.map(result => [result.barrierId, result]),
  );
  const results = (JSON.parse(row.memberIds) as string[]).map(barrierId => {
    const own = byBarrier.get(barrierId) ?? otherwise;
    return {
      barrierId,
      status: own.status,
      reason: own.reason,
      ...lateMark(own),
    };
  });
  return commandOf(row, results);
}

export function commandOf(row: CommandRow, results: CommandResult[]): Command {
  const { status, reason } = outcomeOf(results);
  return {
    id: row.id,
    action: row.action,
    barrierId: row.barrierId,
    groupId: row.groupId,
    outputName: row.outputName,
    durationSeconds: row.durationSeconds,
    direction: row.direction,
    note: row.note,
    userId: row.userId,
    emergencyId: row.emergencyId,
    site: isSite(row),
    drill: row.drill === 1,
    recorded: true,
    createdAt: toIso(row.createdAt),
    status,
    reason,
    results,
  };
}

export function pulseMsOf(
  { action, outputName }: CommandRow,
  barrier: Barrier,
): number | undefined {
  const output =
    action === 'output_on'
      ? barrier.outputs.find(each => each.name === outputName)
      : undefined;
  return output?.kind === 'pulse' ? output.pulseMs : undefined;
}

/** A hub obeys only between a command's creation and its expiry, whatever time it claims. */
export function obeyedAt(
  { createdAt }: CommandRow,
  ack: FromHubOf<'ack'>,
  now: number,
): number {
  const latest = Math.min(now, createdAt + COMMAND_EXPIRES_MS);
  return Math.min(latest, Math.max(createdAt, fromIso(ack.at) ?? latest));
}
