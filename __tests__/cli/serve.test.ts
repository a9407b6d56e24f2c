import { once } from 'node:events';
import {
  readdirSync,
  readFileSync,
  rmSync,
  statSync,
  writeFileSync,
} from 'node:fs';
import { createServer, type AddressInfo } from 'node:net';
import path from 'node:path';
import { afterAll, expect, onTestFinished, test } from 'vitest';
import { ADMIN, bundle, run, serve } from '../support/command';
import { liveClient } from '../support/liveClient';
import { emptyStorage } from '../support/storage';

const command = bundle();
afterAll(command.remove);

async function instance() {
  const { env, dataDir, remove } = await emptyStorage('');
  onTestFinished(remove);
  function start(more = {}) {
    const backend = serve(command.file, { ...env, ...more });
    onTestFinished(async () => void (await backend.kill()));
    return backend;
  }
  async function refusal(more = {}) {
    const backend = start(more);
    expect(await backend.exited).toBe(1);
    return backend.output();
  }
  return { env, dataDir, start, refusal };
}

test('a first start prints a password once, keeps its files private, and stops cleanly on SIGTERM', async () => {
  const { start, refusal, dataDir } = await instance();
  const first = start({ ADMIN_PASSWORD: '' });
  const site = await first.ready();
  const admin = await site.signIn({
    email: ADMIN.email,
    password: (await first.says(/password: (\S+)/))[1]!,
  });
  await admin.ok.put('/settings', { siteName: 'Depot' });
  // Statistics are read on the thread, which must also work from the bundle.
  expect(
    (await admin.ok.get('/stats?from=2027-01-01&to=2027-01-02')).granted,
  ).toBe(0);

  const names = readdirSync(dataDir, { recursive: true }) as string[];
  expect(names).toEqual(
    expect.arrayContaining([
      'secret.key',
      'barrier-access.sqlite-wal',
      'tls/ca.key',
    ]),
  );
  expect(
    names.filter(name => statSync(path.join(dataDir, name)).mode & 0o077),
  ).toEqual([]);
  expect(await refusal()).toMatch(
    /^DATA_DIR: Another backend is running on .*\n$/,
  );

  const stalled = await liveClient(site, admin.token);
  stalled.socket.pause();
  expect(await first.kill('SIGTERM')).toBe(0);
  expect(readdirSync(dataDir)).not.toContain('barrier-access.sqlite-wal');

  const second = start({ ADMIN_PASSWORD: '' });
  expect(
    (await (await second.ready()).client(admin.token).ok.get('/settings'))
      .siteName,
  ).toBe('Depot');
  expect(second.output()).not.toContain('password');
});

test('a bad setting or a taken port is one line, and uses up no first password', async () => {
  const { refusal, dataDir } = await instance();
  const other = createServer().listen(0, '127.0.0.1');
  await once(other, 'listening');
  onTestFinished(() => void other.close());
  const PORT = String((other.address() as AddressInfo).port);
  expect(await refusal({ PORT, ADMIN_PASSWORD: '' })).toMatch(
    /^PORT: \d+ is in use.*\n$/,
  );

  writeFileSync(path.join(dataDir, '.env'), 'PUBLIC_URL=gates.example.org\n');
  expect(await refusal()).toMatch(/^PUBLIC_URL: Use a URL like .*\n$/);
});

test('a secret key that does not fit the database is refused, and a lost one is not replaced', async () => {
  const { start, refusal, dataDir } = await instance();
  const first = start();
  await first.ready();
  await first.kill();
  expect(await refusal({ SECRET_KEY: 'some other key, long enough' })).toMatch(
    /^SECRET_KEY: .*\n$/,
  );

  const keyFile = path.join(dataDir, 'secret.key');
  const SECRET_KEY = readFileSync(keyFile, 'utf8').trim();
  rmSync(keyFile);
  expect(await refusal()).toMatch(/^SECRET_KEY: /);
  await (await start({ SECRET_KEY }).ready()).signIn();
});

test(
  'backup, restore and reset-password run from the command, and the first two want a passphrase',
  { timeout: 90_000 },
  async () => {
    const [source, target] = [await instance(), await instance()];
    await source.start().ready();
    const file = path.join(source.dataDir, 'monday.backup');
    for (const [name, { env }] of [
      ['backup', source],
      ['restore', target],
    ] as const) {
      const unasked = run(command.file, [name, file], env);
      expect(await unasked.exited).toBe(1);
      expect(unasked.output()).toMatch(/^[^\n]*BACKUP_PASSPHRASE[^\n]*\n$/);
      const given = { ...env, BACKUP_PASSPHRASE: 'a test passphrase' };
      expect(await run(command.file, [name, file], given).exited).toBe(0);
    }
    const [, password] = await run(
      command.file,
      ['reset-password', ADMIN.email],
      target.env,
    ).says(/New password: (\S+)\n/);
    const admin = await (
      await target.start().ready()
    ).signIn({ email: ADMIN.email, password: password! });
    expect((await admin.ok.get('/users')).items).toHaveLength(1);
  },
);
