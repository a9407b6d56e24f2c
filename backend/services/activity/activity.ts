import type { ActivityEntry, ActivityKind } from '../../../domain/activity';
import type { Command, CommandResult } from '../../../domain/command';
import { labelAmong, type OutputSetup } from '../../../domain/outputs';
import type { Principal } from '../../principal';
import { type Change, insert } from '../../database/change';
import { highest } from '../../database/queries/streams';
import type { Context } from '../../context';
import { changedFields, filledFields } from './changedFields';

interface Named {
  id: string;
  name: string;
}

type Detail = Partial<
  Pick<
    ActivityEntry,
    | 'status'
    | 'reason'
    | 'outputName'
    | 'outputLabel'
    | 'durationSeconds'
    | 'note'
    | 'drill'
    | 'changes'
  >
>;

export interface ActivityRecord extends Detail {
  kind: ActivityKind;
  action: string;
  at?: number;
  by?: { id: string | null; name: string | null } | null;
  barrier?: Named;
  subject?: string;
  subjectId?: string;
  name?: string;
}

export interface Edit extends Named {
  subject: string;
  before?: object;
  after?: object;
  /** Of a new record that gives or takes access: the fields that its entry lists. */
  granted?: object;
}

/** Each method returns the changes to commit together with what they describe. */
export interface Activity {
  record(entry: ActivityRecord): Change[];
  /**
   * Created without `before`, deleted without `after`. An edit that changes nothing leaves no entry.
   * Every edit passes here just before its commit, so this refuses one whose author was signed out while it waited.
   */
  edit(principal: Principal | null, edit: Edit): Change[];
  signIn(attempt: {
    userId: string;
    name: string;
    ok: boolean;
    address: string;
  }): Change[];
  commandResult(outcome: {
    command: Command;
    by: string | null;
    barrier: Named & { outputs?: readonly OutputSetup[] };
    result: CommandResult;
  }): Change[];
}

export async function createActivity({
  db,
  clock,
}: Context): Promise<Activity> {
  let seq = await highest(db, 'activity', 'seq');

  function record(entry: ActivityRecord): Change[] {
    const { kind, action, at, by, barrier, subject, subjectId, name } = entry;
    const filled = JSON.stringify({
      status: entry.status ?? undefined,
      reason: entry.reason ?? undefined,
      outputName: entry.outputName ?? undefined,
      outputLabel: entry.outputLabel ?? undefined,
      durationSeconds: entry.durationSeconds ?? undefined,
      note: entry.note ?? undefined,
      drill: entry.drill || undefined,
      changes: entry.changes,
    });
    return [
      insert('activity', {
        seq: ++seq,
        at: at ?? clock.now(),
        kind,
        action,
        userId: by?.id ?? null,
        userName: by?.name ?? null,
        barrierId: barrier?.id ?? null,
        subject: subject ?? null,
        subjectId: subjectId ?? null,
        name: name ?? barrier?.name ?? null,
        detail: filled === '{}' ? null : filled,
      }),
    ];
  }

  return {
    record,

    edit(principal, { subject, id, name, before, after, granted }) {
      principal?.confirm();
      const entry = {
        kind: 'edit',
        by: principal,
        subject,
        subjectId: id,
        name,
        barrier: subject === 'barrier' ? { id, name } : undefined,
      } as const;
      if (!before || !after)
        return [
          ...record({
            ...entry,
            action: after ? 'created' : 'deleted',
            changes: granted && filledFields(granted),
          }),
          ...((after && principal?.withCreationOf?.(id)) ?? []),
        ];
      const changes = changedFields(before, after);
      return changes.length > 0
        ? record({ ...entry, action: 'changed', changes })
        : [];
    },

    signIn: ({ userId, name, ok, address }) =>
      record({
        kind: 'sign_in',
        action: ok ? 'signed_in' : 'sign_in_refused',
        by: { id: userId, name },
        note: address,
      }),

    commandResult: ({ command, by, barrier, result }) =>
      record({
        kind: 'command',
        action: command.action,
        by: { id: command.userId, name: by },
        barrier,
        status: result.status,
        reason: result.reason,
        outputName: command.outputName,
        outputLabel: labelAmong(barrier.outputs ?? [], command.outputName),
        durationSeconds: command.durationSeconds,
        note: command.note,
        drill: command.drill,
      }),
  };
}
