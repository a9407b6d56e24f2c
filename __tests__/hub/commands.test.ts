import { describe, expect, test } from 'vitest';
import { rig } from './support/rig';

describe('Open', () => {
  test('is one passage: it closes 2 s after the vehicle has cleared the loop', async () => {
    const { gate, command, wait, status, pulses, events } = await rig();
    expect(await command('open')).toBe('done');
    expect(status().position).toBe('opening');
    await wait(3000);
    gate.driveThrough(1000);
    await wait(2900);
    expect(status().position).toBe('open');
    await wait(2200);
    expect(status().position).toBe('closed');
    expect(pulses()).toEqual(['open', 'close']);
    expect(events()).toEqual([]);
  });

  test('with no vehicle it closes after holdSeconds', async () => {
    const { gate, command, wait } = await rig({}, { holdSeconds: 7 });
    await command('open');
    await wait(6900);
    expect(gate.position).toBe('open');
    await wait(200);
    expect(gate.position).toBe('closing');
  });

  test('a second vehicle admitted behind the first is not shut out', async () => {
    const { gate, command, read, wait } = await rig();
    await command('open');
    await wait(2500);
    gate.driveThrough(1000);
    await (
      await read()
    )(true);
    await wait(6000);
    expect(gate.position).toBe('open');
    gate.driveThrough(1000);
    await wait(5100);
    expect(gate.position).toBe('closed');
  });

  test('a short timed hold ends at its own time, not after holdSeconds', async () => {
    const { gate, command, policy, iso, wait } = await rig();
    await command('open');
    await policy({ holdOpenUntil: iso(5000) });
    await wait(5100);
    expect(gate.position).toBe('closing');
  });

  test('a turnstile gets one pulse for each passage', async () => {
    const { command, wait, writes } = await rig({ type: 'turnstile' });
    await command('open');
    await command('open');
    await wait(30_000);
    expect(writes).toEqual(['open pulse', 'open pulse']);
  });

  test('open and close are never made together', async () => {
    const { gate, command, wait, pulses } = await rig({ travelMs: 100 });
    const made: boolean[] = [];
    gate.wiring.relays.close!.state!.watch(
      on => on && made.push(gate.relays().open!.on),
    );
    await command('open');
    await wait(150);
    await command('close');
    await wait(1000);
    expect(pulses()).toEqual(['open', 'close']);
    expect(made).toEqual([false]);
  });

  test('a device that does not answer is a fault, and the command fails with that reason', async () => {
    const { gate, command, wait, status, pulses } = await rig();
    gate.setReachable(false);
    expect(await command('open')).toBe('device_fault');
    expect(status().fault).toMatch(/does not answer/);
    gate.setReachable(true);
    await wait(30_000);
    expect(status().fault).toBeNull();
    expect(pulses()).toEqual([]);
  });

  test('a barrier that does not follow its relay is a fault', async () => {
    const { gate, command, wait, status } = await rig();
    gate.jam('open');
    await command('open');
    await wait(61_000);
    expect(status()).toMatchObject({
      position: 'closed',
      fault: 'Did not open when told to',
    });
  });

  test('with no limit switch the position is reported as assumed', async () => {
    const { command, wait, status } = await rig({ sensed: false });
    await command('open');
    await wait(2000);
    expect(status()).toMatchObject({ position: 'open', sensed: false });
    await wait(21_000);
    expect(status().position).toBe('closed');
  });
});

describe('Close', () => {
  test.each([true, null])('fails while the loop reads %s', async reading => {
    const { gate, command, wait, pulses } = await rig();
    await command('open');
    await wait(2500);
    gate.setLoop(reading);
    expect(await command('close')).toBe('loop_occupied');
    await wait(60_000);
    expect(pulses()).toEqual(['open']);
  });

  test('with no safety input nothing is driven shut', async () => {
    const { command, wait, pulses } = await rig({
      loop: false,
      selfProtecting: false,
    });
    await command('open');
    await wait(30_000);
    expect(await command('close')).toBe('not_supported');
    expect(pulses()).toEqual(['open']);
  });

  test('a lost acknowledgement cannot reopen the barrier, even after a restart', async () => {
    const { hub, gate, backend, command, policy, iso, wait, pulses } =
      await rig();
    await policy({ holdOpenUntil: iso(3_600_000) });
    await wait(3000);
    backend.stores = false;
    expect(await command('close')).toBe('done');
    await wait(3000);
    await hub.restart();
    await wait(30_000);
    expect(pulses()).toEqual(['open', 'close']);

    backend.stores = true;
    await policy({ holdOpenUntil: null });
    await wait(15_000);
    await policy({ holdOpenUntil: iso(60_000) });
    expect(gate.position).toBe('opening');
  });

  test('the old hold is not taken up between "stored" and the policy that follows it', async () => {
    const { command, policy, iso, wait, pulses } = await rig();
    await policy({ holdOpenUntil: iso(3_600_000) });
    await wait(2500);
    await command('close');
    await wait(1000);
    await policy({ holdOpenUntil: null });
    await wait(10_000);
    expect(pulses()).toEqual(['open', 'close']);
  });
});

