export interface Coordinates {
  lat: number;
  lng: number;
}
export interface Point {
  x: number;
  y: number;
}
export interface Size {
  width: number;
  height: number;
}

/** Google's tile size, so that a zoom means the same on the plan and on the map. */
export const TILE = 256;
const MAX_LATITUDE = 85.05;
const EQUATOR_METRES = 40_075_017;
const RADIANS = Math.PI / 180;

export function clamp(value: number, least: number, most: number): number {
  return Math.min(most, Math.max(least, value));
}

export function worldPixels(zoom: number): number {
  return TILE * 2 ** zoom;
}

/** Web Mercator, with the world running from 0 to 1 on both axes. */
export function project({ lat, lng }: Coordinates): Point {
  const angle = clamp(lat, -MAX_LATITUDE, MAX_LATITUDE) * RADIANS;
  return {
    x: lng / 360 + 0.5,
    y: 0.5 - Math.asinh(Math.tan(angle)) / (2 * Math.PI),
  };
}

export function unproject({ x, y }: Point): Coordinates {
  return {
    lat: Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI)) / RADIANS,
    lng: (x - 0.5) * 360,
  };
}

export function metresPerPixel(point: Point, zoom: number): number {
  const { lat } = unproject(point);
  return (EQUATOR_METRES * Math.cos(lat * RADIANS)) / worldPixels(zoom);
}
