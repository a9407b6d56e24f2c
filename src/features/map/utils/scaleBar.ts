import type { Camera } from './camera';
import { metresPerPixel } from './projection';

export interface Scale {
  metres: number;
  pixels: number;
}

const WIDEST = 110;

/** The longest round distance that fits the bar. */
export function scaleOf(camera: Camera): Scale {
  const perPixel = metresPerPixel(camera, camera.zoom);
  const most = perPixel * WIDEST;
  const decade = 10 ** Math.floor(Math.log10(most));
  const metres = ([5, 2].find(step => step * decade <= most) ?? 1) * decade;
  return { metres, pixels: metres / perPixel };
}
