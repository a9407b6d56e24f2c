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

/** One way of finding who was there: a test of one row, and the index entries that hold all such rows. */
interface Way extends Streams {
  test: Fragment;
}

/** A row passes if any of the ways finds it. */
interface WhoFilter {
  ways: Way[];
  few: boolean;
}

/** Fewer holders or plates than this are read from their own index straight away. A sample would seldom hold enough of them. */
const FEW = sql`(select 200 + coalesce(max(id), 0) / 50 from holders)`;
/** With more, this many of the newest rows are tried first for each row wanted. They mostly fill the page. */
const SAMPLE_PER_ROW = 40;

const BY_TIME = { table: 'movements', index: 'movementsByTime' } as const;

function streams(index: string, column: string, values: Fragment): Streams {
  return { table: 'movements', index, column, values };
}

function byHolder(holders: Fragment, test: Fragment): Way {
  return { ...streams('movementsByHolder', 'holder', holders), test };
}

function byCredential(keys: Fragment, test: Fragment): Way {
  return { ...streams('movementsByCredential', 'credentialKey', keys), test };
}

function ofHolders(column: string, value: string): Way[] {
  return [
    byHolder(
      sql`select id as value from holders where ${sql.ref(column)} = ${value}`,
      sql`(select ${sql.ref(column)} from holders where id = entry.holder) = ${value}`,
    ),
  ];
}

/** A name finds its person's rows under every spelling, and none of whoever held the permission before. */
function ofText(db: Database, { words, plate, keys }: SearchTerms): Way[] {
  const key = sql`entry."credentialKey"`;
  const position = sql.raw(db.kind === 'sqlite' ? 'instr' : 'strpos');
  const ways = [
    words &&
      byHolder(
        sql`select own.id as value from "holderPhrases" cross join holders as named cross join holders as own
        where ${startsWith(sql`phrase`, words)} and named.id = holder and own.person = named.person`,
        sql`(select 1 from holders as own cross join holders as named
        where own.id = entry.holder and named.person = own.person and named.words like ${`% ${words}%`} limit 1) = 1`,
      ),
    plate &&
      byCredential(
        sql`select key as value from "plateEndings" where ${startsWith(sql`ending`, plate)}`,
        sql`(${startsWith(key, 'plate:')} and ${position}(substr(${key}, 7), ${plate}) > 0)`,
      ),
    keys.length > 0 &&
      byCredential(
        sql`select value from (${listOf(db, keys)}) as given
        where (select 1 from movements where "credentialKey" = value limit 1) = 1`,
        sql`${key} in (${sql.join(keys)})`,
      ),
  ];
  return ways.filter(Boolean) as Way[];
}

function anyOf({ ways }: WhoFilter): Fragment {
  const tests = ways.map(({ test }) => test);
  return sql`(${sql.join(tests, sql` or `)})`;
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

/** Leaves out the ways that find nobody, as a text is mostly a name or a plate and not both. */
async function narrowed(
  db: Database,
  ways: readonly Way[],
): Promise<WhoFilter> {
  const counts = ways.map(
    ({ values }, index) =>
      sql`(select count(*) from (${values} limit ${FEW}) as stream) as ${sql.id(String(index))}`,
  );
  const [row = {}] = await rowsOf<Record<string, number>>(
    db,
    sql`select ${sql.join([sql`${FEW} as few`, ...counts])}`,
  );
  const { few = 0, ...sizes } = row;
  return {
    ways: ways.filter((_, index) => sizes[index]),
    few: Object.values(sizes).every(size => size < few),
  };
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
  if (categories?.length === 0) return async () => [];
  const filters = await Promise.all(
    [
      ...(permissionId ? [ofHolders('permissionId', permissionId)] : []),
      ...(terms ? [ofText(db, terms)] : []),
      ...(companyKey ? [ofHolders('companyKey', companyKey)] : []),
    ].map(ways => narrowed(db, ways)),
  );
  if (filters.some(({ ways }) => ways.length === 0)) return async () => [];
  // A company has fewer rows than a common text.
  const narrowest = filters.find(({ few }) => few) ?? filters.at(-1);
  if (!narrowest) return bounds => rowsOf(db, newestOfKind(db, search, bounds));

  const { ways, few } = narrowest;
  const where = allOf([
    categories && isAmong(db, sql`entry.category`, categories),
    outcome && sql`entry.outcome = ${outcome}`,
    ...filters.filter(each => each !== narrowest).map(anyOf),
  ]);
  return async bounds => {
    const { limit } = bounds;
    if (!few) {
      const size = limit * SAMPLE_PER_ROW;
      const sample = newestOfKind(db, search, { ...bounds, limit: size });
      const found = await rowsOf<LogPosition>(
        db,
        sql`select sample.at, sample.seq from (${sample}) as sample
        where (select 1 from movements as entry where entry.seq = sample.seq and ${allOf(filters.map(anyOf))}) = 1
        order by sample.at desc, sample.seq desc limit ${limit}`,
      );
      if (found.length === limit || (await hasAtMost(db, sample, size - 1)))
        return found;
    }
    const parts = ways.map(
      way =>
        sql`select * from (${newestOfStreams(db, way, where, bounds)}) as part`,
    );
    return rowsOf(
      db,
      sql`select * from (${sql.join(parts, sql` union `)}) as entry ${NEWEST_FIRST} limit ${limit}`,
    );
  };
}
