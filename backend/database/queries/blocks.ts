import type { Database } from '..';
import type { BlockRow } from '../tables/permissions';

export function allBlocks(db: Database): Promise<BlockRow[]> {
  return db.read.selectFrom('blocks').selectAll().orderBy('id').execute();
}

export function credentialOfMovement(
  db: Database,
  id: string,
): Promise<
  | {
      credentialKey: string | null;
      plate: string | null;
      reading: string | null;
    }
  | undefined
> {
  return db.read
    .selectFrom('movements')
    .select(['credentialKey', 'plate', 'reading'])
    .where('id', '=', id)
    .executeTakeFirst();
}

/** A movement keeps no PIN or QR code, so these are all that its holder had of the kind that was read. */
export function secretsOfMovement(
  db: Database,
  id: string,
): Promise<Pick<BlockRow, 'method' | 'key' | 'value'>[]> {
  return db.read
    .selectFrom('movements')
    .innerJoin('movementCategories as read', 'read.id', 'category')
    .innerJoin('credentialPeriods as held', 'held.holder', 'movements.holder')
    .select(['held.method', 'held.key', 'held.value'])
    .distinct()
    .where('movements.id', '=', id)
    .whereRef('held.method', '=', 'read.method')
    .whereRef('held.since', '<=', 'movements.at')
    .where(eb =>
      eb('held.until', 'is', null).or(
        'held.until',
        '>',
        eb.ref('movements.at'),
      ),
    )
    .execute();
}
