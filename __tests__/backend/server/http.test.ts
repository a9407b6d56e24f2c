import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { brotliCompressSync, brotliDecompressSync } from 'node:zlib';
import { afterAll, expect, onTestFinished, test } from 'vitest';
import { BODY_BYTES, RATES } from '../../../backend/http/limits';
import { scriptedSite } from '../../support/scriptedSite';
import { backendForTest } from './support';

const folder = mkdtempSync(path.join(tmpdir(), 'barrier-console-'));
const consoleDir = path.join(folder, 'console');
mkdirSync(path.join(consoleDir, 'assets'), { recursive: true });
writeFileSync(path.join(folder, 'beside.txt'), 'not part of the console');
writeFileSync(path.join(consoleDir, 'index.html'), '<title>Console</title>');
writeFileSync(path.join(consoleDir, 'assets/app-1a2b.js'), 'start()');
writeFileSync(
  path.join(consoleDir, 'assets/app-1a2b.js.br'),
  brotliCompressSync('start()'),
);
afterAll(() => rmSync(folder, { recursive: true }));

test('the console opens from the root and from a deep link, and its assets are cached', async () => {
  const { anonymous } = await backendForTest({ consoleDir });
  expect((await anonymous.get('/')).headers.location).toBe('/app/');
  for (const page of ['/app/', '/app/groups/7?tab=members']) {
    expect(await anonymous.get(page)).toMatchObject({
      status: 200,
      body: '<title>Console</title>',
      headers: { 'cache-control': 'no-cache' },
    });
  }
  const asset = await anonymous.send(
    'GET',
    '/app/assets/app-1a2b.js',
    undefined,
    { 'accept-encoding': 'br' },
  );
  expect(brotliDecompressSync(asset.bytes).toString()).toBe('start()');
  expect(asset.headers['cache-control']).toContain('immutable');
  expect((await anonymous.get('/app/assets/old-9z.js')).status).toBe(404);
  expect((await anonymous.get('/app/..%2Fbeside.txt')).status).toBe(404);
});

test('the console may run only its own scripts, and Google only with a key', async () => {
  const policyWith = async (env = {}) => {
    const { anonymous } = await backendForTest({ consoleDir, env });
    return String(
      (await anonymous.get('/app/')).headers['content-security-policy'],
    );
  };
  const strict = await policyWith();
  expect(strict.split(';')).toEqual(
    expect.arrayContaining([
      "default-src 'none'",
      "script-src 'self'",
      "frame-ancestors 'none'",
      "connect-src 'self' https: wss:",
    ]),
  );
  expect(strict).not.toMatch(/google|gstatic|eval/);
  expect(await policyWith({ GOOGLE_MAPS_API_KEY: 'key' })).toContain(
    "script-src 'self' https://maps.googleapis.com",
  );
});

test("another instance's console may call the API and read its refusals, and nothing is cached", async () => {
  const { anonymous } = await backendForTest();
  const origin = 'https://other.example.org';
  const preflight = await anonymous.send('OPTIONS', '/settings', undefined, {
    origin,
    'access-control-request-method': 'PUT',
    'access-control-request-headers': 'authorization',
  });
  expect(preflight).toMatchObject({
    status: 204,
    headers: {
      'access-control-allow-methods': expect.stringContaining('PUT'),
      'access-control-allow-headers': 'authorization',
    },
  });
  expect(
    await anonymous.send('GET', '/settings', undefined, { origin }),
  ).toMatchObject({
    status: 401,
    headers: {
      'access-control-allow-origin': '*',
      'cache-control': 'no-store',
    },
  });
});

test.each([
  [
    'JSON that is cut short',
    '/settings',
    '{"siteName":',
    {},
    400,
    'invalid_input',
  ],
  ['a list in place of an object', '/settings', '[]', {}, 400, 'invalid_input'],
  [
    'a form post',
    '/settings',
    'siteName=Depot',
    { 'content-type': 'application/x-www-form-urlencoded' },
    400,
    'invalid_input',
  ],
  [
    'a broken escape in the path',
    '/users/%E0%A4%A',
    '{}',
    {},
    400,
    'invalid_input',
  ],
  ['an unknown path', '/gates', '{}', {}, 404, 'not_found'],
  [
    'a body past the limit',
    '/settings',
    ' '.repeat(BODY_BYTES + 1),
    {},
    413,
    'too_large',
  ],
])(
  '%s gets an error of the usual shape',
  async (_, url, text, headers, status, code) => {
    const { admin } = await backendForTest();
    expect(
      await admin.send('PUT', url, Buffer.from(text), headers),
    ).toMatchObject({ status, body: { code, message: expect.any(String) } });
  },
);

test('a request that names JSON and has no body is accepted', async () => {
  const { viewer } = await backendForTest();
  expect((await viewer.post('/auth/logout', Buffer.alloc(0))).status).toBe(204);
});

test('a crash tells the caller nothing, and the log keeps the query out', async () => {
  const { viewer, logs } = await backendForTest({
    extend: app =>
      app.get('/crash', async () =>
        Promise.reject(
          Object.assign(new Error('staged by a test'), {
            detail: 'row B-XY-123',
          }),
        ),
      ),
  });
  const { status, bytes } = await viewer.get('/crash?q=B-XY-123');
  expect(status).toBe(500);
  expect(bytes.toString()).not.toContain('staged');
  expect(logs.join()).toContain('staged by a test');
  expect(logs.join()).not.toContain('B-XY-123');
});

test('a runaway script is slowed, yet can still lock the site, and slows nobody else', async () => {
  const usual = { ...RATES.requests };
  Object.assign(RATES.requests, { max: 20 });
  onTestFinished(() => void Object.assign(RATES.requests, usual));
  const { operator, admin, ids } = await scriptedSite({ north: {} });

  for (let n = 0; n < 20; n += 1) await operator.ok.get('/barriers');
  expect(
    await operator.post('/commands', { action: 'open', barrierId: ids.north }),
  ).toMatchObject({
    status: 429,
    body: { code: 'rate_limited' },
    headers: { 'retry-after': expect.any(String) },
  });
  expect(
    (await operator.post('/commands', { action: 'emergency_lock', site: true }))
      .status,
  ).toBe(202);
  expect((await admin.ok.get(`/barriers/${ids.north}`)).lock).toBe('emergency');
});

test('exports have their own, lower rate, which says when to try again', async () => {
  const { viewer, clock } = await backendForTest();
  const exportDay = () =>
    viewer.get('/stats/export?format=csv&from=2027-01-06&to=2027-01-06');
  for (let n = 0; n < RATES.costly.max; n += 1)
    expect((await exportDay()).status).toBe(200);
  expect(await exportDay()).toMatchObject({
    status: 429,
    body: { code: 'rate_limited' },
    headers: { 'retry-after': '60' },
  });
  expect((await viewer.get('/barriers')).status).toBe(200);

  await clock.advance(59_000);
  expect((await exportDay()).headers['retry-after']).toBe('1');
  await clock.advance(1000);
  expect((await exportDay()).status).toBe(200);
});
