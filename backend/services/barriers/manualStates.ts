import {
  NO_MANUAL_STATE,
  type ManualState,
} from '../../../domain/policy/manualState';
import type { Database } from '../../database';
import { afterwards, type Change } from '../../database/change';
import {
  deleteById,
  loadDocuments,
  saveDocument,
} from '../../database/queries/documents';

/** Each barrier's locks, holds and overrides, written through to the database. */
export class ManualStates {
  private committed = new Map<string, ManualState>();
  /** A change builds on those still being committed, or two in one tick would undo each other. */
  private readonly queued = new Map<string, ManualState>();

  constructor(
    private readonly db: Database,
    private readonly onChange: (barrierId: string) => void,
  ) {}

  async load(): Promise<void> {
    this.committed = await loadDocuments<ManualState>(this.db, 'standings');
  }

  of(barrierId: string): ManualState {
    return this.committed.get(barrierId) ?? NO_MANUAL_STATE;
  }

  /** Commit the result with `commit` below. */
  change(
    barrierId: string,
    edit: (standing: ManualState) => ManualState,
  ): Change[] {
    const before = this.queued.get(barrierId) ?? this.of(barrierId);
    const after = edit(before);
    if (after === before) return [];
    this.queued.set(barrierId, after);
    return [
      saveDocument('standings', barrierId, after),
      afterwards(() => {
        if (this.queued.get(barrierId) === after) this.queued.delete(barrierId);
        this.committed.set(barrierId, after);
        this.onChange(barrierId);
      }),
    ];
  }

  remove(barrierId: string): Change[] {
    return [
      deleteById('standings', barrierId),
      afterwards(() => this.committed.delete(barrierId)),
    ];
  }

  async commit(changes: readonly Change[]): Promise<void> {
    try {
      await this.db.commit(changes);
    } catch (error) {
      this.queued.clear();
      throw error;
    }
  }
}
