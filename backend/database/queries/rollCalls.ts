import type { Database } from '..';
import type { RollCallEntryRow, RollCallRow } from '../tables/rollCalls';

export function findRollCall(
  db: Database,
  id: string,
): Promise<RollCallRow | undefined> {
  return db.read
    .selectFrom('rollCalls')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirst();
}

/** Newest first. */
export function rollCallsBefore(
  db: Database,
  id: string | undefined,
  limit: number,
): Promise<RollCallRow[]> {
  const rows = db.read
    .selectFrom('rollCalls')
    .selectAll()
    .orderBy('id', 'desc')
    .limit(limit);
  return (id ? rows.where('id', '<', id) : rows).execute();
}

/** Those started from the lock, and those that ran while it stood. A drill is no part of a real lock. */
export function rollCallsOfLock(
  db: Database,
  lock: { id: string; drill: boolean; from: number; to: number },
): Promise<RollCallRow[]> {
  return db.read
    .selectFrom('rollCalls')
    .selectAll()
    .where(({ or, and, eb }) =>
      or([
        eb('emergencyId', '=', lock.id),
        and([
          eb('drill', '=', Number(lock.drill)),
          eb('startedAt', '<=', lock.to),
          or([eb('endedAt', 'is', null), eb('endedAt', '>', lock.from)]),
        ]),
      ]),
    )
    .orderBy('id')
    .execute();
}

export function entriesOf(
  db: Database,
  rollCallId: string,
): Promise<RollCallEntryRow[]> {
  return db.longRead
    .selectFrom('rollCallEntries')
    .selectAll()
    .where('rollCallId', '=', rollCallId)
    .orderBy('id')
    .execute();
}

export function unendedRollCall(
  db: Database,
): Promise<RollCallRow | undefined> {
  return db.read
    .selectFrom('rollCalls')
    .selectAll()
    .where('endedAt', 'is', null)
    .executeTakeFirst();
}

export async function personsOf(
  db: Database,
  holders: readonly number[],
): Promise<number[]> {
  if (holders.length === 0) return [];
  const rows = await db.read
    .selectFrom('holders')
    .select('person')
    .where('id', 'in', holders)
    .execute();
  return rows.map(row => row.person);
}

/** The entries with one of these keys, and all that belong to no holder: vehicles, tags and typed names. */
export function entriesOfOrNoHolder(
  db: Database,
  keys: readonly string[],
): Promise<RollCallEntryRow[]> {
  return db.longRead
    .selectFrom('rollCallEntries')
    .selectAll()
    .where(({ or, eb }) =>
      or([
        eb('origin', '=', 'added'),
        eb('person', 'not like', 'holder:%'),
        ...keys.map(key => eb('person', '=', key)),
      ]),
    )
    .orderBy('rollCallId')
    .execute();
}
