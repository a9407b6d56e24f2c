import { describe, expect, test } from 'vitest';
import { scheduleInput, type Schedule } from '../../domain/schedule';
import { DAY, HOUR } from '../../domain/time';
import {
  after,
  at,
  circumstancesOf,
  everyDay,
  scheduleOf,
  utc,
} from '../support/policyInputs';

const under = (fields: Partial<Schedule>, night?: object) =>
  circumstancesOf({ schedules: [scheduleOf(fields)], night });
const daytime = under({ windows: everyDay('08:00', '18:00') });

test('a window at 08:00 opens at 06:00Z, and at 07:00Z once the clocks have gone back', () => {
  expect(at(daytime, '2027-10-30T00:00Z').validUntil).toBe(
    Date.parse('2027-10-30T06:00Z'),
  );
  expect(at(daytime, '2027-10-30T20:00Z').validUntil).toBe(
    Date.parse('2027-10-31T07:00Z'),
  );
  expect(at(daytime, '2027-10-31T06:59:59Z').policy.holdOpenUntil).toBeNull();
  expect(at(daytime, '2027-10-31T07:00Z').policy.holdOpenUntil).toBe(
    utc('2027-10-31T17:00Z'),
  );
});

test('a schedule keeps its own zone, whatever the site has', () => {
  const site = under({
    windows: everyDay('08:00', '18:00'),
    timezone: 'America/New_York',
  });
  expect(at(site, '2027-01-06T09:00+01:00').intent.hold).toBeNull();
  expect(at(site, '2027-01-06T09:00-05:00').intent.hold?.cause).toBe(
    'schedule',
  );
});

test('windows that touch hold the barrier open without a break', () => {
  const site = under({
    windows: [...everyDay('06:00', '12:00'), ...everyDay('12:00', '14:00')],
  });
  expect(at(site, '2027-01-06T07:00+01:00').policy.holdOpenUntil).toBe(
    utc('2027-01-06T14:00+01:00'),
  );
});

test('a barrier open round the clock is held for a day at most, and renewed in good time', () => {
  const site = under({ windows: everyDay('00:00', '00:00') });
  const now = Date.parse('2027-01-06T09:20Z');
  const { policy, intent, validUntil } = at(site, '2027-01-06T09:20Z');
  expect(intent.hold?.until).toBeNull();
  expect(Date.parse(policy.holdOpenUntil!) - now).toBeLessThanOrEqual(DAY);
  expect(Date.parse(policy.holdOpenUntil!) - validUntil!).toBeGreaterThan(
    12 * HOUR,
  );
});

test('among groups the strictest mode wins', () => {
  const site = circumstancesOf({
    schedules: [
      scheduleOf({ windows: everyDay('08:00', '18:00') }),
      scheduleOf({
        windows: [
          ...everyDay('06:00', '12:00'),
          ...everyDay('16:00', '17:00', 'access_only'),
        ],
      }),
    ],
  });
  const modeAt = (time: string) =>
    at(site, `2027-01-06T${time}+01:00`).intent.scheduleMode;
  expect(['07:00', '09:00', '13:00', '16:30'].map(modeAt)).toEqual([
    'normally_closed',
    'permanently_open',
    'normally_closed',
    'access_only',
  ]);
  expect(at(site, '2027-01-06T16:30+01:00').policy.exit).toBe('credential');
});

describe('exception dates', () => {
  const holiday = [{ date: '2027-01-07', mode: 'normally_closed' as const }];
  const nights = under({
    windows: everyDay('22:00', '06:00'),
    exceptions: holiday,
  });

  test("a holiday cuts the evening before's window at midnight", () => {
    expect(at(nights, '2027-01-06T23:00+01:00').policy.holdOpenUntil).toBe(
      utc('2027-01-07T00:00+01:00'),
    );
  });

  test("the holiday's own open window does not open at the midnight after it", () => {
    expect(at(nights, '2027-01-07T12:00+01:00').intent.scheduleChangesAt).toBe(
      utc('2027-01-08T22:00+01:00'),
    );
  });

  test('an access-only night still guards the morning after a holiday', () => {
    const site = under({
      windows: everyDay('22:00', '06:00', 'access_only'),
      exceptions: holiday,
    });
    expect(at(site, '2027-01-08T03:00+01:00').policy.exit).toBe('credential');
  });

  test('an open day years ahead is found', () => {
    const site = under({
      exceptions: [{ date: '2030-07-01', mode: 'permanently_open' }],
    });
    expect(at(site, '2027-01-06T12:00Z').validUntil).toBe(
      Date.parse('2030-07-01T00:00+02:00'),
    );
  });
});

