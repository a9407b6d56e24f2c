import { expect, onTestFinished, test } from 'vitest';
import { SECOND } from '../../domain/time';
import { dialBackend, SimulatedHub } from '../../hub';
import { startTestBackend } from '../support/backend';
import { everyDay } from '../support/policyInputs';
import { FakeClock } from '../support/fakeClock';

/** The real backend and the real hub, down to simulated relays, a minute before 22:00. */
async function evening(setup: object) {
  const clock = new FakeClock('2027-01-06T21:59:00+01:00');
  const backend = await startTestBackend({ clock });
  const { admin, operator } = backend;
  const { id: controllerId, key } = await admin.ok.post('/controllers', {
    name: 'Hub 1',
  });
  const { id: barrierId } = await admin.ok.post('/barriers', {
    controllerId,
    channel: 'gate',
    name: 'North gate',
    type: 'barrier',
    lat: 53.54,
    lng: 9.98,
    outputs: [
      { name: 'flood', kind: 'latch' },
      { name: 'bell', kind: 'pulse' },
    ],
    ...setup,
  });
  const hub = new SimulatedHub({
    clock,
    dial: dialBackend({ url: backend.url, key, ca: backend.ca }),
    channels: { gate: { outputs: ['flood', 'bell'], travelMs: 0 } },
  });
  onTestFinished(async () => {
    await hub.stop();
    await backend.stop();
  });
  const gate = hub.barrier('gate');
  /** Polls while time creeps on, since the hub works on timers. */
  const soon = (read: () => unknown) =>
    expect.poll(
      async () => {
        await clock.advance(50);
        return read();
      },
      { interval: 10, timeout: 10_000 },
    );
  const shown = () => admin.ok.get(`/barriers/${barrierId}`);
  await soon(async () => (await shown()).state).toBe('closed');

  async function switchOn(outputName: string, durationSeconds?: number) {
    const { id } = await operator.ok.post('/commands', {
      action: 'output_on',
      barrierId,
      outputName,
      durationSeconds,
    });
    await soon(
      async () => (await operator.ok.get(`/commands/${id}`)).status,
    ).toBe('done');
  }

  async function openUntil(end: string) {
    const windows = everyDay('08:00', end);
    const { id } = await admin.ok.post('/schedules', {
      name: 'Day',
      timezone: 'Europe/Berlin',
      windows,
      exceptions: [],
    });
    await admin.ok.put(`/barriers/${barrierId}`, { scheduleId: id });
    await soon(() => gate.position).toBe('open');
  }

  const runTo = (time: string) =>
    clock.advance(Date.parse(`2027-01-06T${time}+01:00`) - clock.now());
  return { backend, clock, hub, gate, soon, shown, switchOn, openUntil, runTo };
}

test('after a power cut at the hub the floodlight is on again, and the bell does not ring again', async () => {
  const { clock, hub, gate, soon, switchOn } = await evening({});
  await switchOn('flood');
  await switchOn('bell');
  await clock.advance(2 * SECOND);
  expect(gate.relays()).toMatchObject({
    flood: { on: true },
    bell: { pulses: 1 },
  });

  await hub.powerCut();
  expect(gate.relays().flood?.on).toBe(false);
  hub.start();
  await soon(() => hub.connected && gate.relays().flood?.on).toBe(true);
  await clock.advance(3 * SECOND);
  expect(gate.relays().bell).toMatchObject({ on: false, pulses: 1 });
});

test('with the backend gone, a timed output ends on time', async () => {
  const { backend, clock, gate, soon, shown, switchOn } = await evening({});
  await switchOn('flood', 120);
  await soon(() => gate.relays().flood?.on).toBe(true);
  const end = Date.parse((await shown()).intent.outputs.flood.until);
  await backend.halt();
  await clock.advance(end - 5 * SECOND - clock.now());
  expect(gate.relays().flood?.on).toBe(true);
  await clock.advance(6 * SECOND);
  expect(gate.relays().flood?.on).toBe(false);
});

test.each([
  ['at its own end', '22:00', null],
  ['where night cuts it short', '23:00', { from: '22:00', to: '06:00' }],
])('with the backend gone, an open window ends %s', async (_, end, night) => {
  const { backend, gate, openUntil, runTo } = await evening({ night });
  await openUntil(end);
  await backend.halt();
  await runTo('21:59:55');
  expect(gate.position).toBe('open');
  await runTo('22:00:03');
  expect(gate.position).toBe('closed');
});
