import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { writeFileSync } from 'node:fs';
import { connect, createServer, type AddressInfo } from 'node:net';
import { userInfo } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { expect, onTestFinished, test } from 'vitest';
import { scratchFolder } from '../hub/support/folder';
import { example, siteFrom, soon } from '../hub/support/site';
import { freePort } from '../support/freePort';
import { program } from './support/program';

async function mosquitto(port?: number, moreSettings = '') {
  port ??= await freePort();
  const settings = join(scratchFolder(), 'mosquitto.conf');
  writeFileSync(
    settings,
    `listener ${port} 127.0.0.1\nallow_anonymous true\nlog_type all\n${moreSettings}`,
  );
  const broker = program('/usr/sbin/mosquitto', ['-c', settings]);
  await soon(broker.output).toContain('running');
  const at = ['-h', '127.0.0.1', '-p', String(port)];
  const publish = (
    topic: string,
    payload: string | object,
    ...options: string[]
  ) =>
    promisify(execFile)('mosquitto_pub', [
      ...at,
      '-t',
      topic,
      '-m',
      typeof payload === 'string' ? payload : JSON.stringify(payload),
      ...options,
    ]);
  return {
    ...broker,
    port,
    url: `mqtt://127.0.0.1:${port}`,
    publish,
    retain: (topic: string, payload: string | object) =>
      publish(topic, payload, '-r'),
    /** Each message as "retain-flag qos topic payload". */
    async watch(filter: string) {
      const client = program('mosquitto_sub', [
        ...at,
        '-V',
        '5',
        '-q',
        '2',
        '--retain-as-published',
        '-t',
        filter,
        '-F',
        '%r %q %t %p',
      ]);
      await soon(broker.output).toContain(filter);
      return client.lines;
    },
  };
}

function onBroker(name: string, url: string) {
  const file = example(name);
  for (const device of Object.values<any>(file.devices)) device.url = url;
  return file;
}

async function garageAtRest(port?: number, moreSettings?: string) {
  const broker = await mosquitto(port, moreSettings);
  const commands = await broker.watch('+/command/door');
  await broker.retain('garage/status/door', 'closed');
  await broker.retain('garage/status/obstruction', 'clear');
  await broker.retain('garage/status/availability', 'online');
  return { broker, commands };
}

test('a controller with whole commands: none is retained, and none waits for the broker to return', async () => {
  const { broker, commands } = await garageAtRest();
  const site = await siteFrom(onBroker('mqtt-controller.yaml', broker.url));
  const garage = () => site.barrier('garage');
  await soon(garage).toMatchObject({ state: 'closed' });
  expect(await site.command('garage', 'open')).toBe('done');
  await broker.retain('garage/status/door', 'open');
  await soon(garage).toMatchObject({ position: 'open' });
  expect(await site.command('garage', 'close')).toBe('done');
  await soon(commands).toEqual([
    '0 0 garage/command/door open',
    '0 0 garage/command/door close',
  ]);
  await broker.retain('garage/status/door', 'stopped');
  await soon(garage).toMatchObject({
    position: 'unknown',
    fault: 'Stopped between open and closed',
  });

  await broker.publish('garage/status/availability', 'offline');
  await soon(garage).toMatchObject({ fault: 'Device garage does not answer' });
  expect(await site.command('garage', 'open')).toBe('device_fault');
  await broker.stop();
  expect(await site.command('garage', 'open')).toBe('device_fault');
  const back = await garageAtRest(broker.port);
  await soon(garage).toMatchObject({ state: 'closed' });
  expect(back.commands()).toEqual([]);
});

