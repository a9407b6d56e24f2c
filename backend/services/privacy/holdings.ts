import type { ActivityEntry, FieldChange } from '../../../domain/activity';
import type { Database } from '../../database';
import {
  editsOf,
  holdersOf,
  periodsOfHolders,
} from '../../database/queries/people';
import { permissionsById } from '../../database/queries/permissions';
import type { ActivityRow, HolderRow } from '../../database/tables/history';
import type { CredentialPeriodRow } from '../../database/tables/permissions';
import {
  fromRow,
  type StoredPermission,
} from '../permissions/storedPermission';

/** One person's time with one permission. A permission that was handed on has one for each person. */
export interface Holding {
  /** The permission's own id for its last person. */
  id: string;
  permissionId: string;
  /** Oldest first. */
  names: string[];
  /** One for each name and company. None if only the activity log still knows them. */
  holders: HolderRow[];
  periods: CredentialPeriodRow[];
  /** Null once it is deleted or handed on. */
  permission: StoredPermission | null;
  edits: ActivityRow[];
  /** The edit that gave it to them. Its old values are their predecessor's. */
  takenOverBy?: ActivityRow;
  successor?: Holding;
  /** The predecessor's credentials that stayed on the permission, revoked. They were never this person's. */
  leftBehind: CredentialPeriodRow[];
}

export function changesIn({ detail }: ActivityRow): FieldChange[] {
  return (JSON.parse(detail ?? '{}') as Partial<ActivityEntry>).changes ?? [];
}

const OF_THE_HOLDER = [
  'holderName',
  'company',
  'externalId',
  'host',
  'credentials',
];

export function withoutPredecessor(
  changes: readonly FieldChange[],
): FieldChange[] {
  return changes.map(change => {
    const { field, to } = change;
    if (!OF_THE_HOLDER.includes(field)) return change;
    if (field !== 'credentials') return { field, from: null, to };
    return {
      field,
      from: [],
      to: (to as { revoked: boolean }[]).filter(each => !each.revoked),
    };
  });
}

function startOf({ holders, edits }: Holding): number {
  return holders[0]?.since ?? edits[0]?.at ?? 0;
}

/** An entry of the log bears the name that the permission had after it. */
function authorOf(
  edit: ActivityRow,
  holdings: readonly Holding[],
): Holding | undefined {
  const named = holdings.filter(({ names }) => names.includes(edit.name ?? ''));
  return named.findLast(each => startOf(each) <= edit.at) ?? named[0];
}

function setLeftBehindApart(holding: Holding, predecessor: Holding): void {
  const since = startOf(holding);
  const revoked = new Set(
    holding.permission?.credentials
      .filter(
        ({ revoked: isRevoked, revokedAt }) =>
          isRevoked && (revokedAt ?? 0) <= since,
      )
      .map(({ id }) => id)
      .filter(id => predecessor.periods.some(each => each.credentialId === id)),
  );
  holding.leftBehind = holding.periods.filter(each =>
    revoked.has(each.credentialId),
  );
  holding.periods = holding.periods.filter(
    each => !revoked.has(each.credentialId),
  );
}

/** Everyone who has had this permission, the first one first. */
export async function holdingsOf(
  { longRead }: Database,
  permissionId: string,
): Promise<Holding[]> {
  const [[row], holders, edits] = await Promise.all([
    permissionsById(longRead, [permissionId]),
    holdersOf(longRead, permissionId),
    editsOf(longRead, permissionId),
  ]);
  const periods = await periodsOfHolders(
    longRead,
    holders.map(({ id }) => id),
  );
  const holdings: Holding[] = [];
  function add(key: string, names: string[], rows: HolderRow[]): Holding {
    const holding: Holding = {
      id: `${permissionId}:${key}`,
      permissionId,
      names,
      holders: rows,
      periods: periods.filter(({ holder }) =>
        rows.some(({ id }) => id === holder),
      ),
      permission:
        row && rows.some(({ id }) => id === row.holder) ? fromRow(row) : null,
      edits: [],
      leftBehind: [],
    };
    holdings.push(holding);
    return holding;
  }

  for (const person of new Set(holders.map(each => each.person))) {
    const rows = holders.filter(each => each.person === person);
    add(
      String(person),
      rows.map(({ name }) => name),
      rows,
    );
  }
  for (const edit of edits) {
    const holding =
      authorOf(edit, holdings) ?? add(`log${edit.seq}`, [edit.name ?? ''], []);
    holding.edits.push(edit);
  }
  holdings.sort(
    (one, other) =>
      Number(Boolean(one.permission)) - Number(Boolean(other.permission)) ||
      startOf(one) - startOf(other),
  );
  holdings.forEach((holding, index) => {
    holding.successor = holdings[index + 1];
    if (!holding.successor) holding.id = permissionId;
    const predecessor = holdings[index - 1];
    if (!predecessor) return;
    holding.takenOverBy = holding.edits.find(edit =>
      changesIn(edit).some(
        ({ field, from }) =>
          field === 'holderName' && !holding.names.includes(String(from)),
      ),
    );
    setLeftBehindApart(holding, predecessor);
  });
  return holdings;
}
