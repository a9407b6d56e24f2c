import { isSameCredential } from '../../../../domain/access/matching';
import { foldWords } from '../../../../domain/access/search';
import type { Database } from '../../../database';
import {
  permissionsById,
  permissionsClaiming,
} from '../../../database/queries/permissions';
import { inSlices } from '../../inSlices';
import { fromRow, type StoredPermission } from '../storedPermission';
import { type ListedHolder, oneLine } from './listedHolder';

export interface Match {
  old: StoredPermission;
  /** An earlier row that means the same permission. */
  otherRow?: number;
}

interface Candidates {
  listed: ListedHolder;
  byId: StoredPermission | undefined;
  byName: StoredPermission[];
}

const externalIdOf = ({ cells }: ListedHolder): string =>
  oneLine(cells.get('externalId') ?? '');

async function candidatesOf(
  db: Database,
  slice: readonly ListedHolder[],
): Promise<Candidates[]> {
  const ids = slice.flatMap(({ cells }) => cells.get('id') || []);
  const rows = [
    ...(ids.length > 0 ? await permissionsById(db.read, ids) : []),
    ...(await permissionsClaiming(
      db,
      slice.flatMap(({ credentials }) => credentials.map(({ key }) => key)),
      slice.map(externalIdOf).filter(Boolean),
    )),
  ];
  const stored = [...new Map(rows.map(row => [row.id, row])).values()].map(
    fromRow,
  );
  return slice.map(listed => {
    const externalId = externalIdOf(listed);
    return {
      listed,
      byId:
        stored.find(({ id }) => id === listed.cells.get('id')) ??
        stored.find(each => each.externalId === externalId),
      byName: stored.filter(
        ({ holderName, credentials }) =>
          credentials.some(held =>
            listed.credentials.some(each => isSameCredential(held, each)),
          ) && foldWords(holderName) === foldWords(listed.name ?? ''),
      ),
    };
  });
}

/**
 * Finds each row's permission by its id, else by its external id, else by its name and a shared credential.
 * A repeat delivery has several of the last kind, and `hasDatesOf` tells them apart.
 */
export async function matchRows(
  db: Database,
  holders: readonly ListedHolder[],
  hasDatesOf: (listed: ListedHolder, old: StoredPermission) => boolean,
): Promise<Map<ListedHolder, Match>> {
  const all: Candidates[] = [];
  await inSlices(
    holders,
    async slice => void all.push(...(await candidatesOf(db, slice))),
  );

  const matches = new Map<ListedHolder, Match>();
  const rowOf = new Map<string, number>();
  const isFree = ({ id }: StoredPermission): boolean => !rowOf.has(id);
  const rules: ((candidates: Candidates) => StoredPermission | undefined)[] = [
    ({ byId }) => byId,
    ({ listed, byName }) => {
      const same = byName
        .filter(old => hasDatesOf(listed, old))
        .sort(newestFirst);
      return same.find(isFree) ?? same[0];
    },
    ({ byName }) => byName.filter(isFree).sort(newestFirst)[0],
  ];
  for (const rule of rules)
    await inSlices(all, slice => {
      for (const candidates of slice) {
        const { listed } = candidates;
        const old = matches.has(listed) ? undefined : rule(candidates);
        if (!old) continue;
        matches.set(listed, { old, otherRow: rowOf.get(old.id) });
        if (isFree(old)) rowOf.set(old.id, listed.row.number);
      }
    });
  return matches;
}

function newestFirst(one: StoredPermission, other: StoredPermission): number {
  return (
    Number(one.revoked) - Number(other.revoked) ||
    other.validFrom - one.validFrom
  );
}
