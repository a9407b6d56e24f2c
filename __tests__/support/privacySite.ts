import type { Backend } from '../../backend';
import { alertingSite } from './alertingSite';

/** A site with holders who pass, and a view into everything that its database keeps. */
export async function privacySite(env: Record<string, string> = {}) {
  const site = await alertingSite({ north: {}, south: {} }, env);
  return Object.assign(site, {
    permit: (
      holderName: string,
      credentials: Record<string, string>,
      more: object = {},
    ) =>
      site.admin.ok.post('/permissions', {
        holderName,
        holderKind: 'person',
        targets: [site.ids.north],
        validFrom: '2027-01-01T00:00:00Z',
        credentials: Object.entries(credentials).map(([method, value]) => ({
          method,
          value,
        })),
        ...more,
      }),
    pass: (method: string, value: string) =>
      site.hub.read('north', { method, value }),
    privacy: (action: string, query: object) =>
      site.admin.ok.post(`/privacy/${action}`, query),
    tables: () => tablesOf(site.backend),
  });
}

/** Every row of every table, so that a table added later is searched too. */
export async function tablesOf({
  context: { db },
}: Pick<Backend, 'context'>): Promise<Record<string, any[]>> {
  const tables = await db.read.introspection.getTables();
  return Object.fromEntries(
    await Promise.all(
      tables.map(async ({ name }) => [
        name,
        await db.read
          .selectFrom(name as 'alerts')
          .selectAll()
          .execute(),
      ]),
    ),
  );
}
