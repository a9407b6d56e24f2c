import type { Principal } from '../backend/principal';
import type { Services } from '../backend/services';
import { barrierInput } from '../domain/barrier';
import { named, type SitePlan } from './plan';

/** Each hub's controller key, by the hub's name. */
export type HubKeys = Record<string, string>;

/** Creates a plan's schedules, controllers, barriers, groups and drawings, as an admin would. */
export async function layOut(
  services: Services,
  admin: Principal,
  plan: SitePlan,
): Promise<HubKeys> {
  const { schedules, controllers, barriers, groups, plans } = services;
  const scheduleId = (name?: string): string | null =>
    name ? named(schedules.list(), name).id : null;

  for (const schedule of plan.schedules ?? []) {
    await schedules.create(schedule, admin);
  }
  const keys: HubKeys = {};
  for (const hub of plan.hubs) {
    const { id, key } = await controllers.create({ name: hub.name }, admin);
    keys[hub.name] = key;
    for (const barrier of hub.barriers) {
      await barriers.create(
        barrierInput.parse({
          ...barrier,
          controllerId: id,
          scheduleId: scheduleId(barrier.schedule),
        }),
        admin,
      );
    }
  }
  for (const group of plan.groups ?? []) {
    await groups.create(
      {
        name: group.name,
        barrierIds: group.barriers.map(name => named(barriers.list(), name).id),
        scheduleId: scheduleId(group.schedule),
      },
      admin,
    );
  }
  const uploads: [planId: string, svg: string][] = [];
  for (const { name, svg, places } of plan.drawings ?? []) {
    const { id: planId } = await plans.create({ name }, admin);
    uploads.push([planId, svg]);
    for (const [barrier, [x, y]] of Object.entries(places)) {
      const { id } = named(barriers.list(), barrier);
      await barriers.update(id, { place: { planId, x, y } }, admin);
    }
  }
  await Promise.all(
    uploads.map(([id, svg]) => plans.setImage(id, Buffer.from(svg), admin)),
  );
  return keys;
}
