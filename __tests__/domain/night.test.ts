import { describe, expect, test } from 'vitest';
import { nightSetup } from '../../domain/night';
import { manualStateAfterEdit } from '../../domain/policy';
import { MINUTE } from '../../domain/time';
import { after, at, circumstancesOf, utc } from '../support/policyInputs';

const NIGHT = { outputName: 'night' };
const DUSK_TO_DAWN = { from: 'sunset', to: 'sunrise' };
const TROMSO = { lat: 69.65, lng: 18.96 };

describe('by the sun', () => {
  test('a January night in Berlin runs from about 16:08 to about 08:15', () => {
    const site = circumstancesOf({ night: DUSK_TO_DAWN });
    const { night } = at(site, '2027-01-06T20:00+01:00').intent;
    expect(night).toMatchObject({ on: true, cause: 'sunset' });
    expect(night.since).toMatch(/^2027-01-06T15:(0[7-9]|10):00/);
    expect(night.until).toMatch(/^2027-01-07T07:1[3-6]:00/);
  });

  test('offsets move both ends', () => {
    const ends = (offsets: object) => {
      const site = circumstancesOf({ night: { ...DUSK_TO_DAWN, ...offsets } });
      const { since, until } = at(site, '2027-01-06T20:00Z').intent.night;
      return [Date.parse(since!), Date.parse(until!)] as const;
    };
    const [since, until] = ends({});
    expect(ends({ fromOffsetMinutes: -30, toOffsetMinutes: 45 })).toEqual([
      since - 30 * MINUTE,
      until + 45 * MINUTE,
    ]);
  });

  test.each([
    {},
    { fromOffsetMinutes: 60, toOffsetMinutes: -60 },
    { fromOffsetMinutes: -60, toOffsetMinutes: 60 },
  ])(
    'in Tromsø it is on all of 21 December and off all of 21 June, with offsets %o',
    offsets => {
      const site = circumstancesOf({
        night: { ...DUSK_TO_DAWN, ...offsets },
        place: TROMSO,
      });
      const winter = at(site, '2027-12-21T00:00+01:00').intent.night;
      expect(winter.on).toBe(true);
      expect(winter.until).toMatch(/^2028-01/);
      const summer = at(site, '2027-06-21T00:00+02:00').intent.night;
      expect(summer.on).toBe(false);
      expect(summer.until).toMatch(/^2027-0[78]/);
    },
  );

  test('sunset to 21:00 is no night in June, when the sun sets later', () => {
    const site = circumstancesOf({ night: { from: 'sunset', to: '21:00' } });
    const { night } = at(site, '2027-06-21T23:00+02:00').intent;
    expect(night.on).toBe(false);
    expect(night.until).toMatch(/^2027-0[78]/);
  });

  test('05:00 to sunrise is no night in June, when the sun is already up', () => {
    const site = circumstancesOf({ night: { from: '05:00', to: 'sunrise' } });
    expect(at(site, '2027-06-21T12:00+02:00').intent.night.on).toBe(false);
    expect(at(site, '2027-01-06T06:00+01:00').intent.night.on).toBe(true);
  });

  test.each([
    [{ from: '10:00', to: 'sunrise' }],
    [{ from: 'sunset', to: '13:00' }],
  ])('%o spans the night between', night => {
    expect(
      at(circumstancesOf({ night }), '2027-01-06T23:00+01:00').modes,
    ).toEqual(['night']);
  });

  test('sunset to 02:00 is no night under the midnight sun', () => {
    const site = circumstancesOf({
      night: { from: 'sunset', to: '02:00' },
      place: TROMSO,
    });
    expect(at(site, '2027-06-21T01:30+02:00').intent.night.on).toBe(false);
  });
});

