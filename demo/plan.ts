import type { z } from 'zod';
import type { barrierInput } from '../domain/barrier';
import type { ScheduleInput } from '../domain/schedule';
import type { SimulatedSetup } from '../hub';

// A site written down with names in place of ids.

export interface BarrierPlan extends Omit<
  z.input<typeof barrierInput>,
  'controllerId' | 'scheduleId' | 'place'
> {
  schedule?: string;
  /** Its hub gets a camera whose pictures are drawn. */
  camera?: boolean;
  hardware?: Omit<SimulatedSetup, 'type' | 'outputs'>;
}

export interface HubPlan {
  name: string;
  barriers: BarrierPlan[];
}

export interface GroupPlan {
  name: string;
  barriers: string[];
  schedule?: string;
}

export interface Drawing {
  name: string;
  svg: string;
  /** By barrier, from 0 to 1 across and down. */
  places: Record<string, [x: number, y: number]>;
}

export interface SitePlan {
  drawings?: Drawing[];
  hubs: HubPlan[];
  groups?: GroupPlan[];
  schedules?: ScheduleInput[];
}

export function named<Thing extends { name: string }>(
  things: readonly Thing[],
  name: string,
): Thing {
  const thing = things.find(each => each.name === name);
  if (!thing) {
    throw new Error(`Nothing is named "${name}"`);
  }
  return thing;
}
