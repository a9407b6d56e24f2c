import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { query } from '../../backend/database/change';
import { permitSite } from '../support/permitSite';

type Site = Awaited<ReturnType<typeof permitSite>>;

const KEY_COLUMNS = {
  permissions: ['credentials', 'plates', 'otherValues'],
  credentialKeys: ['key'],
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
