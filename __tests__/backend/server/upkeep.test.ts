import { readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { gunzipSync, gzipSync } from 'node:zlib';
import { Decrypter } from 'age-encryption';
import { expect, onTestFinished, test, vi } from 'vitest';
import { parseConfig, type Config } from '../../../backend/config';
import { insert } from '../../../backend/database/change';
import * as backups from '../../../backend/upkeep/backup';
import { resetUser } from '../../../backend/upkeep/resetPassword';
import * as restores from '../../../backend/upkeep/restore';
import { SECOND } from '../../../domain/time';
import { PASSWORD } from '../../support/backend';
import { liveClient } from '../../support/liveClient';
import {
  fillSite,
  pinOpens,
  siteAsSeen,
  withoutRestoreAlerts,
} from '../../support/sampleData';
import { emptyStorage } from '../../support/storage';
import { backendForTest, codeAt, signIn } from './support';

// Each use of a passphrase is meant to take seconds.
vi.setConfig({ testTimeout: 120_000 });

const PASSPHRASE = 'a test passphrase';
const writeBackup = (config: Config, file: string) =>
  backups.writeBackup(config, file, async () => PASSPHRASE);
const restoreBackup = (config: Config, file: string, passphrase = PASSPHRASE) =>
  restores.restoreBackup(config, file, async () => passphrase);

async function textOf(file: string) {
  const decrypter = new Decrypter();
  decrypter.addPassphrase(PASSPHRASE);
  return gunzipSync(await decrypter.decrypt(readFileSync(file))).toString();
}

async function emptyInstance() {
  const { env, remove } = await emptyStorage();
  onTestFinished(remove);
  return { env, config: parseConfig(env) };
}

async function backedUp() {
  const backend = await backendForTest();
  const { key } = await fillSite(backend, backend.admin);
  const file = path.join(backend.dataDir, 'monday.backup');
  await writeBackup(backend.config, file);
  return { backend, key, file };
}

test('a running instance is restored with its data, locks, PINs and CA, with no token, and with one alert that says so', async () => {
  const { backend, key, file } = await backedUp();
  expect(statSync(file).mode & 0o077).toBe(0);
  const target = await emptyInstance();
  await restoreBackup(target.config, file);

  const restored = await backendForTest({ existing: target.env });
  const oldToken = restored.client(backend.admin.token);
  expect((await oldToken.get('/barriers')).status).toBe(401);
  await restored.restart();
  const { token } = (await signIn(restored, backend.admin.email)).body;
  const seen = await siteAsSeen(restored.client(token));
  expect(
    seen['/alerts'].filter(({ code }: any) => code === 'restored'),
  ).toMatchObject([
    {
      severity: 'critical',
      state: 'active',
      message: expect.stringMatching(/repeat every revocation.*from 20\d\d-/),
    },
  ]);
  expect(withoutRestoreAlerts(seen)).toEqual(await siteAsSeen(backend.admin));
  expect(seen.barriers.map((barrier: any) => barrier.lock)).toEqual([
    'none',
    'emergency',
  ]);
  expect(restored.ca).toBe(backend.ca);
  expect(await pinOpens(restored, key)).toBe(true);
});

test('a back-up taken under traffic holds one moment', async () => {
  const backend = await backendForTest();
  const { db } = backend.context;
  const pair = (id: string) => [
    insert('hubEvents', { id, at: 0 }),
    insert('standings', { id, body: '{}' }),
  ];
  await db.commit(
    Array.from({ length: 20_000 }, (_, n) => pair(`early ${n}`)).flat(),
  );

  const file = path.join(backend.dataDir, 'busy.backup');
  let done = false;
  const backup = writeBackup(backend.config, file).finally(() => (done = true));
  let written = 0;
  while (!done) await db.commit(pair(`late ${written++}`));
  await backup;

  const counts = new Map<string, number>();
  for (const [id] of (await textOf(file)).matchAll(/"(early|late) \d+"/g))
    counts.set(id, (counts.get(id) ?? 0) + 1);
  expect(written).toBeGreaterThan(1);
  expect(new Set(counts.values())).toEqual(new Set([2]));
});

test('a damaged, foreign or newer file restores nothing, and the right one still does', async () => {
  const { file } = await backedUp();
  const whole = readFileSync(file);
  const text = await textOf(file);
  const { config } = await emptyInstance();

  for (const [bytes, message] of [
    [whole.subarray(0, -20), /not a whole back-up/],
    [gzipSync(text.replace(/.*\n$/, '')), /cut short/],
    [Buffer.from('SQLite format 3'), /not a whole back-up/],
    [gzipSync('{}'), /not a back-up/],
    [
      gzipSync(text.replace('"migrations":[', '$&"9999-future",')),
      /newer release/,
    ],
  ] as const) {
    writeFileSync(`${file}.bad`, bytes);
    await expect(restoreBackup(config, `${file}.bad`)).rejects.toThrow(message);
    expect(readdirSync(config.dataDir)).not.toContain('secret.key');
  }
  await expect(restoreBackup(config, file, 'a guess')).rejects.toThrow(
    /passphrase does not open/,
  );
  await expect(restoreBackup(config, `${file}.missing`)).rejects.toThrow(
    /no such file/,
  );
  await expect(
    restoreBackup(
      { ...config, secretKey: 'some other key, long enough' },
      file,
    ),
  ).rejects.toThrow(/^SECRET_KEY/);
  expect(await restoreBackup(config, file)).toBeGreaterThan(20);
});

test('nothing is ever overwritten: no instance by a restore, no file by a back-up', async () => {
  const { backend, file } = await backedUp();
  await expect(writeBackup(backend.config, file)).rejects.toThrow(
    /exists already/,
  );
  await expect(restoreBackup(backend.config, file)).rejects.toThrow(
    /backend is running/,
  );
  await backend.halt();
  await expect(restoreBackup(backend.config, file)).rejects.toThrow(
    /not empty/,
  );
  await expect(
    writeBackup((await emptyInstance()).config, `${file}.2`),
  ).rejects.toThrow(/no database|is empty/);
});

test('reset-password lets a locked-out admin back into a running instance, and is on the record', async () => {
  const backend = await backendForTest();
  const { admin, clock, config } = backend;
  const { secret } = await admin.ok.post('/auth/codes', { password: PASSWORD });
  await admin.ok.post('/auth/codes/confirm', {
    code: codeAt(secret, clock.now()),
  });
  const live = await liveClient(backend, admin.token);

  await expect(
    resetUser(config, 'nobody@example.org', clock.now()),
  ).rejects.toThrow(/No user/);
  const { password } = await resetUser(
    config,
    'Admin@example.org',
    clock.now(),
  );
  await clock.advance(5 * SECOND);
  expect(await live.closed).toBe(4401);
  expect((await signIn(backend, admin.email)).status).toBe(401);

  const { token } = (await signIn(backend, admin.email, { password })).body;
  const { items } = await backend.client(token).ok.get('/activity');
  expect(items).toContainEqual(
    expect.objectContaining({
      subject: 'user',
      userId: null,
      changes: [{ field: 'password', from: null, to: null }],
    }),
  );
});
