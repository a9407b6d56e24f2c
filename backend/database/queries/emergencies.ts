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

/** Ids are ordered by time, so one serves as the cursor. */
export function emergenciesBefore(
  db: Database,
  id: string | undefined,
  limit: number,
): Promise<EmergencyRow[]> {
  const newestFirst = db.longRead
    .selectFrom('emergencies')
    .selectAll()
    .orderBy('id', 'desc')
    .limit(limit);
  return (id ? newestFirst.where('id', '<', id) : newestFirst).execute();
}

export function timelineOf(
  db: Database,
  emergencyId: string,
): Promise<EmergencyEntryRow[]> {
  return db.longRead
    .selectFrom('emergencyEntries')
    .selectAll()
    .where('emergencyId', '=', emergencyId)
    .orderBy('id')
    .execute();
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
