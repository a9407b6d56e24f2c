import { describe, expect, test } from 'vitest';
import { rig } from './support/rig';

describe('convoy', () => {
  test('stays open while vehicles keep coming, records each, and closes 5 s after the last', async () => {
    const { gate, command, policy, wait, events } = await rig();
    await command('convoy_on');
    await policy({ convoy: true });
    for (let vehicle = 0; vehicle < 8; vehicle++) {
      await wait(5500);
      gate.driveThrough(1000);
    }
    await wait(5900);
    expect(gate.position).toBe('open');
    await wait(200);
    expect(gate.position).toBe('closing');
    expect(events()).toEqual(Array(8).fill('granted convoy'));
  });

  test('switched on over a vehicle on the loop, it closes 5 s after that one has gone', async () => {
    const { gate, command, policy, wait } = await rig();
    gate.setLoop(true);
    await command('convoy_on');
    await policy({ convoy: true });
    await wait(4000);
    gate.setLoop(false);
    await wait(4900);
    expect(gate.position).toBe('open');
    await wait(200);
    expect(gate.position).toBe('closing');
  });

  test('the mode itself opens nothing, and needs a loop', async () => {
    const { gate, wait, pulses } = await rig({}, { convoy: true });
    gate.driveThrough();
    await wait(10_000);
    expect(pulses()).toEqual([]);
    expect(await (await rig({ loop: false })).command('convoy_on')).toBe(
      'no_loop',
    );
  });
});

describe('the exit loop', () => {
  test('under manual exit it opens nothing and is no denial; Open ends the wait', async () => {
    const { gate, command, wait, status, pulses, events } = await rig(
      {},
      { exit: 'manual' },
    );
    gate.setExit(true);
    await wait(60_000);
    expect([status().exitWaiting, pulses()]).toEqual([true, []]);
    await command('open');
    expect([status().exitWaiting, events()]).toEqual([false, []]);
  });

  test('the next driver in the queue, who pulls up while the barrier is still open, calls the desk too', async () => {
    const { gate, command, policy, wait, status } = await rig(
      {},
      { exit: 'manual' },
    );
    gate.setExit(true);
    await command('open');
    await wait(3000);
    gate.driveThrough();
    await wait(1500);
    gate.setExit(true);
    await wait(10_000);
    expect(status()).toMatchObject({ position: 'closed', exitWaiting: true });
    await policy({ exit: 'free' });
    expect(gate.position).toBe('opening');
  });

  test('a driver who stays put while another vehicle comes in is waiting again afterwards', async () => {
    const { gate, read, wait, status } = await rig({}, { exit: 'manual' });
    gate.setExit(true);
    await (
      await read()
    )(true);
    await wait(30_000);
    expect(status()).toMatchObject({ position: 'closed', exitWaiting: true });
  });

  test('a driver who is still waiting when manual exit ends is let out', async () => {
    const { gate, policy, events } = await rig({}, { exit: 'manual' });
    gate.setExit(true);
    await policy({ exit: 'free' });
    expect([gate.position, events()]).toEqual([
      'opening',
      ['granted free_exit'],
    ]);
  });

  test('where a credential is needed it is a denial', async () => {
    const { gate, wait, pulses, events } = await rig(
      {},
      { exit: 'credential' },
    );
    gate.setExit(true);
    await wait(10_000);
    expect([pulses(), events()]).toEqual([
      [],
      ['denied exit_needs_credential'],
    ]);
  });

  test('a vehicle found on it at start-up opens nothing', async () => {
    const { hub, gate, wait, pulses } = await rig();
    await hub.stop();
    gate.setExit(true);
    hub.start();
    await wait(30_000);
    expect(pulses()).toEqual([]);
  });
});

