import type { CopiedPermission } from '../../domain/copy/records';
import type { PersistentState } from '../persistentState';

const PREFIX = 'entry/';

interface Entry {
  movementId: string;
  permissionId: string;
  /** The copy's count when this one was added. */
  copied: number;
}

/** The inward grants that this hub made by itself on limited permissions, until the copy counts them. */
export class OfflineEntries {
  private readonly entries = new Map<string, Entry>();

  constructor(private readonly persistent: PersistentState) {
    for (const entry of persistent.recallAll<Entry>(PREFIX))
      this.entries.set(entry.movementId, entry);
  }

  /** A newer copy may or may not count this hub's own, so the two are never added up. */
  of({ id, entries, maxEntries }: CopiedPermission): number {
    if (maxEntries === null) return entries;
    const own = [...this.entries.values()].filter(
      ({ permissionId }) => permissionId === id,
    );
    return Math.max(entries, (own[0]?.copied ?? 0) + own.length);
  }

  count(movementId: string, { id, entries }: CopiedPermission): void {
    const entry = { movementId, permissionId: id, copied: entries };
    this.entries.set(movementId, entry);
    this.persistent.keep(PREFIX + movementId, entry);
  }

  forget(movementId: string): void {
    if (this.entries.delete(movementId))
      this.persistent.forget(PREFIX + movementId);
  }

  movementIds(): string[] {
    return [...this.entries.keys()];
  }
}
