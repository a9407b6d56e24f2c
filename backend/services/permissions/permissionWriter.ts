import { isDeepStrictEqual } from 'node:util';
import type { Cancel } from '../../../domain/clock';
import { MINUTE } from '../../../domain/time';
import type { Context } from '../../context';
import type { Change } from '../../database/change';
import {
  deletePermissions,
  endHolders,
  forgetCredentialPeriods,
  permissionsClaiming,
} from '../../database/queries/permissions';
import type { Principal } from '../../principal';
import { invalid, Refusal } from '../../refusal';
import type { Activity } from '../activity/activity';
import { inSlices } from '../inSlices';
import { type Edits, oneAtATime } from '../oneAtATime';
import { PORTION } from '../portions';
import type { Layout } from '../setup/layout';
import type { ChangeLog } from '../copies/changeLog';
import type { AccessChanges } from './accessChanges';
import { Claims } from './claims';
import { type Draft, inputOf, permissionFrom } from './drafts';
import { EditJournal, type OnProgress } from './editJournal';
import { loggedView } from './loggedView';
import { type Edit, rowsOf } from './permissionRows';
import type { Profiles } from './profiles';
import { fromRow, type StoredPermission } from './storedPermission';

interface Deps {
  layout: Layout;
  profiles: Profiles;
  edits: Edits;
  activity: Activity;
  accessChanges: AccessChanges;
  changeLog: ChangeLog;
}

export interface Plan {
  /** In the order in which to store them: those that may give up a credential come before the new ones. */
  edits: (Edit & { index: number })[];
  unchanged: number;
  /** `index` is the draft's. */
  problems: { index: number; refusal: Refusal }[];
}

function givesUpExternalId({ before, after }: Edit): boolean {
  return Boolean(before?.externalId) && before?.externalId !== after.externalId;
}

/** Saves one permission or thousands by the same rules: within `inTurn`, read the old ones, `plan`, then `commit`. */
export class PermissionWriter {
  private readonly turns = oneAtATime();
  private readonly journal: EditJournal;
  private readonly cancelRetries: Cancel;

  constructor(
    private readonly context: Context,
    private readonly deps: Deps,
    private lastHolder: number,
  ) {
    this.journal = new EditJournal(context, (author, edits) =>
      this.changesOf(author, edits),
    );
    this.cancelRetries = context.clock.every(MINUTE, () => void this.resume());
  }

  /** Finishes a long save that a crash or a full disk interrupted. */
  resume(): Promise<void> {
    return this.inTurn(() => Promise.resolve()).catch((err: unknown) =>
      this.context.log.error({ err }, 'A long save could not be finished'),
    );
  }

  stop(): Promise<void> {
    this.cancelRetries();
    return this.turns(() => Promise.resolve());
  }

  /** Meanwhile no other permission is saved, and no barrier, group or profile is deleted. */
  inTurn<Result>(job: () => Promise<Result>): Promise<Result> {
    return this.deps.edits.shared(() =>
      this.turns(async () => {
        await this.journal.finish();
        return job();
      }),
    );
  }

  /** Checks each draft against the stored permissions and the other drafts. It stores nothing. */
  async plan(drafts: readonly Draft[], onProgress?: OnProgress): Promise<Plan> {
    const now = this.context.clock.now();
    const plan: Plan = { edits: [], unchanged: 0, problems: [] };
    const claims = new Claims<Plan['edits'][number]>(now);
    const waiting: Plan['edits'] = [];

    await inSlices([...drafts.entries()], async (slice, share) => {
      onProgress?.(share);
      const made = slice.flatMap(([index, draft]) => {
        const after = this.make(draft, now);
        if (after instanceof Refusal)
          plan.problems.push({ index, refusal: after });
        else if (isDeepStrictEqual(after, draft.old)) plan.unchanged += 1;
        else return { index, before: draft.old, after };
        return [];
      });
      const rivals = await permissionsClaiming(
        this.context.db,
        made.flatMap(({ after }) => after.credentials.map(({ key }) => key)),
        made.flatMap(({ after }) => after.externalId ?? []),
      );
      for (const row of rivals) claims.add(fromRow(row));
      waiting.push(...made);
    });

    // The database holds an external id to be unique after every row.
    waiting.sort(
      (one, other) =>
        Number(givesUpExternalId(other)) - Number(givesUpExternalId(one)),
    );
    await inSlices(waiting, slice =>
      slice.forEach(edit => claims.release(edit)),
    );
    await inSlices(waiting, slice =>
      slice.forEach(edit => claims.settle(edit)),
    );
    plan.edits = waiting
      .filter(edit => !claims.refused.has(edit))
      .sort((one, other) => Number(!one.before) - Number(!other.before));
    for (const [{ index }, refusal] of claims.refused)
      plan.problems.push({ index, refusal });
    plan.problems.sort((one, other) => one.index - other.index);
    return plan;
  }

