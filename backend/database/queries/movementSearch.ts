import { sql } from 'kysely';
import type { Database } from '..';
import type { SearchTerms } from '../../../domain/access/search';
import type { MovementOutcome } from '../../../domain/movement';
import {
  type Fragment,
  isAmong,
  listOf,
  type LogPosition,
  NEWEST_FIRST,
  newestOfStreams,
  type PageBounds,
  rowsOf,
  startsWith,
  type Streams,
  usingIndex,
  within,
} from './streams';

export interface MovementSearch {
  /** Null for every category. */
  categories: number[] | null;
  outcome?: MovementOutcome;
  permissionId?: string;
  companyKey?: string;
  terms?: SearchTerms;
}

/** A filter by who was there: a test of one row, and the index entries that hold all such rows. */
interface WhoFilter {
  test: Fragment;
  sources: Streams[];
}

/** Up to this many holders or plates are read from their own index straight away. */
const FEW_STREAMS = 200;
/** With more, this many of the newest rows are tried first for each row wanted. They mostly fill the page. */
const SAMPLE_PER_ROW = 40;

const BY_TIME = { table: 'movements', index: 'movementsByTime' } as const;

function streams(index: string, column: string, values: Fragment): Streams {
  return { table: 'movements', index, column, values };
}

function ofHolders(column: string, value: string): WhoFilter {
  const holders = sql`select id as value from holders where ${sql.ref(column)} = ${value}`;
  return {
    test: sql`(select ${sql.ref(column)} from holders where id = entry.holder) = ${value}`,
    sources: [streams('movementsByHolder', 'holder', holders)],
  };
}

/** A name finds its person's rows under every spelling, and none of whoever held the permission before. */
function ofText(db: Database, { words, plate, keys }: SearchTerms): WhoFilter {
  const key = sql`entry."credentialKey"`;
  const position = sql.raw(db.kind === 'sqlite' ? 'instr' : 'strpos');
  const tests: Fragment[] = [sql`false`];
  const sources: Streams[] = [];
  if (words) {
    tests.push(sql`(select 1 from holders as own cross join holders as named
      where own.id = entry.holder and named.person = own.person and named.words like ${`% ${words}%`} limit 1) = 1`);
    const holders = sql`select own.id as value from "holderPhrases" cross join holders as named cross join holders as own
      where ${startsWith(sql`phrase`, words)} and named.id = holder and own.person = named.person`;
    sources.push(streams('movementsByHolder', 'holder', holders));
  }
  if (plate) {
    tests.push(
      sql`(${startsWith(key, 'plate:')} and ${position}(substr(${key}, 7), ${plate}) > 0)`,
    );
    const plates = sql`select key as value from "plateEndings" where ${startsWith(sql`ending`, plate)}`;
    sources.push(streams('movementsByCredential', 'credentialKey', plates));
  }
  if (keys.length > 0) {
    tests.push(sql`${key} in (${sql.join(keys)})`);
    sources.push(
      streams('movementsByCredential', 'credentialKey', listOf(db, keys)),
    );
  }
  return { test: sql`(${sql.join(tests, sql` or `)})`, sources };
}

function allOf(tests: (Fragment | false | null | undefined)[]): Fragment {
  return sql.join([sql`true`, ...tests.filter(Boolean)], sql` and `);
}

async function hasAtMost(
  db: Database,
  rows: Fragment,
  count: number,
): Promise<boolean> {
  const beyond = sql`select 1 from (${rows}) as counted limit 1 offset ${count}`;
  return (await rowsOf(db, beyond)).length === 0;
}

/** Selects the newest rows of the categories and the outcome, whoever was there. */
function newestOfKind(
  db: Database,
  { categories, outcome }: MovementSearch,
  bounds: PageBounds,
): Fragment {
  if (!categories && !outcome)
    return sql`select entry.at, entry.seq from ${usingIndex(db, BY_TIME)}
      where ${within(bounds)} ${NEWEST_FIRST} limit ${bounds.limit}`;
  const values = categories
    ? listOf(db, categories)
    : sql`select id as value from "movementCategories"`;
  const index = outcome ? 'movementsByOutcome' : 'movementsByCategory';
  const where = allOf([outcome && sql`entry.outcome = ${outcome}`]);
  return newestOfStreams(db, streams(index, 'category', values), where, bounds);
}

/** Chooses the indexes once, and returns what finds a page's rows within any bounds, newest first. */
export async function prepareSearch(
  db: Database,
  search: MovementSearch,
): Promise<(bounds: PageBounds) => Promise<LogPosition[]>> {
  const { categories, outcome, permissionId, companyKey, terms } = search;
  const filters = [
    ...(permissionId ? [ofHolders('permissionId', permissionId)] : []),
    ...(terms ? [ofText(db, terms)] : []),
    ...(companyKey ? [ofHolders('companyKey', companyKey)] : []),
  ];
  const [narrowest, ...others] = filters;
  if (categories?.length === 0 || narrowest?.sources.length === 0)
    return async () => [];
  if (!narrowest) return bounds => rowsOf(db, newestOfKind(db, search, bounds));

  const where = allOf([
    categories && isAmong(db, sql`entry.category`, categories),
    outcome && sql`entry.outcome = ${outcome}`,
    ...others.map(({ test }) => test),
  ]);
  const values = narrowest.sources.map(
    source => sql`select 1 from (${source.values}) as stream`,
  );
  const few = await hasAtMost(
    db,
    sql.join(values, sql` union all `),
    FEW_STREAMS,
  );
  return async bounds => {
    const { limit } = bounds;
    if (!few) {
      const size = limit * SAMPLE_PER_ROW;
      const sample = newestOfKind(db, search, { ...bounds, limit: size });
      const found = await rowsOf<LogPosition>(
        db,
        sql`select sample.at, sample.seq from (${sample}) as sample
        where (select 1 from movements as entry where entry.seq = sample.seq and ${allOf(filters.map(({ test }) => test))}) = 1
        order by sample.at desc, sample.seq desc limit ${limit}`,
      );
      if (found.length === limit || (await hasAtMost(db, sample, size - 1)))
        return found;
    }
    const parts = narrowest.sources.map(
      source =>
        sql`select * from (${newestOfStreams(db, source, where, bounds)}) as part`,
    );
    return rowsOf(
      db,
      sql`select * from (${sql.join(parts, sql` union `)}) as entry ${NEWEST_FIRST} limit ${limit}`,
    );
  };
}