test('over TLS the certificate is checked, and a command that a stalled network holds up is discarded by a reset', async () => {
  const [cert, key] = ['cert.pem', 'key.pem'].map(name =>
    join(scratchFolder(), name),
  );
  await promisify(execFile)('openssl', [
    ...'req -x509 -nodes -newkey rsa:2048 -subj /CN=broker -addext subjectAltName=IP:127.0.0.1'.split(
      ' ',
    ),
    ...['-out', cert, '-keyout', key],
  ]);
  const tlsPort = await freePort();
  const { commands } = await garageAtRest(
    undefined,
    `user ${userInfo().username}\nlistener ${tlsPort} 127.0.0.1\ncertfile ${cert}\nkeyfile ${key}\n`,
  );
  const network = { stalled: false, errors: [] as unknown[] };
  const relay = createServer(near => {
    const far = connect(tlsPort, '127.0.0.1').on('error', () => {});
    far.pipe(near);
    near
      .on('data', bytes => network.stalled || far.write(bytes))
      .on(
        'error',
        (error: NodeJS.ErrnoException) =>
          network.stalled && network.errors.push(error.code),
      )
      .on('close', () => far.destroy());
  });
  await once(relay.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void relay.close());
  const { port } = relay.address() as AddressInfo;
  const file = onBroker('mqtt-controller.yaml', `mqtts://127.0.0.1:${port}`);
  const trusting = { ...file.devices.garage, caFile: cert };
  file.devices = {
    garage: trusting,
    untrusting: file.devices.garage,
    misnamed: { ...trusting, url: `mqtts://localhost:${port}` },
  };

  const site = await siteFrom(file);
  const garage = () => site.barrier('garage');
  await soon(garage).toMatchObject({ state: 'closed' });
  expect(site.logs.join('\n')).toMatch(
    /untrusting does not answer.*set caFile/,
  );
  expect(site.logs.join('\n')).toMatch(/misnamed does not answer: Hostname/);

  network.stalled = true;
  expect(await site.command('garage', 'open')).toBe('device_fault');
  await soon(() => network.errors).toContain('ECONNRESET');
  network.stalled = false;
  await soon(garage).toMatchObject({ state: 'closed' });
  expect(await site.command('garage', 'open')).toBe('done');
  await soon(commands).toEqual(['0 0 garage/command/door open']);
});

test('a Tasmota board: reader to relay, a pulse that it times, and no read from a retained message', async () => {
  const broker = await mosquitto();
  const commands = await broker.watch('cmnd/#');
  await broker.retain('tele/bollard/LWT', 'Online');
  await broker.retain('tele/bollard/SENSOR', { Switch1: 'ON', Switch2: 'OFF' });
  await broker.retain('stat/bollard/POWER1', 'OFF');
  await broker.retain('stat/bollard/POWER2', 'OFF');
  await broker.retain('gate/keypad', '004821');
  const file = onBroker('mqtt-relays.yaml', broker.url);
  file.readers = {
    keypad: {
      ...example('readers.yaml').readers.keypad,
      device: 'board',
      channel: 'bollard',
    },
  };
  const site = await siteFrom(file, {
    bollard: { outputs: [{ name: 'bell', kind: 'pulse', pulseMs: 700 }] },
  });
  await site.permit({ pin: '004821' });
  await broker.publish('tele/bollard/SENSOR', '{"Switch1":"OF');
  await broker.publish('gate/keypad', '1'.repeat(70_000));
  await site.command('bollard', 'output_on', { outputName: 'bell' });
  expect(await site.barrier('bollard')).toMatchObject({ state: 'closed' });
  expect(site.logs.join()).toMatch(
    /SENSOR: it cannot be read.*keypad: it is too large/,
  );

  await broker.publish('gate/keypad', '004821');
  // Requests for the board's state have no payload.
  await soon(() => commands().filter(line => line.split(' ')[3])).toEqual([
    '0 0 cmnd/bollard/TimedPower2 700',
    '0 0 cmnd/bollard/POWER1 ON',
  ]);
  expect([await site.rows(), site.running.hub.unreported]).toEqual([
    ['pin valid_permission'],
    0,
  ]);
});

test('a Tasmota board that returns is asked for its inputs and relays, and again if it was not yet listening', async () => {
  const broker = await mosquitto();
  const commands = await broker.watch('cmnd/#');
  const site = await siteFrom(onBroker('mqtt-relays.yaml', broker.url));
  const asked = (command: string) => () =>
    commands().filter(line => line.trim() === `0 0 cmnd/bollard/${command}`)
      .length;
  const answer = async () => {
    await broker.retain('tele/bollard/SENSOR', {
      Switch1: 'ON',
      Switch2: 'OFF',
    });
    await broker.publish('stat/bollard/POWER1', 'OFF');
    await broker.publish('stat/bollard/POWER2', 'OFF');
    await broker.publish('site/air', { aqi: 20 });
    await soon(() => site.barrier('bollard')).toMatchObject({
      state: 'closed',
      loopOccupied: false,
    });
  };
  await broker.retain('tele/bollard/LWT', 'Online');
  await answer();
  await broker.retain('tele/bollard/LWT', 'Offline');
  await soon(() => site.barrier('bollard')).toMatchObject({ state: 'fault' });

  const before = asked('TelePeriod')();
  await broker.retain('tele/bollard/LWT', 'Online');
  await soon(asked('TelePeriod')).toBeGreaterThan(before + 1);
  await soon(asked('POWER1')).toBeGreaterThan(before);
  await answer();
});

