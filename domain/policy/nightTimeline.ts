import { memo } from '../memo';
import type { NightSetup } from '../night';
import { covers, instantOnDay, minutesOf, type Span } from '../siteTime';
import { DAY, MINUTE } from '../time';
import { solarDay, type Place, type SolarDay } from './sun';
import { NEARBY_DAYS, timelineOf, type Rule, type Timeline } from './timeline';

/** The sun repeats itself after a year, so a change that has not come by then never does. */
const SEARCH_DAYS = 370;
/** Beside a sun edge, a clock time before these falls after midnight. */
const LATEST_MORNING_START = '09:00';
const EARLIEST_EVENING_END = '15:00';

export function isSunEdge(edge: string | null): edge is 'sunset' | 'sunrise' {
  return edge === 'sunset' || edge === 'sunrise';
}

function nightRule(
  setup: NightSetup & { from: string; to: string },
  place: Place,
  zone: string,
): Rule<boolean> {
  const { from, to, fromOffsetMinutes, toOffsetMinutes } = setup;
  const solarDays = memo<number, SolarDay>(16);
  const spans = memo<number, Span>(16);
  const sunOn = (day: number): SolarDay =>
    solarDays(day, () => solarDay(day, place, zone));

  function edgeOn(day: number, edge: string, offset: number): number {
    if (!isSunEdge(edge)) {
      return instantOnDay(day, minutesOf(edge) + offset, zone);
    }
    const sun = sunOn(day);
    const event = sun[edge];
    if (event !== null) return event + offset * MINUTE;
    // With no event to shift, the polar day or night is whole.
    if (!sun.upAtNoon) return sun.noon;
    return sunOn(edge === 'sunset' ? day + 1 : day).midnight;
  }

  function spanOf(day: number): Span {
    const startOn = (on: number): number => edgeOn(on, from, fromOffsetMinutes);
    const endOn = (on: number): number => edgeOn(on, to, toOffsetMinutes);
    if (!isSunEdge(from) && !isSunEdge(to)) {
      const wraps =
        minutesOf(to) + toOffsetMinutes <= minutesOf(from) + fromOffsetMinutes;
      return { start: startOn(day), end: endOn(wraps ? day + 1 : day) };
    }
    if (from === to) {
      const wraps = toOffsetMinutes <= fromOffsetMinutes;
      return { start: startOn(day), end: endOn(wraps ? day + 1 : day) };
    }
    if (from === 'sunrise' || to === 'sunset') {
      return { start: startOn(day), end: endOn(day) };
    }
    // Both edges belong to one night. "Sunset to 21:00" is thus no night at
    // all in June, and not one that lasts until 21:00 tomorrow.
    const startsLate = from !== 'sunset' && from < LATEST_MORNING_START;
    const endsLate = to === 'sunrise' || to < EARLIEST_EVENING_END;
    const start = startOn(startsLate ? day + 1 : day);
    const sunStaysUp =
      from === 'sunset' && sunOn(day).sunset === null && sunOn(day).upAtNoon;
    return { start, end: sunStaysUp ? start : endOn(endsLate ? day + 1 : day) };
  }

  const spanOn = (day: number): Span => spans(day, () => spanOf(day));
  return {
    valueAt: time =>
      NEARBY_DAYS.some(shift =>
        covers(spanOn(Math.floor(time / DAY) + shift), time),
      ),
    edgesOf: day => [spanOn(day).start, spanOn(day).end],
    *daysFrom(today, step) {
      for (let ahead = 0; ahead < SEARCH_DAYS; ahead++) {
        yield today + ahead * step;
      }
    },
  };
}

const timelines = memo<string, Timeline<boolean>>(20_000);

/** When night is on by its rule; null where it is switched by hand only. */
export function nightTimeline(
  night: NightSetup,
  place: Place,
  zone: string,
): Timeline<boolean> | null {
  const { from, to } = night;
  if (from === null || to === null) return null;
  // A hundredth of a degree moves sunset by seconds, and lets neighbours share the arithmetic.
  const bySun = isSunEdge(from) || isSunEdge(to);
  const lat = bySun ? Math.round(place.lat * 100) / 100 : 0;
  const lng = bySun ? Math.round(place.lng * 100) / 100 : 0;
  return timelines(
    `${zone} ${from} ${to} ${night.fromOffsetMinutes} ${night.toOffsetMinutes} ${lat} ${lng}`,
    () => timelineOf(nightRule({ ...night, from, to }, { lat, lng }, zone)),
  );
}
