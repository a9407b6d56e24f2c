import { EventEmitter } from 'node:events';
import {
  NO_MANUAL_STATE,
  type ManualState,
} from '../../../domain/policy/manualState';
import type { Context } from '../../context';
import type { Database } from '../../database';
import { afterwards, deleteRows, type Change } from '../../database/change';
import { loadDocuments, saveDocument } from '../../database/queries/documents';

/** A change of one barrier's manual state. It is no `Change`, so only `ManualStates.commit` takes it. */
export interface ManualEdit {
  kind: 'manual';
  barrierId: string;
  edit(before: ManualState): ManualState;
}

export type Step = Change | ManualEdit;

export function editManualState(
  barrierId: string,
  edit: ManualEdit['edit'],
): ManualEdit {
  return { kind: 'manual', barrierId, edit };
}

/** Each barrier's ordinary lock, hold and overrides, written through to the database. */
export class ManualStates extends EventEmitter<{
  change: [barrierIds: readonly string[]];
}> {
  /** An edit builds on those still being committed, or two in one tick would undo each other. */
  private readonly queued = new Map<string, ManualState>();

  private constructor(
    private readonly db: Database,
    private readonly committed: Map<string, ManualState>,
  ) {
    super();
  }

  static async load({ db }: Context): Promise<ManualStates> {
    return new ManualStates(
      db,
      await loadDocuments<ManualState>(db, 'standings'),
    );
  }

  of(barrierId: string): ManualState {
    return this.committed.get(barrierId) ?? NO_MANUAL_STATE;
  }

  editAll(edit: ManualEdit['edit']): Promise<void> {
    const ids = new Set([...this.committed.keys(), ...this.queued.keys()]);
    return this.commit(Array.from(ids, id => editManualState(id, edit)));
  }

  remove(barrierId: string): Change[] {
    return [
      deleteRows('standings', { id: barrierId }),
      afterwards(() => this.committed.delete(barrierId)),
    ];
  }

  /**
   * The new states are in place before any other step's `afterwards` runs, and are announced after the
   * last. So no policy is computed from half a commit, in whatever order the steps are listed.
   */
  async commit(steps: readonly Step[]): Promise<void> {
    const edited = new Map<string, ManualState>();
    const changes: Change[] = [];
    for (const step of steps) {
      if (step.kind !== 'manual') {
        changes.push(step);
        continue;
      }
      const { barrierId: id, edit } = step;
      const before = edited.get(id) ?? this.queued.get(id) ?? this.of(id);
      const after = edit(before);
      if (after !== before) edited.set(id, after);
    }
    if (edited.size === 0) return await this.db.commit(changes);

    edited.forEach((state, id) => this.queued.set(id, state));
    try {
      await this.db.commit([
        ...Array.from(edited, ([id, state]) =>
          saveDocument('standings', id, state),
        ),
        afterwards(() =>
          edited.forEach((state, id) => this.committed.set(id, state)),
        ),
        ...changes,
        afterwards(() => this.emit('change', [...edited.keys()])),
      ]);
    } finally {
      for (const [id, state] of edited)
        if (this.queued.get(id) === state) this.queued.delete(id);
    }
  }
}
