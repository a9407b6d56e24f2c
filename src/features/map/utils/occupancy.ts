import type { Point } from './projection';

export interface Box {
  left: number;
  right: number;
  top: number;
  bottom: number;
}

const CELL = 256;
/** A site spans far fewer; cells that share a key only cost a comparison. */
const ROWS = 509;

export function contains(box: Box, { x, y }: Point): boolean {
  return x >= box.left && x <= box.right && y >= box.top && y <= box.bottom;
}

function overlap(a: Box, b: Box): boolean {
  return (
    a.left < b.right && b.left < a.right && a.top < b.bottom && b.top < a.bottom
  );
}

function cellsOf(box: Box): number[] {
  const keys: number[] = [];
  for (let x = Math.floor(box.left / CELL); x * CELL < box.right; x++) {
    for (let y = Math.floor(box.top / CELL); y * CELL < box.bottom; y++) {
      keys.push(x * ROWS + y);
    }
  }
  return keys;
}

/** Says whether a box is free without comparing it with every box of a large site. */
export class Occupancy<Owner> {
  private readonly cells = new Map<number, { box: Box; owner: Owner }[]>();

  take(box: Box, owner: Owner): void {
    for (const key of cellsOf(box)) {
      const cell = this.cells.get(key);
      if (cell) cell.push({ box, owner });
      else this.cells.set(key, [{ box, owner }]);
    }
  }

  isFree(box: Box, owner: Owner): boolean {
    return !cellsOf(box).some(key =>
      this.cells
        .get(key)
        ?.some(taken => taken.owner !== owner && overlap(taken.box, box)),
    );
  }
}
