import { describe, expect, test } from 'vitest';
import { rig } from './support/rig';

describe('what followed an opening', () => {
  test('a vehicle drives through on its grant', async () => {
    const { gate, read, wait, of } = await rig();
    await (
      await read()
    )(true);
    await wait(3000);
    gate.driveThrough();
    await wait(60_000);
    expect(of('event')).toMatchObject([
      { kind: 'outcome', of: of('read')[0].id, outcome: 'passed' },
    ]);
  });

  test.each([
    ['nobody_passed', {}],
    ['opened', { loop: false }],
    ['opened', { loop: false, sensed: false }],
    ['passed', { type: 'door' }],
  ] as const)(
    'an Open with no vehicle ends as %s at %o',
    async (outcome, setup) => {
      const { command, wait, outcomes } = await rig(setup);
      await command('open');
      await wait(60_000);
      expect(outcomes()).toEqual([outcome]);
    },
  );

  test.each([
    ['open', {}],
    ['open', { sensed: false }],
    ['hold', { type: 'door' }],
  ] as const)(
    'a jammed %s relay did not open, even with a vehicle on the loop (%o)',
    async (relay, setup) => {
      const { gate, command, wait, outcomes } = await rig(setup);
      gate.jam(relay);
      await command('open');
      gate.driveThrough();
      await wait(21_000);
      expect(outcomes()).toEqual(['did_not_open']);
    },
  );

  test('an opening after the relay is freed does not inherit the failure', async () => {
    const { gate, command, wait, outcomes } = await rig();
    gate.jam('open');
    await command('open');
    await wait(21_000);
    gate.jam('open', false);
    gate.setExit(true);
    await wait(60_000);
    expect(outcomes()).toEqual(['did_not_open', 'nobody_passed']);
  });

  test('a door that is released and not pushed saw nobody pass', async () => {
    const { gate, command, wait, outcomes } = await rig({ type: 'door' });
    gate.setUnattended(true);
    await command('open');
    await wait(21_000);
    expect(outcomes()).toEqual(['nobody_passed']);
  });

  test('of two grants and one vehicle, only the first has passed', async () => {
    const { gate, read, wait, of } = await rig();
    await (
      await read()
    )(true);
    await (
      await read()
    )(true);
    await wait(3000);
    gate.driveThrough();
    await wait(60_000);
    expect(of('event')).toMatchObject([
      { of: of('read')[0].id, outcome: 'passed' },
      { of: of('read')[1].id, outcome: 'nobody_passed' },
    ]);
  });

  test('a vehicle that turns the closing barrier back has passed, and is no break-in', async () => {
    const { gate, command, wait, outcomes, events } = await rig();
    await command('open');
    await wait(21_000);
    expect(gate.position).toBe('closing');
    gate.driveThrough();
    await wait(60_000);
    expect([outcomes(), events()]).toEqual([['passed'], []]);
  });

  test('an exit during an outage gets its outcome after its movement, across a restart', async () => {
    const { hub, gate, backend, cutLink, wait, of } = await rig();
    await cutLink();
    gate.setExit(true);
    await wait(3000);
    gate.driveThrough();
    await wait(10_000);
    await hub.restart();
    backend.stores = false;
    backend.reachable = true;
    await wait(6000);
    expect(of('event')).toMatchObject([{ reasonCode: 'free_exit' }]);
    backend.stores = true;
    await wait(20_000);
    expect(of('event').at(-1)).toMatchObject({
      of: of('event')[0].id,
      outcome: 'passed',
    });
    expect(hub.unreported).toBe(0);
  });

  test('a refused Open has none', async () => {
    const { gate, command, wait, outcomes } = await rig();
    gate.setReachable(false);
    expect(await command('open')).toBe('device_fault');
    await wait(60_000);
    expect(outcomes()).toEqual([]);
  });
});

describe('a break-in', () => {
  test('is reported with the lock that was in force', async () => {
    const { gate, policy, wait, of } = await rig({ type: 'door' });
    for (const lock of ['none', 'locked'] as const) {
      await policy({ lock });
      gate.forceOpen();
      await wait(5000);
      gate.forceOpen(false);
      await wait(5000);
    }
    expect(of('event').map(({ lock }) => lock)).toEqual(['none', 'locked']);
  });

  test('is seen after an Open that did not open', async () => {
    const { gate, command, wait, events } = await rig();
    gate.jam('open');
    await command('open');
    await wait(21_000);
    gate.forceOpen();
    await wait(100);
    expect(events()).toEqual(['forced_open']);
  });

  test('is not a key switch that is also wired to a gate whose relays are away', async () => {
    const { gate, wait, events } = await rig();
    gate.setReachable(false);
    gate.setKeySwitch(true);
    await wait(6000);
    gate.forceOpen();
    await wait(1000);
    expect(events()).toEqual(['denied device_fault']);
  });

  test('is not a door that rebounds off its frame', async () => {
    const { gate, command, wait, events } = await rig({ type: 'door' });
    await command('open');
    await wait(20_400);
    expect(gate.position).toBe('closed');
    gate.forceOpen();
    await wait(1000);
    expect(events()).toEqual([]);
  });
});

describe('a relay', () => {
  const bell = { outputName: 'bell', pulseMs: 800 };

  test('that is seen to switch verifies its pulse, and a jammed one fails it', async () => {
    const { gate, command, wait, of } = await rig({ outputs: ['bell'] });
    await command('output_on', bell);
    await wait(3000);
    gate.jam('bell');
    await command('output_on', bell);
    await wait(3000);
    expect(of('ack')).toMatchObject([
      { ok: true, verified: true },
      { ok: false, reason: 'relay_did_not_switch' },
    ]);
  });

  test('that its device does not report leaves the pulse unverified', async () => {
    const { command, of } = await rig({
      outputs: ['bell'],
      relaysReport: false,
    });
    expect(await command('output_on', bell)).toBe('done');
    expect(of('ack')[0].verified).toBeUndefined();
  });

  test('that sticks on after opening the gate is a fault', async () => {
    const { gate, command, wait, status } = await rig();
    await command('open');
    gate.jam('open');
    await wait(12_000);
    expect(status().fault).toBe('The open relay is stuck on');
    gate.jam('open', false);
    await wait(3000);
    expect(status().fault).toBeNull();
  });
});

test("what ended during an outage stays ended when the backend's date is set back", async () => {
  const { hub, gate, backend, policy, iso, cutLink, wait, status } = await rig({
    outputs: ['heater'],
  });
  const until = iso(30_000);
  await policy({
    holdOpenUntil: until,
    outputs: { heater: { on: true, until } },
  });
  await cutLink();
  await wait(60_000);
  await hub.restart();
  backend.dateOffMs = -2 * 3_600_000;
  backend.reachable = true;
  await wait(10_000);
  expect([hub.connected, gate.position, status().outputs.heater]).toEqual([
    true,
    'closed',
    false,
  ]);
  await policy({ holdOpenUntil: iso(30_000) });
  await wait(3000);
  expect(gate.position).toBe('open');
});
