import type { Place, Plan, PlanImage } from '../../../../domain/plan';
import { fitting, type Camera, type Insets } from './camera';
import { CROWD } from './marks';
import type { Box } from './occupancy';
import {
  clamp,
  unproject,
  worldPixels,
  type Point,
  type Size,
} from './projection';

export type DrawnPlan = Plan & { image: PlanImage };

/** A plan laid into the middle of the world, so that the camera, clusters and labels treat it like any map. */
export interface PlanFrame extends Box {
  plan: DrawnPlan;
}

/** A plan's longer side in pixels at that zoom. A crowded one needs more room before its clusters break up. */
const SIDE = { zoom: 18, usual: 2048, crowded: 8192 };
/** The share along each edge that may lie under the controls, as drawings have a margin. */
const MARGIN = 0.08;
/** In pixels: this much of a plan always stays in view. */
const LEAST_SHOWN = 64;

export function isDrawn(plan: Plan): plan is DrawnPlan {
  return plan.image !== null;
}

export function isCrowded(barrierCount: number): boolean {
  return barrierCount > CROWD.places;
}

export function frameOf(plan: DrawnPlan, crowded: boolean): PlanFrame {
  const { width, height } = plan.image;
  const side = (crowded ? SIDE.crowded : SIDE.usual) / worldPixels(SIDE.zoom);
  const half = side / Math.max(width, height) / 2;
  return {
    plan,
    left: 0.5 - width * half,
    right: 0.5 + width * half,
    top: 0.5 - height * half,
    bottom: 0.5 + height * half,
  };
}

/** The world point of a place. */
export function pointOn(frame: PlanFrame, { x, y }: Point): Point {
  return {
    x: frame.left + x * (frame.right - frame.left),
    y: frame.top + y * (frame.bottom - frame.top),
  };
}

/** The place nearest to a world point, to a ten-thousandth of the plan. */
export function placeAt(frame: PlanFrame, { x, y }: Point): Place {
  const share = (value: number, from: number, to: number): number =>
    Math.round(clamp((value - from) / (to - from), 0, 1) * 1e4) / 1e4;
  return {
    planId: frame.plan.id,
    x: share(x, frame.left, frame.right),
    y: share(y, frame.top, frame.bottom),
  };
}

/** The barriers on this plan, with the coordinates that they have within its frame. */
export function placedOn<Barrier extends { place: Place | null }>(
  frame: PlanFrame,
  barriers: readonly Barrier[],
): (Barrier & ReturnType<typeof unproject>)[] {
  return barriers.flatMap(barrier =>
    barrier.place?.planId === frame.plan.id
      ? { ...barrier, ...unproject(pointOn(frame, barrier.place)) }
      : [],
  );
}

/** The camera that shows the whole drawing, and keeps these points clear of the insets. */
export function fittingPlan(
  frame: PlanFrame,
  points: readonly Point[],
  size: Size,
  insets: Insets,
): Camera {
  const corners = [MARGIN, 1 - MARGIN].map(share =>
    pointOn(frame, { x: share, y: share }),
  );
  return fitting([...corners, ...points], size, insets);
}

/** The camera nearest to `wanted` in which the plan is neither out of view nor a mere dot. */
export function confined(
  frame: PlanFrame,
  wanted: Camera,
  present: Camera,
  size: Size,
): Camera {
  const { left, right, top, bottom } = frame;
  const scale = worldPixels(wanted.zoom);
  if (Math.max(right - left, bottom - top) * scale < LEAST_SHOWN)
    return present;
  const across = Math.max(0, size.width / 2 - LEAST_SHOWN) / scale;
  const down = Math.max(0, size.height / 2 - LEAST_SHOWN) / scale;
  return {
    x: clamp(wanted.x, left - across, right + across),
    y: clamp(wanted.y, top - down, bottom + down),
    zoom: wanted.zoom,
  };
}
