import { z } from 'zod';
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

/** Frigate tells a vehicle's class and its plate on different topics, joined by the object's id. */
export class Frigate {
  private readonly classes = new Map<string, string>();

  constructor(private readonly reader: ReaderOf<'frigate'>) {}

  event(payload: string): Sighting[] {
    const { camera, zone, classes, classReads, minConfidence } = this.reader;
    const { type, after } = read(objectEvent, payload);
    const vehicleClass = classOf(after.label, classes);
    if (after.camera !== camera || !vehicleClass) return [];
    this.classes.set(after.id, vehicleClass);
    keepNewest(this.classes, REMEMBERED_OBJECTS);
    const arriving =
      type !== 'end' &&
      !after.stationary &&
      (!zone || after.current_zones.includes(zone));
    const believed = !after.false_positive && after.top_score >= minConfidence;
    if (
      !arriving ||
      !believed ||
      !classReads.some(each => each === vehicleClass)
    )
      return [];
    return [
      {
        method: 'vehicle_ai',
        value: null,
        vehicleClass,
        id: after.id,
        time: after.frame_time * 1000,
      },
    ];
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
    return [
      {
        method: 'anpr',
        value,
        vehicleClass: this.classes.get(id),
        id,
        time: timestamp * 1000,
      },
    ];
  }
}
