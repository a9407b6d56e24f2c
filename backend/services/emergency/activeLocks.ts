import { EventEmitter } from 'node:events';
import { isSameTarget, type Target } from '../../../domain/command';
import type { Context } from '../../context';
import { activeEmergencies } from '../../database/queries/emergencies';
import type { EmergencyRow } from '../../database/tables/site';
import { Refusal } from '../../refusal';
import type { Layout } from '../setup/layout';

/** The emergency locks in force, oldest first. Only `Emergencies` sets and releases them. */
export class ActiveLocks extends EventEmitter<{
  change: [lock: EmergencyRow];
}> {
  private readonly unrecorded = new Set<string>();
  private readonly edits = new Map<Promise<unknown>, Target>();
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

  /** The lock on that very target, unless it is being released. */
  of(target: Target): EmergencyRow | undefined {
    return this.all().find(
      lock => isSameTarget(lock, target) && !this.leaving.has(lock.id),
    );
  }

  /** Sets a lock, or ends it if it is released. */
  update(lock: EmergencyRow): void {
    if (lock.releasedAt === null) this.byId.set(lock.id, lock);
    else this.byId.delete(lock.id);
    this.emit('change', lock);
  }

  isRecorded(id: string): boolean {
    return !this.unrecorded.has(id);
  }

  setRecorded(id: string, recorded: boolean): void {
    const lock = this.get(id);
    if (recorded === this.isRecorded(id)) return;
    if (recorded) this.unrecorded.delete(id);
    else this.unrecorded.add(id);
    if (lock) this.emit('change', lock);
  }

  rewriteNotes(rewrite: (note: string) => string): void {
    for (const lock of this.all()) {
      lock.note &&= rewrite(lock.note);
      this.emit('change', lock);
    }
  }

  /**
   * Commits an edit that would take a barrier out of a lock, unless the barrier or group is locked.
   * A lock that comes meanwhile finds it with `editUnderWay`, and waits to lock what the edit leaves.
   */
  async unlessLocked(
    edited: Target,
    refusal: string,
    commit: () => Promise<void>,
  ): Promise<void> {
    const lock = edited.barrierId
      ? this.over(edited.barrierId)[0]
      : this.all().find(each => isSameTarget(each, edited));
    if (lock) {
      const { id, name } = lock;
      throw new Refusal(
        409,
        'emergency_lock',
        `${refusal} while the emergency lock "${name}" stands`,
        {
          related: [{ kind: 'emergency', id, name }],
        },
      );
    }
    const committed = commit();
    const ended: Promise<unknown> = committed
      .catch(() => undefined)
      .then(() => this.edits.delete(ended));
    this.edits.set(ended, edited);
    return committed;
  }

  editUnderWay(target: Target): Promise<unknown> | undefined {
    for (const [ended, edited] of this.edits) {
      const { barrierId } = edited;
      if (
        barrierId
          ? this.layout.covers(target, barrierId)
          : isSameTarget(target, edited)
      )
        return ended;
    }
    return undefined;
  }

  whileReleasing<Result>(
    { id }: EmergencyRow,
    commit: () => Promise<Result>,
  ): Promise<Result> {
    this.leaving.add(id);
    return commit().finally(() => this.leaving.delete(id));
  }
}
