import { sql } from 'kysely';
import type { Database } from '..';
import { type Change, query } from '../change';
import { isAmong, rowsOf, startsWith } from './streams';

/** Too short to tell who was there, and few enough that storing them seldom costs a write. */
export function wordStem(words: string): string {
  return /^\p{L}{1,3}|^./u.exec(words)?.[0] ?? '';
}

export function plateStem(key: string): string {
  return `#${[...key][0] ?? ''}`;
}

const UNUSED = sql`not exists (select 1 from "holderPhrases"
  where phrase >= stem and phrase < stem || ${'\u{10ffff}'})`;

/** Those that begin no name that is still held. A plate's single letter tells nothing, and stays. */
export async function unusedWordStems(db: Database): Promise<string[]> {
  const rows = await rowsOf<{ stem: string }>(
    db,
    sql`select stem from (select distinct stem from "laneStems" where stem not like '#%') as stems where ${UNUSED}`,
  );
  return rows.map(({ stem }) => stem);
}

export function deleteStemIfUnused(stem: string): Change {
  return query(db =>
    sql`delete from "laneStems" where stem = ${stem} and ${UNUSED}`.execute(db),
  );
}

/** Those of the lanes in which something with this stem has ever been met. */
export async function lanesWith(
  db: Database,
  stem: string,
  lanes: number[],
): Promise<number[]> {
  const rows = await rowsOf<{ lane: number }>(
    db,
    sql`select distinct lane from "laneStems" where ${startsWith(sql`stem`, stem)} and ${isAmong(db, sql`lane`, lanes)}`,
  );
  return rows.map(({ lane }) => lane);
}
