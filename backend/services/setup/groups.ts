import { targetOf } from '../../../domain/command';
import type { Group, GroupInput } from '../../../domain/group';
import type { Principal } from '../../principal';
import { afterwards, deleteRows, type Change } from '../../database/change';
import { saveDocument } from '../../database/queries/documents';
import type { Context } from '../../context';
import { newId } from '../../newId';
import { found, invalid } from '../../refusal';
import { refuseDuplicateName, refuseIfUsed, requireSchedule } from './editing';
import type { Layout } from './layout';
import type { ActiveLocks } from '../emergency/activeLocks';
import type { Permissions } from '../permissions/permissions';
import type { Edits } from '../oneAtATime';
import type { Activity } from '../activity/activity';

interface Deps {
  layout: Layout;
  activeLocks: ActiveLocks;
  permissions: Permissions;
  edits: Edits;
  activity: Activity;
}

export class GroupSetup {
  constructor(
    private readonly context: Context,
    private readonly deps: Deps,
  ) {}

  list(): Group[] {
    return this.deps.layout.groups();
  }

  get(id: string): Group {
    return found(this.deps.layout.group(id), 'group');
  }

  create(input: GroupInput, principal: Principal): Promise<Group> {
    return this.deps.edits.alone(() =>
      this.save(
        { id: newId(), scheduleId: null, ...input },
        undefined,
        principal,
      ),
    );
  }

  update(
    id: string,
    input: Partial<GroupInput>,
    principal: Principal,
  ): Promise<Group> {
    return this.deps.edits.alone(() =>
      this.save({ ...this.get(id), ...input }, this.get(id), principal),
    );
  }

  remove(id: string, principal: Principal): Promise<void> {
    const { db } = this.context;
    const { layout, activeLocks, permissions, edits, activity } = this.deps;
    return edits.alone(async () => {
      const before = this.get(id);
      const dependants = await permissions.targeting(id);
      await activeLocks.unlessLocked(
        targetOf({ groupId: id }),
        'A group cannot be deleted',
        () => {
          refuseIfUsed(
            before.name,
            {
              permission: dependants.permissions,
              profile: dependants.profiles,
              barrier: layout
                .barriers()
                .filter(
                  barrier => targetOf(barrier.panicTarget ?? {}).groupId === id,
                ),
            },
            dependants.counts,
          );
          return db.commit([
            deleteRows('groups', { id }),
            afterwards(() => layout.removeGroup(id)),
            ...activity.edit(principal, 'group', before, { before }),
            this.announcement(),
          ]);
        },
      );
    });
  }

  private async save(
    input: Group,
    before: Group | undefined,
    principal: Principal,
  ): Promise<Group> {
    const { db } = this.context;
    const { layout, activeLocks, activity } = this.deps;
    const members = new Set(input.barrierIds);
    const after = { ...input, barrierIds: [...members] };
    if (after.barrierIds.some(id => !layout.barrier(id)))
      throw invalid('barrierIds', 'One of these barriers does not exist');
    requireSchedule(layout, after.scheduleId);
    refuseDuplicateName('group', after, layout.groups());
    const commit = (): Promise<void> =>
      db.commit([
        saveDocument('groups', after.id, after),
        afterwards(() => layout.setGroup(after)),
        ...activity.edit(principal, 'group', after, { before, after }),
        this.announcement(),
      ]);
    await (before?.barrierIds.some(id => !members.has(id))
      ? activeLocks.unlessLocked(
          targetOf({ groupId: after.id }),
          'A member cannot be removed',
          commit,
        )
      : commit());
    return after;
  }

  private announcement(): Change {
    const { feed } = this.context;
    return afterwards(() =>
      feed.publish({ type: 'changed', subject: 'groups' }),
    );
  }
}
