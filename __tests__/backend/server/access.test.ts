import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, expect, test } from 'vitest';
import type { ApiClient } from '../../support/apiClient';
import { startTestBackend, type TestBackend } from '../../support/backend';

const ROLES = ['admin', 'operator', 'service', 'viewer'] as const;
const EVERYONE = ROLES.join(' ');

/** Written apart from the routes and from domain/roles.ts, so that a slip in either shows. The first match counts. */
const EXPECTED: [route: RegExp, callers: string][] = [
  [/^GET \/permissions\/(export|import)\b/, 'admin'],
  [
    /^(GET \/health|GET \/openapi\.json|POST \/auth\/login)$/,
    `anonymous ${EVERYONE}`,
  ],
  [/\/picture$|^POST \/denials\b/, 'admin operator'],
  [/^GET \/denials$/, 'admin operator viewer'],
  [/ \/auth\/|^GET \/(break-ins|forgotten|metrics)$/, EVERYONE],
  [/^GET \/controllers\/.*\/missed$/, 'admin operator'],
  [
    /^GET \/(barriers|groups|plans|schedules|holidays|controllers|settings)\b/,
    EVERYONE,
  ],
  [
    /^POST \/commands\b|^POST \/emergencies\/.*\/notes$|\/release-effects$/,
    'admin operator',
  ],
  [
    /^GET \/(commands|movements|activity|emergencies|stats)\b/,
    'admin operator viewer',
  ],
  [/^GET \/alerts\b|^POST \/alerts\/.*ack$/, 'admin operator service'],
  [/ \/(blocks|on-site|roll-calls)\b/, 'admin operator'],
  [
    /^GET \/(permissions|profiles)\b|^POST \/permissions\/check$/,
    'admin operator',
  ],
  [
    /^(POST|PUT|DELETE) \/(barriers|groups|plans|schedules|holidays|controllers|settings|permissions|profiles)\b/,
    'admin',
  ],
  [/ \/(users|api-keys|webhooks|recipients|privacy|night)\b/, 'admin'],
];

/** A key may call what a user of its role may, except these. */
const FOR_USERS_ONLY = / \/(users|api-keys|webhooks|auth\/(?!login))/;
/** All that a key which only manages permissions may call. */
const FOR_PERMISSIONS_KEY =
  / \/(permissions|profiles)\b|^GET \/(blocks|health|openapi\.json|metrics|forgotten)\b|\/missed$|\/auth\/login$/;

function keysExpectedAt(route: string, users = '') {
  if (FOR_USERS_ONLY.test(route)) return [];
  return [
    ...ROLES.filter(role => users.includes(role)),
    ...(FOR_PERMISSIONS_KEY.test(route) ? ['permissions'] : []),
  ].map(role => `${role}-key`);
}

let backend: TestBackend;
let document: any;

beforeAll(async () => {
  backend = await startTestBackend({
    extend: app => app.get('/forgotten', async () => 'secret'),
  });
  document = await backend.anonymous.ok.get('/openapi.json');
});
afterAll(() => backend.stop());

test('every route admits exactly the users and keys of the role table', async () => {
  const routes = Object.entries<object>(document.paths).flatMap(
    ([path, methods]) =>
      Object.keys(methods).map(method => [method.toUpperCase(), path] as const),
  );
  expect(routes.length).toBeGreaterThan(55);

  const clients: Record<string, ApiClient> = { anonymous: backend.anonymous };
  for (const role of ROLES) clients[role] = backend[role];
  for (const role of [...ROLES, 'permissions']) {
    const { key } = await backend.admin.ok.post('/api-keys', {
      name: role,
      role,
    });
    clients[`${role}-key`] = backend.client(key);
  }

  const admitted: Record<string, string> = {};
  const expected: Record<string, string | undefined> = {};
  for (const [method, path] of routes) {
    const route = `${method} ${path}`;
    const callers = [];
    for (const [caller, usual] of Object.entries(clients)) {
      const user = ROLES.find(role => role === caller);
      // Signing out would end the token that the rest of the walk needs.
      const spare =
        user &&
        path === '/auth/logout' &&
        (await backend.services.sessions.issue(backend[user].id));
      const client = spare ? backend.client(spare) : usual;
      const { status } = await client.send(
        method,
        path.replace(/\{\w+\}/g, randomUUID()),
        /^P/.test(method) ? {} : undefined,
      );
      expect(status, `${route} as ${caller}`).toBeLessThan(500);
      if (status !== (caller === 'anonymous' ? 401 : 403)) callers.push(caller);
    }
    admitted[route] = callers.join(' ');
    const users = EXPECTED.find(([pattern]) => pattern.test(route))?.[1];
    expected[route] =
      users && [users, ...keysExpectedAt(route, users)].join(' ');
  }
  expect(admitted).toEqual(expected);
}, 120_000);

test('a route that names no access still needs a sign-in', async () => {
  expect((await backend.anonymous.get('/forgotten')).status).toBe(401);
  expect((await backend.viewer.get('/forgotten')).status).toBe(200);
});

test('HEAD is guarded like GET', async () => {
  expect((await backend.anonymous.send('HEAD', '/users')).status).toBe(401);
  expect((await backend.operator.send('HEAD', '/users')).status).toBe(403);
});

test('a controller key is no token, and a token counts only in the header', async () => {
  const { key } = await backend.admin.ok.post('/controllers', {
    name: 'Hub 1',
  });
  expect((await backend.client(key).get('/barriers')).status).toBe(401);
  expect(
    (await backend.anonymous.get(`/barriers?token=${backend.admin.token}`))
      .status,
  ).toBe(401);
});

test('the OpenAPI document carries the schemas and who may call', () => {
  const { post } = document.paths['/users'];
  expect(post.requestBody.content['application/json'].schema.required).toEqual([
    'email',
    'password',
    'role',
  ]);
  expect([post.security, post['x-access']]).toEqual([
    [{ token: [] }],
    'manageAccounts',
  ]);
  expect(document.paths['/auth/login'].post.security).toEqual([]);
});
