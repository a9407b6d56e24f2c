import { sql } from 'kysely';
import type { Database } from '..';
import { isAmong, rowsOf, startsWith } from './streams';

/** Too short to tell who was there, and few enough that storing them seldom costs a write. */
export function wordStem(words: string): string {
  return /^\p{L}{1,3}|^./u.exec(words)?.[0] ?? '';
}

export function plateStem(key: string): string {
  return `#${[...key][0] ?? ''}`;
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
