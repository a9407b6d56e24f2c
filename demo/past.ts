import { v7 } from 'uuid';
import type { Backend } from '../backend';
import type { Principal } from '../backend/principal';
import {
  addDays,
  dayBounds,
  dayOfDate,
  siteDateOf,
  weekdayOfDay,
} from '../domain/siteTime';
import { HOUR, toIso } from '../domain/time';
import { named } from './plan';
import { TIMEZONE, type SampleSite } from './sites/sampleSite';
import { anyOf, dayOfVisits, type Visit } from './visits';

const DAYS = 30;
const WEEKEND_SHARE = 0.25;
/** Each hour as often as it is busy. */
const HOURS = [
  0, 4, 5, 6, 6, 7, 7, 7, 7, 8, 8, 8, 9, 9, 10, 10, 11, 11, 12, 12, 13, 13, 14,
  14, 14, 15, 15, 15, 16, 16, 17, 17, 18, 19, 21, 22,
];
const NOTES = [
  'Parcel service',
  'Visitor for the site office',
  'Waste collection',
  'Badge left at home',
  null,
];

async function record(
  { services, context }: Backend,
  desk: Principal,
  visit: Visit,
  at: number,
): Promise<void> {
  const barrier = named(services.barriers.list(), visit.barrier);
  const id = v7({ msecs: at });
  switch (visit.kind) {
    case 'credential':
      await services.access.decide(barrier, { id, ...visit.read }, at);
      return;
    case 'exit':
      return services.access.recordEvent(
        barrier,
        {
          id,
          at: toIso(at),
          method: 'loop',
          direction: 'out',
          result: 'granted',
          reasonCode: 'free_exit',
        },
        at,
      );
    case 'visitor':
      return context.db.commit(
        services.movements.ofCommand(
          {
            commandId: id,
            barrier,
            action: 'open',
            direction: 'in',
            principal: desk,
            note: anyOf(NOTES),
            at,
          },
          at,
        ),
      );
  }
}

/** Fills the last 30 days. Each read goes through the real decision, so every row explains itself truly. */
export async function fillPast(
  backend: Backend,
  site: SampleSite,
  desk: Principal,
): Promise<void> {
  const now = backend.context.clock.now();
  for (let daysAgo = DAYS; daysAgo >= 0; daysAgo -= 1) {
    const date = addDays(siteDateOf(now, TIMEZONE), -daysAgo);
    const { start } = dayBounds(date, TIMEZONE);
    const weekend = [0, 6].includes(weekdayOfDay(dayOfDate(date)));
    const visits = dayOfVisits(site)
      .filter(() => !weekend || Math.random() < WEEKEND_SHARE)
      .map(visit => ({
        visit,
        at: Math.floor(start + (anyOf(HOURS) + Math.random()) * HOUR),
      }))
      .filter(({ at }) => at < now)
      .sort((one, other) => one.at - other.at);
    await Promise.all(
      visits.map(({ visit, at }) => record(backend, desk, visit, at)),
    );
  }
}
