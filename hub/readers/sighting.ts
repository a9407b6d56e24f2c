import type { MovementMethod } from '../../domain/vocabulary';

/** What a reader saw, before repeats and late arrivals are taken out. */
export interface Sighting {
  method: MovementMethod;
  /** Null when a camera saw no plate, or a caller withheld the number. */
  value: string | null;
  vehicleClass?: string;
  /** The reader's own id for this vehicle or message. */
  id?: string;
  /** When it was read, by the reader's clock. */
  time?: number;
}

/** Its message is logged, so it never quotes what the device sent. */
export class Unreadable extends Error {}

/** Unix seconds or milliseconds, or ISO 8601, which is UTC unless it has an offset. */
export function timeOf(text: string | undefined): number {
  if (text && /^\d{9,13}(\.\d+)?$/.test(text))
    return Number(text) * (Number(text) < 1e11 ? 1000 : 1);
  const [, date, time, offset = 'Z'] =
    /^(\d{4}-\d\d-\d\d)[T ](\d\d:\d\d:\d\d(?:\.\d+)?)(Z|[+-]\d\d:?\d\d)?$/.exec(
      text ?? '',
    ) ?? [];
  const parsed = date ? Date.parse(`${date}T${time}${offset}`) : NaN;
  if (Number.isNaN(parsed))
    throw new Unreadable('its time is missing or unreadable');
  return parsed;
}

/** Cameras send these words when they read nothing, and both would pass for a plate. */
export function plateOf(text: string | undefined): string | null {
  return !text || /^(unknown|no ?plate)$/i.test(text) ? null : text;
}

export function classOf(
  word: string | undefined,
  classes: Partial<Record<string, string[]>>,
): string | undefined {
  return Object.keys(classes).find(name =>
    classes[name]?.some(each => each.toLowerCase() === word?.toLowerCase()),
  );
}
