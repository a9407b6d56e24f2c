import { sql } from 'kysely';
import type { Database } from '..';
import type { SearchTerms } from '../../../domain/access/search';
import { MINUTE } from '../../../domain/time';
import {
  ALWAYS,
  type Fragment,
  isAmong,
  listOf,
  NEWEST_FIRST,
  newestFirst,
  newestOfStreams,
  type Position,
  rowsOf,
  startsWith,
  type Stretch,
  through,
  within,
} from './streams';

export interface MovementSearch {
  /** Null for every category. */
  categories: number[] | null;
  terms: SearchTerms | null;
  permissionId: string | null;
}

interface TextSearch {
  categories: number[] | null;
  terms: SearchTerms;
  /** Up to this many movements, a text is read whole from its index. */
  few: number;
}

const BY_TIME = { table: 'movements', index: 'movementsByTime' } as const;
const BY_CATEGORY = {
  table: 'movements',
  index: 'movementsByCategory',
  column: 'category',
} as const;
const BY_HOLDER = {
  table: 'movements',
  index: 'movementsByHolder',
  column: 'holder',
} as const;
const BY_PLATE = {
  table: 'movements',
  index: 'movementsByCredential',
} as const;

/** How many streams are merged without first trying the newest rows. */
const FEW_STREAMS = 500;
/** How many rows that first try looks at, for each row wanted. */
const GLANCE = 40;
/** Testing a row for a text costs about as much as reading this many entries of the text's own index. */
const TEST_COST = 5;

function inCategories(db: Database, categories: number[] | null): Fragment {
  return categories ? isAmong(db, sql`entry.category`, categories) : ALWAYS;
}

function hasPlate({ plate }: SearchTerms): Fragment {
  return plate
    ? sql`(entry.plate is not null and ${startsWith(sql`entry."credentialKey"`, `plate:${plate}`)})`
    : sql`false`;
}

function hasName({ words }: SearchTerms): Fragment {
  return words
    ? sql`(select words like ${`% ${words}%`} from holders where holders.id = entry.holder)`
    : sql`false`;
}

function hasText(terms: SearchTerms | null): Fragment {
  return terms ? sql`(${hasPlate(terms)} or ${hasName(terms)})` : ALWAYS;
}

function holdersNamed({ words }: SearchTerms): Fragment {
  return sql`select holder as value from "holderPhrases" where ${startsWith(sql`phrase`, words)}`;
}

function byTime(
  db: Database,
  where: Fragment,
  stretch: Stretch,
): Promise<Position[]> {
  return rowsOf(
    db,
    sql`select entry.at, entry.seq from ${through(db, BY_TIME)}
    where ${within(stretch)} and ${where} ${NEWEST_FIRST} limit ${stretch.limit}`,
  );
}

async function isFew(
  db: Database,
  rows: Fragment,
  most: number,
): Promise<boolean> {
  return (await rowsOf(db, sql`${rows} limit 1 offset ${most}`)).length === 0;
}

/**
 * A text with `m` of the `n` movements costs `m` when read whole from its index, and `limit * n / m` tests when
 * met by walking back in time. This is the `m` at which the two are equal, and so bounds either.
 */
async function breakEven(db: Database, limit: number): Promise<number> {
  const [size] = await rowsOf<{ rows: number }>(
    db,
    sql`select (select max(seq) from movements) - (select min(seq) from movements) as rows`,
  );
  return Math.ceil(Math.sqrt(TEST_COST * limit * (size?.rows ?? 0)));
}

/** The page, if the newest rows alone fill it or are all there is. */
async function glance(
  db: Database,
  { categories, terms }: MovementSearch,
  stretch: Stretch,
): Promise<Position[] | null> {
  const [edge] = await rowsOf<Position>(
    db,
    sql`select entry.at from ${through(db, BY_TIME)}
    where ${within(stretch)} ${NEWEST_FIRST} limit 1 offset ${stretch.limit * GLANCE}`,
  );
  const found = await byTime(
    db,
    sql`${inCategories(db, categories)} and ${hasText(terms)}`,
    { ...stretch, from: edge?.at ?? stretch.from },
  );
  return !edge || found.length === stretch.limit ? found : null;
}

