import { once } from 'node:events';
import path from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { parseConfig } from '../../../backend/config';
import { writeBackup } from '../../../backend/upkeep/backup';
import { restoreBackup } from '../../../backend/upkeep/restore';
import { MINUTE, toIso } from '../../../domain/time';
import type { TestBackend } from '../../support/backend';
import { liveClient } from '../../support/liveClient';
import { permitSite } from '../../support/permitSite';
import { emptyStorage } from '../../support/storage';
import { webhookReceiver } from '../../support/webhookReceiver';
import { backendForTest, signIn } from '../server/support';

async function addKey(backend: TestBackend, role: string, more = {}) {
  const created = await backend.admin.ok.post('/api-keys', {
    name: 'Yard system',
    role,
    ...more,
  });
  return {
    ...created,
    ...backend.client(created.key),
    path: `/api-keys/${created.id}`,
  };
}

test('a key is shown once, stored hashed, named in history and activity, and keeps its last use over a restart', async () => {
  const site = await permitSite();
  const { backend, admin } = site;
  const key = await addKey(backend, 'operator');
  expect(key.lastUsedAt).toBeNull();

  const open = { action: 'open', barrierId: site.ids.north };
  await site.ended((await key.ok.post('/commands', open)).id);
  await backend.restart();

  expect(await site.movements()).toMatchObject([{ userName: 'Yard system' }]);
  const { items: activity } = await admin.ok.get('/activity');
  expect(activity.slice(0, 2)).toMatchObject([
    { action: 'open', userName: 'Yard system' },
    { action: 'created', subject: 'apiKey', userName: 'Site admin' },
  ]);
  const shown = await admin.ok.get(key.path);
  expect(shown.lastUsedAt).toBe(toIso(site.clock.now()));
  const rows = await backend.context.db.read
    .selectFrom('apiKeys')
    .selectAll()
    .execute();
  expect(JSON.stringify([shown, activity, rows, backend.logs])).not.toContain(
    key.key,
  );
  expect((await key.get('/barriers')).status).toBe(200);
});

test.each([
  ['deleted', 'DELETE', undefined, 401],
  ['switched off', 'PUT', { active: false }, 401],
  ['given a lesser role', 'PUT', { role: 'service' }, 403],
])(
  'a key that is %s loses its access and its live link at once',
  async (_what, method, body, status) => {
    const backend = await backendForTest();
    const key = await addKey(backend, 'viewer');
    const live = await liveClient(backend, key.key);
    const closed = once(live.socket, 'close');
    const waiting = backend.services.tokens.authenticate(key.key)!;

    await backend.admin.send(method, key.path, body);
    expect((await key.get('/movements')).status).toBe(status);
    expect((await closed)[0]).toBe(4401);
    expect(waiting.confirm).toThrow('Sign in first');
  },
);

test('a key ends at its expiry, which must lie ahead, and can still be renamed or prolonged', async () => {
  const backend = await backendForTest();
  const { admin, clock } = backend;
  const soon = () => ({ expiresAt: toIso(clock.now() + MINUTE) });
  const key = await addKey(backend, 'viewer', soon());
  expect((await key.get('/barriers')).status).toBe(200);

  await clock.advance(MINUTE);
  expect((await key.get('/barriers')).status).toBe(401);
  const same = { name: 'Old', role: 'viewer', expiresAt: key.expiresAt };
  expect((await admin.post('/api-keys', same)).body.fields).toHaveProperty(
    'expiresAt',
  );
  expect(await admin.ok.put(key.path, same)).toMatchObject({ expired: true });

  await admin.ok.put(key.path, soon());
  expect((await key.get('/barriers')).status).toBe(200);
});

test("an admin's key changes settings, but not how users sign in", async () => {
  const key = await addKey(await backendForTest(), 'admin');
  expect((await key.put('/settings', { siteName: 'Yard' })).status).toBe(200);
  expect(
    (await key.put('/settings', { requireOneTimeCodes: true })).status,
  ).toBe(403);
});

test('after a restore, keys and webhooks are off until an admin switches each on', async () => {
  const backend = await backendForTest();
  const receiver = await webhookReceiver();
  onTestFinished(receiver.close);
  const [kept, leaked] = [
    await addKey(backend, 'viewer'),
    await addKey(backend, 'admin'),
  ];
  const webhook = await backend.admin.ok.post('/webhooks', {
    name: 'Security log',
    url: receiver.url,
    events: ['alert'],
  });
  const file = path.join(backend.dataDir, 'monday.backup');
  const passphrase = async () => 'a test passphrase';
  await writeBackup(backend.config, file, passphrase);
  const { env, remove } = await emptyStorage();
  onTestFinished(remove);
  await restoreBackup(parseConfig(env), file, passphrase);

  const restored = await backendForTest({ existing: env });
  const { token } = (await signIn(restored, backend.admin.email)).body;
  const admin = restored.client(token).ok;
  const statusOf = async ({ key }: { key: string }) =>
    (await restored.client(key).get('/barriers')).status;
  expect(await statusOf(kept)).toBe(401);
  await admin.put(kept.path, { active: true });
  expect([await statusOf(kept), await statusOf(leaked)]).toEqual([200, 401]);

  expect(receiver.requests).toEqual([]);
  await admin.put(`/webhooks/${webhook.id}`, { active: true });
  await expect
    .poll(receiver.taken)
    .toMatchObject([{ data: { code: 'restored' } }]);
}, 120_000);
