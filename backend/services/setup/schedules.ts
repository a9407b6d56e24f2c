import type { Schedule, ScheduleInput } from '../../../domain/schedule';
import type { Principal } from '../../principal';
import { afterwards, deleteRows } from '../../database/change';
import { saveDocument } from '../../database/queries/documents';
import type { Context } from '../../context';
import { newId } from '../../newId';
import { found } from '../../refusal';
import { refuseDuplicateName, refuseIfUsed } from './editing';
import type { Layout } from './layout';
import type { Edits } from '../oneAtATime';
import type { Activity } from '../activity/activity';
import type { Holidays } from '../permissions/holidays';

interface Deps {
  holidays: Holidays;
  layout: Layout;
  edits: Edits;
  activity: Activity;
}

export class ScheduleSetup {
  constructor(
    private readonly context: Context,
    private readonly deps: Deps,
  ) {}

  list(): Schedule[] {
    return this.deps.layout.schedules();
  }

  get(id: string): Schedule {
    return found(this.deps.layout.schedule(id), 'schedule');
  }

  create(input: ScheduleInput, principal: Principal): Promise<Schedule> {
    return this.deps.edits.alone(() =>
      this.save({ id: newId(), ...input }, undefined, principal),
    );
  }

  update(
    id: string,
    input: Partial<ScheduleInput>,
    principal: Principal,
  ): Promise<Schedule> {
    return this.deps.edits.alone(() =>
      this.save({ ...this.get(id), ...input }, this.get(id), principal),
    );
  }

  remove(id: string, principal: Principal): Promise<void> {
    const { db, feed } = this.context;
    const { layout, edits, activity } = this.deps;
    return edits.alone(async () => {
      const before = this.get(id);
      refuseIfUsed(before.name, {
        group: layout.groups().filter(group => group.scheduleId === id),
        barrier: layout.barriers().filter(barrier => barrier.scheduleId === id),
      });
      await db.commit([
        deleteRows('schedules', { id }),
        ...activity.edit(principal, 'schedule', before, { before }),
        afterwards(() => {
          layout.removeSchedule(id);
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
    const { db, feed } = this.context;
    const { layout, holidays, activity } = this.deps;
    refuseDuplicateName('schedule', after, layout.schedules());
    if (after.holidayMode) await holidays.fillOnce();
    await db.commit([
      saveDocument('schedules', after.id, after),
      ...activity.edit(principal, 'schedule', after, { before, after }),
      afterwards(() => {
        layout.setSchedule(after);
        feed.publish({ type: 'changed', subject: 'schedules' });
      }),
    ]);
    return after;
  }
}
