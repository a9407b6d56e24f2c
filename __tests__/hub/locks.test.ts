import { describe, expect, test } from 'vitest';
import { rig } from './support/rig';

describe('a lock', () => {
  test('refuses a grant, an Open and a convoy that were on their way', async () => {
    const { command, policy, read, pulses, events } = await rig();
    const decide = await read();
    await policy({ lock: 'emergency' });
    await decide(true);
    expect([await command('open'), await command('convoy_on')]).toEqual([
      'emergency_lock',
      'emergency_lock',
    ]);
    expect(pulses()).toEqual([]);
    expect(events()).toEqual(['denied emergency_lock']);
  });

  test('overtakes an Open that is still waiting for the close contact to drop', async () => {
    const { command, policy, wait, pulses, of } = await rig();
    await command('open');
    await wait(3000);
    await command('close');
    await command('open');
    await policy({ lock: 'locked' });
    await wait(5000);
    expect(pulses()).toEqual(['open', 'close']);
    expect(of('ack').at(-1).reason).toBe('barrier_locked');
  });

  test('takes hold at once, and closes when the loop has been clear for 2 s', async () => {
    const { gate, command, policy, wait, status, events } = await rig();
    await command('open');
    await wait(2500);
    gate.setLoop(true);
    await policy({ lock: 'emergency' });
    await wait(60_000);
    expect(status()).toMatchObject({
      lock: 'emergency',
      position: 'open',
      loopOccupied: true,
    });
    gate.setLoop(false);
    await wait(1900);
    expect(gate.position).toBe('open');
    await wait(2200);
    expect([gate.position, events()]).toEqual(['closed', []]);
  });

  test('closes again after a vehicle has made the barrier turn back', async () => {
    const { gate, command, policy, wait, status } = await rig();
    await command('open');
    await wait(2500);
    await policy({ lock: 'locked' });
    await wait(1000);
    gate.driveThrough(3000);
    await wait(7100);
    expect(status()).toMatchObject({ position: 'closed', fault: null });
  });

  test.each(['open_close', 'hold'] as const)(
    'drives nothing shut while the loop cannot be read (%s)',
    async drive => {
      const { gate, command, policy, wait, status } = await rig({ drive });
      await command('open');
      await wait(2500);
      gate.setLoop(null);
      await policy({ lock: 'emergency' });
      await wait(60_000);
      expect(status()).toMatchObject({
        position: 'open',
        loopOccupied: true,
        fault: 'The safety loop cannot be read',
      });
    },
  );

  test('survives a power cut, and still refuses with no link', async () => {
    const {
      hub,
      gate,
      backend,
      policy,
      cutLink,
      read,
      wait,
      pulses,
      events,
      of,
    } = await rig();
    await policy({ lock: 'emergency' });
    await cutLink();
    await hub.powerCut();
    hub.start();
    gate.setKeySwitch(true);
    gate.setExit(true);
    await read();
    await wait(30_000);
    expect([pulses(), gate.relays().inhibit!.on]).toEqual([[], true]);
    backend.reachable = true;
    await wait(5000);
    expect(events()).toEqual(Array(3).fill('denied emergency_lock'));
    expect(of('event')[0].at).toBeNull();
  });

  test('a remote wired straight to the gate opens it while locked', async () => {
    const { gate, policy, wait, status, events } = await rig();
    await policy({ lock: 'locked' });
    gate.forceOpen();
    await wait(120_000);
    expect(events()).toEqual(['forced_open']);
    expect(status()).toMatchObject({ position: 'open', fault: null });
  });

  test('the same remote is reported, and is not fought, while unlocked', async () => {
    const { gate, wait, writes, events } = await rig();
    gate.forceOpen();
    await wait(120_000);
    expect([events(), writes]).toEqual([['forced_open'], []]);
  });

  test('a door whose strike is stuck released does not pass for closed', async () => {
    const { gate, command, policy, wait, status } = await rig({ type: 'door' });
    await command('open');
    await wait(1000);
    gate.jam('hold');
    await policy({ lock: 'emergency' });
    gate.forceOpen(false);
    await wait(5000);
    expect([gate.position, status().position]).toEqual(['closed', 'opening']);
  });
});

describe('what outranks a lock', () => {
  test('the exit button of an escape door opens it at once, with the backend hung', async () => {
    const { gate, backend, wait, events } = await rig(
      { type: 'door' },
      { lock: 'emergency', escapeRoute: true, exit: 'manual' },
    );
    backend.stalled = true;
    gate.setExit(true);
    await wait(0);
    expect(gate.position).toBe('opening');
    expect(events()).toEqual(['granted escape_route']);
    await wait(21_000);
    expect(gate.position).toBe('closed');
  });

  test('fire holds the barrier open while it lasts, and is no forced opening', async () => {
    const { gate, command, wait, status, events } = await rig(
      {},
      { lock: 'emergency' },
    );
    gate.setFire(true);
    await wait(120_000);
    expect(status()).toMatchObject({ position: 'open', fire: true });
    expect(await command('close')).toBe('fire_input');
    gate.setFire(false);
    await wait(2100);
    expect([gate.position, events()]).toEqual([
      'closed',
      ['granted fire_input'],
    ]);
  });

  test('a fire that began while the hub or its relays were away opens when they return', async () => {
    const { hub, gate, cutLink, wait } = await rig({}, { lock: 'locked' });
    await cutLink();
    await hub.powerCut();
    gate.setFire(true);
    gate.setReachable(false);
    hub.start();
    await wait(10_000);
    gate.setReachable(true);
    await wait(4100);
    expect(gate.position).toBe('open');
  });

  test('"let one through" admits one vehicle and the lock stands', async () => {
    const { gate, command, wait, status, writes, events } = await rig(
      {},
      { lock: 'emergency' },
    );
    expect(await command('emergency_passage')).toBe('done');
    await wait(3000);
    gate.driveThrough();
    await wait(5100);
    expect(writes).toEqual([
      'inhibit on',
      'inhibit off',
      'open pulse',
      'inhibit on',
      'close pulse',
    ]);
    expect(status()).toMatchObject({ position: 'closed', lock: 'emergency' });
    expect(events()).toEqual([]);
  });
});

test('a panic input is reported once for each press', async () => {
  const { gate, wait, events } = await rig();
  gate.setPanic(true);
  await wait(30_000);
  expect(events()).toEqual(['panic']);
});

test('a hold relay that could not be written is not switched on, nor let go over a vehicle, when its device returns', async () => {
  const { gate, command, policy, iso, wait, writes } = await rig({
    drive: 'hold',
  });
  await command('open');
  await wait(3000);
  gate.setReachable(false);
  await policy({ holdOpenUntil: iso(60_000) });
  await policy({ lock: 'emergency' });
  gate.setLoop(true);
  gate.setReachable(true);
  await wait(30_000);
  expect(writes).toEqual(['hold on']);
  gate.setLoop(false);
  await wait(4100);
  expect(gate.position).toBe('closed');
});
