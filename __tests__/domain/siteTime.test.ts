import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  clockTimeOf,
  datesBetween,
  dayBounds,
  instantOf,
  siteDateOf,
  windowAt,
} from '../../domain/siteTime';
import { HOUR, MINUTE } from '../../domain/time';

const BERLIN = 'Europe/Berlin';

test.each([
  ['a summer morning', '2027-10-30', '08:00', BERLIN, '2027-10-30T06:00Z'],
  ['the next, in winter', '2027-10-31', '08:00', BERLIN, '2027-10-31T07:00Z'],
  ['a skipped time', '2027-03-28', '02:30', BERLIN, '2027-03-28T01:00Z'],
  ['a repeated time', '2027-10-31', '02:30', BERLIN, '2027-10-31T00:30Z'],
  [
    'a skipped midnight',
    '2027-03-14',
    '00:00',
    'America/Havana',
    '2027-03-14T05:00Z',
  ],
  [
    'a half-hour jump',
    '2027-10-03',
    '02:15',
    'Australia/Lord_Howe',
    '2027-10-02T15:30Z',
  ],
])('%s has one instant', (_, date, time, zone, instant) => {
  expect(instantOf(date, time, zone)).toBe(Date.parse(instant));
});

test('the days on which the clocks change last 23 and 25 hours', () => {
  const hours = ['2027-03-28', '2027-10-31'].map(date => {
    const { start, end } = dayBounds(date, BERLIN);
    return (end - start) / HOUR;
  });
  expect(hours).toEqual([23, 25]);
});

test('a range of dates includes both ends and a leap day', () => {
  expect(datesBetween('2028-02-28', '2028-03-01')).toEqual([
    '2028-02-28',
    '2028-02-29',
    '2028-03-01',
  ]);
});

test("Saturday's late shift runs into Sunday, and ends on the minute", () => {
  const shift = [{ day: 6, start: '22:00', end: '06:00' }];
  const inside = (when: string) =>
    windowAt(shift, Date.parse(when), BERLIN) !== null;
  expect(inside('2027-01-09T03:00+01:00')).toBe(false);
  expect(inside('2027-01-09T22:00+01:00')).toBe(true);
  expect(inside('2027-01-10T05:59:59+01:00')).toBe(true);
  expect(inside('2027-01-10T06:00+01:00')).toBe(false);
});

test('dates and clock times agree with Intl in every zone, around every clock change', () => {
  const changeDays = [
    '03-14',
    '03-28',
    '04-04',
    '09-05',
    '09-26',
    '10-03',
    '10-31',
    '11-07',
  ];
  fc.assert(
    fc.property(
      fc.constantFrom(...Intl.supportedValuesOf('timeZone')),
      fc.constantFrom(...changeDays),
      fc.integer({ min: -900, max: 900 }),
      (timeZone, day, minutes) => {
        const time = Date.parse(`2027-${day}`) + minutes * MINUTE;
        const wall = (instant: number) =>
          new Date(instant).toLocaleString('sv', { timeZone }).slice(0, 16);
        const date = siteDateOf(time, timeZone);
        const clock = clockTimeOf(time, timeZone);
        expect(`${date} ${clock}`).toBe(wall(time));
        const first = instantOf(date, clock, timeZone);
        expect(wall(first)).toBe(wall(time));
        expect(first).toBeLessThanOrEqual(time);
      },
    ),
    { seed: 5, numRuns: 1000 },
  );
});
