import { z } from 'zod';
import { clockTime, id, name, siteDate, timezone } from './fields';
import { minutesOf } from './siteTime';

/** Strictest first. */
export const scheduleMode = z.enum([
  'access_only',
  'normally_closed',
  'permanently_open',
]);
export type ScheduleMode = z.infer<typeof scheduleMode>;

/** Day 0 is Sunday. A window that ends at or before its start runs past midnight. */
export const weeklyWindow = z.object({
  day: z.number().int().min(0).max(6),
  start: clockTime,
  end: z
    .string()
    .overwrite(time => (time === '24:00' ? '00:00' : time))
    .check(...(clockTime.def.checks ?? [])),
});
export type WeeklyWindow = z.infer<typeof weeklyWindow>;

const MINUTES_A_DAY = 24 * 60;
const MINUTES_A_WEEK = 7 * MINUTES_A_DAY;

/** Where a window lies in the week, in minutes from Sunday 00:00. */
function placeInWeek(window: WeeklyWindow): {
  start: number;
  length: number;
} {
  const start = minutesOf(window.start);
  const length = minutesOf(window.end) - start;
  return {
    start: window.day * MINUTES_A_DAY + start,
    length: length > 0 ? length : length + MINUTES_A_DAY,
  };
}

function startsDuring(one: WeeklyWindow, other: WeeklyWindow): boolean {
  const { start, length } = placeInWeek(other);
  const lead = placeInWeek(one).start - start;
  return (lead + MINUTES_A_WEEK) % MINUTES_A_WEEK < length;
}

const scheduleWindow = weeklyWindow.extend({ mode: scheduleMode });

// The rules sit on the lists, not on the object, so that an edit of one list is checked too.
const windows = z
  .array(scheduleWindow)
  .max(100)
  .superRefine((list, context) => {
    list.slice(0, 100).forEach((window, index) => {
      const overlaps = list
        .slice(0, index)
        .some(each => startsDuring(window, each) || startsDuring(each, window));
      if (overlaps) {
        context.addIssue({
          code: 'custom',
          path: [index, 'start'],
          message: 'This window overlaps another',
        });
      }
    });
  });

const exceptions = z
  .array(z.object({ date: siteDate, mode: scheduleMode }))
  .max(1000)
  .superRefine((list, context) => {
    const seen = new Set<string>();
    list.forEach(({ date }, index) => {
      if (seen.has(date)) {
        context.addIssue({
          code: 'custom',
          path: [index, 'date'],
          message: 'This date already has an exception',
        });
      }
      seen.add(date);
    });
  });

export const scheduleInput = z.object({
  name,
  timezone,
  windows,
  exceptions,
  /** The mode for the whole of each date in the holiday calendar. With none, a holiday is like any day. */
  holidayMode: scheduleMode.nullish(),
});
export type ScheduleInput = z.infer<typeof scheduleInput>;

export const schedule = z.object({ id, ...scheduleInput.shape });
export type Schedule = z.infer<typeof schedule>;
export type ScheduleTimes = Pick<
  Schedule,
  'timezone' | 'windows' | 'exceptions'
>;
