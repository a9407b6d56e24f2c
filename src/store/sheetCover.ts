import { useEffect, useId } from 'react';
import { create } from 'zustand';

export type SheetEdge = 'left' | 'right' | 'bottom';

interface Cover {
  id: string;
  edge: SheetEdge;
  depth: number;
}

const useCovers = create<{ covers: Cover[] }>(() => ({ covers: [] }));

/** Says how far a sheet reaches into the screen from one edge, for as long as the caller is mounted. */
export function useCoverEdge(edge: SheetEdge, depth: number): void {
  const id = useId();
  useEffect(() => {
    const cover = { id, edge, depth };
    useCovers.setState(({ covers }) => ({ covers: [...covers, cover] }));
    return () =>
      useCovers.setState(({ covers }) => ({
        covers: covers.filter(each => each !== cover),
      }));
  }, [id, edge, depth]);
}

/** How far the open sheets reach into the screen from this edge. */
export function useCoveredDepth(edge: SheetEdge): number {
  return useCovers(({ covers }) =>
    Math.max(0, ...covers.map(each => (each.edge === edge ? each.depth : 0))),
  );
}
