import type { Database } from '..';

export interface EntryTally {
  entries: number;
  arrivedAt: number | null;
}

export async function entriesOf(
  db: Database,
  permissionIds: readonly string[],
): Promise<Map<string, EntryTally>> {
  if (permissionIds.length === 0) return new Map();
  const rows = await db.read
    .selectFrom('entries')
    .select(({ fn }) => [
      'permissionId',
      fn.countAll<number>().as('entries'),
      fn.min<number>('at').as('arrivedAt'),
    ])
    .where('permissionId', 'in', permissionIds)
    .groupBy('permissionId')
    .execute();
  return new Map(
    rows.map(({ permissionId, ...tally }) => [permissionId, tally]),
  );
}

export function entryOf(
  db: Database,
  movementId: string,
): Promise<{ permissionId: string } | undefined> {
  return db.read
    .selectFrom('entries')
    .select('permissionId')
    .where('movementId', '=', movementId)
    .executeTakeFirst();
}
