import type { BarrierSetup } from '../../domain/barrier';
import { nightSetup } from '../../domain/night';
import { outputList } from '../../domain/outputs';
import {
  resolvePolicy,
  standingAfter,
  type Circumstances,
  type Order,
} from '../../domain/policy';
import { NOTHING_STANDING } from '../../domain/policy/standing';
import type { Schedule, ScheduleMode } from '../../domain/schedule';

const ID = '00000000-0000-4000-8000-000000000001';

export function circumstancesOf({
  night = {},
  outputs = [],
  place = { lat: 52.52, lng: 13.4 },
  ...rest
}: Partial<Circumstances> & {
  night?: object;
  outputs?: object[];
  place?: { lat: number; lng: number };
} = {}): Circumstances {
  const setup: BarrierSetup = {
    id: ID,
    controllerId: ID,
    channel: 'north',
    name: 'North gate',
    type: 'barrier',
    ...place,
    scheduleId: null,
    holdSeconds: 20,
    escapeRoute: false,
    panicTarget: null,
    night: nightSetup.parse({ from: null, to: null, ...night }),
    outputs: outputList.parse(outputs),
  };
  return {
    setup,
    standing: NOTHING_STANDING,
    emergencySince: null,
    schedules: [],
    timezone: 'Europe/Berlin',
    ...rest,
  };
}

export function everyDay(
  start: string,
  end: string,
  mode: ScheduleMode = 'permanently_open',
) {
  return [0, 1, 2, 3, 4, 5, 6].map(day => ({ day, start, end, mode }));
}

export function scheduleOf(fields: Partial<Schedule>): Schedule {
  return {
    id: ID,
    name: 'Opening hours',
    timezone: 'Europe/Berlin',
    windows: [],
    exceptions: [],
    ...fields,
  };
}

export function orderOf(action: Order['action'], rest: Partial<Order> = {}) {
  const blank = { outputName: null, durationSeconds: null, note: null };
  return { action, by: 'Desk 2', ...blank, ...rest };
}

export function after(
  circumstances: Circumstances,
  when: string,
  ...order: Parameters<typeof orderOf>
): Circumstances {
  const now = Date.parse(when);
  const standing = standingAfter(circumstances, orderOf(...order), now);
  return { ...circumstances, standing };
}

export function at(circumstances: Circumstances, when: string) {
  return resolvePolicy(circumstances, Date.parse(when));
}

export function utc(when: string) {
  return new Date(when).toISOString();
}