describe('holds and outputs', () => {
  test('the link drops during an open window and a timed output: both end on time', async () => {
    const { gate, policy, iso, cutLink, wait } = await rig({
      outputs: ['heater'],
    });
    await policy({
      holdOpenUntil: iso(600_000),
      outputs: { heater: { on: true, until: iso(300_000) } },
    });
    await cutLink();
    await wait(299_900);
    expect(gate.relays().heater!.on).toBe(true);
    await wait(200);
    expect([gate.relays().heater!.on, gate.position]).toEqual([false, 'open']);
    await wait(300_000);
    expect(gate.position).toBe('closing');
  });

  test('a vehicle passing a held barrier is recorded, once', async () => {
    const { gate, policy, iso, read, wait, events } = await rig();
    await policy({ holdOpenUntil: iso(600_000) });
    await wait(3000);
    gate.driveThrough();
    await wait(3000);
    await (
      await read()
    )(true);
    gate.driveThrough();
    await wait(3000);
    expect(events()).toEqual(['granted held_open']);
  });

  test('the hub restarts with a latched floodlight on, a timed output and a pulse output', async () => {
    const { hub, gate, backend, command, policy, iso, cutLink, wait, pulses } =
      await rig({ outputs: ['floodlight', 'heater', 'bell'] });
    await policy({
      outputs: {
        floodlight: { on: true, until: null },
        heater: { on: true, until: iso(600_000) },
      },
    });
    await command('output_on', { outputName: 'bell', pulseMs: 800 });
    await cutLink();
    await hub.powerCut();
    hub.start();
    await wait(10_000);
    expect(gate.relays()).toMatchObject({
      floodlight: { on: true },
      heater: { on: false },
    });
    backend.reachable = true;
    await wait(5000);
    expect([gate.relays().heater!.on, pulses()]).toEqual([true, ['bell']]);
  });

  test('a restart at night does not blink the floodlight or the night relay', async () => {
    const { hub, policy, iso, wait, writes } = await rig({
      outputs: ['floodlight'],
    });
    const untilSunrise = { on: true, until: iso(3_600_000) };
    await policy({
      outputs: { night: untilSunrise, floodlight: untilSunrise },
    });
    await hub.restart();
    await wait(60_000);
    expect(writes.sort()).toEqual(['floodlight on', 'night on']);
  });

  test('a lock cuts short a pulse that it forces off, and no other', async () => {
    const { gate, command, policy, wait } = await rig({
      outputs: ['wicket', 'bell'],
    });
    for (const outputName of ['wicket', 'bell'])
      await command('output_on', { outputName, pulseMs: 30_000 });
    await policy({
      lock: 'emergency',
      outputs: { wicket: { on: false, until: null } },
    });
    await wait(100);
    expect(gate.relays()).toMatchObject({
      wicket: { on: false },
      bell: { on: true },
    });
  });

  test('a restart during a window does not drop the hold relay', async () => {
    const { hub, policy, iso, wait, writes } = await rig({ drive: 'hold' });
    await policy({ holdOpenUntil: iso(600_000) });
    await wait(3000);
    await hub.restart();
    await wait(60_000);
    expect(writes).toEqual(['hold on']);
  });

  test('a hold on disk opens nothing until a fresh policy confirms it', async () => {
    const { hub, gate, policy, iso, cutLink, wait } = await rig({
      drive: 'hold',
    });
    await policy({ holdOpenUntil: iso(600_000) });
    await cutLink();
    await hub.powerCut();
    hub.start();
    await wait(60_000);
    expect(gate.position).toBe('closed');
  });

  test('a jammed relay is reported as it is, and follows once it is freed', async () => {
    const { gate, policy, wait, status } = await rig({ outputs: ['siren'] });
    gate.jam('siren');
    await policy({ outputs: { siren: { on: true, until: null } } });
    await wait(20_000);
    expect(status().outputs.siren).toBe(false);
    gate.jam('siren', false);
    await wait(2000);
    expect(status().outputs.siren).toBe(true);
  });

  test('an output that is not wired is refused', async () => {
    const { command } = await rig();
    expect(await command('output_on', { outputName: 'siren' })).toBe(
      'unknown_output',
    );
    expect(await command('output_on', { outputName: 'manual_exit' })).toBe(
      'done',
    );
  });
});

test('a sensor that changes all the time is reported at intervals, with its latest value', async () => {
  const { gate, wait, of } = await rig();
  for (const decibels of [50, 51, 52, 53]) {
    gate.setSensor('noise_db', decibels);
    await wait(100);
  }
  await wait(5000);
  expect(
    of('reading')
      .filter(({ kind }) => kind === 'noise_db')
      .map(({ value }) => value),
  ).toEqual([50, 53]);
});
