import { isSameTarget, type Target } from '../../../domain/command';
import type { EmergencyRow } from '../../database/tables/site';
import type { Layout } from '../setup/layout';

/** The emergency locks that stand, and those on their way to or from the disk. */
export class Locks {
  /** Oldest first. Policy follows only these. */
  readonly standing = new Map<string, EmergencyRow>();
  /** Being committed: decisions already deny, so that no grant slips in behind the lock. */
  readonly arriving = new Map<string, EmergencyRow>();
  readonly leaving = new Set<string>();

  constructor(private readonly layout: Layout) {}

  standingOver(barrierId: string): EmergencyRow[] {
    return [...this.standing.values()].filter(lock =>
      this.layout.covers(lock, barrierId),
    );
  }

  anyOver(barrierId: string): EmergencyRow | undefined {
    return this.find(lock => this.layout.covers(lock, barrierId));
  }

  /** The lock on that very target, unless it is being released. */
  on(target: Target): EmergencyRow | undefined {
    return this.find(
      lock => isSameTarget(lock, target) && !this.leaving.has(lock.id),
    );
  }

  private find(
    matches: (lock: EmergencyRow) => boolean,
  ): EmergencyRow | undefined {
    return [...this.arriving.values(), ...this.standing.values()].find(matches);
  }
}
