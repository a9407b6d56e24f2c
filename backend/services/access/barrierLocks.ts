import type { Locks } from '../../../domain/access/decide';
import type { Barrier } from '../../../domain/barrier';
import type { Site } from '../site';

export function locksOf(site: Site, barrier: Barrier): Locks {
  const lock = site.lockOf(barrier.id);
  const { locked } = (site.barrier(barrier.id) ?? barrier).intent;
  const over = lock === 'emergency' ? site.emergenciesOver(barrier.id) : null;
  return {
    emergency: over && {
      name: over.map(({ name }) => name).join(', ') || null,
      drill: over.length > 0 && over.every(({ drill }) => drill),
    },
    ordinary: locked ?? (lock === 'locked' ? { by: null, note: null } : null),
  };
}
