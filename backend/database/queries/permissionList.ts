import { type SelectQueryBuilder, sql, type SqlBool } from 'kysely';
import type { Database } from '..';
import type { PermissionStatus } from '../../../domain/permission';
import type { Span } from '../../../domain/siteTime';
import { profileTerm, termOf } from '../permissionTerms';
import type { Tables } from '../tables';
import type { PermissionRow } from '../tables/permissions';
import { rowsOf } from './streams';

export interface PermissionSearch {
  /** A row matches if one of these columns contains its text. Left out, every row does. */
  contains?: ['words' | 'plates' | 'otherValues', string][];
  companyKey?: string;
  profileId?: string;
  status?: PermissionStatus;
  /** Not ended yet, but by this time. */
  endsBy?: number;
  /** Visitor passes that are valid for some of this span. */
  visiting?: Span;
  now: number;
}

const SORTED_BY = {
  name: ['words', 'id'],
  company: ['companyKey', 'words', 'id'],
  validTo: ['expiresAt', 'id'],
} as const;

export interface PermissionOrder {
  by: keyof typeof SORTED_BY;
  direction: 'asc' | 'desc';
  after: Pick<
    PermissionRow,
    'words' | 'id' | 'companyKey' | 'expiresAt'
  > | null;
}

type Selection = SelectQueryBuilder<Tables, 'permissions', object>;
type Holders = SelectQueryBuilder<Tables, never, { holder: number }>;

/** With more matches than this, reading in the list's order fills a page sooner than sorting them. */
const FEW = 500;
const LAST_CHARACTER = '\u{10FFFF}';

/** Indexed look-ups, each of which finds at least every row that matches the search. */
function shortcutsOf(db: Database, search: PermissionSearch): Holders[] {
  const { contains, profileId, visiting, status, endsBy, now } = search;
  const terms = db.longRead.selectFrom('permissionTerms').select('holder');
  const rows = db.longRead.selectFrom('permissions').select('holder');
  const texts = contains?.map(([, text]) => termOf(text.trim()));
  const shortcuts = [
    texts &&
      terms.where(({ or, between }) =>
        or(texts.map(text => between('term', text, text + LAST_CHARACTER))),
      ),
    profileId && terms.where('term', '=', profileTerm(profileId)),
    visiting &&
      rows.where('host', 'is not', null).where('validTo', '>', visiting.start),
    endsBy && rows.where('endsAt', '>', now).where('endsAt', '<=', endsBy),
    status === 'expired' && rows.where('expiresAt', '<=', now),
    status === 'revoked' && rows.where('revokedAt', 'is not', null),
    status === 'upcoming' && rows.where('validFrom', '>', now),
  ];
  return shortcuts.filter(Boolean) as Holders[];
}

function testsOf(db: Database, search: PermissionSearch): unknown[] {
  const { contains, companyKey, profileId, status, endsBy, visiting, now } =
    search;
  const position = sql.raw(db.kind === 'sqlite' ? 'instr' : 'strpos');
  const has = (column: string, text: string): unknown =>
    sql`${position}(${sql.ref(column)}, ${text}) > 0`;
  const unrevoked = sql`"revokedAt" is null`;
  const unended = sql`${unrevoked} and "expiresAt" > ${now}`;
  const byStatus = {
    revoked: sql`"revokedAt" is not null`,
    expired: sql`${unrevoked} and "expiresAt" <= ${now}`,
    upcoming: sql`${unended} and "validFrom" > ${now}`,
    active: sql`${unended} and "validFrom" <= ${now}`,
  };
  const found = contains?.map(([column, text]) => has(column, text));
  return [
    found && sql`(${sql.join([sql`false`, ...found], sql` or `)})`,
    companyKey && sql`"companyKey" = ${companyKey}`,
    profileId && has('profileIds', profileId),
    status && byStatus[status],
    endsBy && sql`${unended} and "expiresAt" <= ${endsBy}`,
    visiting &&
      sql`host is not null and "validFrom" < ${visiting.end} and "expiresAt" > ${visiting.start}`,
  ].filter(Boolean);
}

