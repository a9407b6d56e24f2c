import { useEffect, useMemo, useRef } from 'react';
import {
  clearCentre,
  fitting,
  isInClear,
  toScreen,
  placing,
  zoomedAt,
  type Camera,
  type Insets,
} from '../utils/camera';
import type { Filters } from '../utils/filters';
import { revealing, type MarksInView } from '../utils/framing';
import { SPREAD_ZOOM, type Mark, type Place } from '../utils/marks';
import { confined, fittingPlan, type PlanFrame } from '../utils/planFrame';
import { project, type Size } from '../utils/projection';
import { useCamera } from './useCamera';

export interface Framing {
  /** The plan in view, if any. */
  frame: PlanFrame | undefined;
  /** A search or filter leaves some barriers out, so the view closes in on the rest. */
  filtering?: boolean;
  places: readonly Place[];
  filters: Filters;
  marksInView: MarksInView;
  selectedId: string | undefined;
  size: Size | null;
  insets: Insets;
  /** A sheet leaves too little room for the whole site: only the selected pin is kept in view. */
  cramped: boolean;
}

export interface SiteCameraControl {
  fit: () => void;
  zoomBy: (steps: number) => void;
  moveByHand: (camera: Camera) => void;
  openCluster: (mark: Mark) => void;
}

/** A plan turns to blur sooner than a map. */
const CLOSEST_ON_PLAN = 18;

function fittingAll(
  { frame, filtering, places, insets }: Framing,
  size: Size,
): Camera {
  const points = places.map(project);
  if (!frame) return fitting(points, size, insets);
  return filtering && points.length > 0
    ? fitting(points, size, insets, CLOSEST_ON_PLAN)
    : fittingPlan(frame, points, size, insets);
}

/** Keeps the whole site in view until the user moves it, and the selected pin clear of its sheet. */
export function useSiteCamera(
  framing: Framing,
): [Camera | null, SiteCameraControl] {
  const [camera, { destination, jumpTo, flyTo }] = useCamera();
  const byHand = useRef(false);
  const latest = useRef(framing);

  useEffect(() => {
    const before = latest.current;
    latest.current = framing;
    const { places, marksInView, selectedId, size, insets, cramped } = framing;
    // What a new search or filter finds may lie outside the view.
    if (before.filters !== framing.filters) byHand.current = false;
    if (!size) return;

    const present = destination();
    const points = places.map(project);
    // Pins stay under the finger for as long as nothing covers them.
    const stays =
      present &&
      (byHand.current ||
        cramped ||
        (before.places === places &&
          before.size?.width === size.width &&
          points.every(point =>
            isInClear(toScreen(point, present, size), size, insets),
          )));
    const base = stays ? present : fittingAll(framing, size);
    const selected = places.find(({ id }) => id === selectedId);
    flyTo(
      selected ? revealing(selected, marksInView, base, size, insets) : base,
    );
  }, [framing, destination, flyTo]);

  const control = useMemo((): SiteCameraControl => {
    const allowed = (wanted: Camera): Camera => {
      const { frame, size } = latest.current;
      const present = destination();
      return frame && size && present
        ? confined(frame, wanted, present, size)
        : wanted;
    };
    const fly = (
      manual: boolean,
      choose: (from: Camera, size: Size, insets: Insets) => Camera,
    ): void => {
      const { size, insets } = latest.current;
      const from = destination();
      byHand.current = manual;
      if (from && size) flyTo(allowed(choose(from, size, insets)));
    };
    return {
      fit: () => fly(false, (_, size) => fittingAll(latest.current, size)),
      zoomBy: steps =>
        fly(true, (from, size, insets) =>
          zoomedAt(clearCentre(size, insets), steps, from, size),
        ),
      moveByHand: next => {
        byHand.current = true;
        jumpTo(allowed(next));
      },
      openCluster: mark =>
        fly(true, (from, size, insets) => {
          const points = mark.members.map(project);
          const around = fitting(points, size, insets, SPREAD_ZOOM);
          const centre = clearCentre(size, insets);
          return around.zoom > from.zoom + 1
            ? around
            : placing(mark, centre, from.zoom + 1, size);
        }),
    };
  }, [destination, jumpTo, flyTo]);

  return [camera, control];
}
