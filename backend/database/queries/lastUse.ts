import type { Kysely } from 'kysely';
import type { Tables } from '../tables';

/** The latest time at which the instance is known to have been in use, if it ever was. */
export async function lastUse(db: Kysely<Tables>): Promise<number | undefined> {
  const rows = await Promise.all([
    db
      .selectFrom('activity')
      .select('at')
      .orderBy('seq', 'desc')
      .limit(1)
      .execute(),
    db
      .selectFrom('movements')
      .select('at')
      .orderBy('seq', 'desc')
      .limit(1)
      .execute(),
    db
      .selectFrom('sessions')
      .select('usedAt as at')
      .orderBy('usedAt', 'desc')
      .limit(1)
      .execute(),
    db.selectFrom('instance').select('checkedAt as at').execute(),
  ]);
  return Math.max(0, ...rows.flat().map(row => row.at)) || undefined;
}