async function matching(
  db: Database,
  search: PermissionSearch,
): Promise<{ rows: Selection }> {
  const tests = testsOf(db, search);
  for (const shortcut of shortcutsOf(db, search)) {
    const found = await shortcut.limit(FEW + 1).execute();
    if (found.length > FEW) continue;
    const holders = found.map(({ holder }) => sql.lit(holder));
    tests.push(sql`holder in (${sql.join([sql.lit(0), ...holders])})`);
    break;
  }
  const rows = db.longRead.selectFrom('permissions');
  const all = sql<SqlBool>`${sql.join(tests, sql` and `)}`;
  // Wrapped, because Kysely refuses to let a query be awaited.
  return { rows: tests.length > 0 ? rows.where(all) : rows };
}

export async function findPermissions(
  db: Database,
  search: PermissionSearch,
  { by, direction, after }: PermissionOrder,
  limit: number,
): Promise<PermissionRow[]> {
  const columns = SORTED_BY[by];
  let { rows } = await matching(db, search);
  if (after) {
    const [names, values] = [
      sql.join(columns.map(column => sql.ref(column))),
      sql.join(columns.map(column => after[column])),
    ];
    const beyond = sql.raw(direction === 'asc' ? '>' : '<');
    rows = rows.where(sql<SqlBool>`(${names}) ${beyond} (${values})`);
  }
  for (const column of columns) rows = rows.orderBy(column, direction);
  return rows.selectAll().limit(limit).execute();
}

/** All less the others, which are found by index: SQLite counts a whole table without reading its rows. `+ 0` steers it to those indexes. */
async function countActive(db: Database, now: number): Promise<number> {
  const others = [
    sql`"expiresAt" <= ${now}`,
    sql`"expiresAt" + 0 > ${now} and "revokedAt" >= 0`,
    sql`"expiresAt" + 0 > ${now} and "revokedAt" is null and "validFrom" > ${now}`,
  ].map(test => sql`(select count(*) from permissions where ${test})`);
  const [row] = await rowsOf<{ count: number }>(
    db,
    sql`select (select count(*) from permissions) - ${sql.join(others, sql` - `)} as count`,
  );
  return row?.count ?? 0;
}

export async function countPermissions(
  db: Database,
  search: PermissionSearch,
): Promise<number> {
  if (search.status === 'active' && testsOf(db, search).length === 1)
    return countActive(db, search.now);
  const { rows } = await matching(db, search);
  const { count } = await rows
    .select(({ fn }) => fn.countAll<number>().as('count'))
    .executeTakeFirstOrThrow();
  return count;
}

export function companies(
  db: Database,
): Promise<{ name: string; count: number }[]> {
  // One row spells each name, so that the others are counted in the index alone.
  const name = sql<string>`(select company from permissions as one
    where one."companyKey" = permissions."companyKey" order by words, id limit 1)`;
  return db.longRead
    .selectFrom('permissions')
    .select(({ fn }) => [name.as('name'), fn.countAll<number>().as('count')])
    .where('companyKey', '>', '')
    .groupBy('companyKey')
    .orderBy('companyKey')
    .limit(2000)
    .execute();
}

/** The permissions that name this barrier or group and have not ended: how many, and the first few. */
export async function permissionsTargeting(
  db: Database,
  targetId: string,
  now: number,
): Promise<{ count: number; some: { id: string; name: string }[] }> {
  const rows = await db.longRead
    .selectFrom('permissions')
    .select([
      'id',
      'holderName as name',
      sql<number>`count(*) over ()`.as('count'),
    ])
    .where('targets', 'like', `%"${targetId}"%`)
    .where('revokedAt', 'is', null)
    .where('expiresAt', '>', now)
    .limit(5)
    .execute();
  return {
    count: rows[0]?.count ?? 0,
    some: rows.map(({ id, name }) => ({ id, name })),
  };
}
