import type { Box } from './occupancy';
import { clamp, worldPixels, TILE, type Point, type Size } from './projection';

/** The world point in the middle of the view. */
export interface Camera extends Point {
  zoom: number;
}

/** The pixels along each edge that controls and sheets cover. */
export interface Insets {
  top: number;
  right: number;
  bottom: number;
  left: number;
}

export const NO_INSETS: Insets = { top: 0, right: 0, bottom: 0, left: 0 };

export const MIN_ZOOM = 2;
export const MAX_ZOOM = 21;
/** A lone barrier is shown with its surroundings. */
const SITE_ZOOM = 19;
/** In pixels. Controls can fill a tiny window, which is no reason to show a continent. */
const LEAST_ROOM = 64;
const WHOLE_WORLD: Camera = { x: 0.5, y: 0.4, zoom: MIN_ZOOM };

export function toScreen(point: Point, camera: Camera, size: Size): Point {
  const scale = worldPixels(camera.zoom);
  return {
    x: (point.x - camera.x) * scale + size.width / 2,
    y: (point.y - camera.y) * scale + size.height / 2,
  };
}

export function toWorld(pixel: Point, camera: Camera, size: Size): Point {
  const scale = worldPixels(camera.zoom);
  return {
    x: camera.x + (pixel.x - size.width / 2) / scale,
    y: camera.y + (pixel.y - size.height / 2) / scale,
  };
}

/** The part of the world in view, and a margin of pixels around it. */
export function viewOf(camera: Camera, size: Size, margin: number): Box {
  const scale = worldPixels(camera.zoom);
  const across = (size.width / 2 + margin) / scale;
  const down = (size.height / 2 + margin) / scale;
  return {
    left: camera.x - across,
    right: camera.x + across,
    top: camera.y - down,
    bottom: camera.y + down,
  };
}

/** The camera that shows a world point at a pixel. */
export function placing(
  point: Point,
  pixel: Point,
  wantedZoom: number,
  size: Size,
): Camera {
  const zoom = clamp(wantedZoom, MIN_ZOOM, MAX_ZOOM);
  const scale = worldPixels(zoom);
  return {
    x: clamp(point.x - (pixel.x - size.width / 2) / scale, 0, 1),
    y: clamp(point.y - (pixel.y - size.height / 2) / scale, 0, 1),
    zoom,
  };
}

export function zoomedAt(
  pixel: Point,
  steps: number,
  camera: Camera,
  size: Size,
): Camera {
  const point = toWorld(pixel, camera, size);
  return placing(point, pixel, camera.zoom + steps, size);
}

export function clearCentre(size: Size, insets: Insets): Point {
  return {
    x: (insets.left + size.width - insets.right) / 2,
    y: (insets.top + size.height - insets.bottom) / 2,
  };
}

/** Within a pixel, so that what was just fitted counts as clear. */
export function isInClear(pixel: Point, size: Size, insets: Insets): boolean {
  return (
    pixel.x + 1 >= insets.left &&
    pixel.x - 1 <= size.width - insets.right &&
    pixel.y + 1 >= insets.top &&
    pixel.y - 1 <= size.height - insets.bottom
  );
}

function extent(values: number[]): { middle: number; span: number } {
  const least = values.reduce((a, b) => Math.min(a, b));
  const most = values.reduce((a, b) => Math.max(a, b));
  return { middle: (least + most) / 2, span: most - least };
}

/** The closest camera that keeps every point clear of the insets. */
export function fitting(
  points: readonly Point[],
  size: Size,
  insets: Insets,
  closestZoom = SITE_ZOOM,
): Camera {
  if (points.length === 0) return WHOLE_WORLD;
  const across = extent(points.map(point => point.x));
  const down = extent(points.map(point => point.y));
  const scale = Math.min(
    Math.max(LEAST_ROOM, size.width - insets.left - insets.right) / across.span,
    Math.max(LEAST_ROOM, size.height - insets.top - insets.bottom) / down.span,
  );
  return placing(
    { x: across.middle, y: down.middle },
    clearCentre(size, insets),
    Math.min(closestZoom, Math.log2(scale / TILE)),
    size,
  );
}

/** Part of the way between two cameras, without the destination swinging out of view. */
export function between(from: Camera, to: Camera, share: number): Camera {
  const zoom = from.zoom + (to.zoom - from.zoom) * share;
  const travelled =
    Math.abs(to.zoom - from.zoom) < 0.01
      ? share
      : (1 - 2 ** (from.zoom - zoom)) / (1 - 2 ** (from.zoom - to.zoom));
  return {
    x: from.x + (to.x - from.x) * travelled,
    y: from.y + (to.y - from.y) * travelled,
    zoom,
  };
}
