import { plateKey } from '../../domain/access/credentials';
import type { MovementMethod } from '../../domain/vocabulary';
import type { Stamp } from './stamp';

/** What a reader saw, before repeats and late arrivals are taken out. */
export interface Sighting {
  method: MovementMethod;
  /** Null when a camera saw no plate, or a caller withheld the number. */
  value: string | null;
  vehicleClass?: string;
  /** The reader's own id for this vehicle or message. */
  id?: string;
  /** When it was read, by the reader's clock. */
  time?: Stamp;
}

/** Its message is logged and shown, so it never quotes what the device sent. */
export class Unreadable extends Error {}

export function isByCamera(method: MovementMethod): boolean {
  return method === 'anpr' || method === 'vehicle_ai';
}

/** What cameras send when they read nothing, as plate keys. Most would pass for a plate. */
const NO_PLATE = ['', 'UNKNOWN', 'NOPLATE', 'NOPLATES', 'UNLICENSED', '无车牌'];

export function plateOf(text: string | undefined): string | null {
  return !text || NO_PLATE.includes(plateKey(text)) ? null : text;
}

export function classOf(
  word: string | undefined,
  classes: Partial<Record<string, string[]>>,
): string | undefined {
  return Object.keys(classes).find(name =>
    classes[name]?.some(each => each.toLowerCase() === word?.toLowerCase()),
  );
}