/** Tests the categories' rows, newest first, in growing spans of time: a category without a match is not read to its end. */
async function walk(
  db: Database,
  categories: number[] | null,
  where: Fragment,
  stretch: Stretch,
): Promise<Position[]> {
  if (!categories) return byTime(db, where, stretch);
  const source = { ...BY_CATEGORY, streams: listOf(db, categories) };
  const [newest] = await newestOfStreams(db, source, { ...stretch, limit: 1 });
  const found: Position[] = [];
  let before = newest ? { at: newest.at, seq: newest.seq + 1 } : null;
  for (
    let span = 30 * MINUTE;
    before && found.length < stretch.limit;
    span *= 4
  ) {
    const from = Math.max(stretch.from, before.at - span);
    found.push(
      ...(await newestOfStreams(
        db,
        { ...source, where },
        { from, before, limit: stretch.limit - found.length },
      )),
    );
    before = from > stretch.from ? { at: from, seq: 0 } : null;
  }
  return found;
}

async function byPlate(
  db: Database,
  search: TextSearch,
  stretch: Stretch,
): Promise<Position[]> {
  const { categories, terms, few } = search;
  if (!terms.plate) return [];
  const rows = sql`select entry.at, entry.seq, entry.category from ${through(db, BY_PLATE)} where ${hasPlate(terms)}`;
  if (!(await isFew(db, rows, few)))
    return walk(db, categories, hasPlate(terms), stretch);
  // The limit keeps PostgreSQL from reading by time in the hope of meeting the plate early.
  return rowsOf(
    db,
    sql`select entry.at, entry.seq from (${rows} limit ${2 * few}) as entry
    where ${within(stretch)} and ${inCategories(db, categories)} ${NEWEST_FIRST} limit ${stretch.limit}`,
  );
}

async function byName(
  db: Database,
  search: TextSearch,
  stretch: Stretch,
): Promise<Position[]> {
  const { categories, terms, few } = search;
  if (!terms.words) return [];
  const holders = holdersNamed(terms);
  const rows = sql`select 1 from (${holders}) as stream cross join ${through(db, BY_HOLDER)} where entry.holder = stream.value`;
  const merges =
    (!categories && (await isFew(db, holders, FEW_STREAMS))) ||
    (await isFew(db, rows, few));
  if (!merges) return walk(db, categories, hasName(terms), stretch);
  const streams = sql`select distinct value from (${holders}) as named`;
  return newestOfStreams(
    db,
    { ...BY_HOLDER, streams, where: inCategories(db, categories) },
    stretch,
  );
}

/** Finds a page's rows, by the index that reads the fewest for this mix of filters. */
export async function findMovements(
  db: Database,
  search: MovementSearch,
  stretch: Stretch,
): Promise<Position[]> {
  const { categories, terms, permissionId } = search;
  if (categories?.length === 0) return [];
  if (permissionId) {
    const streams = sql`select id as value from holders where "permissionId" = ${permissionId}`;
    return newestOfStreams(
      db,
      {
        ...BY_HOLDER,
        streams,
        where: sql`${inCategories(db, categories)} and ${hasText(terms)}`,
      },
      stretch,
    );
  }
  if (!terms) {
    if (!categories) return byTime(db, ALWAYS, stretch);
    const glanced =
      categories.length > FEW_STREAMS
        ? await glance(db, search, stretch)
        : null;
    return (
      glanced ??
      newestOfStreams(
        db,
        { ...BY_CATEGORY, streams: listOf(db, categories) },
        stretch,
      )
    );
  }
  const glanced = await glance(db, search, stretch);
  if (glanced) return glanced;
  const text = { categories, terms, few: await breakEven(db, stretch.limit) };
  const found = await Promise.all([
    byPlate(db, text, stretch),
    byName(db, text, stretch),
  ]);
  return [...new Map(found.flat().map(row => [row.seq, row])).values()]
    .sort(newestFirst)
    .slice(0, stretch.limit);
}
