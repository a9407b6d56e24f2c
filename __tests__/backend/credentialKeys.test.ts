import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { query } from '../../backend/database/change';
import { up } from '../../backend/database/migrations/0011-credential-keys';
import { permitSite } from '../support/permitSite';

type Site = Awaited<ReturnType<typeof permitSite>>;

const KEY_COLUMNS = {
  permissions: ['credentials', 'plates', 'otherValues'],
  credentialKeys: ['key'],
  credentialPeriods: ['key', 'value'],
  permissionTerms: ['term'],
  movements: ['credentialKey', 'plate', 'reading'],
};

/** Puts a text that today's rules would never store in place of one that they did. */
function storeAs(site: Site, stored: string, text: string) {
  return site.backend.context.db.commit(
    Object.entries(KEY_COLUMNS).flatMap(([table, columns]) =>
      columns.map(column =>
        query(db =>
          sql`update ${sql.table(table)} set ${sql.ref(column)} = replace(${sql.ref(column)}, ${stored}, ${text})`.execute(
            db,
          ),
        ),
      ),
    ),
  );
}

async function upgrade(site: Site) {
  await site.backend.context.db.commit([query(db => up(db as any))]);
  await site.backend.restart();
  await site.reconnect();
}

async function keysIn(site: Site, table: string, column: string) {
  const { rows } = await sql<{ key: string }>`
    select ${sql.ref(column)} as key from ${sql.table(table)}`.execute(
    site.backend.context.db.read,
  );
  return rows.map(({ key }) => key);
}

async function heldTwice(site: Site) {
  const { items } = await site.admin.ok.get('/alerts?archived=false');
  return items.filter(({ code }: any) => code === 'credential_held_twice');
}

test('a start reports a credential that two permissions hold, until one of them is revoked', async () => {
  const site = await permitSite();
  const first = await site.permit('plate', 'IKX4821');
  const second = await site.permit('plate', 'STANDIN1');
  await storeAs(site, 'STANDIN1', 'IKX4821');
  await site.backend.restart();
  await site.backend.restart();
  expect(await heldTwice(site)).toMatchObject([
    { severity: 'warning', facts: { heldTwice: [[first.id, second.id]] } },
  ]);

  await site.admin.ok.put(`/permissions/${second.id}`, { revoked: true });
  await site.backend.restart();
  expect(await heldTwice(site)).toEqual([]);
});

const GREEK = 'ΙΚΧ4821';

test('a plate that 0.1.0 stored in Greek opens for its Latin twin, and is found with its history', async () => {
  const site = await permitSite();
  const { id } = await site.permit('plate', 'STANDIN');
  await site.present('anpr', 'STANDIN');
  await storeAs(site, 'STANDIN', GREEK);
  await upgrade(site);

  expect(await site.reasons('anpr', 'IKX4821', GREEK)).toEqual(
    Array(2).fill('valid_permission'),
  );
  const found = async (path: string) => (await site.admin.ok.get(path)).items;
  expect(await found('/movements?q=kx48')).toHaveLength(3);
  expect(await found('/permissions?q=kx48')).toMatchObject([
    { id, credentials: [{ value: GREEK }] },
  ]);
  expect(await keysIn(site, 'credentialPeriods', 'key')).toEqual([
    'plate:IKX4821',
  ]);
  expect(await heldTwice(site)).toEqual([]);
});

test('twins in one permission become one credential, and twins in two are reported', async () => {
  const site = await permitSite();
  const both = await site.permit('plate', undefined, {
    credentials: ['STANDIN', 'IKX4821'].map(value => ({
      method: 'plate',
      value,
    })),
  });
  const latin = await site.permit('plate', 'A123BC');
  const cyrillic = await site.permit('plate', 'OTHER');
  await storeAs(site, 'STANDIN', GREEK);
  await storeAs(site, 'OTHER', 'А123ВС');
  await upgrade(site);

  expect(
    await site.admin.ok.put(`/permissions/${both.id}`, { holderName: 'Van 5' }),
  ).toMatchObject({ credentials: [{ value: GREEK }] });
  expect(await heldTwice(site)).toMatchObject([
    { facts: { heldTwice: [[latin.id, cyrillic.id]] } },
  ]);
  expect(await site.reasons('anpr', 'A123BC')).toEqual(['valid_permission']);
});

test("a pasted tag that never matched now does, and a caller's history gets their true number", async () => {
  const site = await permitSite();
  const { id } = await site.permit('rfid', 'STANDIN');
  await site.present('phone', '491705550101');
  await storeAs(site, 'STANDIN', '\u202d04\u2011A1\u202c');
  await storeAs(site, 'phone:+49', 'phone:+4949');
  await upgrade(site);

  expect(await keysIn(site, 'movements', 'credentialKey')).toEqual([
    'phone:+491705550101',
  ]);
  expect(await site.reasons('rfid', '04A1')).toEqual(['valid_permission']);
  expect(await site.admin.ok.get(`/permissions/${id}`)).toMatchObject({
    credentials: [{ value: '04-A1' }],
  });
});
