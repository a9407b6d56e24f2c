import { once } from 'node:events';
import { request } from 'node:https';
import { json } from 'node:stream/consumers';
import { connect } from 'node:tls';
import { expect, onTestFinished, test } from 'vitest';
import {
  BODY_BYTES,
  BUFFERED_BYTES,
  HEAVY_REQUESTS,
  READS,
  TIMEOUTS,
} from '../../../backend/http/limits';
import { PASSWORD, type TestBackend } from '../../support/backend';
import { scriptedSite } from '../../support/scriptedSite';
import { backendForTest } from './support';

function lower<Limit extends object>(limit: Limit, values: Partial<Limit>) {
  const usual = { ...limit };
  Object.assign(limit, values);
  onTestFinished(() => void Object.assign(limit, usual));
}

function gate() {
  let open = () => {};
  const opened = new Promise<void>(resolve => (open = resolve));
  return { open, opened };
}

/** Resolves once the backend has the headers. The body is the caller's to send. */
async function begin(
  { url, ca }: Pick<TestBackend, 'url' | 'ca'>,
  route: string,
  token = '',
  headers = {},
) {
  const [method, path] = route.split(' ');
  const upload = request(url + path, {
    method,
    ca,
    headers: {
      authorization: `Bearer ${token}`,
      'content-type': 'application/json',
      expect: '100-continue',
      ...headers,
    },
  }).on('error', () => {});
  onTestFinished(() => void upload.destroy());
  const response = new Promise<any>(resolve => upload.on('response', resolve));
  await once(upload, 'continue');
  return { upload, response };
}

test('an admin who is removed between headers and body releases no lock and makes no admin', async () => {
  const site = await scriptedSite({ north: {} });
  const leaver = await site.admin.ok.post('/users', {
    email: 'leaver@example.org',
    password: PASSWORD,
    role: 'admin',
  });
  const token = await site.backend.services.sessions.issue(leaver.id);
  await site.operator.ok.post('/commands', {
    action: 'emergency_lock',
    site: true,
  });
  const release = await begin(site.backend, 'POST /commands', token);
  const newAdmin = await begin(site.backend, 'POST /users', token);

  await site.admin.ok.delete(`/users/${leaver.id}`);
  release.upload.end(
    JSON.stringify({
      action: 'emergency_release',
      site: true,
      confirmName: 'Test site',
    }),
  );
  newAdmin.upload.end(
    JSON.stringify({
      email: 'back@example.org',
      password: PASSWORD,
      role: 'admin',
    }),
  );

  expect((await release.response).statusCode).toBe(401);
  expect((await newAdmin.response).statusCode).toBe(401);
  expect((await site.admin.ok.get(`/barriers/${site.ids.north}`)).lock).toBe(
    'emergency',
  );
  expect((await site.admin.ok.get('/users')).items).toHaveLength(4);
});

test('edits that waited behind the removal of their author change nothing', async () => {
  const { admin, services } = await backendForTest();
  const leaver = await admin.ok.post('/users', {
    email: 'leaver@example.org',
    password: PASSWORD,
    role: 'admin',
  });
  const { sessions, users, settings } = services;
  const author = sessions.authenticate(await sessions.issue(leaver.id))!;

  const outcomes = await Promise.allSettled([
    users.remove(leaver.id, sessions.authenticate(admin.token)!),
    settings.update(author, { retentionDays: 1 }),
    users.create(
      {
        email: 'back@example.org',
        password: PASSWORD,
        role: 'admin',
      },
      author,
    ),
  ]);
  const refused = { status: 'rejected', reason: { status: 401 } };
  expect(outcomes).toMatchObject([{ status: 'fulfilled' }, refused, refused]);
  expect((await admin.ok.get('/settings')).retentionDays).toBe(90);
  expect((await admin.ok.get('/users')).items).toHaveLength(4);
});

async function backendWithSlowReport() {
  const done = gate();
  const seen = { arrived: 0, started: 0, left: 0 };
  const backend = await backendForTest({
    extend: app =>
      app.get(
        '/report',
        {
          config: { costly: true },
          async preHandler(_request, reply) {
            seen.arrived += 1;
            reply.raw.once('close', () => (seen.left += 1));
          },
        },
        async () => {
          seen.started += 1;
          await done.opened;
          return {};
        },
      ),
  });
  return { backend, seen, finish: done.open };
}

test('one user’s reports run one at a time, the surplus is refused at once, and others still get theirs', async () => {
  const { backend, seen, finish } = await backendWithSlowReport();
  const { each } = HEAVY_REQUESTS.admitted;
  const reports = Array.from({ length: each }, () =>
    backend.viewer.get('/report'),
  );
  await expect.poll(() => seen.arrived).toBe(each);

  expect(await backend.viewer.get('/report')).toMatchObject({
    status: 429,
    body: { code: 'busy' },
    headers: { 'retry-after': '5' },
  });
  expect(seen.started).toBe(1);
  reports.push(backend.operator.get('/report'));
  await expect.poll(() => seen.started).toBe(2);

  finish();
  for (const report of reports) expect((await report).status).toBe(200);
  expect((await backend.viewer.get('/report')).status).toBe(200);
});

