import type { Database } from '..';
import { put, query, type Change } from '../change';

export type DocumentTable =
  | 'controllerReports'
  | 'hubCopies'
  | 'barriers'
  | 'vacatedChannels'
  | 'standings'
  | 'groups'
  | 'schedules'
  | 'plans'
  | 'profiles'
  | 'holidayCalendar';

export async function loadDocuments<Body>(
  db: Database,
  table: DocumentTable,
): Promise<Map<string, Body>> {
  const rows = await db.read
    .selectFrom(table)
    .select(['id', 'body'])
    .orderBy('id')
    .execute();
  return new Map(rows.map(row => [row.id, JSON.parse(row.body) as Body]));
}

export function saveDocument(
  table: DocumentTable,
  id: string,
  body: object,
): Change {
  return put(table, ['id'], { id, body: JSON.stringify(body) });
}

export function deleteById(
  table: DocumentTable | 'controllers' | 'apiKeys' | 'webhooks',
  id: string,
): Change {
  return query(db => db.deleteFrom(table).where('id', '=', id).execute());
}
