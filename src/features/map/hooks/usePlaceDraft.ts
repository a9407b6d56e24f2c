import { useEffect, useMemo, useState } from 'react';
import type { Place } from '../../../../domain/plan';
import { useSavePlace } from '../api/plans';
import { isSamePlace, type Listed } from '../utils/filters';
import { useListedBarriers } from './useListedBarriers';

export interface PlaceDraft {
  /** The site's barriers, as they will stand once saved. */
  barriers: readonly Listed[];
  unsaved: number;
  move: (barrierId: string, place: Place | null) => void;
  discard: () => void;
  /** If one is refused, it and those after it stay unsaved. */
  save: () => Promise<void>;
}

/** Moves stay on this screen until they are saved, so that a slip of the hand moves no pin at the desks. */
export function usePlaceDraft(): PlaceDraft {
  const listed = useListedBarriers();
  const savePlace = useSavePlace();
  const [moves, setMoves] = useState<Record<string, Place | null>>({});
  // A move that has reached the site is forgotten, so that it cannot undo another admin's later one.
  useEffect(() => {
    setMoves(known =>
      Object.fromEntries(
        listed.flatMap(({ id, place }) => {
          const move = known[id];
          return move === undefined || isSamePlace(move, place)
            ? []
            : [[id, move]];
        }),
      ),
    );
  }, [listed]);
  const barriers = useMemo(
    () =>
      listed.map(barrier => {
        const place = moves[barrier.id];
        return place === undefined || isSamePlace(place, barrier.place)
          ? barrier
          : { ...barrier, place };
      }),
    [listed, moves],
  );
  const moved = barriers.filter((barrier, index) => barrier !== listed[index]);
  return {
    barriers,
    unsaved: moved.length,
    move: (id, place) => setMoves(known => ({ ...known, [id]: place })),
    discard: () => setMoves({}),
    save: async () => {
      for (const { id, place } of moved) await savePlace(id, place);
    },
  };
}
