import { type Kysely, sql } from 'kysely';
import {
  type CredentialMethod,
  isSecret,
  matchKey,
} from '../../../domain/access/credentials';
import { termsOf } from '../permissionTerms';
import { key, required, spellingsOf } from './columns';

const NEVER = 8.64e15;
const ROWS_PER_STEP = 500;

interface Period {
  since: number;
  until: number | null;
}
interface Shown {
  method: CredentialMethod;
  value: string | null;
}
type Held = Shown & { id: string; key: string };
type Holder = { id: number; permissionId: string; name: string };
interface LoggedEdit {
  at: number;
  action: string;
  changes: { field: string; from: unknown; to: unknown }[];
}

async function createTables(db: Kysely<unknown>): Promise<void> {
  const { bytewise, clustered } = spellingsOf(db);
  const columns = [
    sql`permissions add column person integer not null default 0`,
    sql`permissions add column company text`,
    sql`permissions add column "externalId" text`,
    sql`permissions add column host text`,
    sql`permissions add column "maxEntries" integer`,
    sql`permissions add column "profileIds" text not null default '[]'`,
    sql`permissions add column "expiresAt" bigint not null default 0`,
    sql`permissions add column "companyKey" ${bytewise} not null default ''`,
    sql`holders add column since bigint not null default 0`,
    sql`holders add column until bigint`,
  ];
  for (const column of columns) await sql`alter table ${column}`.execute(db);

  await db.schema
    .createTable('credentialPeriods')
    .addColumn('holder', 'integer', required)
    .addColumn('credentialId', bytewise, required)
    .addColumn('permissionId', bytewise, required)
    .addColumn('method', 'text', required)
    .addColumn('key', bytewise, required)
    .addColumn('value', 'text')
    .addColumn('since', 'bigint', required)
    .addColumn('until', 'bigint')
    .addPrimaryKeyConstraint('credentialPeriodsKey', ['holder', 'credentialId'])
    .execute();
  await db.schema
    .createTable('permissionTerms')
    .addColumn('term', bytewise, required)
    .addColumn('holder', 'integer', required)
    .addPrimaryKeyConstraint('permissionTermsKey', ['holder', 'term'])
    .modifyEnd(clustered)
    .execute();
  await db.schema
    .createTable('entries')
    .addColumn('movementId', bytewise, key)
    .addColumn('permissionId', bytewise, required)
    .addColumn('at', 'bigint', required)
    .execute();
  await db.schema
    .createTable('blocks')
    .addColumn('id', bytewise, key)
    .addColumn('method', 'text', required)
    .addColumn('key', 'text', required)
    .addColumn('value', 'text')
    .addColumn('reason', 'text', required)
    .addColumn('since', 'bigint', required)
    .addColumn('until', 'bigint')
    .addColumn('userName', 'text')
    .execute();
  for (const table of ['profiles', 'holidayCalendar'])
    await db.schema
      .createTable(table)
      .addColumn('id', 'text', key)
      .addColumn('body', 'text', required)
      .execute();
}

const INDEXES = [
  'index "permissionsByHolder" on permissions (holder)',
  'unique index "permissionsByExternalId" on permissions ("externalId") where "externalId" is not null',
  'index "permissionsByCompany" on permissions ("companyKey", words, id)',
  'index "permissionsByExpiry" on permissions ("expiresAt", id, "validFrom", "revokedAt")',
  'index "permissionsByCompanyExpiry" on permissions ("companyKey", "expiresAt", id)',
  'index "permissionsByStart" on permissions ("validFrom", "expiresAt", "revokedAt")',
  'index "revokedPermissions" on permissions ("revokedAt", "expiresAt") where "revokedAt" is not null',
  'index "visitorPasses" on permissions ("validTo") where host is not null',
  'index "holdersByTerm" on "permissionTerms" (term, holder)',
  'index "periodsByKey" on "credentialPeriods" (key)',
  'index "periodsByEnd" on "credentialPeriods" (until) where until is not null',
  'index "entriesByPermission" on entries ("permissionId", at)',
];

function grouped<Row>(
  rows: readonly Row[],
  idOf: (row: Row) => string,
): Map<string, Row[]> {
  const groups = new Map<string, Row[]>();
  for (const row of rows)
    groups.set(idOf(row), [...(groups.get(idOf(row)) ?? []), row]);
  return groups;
}

/** Each name lasted from the logged rename that gave it until the next name, or until the permission was deleted. */
function periodsOfHolders(
  holders: readonly Holder[],
  edits: readonly LoggedEdit[],
  exists: boolean,
): (Holder & Period)[] {
  let until = exists ? null : (edits.at(-1)?.at ?? 0);
  return [...holders].reverse().map(holder => {
    const renamed = edits.findLast(
      ({ at, changes }) =>
        at <= (until ?? NEVER) &&
        changes.some(
          ({ field, to }) => field === 'holderName' && to === holder.name,
        ),
    );
    const period = { ...holder, since: renamed?.at ?? 0, until };
    until = period.since;
    return period;
  });
}

