import type { Barrier } from '../../../../domain/barrier';
import type { Tone } from '../../../shared/constants/theme';
import type { HandoverItem } from './handover';

export interface HandoverEntry {
  barrier: Barrier;
  items: HandoverItem[];
}

interface SharedItem {
  item: HandoverItem;
  barriers: Barrier[];
}

type Card = (HandoverEntry | SharedItem) & { key: string };

const SHARED_FROM = 3;
const GRAVITY: (Tone | undefined)[] = ['danger', 'warn', 'glow'];

function rank(card: Card): number {
  return GRAVITY.indexOf(('item' in card ? card.item : card.items[0])?.tone);
}

function keyOf({ icon, title, detail }: HandoverItem): string {
  return [icon, title, detail].join('\n');
}

/** The gravest first. What reads the same at many barriers is told once, so that it buries nothing. */
export function handoverCards(entries: readonly HandoverEntry[]): Card[] {
  const alike = new Map<string, SharedItem & { key: string }>();
  for (const { barrier, items } of entries) {
    for (const item of items) {
      const key = keyOf(item);
      const same = alike.get(key) ?? { key, item, barriers: [] };
      if (same.barriers.at(-1) !== barrier) same.barriers.push(barrier);
      alike.set(key, same);
    }
  }
  const shared = [...alike.values()].filter(
    ({ barriers }) => barriers.length >= SHARED_FROM,
  );
  const told = new Set(shared.map(({ key }) => key));
  const own = entries
    .map(({ barrier, items }) => ({
      key: barrier.id,
      barrier,
      items: items.filter(item => !told.has(keyOf(item))),
    }))
    .filter(({ items }) => items.length > 0);
  return [...shared, ...own].sort((one, other) => rank(one) - rank(other));
}
