import { DAY } from '../time';

/** How long a value lasts. Null stands for no change in that direction. */
export interface Stretch<Value> {
  value: Value;
  since: number | null;
  until: number | null;
}

export type Timeline<Value> = (time: number) => Stretch<Value>;

export interface Rule<Value> {
  valueAt(time: number): Value;
  /** The instants at which the value may change, of the spans that belong to a local day. */
  edgesOf(day: number): number[];
  /** The days worth searching for a change, nearest first. */
  daysFrom(day: number, step: 1 | -1): Iterable<number>;
}

/** A local day's spans can reach into these UTC days around it, and the reverse. */
export const NEARBY_DAYS = [-2, -1, 0, 1];

export function earliest(...times: (number | null)[]): number | null {
  let first: number | null = null;
  for (const time of times) {
    if (time !== null && (first === null || time < first)) first = time;
  }
  return first;
}

function nearestChange<Value>(
  rule: Rule<Value>,
  time: number,
  step: 1 | -1,
): number | null {
  const value = rule.valueAt(time);
  for (const day of rule.daysFrom(Math.floor(time / DAY), step)) {
    const change = NEARBY_DAYS.flatMap(shift => rule.edgesOf(day + shift))
      .filter(edge => Math.floor(edge / DAY) === day)
      .sort((one, other) => (one - other) * step)
      .find(edge =>
        step === 1
          ? edge > time && rule.valueAt(edge) !== value
          : edge <= time && rule.valueAt(edge - 1) !== value,
      );
    if (change !== undefined) return change;
  }
  return null;
}

/** Remembers the last few stretches, since many barriers ask about the same moment. */
export function timelineOf<Value>(rule: Rule<Value>): Timeline<Value> {
  let recent: Stretch<Value>[] = [];
  return time => {
    const known = recent.find(
      ({ since, until }) =>
        (since ?? -Infinity) <= time && time < (until ?? Infinity),
    );
    if (known) return known;
    const stretch = {
      value: rule.valueAt(time),
      since: nearestChange(rule, time, -1),
      until: nearestChange(rule, time, 1),
    };
    recent = [stretch, ...recent.slice(0, 5)];
    return stretch;
  };
}
