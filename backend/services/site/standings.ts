import {
  NOTHING_STANDING,
  type Standing,
} from '../../../domain/policy/standing';
import type { Database } from '../../database';
import { afterwards, type Change } from '../../database/change';
import {
  deleteById,
  loadDocuments,
  saveDocument,
} from '../../database/queries/documents';

/** Each barrier's locks, holds and overrides, written through to the database. */
export class Standings {
  private committed = new Map<string, Standing>();
  /** A change builds on those still being committed, or two in one tick would undo each other. */
  private readonly queued = new Map<string, Standing>();

  constructor(
    private readonly db: Database,
    private readonly onChange: (barrierId: string) => void,
  ) {}

  async load(): Promise<void> {
    this.committed = await loadDocuments<Standing>(this.db, 'standings');
  }

  of(barrierId: string): Standing {
    return this.committed.get(barrierId) ?? NOTHING_STANDING;
  }

  /** Commit the result with `commit` below. */
  change(barrierId: string, edit: (standing: Standing) => Standing): Change[] {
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
