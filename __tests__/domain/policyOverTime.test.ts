import fc from 'fast-check';
import { expect, test, vi } from 'vitest';
import {
  refusalOf,
  resolvePolicy,
  manualStateAfter,
  type PolicyInputs,
  type Resolved,
} from '../../domain/policy';
import { scheduleInput, scheduleMode } from '../../domain/schedule';
import { addDays } from '../../domain/siteTime';
import { DAY, HOUR, MINUTE, SECOND } from '../../domain/time';
import { circumstancesOf, orderOf, scheduleOf } from '../support/policyInputs';

const SITES = [
  { timezone: 'Europe/Berlin', place: { lat: 52.52, lng: 13.4 } },
  { timezone: 'Europe/Oslo', place: { lat: 69.65, lng: 18.96 } },
  { timezone: 'America/New_York', place: { lat: 40.71, lng: -74.01 } },
  { timezone: 'America/Santiago', place: { lat: -33.45, lng: -70.67 } },
  { timezone: 'Asia/Kathmandu', place: { lat: 27.72, lng: 85.32 } },
  { timezone: 'Australia/Lord_Howe', place: { lat: -31.55, lng: 159.08 } },
  { timezone: 'Pacific/Kiritimati', place: { lat: 1.87, lng: -157.43 } },
  { timezone: 'Pacific/Pago_Pago', place: { lat: -14.28, lng: -170.7 } },
];
// The eves of clock changes, and of the polar day's and night's ends.
const EVES = [
  '01-13',
  '03-13',
  '03-27',
  '04-03',
  '05-17',
  '07-24',
  '09-04',
  '10-02',
  '10-30',
  '11-06',
  '11-26',
];

const clock = fc.constantFrom(
  '00:00',
  '01:45',
  '02:15',
  '02:30',
  '03:00',
  '06:00',
  '12:00',
  '18:00',
  '22:00',
  '23:30',
);
const edge = fc.oneof(clock, fc.constantFrom('sunset', 'sunrise'));
const offset = fc.constantFrom(0, 0, -240, -30, 45, 240);
const mode = fc.constantFrom(...scheduleMode.options, 'permanently_open');
const night = fc.oneof(
  { weight: 1, arbitrary: fc.record({ manualExit: fc.boolean() }) },
  {
    weight: 4,
    arbitrary: fc.record({
      from: edge,
      to: edge,
      fromOffsetMinutes: offset,
      toOffsetMinutes: offset,
      suspendsOpenWindows: fc.boolean(),
      manualExit: fc.boolean(),
    }),
  },
);
const schedule = fc.record({
  timezone: fc.constantFrom(...SITES.map(site => site.timezone)),
  daily: fc.array(fc.record({ start: clock, end: clock, mode }), {
    maxLength: 2,
  }),
  days: fc.subarray([0, 1, 2, 3, 4, 5, 6], { minLength: 4 }),
  exception: fc.option(fc.record({ ahead: fc.nat(3), mode })),
});
const outputName = fc.constantFrom(
  'night',
  'night',
  'manual_exit',
  'flood',
  'heater',
  'siren',
  'wicket',
);
const durationSeconds = fc.constantFrom(null, null, 90, 5400, 86_400);
const order = fc.oneof(
  {
    weight: 3,
    arbitrary: fc.record({
      action: fc.constant('output_on'),
      outputName,
      durationSeconds,
    }),
  },
  {
    weight: 2,
    arbitrary: fc.record({
      action: fc.constantFrom('output_off', 'resume'),
      outputName,
    }),
  },
  {
    weight: 1,
    arbitrary: fc.record({
      action: fc.constantFrom('open', 'convoy_on'),
      durationSeconds,
    }),
  },
  {
    weight: 2,
    arbitrary: fc.record({
      action: fc.constantFrom(
        'close',
        'lock',
        'unlock',
        'resume',
        'emergency_lock',
        'emergency_release',
      ),
    }),
  },
);