describe('a single step contact', () => {
  test('Close on a closed gate gives no pulse', async () => {
    const { command, wait, pulses } = await rig({ drive: 'step' });
    expect(await command('close')).toBe('done');
    await wait(30_000);
    expect(pulses()).toEqual([]);
  });

  test('with an unknown position a command fails and says so', async () => {
    const { gate, command, wait, pulses } = await rig({ drive: 'step' });
    gate.stopHalfWay();
    await wait(61_000);
    expect([await command('close'), await command('open')]).toEqual([
      'position_unknown',
      'position_unknown',
    ]);
    expect(pulses()).toEqual([]);
  });

  test('a moving gate is never pulsed: Open waits until it has closed', async () => {
    const { gate, command, wait, pulses } = await rig({
      drive: 'step',
      travelMs: 5000,
    });
    await command('open');
    await wait(1000);
    await command('open');
    await wait(5000);
    await command('close');
    await wait(1000);
    expect(await command('open')).toBe('done');
    expect(pulses()).toHaveLength(2);
    await wait(11_000);
    expect([gate.position, pulses().length]).toEqual(['open', 3]);
  });

  test('a pulse that had no effect is not repeated', async () => {
    const { gate, command, wait, pulses, status } = await rig({
      drive: 'step',
    });
    await command('open');
    await wait(1000);
    gate.jam('step');
    await wait(300_000);
    expect(pulses()).toHaveLength(2);
    expect(status().fault).toBe('Did not close when told to');
  });
});

describe('late and repeated commands', () => {
  test('the link stalls and an Open reaches the hub 20 s late', async () => {
    const { order, send, wait, pulses, of } = await rig();
    const open = order('open');
    await wait(20_000);
    await send(open);
    expect([pulses(), of('ack')]).toEqual([[], []]);
  });

  test.each([9000, 20_000])(
    'a pong and an Open are held up together for %i ms',
    async delay => {
      const { backend, order, send, wait, unstall, pulses } = await rig();
      backend.stalled = true;
      await wait(2000);
      await send(order('open'));
      await wait(delay);
      await unstall();
      await wait(5000);
      expect(pulses()).toEqual([]);
    },
  );

  test('a command that arrives twice runs once', async () => {
    const { order, send, wait, pulses } = await rig({ type: 'turnstile' });
    const open = order('open');
    await send(open, open);
    await wait(2000);
    expect(pulses()).toEqual(['open']);
  });

  test('the hub restarts with commands in its past', async () => {
    const { hub, command, wait, writes } = await rig({ outputs: ['bell'] });
    await command('open');
    await command('output_on', { outputName: 'bell', pulseMs: 500 });
    await wait(25_000);
    writes.length = 0;
    await hub.restart();
    await wait(120_000);
    expect(writes).toEqual([]);
  });

  test('a restart in mid-passage moves nothing, and the barrier is not left open for good', async () => {
    const { hub, gate, command, wait, pulses } = await rig();
    await command('open');
    await wait(5000);
    await hub.restart();
    await wait(19_000);
    expect(pulses()).toEqual(['open']);
    await wait(4000);
    expect(gate.position).toBe('closed');
  });
});

describe('the link', () => {
  test('a malformed message is skipped without its body in the log, and the next is handled', async () => {
    const { order, send, pulses, logs } = await rig();
    await send({ type: 'command', id: 'private-text' }, null, order('open'));
    expect(pulses()).toEqual(['open']);
    expect(logs.filter(line => line.startsWith('Skipped'))).toHaveLength(2);
    expect(logs.join()).not.toContain('private-text');
  });

  test('the hub redials after 15 s without an answer', async () => {
    const { backend, wait } = await rig();
    backend.stalled = true;
    await wait(11_900);
    expect(backend.dials).toBe(1);
    await wait(500);
    expect(backend.dials).toBe(2);
  });

  test('on a channel that is no barrier only exit and fire are obeyed', async () => {
    const { gate, command, policy, wait, pulses } = await rig();
    await policy(null);
    gate.setKeySwitch(true);
    expect(await command('open')).toBe('unknown_channel');
    expect(pulses()).toEqual([]);
    gate.setExit(true);
    await wait(0);
    expect(pulses()).toEqual(['open']);
  });
});