  /** All or nothing, however many they are. */
  async commit(
    principal: Principal | null,
    edits: readonly Edit[],
    onProgress?: OnProgress,
  ): Promise<void> {
    if (edits.length > PORTION)
      await this.journal.save(principal, edits, onProgress);
    else if (edits.length > 0)
      await this.context.db.commit(this.changesOf(principal, edits));
  }

  /** Its holder's periods stay, so that their movements can still be named, exported and erased. */
  remove(principal: Principal | null, old: StoredPermission): Promise<void> {
    const { db, clock } = this.context;
    return db.commit([
      ...this.deps.changeLog.ofStored([old.id]),
      ...deletePermissions([old.id]),
      ...endHolders([old.holder], clock.now()),
      ...this.logged(principal, old, old, undefined),
      this.announce([old.id]),
    ]);
  }

  /** For retention: it leaves no period and no activity entry, which would keep the name. */
  forget(ids: readonly string[]): Change[] {
    return [
      ...this.deps.changeLog.ofStored(ids),
      ...deletePermissions(ids),
      ...forgetCredentialPeriods(ids),
      this.announce(ids),
    ];
  }

  /** For erasure, which logs nothing and sees to the periods itself. `amended` are others' permissions, less what was the person's. */
  erase(ids: readonly string[], amended: readonly Edit[]): Change[] {
    return [
      ...this.deps.changeLog.ofStored(ids),
      ...this.deps.changeLog.ofEdits(amended),
      ...deletePermissions(ids),
      ...rowsOf(amended, this.context.clock.now()),
      this.announce([...ids, ...amended.map(({ after }) => after.id)]),
    ];
  }

  private changesOf(
    principal: Principal | null,
    edits: readonly Edit[],
  ): Change[] {
    // A journal from before a restart holds numbers that no stored holder has yet.
    this.lastHolder = Math.max(
      this.lastHolder,
      ...edits.map(({ after }) => after.holder),
    );
    return [
      ...rowsOf(edits, this.context.clock.now()),
      ...edits.flatMap(({ before, after }) =>
        this.logged(principal, after, before, after),
      ),
      ...this.deps.changeLog.ofEdits(edits),
      this.announce(edits.map(({ after }) => after.id)),
    ];
  }

  private make(draft: Draft, now: number): StoredPermission | Refusal {
    const { old } = draft;
    try {
      const input = inputOf(draft);
      const isUnknown = (id: string): boolean =>
        !this.nameOf(id) && !old?.targets.includes(id);
      if (input.targets?.some(isUnknown))
        return invalid('targets', 'No such barrier or group');
      if (input.profileIds?.some(id => !this.deps.profiles.byId.has(id)))
        return invalid('profileIds', 'No such profile');
      return permissionFrom(input, old, {
        secrets: this.context.secrets,
        now,
        nextHolder: () => ++this.lastHolder,
      });
    } catch (error) {
      if (error instanceof Refusal) return error;
      throw error;
    }
  }

  private logged(
    principal: Principal | null,
    { id, holderName }: StoredPermission,
    before?: StoredPermission,
    after?: StoredPermission,
  ): Change[] {
    const { activity, profiles } = this.deps;
    const view = (permission: StoredPermission): object =>
      loggedView(
        permission,
        of => this.nameOf(of) ?? profiles.byId.get(of)?.name,
      );
    return activity.edit(
      principal,
      'permission',
      { id, name: holderName },
      {
        before: before && view(before),
        after: after && view(after),
        granted: after && !before ? view(after) : undefined,
      },
    );
  }

  private nameOf(target: string): string | undefined {
    const { layout } = this.deps;
    return (layout.barrier(target) ?? layout.group(target))?.name;
  }

  private announce(ids: readonly string[]): Change {
    return this.deps.accessChanges.announce('permissions', ids);
  }
}
