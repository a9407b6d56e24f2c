import type { Database } from '..';
import { type Change, query } from '../change';
import type { BlockRow } from '../tables/permissions';

export function allBlocks(db: Database): Promise<BlockRow[]> {
  return db.read.selectFrom('blocks').selectAll().orderBy('id').execute();
}

export function deleteBlocks(ids: readonly string[]): Change {
  return query(db => db.deleteFrom('blocks').where('id', 'in', ids).execute());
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
