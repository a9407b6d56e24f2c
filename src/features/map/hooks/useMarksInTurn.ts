import { useEffect, useReducer, useRef } from 'react';
import type { Mark } from '../utils/marks';

const NEW_PER_FRAME = 10;

/** Lets new marks appear over several frames: drawing a hundred at once would stall a zoom. */
export function useMarksInTurn(marks: readonly Mark[]): readonly Mark[] {
  const drawn = useRef<ReadonlySet<string>>(new Set());
  const [, drawMore] = useReducer((turn: number) => turn + 1, 0);
  let room = NEW_PER_FRAME;
  const shown = marks.filter(({ key }) => drawn.current.has(key) || room-- > 0);

  useEffect(() => {
    drawn.current = new Set(shown.map(({ key }) => key));
    if (shown.length === marks.length) return undefined;
    const frame = requestAnimationFrame(drawMore);
    return () => cancelAnimationFrame(frame);
  });
  return shown;
}
