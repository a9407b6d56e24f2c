import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import * as fs from 'node:fs';
import path from 'node:path';
import { promisify } from 'node:util';
import { afterAll, beforeAll, expect, onTestFinished, test, vi } from 'vitest';
import { startTestBackend, type TestBackend } from '../support/backend';
import { freePort } from '../support/freePort';
import { ScriptedHub } from '../support/scriptedHub';

// The examples are taken from the manual as they stand there.

vi.setConfig({ testTimeout: 120_000, hookTimeout: 120_000 });

let backend: TestBackend;
let folder: string;
let hub: ScriptedHub;

const write = (name: string, text: string) =>
  fs.writeFileSync(path.join(folder, name), text);
const bin = (name: string) => path.resolve('node_modules/.bin', name);
const options = (env: object) => ({
  cwd: folder,
  env: {
    PATH: process.env.PATH,
    BARRIER_URL: backend.url,
    NODE_EXTRA_CA_CERTS: backend.caFile,
    ...env,
  },
});
const run = (program: string, args: string[], env = {}) =>
  promisify(execFile)(program, args, options(env));
const keyFor = async (role: string, name: string) =>
  (await backend.admin.ok.post('/api-keys', { name, role })).key;

beforeAll(async () => {
  backend = await startTestBackend();
  const { ok } = backend.admin;
  const controller = await ok.post('/controllers', { name: 'Hub 1' });
  const barrier = await ok.post('/barriers', {
    controllerId: controller.id,
    channel: 'north',
    name: 'North gate',
    type: 'barrier',
    lat: 53.54,
    lng: 9.98,
  });
  await ok.post('/profiles', { name: 'Staff', targets: [barrier.id] });
  hub = await ScriptedHub.connect(backend, controller.key, {
    channels: { north: [] },
  });
  const pings = setInterval(() => hub.send({ type: 'ping' }), 2000);

  // Inside the project, so that the examples find its packages.
  fs.mkdirSync('.cache', { recursive: true });
  folder = path.resolve(fs.mkdtempSync('.cache/examples-'));
  const manual = fs.readFileSync('docs/integrations.md', 'utf8');
  for (const [, name, code] of manual.matchAll(
    /^```\w+\n(?:\/\/|#) (\w+\.\w+)\n(.*?)^```/gms,
  ))
    write(name!, code!);
  write(
    'tsconfig.json',
    JSON.stringify({
      compilerOptions: {
        strict: true,
        noEmit: true,
        module: 'nodenext',
        types: ['node'],
        skipLibCheck: true,
      },
    }),
  );
  return () => clearInterval(pings);
});
afterAll(async () => {
  await backend.stop();
  fs.rmSync(folder, { recursive: true });
});

test('a stock generator makes a client from the OpenAPI document, with which the examples compile', async () => {
  // As a .ts file, because the compiler skips declaration files.
  await run(bin('openapi-typescript'), [
    `${backend.url}/openapi.json`,
    '--default-non-nullable=false',
    '-o',
    'api.ts',
  ]);
  write(
    'wrong.mts',
    `import { api } from './client.mjs';\napi.POST('/api-keys', { body: { name: 'A', role: 'owner' } });`,
  );
  const { stdout } = await run(bin('tsc'), []).catch(failure => failure);
  expect(stdout.trim().split('\n')).toEqual([
    expect.stringMatching(/^wrong\.mts.*"owner"/),
  ]);
});

test('the HR example admits joiners, follows a new name and tag, revokes leavers, and leaves the rest alone', async () => {
  const BARRIER_KEY = await keyFor('permissions', 'HR system');
  async function sync(...staff: string[][]) {
    const list = staff.map(([number, name, tag]) => ({ number, name, tag }));
    write('staff.json', JSON.stringify(list));
    await run(bin('tsx'), ['sync.mts', 'staff.json'], { BARRIER_KEY });
  }
  const admitted = async (...tags: string[]) => {
    const answers = tags.map(value =>
      hub.read('north', { method: 'rfid', value }),
    );
    return (await Promise.all(answers)).map(
      ({ reasonCode }) => reasonCode === 'valid_permission',
    );
  };
  const edits = async () =>
    (await backend.admin.ok.get('/activity?kind=edit')).items.filter(
      ({ userName }: any) => userName === 'HR system',
    );
  await backend.admin.ok.post('/permissions', {
    holderName: 'Contractor',
    holderKind: 'person',
    credentials: [{ method: 'rfid', value: '9009' }],
    targets: [(await backend.admin.ok.get('/barriers')).items[0].id],
    validFrom: '2020-01-01T00:00:00Z',
  });

  await sync(['1', 'Driver 1', '1001'], ['2', 'Driver 2', '1002']);
  expect(await admitted('1001', '1002')).toEqual([true, true]);

  const next = [
    ['1', 'Foreman 1', '2001'],
    ['3', 'Driver 3', '1003'],
  ];
  await sync(...next);
  expect(await admitted('1001', '1002')).toEqual([false, false]);
  expect(await admitted('2001', '1003', '9009')).toEqual([true, true, true]);
  expect((await edits()).map(({ name }: any) => name)).toContain('Foreman 1');

  await sync(...next);
  expect(await edits()).toHaveLength(5);

  // The former tag stays revoked, and the one that was handed back must not go on working.
  await sync(['1', 'Foreman 1', '1001'], next[1]!);
  expect(await admitted('1001', '2001', '1003')).toEqual([false, false, true]);
});

test('the receiver example takes signed events and refuses those of another secret', async () => {
  const PORT = await freePort();
  const { ok } = backend.admin;
  const add = (events: string[]) =>
    ok.post('/webhooks', {
      name: 'Log',
      url: `http://127.0.0.1:${PORT}/`,
      events,
    });
  const [ours, other] = [await add(['movement']), await add(['emergency'])];
  const receiver = spawn(
    process.execPath,
    ['--import', 'tsx', 'receive.mts'],
    options({ PORT: String(PORT), WEBHOOK_SECRET: ours.secret }),
  );
  onTestFinished(async () => {
    receiver.kill();
    await once(receiver, 'exit');
  });
  let printed = '';
  receiver.stdout.on('data', data => (printed += data));

  await expect
    .poll(() => ok.post(`/webhooks/${other.id}/test`), { timeout: 60_000 })
    .toMatchObject({ outcome: 'refused', status: 401 });
  const { id } = await hub.read('north', { method: 'anpr', value: 'XX-1' });
  await expect.poll(() => printed).toContain('\n');
  expect(JSON.parse(printed)).toMatchObject({
    type: 'movement.recorded',
    data: { id, result: 'denied' },
  });
});

test("promtool accepts the scraped metrics and the manual's Prometheus file", async () => {
  const BARRIER_KEY = await keyFor('service', 'Monitoring');
  const { stdout } = await run(bin('tsx'), ['scrape.mts'], { BARRIER_KEY });
  expect(stdout).toContain('barrier_access_hubs_online 1');
  const check = run('promtool', ['check', 'metrics']);
  check.child.stdin!.end(stdout);
  expect((await check).stderr).toBe('');

  write('barrier-key', BARRIER_KEY);
  write('ca.pem', backend.ca);
  const config = await run('promtool', ['check', 'config', 'prometheus.yml']);
  expect(config.stdout).toContain('SUCCESS');
});
