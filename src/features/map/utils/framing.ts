import {
  clearCentre,
  isInClear,
  placing,
  toScreen,
  viewOf,
  type Camera,
  type Insets,
} from './camera';
import {
  layOut,
  layoutZoom,
  SPREAD_ZOOM,
  type Mark,
  type Place,
} from './marks';
import { contains, type Box } from './occupancy';
import { clamp, project, worldPixels, type Size } from './projection';

export type MarksInView = (camera: Camera, size: Size) => Mark[];

/** A mark just outside the view still shows part of its label. */
const OVERSCAN = 64;
/** In pixels. A block is laid out beyond the view, so that marks have their neighbours before they show. */
const BLOCK = 512;

/** Whole blocks, so that it stays the same while the view moves a little. */
function blocksAround(view: Box, zoom: number): Box {
  const block = BLOCK / worldPixels(zoom);
  return {
    left: (Math.floor(view.left / block) - 1) * block,
    top: (Math.floor(view.top / block) - 1) * block,
    right: (Math.ceil(view.right / block) + 1) * block,
    bottom: (Math.ceil(view.bottom / block) + 1) * block,
  };
}

/** Lays out only the surroundings of the view, and again only when those or the zoom step change. */
export function marksOf(places: readonly Place[]): MarksInView {
  let laidOut: { key: string; marks: readonly Mark[] } | undefined;
  return (camera, size) => {
    const zoom = layoutZoom(places, camera.zoom);
    const view = viewOf(camera, size, OVERSCAN);
    const area = blocksAround(view, zoom);
    const key = JSON.stringify([zoom, area]);
    if (laidOut?.key !== key)
      laidOut = { key, marks: layOut(places, zoom, area) };
    return laidOut.marks.filter(mark => contains(view, mark));
  };
}

/** The nearest camera in which a barrier has a pin of its own that nothing covers. */
export function revealing(
  place: Place,
  marksInView: MarksInView,
  camera: Camera,
  size: Size,
  insets: Insets,
): Camera {
  for (let zoom = camera.zoom; ; zoom = Math.min(zoom + 1, SPREAD_ZOOM)) {
    const mark = marksInView({ ...project(place), zoom }, size).find(
      ({ members }) => members.length === 1 && members[0]?.id === place.id,
    );
    if (!mark && zoom < SPREAD_ZOOM) continue;
    const pin = mark ?? project(place);
    if (zoom !== camera.zoom) {
      return placing(pin, clearCentre(size, insets), zoom, size);
    }
    const pixel = toScreen(pin, camera, size);
    if (isInClear(pixel, size, insets)) return camera;
    const nearest = {
      x: clamp(pixel.x, insets.left, size.width - insets.right),
      y: clamp(pixel.y, insets.top, size.height - insets.bottom),
    };
    return placing(pin, nearest, zoom, size);
  }
}