/** A site after some orders, and the time of the last. */
const story = fc
  .record({
    site: fc.constantFrom(...SITES),
    eve: fc.constantFrom(...EVES),
    night,
    schedules: fc.array(schedule, { maxLength: 2 }),
    orders: fc.array(fc.tuple(fc.nat((8 * HOUR) / SECOND), order), {
      maxLength: 5,
    }),
  })
  .map(({ site, eve, schedules, orders, ...rest }) => {
    const date = `2027-${eve}`;
    let state = circumstancesOf({
      ...site,
      ...rest,
      outputs: [
        {
          name: 'flood',
          kind: 'latch',
          followsNight: true,
          inEmergency: 'off',
        },
        {
          name: 'heater',
          kind: 'latch',
          followsNight: true,
          maxOnSeconds: 7200,
        },
        { name: 'siren', kind: 'latch', inEmergency: 'on', maxOnSeconds: 180 },
        {
          name: 'wicket',
          kind: 'latch',
          followsNight: true,
          movesBarrier: true,
        },
      ],
      schedules: schedules
        .map(({ timezone, daily, days, exception }) =>
          scheduleOf({
            timezone,
            windows: days.flatMap(day => daily.map(each => ({ day, ...each }))),
            exceptions: exception
              ? [{ date: addDays(date, exception.ahead), mode: exception.mode }]
              : [],
          }),
        )
        .filter(each => scheduleInput.safeParse(each).success),
    });
    let now = Date.parse(date);
    for (const [seconds, { action, ...fields }] of orders) {
      now += seconds * SECOND;
      const given = orderOf(action, fields);
      if (refusalOf(state, given)) continue;
      state = { ...state, manual: manualStateAfter(state, given, now) };
      if (action === 'emergency_lock') state.emergencySince = now;
      if (action === 'emergency_release') state.emergencySince = null;
    }
    return { state, now };
  });

/** What a backend that never stops holds: it looks again only when a result says so. */
function uninterrupted(state: PolicyInputs, from: number, to: number) {
  const steps = [{ time: from, ...resolvePolicy(state, from) }];
  for (let next = steps[0]!.validUntil; next !== null && next <= to;) {
    expect(next).toBeGreaterThan(steps.at(-1)!.time);
    steps.push({ time: next, ...resolvePolicy(state, next) });
    next = steps.at(-1)!.validUntil;
  }
  return steps;
}

test('a backend that restarts at any moment enforces what one that never stopped does', async () => {
  await fc.assert(
    fc.asyncProperty(
      story,
      fc.nat((3 * DAY) / SECOND),
      async ({ state, now }, seconds) => {
        const restart = now + seconds * SECOND;
        const { time: _, ...running } = uninterrupted(state, now, restart).at(
          -1,
        )!;
        // Fresh modules have empty caches, and stored state has been through JSON.
        vi.resetModules();
        const fresh = await import('../../domain/policy');
        expect(
          fresh.resolvePolicy(JSON.parse(JSON.stringify(state)), restart),
        ).toEqual(running);
      },
    ),
    { seed: 5, numRuns: 120 },
  );
}, 60_000);

const PROMISES: Record<
  string,
  (result: Resolved) => [unknown, string | null | undefined]
> = {
  night: ({ intent }) => [intent.night.on, intent.night.until],
  manualExit: ({ intent }) => [intent.manualExit.on, intent.manualExit.until],
  schedule: ({ intent }) => [intent.scheduleMode, intent.scheduleChangesAt],
  ...Object.fromEntries(
    ['flood', 'heater', 'siren', 'wicket'].map(name => [
      name,
      ({ intent }: Resolved) => [
        intent.outputs[name]?.on,
        intent.outputs[name]?.until,
      ],
    ]),
  ),
};

test('each next change that the screen names comes then, and none comes sooner', () => {
  fc.assert(
    fc.property(story, ({ state, now }) => {
      const samples = Array.from({ length: 150 }, (_, index) => {
        const time = now + index * 23 * MINUTE;
        return { time, result: resolvePolicy(state, time) };
      });
      for (const [name, read] of Object.entries(PROMISES)) {
        const [value, until] = read(resolvePolicy(state, now));
        const change = until ? Date.parse(until) : Infinity;
        const sooner = samples.find(
          ({ time, result }) => time < change && read(result)[0] !== value,
        );
        expect(sooner?.time, name).toBeUndefined();
        if (!until) continue;
        expect(read(resolvePolicy(state, change - 1))[0], name).toBe(value);
        expect(read(resolvePolicy(state, change))[0], name).not.toBe(value);
      }
    }),
    { seed: 5, numRuns: 200 },
  );
}, 60_000);

test('a hub cut off at any moment holds open no longer than the backend would, and never under a lock', () => {
  fc.assert(
    fc.property(story, ({ state, now }) => {
      const steps = uninterrupted(state, now, now + 2 * DAY);
      for (const { time, policy } of steps) {
        if (!policy.holdOpenUntil) continue;
        const until = Date.parse(policy.holdOpenUntil);
        expect(policy.lock).toBe('none');
        expect(until).toBeGreaterThan(time);
        expect(until).toBeLessThanOrEqual(time + DAY);
        const shut = steps.find(
          step => step.time > time && !step.policy.holdOpenUntil,
        );
        expect(until).toBeLessThanOrEqual(shut?.time ?? Infinity);
      }
    }),
    { seed: 5, numRuns: 200 },
  );
}, 60_000);
