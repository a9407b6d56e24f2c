import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import { describe, expect, onTestFinished, test } from 'vitest';
import { systemClock } from '../../cli/systemClock';
import { ANSWER_MS } from '../../hub/drivers/device';
import { ModbusDevice } from '../../hub/drivers/modbus';
import { modbusDevice } from '../../hub/drivers/modbusSettings';
import { ShellyDevice } from '../../hub/drivers/shelly';
import { shellyDevice } from '../../hub/drivers/shellySettings';
import { noLog } from '../../hub/log';
import { FakeClock } from '../support/fakeClock';
import { shellyStandIn } from './support/shellyStandIn';
import { example, siteFrom, soon } from './support/site';

async function yardGate(password?: string) {
  const shelly = await shellyStandIn('the-password-set-on-the-device');
  const { devices, channels } = example('shelly.yaml');
  const device = {
    ...devices['gate-shelly'],
    driver: 'Shelly',
    host: '127.0.0.1',
    port: shelly.port,
    ...(password && { password }),
  };
  const site = await siteFrom({
    devices: { 'gate-shelly': device },
    channels: { gate: channels['yard-gate'] },
  });
  return { shelly, site, gate: () => site.barrier('gate') };
}

describe('Shelly', () => {
  test('it times the pulse itself, across a new nonce, and its inputs move the pin', async () => {
    const { shelly, site, gate } = await yardGate();
    expect(await site.command('gate', 'close')).toBe('done');
    shelly.nonce += 1;
    expect(await site.command('gate', 'open')).toBe('done');
    expect(shelly.sets).toEqual([{ id: 0, on: true, toggle_after: 0.5 }]);
    shelly.broadcast('{"method":"NotifySta');
    shelly.change('input:0', { state: false });
    await soon(gate).toMatchObject({ position: 'opening' });
    shelly.change('input:1', { state: true });
    await soon(gate).toMatchObject({ position: 'open', fault: null });
    shelly.change('input:1', { state: null });
    await soon(gate).toMatchObject({ position: 'unknown', state: 'fault' });
  });

  test('a step pulse whose answer is lost fails, and is not given again', async () => {
    const { shelly, site } = await yardGate();
    shelly.mute = true;
    expect(await site.command('gate', 'open')).toBe('device_fault');
    shelly.mute = false;
    await soon(() => site.command('gate', 'open')).toBe('done');
    expect(shelly.sets.filter(({ on }: any) => on)).toHaveLength(1);
  });

  test('a pulse refused with 429 is given after a new sign-in, and tried only once more', async () => {
    const { shelly, site } = await yardGate();
    shelly.rotations = 1;
    expect(await site.command('gate', 'open')).toBe('done');
    expect(shelly.sets).toEqual([{ id: 0, on: true, toggle_after: 0.5 }]);

    const other = await yardGate();
    other.shelly.rotations = 3;
    expect(await other.site.command('gate', 'open')).toBe('device_fault');
    expect([other.shelly.sets, other.shelly.rotations]).toEqual([[], 1]);
  });

  test('a wrong password is tried too seldom to trip the lockout of ten in ten minutes', async () => {
    const shelly = await shellyStandIn('right');
    const clock = new FakeClock();
    const pauses: number[] = [];
    // Each pause between attempts is noted and skipped; an answer's time limit never runs out.
    const after = (ms: number, run: () => void) => {
      if (ms === ANSWER_MS) return () => {};
      if (pauses.push(ms) < 12) setImmediate(run);
      return () => {};
    };
    const settings = shellyDevice.parse({
      driver: 'shelly',
      host: '127.0.0.1',
      port: String(shelly.port),
      password: 'wrong',
    });
    const device = new ShellyDevice(settings, {
      name: 'gate',
      clock: Object.assign(clock, { after }),
      log: noLog,
    });
    onTestFinished(() => device.stop());
    device.start();
    await soon(() => pauses).toHaveLength(12);
    expect(shelly.failedSignIns).toBe(12);
    const untilTenth = pauses.slice(0, 9).reduce((sum, ms) => sum + ms);
    expect(untilTenth).toBeGreaterThan(600_000);
  });

  test('on a selfProtecting gate it times the hold, until a fire latches it', async () => {
    const shelly = await shellyStandIn();
    const point = (address: object) => ({ device: 'shelly', ...address });
    const site = await siteFrom({
      devices: {
        shelly: { driver: 'shelly', host: '127.0.0.1', port: shelly.port },
      },
      channels: {
        gate: {
          selfProtecting: true,
          relays: { hold: point({ switch: 0 }) },
          inputs: { fire: point({ input: 1 }) },
        },
      },
    });
    expect(await site.command('gate', 'open')).toBe('done');
    expect(shelly.sets.at(-1)).toEqual({ id: 0, on: true, toggle_after: 30 });
    shelly.change('input:1', { state: true });
    await soon(() => shelly.sets.at(-1)).toEqual({ id: 0, on: true });
  });

  test('a wrong password is a fault, and the log says so', async () => {
    const { site, gate } = await yardGate('not-the-password');
    await soon(gate).toMatchObject({
      fault: 'Device gate-shelly refuses the hub',
    });
    expect(site.logs.join()).toContain('the password is missing or wrong');
  });
});

/** A module over RTU framing whose one coil stays as given. */
async function waveshare(on: boolean) {
  const coil = Buffer.from(on ? '010101019048' : '010101005188', 'hex');
  const frames: string[] = [];
  const server = createServer(socket =>
    socket
      .on('error', () => undefined)
      .on('data', frame => {
        frames.push(frame.toString('hex'));
        socket.write(frame[1] === 1 ? coil : frame);
      }),
  );
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const port = String((server.address() as AddressInfo).port);
  const settings = modbusDevice.parse({
    driver: 'modbus',
    host: '127.0.0.1',
    port,
    framing: 'rtu',
    pulse: 'waveshare',
  });
  const device = new ModbusDevice(settings, {
    name: 'io',
    clock: systemClock,
    log: noLog,
  });
  onTestFinished(() => {
    device.stop();
    server.close();
  });
  const relay = device.relay({ coil: '0' });
  device.start();
  await soon(() => relay.state!.value).toBe(on);
  return {
    relay,
    writes: () => frames.filter(each => each.startsWith('0105')),
  };
}

test('a Waveshare pulse over RTU framing is the frame in its manual', async () => {
  const { relay, writes } = await waveshare(false);
  await relay.pulse!(700);
  expect(writes()).toEqual(['0105020000078db0']);
});

test.each([
  ['cuts a running flash short', true, ['02000001', '00000000']],
  ['does not flash a relay that is off', false, ['00000000']],
])('ending a timed hold on a Waveshare %s', async (_, on, expected) => {
  const { relay, writes } = await waveshare(on);
  await relay.endTimer!(false);
  expect(writes().map(frame => frame.slice(4, 12))).toEqual(expected);
});
