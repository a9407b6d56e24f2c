import { type Kysely, sql } from 'kysely';
import { createPlateEndings } from './0005-plateEndings';
import { key, required, spellingsOf } from './columns';

const ROWS_PER_STEP = 100_000;
const ROWS_PER_INSERT = 1000;

/** Release 0.1.0 stored a check as this letter, a capital if it failed, followed by these facts. */
const LETTERS: Record<string, [check: string, ...facts: string[]]> = {
  e: ['emergency_lock', 'lockName', 'drill'],
  a: ['attempts', 'blockedUntil'],
  c: ['credential', 'anyOfClass'],
  r: ['revocation', 'revoked'],
  v: ['validity', 'validFrom', 'validTo'],
  w: ['weekly_window', 'windows'],
  g: ['coverage', 'groupName'],
  k: ['vehicle_class', 'required', 'seen'],
  l: ['barrier_lock', 'lockedBy', 'lockNote'],
  o: ['operator', 'action'],
  h: ['hub'],
  d: ['delivery'],
};

function spelledOut(packed: string): string {
  const entries = JSON.parse(packed) as (string | [string, ...unknown[]])[];
  return JSON.stringify(
    entries.map(entry => {
      const [mark, ...values] = typeof entry === 'string' ? [entry] : entry;
      const [check, ...facts] = LETTERS[mark.toLowerCase()] ?? [];
      return {
        check,
        passed: mark === mark.toLowerCase(),
        ...Object.fromEntries(
          facts.map((fact, n) => [fact, values[n] ?? null]),
        ),
      };
    }),
  );
}

async function createTables(db: Kysely<unknown>): Promise<void> {
  const { bytewise, rowNumber } = spellingsOf(db);
  await db.schema
    .createTable('movementCategories')
    .addColumn('id', 'integer', key)
    .addColumn('barrierId', 'text', required)
    .addColumn('barrierName', 'text', required)
    .addColumn('method', 'text')
    .addColumn('result', 'text')
    .addColumn('reasonCode', 'text', required)
    .execute();
  await db.schema
    .createTable('movements')
    .addColumn('seq', rowNumber, key)
    .addColumn('at', 'bigint', required)
    .addColumn('category', 'integer', required)
    .addColumn('holder', 'integer')
    .addColumn('credentialKey', bytewise)
    .addColumn('plate', 'text')
    .addColumn('id', bytewise, required)
    .addColumn('reading', 'text')
    .addColumn('vehicleClass', 'text')
    .addColumn('direction', 'text', required)
    .addColumn('delay', 'bigint', required)
    .addColumn('flagged', 'integer', required)
    .addColumn('undelivered', 'integer', required)
    .addColumn('userId', 'text')
    .addColumn('userName', 'text')
    .addColumn('note', 'text')
    .addColumn('outcome', 'text')
    .addColumn('denialId', bytewise)
    .addColumn('decidedBy', 'text', required)
    .addColumn('checks', 'text', required)
    .execute();
}

/** Many rows have the same checks, so each text is converted once and the database copies the rows. */
async function copyMovements(
  db: Kysely<unknown>,
  from: number,
  to: number,
): Promise<void> {
  const inStep = sql`seq between ${from} and ${to}`;
  const { rows } = await sql<{ checks: string }>`
    select distinct checks from "oldMovements" where ${inStep}`.execute(db);
  await sql`create table conversions (packed text, plain text)`.execute(db);
  for (let first = 0; first < rows.length; first += ROWS_PER_INSERT) {
    const pairs = rows
      .slice(first, first + ROWS_PER_INSERT)
      .map(({ checks }) => sql`(${checks}, ${spelledOut(checks)})`);
    await sql`insert into conversions values ${sql.join(pairs)}`.execute(db);
  }
  await sql`insert into movements select seq, at, lane, holder, "credentialKey", plate, id, reading,
    "vehicleClass", direction, delay, flagged, undelivered, "userId", "userName", note, null, null,
    case when plain like '%{"check":"hub"%' then 'hub' else 'backend' end, plain
    from "oldMovements" left join conversions on packed = checks where ${inStep}`.execute(
    db,
  );
  await sql`drop table conversions`.execute(db);
}

const INDEXES = [
  'unique index "movementsById" on movements (id)',
  'index "movementsByTime" on movements (at, seq, category, holder)',
  'index "movementsByCategory" on movements (category, at, seq, holder)',
  'index "movementsByHolder" on movements (holder, at, seq, category) where holder is not null',
  'index "movementsByCredential" on movements ("credentialKey", at, seq, category) where "credentialKey" is not null',
  'index "movementsByOutcome" on movements (outcome, category, at, seq, holder) where outcome is not null',
  'index "movementsByNote" on movements (note) where note is not null',
  `index "movementsWithLockNote" on movements (seq) where checks like '%"lockNote":"%'`,
  'index "holdersByPerson" on holders (person)',
  'index "holdersByCompany" on holders ("companyKey") where "companyKey" is not null',
];

/** Copying the table and indexing it afterwards is several times quicker than changing each row in place. */
export async function up(
  db: Kysely<unknown>,
  report: (progress: string) => void,
): Promise<void> {
  await sql`alter table movements rename to "oldMovements"`.execute(db);
  await createTables(db);
  await sql`insert into "movementCategories" select * from lanes`.execute(db);

  const { rows } = await sql<{ first: number | null; last: number | null }>`
    select (select min(seq) from "oldMovements") as first, (select max(seq) from "oldMovements") as last`.execute(
    db,
  );
  const [first, last] = [rows[0]?.first ?? 1, rows[0]?.last ?? 0];
  const isLong = last - first >= ROWS_PER_STEP;
  for (let from = first; from <= last; from += ROWS_PER_STEP) {
    const percent = Math.floor((100 * (from - first)) / (last - first));
    if (isLong) report(`Upgrading the history: ${percent}% copied`);
    await copyMovements(db, from, from + ROWS_PER_STEP - 1);
  }

  for (const table of ['oldMovements', 'lanes', 'laneStems'])
    await db.schema.dropTable(table).execute();
  for (const column of ['person integer', 'company text', '"companyKey" text'])
    await sql.raw(`alter table holders add column ${column}`).execute(db);
  // Release 0.1.0 did not tell a corrected name from another person, so each name counts as a person.
  await sql`update holders set person = id`.execute(db);

  for (const [n, index] of INDEXES.entries()) {
    if (isLong)
      report(`Upgrading the history: index ${n + 1} of ${INDEXES.length}`);
    await sql.raw(`create ${index}`).execute(db);
  }
  await createPlateEndings(db);
}
