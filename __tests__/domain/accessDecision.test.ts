import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { plateKey, platesMatch } from '../../domain/access/credentials';
import { decideAccess } from '../../domain/access/decide';
import { lookAlikes } from '../../domain/access/lookAlikes';
import { filedAt } from '../../domain/movement';

const QUARTER = 15 * 60_000;
const START = Date.parse('2027-01-11T00:00:00Z');
const ZONES = ['Europe/Berlin', 'America/New_York', 'Asia/Kolkata'];
const WALL_CLOCKS = Object.fromEntries(
  ZONES.map(timeZone => [
    timeZone,
    new Intl.DateTimeFormat('en-GB', {
      timeZone,
      weekday: 'short',
      hour: '2-digit',
      minute: '2-digit',
      hourCycle: 'h23',
    }),
  ]),
);

// Few distinct times, so that attempts often fall exactly on a boundary.
const time = fc
  .integer({ min: 0, max: 40 })
  .map(step => START + step * 18 * QUARTER);
const clockTime = fc.constantFrom(
  '00:00',
  '01:00',
  '05:30',
  '10:00',
  '14:30',
  '19:00',
  '23:30',
);
const rarely = fc.integer({ min: 0, max: 7 }).map(roll => roll === 3);
const permission = fc.record({
  profileIds: fc.constant([]),
  maxEntries: fc.constant(null),
  revoked: rarely,
  credential: fc.record({ revoked: rarely }),
  validFrom: fc.oneof(fc.constant(START), time),
  validTo: fc.option(time, { freq: 2 }),
  weeklyWindows: fc.array(
    fc.record({
      day: fc.integer({ min: 0, max: 6 }),
      start: clockTime,
      end: clockTime,
    }),
    { maxLength: 8 },
  ),
  targets: fc.subarray(['north', 'south', 'perimeter', 'yard'], {
    minLength: 1,
  }),
  vehicleClass: fc.constantFrom(null, null, 'truck', 'Van'),
});
const situation = fc.record({
  at: time,
  timezone: fc.constantFrom(...ZONES),
  emergency: rarely,
  locked: rarely,
  vehicleClass: fc.constantFrom(null, 'truck', 'van'),
});
type Of<Arbitrary> =
  Arbitrary extends fc.Arbitrary<infer Value> ? Value : never;

function decide(
  { emergency, locked, ...rest }: Of<typeof situation>,
  candidates: Of<typeof permission>[],
) {
  const locks = {
    emergency: emergency ? { name: 'Site' } : null,
    ordinary: locked ? { by: null, note: null } : null,
  };
  return decideAccess(
    {
      ...rest,
      locks,
      barrierId: 'north',
      groups: [{ id: 'perimeter', name: 'Perimeter' }],
      keypad: null,
      direction: 'in',
      profiles: new Map(),
      holidays: new Set(),
      block: null,
      entriesOf: () => 0,
    },
    candidates,
  );
}

/** The rule once more, in minutes of the week and without the product's zone arithmetic. */
function ruleSays(
  now: Of<typeof situation>,
  held: Of<typeof permission> | null,
) {
  if (now.emergency) return 'emergency_lock';
  if (!held) return 'unknown_credential';
  if (held.revoked || held.credential.revoked) return 'revoked';
  if (now.at < held.validFrom || now.at >= (held.validTo ?? Infinity))
    return 'outside_validity';

  const minutes = (text: string) =>
    Number(text.slice(-5, -3)) * 60 + Number(text.slice(-2));
  const wall = WALL_CLOCKS[now.timezone]!.format(now.at);
  const minuteOfWeek =
    ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'].indexOf(
      wall.slice(0, 3),
    ) *
      1440 +
    minutes(wall);
  const inWindow = held.weeklyWindows.some(({ day, start, end }) => {
    const length = (minutes(end) - minutes(start) + 1440) % 1440 || 1440;
    return (
      (minuteOfWeek - day * 1440 - minutes(start) + 10_080) % 10_080 < length
    );
  });
  if (held.weeklyWindows.length > 0 && !inWindow)
    return 'outside_weekly_window';
  if (
    !held.targets.some(target => target === 'north' || target === 'perimeter')
  )
    return 'barrier_not_covered';
  if (
    held.vehicleClass &&
    now.vehicleClass &&
    held.vehicleClass.toLowerCase() !== now.vehicleClass
  )
    return 'wrong_vehicle_class';
  return now.locked ? 'barrier_locked' : 'valid_permission';
}

describe('the access decision', () => {
  test('agrees with the rule, reason for reason', () => {
    const met = new Set<string>();
    fc.assert(
      fc.property(
        situation,
        fc.option(permission, { freq: 12 }),
        (now, held) => {
          const { granted, reasonCode, checks } = decide(
            now,
            held ? [held] : [],
          );
          expect(reasonCode).toBe(ruleSays(now, held));
          expect(granted).toBe(reasonCode === 'valid_permission');
          expect(granted).toBe(checks.every(({ passed }) => passed));
          met.add(reasonCode);
        },
      ),
      { seed: 3, numRuns: 5000 },
    );
    expect(met.size).toBe(9);
  });

  test('grants whenever one of several permissions would, whatever their order', () => {
    fc.assert(
      fc.property(
        situation,
        fc.array(permission, { minLength: 2, maxLength: 4 }),
        (now, all) => {
          expect(decide(now, all).granted).toBe(
            all.some(held => ruleSays(now, held) === 'valid_permission'),
          );
        },
      ),
      { seed: 4, numRuns: 2000 },
    );
  });
});

describe('plates', () => {
  test.each([
    ['bxy123', true],
    ['b xy 123', true],
    ['B-XY123', true],
    [' B–XY  123 ', true],
    ['BX Y 123', false],
    ['B-XY-12', false],
    ['B-XY-123?', false],
  ])('B-XY-123 read as %j matches: %s', (read, matches) => {
    expect(platesMatch('B-XY-123', read)).toBe(matches);
  });

  test('look-alikes include confused, dropped and added characters, and stay few', () => {
    expect(lookAlikes(plateKey('HH-KL-IO5'))).toContain('HHKL105');
    expect(lookAlikes('HHKL15')).toContain('HHKL105');
    expect(lookAlikes('HHKL1055')).toContain('HHKL105');
    expect(lookAlikes('HHKL299')).not.toContain('HHKL105');
    expect(lookAlikes('0'.repeat(13)).length).toBeLessThan(10_000);
  });
});

test.each([
  [null, true],
  ['1970-01-01T00:00:05Z', true],
  ['2027-01-11T00:01:01Z', true],
  ['2027-01-11T00:00:59Z', false],
  ['2026-02-01T00:00:00Z', false],
])('an event stamped %s is flagged: %s', (stamp, flagged) => {
  expect(filedAt(stamp, START)).toEqual({
    flagged,
    at: flagged ? START : Date.parse(stamp!),
  });
});
