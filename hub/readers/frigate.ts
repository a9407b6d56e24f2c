import { z } from 'zod';
import { SECOND } from '../../domain/time';
import { keepNewest } from './keepNewest';
import type { ReaderOf } from './settings';
import { classOf, plateOf, Unreadable, type Sighting } from './sighting';

const REMEMBERED_OBJECTS = 200;
const objectId = z.string().max(100);

const anyUpdate = z.object({ type: z.string() });
// `name` and `sub_label` are left out on purpose: Frigate fills them by a fuzzy match.
const plateUpdate = z.object({
  id: objectId,
  camera: z.string(),
  plate: z.string().max(64),
  score: z.number(),
  timestamp: z.number(),
});
const objectEvent = z.object({
  type: z.string(),
  after: z.object({
    id: objectId,
    camera: z.string(),
    label: z.string(),
    frame_time: z.number(),
    top_score: z.number(),
    current_zones: z.array(z.string()).default([]),
    stationary: z.boolean().default(false),
    false_positive: z.boolean().default(false),
  }),
});

function read<Shape>(schema: z.ZodType<Shape>, payload: string): Shape {
  try {
    return schema.parse(JSON.parse(payload));
  } catch {
    throw new Unreadable('it is not a message as Frigate sends them');
  }
}

/** What is known of a vehicle that Frigate tracks. */
interface Tracked {
  vehicleClass?: string;
  inZone?: boolean;
  /** Read outside the zone. Frigate may not read it again, so it counts once the vehicle enters. */
  waitingPlate?: string;
}

/** Frigate tells a vehicle's class and zone, and its plate, on different topics, joined by the object's id. */
export class Frigate {
  private readonly tracked = new Map<string, Tracked>();

  constructor(private readonly reader: ReaderOf<'frigate'>) {}

  event(payload: string): Sighting[] {
    const { camera, zone, classes, classReads, minConfidence } = this.reader;
    const { type, after } = read(objectEvent, payload);
    if (after.camera !== camera) return [];
    const vehicle = this.track(after.id);
    const vehicleClass = classOf(after.label, classes);
    vehicle.vehicleClass = vehicleClass;
    vehicle.inZone =
      type !== 'end' && (!zone || after.current_zones.includes(zone));
    if (!vehicle.inZone || after.false_positive) return [];

    const seen = {
      vehicleClass,
      id: after.id,
      time: { ms: after.frame_time * SECOND },
    };
    const value = vehicle.waitingPlate;
    vehicle.waitingPlate = undefined;
    if (value) return [{ method: 'anpr', value, ...seen }];
    const asks =
      !after.stationary &&
      after.top_score >= minConfidence &&
      classReads.some(each => each === vehicleClass);
    return asks ? [{ method: 'vehicle_ai', value: null, ...seen }] : [];
  }

  update(payload: string): Sighting[] {
    if (read(anyUpdate, payload).type !== 'lpr') return [];
    const { id, camera, plate, score, timestamp } = read(plateUpdate, payload);
    const value = plateOf(plate);
    if (
      camera !== this.reader.camera ||
      score < this.reader.minConfidence ||
      !value
    )
      return [];
    const vehicle = this.track(id);
    if (this.reader.zone && !vehicle.inZone) {
      vehicle.waitingPlate = value;
      return [];
    }
    const { vehicleClass } = vehicle;
    const time = { ms: timestamp * SECOND };
    return [{ method: 'anpr', value, vehicleClass, id, time }];
  }

  private track(id: string): Tracked {
    const vehicle = this.tracked.get(id) ?? {};
    this.tracked.delete(id);
    this.tracked.set(id, vehicle);
    keepNewest(this.tracked, REMEMBERED_OBJECTS);
    return vehicle;
  }
}
