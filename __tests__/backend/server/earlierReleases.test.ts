import { cpSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { gunzipSync, gzipSync } from 'node:zlib';
import Sqlite from 'better-sqlite3';
import pg from 'pg';
import { describe, expect, onTestFinished, test } from 'vitest';
import { parseConfig } from '../../../backend/config';
import { sqliteFile } from '../../../backend/database/drivers/sqlite';
import { restoreBackup } from '../../../backend/upkeep/restore';
import { startInbox } from '../../../demo/inbox';
import { version } from '../../../package.json';
import { BACKUP_PASSPHRASE, SECRET_KEY } from '../../fixtures/releases/secrets';
import { depotHub, recordsAsSeen } from '../../fixtures/releases/usedSite';
import { FakeClock } from '../../support/fakeClock';
import { pinOpens, withoutRestoreAlerts } from '../../support/sampleData';
import { emptyStorage } from '../../support/storage';
import { backendForTest, signIn } from './support';

const RELEASES = path.join(__dirname, '../../fixtures/releases');
const stored = readdirSync(RELEASES).filter(name => /^\d/.test(name));
const KIND = process.env.TEST_DATABASE_URL ? 'postgres' : 'sqlite';

const expectedIn = (folder: string) =>
  JSON.parse(readFileSync(path.join(folder, 'expected.json'), 'utf8'));

/** The release's own data folder, or its PostgreSQL database where the tests run on that. */
async function upgraded(release: string, more = {}, addedSql = '') {
  const { env, dataDir, remove } = await emptyStorage();
  onTestFinished(remove);
  cpSync(path.join(RELEASES, release, KIND), dataDir, { recursive: true });
  if (KIND === 'postgres') {
    const client = new pg.Client(env.DATABASE_URL);
    await client.connect();
    await client
      .query(
        readFileSync(path.join(dataDir, 'dump.sql'), 'utf8') +
          `;set search_path = public;${addedSql}`,
      )
      .finally(() => client.end());
  } else {
    new Sqlite(sqliteFile(dataDir)).exec(addedSql).close();
  }
  const expected = expectedIn(dataDir);
  const backend = await backendForTest({
    existing: { ...env, ...(KIND === 'postgres' && { SECRET_KEY }), ...more },
    clock: new FakeClock(expected.now),
  });
  return { ...expected, backend, admin: backend.client(expected.token) };
}

describe.each([...new Set([...stored, version])])('release %s', release => {
  test('its database opens with everything in it', async () => {
    const { backend, admin, seen, controllerKey } = await upgraded(release);
    expect(await recordsAsSeen(admin)).toMatchObject(seen);
    expect((await signIn(backend, 'operator@example.org')).status).toBe(200);
    expect(await pinOpens(backend, controllerKey)).toBe(true);
    expect((await admin.ok.get('/movements?q=x 482')).items).toMatchObject([
      { plate: 'ΙΚΧ-4821' },
    ]);
  });

  test('the messages that waited in it are sent', async () => {
    const inbox = await startInbox();
    onTestFinished(() => inbox.stop());
    const { seen } = await upgraded(release, { SMTP_URL: inbox.smtpUrl });
    for (const { address, waiting } of seen['/recipients']) {
      expect(waiting).toBeGreaterThan(1);
      await expect
        .poll(() => inbox.messages.filter(each => each.to === address).length)
        .toBe(waiting);
    }
  });

  test("its hub's folder still holds the lock, and the events of the outage", async () => {
    const { backend, admin, depot } = await upgraded(release);
    await backend.halt();
    const folder = path.join(backend.dataDir, 'hub');
    const { hub, stop } = depotHub(backend, depot.key, folder);
    onTestFinished(stop);
    expect(hub.unreported).toBe(2);
    await expect
      .poll(() => hub.barrier('depot').relays().inhibit?.on)
      .toBe(true);

    await backend.start();
    await hub.restart();
    await expect.poll(() => hub.unreported).toBe(0);
    const { items } = await admin.ok.get(`/movements?barrierId=${depot.id}`);
    expect(items).toMatchObject([
      { method: 'rfid', result: 'denied' },
      { method: 'rfid', result: 'denied' },
    ]);
    const whenOffline = release === '0.1.0' ? 'exit_only' : 'permissions';
    await expect
      .poll(() => admin.ok.get(`/barriers/${depot.id}`))
      .toMatchObject({
        lock: 'emergency',
        lockConfirmed: true,
        whenOffline,
        offline: { does: whenOffline },
      });
  });

  test('its back-up restores with everything in it', async () => {
    const folder = path.join(RELEASES, release, 'sqlite');
    const { now, token, seen, controllerKey } = expectedIn(folder);
    const { env, remove } = await emptyStorage();
    onTestFinished(remove);
    await restoreBackup(
      parseConfig(env),
      path.join(folder, 'site.backup'),
      async () => BACKUP_PASSPHRASE,
    );

    const backend = await backendForTest({
      existing: env,
      clock: new FakeClock(now),
    });
    expect((await backend.client(token).get('/barriers')).status).toBe(401);
    const { body } = await signIn(backend, 'admin@example.org');
    const records = await recordsAsSeen(backend.client(body.token));
    expect(records['/alerts'][0]).toMatchObject({
      code: 'restored',
      facts: { dataFrom: expect.stringMatching(/^20\d\d-/) },
    });
    expect({
      ...withoutRestoreAlerts(records),
      activity: records.activity.slice(-seen.activity.length),
    }).toMatchObject(seen);
    expect(await pinOpens(backend, controllerKey)).toBe(true);
  });
});

test('restoring a long back-up of 0.1.0 tells how far it is', async () => {
  const { env, dataDir, remove } = await emptyStorage();
  onTestFinished(remove);
  const old = readFileSync(path.join(RELEASES, '0.1.0/sqlite/site.backup'));
  const values = gunzipSync(old)
    .toString()
    .trim()
    .split('\n')
    .map(line => JSON.parse(line));
  const firstRowOf = (table: string) =>
    values.findIndex(value => value.table === table) + 1;
  // A history is long by the span of its numbers, and stems are the cheapest rows.
  values[firstRowOf('movements')][0] = 150_000;
  const stems = Array.from({ length: 100_000 }, (_, n) => [`stem ${n}`, 1]);
  values.at(-1).rows += stems.length;
  const at = firstRowOf('laneStems');
  const lines = [...values.slice(0, at), ...stems, ...values.slice(at)].map(
    value => `${JSON.stringify(value)}\n`,
  );
  const file = path.join(dataDir, 'long.backup');
  writeFileSync(file, gzipSync(lines.join('')));

  const told: string[] = [];
  await restoreBackup(
    parseConfig(env),
    file,
    async () => BACKUP_PASSPHRASE,
    line => told.push(line),
  );
  expect(told.slice(0, 3)).toEqual([
    'Restoring: 100000 rows so far',
    'Upgrading the history: 0% copied',
    'Upgrading the history: 66% copied',
  ]);
});

test('a former tag that release 0.1.0 kept only in its log is exported and erased with its holder', async () => {
  const changes = [
    {
      field: 'credentials',
      from: [{ method: 'rfid', value: 'FFFFFFFF', revoked: false }],
      to: [],
    },
  ];
  const { admin } = await upgraded(
    '0.1.0',
    {},
    `insert into activity (seq, at, kind, action, subject, "subjectId", name, detail)
     select 9000, (select max(at) + 1 from activity), 'edit', 'changed', 'permission', id, "holderName", '${JSON.stringify({ changes })}'
     from permissions where "holderName" = 'Truck 7'`,
  );
  const truck = { by: 'name', value: 'Truck 7' };
  const reads = async () => (await admin.ok.get('/movements?q=FFFFFFFF')).items;
  expect(await reads()).not.toEqual([]);
  expect(
    (await admin.ok.post('/privacy/export', truck)).credentials,
  ).toContainEqual(
    expect.objectContaining({ value: 'FFFFFFFF', until: expect.any(String) }),
  );
  await admin.ok.post('/privacy/erase', truck);
  expect(await reads()).toEqual([]);
});
