import { dayAt, dayBounds, type Span, spanOnDay } from './siteTime';

const END_OF_TIME = 8.64e15;

/** A filter's `from` and `to`: a site date stands for its whole day, and an instant is included at either end. */
export function spanOf(
  { from, to }: { from?: string; to?: string },
  zone: string,
): Span {
  const boundsOf = (text: string): Span =>
    text.includes('T')
      ? { start: Date.parse(text), end: Date.parse(text) + 1 }
      : dayBounds(text, zone);
  return {
    start: from ? boundsOf(from).start : 0,
    end: to ? boundsOf(to).end : END_OF_TIME,
  };
}

/** The parts of a range that lie between two times of day, the latest first. */
export function* timesOfDayIn(
  range: Span,
  {
    fromTime = '00:00',
    toTime = '00:00',
  }: { fromTime?: string; toTime?: string },
  zone: string,
): Generator<Span> {
  // The hours that began on the day before may run past midnight.
  const firstDay = dayAt(range.start, zone) - 1;
  for (let day = dayAt(range.end, zone); day >= firstDay; day -= 1) {
    const hours = spanOnDay(day, { start: fromTime, end: toTime }, zone);
    const part = overlapOf(hours, range);
    if (part.start < part.end) yield part;
  }
}

export function overlapOf(a: Span, b: Span): Span {
  return { start: Math.max(a.start, b.start), end: Math.min(a.end, b.end) };
}