test('a report that waited is not made for a user who was disabled meanwhile', async () => {
  const { backend, seen, finish } = await backendWithSlowReport();
  const first = backend.viewer.get('/report');
  await expect.poll(() => seen.started).toBe(1);
  const second = backend.viewer.get('/report');
  await expect.poll(() => seen.arrived).toBe(2);
  await backend.admin.ok.put(`/users/${backend.viewer.id}`, { active: false });
  finish();
  await first;
  expect((await second).status).toBe(401);
  expect(seen.started).toBe(1);
});

test('hanging up frees no place while the report is still being made, and an abandoned one is skipped', async () => {
  const { backend, seen, finish } = await backendWithSlowReport();
  for (const count of [1, 2]) {
    const { upload } = await begin(
      backend,
      'GET /report',
      backend.viewer.token,
    );
    await expect.poll(() => seen.arrived).toBe(count);
    upload.destroy();
    await expect.poll(() => seen.left).toBe(count);
  }
  expect(seen.started).toBe(1);
  finish();
  expect((await backend.viewer.get('/report')).status).toBe(200);
  expect(seen.started).toBe(2);
});

test('reports asked in a row on one connection free their places when it drops', async () => {
  const { backend, seen, finish } = await backendWithSlowReport();
  const { hostname: host, port } = new URL(backend.url);
  const socket = connect({ host, port: Number(port), ca: backend.ca });
  socket.write(
    `GET /report HTTP/1.1\r\nHost: ${host}\r\nAuthorization: Bearer ${backend.viewer.token}\r\n\r\n`.repeat(
      3,
    ),
  );
  await expect.poll(() => seen.arrived).toBe(3);
  socket.destroy();
  await expect.poll(() => seen.left).toBeGreaterThan(0);
  finish();
  expect((await backend.viewer.get('/report')).status).toBe(200);
});

test('reads that are under way are bounded for each user', async () => {
  lower(READS.underWay, { each: 2 });
  const { backend, seen, finish } = await backendWithSlowReport();
  const reports = [
    backend.viewer.get('/report'),
    backend.viewer.get('/report'),
  ];
  await expect.poll(() => seen.arrived).toBe(2);
  expect((await backend.viewer.get('/barriers')).body.code).toBe('busy');
  expect((await backend.operator.get('/barriers')).status).toBe(200);
  finish();
  await Promise.all(reports);
  expect((await backend.viewer.get('/barriers')).status).toBe(200);
});

test.each([
  ['POST /auth/login', 413],
  ['POST /nowhere', 404],
])(
  'a large body for %s is refused before it is sent',
  async (route, status) => {
    const { response } = await begin(await backendForTest(), route, '', {
      'content-length': BODY_BYTES,
    });
    expect((await response).statusCode).toBe(status);
  },
);

test('unfinished bodies are bounded for each user, hold up no lock, and free their room when dropped', async () => {
  lower(BUFFERED_BYTES, { each: 1.5 * BODY_BYTES });
  const site = await scriptedSite({ north: {} });
  const padding = ' '.repeat(BODY_BYTES - 100);
  const uploads = [
    await begin(site.backend, 'PUT /settings', site.backend.admin.token),
    await begin(site.backend, 'PUT /settings', site.backend.admin.token),
  ];
  for (const { upload } of uploads) upload.write(padding);
  const refusal = await Promise.race(uploads.map(each => each.response));
  expect([refusal.statusCode, await json(refusal)]).toMatchObject([
    429,
    { code: 'busy' },
  ]);
  await site.admin.ok.post('/commands', {
    action: 'emergency_lock',
    site: true,
  });

  for (const { upload } of uploads) upload.destroy();
  await expect
    .poll(
      async () =>
        (
          await site.admin
            .put('/settings', Buffer.from(`${padding}{}`))
            .catch(() => null)
        )?.status,
    )
    .toBe(200);
});

test('a body that never ends is cut off at the stated time', async () => {
  lower(TIMEOUTS, { request: 3000 });
  const { response } = await begin(await backendForTest(), 'POST /auth/login');
  expect((await response).statusCode).toBe(408);
});

test('answers that nobody reads are bounded, and then dropped', async () => {
  const large = Buffer.alloc(BUFFERED_BYTES.each * 0.9);
  lower(TIMEOUTS, { unreadAnswer: 2000 });
  const backend = await backendForTest({
    extend: app => void app.get('/large', async () => large),
  });
  const ask = async () =>
    (await (await begin(backend, 'GET /large', backend.viewer.token)).response)
      .statusCode;
  expect((await Promise.all([ask(), ask()])).sort()).toEqual([200, 429]);
  await expect.poll(ask, { timeout: 20_000, interval: 500 }).toBe(200);
});

test('a command does not wait for the reads that came before it', async () => {
  const order: string[] = [];
  const backend = await backendForTest({
    extend(app) {
      app.get('/slow', async () => {
        order.push('read');
        if (order.length === 1) write();
        Atomics.wait(new Int32Array(new SharedArrayBuffer(4)), 0, 0, 10);
        return {};
      });
      app.post('/urgent', async () => ({ place: order.push('write') }));
    },
  });
  const { upload, response } = await begin(
    backend,
    'POST /urgent',
    backend.operator.token,
  );
  const write = () => upload.end('{}');
  const headers = { authorization: `Bearer ${backend.viewer.token}` };
  await Promise.all(
    Array.from({ length: 40 }, () =>
      backend.app.inject({ url: '/slow', headers }),
    ),
  );
  await response;
  expect(order.indexOf('write')).toBeLessThan(10);
});
