import { randomUUID } from 'node:crypto';
import { expect, test, vi } from 'vitest';
import { DAY, MINUTE } from '../../../domain/time';
import type { ApiClient } from '../../support/apiClient';
import { PASSWORD } from '../../support/backend';
import { scriptedSite } from '../../support/scriptedSite';
import { backendForTest } from './support';

function withKey(
  client: ApiClient,
  path: string,
  body: object,
  key: string = randomUUID(),
) {
  return () => client.send('POST', path, body, { 'idempotency-key': key });
}

async function siteWithPass() {
  const site = await scriptedSite({ north: {} });
  const save = withKey(site.admin, '/permissions', {
    holderName: 'Visitor Quillon',
    holderKind: 'person',
    credentials: [{ method: 'qr' }],
    targets: [site.ids.north],
    validFrom: '2027-01-01T00:00:00Z',
  });
  const passes = async () => (await site.admin.ok.get('/permissions')).items;
  return { ...site, save, passes };
}

test('a pass saved three times at once, and again after a restart, is one pass', async () => {
  const { backend, save, passes } = await siteWithPass();
  const answers = await Promise.all([save(), save(), save()]);
  await backend.restart();
  answers.push(await save());

  const [pass, ...others] = await passes();
  expect(others).toEqual([]);
  for (const { status, body } of answers)
    expect([status, body]).toEqual([201, pass]);
  expect(
    answers.filter(each => !each.headers['idempotent-replayed']),
  ).toHaveLength(1);
});

test.each(['/permissions', '/groups', '/users', 'a note'])(
  'a crash right after the record of %s is committed leads to no second one',
  async what => {
    const { backend, admin, ids, command, save } = await siteWithPass();
    const { emergencyId } = await command({
      action: 'emergency_lock',
      barrierId: ids.north,
    });
    const send = {
      '/permissions': save,
      '/groups': withKey(admin, what, { name: 'Yard', barrierIds: [] }),
      '/users': withKey(admin, what, {
        name: 'Desk 3',
        email: 'desk3@example.org',
        role: 'operator',
        password: PASSWORD,
      }),
      'a note': withKey(admin, `/emergencies/${emergencyId}/notes`, {
        note: 'Police on site',
      }),
    }[what]!;
    await backend.restart();
    const { db } = backend.context;
    const { commit } = db;
    vi.spyOn(db, 'commit')
      .mockRejectedValue(new Error('The process has ended'))
      .mockImplementationOnce(commit);
    expect((await send()).status).toBe(201);
    await backend.restart();
    expect((await send()).headers['idempotent-replayed']).toBe('true');
  },
);

test('nothing of a pass is kept with its key, and a repeat does not bring back an erased visitor', async () => {
  const { backend, admin, save, passes } = await siteWithPass();
  const { body: pass } = await save();
  const kept = JSON.stringify(
    await backend.context.db.read
      .selectFrom('idempotencyKeys')
      .selectAll()
      .execute(),
  );
  expect(kept).toContain(pass.id);
  expect(kept).not.toContain('Quillon');
  expect(kept).not.toContain(pass.credentials[0].value);

  await admin.ok.post('/privacy/erase', {
    by: 'name',
    value: 'Visitor Quillon',
  });
  const repeat = await save();
  expect([repeat.status, repeat.body.code]).toEqual([409, 'already_created']);
  expect(repeat.bytes.toString()).not.toContain('Quillon');
  expect(await passes()).toEqual([]);
});

test('a controller’s key is given again for a quarter of an hour, and no longer', async () => {
  const { admin, clock } = await backendForTest();
  const save = withKey(admin, '/controllers', { name: 'Hub 1' });
  const { body } = await save();
  expect((await save()).body).toEqual(body);
  await clock.advance(16 * MINUTE);
  expect((await save()).body.code).toBe('already_created');
  expect((await admin.ok.get('/controllers')).items).toHaveLength(1);
});

test('a key belongs to one user and one request, is not spent by a refusal, and is forgotten after a day', async () => {
  const backend = await backendForTest();
  const { admin, clock, services } = backend;
  const group = (
    name: string,
    more = {},
    client = admin as ApiClient,
    key = 'one',
  ) => withKey(client, '/groups', { name, ...more }, key)();

  expect((await group('North', { barrierIds: [randomUUID()] })).status).toBe(
    400,
  );
  expect((await group('North')).status).toBe(201);
  expect((await group('South')).body.code).toBe('idempotency_key_reused');

  const other = await admin.ok.post('/users', {
    email: 'second@example.org',
    password: PASSWORD,
    role: 'admin',
  });
  const second = backend.client(await services.sessions.issue(other.id));
  expect((await group('South', {}, second)).body.name).toBe('South');

  clock.setDate(clock.now() + DAY + MINUTE);
  await group('East', {}, admin, 'two');
  expect((await group('West')).body.name).toBe('West');
});

test('a note on a lock is written once', async () => {
  const site = await scriptedSite({ north: {} });
  const { emergencyId } = await site.command({
    action: 'emergency_lock',
    site: true,
  });
  const add = withKey(site.operator, `/emergencies/${emergencyId}/notes`, {
    note: 'Police called',
  });
  expect([(await add()).status, (await add()).status]).toEqual([201, 201]);
  const record = await site.operator.get(`/emergencies/${emergencyId}`);
  expect(record.bytes.toString().match(/Police called/g)).toHaveLength(1);
});

test('every creating route documents the key, and has a GET from which to answer a repeat', async () => {
  const { anonymous } = await backendForTest();
  const { paths } = await anonymous.ok.get('/openapi.json');
  const creating = Object.entries<any>(paths).filter(
    ([, { post }]) => post?.responses[201],
  );
  expect(creating.length).toBeGreaterThan(7);
  for (const [path, { post }] of creating) {
    expect(post.parameters, path).toContainEqual(
      expect.objectContaining({ in: 'header', name: 'idempotency-key' }),
    );
    expect(paths[`/${path.split('/')[1]}/{id}`]?.get, path).toBeDefined();
  }
});
