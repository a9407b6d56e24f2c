import { v7 } from 'uuid';
import type { Backend } from '../backend';
import { query } from '../backend/database/change';
import type { Principal } from '../backend/principal';
import type { Barrier } from '../domain/barrier';
import type { MovementOutcome } from '../domain/movement';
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

function unusualOutcome(): MovementOutcome | null {
  const chance = Math.random();
  if (chance < 0.002) return 'did_not_open';
  return chance < 0.04 ? 'nobody_passed' : null;
}

/** Every other grant was passed. One statement says so far sooner than a report for each. */
const restPassed = query(db =>
  db
    .updateTable('movements')
    .set({ outcome: 'passed' })
    .where('outcome', 'is', null)
    .where(
      'category',
      'in',
      db
        .selectFrom('movementCategories')
        .select('id')
        .where('result', '=', 'granted'),
    )
    .execute(),
);

async function decide(
  { services, context }: Backend,
  desk: Principal,
  visit: Visit,
  { id, barrier, at }: { id: string; barrier: Barrier; at: number },
): Promise<void> {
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
        services.movementLog.ofCommand(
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

/** Records a visit and, if it is granted, what followed. */
export async function recordVisit(
  backend: Backend,
  desk: Principal,
  visit: Visit,
  at: number,
  outcome: MovementOutcome | null,
): Promise<void> {
  const { barriers, movementLog } = backend.services;
  const barrier = named(barriers.list(), visit.barrier);
  const id = v7({ msecs: at });
  await decide(backend, desk, visit, { id, barrier, at });
  if (outcome)
    await backend.context.db.commit(
      await movementLog.conclude(id, barrier.id, outcome),
    );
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
      visits.map(({ visit, at }) =>
        recordVisit(backend, desk, visit, at, unusualOutcome()),
      ),
    );
  }
  await backend.context.db.commit([restPassed]);
}