describe('by the clock', () => {
  test('a start at 02:30 on the night that skips it comes at 03:00', () => {
    const site = circumstancesOf({ night: { from: '02:30', to: '06:00' } });
    expect(at(site, '2027-03-28T01:59:59+01:00').modes).toEqual([]);
    expect(at(site, '2027-03-28T03:00+02:00').modes).toEqual(['night']);
  });

  test('an end at 02:30 on the night that repeats it comes once', () => {
    const site = circumstancesOf({ night: { from: '22:00', to: '02:30' } });
    expect(at(site, '2027-10-31T02:15+02:00').modes).toEqual(['night']);
    expect(at(site, '2027-10-31T02:15+01:00').modes).toEqual([]);
  });

  test("it follows the site's zone", () => {
    const site = circumstancesOf({
      night: { from: '22:00', to: '06:00' },
      timezone: 'Pacific/Auckland',
    });
    expect(at(site, '2027-01-06T23:00+13:00').policy.outputs.night).toEqual({
      on: true,
      until: utc('2027-01-07T06:00+13:00'),
    });
  });
});

describe('by hand', () => {
  const site = circumstancesOf({ night: { from: '22:00', to: '06:00' } });

  test('switched on early, the override ends at 22:00 and night at 06:00', () => {
    const early = after(site, '2027-01-06T18:00+01:00', 'output_on', NIGHT);
    expect(at(early, '2027-01-06T19:00+01:00').intent.night).toMatchObject({
      on: true,
      by: 'Desk 2',
      overriding: true,
      overrideUntil: utc('2027-01-06T22:00+01:00'),
      until: utc('2027-01-07T06:00+01:00'),
    });
    expect(at(early, '2027-01-07T06:00+01:00').intent.night).toMatchObject({
      on: false,
      cause: 'clock',
    });
  });

  test('switched off for a late delivery, back to automatic brings it back at once', () => {
    const off = after(site, '2027-01-06T23:00+01:00', 'output_off', NIGHT);
    expect(at(off, '2027-01-06T23:10+01:00').modes).toEqual([]);
    const back = after(off, '2027-01-06T23:20+01:00', 'resume', NIGHT);
    expect(at(back, '2027-01-06T23:20+01:00').intent.night).toMatchObject({
      on: true,
      cause: 'resume',
      since: utc('2027-01-06T23:20+01:00'),
    });
  });

  test('an override in the polar night lasts 24 hours, not until January', () => {
    const polar = circumstancesOf({ night: DUSK_TO_DAWN, place: TROMSO });
    const off = after(polar, '2027-12-21T10:00Z', 'output_off', NIGHT);
    expect(at(off, '2027-12-21T10:00Z').intent.night.until).toBe(
      utc('2027-12-22T10:00Z'),
    );
  });

  test('with no rule it simply stays, until an admin sets one up', () => {
    const on = after(
      circumstancesOf(),
      '2027-01-06T12:00Z',
      'output_on',
      NIGHT,
    );
    expect(at(on, '2027-02-06T12:00Z').intent.night).toMatchObject({
      on: true,
      until: null,
      overriding: false,
    });
    const edited = { ...on, setup: site.setup };
    const standing = manualStateAfterEdit(
      edited,
      Date.parse('2027-02-06T12:00Z'),
    );
    expect(
      at({ ...edited, manual: standing }, '2027-02-06T12:00Z').modes,
    ).toEqual([]);
  });

  test('manual exit imposed by night can be lifted for the rest of that night', () => {
    const imposed = circumstancesOf({
      night: { from: '22:00', to: '06:00', manualExit: true },
    });
    expect(at(imposed, '2027-01-06T23:00+01:00').policy.exit).toBe('manual');
    const lifted = after(imposed, '2027-01-06T23:00+01:00', 'output_off', {
      outputName: 'manual_exit',
    });
    expect(at(lifted, '2027-01-07T05:00+01:00').policy.exit).toBe('free');
    expect(at(lifted, '2027-01-07T22:00+01:00').policy.exit).toBe('manual');
  });
});

test.each([
  [{ from: 'sunset', to: null }, 'to'],
  [{ from: null, to: '06:00' }, 'from'],
  [{ from: 'dusk', to: '06:00' }, 'from'],
  [{ from: '22:00', to: '24:00' }, 'to'],
  [{ ...DUSK_TO_DAWN, toOffsetMinutes: 500 }, 'toOffsetMinutes'],
])('the set-up %o is refused at %s', (input, field) => {
  const issues = nightSetup.safeParse(input).error?.issues;
  expect(issues?.map(issue => issue.path)).toEqual([[field]]);
});
