import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { scratchFolder } from '../hub/support/folder';
import { backendFor, example, siteFrom, soon } from '../hub/support/site';
import { freePort } from '../support/freePort';
import { program } from './support/program';

/** The gate of the example: closed, with its fault and fire contacts healthy. */
const AT_REST = ['input 1 1', 'input 4 1', 'input 5 1'];

function pymodbus(port: number, values: string[]) {
  const server = program('/usr/bin/python3', [
    join(__dirname, 'support/modbusServer.py'),
    String(port),
  ]);
  const set = (...lines: string[]) =>
    server.child.stdin.write(`${lines.join('\n')}\n`);
  set(...values);
  const writes = () =>
    server
      .lines()
      .flatMap(line => (line.startsWith('write ') ? [line.slice(6)] : []));
  return { ...server, set, writes };
}

async function mainGate(values = AT_REST) {
  const port = await freePort();
  const file = {
    devices: { io: { driver: 'modbus', host: '127.0.0.1', port } },
    channels: { gate: example('modbus-relays.yaml').channels['main-gate'] },
  };
  return { port, file, io: pymodbus(port, values) };
}

function hubCommand(text: string, ...options: string[]) {
  const path = join(scratchFolder(), 'site.yaml');
  writeFileSync(path, text);
  return () =>
    program(process.execPath, [
      '--import',
      'tsx',
      'cli/main.ts',
      'hub',
      path,
      ...options,
    ]);
}

test('app to relay and reader to relay, on coils and inputs', async () => {
  const { file, io } = await mainGate();
  const readers = {
    tags: { source: 'http', path: 'tags', method: 'rfid', channel: 'gate' },
  };
  const site = await siteFrom({ ...file, hook: {}, readers });
  const gate = () => site.barrier('gate');
  await soon(gate).toMatchObject({ state: 'closed' });
  expect(io.writes()).toEqual([]);

  expect(await site.command('gate', 'open')).toBe('done');
  io.set('input 1 0', 'input 0 1', 'input 2 1');
  await soon(gate).toMatchObject({ position: 'open', loopOccupied: true });
  expect(await site.command('gate', 'close')).toBe('loop_occupied');
  io.set('input 2 0');
  await soon(gate).toMatchObject({ loopOccupied: false });
  expect(await site.command('gate', 'close')).toBe('done');
  io.set('input 0 0', 'input 1 1');
  await soon(io.writes).toEqual([
    'coil 0 1',
    'coil 2 1',
    'coil 0 0',
    'coil 2 0',
    'coil 1 1',
    'coil 1 0',
  ]);

  await site.permit({ rfid: '040BA906' });
  await site.post('/tags?value=040ba906');
  await soon(() => io.writes()[6]).toBe('coil 0 1');
  io.set('input 6 1');
  await soon(site.rows).toEqual([
    'cloud opened_by_operator',
    'rfid valid_permission',
    'keyswitch key_switch',
  ]);
});

test('a controller with command and status registers, and a noise meter', async () => {
  const port = await freePort();
  const io = pymodbus(port, ['inputRegister 10 1', 'register 20 634']);
  const device = { driver: 'modbus', host: '127.0.0.1', port };
  const gate = example('modbus-registers.yaml').channels['car-park'];
  gate.sensors.noise_db.register = 20;
  const site = await siteFrom({
    devices: { controller: device, meter: device },
    channels: { gate },
  });
  await soon(() => site.barrier('gate')).toMatchObject({ state: 'closed' });
  await site.command('gate', 'open');
  io.set('inputRegister 10 2');
  await soon(() => site.barrier('gate')).toMatchObject({ position: 'open' });
  await site.command('gate', 'lock');
  await soon(io.writes).toEqual([
    'register 1 0',
    'register 0 1',
    'register 1 1',
    'register 0 2',
  ]);
  const readings = await site.backend.admin.ok.get(
    `/barriers/${site.ids.gate}/readings`,
  );
  expect(readings.items).toContainEqual(
    expect.objectContaining({ kind: 'noise_db', value: 63.4 }),
  );
});

test('a module that stops answering is a fault; the Open that failed is not made up for', async () => {
  const { port, file, io } = await mainGate();
  const site = await siteFrom(file);
  await soon(() => site.barrier('gate')).toMatchObject({ state: 'closed' });
  await io.stop();
  await soon(() => site.barrier('gate')).toMatchObject({
    fault: 'Device io does not answer',
  });
  expect(await site.command('gate', 'open')).toBe('device_fault');
  const back = pymodbus(port, AT_REST);
  await soon(() => site.barrier('gate')).toMatchObject({ state: 'closed' });
  expect([back.writes(), await site.rows()]).toEqual([[], []]);
});

test('an address that the module does not have is named', async () => {
  const { file } = await mainGate();
  file.channels.gate.inputs.fire.input = 900;
  const site = await siteFrom(file);
  await soon(async () => (await site.barrier('gate')).fault).toMatch(
    /^Device io refuses input 900: Modbus exception 2/,
  );
});

test('the command: killed in mid-pulse it frees the contact at start; stopped in mid-pulse it ends the pulse', async () => {
  const { file, io } = await mainGate();
  file.channels.gate.pulseMs = 20_000;
  delete file.channels.gate.relays.hold;
  const site = await backendFor(file);
  const start = hubCommand(site.text);
  const killed = start();
  await soon(() => site.barrier('gate')).toMatchObject({ state: 'closed' });
  await site.command('gate', 'open');
  await killed.stop('SIGKILL');
  const stopped = start();
  await soon(stopped.output).toContain('Connected');
  await soon(io.writes).toEqual(['coil 0 1', 'coil 0 0']);
  await site.command('gate', 'open');
  expect(await stopped.stop('SIGTERM')).toBe(0);
  await soon(io.writes).toEqual([
    'coil 0 1',
    'coil 0 0',
    'coil 0 1',
    'coil 0 0',
  ]);
});

test('--check shows the inputs live and switches nothing, not even for a fire', async () => {
  const { file, io } = await mainGate([...AT_REST, 'coil 0 1']);
  const { text } = await backendFor(file);
  const check = hubCommand(text, '--check')();
  await soon(check.output).toMatch(/gate closed: on[^]*gate relay open: on/);
  io.set('input 5 0', 'input 3 1');
  await soon(check.output).toMatch(/gate fire: on/);
  expect([await check.stop('SIGINT'), io.writes()]).toEqual([0, []]);

  const refused = hubCommand(
    text.replace('coil: 0', 'coil: first'),
    '--check',
  )();
  expect((await refused.ended)[0]).toBe(1);
  expect(refused.output()).toMatch(
    /^\S+site\.yaml:\d+: channels\.gate\.relays\.open\.coil: Use a whole number/,
  );
});
