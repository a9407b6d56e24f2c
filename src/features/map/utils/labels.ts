import type { Box } from './occupancy';
import type { Point } from './projection';

/** Where a name can stand by its pin, best first. A wrapped name takes two lines. */
export const LABEL_SPOTS = [
  { side: 'below', wrapped: false },
  { side: 'below', wrapped: true },
  { side: 'above', wrapped: false },
  { side: 'above', wrapped: true },
  { side: 'right', wrapped: true },
  { side: 'left', wrapped: true },
] as const;
export type LabelSpot = (typeof LABEL_SPOTS)[number];

export const PIN = 44;
export const LABEL = { widest: 124, line: 16, padding: 5, perLetter: 6.5 };

/** Wraps at the space nearest the middle. */
export function linesOf(name: string, { wrapped }: LabelSpot): string[] {
  if (!wrapped) return [name];
  const offCentre = (at: number): number => Math.abs(2 * at + 1 - name.length);
  const [space] = [...name.matchAll(/ /g)]
    .map(({ index }) => index)
    .sort((a, b) => offCentre(a) - offCentre(b));
  return space ? [name.slice(0, space), name.slice(space + 1)] : [name];
}

/** A name is read as that of the pin over it, so one that stands elsewhere keeps its distance. */
export function roomFor(box: Box, { side }: LabelSpot): Box {
  if (side === 'below') return box;
  return {
    ...box,
    top: box.top - (side === 'above' ? LABEL.line : 0),
    left: box.left - (side === 'left' ? LABEL.line : 0),
    right: box.right + (side === 'right' ? LABEL.line : 0),
  };
}

/** Estimated from the letters, as measuring text would hold up every frame of a zoom. */
export function labelBox(name: string, spot: LabelSpot, pin: Point): Box {
  const lines = linesOf(name, spot);
  const letters = Math.max(...lines.map(line => line.length));
  const width = Math.min(
    LABEL.widest,
    letters * LABEL.perLetter + 2 * LABEL.padding,
  );
  const height = lines.length * LABEL.line + 2;
  const [x, y] = {
    below: [-width / 2, PIN / 2] as const,
    above: [-width / 2, -PIN / 2 - height] as const,
    right: [PIN / 2, -height / 2] as const,
    left: [-PIN / 2 - width, -height / 2] as const,
  }[spot.side];
  const left = pin.x + x;
  const top = pin.y + y;
  return { left, top, right: left + width, bottom: top + height };
}
