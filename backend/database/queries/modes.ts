import type { Database } from '..';

export async function lastActivityAt(db: Database): Promise<number | null> {
  const row = await db.read
    .selectFrom('activity')
    .select('at')
    .orderBy('seq', 'desc')
    .limit(1)
    .executeTakeFirst();
  return row?.at ?? null;
}
