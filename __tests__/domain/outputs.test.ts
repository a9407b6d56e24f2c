import { describe, expect, test } from 'vitest';
import { outputList } from '../../domain/outputs';
import {
  refusalOf,
  manualStateAfterEdit,
  type PolicyInputs,
} from '../../domain/policy';
import {
  after,
  at,
  circumstancesOf,
  orderOf,
  utc,
} from '../support/policyInputs';

const site = circumstancesOf({
  night: { from: '22:00', to: '06:00' },
  outputs: [
    { name: 'flood', kind: 'latch', followsNight: true },
    { name: 'heater', kind: 'latch', maxOnSeconds: 3600 },
    { name: 'ramp', kind: 'latch', followsNight: true, maxOnSeconds: 3600 },
    { name: 'siren', kind: 'latch', inEmergency: 'on', maxOnSeconds: 180 },
    { name: 'green', kind: 'latch', inEmergency: 'off' },
    { name: 'wicket', kind: 'latch', movesBarrier: true },
    { name: 'bell', kind: 'pulse' },
  ],
});
const t = (time: string) => `2027-01-06T${time}+01:00`;
const relay = (state: PolicyInputs, time: string, name: string) =>
  at(state, t(time)).policy.outputs[name];
const on = (
  state: PolicyInputs,
  time: string,
  outputName: string,
  durationSeconds: number | null = null,
) => after(state, t(time), 'output_on', { outputName, durationSeconds });
const off = (state: PolicyInputs, time: string, outputName: string) =>
  after(state, t(time), 'output_off', { outputName });
const emergency = (state: PolicyInputs, time: string) => ({
  ...state,
  emergencySince: Date.parse(t(time)),
});
const released = (state: PolicyInputs, time: string) => ({
  ...after(state, t(time), 'emergency_release'),
  emergencySince: null,
});

test('a timed output carries its end to the hub', () => {
  const timed = on(site, '12:00', 'heater', 600);
  expect(relay(timed, '12:01', 'heater')).toEqual({
    on: true,
    until: utc(t('12:10')),
  });
  expect(at(timed, t('12:10')).intent.outputs.heater).toMatchObject({
    on: false,
    cause: 'timer',
  });
});

test('a heater left on goes off at its longest on-time', () => {
  expect(relay(on(site, '12:00', 'heater'), '12:00', 'heater')?.until).toBe(
    utc(t('13:00')),
  );
});

describe('the longest on-time counts from when the output came on', () => {
  const warm = on(site, '21:30', 'ramp');
  test.each([
    ['switched on just before night', warm],
    ['timed to last into the night', on(site, '21:30', 'ramp', 2400)],
    ['with night then switched on by hand', on(warm, '21:45', 'night')],
    ['following a night that began early', on(site, '21:30', 'night')],
    ['switched on again while it runs', on(warm, '22:10', 'ramp', 3600)],
  ])('%s', (_, state) => {
    const end = utc(t('22:30'));
    expect(relay(state, '22:15', 'ramp')).toEqual({ on: true, until: end });
    for (const time of ['22:30', '23:30']) {
      expect(at(state, t(time)).intent.outputs.ramp).toMatchObject({
        on: false,
        cause: 'timer',
        since: end,
        until: utc('2027-01-07T22:00+01:00'),
      });
    }
  });

  test('night switched on when it is on already starts no second spell', () => {
    expect(relay(on(site, '23:30', 'night'), '23:30', 'ramp')?.on).toBe(false);
  });

  test('switched off in between, it has its whole time again', () => {
    const rested = off(on(site, '12:00', 'ramp'), '12:20', 'ramp');
    expect(relay(on(rested, '12:30', 'ramp'), '12:30', 'ramp')?.until).toBe(
      utc(t('13:30')),
    );
  });
});

test('a floodlight lit for an hour just before night does not blink when the hour is up', () => {
  expect(relay(on(site, '21:30', 'flood', 3600), '21:30', 'flood')?.until).toBe(
    utc('2027-01-07T06:00+01:00'),
  );
});

test('a floodlight switched off by hand follows night again once night is switched', () => {
  let state = off(site, '22:30', 'flood');
  expect(relay(state, '22:40', 'flood')?.on).toBe(false);
  state = on(off(state, '23:00', 'night'), '23:30', 'night');
  expect(relay(state, '23:30', 'flood')?.on).toBe(true);
});

