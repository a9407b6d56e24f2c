import { useMemo } from 'react';
import type { Barrier } from '../../../../domain/barrier';
import type { Tone } from '../../../shared/constants/theme';
import { useStandingEmergencies } from '../../../store/site';
import {
  handoverItems,
  type Author,
  type HandoverItem,
} from '../utils/handover';
import { useWords } from './useWords';

export interface HandoverEntry {
  barrier: Barrier;
  items: HandoverItem[];
}

const GRAVITY: (Tone | undefined)[] = ['danger', 'warn', 'glow'];

function rank({ items }: HandoverEntry): number {
  return GRAVITY.indexOf(items[0]?.tone);
}

/** The barriers that are not in their usual state, locked ones first. */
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
  return barriers
    .map(describe)
    .filter(entry => entry.items.length > 0)
    .sort((one, other) => rank(one) - rank(other));
}
