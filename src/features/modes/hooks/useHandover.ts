import { useMemo } from 'react';
import type { Barrier } from '../../../../domain/barrier';
import { useStandingEmergencies } from '../../../store/site';
import { handoverItems, type Author } from '../utils/handover';
import type { HandoverEntry } from '../utils/handoverCards';
import { useWords } from './useWords';

/** The barriers that are not in their usual state. */
export function useHandover(barriers: Barrier[]): HandoverEntry[] {
  const words = useWords();
  const emergencies = useStandingEmergencies();
  // One barrier's change must not put a thousand others into words again.
  const describe = useMemo(() => {
    const authors = new Map<string, Author>();
    for (const { members, startedBy, note } of emergencies) {
      for (const { barrierId } of members)
        authors.set(barrierId, { by: startedBy, note });
    }
    const known = new WeakMap<Barrier, HandoverEntry>();
    return (barrier: Barrier): HandoverEntry => {
      const entry = known.get(barrier) ?? {
        barrier,
        items: handoverItems(words, barrier, authors.get(barrier.id)),
      };
      known.set(barrier, entry);
      return entry;
    };
  }, [words, emergencies]);
  return barriers.map(describe).filter(entry => entry.items.length > 0);
}
