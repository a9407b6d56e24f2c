import { readFileSync } from 'node:fs';
import path from 'node:path';
import { SMTPServer } from 'smtp-server';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import { bundle, run, serve } from '../support/command';
import { freePort } from '../support/freePort';
import { startPostgres } from '../support/postgres';
import {
  fillSite,
  pinOpens,
  siteAsSeen,
  withoutRestoreAlerts,
} from '../support/sampleData';
import { emptyStorage } from '../support/storage';

const SECRET_KEY = 'one key for both backends';
const command = bundle();
let server: Awaited<ReturnType<typeof startPostgres>>;

beforeAll(async () => {
  server = await startPostgres();
});
afterAll(async () => {
  command.remove();
  await server.stop();
});

async function storage(serverUrl = server.url) {
  const { env, remove } = await emptyStorage(serverUrl);
  onTestFinished(remove);
  return { ...env, BACKUP_PASSPHRASE: 'a test passphrase' };
}

function start(env: Parameters<typeof serve>[1]) {
  const backend = serve(command.file, env);
  onTestFinished(async () => void (await backend.kill()));
  return backend;
}

async function activeAndStandby(more = {}) {
  const env = { ...(await storage()), SECRET_KEY, ...more };
  const active = start(env);
  const site = await active.ready();
  const standby = start({ ...env, DATA_DIR: (await storage('')).DATA_DIR });
  await standby.says(/standby/);
  return { env, active, standby, site, admin: await site.signIn() };
}

test('a standby takes over from a killed backend, with locks, tokens and unsent messages', async () => {
  const smtpPort = await freePort();
  const { active, standby, site, admin } = await activeAndStandby({
    SMTP_URL: `smtp://127.0.0.1:${smtpPort}`,
    MAIL_FROM: 'gates@example.org',
  });
  const { key } = await fillSite(site, admin);
  await admin.ok.post('/commands', { action: 'emergency_lock', site: true });
  const { barriers } = await siteAsSeen(admin);
  expect(standby.output()).not.toContain('Console');

  const killed = active.kill();
  const mailedTo: string[] = [];
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    onData(stream, { envelope }, done) {
      mailedTo.push(...envelope.rcptTo.map(to => to.address));
      stream.resume().on('end', done);
    },
  }).on('error', () => {});
  smtp.listen(smtpPort, '127.0.0.1');
  onTestFinished(() => void smtp.close());
  await killed;

  const successor = await standby.ready();
  expect((await siteAsSeen(successor.client(admin.token))).barriers).toEqual(
    barriers,
  );
  await expect
    .poll(() => mailedTo, { timeout: 15_000 })
    .toEqual(['desk@example.org']);
  expect(await pinOpens(successor, key)).toBe(false);
});

test(
  'a backend that hangs is replaced, and exits without a write when it wakes',
  { timeout: 60_000 },
  async () => {
    const { active, standby, admin } = await activeAndStandby();
    await admin.ok.put('/settings', { siteName: 'Before' });
    active.child.kill('SIGSTOP');
    const late = admin
      .put('/settings', { siteName: 'From the deposed backend' })
      .then(
        answer => answer.status,
        () => 'no answer',
      );

    const successor = (await standby.ready()).client(admin.token);
    expect(await active.kill('SIGCONT')).toBe(1);
    expect(await late).not.toBe(200);
    expect(
      (await successor.ok.get('/activity')).items.filter(
        (entry: any) => entry.subject === 'settings',
      ),
    ).toHaveLength(1);
  },
);

test('a standby with another key is refused at once', async () => {
  const env = await storage();
  await start(env).ready();
  const standby = start({ ...env, SECRET_KEY });
  expect(await standby.exited).toBe(1);
  expect(standby.output()).toMatch(/^SECRET_KEY: .*\n$/);
});

test('a crash of PostgreSQL loses nothing that was acknowledged', async () => {
  const env = await storage();
  const first = start(env);
  const admin = await (await first.ready()).signIn();
  const saved: string[] = [];
  const traffic = (async () => {
    for (;;)
      saved.push(
        (await admin.ok.post('/controllers', { name: `Hub ${saved.length}` }))
          .id,
      );
  })().catch(() => {});
  await expect
    .poll(() => saved.length, { timeout: 15_000 })
    .toBeGreaterThan(20);

  await server.crash();
  await traffic;
  expect(await first.exited).toBe(1);
  const tooEarly = start(env);
  await tooEarly.exited;
  await server.start();
  expect(tooEarly.output()).toMatch(/^DATABASE_URL: Cannot connect.*\n$/);

  const { items } = await (
    await start(env).ready()
  )
    .client(admin.token)
    .ok.get('/controllers');
  expect(items.map((controller: any) => controller.id)).toEqual(
    expect.arrayContaining(saved),
  );
});

test(
  'a back-up moves an instance from SQLite to PostgreSQL and back',
  { timeout: 120_000 },
  async () => {
    let env = await storage('');
    let site = await start(env).ready();
    const admin = await site.signIn();
    const { key } = await fillSite(site, admin);
    const secretKey = readFileSync(path.join(env.DATA_DIR, 'secret.key'));

    for (const target of [await storage(), await storage('')]) {
      const before = withoutRestoreAlerts(
        await siteAsSeen(await site.signIn()),
      );
      const file = path.join(env.DATA_DIR, 'moving.backup');
      await run(command.file, ['backup', file], env).says(/Backed up/);
      expect(await run(command.file, ['restore', file], target).exited).toBe(0);
      env = target;
      site = await start(env).ready();
      expect(
        withoutRestoreAlerts(await siteAsSeen(await site.signIn())),
      ).toEqual(before);
      expect(readFileSync(path.join(env.DATA_DIR, 'secret.key'))).toEqual(
        secretKey,
      );
      expect(await pinOpens(site, key)).toBe(true);
    }
  },
);