/** Undoes the logged edits, newest first. Release 0.1.0 kept a former credential nowhere else. */
function periodsOfCredentials(
  present: readonly Held[],
  edits: readonly LoggedEdit[],
): (Held & Period)[] {
  const periods = present.map((held): Held & Period => ({
    ...held,
    since: 0,
    until: null,
  }));
  const readable = (list: unknown): Omit<Held, 'id'>[] =>
    ((list ?? []) as Shown[]).flatMap(({ method, value }) =>
      value ? { method, value, key: matchKey(method, value) } : [],
    );
  for (const { at, changes } of [...edits].reverse()) {
    const change = changes.find(({ field }) => field === 'credentials');
    const [removed, added] = [readable(change?.from), readable(change?.to)];
    // One that is in both lists was only revoked or restored.
    for (const each of added.filter(
      one => !removed.some(other => other.key === one.key),
    )) {
      const period = periods.find(
        one => one.key === each.key && one.since === 0,
      );
      if (period) period.since = at;
    }
    for (const each of removed.filter(
      one => !added.some(other => other.key === one.key),
    ))
      periods.push({
        ...each,
        id: `former-${periods.length}`,
        since: 0,
        until: at,
      });
  }
  return periods;
}

async function insertAll(
  db: Kysely<unknown>,
  table: string,
  rows: readonly unknown[][],
): Promise<void> {
  for (let first = 0; first < rows.length; first += ROWS_PER_STEP) {
    const tuples = rows
      .slice(first, first + ROWS_PER_STEP)
      .map(row => sql`(${sql.join(row)})`);
    await sql`insert into ${sql.table(table)} values ${sql.join(tuples)}`.execute(
      db,
    );
  }
}

async function fillTables(db: Kysely<unknown>): Promise<void> {
  const permissions = await sql<
    Parameters<typeof termsOf>[0] & {
      id: string;
      holder: number;
      credentials: string;
    }
  >`select id, holder, credentials, words, plates, "otherValues", "profileIds" from permissions`.execute(
    db,
  );
  const holders =
    await sql<Holder>`select id, "permissionId", name from holders order by id`.execute(
      db,
    );
  const log = await sql<{
    subjectId: string;
    at: number;
    action: string;
    detail: string | null;
  }>`
    select "subjectId", at, action, detail from activity
    where kind = 'edit' and subject = 'permission' order by seq`.execute(db);
  const credentials = new Map(
    permissions.rows.map(row => [row.id, row.credentials]),
  );
  const logged = grouped(log.rows, row => row.subjectId);

  const periods: unknown[][] = [];
  for (const [id, names] of grouped(holders.rows, row => row.permissionId)) {
    const edits = (logged.get(id) ?? []).map(({ at, action, detail }) => ({
      at,
      action,
      changes: [],
      ...(JSON.parse(detail ?? '{}') as Partial<LoggedEdit>),
    }));
    const present = JSON.parse(credentials.get(id) ?? '[]') as Held[];
    const held = periodsOfCredentials(present, edits);
    for (const holder of periodsOfHolders(names, edits, credentials.has(id))) {
      if (holder.since > 0 || holder.until !== null)
        await sql`update holders set since = ${holder.since}, until = ${holder.until} where id = ${holder.id}`.execute(
          db,
        );
      for (const each of held) {
        const since = Math.max(each.since, holder.since);
        const until = Math.min(each.until ?? NEVER, holder.until ?? NEVER);
        const value = isSecret(each.method) ? null : each.value;
        if (since < until)
          periods.push([
            holder.id,
            each.id,
            id,
            each.method,
            each.key,
            value,
            since,
            until === NEVER ? null : until,
          ]);
      }
    }
  }
  await insertAll(db, 'credentialPeriods', periods);
  await insertAll(
    db,
    'permissionTerms',
    permissions.rows.flatMap(row =>
      termsOf(row).map(term => [term, row.holder]),
    ),
  );
}

export async function up(db: Kysely<unknown>): Promise<void> {
  await createTables(db);
  await sql`update permissions set person = holder, "expiresAt" = coalesce("validTo", ${sql.lit(NEVER)}),
    credentials = replace(credentials, '"revoked":', '"addedAt":null,"revokedAt":null,"revoked":')`.execute(
    db,
  );
  await fillTables(db);
  for (const index of INDEXES) await sql.raw(`create ${index}`).execute(db);
}
