import { describe, expect, test } from 'vitest';
import { codeToShare } from '../../src/features/permissions/utils/sharing';
import {
  newPass,
  passForm,
  permissionOf,
} from '../../src/features/permissions/utils/visitorPass';

const ZONE = 'Europe/Berlin';
const NOON = Date.parse('2027-03-27T11:00:00Z');
const filled = (more: object = {}, now = NOON) => ({
  ...newPass(now, ZONE),
  holderName: 'Lift inspection',
  host: 'Site office',
  profileId: '019a0000-0000-7000-8000-000000000001',
  ...more,
});
const problemsOf = (values: object, now = NOON) =>
  passForm(ZONE, () => now)
    .safeParse(values)
    .error?.issues.map(({ path }) => path.join('.'));

test.each(['00:00', '06:59', '12:00', '18:59', '19:00', '23:59'])(
  'a pass made at %s with the usual times admits a visitor who is at the gate',
  time => {
    const now = Date.parse(`2027-01-11T${time}:30+01:00`);
    const pass = filled({}, now);
    expect(problemsOf(pass, now)).toBeUndefined();
    const { validFrom, validTo } = permissionOf(pass, ZONE);
    expect(Date.parse(validFrom)).toBeLessThanOrEqual(now);
    expect(Date.parse(validTo!)).toBeGreaterThan(now);
  },
);

test("a pass for the day that the clocks change runs to the site's midnight", () => {
  const pass = filled({ day: '2027-03-28', from: '00:00', to: '00:00' });
  expect(permissionOf(pass, ZONE)).toMatchObject({
    validFrom: '2027-03-27T23:00:00.000Z',
    validTo: '2027-03-28T22:00:00.000Z',
  });
});

test.each([
  [{ from: '15:00', to: '14:00' }, 'to'],
  [{ day: '2027-03-26' }, 'to'],
  [{ day: '' }, 'day'],
  [{ from: '' }, 'from'],
  [{ host: ' ' }, 'host'],
  [{ plate: '!' }, 'plate'],
  [{ profileId: '' }, 'profileId'],
])('%o is refused beside %s', (more, field) => {
  expect(problemsOf(filled(more))).toEqual([field]);
});

describe('a code is offered for sharing', () => {
  const code = { id: 'c', method: 'qr', value: 'secret', revoked: false };
  const offered = (pass: object, credential: object = {}) =>
    codeToShare(
      {
        revoked: false,
        blockedCredentialIds: [],
        validFrom: '2027-03-28T06:00:00Z',
        validTo: null,
        ...pass,
      },
      { ...code, ...credential },
      NOON,
    );

  test('before its pass starts', () => expect(offered({})).toBe('secret'));

  test('never once it cannot open a gate', () => {
    expect(offered({ revoked: true })).toBeNull();
    expect(offered({ validTo: '2027-03-27T11:00:00Z' })).toBeNull();
    expect(offered({ blockedCredentialIds: ['c'] })).toBeNull();
    expect(offered({}, { revoked: true })).toBeNull();
  });
});
