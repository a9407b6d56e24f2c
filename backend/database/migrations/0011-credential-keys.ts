import { type Kysely, sql } from 'kysely';
import { callerNumber } from '../../../domain/access/callerNumber';
import {
  type CredentialMethod,
  isSecret,
  matchKey,
  matchValue,
  normaliseValue,
  platesMatch,
} from '../../../domain/access/credentials';
import { termsOf } from '../permissionTerms';

// Release 0.1.0 kept Greek and Cyrillic plates apart from their Latin twins, left invisible marks in
// pasted values, and put the site's country code before a caller id that lacked only its plus.

const KEYS_PER_STEP = 10_000;

interface Credential {
  id: string;
  method: CredentialMethod;
  key: string;
  value: string | null;
  revoked: boolean;
}

type Permission = Parameters<typeof termsOf>[0] & {
  id: string;
  holder: number;
  credentials: string;
};

/** The rules for such a text have not changed. */
function isAscii(text: string): boolean {
  return /^[ -~]*$/.test(text);
}

function rekeyed(credential: Credential): Credential {
  const { method, value } = credential;
  if (!value || isSecret(method)) return credential;
  return {
    ...credential,
    key: matchKey(method, value),
    value: normaliseValue(method, value),
  };
}

/** Entering a plate in both scripts was the way round the fault. Left so, it could not be saved again. */
function isRepeatOf(credential: Credential, earlier: Credential): boolean {
  return (
    credential.key === earlier.key &&
    credential.revoked === earlier.revoked &&
    (credential.method !== 'plate' ||
      platesMatch(credential.value ?? '', earlier.value ?? ''))
  );
}

async function rekeyPermission(
  db: Kysely<unknown>,
  row: Permission,
): Promise<void> {
  const { id, holder } = row;
  const before = JSON.parse(row.credentials) as Credential[];
  const after: Credential[] = [];
  for (const old of before) {
    const credential = rekeyed(old);
    await sql`delete from "credentialKeys" where key = ${old.key} and "permissionId" = ${id}`.execute(
      db,
    );
    if (after.some(earlier => isRepeatOf(credential, earlier)))
      await sql`delete from "credentialPeriods" where "permissionId" = ${id} and "credentialId" = ${old.id}`.execute(
        db,
      );
    else after.push(credential);
  }
  for (const key of new Set(after.map(each => each.key)))
    await sql`insert into "credentialKeys" (key, "permissionId") values (${key}, ${id})`.execute(
      db,
    );

  const searched = (method: CredentialMethod, column: string): string =>
    column
      .split(' ')
      .map(value => matchValue(method, value))
      .join(' ');
  const plates = searched('plate', row.plates);
  const otherValues = searched('rfid', row.otherValues);
  await sql`update permissions set credentials = ${JSON.stringify(after)}, plates = ${plates},
    "otherValues" = ${otherValues} where id = ${id}`.execute(db);
  await sql`delete from "permissionTerms" where holder = ${holder}`.execute(db);
  for (const term of termsOf({ ...row, plates, otherValues }))
    await sql`insert into "permissionTerms" (term, holder) values (${term}, ${holder})`.execute(
      db,
    );
}

async function rekeyPermissions(db: Kysely<unknown>): Promise<void> {
  const { rows } = await sql<Permission>`
    select id, holder, credentials, words, plates, "otherValues", "profileIds" from permissions`.execute(
    db,
  );
  for (const row of rows)
    if (!isAscii(row.credentials)) await rekeyPermission(db, row);
}

async function rekeyPeriods(db: Kysely<unknown>): Promise<void> {
  const { rows } = await sql<
    Pick<Credential, 'method' | 'key'> & { value: string }
  >`
    select distinct method, key, value from "credentialPeriods" where value is not null`.execute(
    db,
  );
  for (const { method, key, value } of rows.filter(row => !isAscii(row.value)))
    await sql`update "credentialPeriods" set key = ${matchKey(method, value)}, value = ${normaliseValue(method, value)}
      where key = ${key} and value = ${value}`.execute(db);
}

/** From the index, a step at a time: a long history has a key for every vehicle that ever came. */
async function* keysInHistory(db: Kysely<unknown>): AsyncGenerator<string> {
  for (let last: string | undefined = ''; last !== undefined;) {
    const { rows }: { rows: { key: string }[] } = await sql<{ key: string }>`
      select distinct "credentialKey" as key from movements where "credentialKey" > ${last}
      order by 1 limit ${KEYS_PER_STEP}`.execute(db);
    yield* rows.map(({ key }) => key);
    last = rows.at(-1)?.key;
  }
}

/** Search, a person's records and erasure all find a movement by its key. */
async function rekeyMovements(db: Kysely<unknown>): Promise<void> {
  const settings = await sql<{
    country: string;
  }>`select country from settings`.execute(db);
  const country = settings.rows[0]?.country ?? 'DE';
  for await (const old of keysInHistory(db)) {
    const method = old.slice(0, old.indexOf(':')) as CredentialMethod;
    if (isAscii(old) && method !== 'phone') continue;
    // A caller who was recognised had the right key.
    const these = sql`"credentialKey" = ${old} ${sql.raw(method === 'phone' ? 'and holder is null' : '')}`;
    const { rows } = await sql<{ reading: string | null }>`
      select distinct reading from movements where ${these}`.execute(db);
    for (const { reading } of rows) {
      const value = reading ?? old.slice(method.length + 1);
      const key = matchKey(
        method,
        method === 'phone' ? callerNumber(value, country) : value,
      );
      if (key !== old)
        await sql`update movements set "credentialKey" = ${key}
          where ${these} and coalesce(reading, '') = ${reading ?? ''}`.execute(
          db,
        );
    }
  }
}

export async function up(db: Kysely<unknown>): Promise<void> {
  await rekeyPermissions(db);
  await rekeyPeriods(db);
  await rekeyMovements(db);
}
