// Node's own Intl would hide a gap, so it is cut down to less than Hermes has.
const { Collator } = Intl;
Object.assign(globalThis, { Intl: { Collator } });
require('../../src/shared/platform/polyfills');

const { clockTimeOf, instantOf } = require('../../domain/siteTime');
const { timezone } = require('../../domain/fields');

test("a phone reckons the site's time across a clock change", () => {
  expect(
    new Date(instantOf('2027-10-30', '08:00', 'Europe/Berlin')).toISOString(),
  ).toBe('2027-10-30T06:00:00.000Z');
  expect(
    new Date(instantOf('2027-10-31', '08:00', 'Europe/Berlin')).toISOString(),
  ).toBe('2027-10-31T07:00:00.000Z');
  expect(clockTimeOf(Date.parse('2027-07-01T12:00Z'), 'America/St_Johns')).toBe(
    '09:30',
  );
  expect(clockTimeOf(Date.parse('2027-07-01T12:00Z'), 'UTC')).toBe('12:00');
});

test('a phone knows the zones, and refuses one that does not exist', () => {
  expect(Intl.supportedValuesOf('timeZone')).toEqual(
    expect.arrayContaining(['Europe/Berlin', 'Atlantic/Canary']),
  );
  expect(timezone.safeParse('Europe/Berlin').success).toBe(true);
  expect(timezone.safeParse('Europe/Atlantis').success).toBe(false);
});

test('a phone has plurals and German numbers', () => {
  expect([1, 2].map(count => new Intl.PluralRules('de').select(count))).toEqual(
    ['one', 'other'],
  );
  expect((1234.5).toLocaleString('de')).toBe('1.234,5');
});