describe('against night and operators', () => {
  const windows = everyDay('05:00', '23:00');

  test('the hub is told to stop holding where night begins', () => {
    const site = under({ windows }, { from: '21:00', to: '06:00' });
    expect(at(site, '2027-01-06T05:30+01:00').policy.holdOpenUntil).toBeNull();
    expect(at(site, '2027-01-06T06:00+01:00').policy.holdOpenUntil).toBe(
      utc('2027-01-06T21:00+01:00'),
    );
  });

  test('a night that leaves windows alone does not shorten one', () => {
    const site = under(
      { windows },
      { from: '21:00', to: '06:00', suspendsOpenWindows: false },
    );
    expect(at(site, '2027-01-06T12:00+01:00').policy.holdOpenUntil).toBe(
      utc('2027-01-06T23:00+01:00'),
    );
  });

  test("an operator's hold runs through the start of night", () => {
    const site = under({ windows }, { from: '21:00', to: '06:00' });
    const held = after(site, '2027-01-06T20:30+01:00', 'open', {
      durationSeconds: 3600,
    });
    expect(at(held, '2027-01-06T21:10+01:00').policy.holdOpenUntil).toBe(
      utc('2027-01-06T21:30+01:00'),
    );
  });

  test("Close suspends today's window and not tomorrow's; resume brings it back", () => {
    const shut = after(daytime, '2027-01-06T10:00+01:00', 'close');
    expect(at(shut, '2027-01-06T17:00+01:00').policy.holdOpenUntil).toBeNull();
    expect(at(shut, '2027-01-07T08:00+01:00').intent.hold).not.toBeNull();
    const back = after(shut, '2027-01-06T11:00+01:00', 'resume');
    expect(at(back, '2027-01-06T11:00+01:00').intent.hold).not.toBeNull();
  });

  test('after a lock the window comes back, but a hold and a convoy do not', () => {
    let site = after(daytime, '2027-01-06T17:00+01:00', 'open', {
      durationSeconds: 7200,
    });
    site = after(site, '2027-01-06T17:00+01:00', 'convoy_on');
    site = after(site, '2027-01-06T17:10+01:00', 'lock');
    expect(at(site, '2027-01-06T17:10+01:00').policy).toMatchObject({
      lock: 'locked',
      holdOpenUntil: null,
    });
    site = after(site, '2027-01-06T17:20+01:00', 'unlock');
    expect(at(site, '2027-01-06T17:20+01:00').policy).toMatchObject({
      holdOpenUntil: utc('2027-01-06T18:00+01:00'),
      convoy: false,
    });
  });
});

describe('an edit of one list', () => {
  const mode = 'permanently_open';
  const problems = (input: object) =>
    scheduleInput
      .partial()
      .safeParse(input)
      .error?.issues.map(issue => issue.path.join('.'));

  test.each([
    [
      'on one day',
      { day: 1, start: '08:00', end: '12:00' },
      { day: 1, start: '11:59', end: '14:00' },
    ],
    [
      'one inside the other',
      { day: 1, start: '09:00', end: '10:00' },
      { day: 1, start: '08:00', end: '14:00' },
    ],
    [
      'from Saturday into Sunday',
      { day: 6, start: '22:00', end: '06:00' },
      { day: 0, start: '05:00', end: '09:00' },
    ],
  ])('is refused when windows overlap %s', (_, one, other) => {
    expect(
      problems({
        windows: [
          { ...one, mode },
          { ...other, mode },
        ],
      }),
    ).toEqual(['windows.1.start']);
  });

  test('is accepted when windows only touch', () => {
    expect(problems({ windows: everyDay('06:00', '06:00') })).toBeUndefined();
  });

  test('is refused when a date has two exceptions', () => {
    const exception = { date: '2027-12-24', mode };
    expect(problems({ exceptions: [exception, exception] })).toEqual([
      'exceptions.1.date',
    ]);
  });
});

test('of two schedules, the one that keeps the barrier shut is named, and the name changes with them', () => {
  const site = circumstancesOf({
    schedules: [
      {
        ...scheduleOf({ windows: everyDay('08:00', '12:00') }),
        id: 'mornings',
      },
      {
        ...scheduleOf({ windows: everyDay('14:00', '18:00') }),
        id: 'afternoons',
      },
    ],
  });
  const morning = at(site, '2027-01-06T09:00+01:00');
  expect(morning.intent.scheduleIds).toEqual(['afternoons']);
  expect(morning.validUntil).toBe(Date.parse('2027-01-06T12:00+01:00'));
  expect(at(site, '2027-01-06T15:00+01:00').intent.scheduleIds).toEqual([
    'mornings',
  ]);
});
