import type { Schedule, ScheduleInput } from '../../../domain/schedule';
import type { Actor } from '../../actor';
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

  create(input: ScheduleInput, actor: Actor): Promise<Schedule> {
    return this.save({ id: newId(), ...input }, undefined, actor);
  }

  update(
    id: string,
    input: Partial<ScheduleInput>,
    actor: Actor,
  ): Promise<Schedule> {
    return this.editing.turns(() =>
      this.save({ ...this.get(id), ...input }, this.get(id), actor),
    );
  }

  remove(id: string, actor: Actor): Promise<void> {
    const { turns, site, db, activity, feed } = this.editing;
    return turns(async () => {
      const before = this.get(id);
      refuseIfUsed(before.name, {
        group: site.groups().filter(group => group.scheduleId === id),
        barrier: site.barriers().filter(barrier => barrier.scheduleId === id),
      });
      await db.commit([
        deleteById('schedules', id),
        ...activity.edit(actor, {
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
    actor: Actor,
  ): Promise<Schedule> {
    const { site, db, activity, feed } = this.editing;
    const { id, name } = after;
    await db.commit([
      saveDocument('schedules', id, after),
      ...activity.edit(actor, { subject: 'schedule', id, name, before, after }),
      afterwards(() => {
        site.layout.schedules.set(id, after);
        if (before) site.reconsiderAll();
        feed.publish({ type: 'changed', subject: 'schedules' });
      }),
    ]);
    return after;
  }
}
