import type { Schedule, ScheduleInput } from '../../../domain/schedule';
import type { Principal } from '../../principal';
import { afterwards } from '../../database/change';
import { deleteById, saveDocument } from '../../database/queries/documents';
import { newId } from '../../newId';
import { found } from '../../refusal';
import { refuseIfUsed, type Editing } from './editing';

export class ScheduleSetup {
  constructor(private readonly editing: Editing) {}

  list(): Schedule[] {
    return [...this.editing.site.layout.schedules.values()];
  }

  get(id: string): Schedule {
    return found(this.editing.site.schedule(id), 'schedule');
  }

  create(input: ScheduleInput, principal: Principal): Promise<Schedule> {
    return this.save({ id: newId(), ...input }, undefined, principal);
  }

  update(
    id: string,
    input: Partial<ScheduleInput>,
    principal: Principal,
  ): Promise<Schedule> {
    return this.editing.turns(() =>
      this.save({ ...this.get(id), ...input }, this.get(id), principal),
    );
  }

  remove(id: string, principal: Principal): Promise<void> {
    const { turns, site, db, activity, feed } = this.editing;
    return turns(async () => {
      const before = this.get(id);
      refuseIfUsed(before.name, {
        group: site.groups().filter(group => group.scheduleId === id),
        barrier: site.barriers().filter(barrier => barrier.scheduleId === id),
      });
      await db.commit([
        deleteById('schedules', id),
        ...activity.edit(principal, {
          subject: 'schedule',
          id,
          name: before.name,
          before,
        }),
        afterwards(() => {
          site.layout.schedules.delete(id);
          feed.publish({ type: 'changed', subject: 'schedules' });
        }),
      ]);
    });
  }

  private async save(
    after: Schedule,
    before: Schedule | undefined,
    principal: Principal,
  ): Promise<Schedule> {
    const { site, db, activity, feed } = this.editing;
    const { id, name } = after;
    await db.commit([
      saveDocument('schedules', id, after),
      ...activity.edit(principal, {
        subject: 'schedule',
        id,
        name,
        before,
        after,
      }),
      afterwards(() => {
        site.layout.schedules.set(id, after);
        if (before) site.reconsiderAll();
        feed.publish({ type: 'changed', subject: 'schedules' });
      }),
    ]);
    return after;
  }
}
