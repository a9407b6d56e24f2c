import type { WeeklyWindow } from '../../../../domain/schedule';
import { minutesOf } from '../../../../domain/siteTime';

export interface ModedWindow extends WeeklyWindow {
  mode?: string;
}

export interface WindowMode {
  value: string;
  label: string;
  color: string;
}

/** The same times and mode on several days, which is how people think of them. */
export interface Pattern {
  days: number[];
  start: string;
  end: string;
  mode?: string;
}

export const WEEK = [1, 2, 3, 4, 5, 6, 0];
const DAY_MINUTES = 24 * 60;

export function fits(window: ModedWindow, pattern: Pattern): boolean {
  return (
    window.start === pattern.start &&
    window.end === pattern.end &&
    window.mode === pattern.mode
  );
}

export function patternsOf(windows: readonly ModedWindow[]): Pattern[] {
  const patterns: Pattern[] = [];
  for (const window of windows) {
    const { day, ...times } = window;
    const known = patterns.find(pattern => fits(window, pattern));
    if (known) known.days.push(day);
    else patterns.push({ ...times, days: [day] });
  }
  return patterns;
}

export function windowsOf({ days, ...times }: Pattern): ModedWindow[] {
  return WEEK.filter(day => days.includes(day)).map(day => ({ day, ...times }));
}

export interface Bar {
  /** Shares of the day. */
  from: number;
  to: number;
  mode?: string;
}

/** What lies on one day, with the part of yesterday's windows that ran past midnight. */
export function barsOn(day: number, windows: readonly ModedWindow[]): Bar[] {
  return windows.flatMap(({ day: startDay, start, end, mode }) => {
    const from = minutesOf(start) / DAY_MINUTES;
    const to = minutesOf(end) / DAY_MINUTES;
    const overnight = to <= from;
    if (startDay === day) return { from, to: overnight ? 1 : to, mode };
    return overnight && to > 0 && (startDay + 1) % 7 === day
      ? { from: 0, to, mode }
      : [];
  });
}

/** Runs of three days or more are written as a range: "Mon–Fri, Sun". */
function daysInWords(
  days: readonly number[],
  weekday: (day: number) => string,
): string {
  const runs: string[][] = [[]];
  for (const day of WEEK) {
    if (days.includes(day)) runs.at(-1)?.push(weekday(day));
    else runs.push([]);
  }
  return runs
    .flatMap(run => (run.length > 2 ? `${run[0]}–${run.at(-1)}` : run))
    .join(', ');
}

export function patternInWords(
  { days, start, end }: Pattern,
  weekday: (day: number) => string,
): string {
  return `${daysInWords(days, weekday)} ${start}–${end === '00:00' ? '24:00' : end}`;
}
