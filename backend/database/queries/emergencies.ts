import { sql } from 'kysely';
import type { Database } from '..';
import type { EmergencyEntryRow, EmergencyRow } from '../tables/site';

export function activeEmergencies(db: Database): Promise<EmergencyRow[]> {
  return db.read
    .selectFrom('emergencies')
    .selectAll()
    .where('releasedAt', 'is', null)
    .orderBy('id')
    .execute();
}

export function findEmergency(
  db: Database,
  id: string,
): Promise<EmergencyRow | undefined> {
  return db.read
    .selectFrom('emergencies')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirst();
}

/** Ids are ordered by time, so one serves as the cursor. `size` is that of the stored members, in characters. */
export function emergencySizesBefore(
  db: Database,
  id: string | undefined,
  limit: number,
): Promise<{ id: string; size: number | null }[]> {
  const newestFirst = db.longRead
    .selectFrom('emergencies')
    .select(['id', sql<number | null>`length(members)`.as('size')])
    .orderBy('id', 'desc')
    .limit(limit);
  return (id ? newestFirst.where('id', '<', id) : newestFirst).execute();
}

export async function findEmergencies(
  db: Database,
  ids: readonly string[],
): Promise<EmergencyRow[]> {
  if (ids.length === 0) return [];
  return db.longRead
    .selectFrom('emergencies')
    .selectAll()
    .where('id', 'in', ids)
    .execute();
}

const ENTRIES_AT_EACH_END = 250;
const REPORTED_BY_HUBS = [
  'secured',
  'unsecured',
  'not_secured',
  'forced_open',
] as const;

/**
 * Each barrier's first "secured", and both ends of the rest. What people did and what hubs reported
 * are cut separately, so that a chattering switch cannot push out a note or a passage.
 */
export async function timelineOf(
  db: Database,
  emergencyId: string,
): Promise<{ entries: EmergencyEntryRow[]; total: number }> {
  const all = db.longRead
    .selectFrom('emergencyEntries')
    .where('emergencyId', '=', emergencyId);
  const ends = (['in', 'not in'] as const).flatMap(among =>
    (['asc', 'desc'] as const).map(order =>
      all
        .select('id')
        .where('kind', among, REPORTED_BY_HUBS)
        .orderBy('id', order)
        .limit(ENTRIES_AT_EACH_END),
    ),
  );
  const firstSecured = all
    .select(({ fn }) => fn.min('id').as('id'))
    .where('kind', '=', 'secured')
    .groupBy('barrierId');
  const entries = await all
    .selectAll()
    .where(({ eb, or }) =>
      or([firstSecured, ...ends].map(ids => eb('id', 'in', ids))),
    )
    .orderBy('id')
    .execute();
  if (entries.length < ENTRIES_AT_EACH_END)
    return { entries, total: entries.length };
  const { total } = await all
    .select(({ fn }) => fn.countAll<number>().as('total'))
    .executeTakeFirstOrThrow();
  return { entries, total };
}

/** The barriers that were forced open under these locks, and have not been secured since. */
export async function stillForced(
  db: Database,
  emergencyIds: readonly string[],
): Promise<string[]> {
  if (emergencyIds.length === 0) return [];
  const entries = await db.read
    .selectFrom('emergencyEntries')
    .select(['barrierId', 'kind'])
    .where('emergencyId', 'in', emergencyIds)
    .where('kind', 'in', ['forced_open', 'secured'])
    .orderBy('id')
    .execute();
  const latest = new Map(entries.map(entry => [entry.barrierId, entry.kind]));
  return [...latest].flatMap(([id, kind]) =>
    id && kind === 'forced_open' ? id : [],
  );
}
