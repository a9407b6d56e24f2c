import { isEntryUnused } from '../../../domain/access/entries';
import type { Movement } from '../../../domain/movement';
import type { Direction } from '../../../domain/vocabulary';
import type { Context } from '../../context';
import { type Change, deleteRows, insert } from '../../database/change';
import { entriesOf, entryOf } from '../../database/queries/entries';
import { permissionsById } from '../../database/queries/permissions';
import type { ChangeLog } from '../copies/changeLog';
import type { MovementLog } from '../movements/movementLog';
import { TurnsByKey } from '../oneAtATime';
import type { AccessChanges } from '../permissions/accessChanges';
import {
  countsEntries,
  fromRow,
  type StoredPermission,
} from '../permissions/storedPermission';
import type { Layout } from '../setup/layout';

interface Deps {
  layout: Layout;
  movementLog: MovementLog;
  accessChanges: AccessChanges;
  changeLog: ChangeLog;
}

/** Counts the inward grants of visitor passes, and of permissions with `maxEntries`. */
export class Entries {
  private readonly turns = new TurnsByKey();

  constructor(
    private readonly context: Context,
    private readonly deps: Deps,
  ) {
    deps.movementLog.on('movement', ({ change, movement }) => {
      const { id, permissionId } = movement;
      if (change === 'recorded' || !permissionId || !this.wasUnused(movement))
        return;
      // In the permission's turn, so that the visitor's next try finds the entry.
      this.turns
        .take([permissionId], () => this.giveBack(id))
        .catch((err: unknown) =>
          context.log.error({ err }, 'An entry was not given back'),
        );
    });
  }

  /** Runs `decide` with each permission's entries so far. Until it has committed, no other read of a limited one is decided. */
  whileCounted<Result>(
    permissions: readonly StoredPermission[],
    decide: (entries: (permissionId: string) => number) => Promise<Result>,
  ): Promise<Result> {
    const limited = permissions
      .filter(({ maxEntries }) => maxEntries !== null)
      .map(({ id }) => id);
    if (limited.length === 0) return decide(() => 0);
    return this.turns.take(limited, async () => {
      const tallies = await entriesOf(this.context.db, limited);
      return decide(id => tallies.get(id)?.entries ?? 0);
    });
  }

  /** To be committed with the grant. Leaving never counts. */
  count(
    permission: StoredPermission,
    { id, direction, at }: { id: string; direction: Direction; at: number },
  ): Change[] {
    if (direction === 'out' || !countsEntries(permission)) return [];
    const limited = permission.maxEntries === null ? [] : [permission.id];
    return [
      ...this.deps.changeLog.ofStored(limited),
      insert('entries', { movementId: id, permissionId: permission.id, at }),
      this.deps.accessChanges.announce('permissions', [permission.id]),
    ];
  }

  /** For a read that a hub decided: drops the entry that the backend's own grant counted, and counts the hub's. */
  async recount(
    read: { id: string; direction: Direction; at: number },
    grantedTo?: string | null,
  ): Promise<Change[]> {
    const rows = grantedTo
      ? await permissionsById(this.context.db.read, [grantedTo])
      : [];
    return [
      ...(await this.withoutEntry(read.id)),
      ...rows.flatMap(row => this.count(fromRow(row), read)),
    ];
  }

  private wasUnused({
    undelivered,
    outcome,
    method,
    barrierId,
  }: Movement): boolean {
    const type = this.deps.layout.barrier(barrierId)?.type;
    return undelivered || isEntryUnused(outcome, method, type);
  }

  private async giveBack(movementId: string): Promise<void> {
    const changes = await this.withoutEntry(movementId);
    if (changes.length > 0) await this.context.db.commit(changes);
  }

  private async withoutEntry(movementId: string): Promise<Change[]> {
    const entry = await entryOf(this.context.db, movementId);
    if (!entry) return [];
    const ids = [entry.permissionId];
    return [
      ...this.deps.changeLog.ofStored(ids),
      deleteRows('entries', { movementId }),
      this.deps.accessChanges.announce('permissions', ids),
    ];
  }
}
