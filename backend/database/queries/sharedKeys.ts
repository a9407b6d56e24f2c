import { sql } from 'kysely';
import type { Database } from '..';
import type { KeyedPermissionRow } from './permissions';

/** The permissions that have not ended and have a key that another permission has too. */
export function permissionsSharingKeys(
  db: Database,
  now: number,
): Promise<KeyedPermissionRow[]> {
  const shared = db.longRead
    .selectFrom('credentialKeys')
    .select('key')
    .groupBy('key')
    .having(sql<number>`count(*)`, '>', 1);
  return db.longRead
    .selectFrom('credentialKeys')
    .innerJoin('permissions', 'permissions.id', 'permissionId')
    .selectAll('permissions')
    .select('key')
    .where('key', 'in', shared)
    .where(({ eb, or }) =>
      or([eb('endsAt', 'is', null), eb('endsAt', '>', now)]),
    )
    .orderBy('key')
    .orderBy('permissions.id')
    .execute();
}