test('a pulse leaves nothing standing and is in no policy', () => {
  const rung = on(site, '12:00', 'bell');
  expect(rung.manual).toBe(site.manual);
  expect(relay(rung, '12:00', 'bell')).toBeUndefined();
});

test('an output that is removed and set up again starts off', () => {
  const lit = on(site, '12:00', 'green');
  const removed = { ...lit, setup: { ...lit.setup, outputs: [] } };
  const standing = manualStateAfterEdit(removed, Date.parse(t('12:05')));
  expect(relay({ ...lit, manual: standing }, '12:10', 'green')?.on).toBe(false);
});

describe('under an emergency lock', () => {
  test('the siren sounds for its longest on-time, even if it was switched off before', () => {
    const state = emergency(off(site, '11:00', 'siren'), '12:00');
    expect(relay(state, '12:00', 'siren')).toEqual({
      on: true,
      until: utc(t('12:03')),
    });
  });

  test('a pulse that moves a barrier is named as off, so that the hub cuts it short', () => {
    const strike = circumstancesOf({
      outputs: [{ name: 'strike', kind: 'pulse', movesBarrier: true }],
    });
    expect(relay(strike, '12:00', 'strike')).toBeUndefined();
    expect(relay(emergency(strike, '12:00'), '12:00', 'strike')).toEqual({
      on: false,
      until: null,
    });
  });

  test('a silenced siren stays silent until another emergency', () => {
    const silenced = off(emergency(site, '12:00'), '12:01', 'siren');
    expect(relay(silenced, '12:02', 'siren')?.on).toBe(false);
    expect(relay(emergency(silenced, '12:30'), '12:30', 'siren')?.on).toBe(
      true,
    );
  });

  test('a siren sounded again by hand ends with the release', () => {
    const again = on(emergency(site, '12:00'), '12:10', 'siren');
    expect(relay(again, '12:11', 'siren')?.on).toBe(true);
    expect(relay(released(again, '12:11'), '12:11', 'siren')?.on).toBe(false);
  });

  test('a green light comes back after the release, but what moves a barrier does not', () => {
    const state = emergency(
      on(on(site, '11:00', 'green'), '11:00', 'wicket'),
      '12:00',
    );
    const both = (each: PolicyInputs) =>
      ['green', 'wicket'].map(name => relay(each, '12:30', name)?.on);
    expect(both(state)).toEqual([false, false]);
    expect(both(released(state, '12:30'))).toEqual([true, false]);
  });
});

describe('refusals', () => {
  const locked = after(site, t('11:00'), 'lock');
  const alarm = emergency(site, '11:00');
  test.each([
    ['an unknown output', site, 'fountain', null, 'unknown_output'],
    [
      'a name that every object has',
      site,
      'constructor',
      null,
      'unknown_output',
    ],
    [
      'more than the longest on-time',
      site,
      'heater',
      3601,
      'duration_out_of_range',
    ],
    ['exactly the longest on-time', site, 'heater', 3600, null],
    ['a pulse with a duration', site, 'bell', 5, 'duration_out_of_range'],
    ['a wicket under a lock', locked, 'wicket', null, 'barrier_locked'],
    ['a wicket in an emergency', alarm, 'wicket', null, 'emergency_lock'],
    [
      'a light that an emergency forces off',
      alarm,
      'green',
      null,
      'emergency_lock',
    ],
    ['a floodlight in an emergency', alarm, 'flood', null, null],
    ['night under a lock', locked, 'night', null, null],
  ])('%s', (_, state, outputName, durationSeconds, refusal) => {
    expect(
      refusalOf(state, orderOf('output_on', { outputName, durationSeconds })),
    ).toBe(refusal);
  });

  const latch = { name: 'a', kind: 'latch' };
  test.each([
    [[{ ...latch, name: 'Night' }], '0.name'],
    [[{ ...latch, name: 'manual_exit' }], '0.name'],
    [[{ ...latch, name: '__proto__' }], '0.name'],
    [[latch, { ...latch, name: ' a ' }], '1.name'],
    [[{ ...latch, kind: 'pulse', followsNight: true }], '0.followsNight'],
    [[{ ...latch, kind: 'pulse', inEmergency: 'on' }], '0.inEmergency'],
    [[{ ...latch, movesBarrier: true, inEmergency: 'on' }], '0.inEmergency'],
  ])('the set-up %j, at %s', (outputs, path) => {
    const issues = outputList.safeParse(outputs).error?.issues;
    expect(issues?.map(issue => issue.path.join('.'))).toEqual([path]);
  });
});
