import { expect, test } from 'vitest';
import { principalOf } from '../../../backend/principal';
import { PASSWORD } from '../../support/backend';
import { liveClient } from '../../support/liveClient';
import { backendForTest, signIn } from './support';

const NIGHT_DESK = {
  email: 'night@example.org',
  password: PASSWORD,
  role: 'operator',
  name: 'Night desk',
};

test('an admin adds, edits and removes a user, and the log names no password', async () => {
  const backend = await backendForTest();
  const { admin } = backend;
  const created = await admin.post('/users', NIGHT_DESK);
  expect(created).toMatchObject({
    status: 201,
    body: { email: NIGHT_DESK.email, active: true },
  });
  expect((await signIn(backend, NIGHT_DESK.email)).body.role).toBe('operator');

  const path = `/users/${created.body.id}`;
  expect(
    await admin.ok.put(path, { name: 'Desk 3', password: 'another password' }),
  ).toEqual({
    ...created.body,
    name: 'Desk 3',
    version: expect.not.stringMatching(created.body.version),
  });
  expect((await admin.delete(path)).status).toBe(204);
  expect((await admin.get(path)).status).toBe(404);

  const edits = (await admin.ok.get('/activity')).items.filter(
    (entry: any) => entry.subject === 'user',
  );
  expect(edits.map((entry: any) => entry.action)).toEqual([
    'deleted',
    'changed',
    'created',
  ]);
  expect(edits[1].changes).toEqual([
    { field: 'name', from: 'Night desk', to: 'Desk 3' },
    { field: 'password', from: null, to: null },
  ]);
});

test.each([
  ['disabling', { active: false }],
  ['a new role', { role: 'viewer' }],
  ['a new password', { password: 'another password' }],
  ['removal', null],
])(
  '%s ends tokens and live links at once, and for good',
  async (_, changes) => {
    const backend = await backendForTest();
    const { admin, operator } = backend;
    const live = await liveClient(backend, operator.token);
    await (changes
      ? admin.ok.put(`/users/${operator.id}`, changes)
      : admin.ok.delete(`/users/${operator.id}`));
    expect((await operator.get('/barriers')).status).toBe(401);
    expect(await live.closed).toBe(4401);
    await backend.restart();
    expect((await operator.get('/barriers')).status).toBe(401);
  },
);

test('a renamed user stays signed in, under the new name', async () => {
  const { admin, operator, services } = await backendForTest();
  await admin.ok.put(`/users/${operator.id}`, {
    name: 'Desk 5',
    role: 'operator',
    active: true,
  });
  expect(services.sessions.authenticate(operator.token)?.name).toBe('Desk 5');
});

test('the last admin cannot be removed, disabled or demoted', async () => {
  const { admin } = await backendForTest();
  await admin.ok.post('/users', {
    ...NIGHT_DESK,
    role: 'admin',
    active: false,
  });
  const path = `/users/${admin.id}`;
  for (const answer of [
    await admin.delete(path),
    await admin.put(path, { active: false }),
    await admin.put(path, { role: 'viewer' }),
  ]) {
    expect([answer.status, answer.body.code]).toEqual([409, 'last_admin']);
  }
});

test('of two admins who remove each other at once, one remains', async () => {
  const { admin, services } = await backendForTest();
  const second = await admin.ok.post('/users', {
    ...NIGHT_DESK,
    role: 'admin',
  });
  await Promise.allSettled([
    services.users.remove(second.id, principalOf(admin)),
    services.users.remove(admin.id, principalOf(second)),
  ]);
  expect(
    (await services.users.list()).filter(user => user.role === 'admin'),
  ).toHaveLength(1);
});

test('an address saved twice at once, in two spellings, makes one user', async () => {
  const { admin } = await backendForTest();
  const answers = await Promise.all([
    admin.post('/users', NIGHT_DESK),
    admin.post('/users', { ...NIGHT_DESK, email: 'NIGHT@example.org' }),
  ]);
  expect(answers.map(answer => answer.status).sort()).toEqual([201, 409]);
  expect(answers.find(answer => answer.status === 409)?.body).toMatchObject({
    code: 'email_in_use',
    fields: { email: expect.any(String) },
  });
});

test('a bad user names each field and saves nothing', async () => {
  const { admin } = await backendForTest();
  const { status, body } = await admin.post('/users', {
    email: 'desk',
    password: 'short',
    role: 'chief',
    name: 'a\u0000b',
  });
  expect([status, Object.keys(body.fields).sort()]).toEqual([
    400,
    ['email', 'name', 'password', 'role'],
  ]);
  expect((await admin.ok.get('/users')).items).toHaveLength(4);
});

test('a new instance is not set up until its settings are saved, and a PUT changes only what it names', async () => {
  const backend = await backendForTest({ empty: true });
  const { admin } = backend;
  expect(await admin.ok.get('/settings')).toMatchObject({
    setUp: false,
    retentionDays: 90,
    mapsKey: null,
  });
  await admin.ok.put('/settings', {
    siteName: 'Depot',
    timezone: 'Europe/London',
    country: 'gb',
  });
  await admin.ok.put('/settings', { retentionDays: 30 });
  await backend.restart();
  expect(await admin.ok.get('/settings')).toMatchObject({
    setUp: true,
    siteName: 'Depot',
    timezone: 'Europe/London',
    country: 'GB',
    retentionDays: 30,
  });
});

test.each([
  { timezone: 'Berlin' },
  { country: 'Germany' },
  { country: 'UK' },
  { retentionDays: 0 },
  { siteName: ' ' },
])('the setting %o is refused by name', async changes => {
  const { admin } = await backendForTest();
  const before = await admin.ok.get('/settings');
  const { status, body } = await admin.put('/settings', changes);
  expect([status, Object.keys(body.fields)]).toEqual([
    400,
    Object.keys(changes),
  ]);
  expect(await admin.ok.get('/settings')).toEqual(before);
});
