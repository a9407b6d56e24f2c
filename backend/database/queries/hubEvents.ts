import type { Database } from '..';

export async function hasHubEvent(db: Database, id: string): Promise<boolean> {
  const row = await db.read
    .selectFrom('hubEvents')
    .select('id')
    .where('id', '=', id)
    .executeTakeFirst();
  return row !== undefined;
}
