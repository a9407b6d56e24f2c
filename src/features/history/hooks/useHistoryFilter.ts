import { useState } from 'react';
import type { MovementFilter } from '../../../../domain/movement';
import { useDebounced } from '../../../shared/hooks';

export interface HistoryFilter {
  filter: MovementFilter;
  /** The search as typed; the filter follows once typing pauses. */
  text: string;
  setText: (text: string) => void;
  change: (change: MovementFilter) => void;
  clear: () => void;
}

export function useHistoryFilter({
  q = '',
  ...initial
}: MovementFilter): HistoryFilter {
  const [chosen, setChosen] = useState<MovementFilter>(initial);
  const [text, setText] = useState(q);
  const settled = useDebounced(text.trim());
  return {
    filter: { ...chosen, q: (text && settled) || undefined },
    text,
    setText,
    change: change => setChosen(earlier => ({ ...earlier, ...change })),
    clear() {
      setChosen({});
      setText('');
    },
  };
}
