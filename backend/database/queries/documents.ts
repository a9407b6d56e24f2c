import type { Database } from '..';
import { put, type Change } from '../change';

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
