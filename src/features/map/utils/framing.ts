import {
  clearCentre,
  isInClear,
  placing,
  toScreen,
  type Camera,
  type Insets,
} from './camera';
import { layOut, SPREAD_ZOOM, type Mark, type Place } from './marks';
import { clamp, type Size } from './projection';

export type MarksAt = (zoom: number) => readonly Mark[];

const STEPS_PER_ZOOM = 8;
/** A mark just outside the view still shows part of its label. */
const OVERSCAN = 64;

/** Lays the places out once for each zoom step that is asked for. */
export function marksOf(places: readonly Place[]): MarksAt {
  const layouts = new Map<number, readonly Mark[]>();
  return zoom => {
    const step = Math.floor(zoom * STEPS_PER_ZOOM) / STEPS_PER_ZOOM;
    const marks = layouts.get(step) ?? layOut(places, step);
    layouts.set(step, marks);
    return marks;
  };
}

export function marksInView(
  marks: readonly Mark[],
  camera: Camera,
  size: Size,
): Mark[] {
  const beyond = -OVERSCAN;
  const insets = { top: beyond, right: beyond, bottom: beyond, left: beyond };
  return marks.filter(mark =>
    isInClear(toScreen(mark, camera, size), size, insets),
  );
}

/** The nearest camera in which a barrier has a pin of its own that nothing covers. */
export function revealing(
  id: string,
  marksAt: MarksAt,
  camera: Camera,
  size: Size,
  insets: Insets,
): Camera {
  for (let zoom = camera.zoom; ; zoom = Math.min(zoom + 1, SPREAD_ZOOM)) {
    const mark = marksAt(zoom).find(({ members }) =>
      members.some(place => place.id === id),
    );
    if (!mark) return camera;
    if (mark.members.length > 1) continue;
    if (zoom !== camera.zoom) {
      return placing(mark, clearCentre(size, insets), zoom, size);
    }
    const pixel = toScreen(mark, camera, size);
    if (isInClear(pixel, size, insets)) return camera;
    const nearest = {
      x: clamp(pixel.x, insets.left, size.width - insets.right),
      y: clamp(pixel.y, insets.top, size.height - insets.bottom),
    };
    return placing(mark, nearest, zoom, size);
  }
}
