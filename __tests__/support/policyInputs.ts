import type { BarrierSetup } from '../../domain/barrier';
import { nightSetup } from '../../domain/night';
import { outputList } from '../../domain/outputs';
import {
  resolvePolicy,
  manualStateAfter,
  type PolicyInputs,
  type Order,
} from '../../domain/policy';
import { NO_MANUAL_STATE } from '../../domain/policy/manualState';
import type { Schedule, ScheduleMode } from '../../domain/schedule';

const ID = '00000000-0000-4000-8000-000000000001';

export function circumstancesOf({
  night = {},
  outputs = [],
  place = { lat: 52.52, lng: 13.4 },
  ...rest
}: Partial<PolicyInputs> & {
  night?: object;
  outputs?: object[];
  place?: { lat: number; lng: number };
} = {}): PolicyInputs {
  const setup: BarrierSetup = {
    id: ID,
    controllerId: ID,
    channel: 'north',
    name: 'North gate',
    type: 'barrier',
    ...place,
    scheduleId: null,
    holdSeconds: 20,
    leftOpenSeconds: 120,
    whenForced: null,
    whenOffline: 'permissions',
    opensWindowsOffline: false,
    loopExitOffline: false,

    escapeRoute: false,
    panicTarget: null,
    night: nightSetup.parse({ from: null, to: null, ...night }),
    outputs: outputList.parse(outputs),
  };
  return {
    setup,
    manual: NO_MANUAL_STATE,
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
  policyInputs: PolicyInputs,
  when: string,
  ...order: Parameters<typeof orderOf>
): PolicyInputs {
  const now = Date.parse(when);
  const standing = manualStateAfter(policyInputs, orderOf(...order), now);
  return { ...policyInputs, manual: standing };
}

export function at(policyInputs: PolicyInputs, when: string) {
  return resolvePolicy(policyInputs, Date.parse(when));
}

export function utc(when: string) {
  return new Date(when).toISOString();
}
