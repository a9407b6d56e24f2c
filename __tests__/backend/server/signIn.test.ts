import { expect, test } from 'vitest';
import { DAY, MINUTE } from '../../../domain/time';
import { PASSWORD, type TestBackend } from '../../support/backend';
import { liveClient } from '../../support/liveClient';
import { backendForTest, signIn } from './support';

const WRONG = { password: 'not the password' };

function signInFrom(backend: TestBackend, address: string, body: object) {
  return backend.anonymous.send('POST', '/auth/login', body, {
    'x-forwarded-for': address,
  });
}

test('an operator signs in with their address in any letter case, and signs out', async () => {
  const backend = await backendForTest();
  const { status, body } = await signIn(backend, ' Operator@Example.org ');
  expect(status).toBe(200);
  expect(body).toEqual({
    token: expect.any(String),
    role: 'operator',
    user: {
      id: backend.operator.id,
      instanceId: expect.any(String),
      email: 'operator@example.org',
      name: 'Desk 2',
      role: 'operator',
      active: true,
      hasOneTimeCodes: false,
    },
  });

  const desk = backend.client(body.token);
  const live = await liveClient(backend, body.token);
  expect((await desk.post('/auth/logout')).status).toBe(204);
  expect(await live.closed).toBe(4401);
  expect((await desk.get('/auth/me')).status).toBe(401);
  expect((await backend.operator.get('/auth/me')).status).toBe(200);
});

test('a wrong password and an unknown user get the same answer', async () => {
  const backend = await backendForTest();
  const [known, unknown] = [
    await signIn(backend, 'admin@example.org', WRONG),
    await signIn(backend, 'nobody@example.org'),
  ];
  expect([known.status, known.body.code]).toEqual([401, 'wrong_credentials']);
  expect([unknown.status, unknown.body]).toEqual([401, known.body]);
});

test('only someone who knows the password learns that an account is disabled', async () => {
  const backend = await backendForTest();
  await backend.admin.ok.put(`/users/${backend.viewer.id}`, { active: false });
  expect(await signIn(backend, backend.viewer.email)).toMatchObject({
    status: 403,
    body: { code: 'account_disabled' },
  });
  expect((await signIn(backend, backend.viewer.email, WRONG)).status).toBe(401);
});

test('a password typed with composed accents fits one saved with decomposed ones', async () => {
  const backend = await backendForTest();
  await backend.admin.ok.put(`/users/${backend.viewer.id}`, {
    password: 'Tor Süd 2027'.normalize('NFD'),
  });
  expect(
    (
      await signIn(backend, backend.viewer.email, {
        password: 'Tor Süd 2027'.normalize('NFC'),
      })
    ).status,
  ).toBe(200);
});

test('neither a token nor a password is stored or logged', async () => {
  const backend = await backendForTest();
  const { token } = (await signIn(backend, backend.admin.email)).body;
  const { read } = backend.context.db;
  const tables = await Promise.all(
    (['users', 'sessions', 'activity'] as const).map(table =>
      read.selectFrom(table).selectAll().execute(),
    ),
  );
  const kept = JSON.stringify([tables, backend.logs]);
  expect(kept).toContain('$argon2id$');
  expect(kept).not.toContain(token);
  expect(kept).not.toContain(PASSWORD);
});

test('a token lasts 30 days from its last use, across restarts', async () => {
  const backend = await backendForTest();
  const { clock, operator, viewer } = backend;
  clock.setDate(clock.now() + 29 * DAY);
  await operator.ok.get('/settings');
  await backend.restart();
  clock.setDate(clock.now() + 2 * DAY);
  expect((await operator.get('/settings')).status).toBe(200);
  expect((await viewer.get('/settings')).status).toBe(401);
});

test('guessing from one address locks the operator out of no other', async () => {
  const backend = await backendForTest({ env: { TRUST_PROXY: '127.0.0.1' } });
  const { email } = backend.operator;
  const guesses = await Promise.all(
    Array.from({ length: 15 }, () =>
      signInFrom(backend, '192.0.2.1', { email, ...WRONG }),
    ),
  );
  expect(guesses.filter(guess => guess.status === 401)).toHaveLength(10);

  const refused = await signInFrom(backend, '192.0.2.1', {
    email,
    password: PASSWORD,
  });
  expect([refused.status, refused.body.code]).toEqual([
    429,
    'too_many_attempts',
  ]);
  expect(Number(refused.headers['retry-after'])).toBeLessThanOrEqual(
    (5 * MINUTE) / 1000,
  );
  expect(
    (await signInFrom(backend, '192.0.2.2', { email, password: PASSWORD }))
      .status,
  ).toBe(200);
  expect(
    (
      await signInFrom(backend, '192.0.2.1', {
        email: backend.admin.email,
        password: PASSWORD,
      })
    ).status,
  ).toBe(200);
  expect((await backend.operator.get('/barriers')).status).toBe(200);
});

test('a forwarded address counts only from a trusted proxy', async () => {
  const backend = await backendForTest();
  const guess = (n: number) =>
    signInFrom(backend, `192.0.2.${n}`, {
      email: backend.admin.email,
      ...WRONG,
    });
  for (let n = 1; n <= 10; n += 1) await guess(n);
  expect((await guess(11)).status).toBe(429);
});

test('right sign-ins are never throttled, however many come at once', async () => {
  const backend = await backendForTest();
  const answers = await Promise.all(
    Array.from({ length: 25 }, () => signIn(backend, backend.operator.email)),
  );
  expect(new Set(answers.map(answer => answer.status))).toEqual(new Set([200]));
});

test('changing your password keeps this console and signs out the others', async () => {
  const backend = await backendForTest();
  const { operator } = backend;
  const other = backend.client(
    (await signIn(backend, operator.email)).body.token,
  );
  const password = 'a longer password';

  const refused = await operator.post('/auth/password', {
    currentPassword: 'a typing slip',
    password,
  });
  expect([refused.status, Object.keys(refused.body.fields)]).toEqual([
    400,
    ['currentPassword'],
  ]);
  expect(
    (
      await operator.post('/auth/password', {
        currentPassword: PASSWORD,
        password,
      })
    ).status,
  ).toBe(204);

  await backend.restart();
  expect([
    (await operator.get('/auth/me')).status,
    (await other.get('/auth/me')).status,
  ]).toEqual([200, 401]);
  expect((await signIn(backend, operator.email)).status).toBe(401);
  expect((await signIn(backend, operator.email, { password })).status).toBe(
    200,
  );
});
