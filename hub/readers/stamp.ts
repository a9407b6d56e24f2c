import { offsetAt } from '../../domain/siteTime';
import { MINUTE } from '../../domain/time';

/** A reader's time. With no offset it is a wall clock's, and `ms` counts as if that showed UTC. */
export interface Stamp {
  ms: number;
  wallClock?: boolean;
}

// Hikvision writes offsets as "-5:00", and as "00:00" with no sign. A URL turns a plus into a space.
const ISO =
  /^(\d{4}-\d\d-\d\d)[T ](\d\d:\d\d:\d\d(?:\.\d+)?)(Z|[ +-]\d\d?(?::?\d\d)?|\d\d:\d\d)?$/;

/** From Unix seconds or milliseconds, or ISO 8601. */
export function stampOf(text = ''): Stamp | null {
  if (/^\d{9,13}(\.\d+)?$/.test(text))
    return { ms: Number(text) * (Number(text) < 1e11 ? 1000 : 1) };
  const [, date, time, offset] = ISO.exec(text) ?? [];
  const ms = Date.parse(`${date}T${time}Z`);
  if (!date || Number.isNaN(ms)) return null;
  if (!offset) return { ms, wallClock: true };
  const [, hours = 0, minutes = 0] =
    /(\d\d?):?(\d\d)?$/.exec(offset.slice(offset.search(/\d/))) ?? [];
  const ahead = (Number(hours) * 60 + Number(minutes)) * MINUTE;
  return { ms: offset.startsWith('-') ? ms + ahead : ms - ahead };
}

/** Negative for a time ahead. In the hour that repeats when the clocks go back, the nearer one is meant. */
export function ageOf(stamp: Stamp, now: number, zone: string): number {
  if (!stamp.wallClock) return now - stamp.ms;
  const ageBy = (time: number): number => now - stamp.ms + offsetAt(time, zone);
  const [present, earlier] = [ageBy(now), ageBy(now - MINUTE)];
  return Math.abs(earlier) < Math.abs(present) ? earlier : present;
}
