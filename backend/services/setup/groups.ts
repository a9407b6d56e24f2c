import { targetOf } from '../../../domain/command';
import type { Group, GroupInput } from '../../../domain/group';
import type { Principal } from '../../principal';
import { afterwards, type Change } from '../../database/change';
import { deleteById, saveDocument } from '../../database/queries/documents';
import { newId } from '../../newId';
import { found, invalid } from '../../refusal';
import {
  refuseIfUsed,
  refuseUnderLock,
  requireSchedule,
  type Editing,
} from './editing';

export class GroupSetup {
  constructor(private readonly editing: Editing) {}

  list(): Group[] {
    return this.editing.site.groups();
  }

  get(id: string): Group {
    return found(this.editing.site.group(id), 'group');
  }

  create(input: GroupInput, principal: Principal): Promise<Group> {
    return this.editing.turns(() =>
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
    return this.editing.turns(() =>
      this.save({ ...this.get(id), ...input }, this.get(id), principal),
    );
  }

  remove(id: string, principal: Principal): Promise<void> {
    const { turns, site, db, permissions } = this.editing;
    return turns(async () => {
      const before = this.get(id);
      // Awaited first, so that no lock can arrive between its check and the commit.
      const permitted = await permissions.targeting(id);
      refuseUnderLock(
        site.locks.on({ barrierId: null, groupId: id }),
        'A group cannot be deleted',
      );
      refuseIfUsed(before.name, {
        permission: permitted,
        barrier: site
          .barriers()
          .filter(
            barrier => targetOf(barrier.panicTarget ?? {}).groupId === id,
          ),
      });
      await db.commit([
        deleteById('groups', id),
        afterwards(() => site.layout.removeGroup(id)),
        ...this.aftermath(before, before, undefined, principal),
      ]);
    });
  }

  private async save(
    input: Group,
    before: Group | undefined,
    principal: Principal,
  ): Promise<Group> {
    const { site, db } = this.editing;
    const members = new Set(input.barrierIds);
    const after = { ...input, barrierIds: [...members] };
    if (after.barrierIds.some(id => !site.barrier(id)))
      throw invalid('barrierIds', 'One of these barriers does not exist');
    requireSchedule(this.editing, after.scheduleId);
    if (before?.barrierIds.some(id => !members.has(id))) {
      refuseUnderLock(
        site.locks.on({ barrierId: null, groupId: after.id }),
        'A member cannot be removed',
      );
    }
    await db.commit([
      saveDocument('groups', after.id, after),
      afterwards(() => site.layout.setGroup(after)),
      ...this.aftermath(after, before, after, principal),
    ]);
    return after;
  }

  private aftermath(
    { id, name }: Group,
    before: Group | undefined,
    after: Group | undefined,
    principal: Principal,
  ): Change[] {
    const { site, activity, feed } = this.editing;
    return [
      ...activity.edit(principal, {
        subject: 'group',
        id,
        name,
        before,
        after,
      }),
      afterwards(() => {
        site.reconsider(
          new Set([
            ...(before?.barrierIds ?? []),
            ...(after?.barrierIds ?? []),
          ]),
        );
        site.announceLocks();
        feed.publish({ type: 'changed', subject: 'groups' });
      }),
    ];
  }
}
