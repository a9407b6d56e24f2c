import { CompiledQuery, type Kysely } from 'kysely';
import type { Database } from '..';
import { quoted } from '../batches';
import { type Change, insert, query, updateRows } from '../change';
import type { Tables } from '../tables';
import type { HolderRow } from '../tables/history';
import type { CredentialPeriodRow, PermissionRow } from '../tables/permissions';

type Db = Kysely<Tables>;

/** The other columns are derived from these, for lists and searches. */
const OWN_COLUMNS = [
  'id',
  'holder',
  'person',
  'holderName',
  'holderKind',
  'company',
  'externalId',
  'host',
  'maxEntries',
  'validFrom',
  'validTo',
  'revokedAt',
  'credentials',
  'targets',
  'weeklyWindows',
  'profileIds',
  'vehicleClass',
  'anyOfClass',
] as const;

export type PermissionFacts = Pick<PermissionRow, (typeof OWN_COLUMNS)[number]>;
export type KeyedPermissionRow = PermissionFacts & { key: string };

const BY_KEY = `select "key", ${OWN_COLUMNS.map(quoted).join()} from "credentialKeys" cross join permissions where permissions.id = "permissionId" and "key"`;

/** On the path of every read, so the statement is not built anew each time. */
export async function permissionsByKey(
  db: Database,
  keys: readonly string[],
): Promise<KeyedPermissionRow[]> {
  const statement =
    db.kind === 'sqlite'
      ? CompiledQuery.raw(`${BY_KEY} in (select value from json_each(?))`, [
          JSON.stringify(keys),
        ])
      : CompiledQuery.raw(`${BY_KEY} = any($1)`, [keys]);
  return (await db.read.executeQuery<KeyedPermissionRow>(statement)).rows;
}

export function permissionsById(
  db: Db,
  ids: readonly string[],
): Promise<PermissionRow[]> {
  return db
    .selectFrom('permissions')
    .selectAll()
    .where('id', 'in', ids)
    .execute();
}

/** Those that have one of these credential keys or external ids. */
export async function permissionsClaiming(
  db: Database,
  keys: readonly string[],
  externalIds: readonly string[],
): Promise<PermissionFacts[]> {
  const rows: PermissionFacts[] = await permissionsByKey(db, keys);
  if (externalIds.length === 0) return rows;
  return rows.concat(
    await db.read
      .selectFrom('permissions')
      .selectAll()
      .where('externalId', 'in', externalIds)
      .execute(),
  );
}

type PastHolder = Pick<HolderRow, 'id' | 'permissionId' | 'name' | 'company'> &
  Pick<CredentialPeriodRow, 'key' | 'value'>;

/**
 * Who had a credential with this key at that time, the last to be given it first. Its very first holder
 * also counts before their permission was entered, if that was entered as valid by then.
 */
export async function holdersAt(
  db: Database,
  key: string,
  at: number,
): Promise<PastHolder[]> {
  const periods = await db.read
    .selectFrom('credentialPeriods as period')
    .innerJoin('holders', 'holders.id', 'period.holder')
    .leftJoin('permissions', 'permissions.id', 'period.permissionId')
    .select([
      'holders.id',
      'holders.permissionId',
      'holders.name',
      'holders.company',
      'holders.since as entered',
      'period.key',
      'period.value',
      'period.since',
      'period.until',
      'permissions.validFrom',
    ])
    .where('period.key', '=', key)
    .orderBy('period.since', 'desc')
    .orderBy('period.holder', 'desc')
    .execute();
  const first = periods.at(-1);
  if (first && at < first.since) {
    const cameWithPermission = first.since === first.entered;
    return cameWithPermission && (first.validFrom ?? Infinity) <= at
      ? [first]
      : [];
  }
  return periods.filter(
    ({ since, until }) => since <= at && at < (until ?? Infinity),
  );
}

export function addHolder(holder: HolderRow): Change[] {
  const words = holder.words.split(' ').filter(Boolean);
  const phrases = words.map((_, start) => words.slice(start).join(' '));
  return [
    insert('holders', holder),
    ...phrases.map(phrase =>
      insert('holderPhrases', { phrase, holder: holder.id }),
    ),
  ];
}

/** SQL has no empty list. */
function ifAny(
  list: readonly unknown[],
  run: (db: Db) => Promise<unknown>,
): Change[] {
  return list.length > 0 ? [query(run)] : [];
}

export function deleteKeys(ids: readonly string[]): Change[] {
  return ifAny(ids, db =>
    db.deleteFrom('credentialKeys').where('permissionId', 'in', ids).execute(),
  );
}

export function deleteTerms(holders: readonly number[]): Change[] {
  return ifAny(holders, db =>
    db.deleteFrom('permissionTerms').where('holder', 'in', holders).execute(),
  );
}

/** Ends these holders' periods, and with them those of their credentials. */
export function endHolders(
  holders: readonly number[],
  until: number,
): Change[] {
  return ifAny(holders, async db => {
    await db
      .updateTable('holders')
      .set({ until })
      .where('id', 'in', holders)
      .execute();
    await db
      .updateTable('credentialPeriods')
      .set({ until })
      .where('holder', 'in', holders)
      .where('until', 'is', null)
      .execute();
  });
}

export function endCredentialPeriods(
  holders: readonly number[],
  credentialIds: readonly string[],
  until: number,
): Change[] {
  return ifAny(credentialIds, db =>
    db
      .updateTable('credentialPeriods')
      .set({ until })
      .where('holder', 'in', holders)
      .where('credentialId', 'in', credentialIds)
      .execute(),
  );
}

export function forgetCredentialPeriods(ids: readonly string[]): Change[] {
  return ifAny(ids, db =>
    db
      .deleteFrom('credentialPeriods')
      .where(
        'holder',
        'in',
        db.selectFrom('holders').select('id').where('permissionId', 'in', ids),
      )
      .execute(),
  );
}

export function setCompany(
  holders: readonly number[],
  company: string,
  companyKey: string,
): Change {
  return updateRows('holders', { id: holders }, { company, companyKey });
}

export function deletePermissions(ids: readonly string[]): Change[] {
  return [
    ...deleteKeys(ids),
    ...ifAny(ids, async db => {
      const holders = db
        .selectFrom('permissions')
        .select('holder')
        .where('id', 'in', ids);
      await db
        .deleteFrom('permissionTerms')
        .where('holder', 'in', holders)
        .execute();
      await db.deleteFrom('entries').where('permissionId', 'in', ids).execute();
      await db.deleteFrom('permissions').where('id', 'in', ids).execute();
    }),
  ];
}

export function holderById(
  db: Database,
  id: number,
): Promise<HolderRow | undefined> {
  return db.read
    .selectFrom('holders')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirst();
}
