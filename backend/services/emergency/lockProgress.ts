import type { Clock } from '../../../domain/clock';
import type { Site } from '../site';

const LARGE_FROM = 100;
const LARGE_EVERY_MS = 250;

/**
 * Tells live clients of changes among a lock's members. A record lists them all, so a large one's
 * progress is gathered. Its last member being secured, or any ceasing to be, is told at once.
 */
export function announceLockProgress(clock: Clock, site: Site): void {
  const changed = new Set<string>();
  const gathering = new Set<string>();

  function announce(id: string): void {
    const lock = site.locks.standing.get(id);
    if (lock) site.announceLock(lock);
  }

  function consider(id: string): void {
    changed.delete(id);
    const lock = site.locks.standing.get(id);
    const members = lock ? site.layout.membersOf(lock) : [];
    if (
      members.length < LARGE_FROM ||
      members.every(member => site.barrier(member)?.emergency?.secured)
    ) {
      announce(id);
    } else if (!gathering.has(id)) {
      gathering.add(id);
      clock.after(LARGE_EVERY_MS, () => {
        gathering.delete(id);
        announce(id);
      });
    }
  }

  site.onBarrierChange(({ id, name, emergency }, previous) => {
    if (emergency?.why === previous?.emergency?.why && name === previous?.name)
      return;
    for (const lock of site.locks.standingOver(id)) {
      if (previous?.emergency?.secured) {
        site.announceLock(lock);
      } else if (!changed.has(lock.id)) {
        changed.add(lock.id);
        setImmediate(consider, lock.id);
      }
    }
  });
}
