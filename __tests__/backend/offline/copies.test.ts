import {
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { DAY, toIso } from '../../../domain/time';
import { diskStore, type Store } from '../../../hub';
import { offlineSite } from '../../support/offlineSite';

type Site = Awaited<ReturnType<typeof offlineSite>>;

function watchParts(site: Site) {
  const parts: any[] = [];
  site.link.onSent = message => message.type === 'copy' && parts.push(message);
  return parts;
}

async function permitMany({ backend, barrierId }: Site, count: number) {
  const { permissionWriter } = backend.services;
  const { edits } = await permissionWriter.plan(
    Array.from({ length: count }, (_, number) => ({
      fields: {
        holderName: `Holder ${number}`,
        holderKind: 'person',
        credentials: [{ method: 'rfid', value: `TAG${number}` }],
        targets: [barrierId],
        validFrom: '2027-01-01T00:00:00Z',
      },
    })),
  );
  await permissionWriter.commit(null, edits);
}

async function moveToDisk(site: Site) {
  const folder = mkdtempSync(join(tmpdir(), 'hub-'));
  let store: Store | undefined;
  async function restart(meanwhile = () => {}) {
    await site.hub.stop();
    store?.close();
    meanwhile();
    site.hub.store = store = diskStore(folder);
    site.hub.start();
  }
  onTestFinished(async () => {
    await site.hub.stop();
    store?.close();
    rmSync(folder, { recursive: true });
  });
  await restart();
  await site.reconnect();
  const bytes = () =>
    readdirSync(folder)
      .map(name => readFileSync(join(folder, name), 'latin1'))
      .join();
  return { folder, restart, bytes };
}

test("an edit sends only itself, and another hub's permission sends nothing", async () => {
  const site = await offlineSite();
  await permitMany(site, 120);
  const far = await site.admin.ok.post('/barriers', {
    controllerId: (await site.admin.ok.post('/controllers', { name: 'Hub 2' }))
      .id,
    ...{ channel: 'far', name: 'Far gate', type: 'gate', lat: 53, lng: 10 },
  });
  await site.copied();
  const parts = watchParts(site);

  await site.permit('rfid', 'FAR', { targets: [far.id] });
  await site.copied();
  expect(parts).toEqual([]);

  await site.permit('rfid', 'NEAR');
  await site.copied();
  expect(parts).toMatchObject([
    { whole: false, records: [{ kind: 'credential' }] },
  ]);
  expect(JSON.stringify(parts).length).toBeLessThan(2000);

  await site.cut();
  await site.backend.restart();
  await site.reconnect();
  expect(parts.slice(1)).toMatchObject([{ whole: false, records: [] }]);
});

test('the console says which hub a revocation and a block have not reached, and what that hub would do', async () => {
  const site = await offlineSite();
  const { admin, barrierId, backend } = site;
  const { id } = await site.permit('rfid', 'A1');
  const untouched = await site.permit('rfid', 'B2');
  await site.cut();
  const { asOf, lapsesAt, upToDate } = (await site.controller()).copy;
  expect(upToDate).toBe(true);
  expect(lapsesAt).toBe(toIso(Date.parse(asOf) + 7 * DAY));
  expect((await admin.ok.get(`/barriers/${barrierId}`)).offline).toEqual({
    does: 'permissions',
    until: lapsesAt,
  });

  await admin.ok.put(`/permissions/${id}`, { revoked: true });
  await site.permit('rfid', 'NEW');
  const block = await admin.ok.post('/blocks', {
    method: 'rfid',
    value: 'C3',
    reason: 'Lost',
  });
  await site.wait(2000);
  await backend.restart();
  await site.copied();
  const paths = [`/permissions/${id}/reach`, `/blocks/${block.id}/reach`];
  const ask = (value: string) =>
    admin.ok.post('/permissions/check', { barrierId, method: 'rfid', value });
  for (const path of paths)
    expect(await admin.ok.get(path)).toMatchObject({
      hubs: 1,
      reached: 0,
      missing: [{ name: 'Hub 1', upToDate: false, asOf }],
    });
  expect(
    (await admin.ok.get(`/permissions/${untouched.id}/reach`)).reached,
  ).toBe(1);
  expect(await ask('A1')).toMatchObject({
    result: 'granted',
    holderName: 'Delivery van 4',
    fromCopy: { asOf },
  });
  expect((await ask('NEW')).reasonCode).toBe('unknown_credential');

  await site.reconnect();
  await site.wait(2000);
  for (const path of paths)
    expect(await admin.ok.get(path)).toEqual({
      hubs: 1,
      reached: 1,
      missing: [],
    });
  expect(await ask('A1')).toMatchObject({
    reasonCode: 'revoked',
  });
  await site
    .soon(() =>
      backend.context.db.read.selectFrom('copyChanges').selectAll().execute(),
    )
    .toEqual([]);
});

test('a backend that does not know the copy, as after a restore, replaces it whole or not at all', async () => {
  const site = await offlineSite();
  const { backend, link } = site;
  await permitMany(site, 120);
  await site.cut();
  await moveToDisk(site);
  await site.wait(2000);
  await site.cut();
  await backend.restart();
  const { read } = backend.context.db;
  const saved = await read
    .selectFrom('hubCopies')
    .selectAll()
    .executeTakeFirstOrThrow();
  await site.reconnect();
  const { id } = await site.permit('rfid', 'LATER');
  await site.cut();

  // The database goes back to before that permission, with no record of a change.
  await backend.restart();
  await backend.context.db.commit([
    {
      kind: 'query',
      async run(db) {
        await db
          .deleteFrom('credentialKeys')
          .where('permissionId', '=', id)
          .execute();
        await db.deleteFrom('copyChanges').execute();
        await db.updateTable('hubCopies').set(saved).execute();
      },
    },
  ]);
  await backend.restart();

  link.onDelivered = ({ type, first }) => {
    if (type !== 'copy' || first) return;
    link.down = true;
    link.cut();
  };
  link.down = false;
  await site.wait(6000);
  await site.soon(() => link.down).toBe(true);
  link.onDelivered = undefined;
  expect((await site.controller()).copy.upToDate).toBe(false);
  expect(await site.present('rfid', 'LATER')).toBe(true);

  await site.reconnect();
  await site.cut();
  expect(await site.present('rfid', 'LATER')).toBe(false);
  expect(await site.present('rfid', 'TAG119')).toBe(true);
});

test("the hub's files hold no name and no credential, and erasure reaches them", async () => {
  const site = await offlineSite();
  const { bytes, restart } = await moveToDisk(site);
  const { id } = await site.admin.ok.post('/permissions', {
    holderName: 'Night porter',
    holderKind: 'person',
    company: 'Harbour Logistics',
    credentials: [
      { method: 'plate', value: 'HH-ZZ-4711' },
      { method: 'pin', value: '48217753' },
      { method: 'qr', value: 'pass-2027' },
    ],
    targets: [site.barrierId],
    validFrom: '2027-01-01T00:00:00Z',
  });
  await site.copied();
  expect(await site.pass('pin', '48217753')).toBe(true);
  const storedPin = site.backend.context.secrets.digest('48217753');
  expect(bytes()).toContain(id);
  for (const text of [
    'porter',
    'Harbour',
    'ZZ-4711',
    'ZZ4711',
    '48217753',
    storedPin,
    'pass-2027',
  ])
    expect(bytes()).not.toContain(text);

  await site.cut();
  await restart();
  expect(await site.pass('qr', 'pass-2027')).toBe(true);
  await site.reconnect();
  await site.admin.ok.post('/privacy/erase', {
    by: 'name',
    value: 'Night porter',
  });
  await site.copied();
  await site.wait(6000);
  expect(bytes()).not.toContain(id);
});

test('a damaged copy decides nothing, and is replaced', async () => {
  const site = await offlineSite();
  await site.permit('rfid', 'A1');
  const { folder, restart } = await moveToDisk(site);
  await site.cut();
  await restart(() =>
    writeFileSync(join(folder, 'copy.sqlite'), 'x'.repeat(9000)),
  );
  expect(await site.present('rfid', 'A1')).toBe(false);
  await site.reconnect();
  await site.cut();
  expect(await site.present('rfid', 'A1')).toBe(true);
});

test('a hub that asks for no copy gets none, shows as exit-only and counts as reached', async () => {
  const site = await offlineSite();
  const { id } = await site.permit('rfid', 'A1');
  await site.cut();
  const { options } = site.hub.run.hub.link;
  const hello = options.hello();
  options.hello = () => ({ ...hello, copy: undefined });
  const parts = watchParts(site);
  await site.reconnect();
  await site.admin.ok.put(`/permissions/${id}`, { revoked: true });
  await site.copied();

  expect(parts).toEqual([]);
  expect((await site.controller()).copy).toBeNull();
  expect(
    (await site.admin.ok.get(`/barriers/${site.barrierId}`)).offline.does,
  ).toBe('exit_only');
  expect((await site.admin.ok.get(`/permissions/${id}/reach`)).reached).toBe(1);
});
