import {
  datesBetween,
  dayBounds,
  offsetAt,
  wallClockOf,
  type Span,
} from '../../../domain/siteTime';
import type { StatsQuery } from '../../../domain/stats';
import { HOUR } from '../../../domain/time';

export function spansOf({ from, to, by }: StatsQuery, zone: string): Span[] {
  const days = datesBetween(from, to).map(date => dayBounds(date, zone));
  return by === 'day' ? days : days.flatMap(day => hoursOf(day, zone));
}

/** Each ends at a full hour of the site's clocks, also where those change by half an hour. */
function hoursOf(day: Span, zone: string): Span[] {
  const hours: Span[] = [];
  for (let start = day.start; start < day.end;) {
    const wall = start + offsetAt(start, zone);
    const end = Math.min(day.end, start + HOUR - (wall % HOUR));
    hours.push({ start, end });
    start = end;
  }
  return hours;
}

export function siteIso(time: number, zone: string): string {
  const offset = offsetAt(time, zone);
  const hoursAndMinutes = new Date(Math.abs(offset))
    .toISOString()
    .slice(11, 16);
  return `${wallClockOf(time, zone)}${offset < 0 ? '-' : '+'}${hoursAndMinutes}`;
}
