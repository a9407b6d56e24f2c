import { cpSync, readFileSync } from 'node:fs';
import path from 'node:path';
import Sqlite from 'better-sqlite3';
import { expect, onTestFinished, test } from 'vitest';
import { SECOND } from '../../../domain/time';
import { PASSWORD } from '../../support/backend';
import { FakeClock } from '../../support/fakeClock';
import { emptyStorage } from '../../support/storage';
import { backendForTest, codeAt, signIn } from './support';

const STEP = 30 * SECOND;

async function withEnrolledOperator() {
  const backend = await backendForTest();
  const { operator, clock } = backend;
  const { secret } = await operator.ok.post('/auth/codes', {
    password: PASSWORD,
  });
  await operator.ok.post('/auth/codes/confirm', {
    code: codeAt(secret, clock.now()),
  });
  clock.setDate(clock.now() + 10 * STEP);
  const withCode = (stepsAhead = 0) =>
    signIn(backend, operator.email, {
      code: codeAt(secret, clock.now() + stepsAhead * STEP),
    });
  return { backend, secret, withCode };
}

test('an enrolled user needs a code, and it works once, also across a restart', async () => {
  const { backend, withCode } = await withEnrolledOperator();
  expect(await signIn(backend, backend.operator.email)).toMatchObject({
    status: 401,
    body: { code: 'code_required' },
  });
  const both = await Promise.all([withCode(), withCode()]);
  expect(both.map(answer => answer.status).sort()).toEqual([200, 401]);
  await backend.restart();
  expect((await withCode()).body).toMatchObject({
    code: 'wrong_credentials',
    fields: { code: expect.any(String) },
  });
});

test("a phone's clock may be one step off, and no more", async () => {
  const { withCode } = await withEnrolledOperator();
  const statuses = [];
  for (const steps of [-2, 2, -1, 1])
    statuses.push((await withCode(steps)).status);
  expect(statuses).toEqual([401, 401, 200, 200]);
});

test('a code may be typed with its space, and never stands in for the password', async () => {
  const { backend, secret } = await withEnrolledOperator();
  const code = codeAt(secret, backend.clock.now()).replace(/^\d{3}/, '$& ');
  expect(
    (
      await signIn(backend, backend.operator.email, {
        code,
        password: 'not the password',
      })
    ).status,
  ).toBe(401);
  expect((await signIn(backend, backend.operator.email, { code })).status).toBe(
    200,
  );
});

test('guessing codes is throttled like guessing passwords', async () => {
  const { backend, withCode } = await withEnrolledOperator();
  for (let n = 0; n < 10; n += 1) await withCode(5 + n);
  expect((await withCode()).status).toBe(429);
  expect((await signIn(backend, backend.admin.email)).status).toBe(200);
});

test('an enrolment that was never confirmed locks nobody out, and its secret is stored sealed', async () => {
  const backend = await backendForTest();
  const { operator } = backend;
  expect(
    (await operator.post('/auth/codes', { password: 'not the password' }))
      .status,
  ).toBe(400);
  const { secret } = await operator.ok.post('/auth/codes', {
    password: PASSWORD,
  });
  const late = codeAt(secret, backend.clock.now() - 5 * STEP);
  expect(
    (await operator.post('/auth/codes/confirm', { code: late })).body.fields,
  ).toHaveProperty('code');
  expect((await signIn(backend, operator.email)).status).toBe(200);
  expect(
    JSON.stringify(
      await backend.context.db.read.selectFrom('users').selectAll().execute(),
    ),
  ).not.toContain(secret);
});

test('where codes are required, a user without them enrols while signing in', async () => {
  const backend = await backendForTest({
    settings: { requireOneTimeCodes: true, siteName: 'Depot: Süd' },
  });
  const { email } = backend.viewer;
  expect(
    (await signIn(backend, email, { password: 'not the password' })).body,
  ).not.toHaveProperty('enrolment');

  const { status, body } = await signIn(backend, email);
  expect([status, body.code, body.token]).toEqual([
    401,
    'enrolment_required',
    undefined,
  ]);
  expect(new URL(body.enrolment.uri).searchParams.get('secret')).toBe(
    body.enrolment.secret,
  );
  expect((await signIn(backend, email)).body.enrolment).toEqual(body.enrolment);

  const code = codeAt(body.enrolment.secret, backend.clock.now());
  expect(
    (await signIn(backend, email, { code })).body.user.hasOneTimeCodes,
  ).toBe(true);
  expect((await signIn(backend, email)).body.code).toBe('code_required');
  expect(
    (await backend.viewer.post('/auth/codes/remove', { password: PASSWORD }))
      .body.code,
  ).toBe('codes_required');
});

test('after a lost phone an admin resets the codes, which also signs that phone out', async () => {
  const { backend } = await withEnrolledOperator();
  const { admin, operator } = backend;
  expect((await admin.delete(`/users/${operator.id}/codes`)).status).toBe(204);
  expect((await operator.get('/auth/me')).status).toBe(401);
  expect(
    (await signIn(backend, operator.email)).body.user.hasOneTimeCodes,
  ).toBe(false);
});

test('a user turns their own codes off with their password', async () => {
  const { backend } = await withEnrolledOperator();
  expect(
    (
      await backend.operator.post('/auth/codes/remove', {
        password: 'not the password',
      })
    ).status,
  ).toBe(400);
  await backend.operator.ok.post('/auth/codes/remove', { password: PASSWORD });
  expect((await signIn(backend, backend.operator.email)).status).toBe(200);
});

test('requiring codes signs out the other users who have none, for good', async () => {
  const { backend } = await withEnrolledOperator();
  const { admin, operator, viewer } = backend;
  const statuses = () =>
    Promise.all(
      [admin, operator, viewer].map(
        async user => (await user.get('/auth/me')).status,
      ),
    );
  await admin.ok.put('/settings', { siteName: 'Depot' });
  expect(await statuses()).toEqual([200, 200, 200]);

  await admin.ok.put('/settings', { requireOneTimeCodes: true });
  expect(await statuses()).toEqual([200, 200, 401]);
  await backend.restart();
  expect(await statuses()).toEqual([200, 200, 401]);
});

test('a site that required codes under 0.1.0 signs out the users without them when it is upgraded', async () => {
  const { dataDir, remove } = await emptyStorage();
  onTestFinished(remove);
  cpSync('__tests__/fixtures/releases/0.1.0/sqlite', dataDir, {
    recursive: true,
  });
  const { token, now } = JSON.parse(
    readFileSync(path.join(dataDir, 'expected.json'), 'utf8'),
  );
  new Sqlite(path.join(dataDir, 'barrier-access.sqlite'))
    .exec('update settings set requireOneTimeCodes = 1')
    .close();

  const backend = await backendForTest({
    existing: { DATA_DIR: dataDir },
    clock: new FakeClock(now),
  });
  expect((await backend.client(token).get('/auth/me')).status).toBe(401);
});
