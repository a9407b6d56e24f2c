import type { ActivityEntry, ActivityKind } from '../../../domain/activity';
import type { Principal } from '../../principal';
import { type Change, insert } from '../../database/change';
import { highest } from '../../database/queries/streams';
import type { Context } from '../../context';
import { changedFields, filledFields } from './changedFields';
import type { Clock } from '../../../domain/clock';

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

/** A record was created if there is no `before`, and deleted if there is no `after`. */
export interface Edit {
  before?: object;
  after?: object;
  /** Of a new record that gives or takes access: the fields that its entry lists. */
  granted?: object;
}

/** Each method returns the changes to commit together with what they describe. */
export class Activity {
  private constructor(
    private readonly clock: Clock,
    private lastSeq: number,
  ) {}

  static async load({ db, clock }: Context): Promise<Activity> {
    return new Activity(clock, await highest(db, 'activity', 'seq'));
  }

  record(entry: ActivityRecord): Change[] {
    const { by, barrier } = entry;
    const detail = JSON.stringify({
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
        seq: ++this.lastSeq,
        at: entry.at ?? this.clock.now(),
        kind: entry.kind,
        action: entry.action,
        userId: by?.id ?? null,
        userName: by?.name ?? null,
        barrierId: barrier?.id ?? null,
        subject: entry.subject ?? null,
        subjectId: entry.subjectId ?? null,
        name: entry.name ?? barrier?.name ?? null,
        detail: detail === '{}' ? null : detail,
      }),
    ];
  }

  /**
   * An edit that changes nothing leaves no entry. Every edit passes here just before its commit, so this
   * refuses one whose author was signed out while it waited.
   */
  edit(
    principal: Principal | null,
    subject: string,
    { id, name }: Named,
    { before, after, granted }: Edit,
  ): Change[] {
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
        ...this.record({
          ...entry,
          action: after ? 'created' : 'deleted',
          changes: granted && filledFields(granted),
        }),
        ...((after && principal?.withCreationOf?.(id)) ?? []),
      ];
    const changes = changedFields(before, after);
    return changes.length > 0
      ? this.record({ ...entry, action: 'changed', changes })
      : [];
  }

  /** `action` is the file's format, or `viewed` for a look at a list of people. */
  exported(
    by: Principal,
    subject: string,
    action: string,
    more?: Pick<ActivityRecord, 'subjectId' | 'note'>,
  ): Change[] {
    return this.record({ kind: 'export', action, by, subject, ...more });
  }
}