test('a Tasmota board times the hold of a selfProtecting bollard, until a fire clears its timer', async () => {
  const broker = await mosquitto();
  const commands = await broker.watch('cmnd/#');
  await broker.retain('tele/bollard/LWT', 'Online');
  await broker.retain('tele/bollard/SENSOR', { Switch1: 'ON', Switch2: 'OFF' });
  await broker.retain('stat/bollard/POWER1', 'OFF');
  await broker.retain('site/fire', 'OFF');
  const file = onBroker('mqtt-relays.yaml', broker.url);
  file.devices.board.refresh = [];
  file.channels.bollard.selfProtecting = true;
  file.channels.bollard.outputs = {};
  file.channels.bollard.inputs.fire = { device: 'board', topic: 'site/fire' };
  const site = await siteFrom(file);
  const last = (count: number) => () =>
    commands()
      .slice(-count)
      .map(line => line.replace('0 0 cmnd/bollard/', '').trim());

  const opened = site.command('bollard', 'open');
  await soon(last(1)).toEqual(['TimedPower1 30000']);
  await broker.retain('stat/bollard/POWER1', 'ON');
  expect(await opened).toBe('done');
  await broker.retain('site/fire', 'ON');
  await soon(last(2)).toEqual(['TimedPower1', 'POWER1 ON']);
});

test('a Zigbee2MQTT relay says in JSON that it is there, and is asked as the file says', async () => {
  const broker = await mosquitto();
  const requests = await broker.watch('zigbee2mqtt/door/get');
  const topic = 'zigbee2mqtt/door/availability';
  await broker.retain(topic, { state: 'online' });
  const hold = { topic: 'zigbee2mqtt/door/set/state', on: 'ON', off: 'OFF' };
  const site = await siteFrom({
    devices: {
      strike: {
        driver: 'mqtt',
        url: broker.url,
        presence: { topic, path: 'state' },
        refresh: [{ topic: 'zigbee2mqtt/door/get', payload: '{"state":""}' }],
      },
    },
    channels: {
      door: { type: 'door', relays: { hold: { device: 'strike', ...hold } } },
    },
  });
  await soon(requests).toEqual(['0 0 zigbee2mqtt/door/get {"state":""}']);
  expect(await site.command('door', 'open')).toBe('done');
  await broker.retain(topic, { state: 'offline' });
  await soon(() => site.barrier('door')).toMatchObject({
    fault: 'Device strike does not answer',
  });
});

test('Frigate: one movement for each vehicle, by its plate and never its fuzzy name, or by its class in the lane', async () => {
  const broker = await mosquitto();
  await broker.retain('frigate/available', 'online');
  const site = await siteFrom(onBroker('frigate.yaml', broker.url));
  await site.permit({ plate: 'B-XY-123' });
  await site.permit({}, { anyOfClass: true, vehicleClass: 'bus' });
  const plate = (id: string, text: string, more = {}) =>
    broker.publish('frigate/tracked_object_update', {
      type: 'lpr',
      id,
      plate: text,
      name: 'BXY123',
      score: 0.95,
      camera: 'entry',
      timestamp: Date.now() / 1000,
      ...more,
    });
  const seen = (id: string, zones: string[], label = 'bus') =>
    broker.publish('frigate/events', {
      type: 'update',
      after: {
        id,
        camera: 'entry',
        label,
        top_score: 0.93,
        frame_time: Date.now() / 1000,
        current_zones: zones,
      },
    });

  await broker.publish('frigate/tracked_object_update', {
    type: 'description',
    id: 'a',
    description: 'A van',
  });
  await plate('a', 'BXY123', { camera: 'street' });
  for (const id of ['b', 'c', 'f']) await seen(id, ['lane'], 'car');
  await seen('g', ['street'], 'car');
  await plate('g', 'BXY123');
  await plate('b', 'BXY128');
  for (let again = 0; again < 8; again++)
    await plate('c', again % 2 ? 'B XY 123' : 'BXY123');
  await seen('d', []);
  await seen('e', ['lane']);
  await seen('e', ['lane']);
  await plate('e', 'HHBUS7');
  await plate('f', 'KX9');
  await soon(site.rows).toEqual([
    'anpr unknown_credential',
    'anpr valid_permission',
    'vehicle_ai valid_permission',
    'anpr unknown_credential',
  ]);
});
