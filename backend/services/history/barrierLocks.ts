import type { Locks } from '../../../domain/access/decide';
import type { Barrier } from '../../../domain/barrier';
import type { Site } from '../site';

export function locksOf(site: Site, barrier: Barrier): Locks {
  const lock = site.lockOf(barrier.id);
  const { locked } = (site.barrier(barrier.id) ?? barrier).intent;
  const names =
    lock === 'emergency'
      ? site.emergenciesOver(barrier.id).map(({ name }) => name)
      : null;
  return {
    emergency: names && { name: names.join(', ') || null },
    ordinary: locked ?? (lock === 'locked' ? { by: null, note: null } : null),
  };
}
