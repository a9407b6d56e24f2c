import { tzOffset } from '@date-fns/tz';
import { memo } from './memo';
import { DAY, MINUTE, SECOND, toIso } from './time';

/** Includes its start and excludes its end. */
export interface Span {
  start: number;
  end: number;
}

/** A zone's offsets during one UTC day. */
interface Offsets {
  before: number;
  after: number;
  changesAt: number;
}

const zones = memo<string, ReturnType<typeof memo<number, Offsets>>>(1000);

function measureOffsets(utcDay: number, zone: string): Offsets {
  const measure = (time: number): number =>
    Math.round(tzOffset(zone, new Date(time)) * MINUTE);
  let early = utcDay * DAY;
  let late = early + DAY;
  const before = measure(early);
  const after = measure(late);
  while (before !== after && late - early > SECOND) {
    const middle = early + Math.floor((late - early) / 2 / SECOND) * SECOND;
    if (measure(middle) === before) early = middle;
    else late = middle;
  }
  return { before, after, changesAt: late };
}

/** Asking Intl costs far more than an access decision, so each day is asked about once. */
function offsetsAround(time: number, zone: string): Offsets {
  const utcDay = Math.floor(time / DAY);
  return zones(zone, () => memo(4000))(utcDay, () =>
    measureOffsets(utcDay, zone),
  );
}

/** Milliseconds that the zone's clocks are ahead of UTC. */
export function offsetAt(time: number, zone: string): number {
  const { before, after, changesAt } = offsetsAround(time, zone);
  return time < changesAt ? before : after;
}

/** A date as a number: days since 1970-01-01. */
export function dayOfDate(date: string): number {
  return Date.parse(date) / DAY;
}

function dateOfDay(day: number): string {
  return new Date(day * DAY).toISOString().slice(0, 10);
}

export function dayAt(time: number, zone: string): number {
  return Math.floor((time + offsetAt(time, zone)) / DAY);
}

/** 0 is Sunday. */
export function weekdayOfDay(day: number): number {
  return (((day + 4) % 7) + 7) % 7;
}

export function minutesOf(clockTime: string): number {
  return Number(clockTime.slice(0, 2)) * 60 + Number(clockTime.slice(3, 5));
}

/**
 * When the zone's clocks first reach this time of day. A repeated time is its
 * first occurrence; a skipped one is the moment at which the clocks jump.
 */
export function instantOnDay(
  day: number,
  minutes: number,
  zone: string,
): number {
  const wall = day * DAY + minutes * MINUTE;
  const earlierOffset = offsetAt(wall - DAY, zone);
  const early = wall - earlierOffset;
  const laterOffset = offsetAt(early, zone);
  if (laterOffset === earlierOffset) return early;
  const late = wall - laterOffset;
  if (offsetAt(late, zone) === laterOffset) return late;
  const { before, after, changesAt } = offsetsAround(late, zone);
  return before === after ? offsetsAround(early, zone).changesAt : changesAt;
}

export function siteDateOf(time: number, zone: string): string {
  return dateOfDay(dayAt(time, zone));
}

/** What the zone's clocks show, with no offset: `2027-01-06T14:02:11`. */
export function wallClockOf(time: number, zone: string): string {
  return toIso(time + offsetAt(time, zone)).slice(0, 19);
}

export function clockTimeOf(time: number, zone: string): string {
  return wallClockOf(time, zone).slice(11, 16);
}

export function instantOf(
  date: string,
  clockTime: string,
  zone: string,
): number {
  return instantOnDay(dayOfDate(date), minutesOf(clockTime), zone);
}

export function addDays(date: string, days: number): string {
  return dateOfDay(dayOfDate(date) + days);
}

/** Both ends included. */
export function datesBetween(from: string, to: string): string[] {
  const first = dayOfDate(from);
  return Array.from({ length: dayOfDate(to) - first + 1 }, (_, index) =>
    dateOfDay(first + index),
  );
}

/** A local date lasts 23 or 25 hours when the clocks change. */
export function dayBounds(date: string, zone: string): Span {
  return spanOnDay(dayOfDate(date), { start: '00:00', end: '00:00' }, zone);
}

/** Clock times that end at or before their start run past midnight. */
export function spanOnDay(
  day: number,
  times: { start: string; end: string },
  zone: string,
): Span {
  const endDay = times.end <= times.start ? day + 1 : day;
  return {
    start: instantOnDay(day, minutesOf(times.start), zone),
    end: instantOnDay(endDay, minutesOf(times.end), zone),
  };
}

export function covers(span: Span, time: number): boolean {
  return span.start <= time && time < span.end;
}

/** The window that holds this time, and the local day on which it began. */
export function windowAt<
  Window extends { day: number; start: string; end: string },
>(
  windows: readonly Window[],
  time: number,
  zone: string,
): { window: Window; day: number } | null {
  const today = dayAt(time, zone);
  for (const day of [today, today - 1]) {
    const weekday = weekdayOfDay(day);
    const window = windows.find(
      each => each.day === weekday && covers(spanOnDay(day, each, zone), time),
    );
    if (window) return { window, day };
  }
  return null;
}
