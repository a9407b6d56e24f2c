import { EventEmitter } from 'node:events';
import { isSameTarget, type Target } from '../../../domain/command';
import type { Context } from '../../context';
import { activeEmergencies } from '../../database/queries/emergencies';
import type { EmergencyRow } from '../../database/tables/site';
import type { Layout } from '../setup/layout';

/** The emergency locks in force, oldest first. Only `Emergencies` sets and releases them. */
export class ActiveLocks extends EventEmitter<{
  change: [lock: EmergencyRow];
}> {
  private readonly arriving = new Map<string, EmergencyRow>();
  private readonly leaving = new Set<string>();

  private constructor(
    private readonly layout: Layout,
    private readonly byId: Map<string, EmergencyRow>,
  ) {
    super();
  }

  static async load(
    { db }: Context,
    { layout }: { layout: Layout },
  ): Promise<ActiveLocks> {
    const rows = await activeEmergencies(db);
    return new ActiveLocks(layout, new Map(rows.map(row => [row.id, row])));
  }

  get(id: string): EmergencyRow | undefined {
    return this.byId.get(id);
  }

  all(): EmergencyRow[] {
    return [...this.byId.values()];
  }

  over(barrierId: string): EmergencyRow[] {
    return this.all().filter(lock => this.layout.covers(lock, barrierId));
  }

  /** Counts locks that are still being committed, so that no grant slips in behind one. */
  denying(barrierId: string): EmergencyRow[] {
    return [...new Map([...this.byId, ...this.arriving]).values()].filter(
      lock => this.layout.covers(lock, barrierId),
    );
  }

  /** The lock on that very target, unless it is being released. */
  of(target: Target): EmergencyRow | undefined {
    return [...this.arriving.values(), ...this.all()].find(
      lock => isSameTarget(lock, target) && !this.leaving.has(lock.id),
    );
  }

  /** Sets a lock, or ends it if it is released. */
  update(lock: EmergencyRow): void {
    if (lock.releasedAt === null) this.byId.set(lock.id, lock);
    else this.byId.delete(lock.id);
    this.emit('change', lock);
  }

  rewriteNotes(rewrite: (note: string) => string): void {
    for (const lock of this.all()) {
      lock.note &&= rewrite(lock.note);
      this.emit('change', lock);
    }
  }

  async whileLocking<Result>(
    lock: EmergencyRow,
    commit: () => Promise<Result>,
  ): Promise<Result> {
    this.arriving.set(lock.id, lock);
    try {
      return await commit();
    } finally {
      if (this.arriving.get(lock.id) === lock) this.arriving.delete(lock.id);
    }
  }

  whileReleasing<Result>(
    { id }: EmergencyRow,
    commit: () => Promise<Result>,
  ): Promise<Result> {
    this.leaving.add(id);
    return commit().finally(() => this.leaving.delete(id));
  }
}
