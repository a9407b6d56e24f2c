import { plateShape } from '../../../domain/access/credentials';
import type {
  BodyOf,
  CopiedBlock,
  CopiedPermission,
} from '../../../domain/copy/records';
import type { BlockRow } from '../../database/tables/permissions';
import type { StoredPermission } from '../permissions/storedPermission';

/** All that one credential's key finds. */
export type Held = BodyOf<'credential'>;

/** What decides which credentials a hub needs. */
export interface Scope {
  /** The barriers at which it decides, their groups, and the profiles that name either. */
  ids: string[];
  admitsClass: boolean;
}

export function isClassKey(key: string): boolean {
  return key.startsWith('class:');
}

function shapeOf({
  method,
  value,
}: Pick<BlockRow, 'method' | 'value'>): string | null {
  return method === 'plate' ? plateShape(value ?? '') : null;
}

/** Field by field, so that nothing that is added to a permission reaches a hub unasked. */
export function copiedPermission(
  permission: StoredPermission,
  key: string,
  entries = 0,
): CopiedPermission {
  return {
    id: permission.id,
    holder: permission.holder,
    credentials: permission.credentials
      .filter(each => each.key === key)
      .map(each => ({
        id: each.id,
        shape: shapeOf(each),
        revoked: each.revoked,
      })),
    revoked: permission.revoked,
    validFrom: permission.validFrom,
    validTo: permission.validTo,
    targets: permission.targets,
    weeklyWindows: permission.weeklyWindows,
    profileIds: permission.profileIds,
    vehicleClass: permission.vehicleClass,
    maxEntries: permission.maxEntries,
    entries,
  };
}

export function copiedBlock(block: BlockRow): CopiedBlock {
  return { id: block.id, shape: shapeOf(block), until: block.until };
}

export function appliesTo(
  { targets, profileIds }: Pick<CopiedPermission, 'targets' | 'profileIds'>,
  ids: ReadonlySet<string>,
): boolean {
  return [...targets, ...profileIds].some(id => ids.has(id));
}

export type IsNeeded = (key: string, held: Held) => boolean;

/** A hub gets all that a key finds or none of it, so that it picks the permission that the backend would. */
export function needsOf(scope: Scope): IsNeeded {
  const ids = new Set(scope.ids);
  return (key, { permissions, blocks }) =>
    ids.size > 0 &&
    (blocks.length > 0 ||
      permissions.some(
        each =>
          isClassKey(key) ||
          appliesTo(each, ids) ||
          (scope.admitsClass &&
            key.startsWith('plate:') &&
            (each.revoked || each.credentials.some(({ revoked }) => revoked))),
      ));
}
