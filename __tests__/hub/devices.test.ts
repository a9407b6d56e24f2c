import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import { describe, expect, onTestFinished, test } from 'vitest';
import { systemClock } from '../../cli/systemClock';
import { ModbusDevice } from '../../hub/drivers/modbus';
import { modbusDevice } from '../../hub/drivers/modbusSettings';
import { noLog } from '../../hub/log';
import { shellyStandIn } from './support/shellyStandIn';
import { example, siteFrom, soon } from './support/site';

async function yardGate(password?: string) {
  const shelly = await shellyStandIn('the-password-set-on-the-device');
  const { devices, channels } = example('shelly.yaml');
  const device = {
    ...devices['gate-shelly'],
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

  test('a wrong password is a fault, and the log says so', async () => {
    const { site, gate } = await yardGate('not-the-password');
    await soon(gate).toMatchObject({
      fault: 'Device gate-shelly does not answer',
    });
    expect(site.logs.join()).toContain('the password is missing or wrong');
  });
});

test('a Waveshare pulse over RTU framing is the frame in its manual', async () => {
  const frames: string[] = [];
  const server = createServer(socket =>
    socket
      .on('error', () => undefined)
      .on('data', frame => {
        frames.push(frame.toString('hex'));
        socket.write(
          frame[1] === 1 ? Buffer.from('010101005188', 'hex') : frame,
        );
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
  await soon(() => relay.state!.value).toBe(false);
  await relay.pulse!(700);
  expect(frames).toContain('0105020000078db0');
});
